import { use, useRef } from "react";
import { Keyboard, View } from "react-native";
import { Chip, PickerField, RevealContext } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { spellShortDay } from "@/i18n";
import { DayPicker } from "./day-picker";

interface DateFieldProps {
  value?: string;
  isPicking: boolean;
  onToggle: (isPicking: boolean) => void;
}

export function DateField({ value, isPicking, onToggle }: DateFieldProps) {
  const { t, language } = useTranslator();
  return (
    <PickerField
      label={t("field.date")}
      text={value ? spellShortDay(value, language) : ""}
      icon={value ? undefined : "calendar-outline"}
      isExpanded={isPicking}
      onPress={() => {
        Keyboard.dismiss();
        onToggle(!isPicking);
      }}
    />
  );
}

export function DaysToPick({
  value,
  onPick,
}: {
  value?: string;
  onPick: (day?: string) => void;
}) {
  const { t } = useTranslator();
  const reveal = use(RevealContext);
  const picker = useRef<View>(null);
  return (
    <>
      {value && (
        <Chip icon="close" label={t("date.clear")} onPress={() => onPick()} />
      )}
      {/* Seven 44 px days need the whole width of a small phone. */}
      <View
        ref={picker}
        onLayout={() => reveal(picker.current)}
        className="-mx-4"
      >
        <DayPicker value={value ?? null} onPick={onPick} />
      </View>
    </>
  );
}
