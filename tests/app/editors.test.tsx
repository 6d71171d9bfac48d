import { act, fireEvent, screen } from "@testing-library/react-native";
import { MAX_COUNT } from "@/constants/limits";
import { inProfile, removeBranch, saveSitting } from "@/gradebook";
import { commit } from "@/stores/commit";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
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

const school = (...terms) => year("Y", terms, { type: "secondary" });
const subjectsOf = (term = 0) => saved().profiles[0].children[term].children;
const field = (label) =>
  screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");
const elsewhere = (profile, edit) =>
  act(() => commit(inProfile(profile.id, edit)));

describe('after "Save and add another"', () => {
  test("the keyboard's Done on the untouched form adds nothing", async () => {
    await launch([school(period("T1", [subject("Maths", [])]))]);
    await openRow("Maths");
    await tap("Add assessment");
    type("Real grade", "12");
    await tap("Save and add another");
    fireEvent(field("Max score"), "submitEditing");
    await pass(0);
    expect(subjectsOf()[0].assessments).toMatchObject([{ realGrade: 12 }]);
    expect(screen.queryByText("New assessment")).toBeNull();
  });

  test("a form in which only the copy was switched on is saved", async () => {
    const tests = [assessment("Oral", 9), assessment("Exam", 11)];
    await launch([school(period("T1", [subject("Maths", tests)]))]);
    await openRow("T1");
    await tap("Add subject");
    await tap("Save and add another");
    await tap(/^Same assessments/, "switch");
    await tap("Save");
    expect(subjectsOf().map(({ assessments }) => assessments.length)).toEqual([
      2, 0, 2,
    ]);
  });
});

test("a real grade that is taken back gives the imagined one back", async () => {
  const exam = assessment("Exam", null, { imaginedGrade: 15 });
  await launch([school(period("T1", [subject("Maths", [exam])]))]);
  await openRow("Maths", "Exam");
  type("Real grade", "6");
  expect(field("Imagined grade")).toHaveDisplayValue("");
  type("Real grade", "");
  expect(field("Imagined grade")).toHaveDisplayValue("15");
});

test("a list that fills up under a new assessment refuses it, and keeps what was typed", async () => {
  const tests = Array.from({ length: MAX_COUNT.assessment - 1 }, () =>
    assessment("Test", 10),
  );
  const maths = subject("Maths", tests);
  const term = period("T1", [maths]);
  const profile = school(term);
  await launch([profile]);
  await openRow("Maths");
  await tap("Add assessment");
  type("Real grade", "12");
  await elsewhere(
    profile,
    saveSitting({ holder: maths, sitting: assessment("Last", 10) }, {}),
  );
  await tap("Save");
  expect(
    screen.getByText(t("limit.assessment", { limit: MAX_COUNT.assessment })),
  ).toBeOnTheScreen();
  expect(field("Real grade")).toHaveDisplayValue("12");
});

test('an editor opened from "Add a grade" goes with its subject', async () => {
  const maths = subject("Maths", []);
  const term = period("T1", [maths]);
  const profile = school(term);
  await launch([profile]);
  await tap("Add a grade");
  await openRow("Maths");
  expect(
    screen.getByText(`${named("T1")} › ${named("Maths")}`),
  ).toBeOnTheScreen();
  await elsewhere(profile, removeBranch(term.id, maths.id));
  expect(screen.queryByText("New assessment")).toBeNull();
});

test("a resit that waits for Undo does not hold its assessment's maximum", async () => {
  const resit = unnamed(15);
  await launch([
    school(
      period("T1", [subject("Maths", [assessment("Exam", 6, { resit })])]),
    ),
  ]);
  await openRow("Maths", "Resit: Exam");
  await tap("Delete");
  await openRow("Exam");
  type("Max score", "10");
  await tap("Save");
  expect(subjectsOf()[0].assessments[0]).toEqual(
    expect.objectContaining({ maxScore: 10, resit: undefined }),
  );
});

test("a semester of validated units shows its credits, and a new unit there still counts", async () => {
  const abroad = unit("Abroad", [], { excluded: true, validated: true });
  await launch([year("Y", [period("S1", [abroad])])]);
  await openRow("S1");
  expect(screen.getByText("6 of 6 credits")).toBeOnTheScreen();
  await tap("Add unit");
  await tap("More");
  expect(screen.getByRole("radio", { name: "Counts" })).toBeChecked();
});

test("after a term is over, an empty next one can still take its subjects, without their tests", async () => {
  const tests = [assessment("Assessment 1", 9), assessment("Essay", 11)];
  const first = { ...period("T1", [subject("Maths", tests)]), isOver: true };
  await launch([school(first, period("T2", []))]);
  await openRow("T2");
  await tap(/^Start with the subjects/);
  await tap("Save");
  expect(subjectsOf(1)).toMatchObject([{ name: "Maths", assessments: [] }]);
});
