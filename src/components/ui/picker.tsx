import { useState } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { RadioGroup, type ChoicesProps } from "./choice";
import { FieldLabel } from "./field-row";
import { Icon, type IconName } from "./icon";
import { useIsRoomShort } from "./room";
import { Tappable } from "./tappable";

interface PickerFieldProps {
  label: string;
  text: string;
  icon?: IconName;
  isExpanded?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a choice. */
export function PickerField({
  label,
  text,
  icon,
  isExpanded,
  onPress,
}: PickerFieldProps) {
  const isShort = useIsRoomShort();
  return (
    <View className={isShort ? "" : "gap-1"}>
      <FieldLabel text={label} />
      <Tappable
        role="button"
        aria-label={text ? `${label}, ${text}` : label}
        aria-expanded={isExpanded}
        onPress={onPress}
        className={`flex-row items-center gap-2 rounded-xl border border-line bg-surface px-3 py-1 active:opacity-70 ${isShort ? "min-h-11" : "min-h-[52px]"}`}
      >
        <AppText className="flex-1">{text}</AppText>
        {icon && <Icon name={icon} colour="muted" />}
      </Tappable>
    </View>
  );
}

/** One of many values. Its list opens under it, since a sheet may hold it. */
export function Picker<Value>({
  startsOpen = false,
  ...choices
}: ChoicesProps<Value> & { startsOpen?: boolean }) {
  const { label, options, value, onChange } = choices;
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View className="gap-2">
      <PickerField
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ""}
        icon={isOpen ? "chevron-up" : "chevron-down"}
        isExpanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <RadioGroup
          {...choices}
          onChange={(chosen) => {
            setOpen(false);
            onChange(chosen);
          }}
        />
      )}
    </View>
  );
}
