import { View } from "react-native";
import { Banner, Choice, Note, TextField } from "@/components/ui";
import { scaleOf } from "@/engine";
import {
  canConvert,
  hasGrades,
  isSameScale,
  mistakenMaximum,
  unitThresholds,
} from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { SystemPicker } from "./system-picker";

/** What becomes of the grades on a new scale. */
function GradesOnNewScale({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const from = scaleOf(useProfile());
  const { value, onChange } = form.field("keepsNumbers");
  const isOpen = canConvert(from, form.scale);
  const scale = form.scale.max;
  return (
    <View role="radiogroup" aria-label={t("rescale.label")} className="gap-2">
      {isOpen && (
        <Choice
          label={t("rescale.convert")}
          hint={t("rescale.convertHint", { scale })}
          isChosen={!value}
          onPress={() => onChange(false)}
        />
      )}
      <Choice
        label={t("rescale.keep", { scale })}
        hint={t(isOpen ? "rescale.keepHint" : "rescale.keepOnlyHint")}
        isChosen={value || !isOpen}
        onPress={() => onChange(true)}
      />
    </View>
  );
}

export function ScaleRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const { scale } = form;
  const isRescaled = !isSameScale(scaleOf(profile), scale);
  // A grade that was converted by mistake can be put right without leaving the scale.
  const asksAboutGrades =
    hasGrades(profile) &&
    (isRescaled ||
      (form.isScaleChosen && mistakenMaximum(profile, scale) !== undefined));
  const isTurned = scale.lowerIsBetter !== profile.rules.lowerIsBetter;
  const units = isRescaled ? unitThresholds(profile, scale) : [];
  return (
    <>
      <SystemPicker
        type={profile.type}
        value={form.system}
        onChange={form.chooseSystem}
      />
      <TextField
        isNumber
        label={t("rules.scale")}
        hint={t("rules.scaleHint")}
        {...form.field("scale")}
        onChange={form.typeScale}
      />
      {asksAboutGrades && <GradesOnNewScale form={form} />}
      {isRescaled && (
        <Banner message={t(isTurned ? "rules.rescaledAnew" : "rules.rescaled")}>
          {units.map(({ id, name, before, after }) => (
            <Note
              key={id}
              text={
                after === null
                  ? t("rules.unitCleared", { name })
                  : t("rules.unitRescaled", { name, before, after })
              }
            />
          ))}
        </Banner>
      )}
    </>
  );
}
