import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";
import { TextField } from "@/components/ui";
import { year } from "../../scripts/years/builders";
import { ENGLISH_NAMES, schoolYear } from "../../scripts/years/showcase";
import { launch, openRow, t, tap } from "../support/phone-app";

test.each(["ar", "fr"])(
  "in %s, only a field aligned right on Android is multiline, and Enter still submits",
  async (language) => {
    await launch([year("L2", [])], { language });
    await tap(t("add.semester"));
    const multiline = language === "ar" && Platform.OS === "android";
    const field = (key) => screen.getByLabelText(t(key)).props;
    expect(field("field.name")).toMatchObject({
      multiline,
      submitBehavior: "submit",
    });
    expect(field("field.weight.period")).toMatchObject({
      multiline,
      submitBehavior: "blurAndSubmit",
    });
  },
);

describe("an iPhone's number pad", () => {
  const onIos = (label) => (Platform.OS === "ios" ? label : undefined);
  const toolbarOf = (key) =>
    screen.getByLabelText(t(key)).props.inputAccessoryViewButtonLabel;

  test("says Next or Done in the app's language", async () => {
    await launch([schoolYear(ENGLISH_NAMES)], { language: "fr" });
    await openRow("Term 1", "Maths", "Midterm");
    expect(toolbarOf("field.realGrade")).toBe(onIos("Suivant"));
    expect(toolbarOf("field.maxScore")).toBe(onIos("Terminé"));
    expect(toolbarOf("field.name")).toBeUndefined();
  });

  test("gets a new input for a new label, which keeps the text and the focus", async () => {
    const field = (hasNext) => (
      <TextField
        isNumber
        label="Weight"
        value="3"
        onChange={jest.fn()}
        focusRequest={0}
        hasNext={hasNext}
      />
    );
    const input = () => screen.UNSAFE_getByType(TextInput).instance;
    TextInput.prototype.setSelection = jest.fn();
    render(field(false));
    const first = input();
    fireEvent(screen.getByLabelText("Weight"), "focus");
    const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();
    screen.rerender(field(true));

    expect(input().props).toMatchObject({
      value: "3",
      inputAccessoryViewButtonLabel: onIos("Next"),
    });
    expect(input() !== first).toBe(Platform.OS === "ios");
    expect(focus.mock.contexts.includes(input())).toBe(Platform.OS === "ios");
  });
});
