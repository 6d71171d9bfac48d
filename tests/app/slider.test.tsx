import NativeSlider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import {
  I18nManager,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from "react-native";
import { SYSTEMS } from "@/constants/systems";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import disk from "../support/async-storage";
import { phoneLanguages } from "../support/localization";
import { launch, openRow, savedSittings, t, tap } from "../support/phone-app";

const {
  id: system,
  scale,
  rules,
} = SYSTEMS.secondary.find((each) => each.rules.lowerIsBetter);
const ONE_TO_SIX = { system, scale, rules };

async function openEditor(fields = {}, { language = "en", ...grading } = {}) {
  const maths = subject("Maths", [assessment("Quiz", null, fields)]);
  const terms = [period("Term", [maths])];
  await launch([year("Y", terms, { type: "secondary", ...grading })], {
    language,
  });
  await openRow("Maths", "Quiz");
}

const spoken = () =>
  screen.getByRole("adjustable", { name: t("slider.label") });
const native = () => screen.UNSAFE_getByType("RNCSlider");
const tried = () => screen.getByLabelText(t("field.imaginedGrade")).props.value;

const adjust = (actionName) =>
  fireEvent(spoken(), "accessibilityAction", { nativeEvent: { actionName } });

const dragTo = (value) =>
  fireEvent(native(), "onRNCSliderValueChange", { nativeEvent: { value } });

afterEach(() => {
  I18nManager.isRTL = false;
  isRunningInExpoGo.mockReset();
});

describe("a screen reader", () => {
  test("finds one slider, hears the grade and its verdicts, and moves it a step at a time", async () => {
    await openEditor({ realGrade: 12 });
    expect(screen.getAllByRole("adjustable")).toHaveLength(1);
    expect(native()).not.toBeVisible();
    expect(spoken().props.accessibilityActions).toEqual([
      { name: "increment", label: "Try a better grade" },
      { name: "decrement", label: "Try a worse grade" },
    ]);
    adjust("increment");
    expect(tried()).toBe("12.25");
    expect(spoken()).toHaveAccessibilityValue({
      text: /^12\.25\s\/\s20, Subject.* 12\.25 Passed, Term.* 12\.25 Passed, Year so far 12\.25 Passed$/,
    });
    adjust("decrement");
    adjust("decrement");
    expect(tried()).toBe("11.75");
    expect(disk.written).toEqual([]);
  });

  test("hears its actions and a fail in the app's language", async () => {
    await openEditor({ realGrade: 10 }, { language: "de" });
    adjust("decrement");
    expect(spoken()).toHaveAccessibilityValue({ text: /9,75 Nicht bestanden/ });
    expect(
      spoken().props.accessibilityActions.map(({ label }) => label),
    ).toEqual(["Bessere Note ausprobieren", "Schlechtere Note ausprobieren"]);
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
    expect(savedSittings()).toMatchObject([
      { realGrade: null, imaginedGrade: grade },
    ]);
  },
);

test("the native bar is stretched to 44 dp", async () => {
  await openEditor();
  const wrapper = screen.UNSAFE_getByType(NativeSlider).children[0];
  expect(StyleSheet.flatten(wrapper.props.style)).toMatchObject({
    height: 44,
    flexDirection: "row",
  });
});

describe("a finger on the grey slider", () => {
  const finger = (phase, pageY) =>
    fireEvent(spoken(), phase, { nativeEvent: { pageX: 180, pageY } });
  const complete = () =>
    native().props.onRNCSliderSlidingComplete?.({ nativeEvent: { value: 40 } });

  beforeEach(async () => {
    await openEditor();
    finger("touchStart", 300);
  });

  test.each([
    ["a tap on its thumb", "touchEnd", 302, "10"],
    ["a scroll", "touchEnd", 200, ""],
    ["a touch that is taken away", "touchCancel", 302, ""],
  ])("after %s (%s at %i) has tried '%s'", (_, ending, pageY, grade) => {
    // iOS reports a completed slide in all three.
    act(() => complete());
    finger(ending, pageY);
    expect(tried()).toBe(grade);
  });

  test("keeps the grade of a tap on its track, though the finger lifts before the redraw", () => {
    act(() => {
      dragTo(60);
      finger("touchEnd", 300);
    });
    expect(tried()).toBe("15");
  });
});

/**
 * Android gives the native view the direction of its layout. On iOS the UISlider is a
 * subview that React Native does not set, so it follows the language that the system chose for the host app.
 */
function isMirroredNatively(systemLanguage) {
  if (Platform.OS === "ios") return systemLanguage === "ar";
  let element = native();
  while (!StyleSheet.flatten(element.props.style)?.direction)
    element = element.parent;
  return StyleSheet.flatten(element.props.style).direction === "rtl";
}

describe.each([
  ["fr-FR", "its own build", "fr"],
  ["ar-DZ", "its own build", "ar"],
  ["ar-DZ", "Expo Go", "en"],
  ["he-IL", "its own build", "en"],
  ["fa-IR,ar-EG", "its own build", "ar"],
])("on a phone in %s, in %s", (tags, host, systemLanguage) => {
  test.each([
    ["en", false],
    ["en", true],
    ["ar", false],
    ["ar", true],
  ])(
    "in %s, launched with isRTL %s, it runs the way the app reads",
    async (language, isRTL) => {
      phoneLanguages.tags = tags.split(",");
      isRunningInExpoGo.mockReturnValue(host === "Expo Go");
      I18nManager.isRTL = isRTL;
      await openEditor({}, { language });
      const runsFromRight =
        isMirroredNatively(systemLanguage) !== native().props.inverted;
      expect(runsFromRight).toBe(language === "ar");
    },
  );
});

test("a step redraws one field, and not the sheet around it", async () => {
  await openEditor({ realGrade: 12 });
  dragTo(50);
  const drawn = () =>
    [Modal, ScrollView, TextInput].flatMap((type) =>
      screen.UNSAFE_getAllByType(type),
    );
  const before = drawn().map(({ props }) => props);
  dragTo(51);
  const redrawn = drawn().filter(({ props }) => !before.includes(props));
  expect(redrawn.map(({ props }) => props["aria-label"])).toEqual([
    "Imagined grade",
  ]);
});
