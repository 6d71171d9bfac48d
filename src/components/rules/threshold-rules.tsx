import { FieldPair, TextField, Tucked } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";

export function ThresholdRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const { type } = useProfile();
  const finalFloor = form.threshold("finalFloor");
  return (
    <>
      <FieldPair>
        <TextField
          isNumber
          label={t("rules.threshold")}
          {...form.threshold("passThreshold")}
        />
        <TextField
          isNumber
          label={t("rules.target")}
          placeholder={t("field.optional")}
          {...form.threshold("target")}
        />
      </FieldPair>
      <TextField
        isNumber
        label={t("rules.floor")}
        placeholder={t("rules.noFloor")}
        hint={t(
          type === "secondary" ? "rules.floorHintSchool" : "rules.floorHint",
        )}
        {...form.threshold("floorGrade")}
      />
      {form.draft.examModeEnabled && (
        <Tucked
          label={t("rules.addFinalFloor")}
          isInUse={finalFloor.value !== ""}
        >
          <TextField
            isNumber
            label={t("rules.finalFloor")}
            placeholder={t("rules.noFloor")}
            hint={t("rules.finalFloorHint")}
            {...finalFloor}
          />
        </Tucked>
      )}
    </>
  );
}
