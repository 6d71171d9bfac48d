import { FieldRow, SwitchRow, TextField, Tucked } from "@/components/ui";
import type { FieldState } from "@/hooks/use-form";
import { useTranslator } from "@/hooks/use-translator";
import { DateField } from "./date-field";

interface ItemDetailsProps extends Record<
  "name" | "weight" | "maxScore" | "minimum",
  FieldState<string>
> {
  date: FieldState<string | null>;
  excluded: FieldState<boolean>;
  isAssessment: boolean;
  isPercent: boolean;
}

/** An item's fields besides its grades. */
export function ItemDetails({
  name,
  weight,
  maxScore,
  date,
  minimum,
  excluded,
  isAssessment,
  isPercent,
}: ItemDetailsProps) {
  const { t, scale } = useTranslator();
  return (
    <>
      <TextField label={t("field.name")} {...name} />
      <FieldRow>
        <TextField
          isNumber
          label={t(isPercent ? "field.weight.percent" : "field.weight.subject")}
          {...weight}
        />
        {!scale.lowerIsBetter && (
          <TextField isNumber label={t("field.maxScore")} {...maxScore} />
        )}
      </FieldRow>
      {isAssessment && (
        <>
          <DateField {...date} />
          <Tucked label={t("field.addMinimum")} isInUse={minimum.value !== ""}>
            <TextField
              isNumber
              label={t("field.minimum")}
              placeholder={t("field.optional")}
              hint={t("field.minimumHint")}
              {...minimum}
            />
          </Tucked>
        </>
      )}
      <SwitchRow isQuiet label={t("field.excluded")} {...excluded} />
    </>
  );
}
