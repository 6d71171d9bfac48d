import { use, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import {
  AppText,
  Icon,
  IconButton,
  RevealContext,
  Tappable,
} from "@/components/ui";
import type { FieldState } from "@/hooks/use-form";
import { useTranslator } from "@/hooks/use-translator";
import { spellDay } from "@/i18n";
import { DayPicker } from "./day-picker";

export function DateField({ value, onChange }: FieldState<string | null>) {
  const { t, language } = useTranslator();
  const reveal = use(RevealContext);
  const picker = useRef<View>(null);
  const [isPicking, setPicking] = useState(false);
  const day = value && spellDay(value, language);

  function choose(chosen: string | null): void {
    onChange(chosen);
    setPicking(false);
  }

  return (
    <View className="gap-1">
      <AppText variant="label" colour="muted">
        {t("field.date")}
      </AppText>
      <View className="flex-row items-center rounded-xl border border-line bg-surface">
        <Tappable
          role="button"
          aria-label={day ? t("date.change", { day }) : t("date.pick")}
          aria-expanded={isPicking}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!isPicking);
          }}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 px-4 active:opacity-60"
        >
          <Icon name="calendar-outline" colour="muted" />
          <AppText colour={day ? "ink" : "muted"} className="flex-1">
            {day ?? t("date.pick")}
          </AppText>
        </Tappable>
        {day && (
          <IconButton
            icon="close"
            label={t("date.clear")}
            onPress={() => choose(null)}
          />
        )}
      </View>
      {isPicking && (
        // Seven 44 px days need the whole width of a small phone.
        <View
          ref={picker}
          onLayout={() => reveal(picker.current)}
          className="-mx-4"
        >
          <DayPicker value={value} onPick={choose} />
        </View>
      )}
    </View>
  );
}
