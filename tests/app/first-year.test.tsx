import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import {
  ENGLISH_NAMES,
  algerianYear,
  bacYear,
  brevetYear,
  germanYear,
  italianYear,
  schoolYear,
} from "../../scripts/years/showcase";
import { launch, openRow, pass, t, tap, type } from "../support/phone-app";

async function addSubject(name, coefficient, grade) {
  await tap("Add subject");
  type("Name", name);
  type("Coefficient", coefficient);
  await tap("Save");
  await openRow(name);
  await tap("Add assessment");
  type("Real grade", grade);
  await tap("Save");
  await tap("Back");
}

test("a student goes from Welcome to a unit at 11.80, and finds it after a restart", async () => {
  await launch();
  await tap("Start");
  await tap("Add semester");
  await tap("Save");
  await openRow("Semester 1");
  await tap("Add unit");
  await tap("Save");
  await openRow("Unit 1");
  await addSubject("Maths", "2", "7");
  await addSubject("Physics", "3", "15");
  expect(screen.getByText(/^11\.80\s\/\s20$/)).toBeOnTheScreen();
  expect(screen.getByText("Passed by compensation")).toBeOnTheScreen();

  await launch();
  await openRow("Semester 1", "Unit 1");
  expect(screen.getByText(/^11\.80\s\/\s20$/)).toBeOnTheScreen();
});

test("the calendar, Priorities, Rules and Exam Mode open", async () => {
  await launch([schoolYear(ENGLISH_NAMES)]);
  await openRow("Exam mode");
  expect(screen.getByText(/^13\.64\s\/\s20$/)).toBeOnTheScreen();
  await tap("Rules", "tab");
  expect(screen.getByDisplayValue("40")).toBeOnTheScreen();
  await tap("Priorities", "tab");
  await openRow("Maths", "Midterm");
  await tap("Date");
  await tap(/^Today, /);
  await tap(/^Date, /);
  expect(
    screen.getByRole("button", { name: "Clear the date" }),
  ).toBeOnTheScreen();
});

test("a new assessment's grade takes the focus once its sheet is up", async () => {
  await launch([schoolYear(ENGLISH_NAMES)]);
  await openRow("Maths");
  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();
  await tap("Add assessment");
  expect(focus).not.toHaveBeenCalled();
  await pass(100);
  expect(focus.mock.contexts.map(({ props }) => props["aria-label"])).toEqual([
    "Real grade",
  ]);
});

// Each step also checks the text for what only a phone draws badly.
test.each([
  ["ar", algerianYear, ["Semester 2", "Sciences", "Maths", "Lab report"]],
  ["de", germanYear, ["Semester 1", "Sciences", "Physics", "Lab report"]],
  ["it", italianYear, ["Term 2", "Maths", "Midterm"]],
  ["es", brevetYear, ["Maths", "Midterm"]],
  ["fr", bacYear, ["Baccalauréat général", "Philosophie"]],
])(
  "in %s, a year is drawn down to an editor, with each reason",
  async (language, make, rows) => {
    await launch([make(ENGLISH_NAMES)], { language });
    await tap(t("tab.Priorities"), "tab");
    expect(screen.getByText(t("result.footnote"))).toBeOnTheScreen();
    await tap(t("tab.Year"), "tab");
    for (const name of rows.slice(0, -1)) {
      await openRow(name);
      await tap(t("action.why"));
      await tap(t("action.close"));
    }
    await openRow(rows.at(-1));
    expect(screen.getByRole("adjustable")).toBeOnTheScreen();
  },
);
