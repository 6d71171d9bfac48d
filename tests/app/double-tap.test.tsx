import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import {
  launch,
  named,
  openRow,
  pass,
  saved,
  t,
  tap,
  type,
} from "../support/phone-app";

const HOLD_MS = 80;
const GAP_MS = 300;

const control = (name, role = "button") => screen.getByRole(role, { name });
const button = (key, params?) => control(t(key, params));
const clearButton = (name) => button("grade.clearImagined", { name });

/** A finger that comes down after a pause, as a phone reports it. */
async function touch(element, pause = 1000, { x = 100, y = 100 } = {}) {
  const send = (handler) =>
    act(async () =>
      element.props[handler]({
        persist: jest.fn(),
        currentTarget: { measure: jest.fn() },
        nativeEvent: { pageX: x, pageY: y, timestamp: Date.now() },
      }),
    );
  await pass(pause);
  await send("onResponderGrant");
  await pass(HOLD_MS);
  await send("onResponderRelease");
  await pass(0);
}

async function launchYear() {
  const quizzes = ["Quiz", "Oral", "Essay"].map((name) =>
    assessment(name, 10, { imaginedGrade: 15 }),
  );
  const subjects = [subject("Maths", quizzes), subject("Art", [])];
  await launch([year("Y", [period("Term", subjects)], { type: "secondary" })]);
}

async function openMaths() {
  await launchYear();
  await openRow("Maths");
}

describe(`a second tap on the same spot after ${GAP_MS} ms`, () => {
  test.each(["action.cancel", "clear.confirm"])(
    "on %s in Settings does not change the language",
    async (answer) => {
      await launchYear();
      await tap("Settings", "tab");
      await tap(t("clear.button"));
      await touch(button(answer));
      await touch(control("Deutsch", "radio"), GAP_MS);
      expect(saved().settings.language).toBe("en");

      await touch(control("Deutsch", "radio"));
      expect(saved().settings.language).toBe("de");
    },
  );

  test("on Undo clears no imagined grade", async () => {
    await openMaths();
    await openRow("Quiz");
    await tap("Delete");
    await touch(button("action.undo"));
    await touch(clearButton("Essay"), GAP_MS);
    expect(clearButton("Essay")).toBeOnTheScreen();
    expect(clearButton("Quiz")).toBeOnTheScreen();
  });

  test("on one row's cross does not clear another row", async () => {
    await openMaths();
    await touch(clearButton("Quiz"));
    await touch(clearButton("Oral"), GAP_MS);
    expect(
      saved().profiles[0].children[0].children[0].assessments.map(
        ({ imaginedGrade }) => imaginedGrade,
      ),
    ).toEqual([null, 15, 15]);
  });

  test("on a sheet's cross does not discard", async () => {
    await openMaths();
    await openRow("Quiz");
    type("Name", "Resit");
    await touch(button("action.close"));
    await touch(button("action.discard"), GAP_MS);
    await tap(t("discard.keep"));
    expect(screen.getByDisplayValue("Resit")).toBeOnTheScreen();
  });

  test("on Start does not land on Rules", async () => {
    await launch();
    await touch(button("welcome.start"));
    await touch(control("Rules", "tab"), GAP_MS);
    expect(control("Year", "tab")).toBeSelected();
  });

  test("on a reorder arrow does not swap back", async () => {
    await launchYear();
    await openRow("Term");
    await tap(t("action.editList"));
    await touch(button("action.moveUp", { name: "Art" }));
    await touch(button("action.moveUp", { name: "Maths" }), GAP_MS);
    expect(
      saved().profiles[0].children[0].children.map(({ name }) => name),
    ).toEqual(["Art", "Maths"]);
  });

  test("on Back goes back one screen", async () => {
    await launchYear();
    await openRow("Term", "Maths");
    await touch(button("action.back"));
    await touch(button("action.back"), GAP_MS);
    expect(control(named("Term"), "heading")).toBeOnTheScreen();
  });

  test("works on the same control", async () => {
    await launchYear();
    await tap("Rules", "tab");
    const examMode = () => control(t("exam.title"), "switch");
    await touch(examMode());
    expect(examMode()).toBeChecked();
    await touch(examMode(), GAP_MS);
    expect(examMode()).not.toBeChecked();
  });

  test("works after typing", async () => {
    await openMaths();
    await touch(button("add.assessment"));
    type("Name", "Resit");
    await touch(button("action.save"), GAP_MS);
    expect(control(/^\u2068Resit/)).toBeOnTheScreen();
  });
});

test("a quick tap elsewhere works", async () => {
  await launch();
  await touch(button("welcome.start"));
  await touch(control("Rules", "tab"), 100, { x: 144 });
  expect(control("Rules", "tab")).toBeSelected();
});

test("a screen reader is never held back", async () => {
  await launch();
  await touch(button("welcome.start"));
  const { props } = control("Rules", "tab");
  await act(async () =>
    Platform.OS === "ios"
      ? props.onAccessibilityTap()
      : props.onClick({ nativeEvent: {} }),
  );
  expect(control("Rules", "tab")).toBeSelected();
});

test("a stray touch on a shield does not lower it", async () => {
  await openMaths();
  await touch(control(/^\u2068Quiz/));
  const shield = () => screen.getAllByTestId("tap-shield")[0];
  fireEvent(shield(), "touchEnd", {
    nativeEvent: { pageX: 100, pageY: 100, timestamp: Date.now() },
  });
  expect(shield().props.pointerEvents).toBe("auto");
});

test("fields are shielded just after a tap on another control, and not after their own", async () => {
  const shields = () =>
    screen.getAllByTestId("tap-shield").map(({ props }) => props.pointerEvents);
  await openMaths();
  await touch(control(/^\u2068Quiz/));
  await pass(300);
  expect(new Set(shields())).toEqual(new Set(["auto"]));
  await pass(100);
  expect(new Set(shields())).toEqual(new Set(["none"]));

  // The keyboard lifts the sheet, and Save can arrive under the finger.
  type("Name", "Resit");
  fireEvent(screen.getByDisplayValue("Resit"), "touchEnd", {
    nativeEvent: { pageX: 100, pageY: 100, timestamp: Date.now() },
  });
  // The two grades, the slider, the name, the coefficient and the maximum.
  expect(shields()).toEqual(["auto", "auto", "auto", "none", "auto", "auto"]);
  await touch(button("action.save"), 100);
  expect(screen.getByDisplayValue("Resit")).toBeOnTheScreen();
});
