import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { evaluate } from "@/engine/evaluate";
import { rankPriorities } from "@/engine/priorities";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import disk from "../support/async-storage";
import {
  launch,
  onDisk,
  openRow,
  pass,
  press,
  t,
  tap,
  type,
} from "../support/phone-app";

jest.mock("@/engine/evaluate", () => {
  const real = jest.requireActual("@/engine/evaluate");
  return { ...real, evaluate: jest.fn() };
});
jest.mock("@/engine/priorities", () => ({
  ...jest.requireActual("@/engine/priorities"),
  rankPriorities: jest.fn(),
}));

const rows = () =>
  screen
    .queryAllByText(/^\u2068Quiz \d\u2069$/)
    .map(({ props }) => props.children.slice(1, -1));

async function deleteRow(name) {
  await openRow(name);
  await tap("Delete");
}

beforeEach(async () => {
  evaluate
    .mockClear()
    .mockImplementation(jest.requireActual("@/engine/evaluate").evaluate);
  AppState.addEventListener = jest.fn(() => ({ remove: jest.fn() }));
  const quizzes = [1, 2, 3].map((number) =>
    assessment(`Quiz ${number}`, number * 5),
  );
  await launch([
    year(
      "Y",
      [
        period("Term", [subject("Maths", quizzes), subject("Art", [])]),
        period("Spring", [subject("Music", [])]),
      ],
      {
        type: "secondary",
        rules: { usualPeriods: 2 },
      },
    ),
  ]);
  await openRow("Maths");
});

describe("a deletion", () => {
  beforeEach(() => deleteRow("Quiz 2"));

  test.each([
    ["when the 5 seconds end", () => pass(1000)],
    ["at the next navigation", () => tap("Back")],
    [
      "before any other change",
      () => press(screen.getByText(t("mode.percent"))),
    ],
    [
      "when the app leaves the foreground",
      () =>
        act(async () =>
          AppState.addEventListener.mock.calls.forEach(([, listener]) =>
            listener("background"),
          ),
        ),
    ],
  ])("is written %s", async (_, event) => {
    await pass(4000);
    expect(onDisk()).toContain("Quiz 2");
    await event();
    expect(onDisk()).not.toContain("Quiz 2");
    expect(screen.queryByText("Undo")).toBeNull();
  });

  test("is forgotten if the app is killed first", async () => {
    await launch();
    await openRow("Maths");
    expect(rows()).toEqual(["Quiz 1", "Quiz 2", "Quiz 3"]);
  });

  test("is undone into its place", async () => {
    expect(rows()).toEqual(["Quiz 1", "Quiz 3"]);
    await tap("Undo");
    await pass(6000);
    expect(rows()).toEqual(["Quiz 1", "Quiz 2", "Quiz 3"]);
    expect(disk.written).toEqual([]);
  });

  test("leaves a later one its own 5 seconds", async () => {
    await pass(2500);
    await deleteRow("Quiz 3");
    await pass(2500);
    expect(onDisk()).not.toContain("Quiz 2");
    await tap("Undo");
    expect(rows()).toEqual(["Quiz 1", "Quiz 3"]);
  });

  test("that cannot be written brings the row back, with the toast", async () => {
    disk.failNextWrite();
    await pass(5000);
    expect(rows()).toEqual(["Quiz 1", "Quiz 2", "Quiz 3"]);
    expect(screen.getByText(t("toast.saveFailed"))).toBeOnTheScreen();
  });
});

test("a double tap on Save adds one assessment", async () => {
  await tap("Add assessment");
  type("Name", "Quiz 4");
  const save = screen.getByRole("button", { name: "Save" });
  fireEvent.press(save);
  fireEvent.press(save);
  await pass(0);
  expect(rows()).toHaveLength(4);
  expect(disk.written).toHaveLength(1);
});

test("typing in a field writes nothing, and recomputes only the item's own path", async () => {
  const resultsIn = (result) => [result, ...result.children.flatMap(resultsIn)];
  await openRow("Quiz 1");
  const shown = resultsIn(evaluate.mock.results[0].value.year);
  evaluate.mockClear();
  type("Real grade", "12");
  await pass(100);

  const computed = new Set(
    evaluate.mock.results.flatMap(({ value }) => resultsIn(value.year)),
  );
  expect(
    [...computed]
      .filter((result) => !shown.includes(result))
      .map(({ node }) => node.name),
  ).toEqual(["Y", "Term", "Maths"]);
  expect(disk.written).toEqual([]);
  await tap("Save");
  expect(disk.written).toHaveLength(1);
});

test("a screen that throws says so in the app's language, with a way back and the data whole", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await tap("Settings", "tab");
  await tap("Français", "radio");
  const before = onDisk();
  rankPriorities.mockImplementation(() => {
    throw new Error("A fault");
  });
  await tap(t("tab.Priorities"), "tab");
  expect(screen.getByText(t("crash.title"))).toBeOnTheScreen();

  await tap(t("crash.back"));
  expect(screen.getByText("10,00")).toBeOnTheScreen();
  expect(onDisk()).toBe(before);
});
