// A phone tells where it ended each line. The browser's twin is in e2e/small-phone.spec.ts.
import { fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";
import { AppText, Row } from "@/components/ui";

const LONG = "Wirtschaftswissenschaften";

const shown = () => screen.getByText(/./);
const size = () => StyleSheet.flatten(shown().props.style).fontSize;
const layOut = (...lines) =>
  fireEvent(shown(), "textLayout", {
    nativeEvent: { lines: lines.map((text) => ({ text })) },
  });

beforeEach(() => jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1));

test("a text shrinks by what its broken word lacks, and the next text starts afresh", () => {
  render(<AppText>{`Die ${LONG}`}</AppText>);
  layOut("Die ", LONG.slice(0, 20), LONG.slice(20));
  expect(size()).toBeCloseTo((16 * 20) / 25);
  screen.rerender(<AppText>{`Der ${LONG}`}</AppText>);
  expect(size()).toBe(16);
});

test.each([
  ["a space", "Sciences ", "économiques"],
  ["a hyphen", "Wirtschafts-", "Informatik"],
  ["any character of Chinese", "Microeconomics 微观经", "济学"],
])("a line may end at %s", (_, ...lines) => {
  render(<AppText>{lines.join("")}</AppText>);
  expect(shown().props.onTextLayout).toBeDefined();
  layOut(...lines);
  expect(size()).toBe(16);
});

test("a Chinese list of Latin names keeps its size when a name's isolate stays on the line before", () => {
  const lines = [
    "\u2068Microeconomics\u2069、\u2068",
    "Statistics\u2069未通过",
  ];
  render(<AppText>{lines.join("")}</AppText>);
  layOut(...lines);
  expect(size()).toBe(16);
});

test("a name is not parted from the comma after it", () => {
  render(<AppText>{`\u2068${LONG}\u2069, 12`}</AppText>);
  layOut(`\u2068${LONG}\u2069`, ", 12");
  expect(size()).toBeLessThan(16);
});

test("its isolates do not make a short name a measured text", () => {
  render(<Row name="Physics" onPress={jest.fn()} />);
  expect(shown().props.onTextLayout).toBeUndefined();
});

test("a word that fits at no legible size goes back to its own", () => {
  render(<AppText>{LONG}</AppText>);
  for (const expected of [10, 16, 16]) {
    layOut(LONG.slice(0, 8), LONG.slice(8));
    expect(size()).toBe(expected);
  }
});

test("a row gives its name the whole line before it shrinks it much", () => {
  render(<Row name={LONG} onPress={jest.fn()} />);
  layOut(`\u2068${LONG.slice(0, 15)}`, `${LONG.slice(15)}\u2069`);
  expect(size()).toBe(16);
  layOut(`\u2068${LONG.slice(0, 18)}`, `${LONG.slice(18)}\u2069`);
  expect(size()).toBeCloseTo((16 * 18) / 25);
});

test("a word is measured only at a text size where it could break", () => {
  render(<AppText>Physics</AppText>);
  expect(shown().props.onTextLayout).toBeUndefined();
  PixelRatio.getFontScale.mockReturnValue(2);
  render(<AppText>Physics</AppText>);
  expect(shown().props.onTextLayout).toBeDefined();
});
