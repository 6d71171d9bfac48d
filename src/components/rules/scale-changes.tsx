import { View } from "react-native";
import { AppText } from "@/components/ui";
import { evaluate, topResults } from "@/engine";
import { changedRules, changedUnits, movedMaxima } from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import {
  describeResult,
  describeRuleChange,
  sittingPath,
  translatorIn,
} from "@/i18n";
import type { Profile } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";

/** The year's result, and the exam's, each on its profile's own scale. */
function resultsOf(
  profile: Profile,
  showImagined: boolean,
  language: Language,
) {
  const translator = translatorIn(language, profile);
  return topResults(evaluate(profile, showImagined)).map((result) => ({
    what: translator.t(`average.${result.level}`),
    result: describeResult(translator, result),
  }));
}

/** All that a change of scale or of system changes, before and after. */
export function ScaleChanges({
  before,
  after,
}: {
  before: Profile;
  after: Profile;
}) {
  const { language } = useTranslator();
  const showImagined = useShowImagined();
  const translator = translatorIn(language, after);
  const { t, name, number } = translator;
  const earlier = resultsOf(before, showImagined, language);
  const spell = (limit: number | null) => number(limit) || t("rules.noFloor");
  const moved = movedMaxima(before, after).map((located) =>
    name(sittingPath(translator, located, before)),
  );
  const lines = [
    ...resultsOf(after, showImagined, language).map(({ what, result }, index) =>
      t("change.line", {
        what,
        before: earlier[index]?.result ?? result,
        after: result,
      }),
    ),
    ...(before.scale === after.scale
      ? []
      : [
          t("change.line", {
            what: t("rules.scale"),
            before: before.scale,
            after: after.scale,
          }),
        ]),
    ...changedRules(before.rules, after.rules)
      .filter((rule) => rule !== "bands" || after.type === "secondary")
      .map((rule) => describeRuleChange(translator, rule, before, after)),
    ...changedUnits(before, after).map((unit) =>
      t("change.line", {
        what: `${t("field.ownThreshold")} (${name(unit.name)})`,
        before: spell(unit.before),
        after: spell(unit.after),
      }),
    ),
    // One text, since a year may have thousands.
    ...(moved.length > 0
      ? [[t("change.maxima", { scale: after.scale }), ...moved].join("\n")]
      : []),
  ];
  return (
    <View role="list" aria-label={t("change.title")}>
      {lines.map((line, index) => (
        <View
          key={index}
          role="listitem"
          className="border-b border-line py-1.5"
        >
          <AppText variant="small">{line}</AppText>
        </View>
      ))}
    </View>
  );
}
