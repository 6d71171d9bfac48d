import { View } from "react-native";
import {
  AppText,
  Button,
  Heading,
  Sheet,
  SheetGone,
  TextButton,
} from "@/components/ui";
import {
  ancestorsOf,
  explain,
  levelName,
  resultAt,
  standingOf,
  type Explanation,
} from "@/engine";
import { levelOf } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { describeLevel, describeRemark } from "@/i18n";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { NodePath } from "@/types/gradebook";
import { AverageFigure } from "./average-figure";
import { RemarkLines } from "./remark-lines";
import { SimulatedBadge, StatusLine } from "./status-line";

function LevelAbove({ level, ahead }: Explanation["above"][number]) {
  const translator = useTranslator();
  const evaluation = useEvaluation();
  const { kind } = level.pass.owner;
  return (
    <View role="listitem" className="border-b border-line py-1.5">
      <View className="flex-row items-center gap-2">
        <AppText variant="strong" className="min-w-0 flex-1">
          {describeLevel(translator, levelName(level))}
        </AppText>
        <AverageFigure tally={level.tally} />
      </View>
      <StatusLine
        level={
          kind === "exam"
            ? kind
            : levelOf(
                kind === "yearly" ? "subject" : kind,
                evaluation.profile.type,
              )
        }
        {...standingOf(level, evaluation)}
      />
      <RemarkLines remarks={ahead} />
    </View>
  );
}

function WhySheet({ path }: { path: NodePath }) {
  const translator = useTranslator();
  const { t } = translator;
  const evaluation = useEvaluation();
  const result = resultAt(evaluation, path);
  if (!result) return <SheetGone />;
  const ancestors = ancestorsOf(evaluation, path);
  const { remarks, simulated, above } = explain(result, ancestors, evaluation);
  return (
    <Sheet
      title={t("action.why")}
      footer={
        <Button
          variant="secondary"
          label={t("action.gotIt")}
          onPress={closeSheet}
          className="flex-1"
        />
      }
    >
      <View role="list" className="items-start">
        {simulated && <SimulatedBadge />}
        {remarks.map((remark, index) => (
          <View
            key={index}
            role="listitem"
            className="w-full border-b border-line py-2"
          >
            <AppText variant={"ask" in remark ? "label" : "small"}>
              {describeRemark(translator, remark)}
            </AppText>
          </View>
        ))}
      </View>
      {above.length > 0 && (
        <View>
          <Heading title={t("why.above")} />
          <View role="list">
            {above.map((row, index) => (
              <LevelAbove key={index} {...row} />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}

/** Opens all that a card leaves out. */
export function Why({ path }: { path: NodePath }) {
  const { t } = useTranslator();
  const open = () => openSheet(<WhySheet path={path} />);
  return <TextButton label={t("action.why")} onPress={open} />;
}
