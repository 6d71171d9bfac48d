import { Picker } from "@/components/ui";
import type { System } from "@/constants/systems";
import { systemsFor } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import type { ProfileType } from "@/types/gradebook";

interface SystemPickerProps {
  type: ProfileType;
  /** Null is a scale of the student's own. */
  value: System | null;
  startsOpen?: boolean;
  onChange: (system: System | null) => void;
}

export function SystemPicker({ type, ...picker }: SystemPickerProps) {
  const { t, language } = useTranslator();
  const systems = systemsFor(type, language).map((system) => ({
    value: system,
    label: t(`system.${system.id}`),
    hint: t(system.rules.lowerIsBetter ? "system.hintLower" : "system.hint", {
      limit: system.rules.passThreshold,
    }),
  }));
  const own = {
    value: null,
    label: t("system.another"),
    hint: t("system.anotherHint"),
  };
  return (
    <Picker {...picker} label={t("system.label")} options={[...systems, own]} />
  );
}
