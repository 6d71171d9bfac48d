import { act, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { I18nManager, Modal, Platform, StyleSheet } from "react-native";
import { year } from "../../scripts/years/builders";
import { phoneLanguages } from "../support/localization";
import { launch, pass, t, tap, type } from "../support/phone-app";
import { modal } from "../support/phone-modal";

/** On a phone both flags persist, and are read once per load. Expo Go resets them. */
function phoneIn(tag, { flagsStick = true } = {}) {
  phoneLanguages.tags = [tag];
  const flags = { allowed: true, forced: false };
  jest
    .spyOn(I18nManager, "allowRTL")
    .mockImplementation((value) => (flags.allowed = value));
  jest
    .spyOn(I18nManager, "forceRTL")
    .mockImplementation((value) => (flags.forced = value));
  return async function load(...stored) {
    if (!flagsStick) Object.assign(flags, { allowed: true, forced: false });
    I18nManager.isRTL = flags.forced || (flags.allowed && tag.startsWith("ar"));
    await launch(...stored);
  };
}

function layoutDirection() {
  let element = screen.getByRole("tab", { name: t("tab.Year") });
  while (!StyleSheet.flatten(element.props.style)?.direction)
    element = element.parent;
  return StyleSheet.flatten(element.props.style).direction;
}

const prompt = () => screen.queryByText(t("restart.title"));

beforeEach(() => reloadAppAsync.mockClear());

test.each([
  ["ar-DZ", "العربية", "rtl", false],
  ["ar-DZ", "Français", "ltr", true],
  ["fr-FR", "العربية", "rtl", true],
  ["fr-FR", "Français", "ltr", false],
])(
  "a phone in %s, with the app in %s, is %s",
  async (tag, language, direction, isAsked) => {
    const load = phoneIn(tag);
    await load();
    await tap(language, "radio");
    expect(prompt()).toBeNull();
    await tap(t("welcome.start"));
    expect(prompt() !== null).toBe(isAsked);
    if (isAsked) await tap(t("restart.later"));
    expect(layoutDirection()).toBe(direction);
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await load();
    expect(I18nManager.isRTL).toBe(direction === "rtl");
    expect(layoutDirection()).toBe(direction);
    expect(prompt()).toBeNull();
  },
);

test("where the flags do not stick, the layout still mirrors and the prompt does not return", async () => {
  const load = phoneIn("fr-FR", { flagsStick: false });
  await load([year("L2", [])], { language: "fr" });
  await tap(t("tab.Settings"), "tab");
  await tap("العربية", "radio");
  await tap(t("restart.now"));
  await pass(1000);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  await load();
  expect(I18nManager.isRTL).toBe(false);
  expect(layoutDirection()).toBe("rtl");
  expect(prompt()).toBeNull();
});

test("the dialog has gone before the reload", async () => {
  await phoneIn("fr-FR")([year("L2", [])], { language: "fr" });
  await tap(t("tab.Settings"), "tab");
  await tap("العربية", "radio");
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  modal.isSlow = true;
  await tap(t("restart.now"));
  if (Platform.OS === "ios") {
    expect(reloadAppAsync).not.toHaveBeenCalled();
    act(modal.dismiss);
  }
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(prompt()).toBeNull();
});

test("the dialog names the rules that a restart would discard", async () => {
  await phoneIn("fr-FR")([year("L2", [])]);
  await tap("Rules", "tab");
  type("Pass mark", "12");
  await tap("Settings", "tab");
  await tap("العربية", "radio");
  expect(
    screen.getByText(t("restart.unsavedRules", { name: "L2" })),
  ).toBeOnTheScreen();
  expect(screen.queryByText(t("restart.now"))).toBeNull();
  await tap(t("restart.later"));
  await tap(t("tab.rulesUnsaved"), "tab");
  expect(screen.getByDisplayValue("12")).toBeOnTheScreen();
});

test("leaving Arabic prompts too, and a change between two other languages does not", async () => {
  await phoneIn("fr-FR")([year("L2", [])], { language: "ar" });
  await tap(t("tab.Settings"), "tab");
  await tap("Deutsch", "radio");
  await tap(t("restart.later"));
  await tap("中文", "radio");
  expect(prompt()).toBeNull();
  expect(screen.getByRole("tab", { name: "设置" })).toBeOnTheScreen();
});
