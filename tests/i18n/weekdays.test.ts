import { calendarWords } from "@/i18n";

test.each([
  ["es", "L M X J V S D"],
  ["fr", "L M M J V S D"],
  ["en", "M T W T F S S"],
])("the calendar's columns in %s are %s", (language, columns) => {
  expect(calendarWords(language).weekdays.join(" ")).toBe(columns);
});
