import { fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Dimensions, Platform, StyleSheet, TextInput } from "react-native";
import { FieldRow, TextField } from "@/components/ui";
import { ENGLISH_NAMES, schoolYear } from "../../scripts/years/showcase";
import { launch, openRow, t } from "../support/phone-app";

test.each(["ar", "fr"])(
  "in %s, only a field aligned right on Android is multiline, and Enter still submits",
  async (language) => {
    await launch([schoolYear(ENGLISH_NAMES)], { language });
    await openRow("Maths", "Midterm");
    const multiline = language === "ar" && Platform.OS === "android";
    const field = (key) => screen.getByLabelText(t(key)).props;
    expect(field("field.name")).toMatchObject({
      multiline,
      submitBehavior: "submit",
    });
    expect(field("field.maxScore")).toMatchObject({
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
    await openRow("Maths", "Midterm");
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

const emptyField = (label, props?) => (
  <TextField
    label={label}
    value=""
    onChange={jest.fn()}
    focusRequest={0}
    {...props}
  />
);

test("a tap on a field's suffix focuses it", () => {
  render(emptyField("Grade", { suffix: "/ 20", colour: "imagined" }));
  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();
  fireEvent.press(screen.getByText("/ 20"));
  expect(focus).toHaveBeenCalled();
  expect(screen.getByLabelText("Grade").props.className).toContain(
    "text-imagined",
  );
});

describe("a row of fields", () => {
  const onRender = jest.fn();
  const row = (hasSecond = true) => (
    <Profiler id="row" onRender={onRender}>
      <FieldRow>
        {emptyField("A")}
        {hasSecond && emptyField("B")}
        {emptyField("C")}
      </FieldRow>
    </Profiler>
  );
  const setTextSize = (fontScale) =>
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValue({ width: 390, height: 844, scale: 1, fontScale });
  const layOut = (label, height) =>
    fireEvent(screen.getByText(label), "layout", {
      nativeEvent: { layout: { height } },
    });
  const labelMargins = () =>
    screen
      .getAllByText(/./)
      .map(({ props }) => StyleSheet.flatten(props.style).marginTop);

  test("is drawn once while each label has one line", () => {
    setTextSize(1);
    render(row());
    onRender.mockClear();
    for (const label of ["A", "B", "C"]) layOut(label, 22);
    expect(onRender).not.toHaveBeenCalled();
  });

  test("keeps its boxes level for as long as a label wraps", () => {
    setTextSize(1);
    render(row());
    layOut("B", 44);
    expect(labelMargins()).toEqual([22, 0, 22]);
    layOut("B", 22);
    expect(labelMargins()).toEqual([0, 0, 0]);
    layOut("B", 44);
    screen.rerender(row(false));
    expect(labelMargins()).toEqual([0, 0]);
  });

  test("is stacked with large text", () => {
    setTextSize(1.3);
    render(row());
    layOut("B", 58);
    expect(labelMargins()).toEqual([0, 0, 0]);
    expect(screen.UNSAFE_getAllByType(TextInput)).toHaveLength(3);
  });
});
