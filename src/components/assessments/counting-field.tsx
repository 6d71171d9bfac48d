import { Choices, SwitchRow } from "@/components/ui";
import type { Counting } from "@/gradebook";
import type { FieldState } from "@/hooks/use-form";
import { useTranslator } from "@/hooks/use-translator";

const WAYS: Counting[] = ["counts", "excluded", "validated"];

/** Only what has credits can be passed without a grade. */
export function CountingField({
  hasCredits,
  value,
  onChange,
}: FieldState<Counting> & { hasCredits: boolean }) {
  const { t } = useTranslator();
  return hasCredits || value === "validated" ? (
    <Choices
      label={t("counting.label")}
      options={WAYS.map((way) => ({ value: way, label: t(`counting.${way}`) }))}
      value={value}
      onChange={onChange}
    />
  ) : (
    <SwitchRow
      label={t("counting.excluded")}
      value={value === "excluded"}
      onChange={(isOn) => onChange(isOn ? "excluded" : "counts")}
    />
  );
}
