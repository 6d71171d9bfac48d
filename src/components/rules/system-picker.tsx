import { useState } from "react";
import { View } from "react-native";
import { AppText, Choice, Icon, Tappable } from "@/components/ui";
import type { System } from "@/constants/systems";
import { systemsFor } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import type { ProfileType } from "@/types/gradebook";

interface SystemPickerProps {
  type: ProfileType;
  /** None where the rules are of no ready-made system. */
  value: System | undefined;
  onChange: (system: System) => void;
}

/** One row, which opens in place, since a sheet may hold it and iOS handles one modal best. */
export function SystemPicker({ type, value, onChange }: SystemPickerProps) {
  const { t, language } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  const label = t("system.label");
  return (
    <View className="gap-2">
      <Tappable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-[52px] flex-row items-center gap-2 rounded-xl border border-line bg-surface px-4 py-1 active:opacity-70"
      >
        <View className="flex-1">
          <AppText variant="caption" colour="muted">
            {label}
          </AppText>
          <AppText variant="strong">
            {t(`system.${value?.id ?? "custom"}`)}
          </AppText>
        </View>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} colour="muted" />
      </Tappable>
      {isOpen && (
        <View role="radiogroup" aria-label={label} className="gap-2">
          {systemsFor(type, language).map((system) => (
            <Choice
              key={system.id}
              label={t(`system.${system.id}`)}
              hint={t(
                system.rules.lowerIsBetter ? "system.hintLower" : "system.hint",
                {
                  limit: system.rules.passThreshold,
                },
              )}
              isChosen={system === value}
              onPress={() => {
                setOpen(false);
                onChange(system);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
