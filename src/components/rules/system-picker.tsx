import { useState } from "react";
import { View } from "react-native";
import {
  AppText,
  Choice,
  Icon,
  Tappable,
  type IconName,
} from "@/components/ui";
import type { System } from "@/constants/systems";
import { systemsFor } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import type { ProfileType } from "@/types/gradebook";

interface SystemRowProps {
  /** A number is a scale of her own. */
  value: System | number;
  icon: IconName;
  isExpanded?: boolean;
  onPress: () => void;
}

export function SystemRow({
  value,
  icon,
  isExpanded,
  onPress,
}: SystemRowProps) {
  const { t } = useTranslator();
  return (
    <Tappable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-2 rounded-xl border border-line bg-surface px-4 py-1 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="caption" colour="muted">
          {t("system.label")}
        </AppText>
        <AppText variant="strong">
          {typeof value === "number"
            ? t("system.custom", { scale: value })
            : t(`system.${value.id}`)}
        </AppText>
      </View>
      <Icon name={icon} colour="muted" />
    </Tappable>
  );
}

interface SystemPickerProps extends Pick<SystemRowProps, "value"> {
  type: ProfileType;
  startsOpen?: boolean;
  onChange: (system: System) => void;
}

/** One row, which opens in place, since a sheet may hold it and iOS handles one modal best. */
export function SystemPicker({
  type,
  value,
  startsOpen = false,
  onChange,
}: SystemPickerProps) {
  const { t, language } = useTranslator();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View className="gap-2">
      <SystemRow
        value={value}
        icon={isOpen ? "chevron-up" : "chevron-down"}
        isExpanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View
          role="radiogroup"
          aria-label={t("system.label")}
          className="gap-2"
        >
          {systemsFor(type, language).map((system) => (
            <Choice
              key={system.id}
              label={t(`system.${system.id}`)}
              hint={t(
                system.rules.lowerIsBetter ? "system.hintLower" : "system.hint",
                { limit: system.rules.passThreshold },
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
