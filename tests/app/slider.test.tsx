import { fireEvent, screen } from "@testing-library/react-native";
import { I18nManager, Platform, StyleSheet } from "react-native";
import { itemsIn } from "@/gradebook";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import disk from "../support/async-storage";
import { phoneLanguages } from "../support/localization";
import { launch, openRow, saved, t, tap } from "../support/phone-app";

const ONE_TO_SIX = {
  scale: 6,
  rules: { lowerIsBetter: true, passThreshold: 4, bands: "none" },
};

async function openEditor(fields = {}, { language = "en", ...grading } = {}) {
  const maths = subject("Maths", [assessment("Quiz", null, fields)]);
  const terms = [period("Term", [maths])];
  await launch([year("Y", terms, { type: "secondary", ...grading })], {
    language,
  });
  await openRow("Term", "Maths", "Quiz");
}

const spoken = () =>
  screen.getByRole("adjustable", { name: t("slider.label") });
const native = () => screen.UNSAFE_getByType("RNCSlider");
const tried = () => screen.getByLabelText(t("field.imaginedGrade")).props.value;

const adjust = (actionName) =>
  fireEvent(spoken(), "accessibilityAction", { nativeEvent: { actionName } });

const dragTo = (value) =>
  fireEvent(native(), "onRNCSliderValueChange", { nativeEvent: { value } });

afterEach(() => (I18nManager.isRTL = false));

describe("a screen reader", () => {
  test("finds one slider, hears the grade, and moves it a step at a time", async () => {
    await openEditor({ realGrade: 12 });
    expect(screen.getAllByRole("adjustable")).toHaveLength(1);
    expect(native()).not.toBeVisible();
    expect(spoken().props.accessibilityActions).toEqual([
      { name: "increment" },
      { name: "decrement" },
    ]);
    adjust("increment");
    expect(tried()).toBe("12.25");
    expect(spoken()).toHaveAccessibilityValue({ text: /12\.25.*20/ });
    adjust("decrement");
    adjust("decrement");
    expect(tried()).toBe("11.75");
    expect(disk.written).toEqual([]);
  });

  test("hears that there is no grade yet", async () => {
    await openEditor();
    expect(spoken()).toHaveAccessibilityValue({ text: "No grade" });
  });

  test.each([
    [20, "increment"],
    [0, "decrement"],
  ])("stays at %i on %s", async (realGrade, action) => {
    await openEditor({ realGrade });
    adjust(action);
    expect(tried()).toBe(String(realGrade));
  });

  test("increments to a better grade where lower is better", async () => {
    await openEditor({ realGrade: 3, maxScore: 6 }, ONE_TO_SIX);
    adjust("increment");
    expect(tried()).toBe("2.95");
  });
});

test.each([
  // maximum, last stop, dragged to, grade
  [20, 80, 49, 12.25],
  [10, 100, 3, 0.3],
  [10, 100, 56.99999809, 5.7],
  [7.77, 78, 78, 7.77],
  [100, 100, 0, 0],
])(
  "out of %d the stops are whole numbers up to %i, and %d saves as %d",
  async (maxScore, last, stop, grade) => {
    await openEditor({ maxScore });
    expect(native().props).toMatchObject({
      minimumValue: 0,
      maximumValue: last,
      step: 1,
    });
    dragTo(stop);
    expect(tried()).toBe(String(grade));
    expect(native().props.value ?? 0).toBe(Math.round(stop));
    await tap("Save");
    expect(itemsIn(saved().profiles[0])).toMatchObject([
      { realGrade: null, imaginedGrade: grade },
    ]);
  },
);

/**
 * Android gives the native view the direction of its layout. On iOS the UISlider is a
 * subview that React Native does not set, so it follows the language that the system chose.
 */
function isMirroredNatively(systemLanguage) {
  if (Platform.OS === "ios") return systemLanguage === "ar";
  let element = native();
  while (!StyleSheet.flatten(element.props.style)?.direction)
    element = element.parent;
  return StyleSheet.flatten(element.props.style).direction === "rtl";
}

describe.each([
  ["fr-FR", "fr"],
  ["ar-DZ", "ar"],
  ["he-IL", "en"],
  ["fa-IR,ar-EG", "ar"],
])("on a phone in %s", (tags, systemLanguage) => {
  test.each([
    ["en", false],
    ["en", true],
    ["ar", false],
    ["ar", true],
  ])(
    "in %s, launched with isRTL %s, it runs the way the app reads",
    async (language, isRTL) => {
      phoneLanguages.tags = tags.split(",");
      I18nManager.isRTL = isRTL;
      await openEditor({}, { language });
      const runsFromRight =
        isMirroredNatively(systemLanguage) !== native().props.inverted;
      expect(runsFromRight).toBe(language === "ar");
    },
  );
});
