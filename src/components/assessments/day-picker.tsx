import { useEffect } from "react";
import { View } from "react-native";
// The package's index would bring its agenda and timeline along.
import Calendar from "react-native-calendars/src/calendar";
import type { DateData } from "react-native-calendars/src/types";
import XDate from "xdate";
import { AppText, IconButton, Tappable } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { calendarWords, spellDay, spellMonth, today } from "@/i18n";

const WEEK_HEIGHT = 44;
const THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 0,
  // Room for the longest month: a sheet grows upwards, and would move the arrows.
  "stylesheet.calendar.main": { monthView: { height: 6 * WEEK_HEIGHT } },
};
const EDGE_TO_EDGE = { paddingStart: 0, paddingEnd: 0 };

interface MonthHeaderProps {
  month: XDate;
  addMonth: (count: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t, language } = useTranslator();
  return (
    <>
      <View className="flex-row items-center px-2">
        <IconButton
          icon="chevron-back"
          label={t("date.previousMonth")}
          onPress={() => addMonth(-1)}
        />
        <AppText
          centred
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {spellMonth(month.toString("yyyy-MM-dd"), language)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t("date.nextMonth")}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {calendarWords(language).weekdays.map((weekday, column) => (
          <AppText
            key={column}
            centred
            variant="tag"
            colour="muted"
            className="flex-1"
          >
            {weekday}
          </AppText>
        ))}
      </View>
    </>
  );
}

interface DayCellProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, marking, onPress }: DayCellProps) {
  const { t, number, language } = useTranslator();
  if (!date) return null;
  const day = spellDay(date.dateString, language);
  const isToday = date.dateString === today();
  const isChosen = marking?.selected === true;
  return (
    <Tappable
      role="button"
      aria-label={isToday ? t("date.today", { day }) : day}
      aria-selected={isChosen}
      onPress={() => onPress?.(date)}
      className={`min-h-11 min-w-11 justify-center rounded-full border active:opacity-60 ${isToday ? "border-outline" : "border-transparent"} ${isChosen ? "bg-accent" : "bg-raised"}`}
    >
      <AppText
        centred
        maxFontSizeMultiplier={1.5}
        variant={isChosen ? "strong" : "body"}
        colour={isChosen ? "on-accent" : "ink"}
      >
        {number(date.day)}
      </AppText>
    </Tappable>
  );
}

interface DayPickerProps {
  value: string | null;
  onPick: (day: string) => void;
}

export function DayPicker({ value, onPick }: DayPickerProps) {
  const { language } = useTranslator();

  // The calendar announces each new month to screen readers, from this global.
  useEffect(() => {
    Object.assign(XDate.locales[""] ?? {}, {
      monthNames: calendarWords(language).months,
    });
  }, [language]);

  return (
    <Calendar
      hideExtraDays
      initialDate={value ?? today()}
      firstDay={calendarWords(language).firstDay}
      markedDates={value ? { [value]: { selected: true } } : undefined}
      onDayPress={({ dateString }) => onPick(dateString)}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={THEME}
      style={EDGE_TO_EDGE}
    />
  );
}
