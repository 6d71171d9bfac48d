import { View } from "react-native";
import { AppText } from "./app-text";
import { FieldLabel } from "./field-row";
import { Icon } from "./icon";
import { Note } from "./section";
import { Tappable } from "./tappable";

interface ChoiceProps {
  label: string;
  /** With a hint it is a full row, and without one a chip. */
  hint?: string;
  isChosen: boolean;
  onPress: () => void;
  className?: string;
}

/** One option of a radio group. */
export function Choice({
  label,
  hint,
  isChosen,
  onPress,
  className = "",
}: ChoiceProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl border-2 px-2 py-1.5 active:opacity-70 ${isChosen ? "border-ink bg-warn-tint" : "border-line bg-surface"} ${className}`}
    >
      {hint !== undefined && (
        <Icon
          name={isChosen ? "checkmark-circle" : "ellipse-outline"}
          colour={isChosen ? "ink" : "muted"}
        />
      )}
      {hint === undefined ? (
        <AppText centred variant="label" className="shrink">
          {label}
        </AppText>
      ) : (
        <View className="flex-1">
          <AppText variant="strong">{label}</AppText>
          {hint !== "" && <Note text={hint} />}
        </View>
      )}
    </Tappable>
  );
}

export interface ChoicesProps<Value> {
  label: string;
  options: { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1.5"
    >
      {options.map((option, index) => (
        <Choice
          key={index}
          label={option.label}
          hint={option.hint}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          className={
            option.hint === undefined ? "min-w-11 max-w-full grow" : "w-full"
          }
        />
      ))}
    </View>
  );
}

/** A setting with a few values, under its label. */
export function Choices<Value>(props: ChoicesProps<Value>) {
  return (
    <View className="gap-1">
      <FieldLabel text={props.label} />
      <RadioGroup {...props} />
    </View>
  );
}
