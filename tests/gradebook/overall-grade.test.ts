import {
  clearAllImagined,
  countImagined,
  emptyBranch,
  inOrder,
  putAssessment,
  putBranch,
  putSitting,
  removeItem,
  rowsAt,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { neededIn, nodeNamed, pathTo, resultOf, score } from "./profiles";

const listed = year("Y", [
  period("S", [unit("U", [subject("Maths", [])]), unit("Law", [])]),
]);
const type = (name, changes) =>
  putSitting(
    { place: pathTo(listed, name), itemId: null, isResit: false },
    changes,
  );
const add = (...assessments) =>
  inOrder(
    ...assessments.map((item) => putAssessment(pathTo(listed, "Maths"), item)),
  );

describe.each(["Maths", "Law"])("%s, listed with nothing under it,", (name) => {
  test("has a row for its overall grade, out of the scale", () => {
    expect(rowsAt(listed, pathTo(listed, name))).toMatchObject([
      { slot: { itemId: null, isResit: false }, maxScore: 20 },
    ]);
  });

  test("takes one at any time, with nothing made under it, and nothing left", () => {
    const graded = type(name, { realGrade: 11.25 })(listed);
    expect(nodeNamed(graded, name)).toEqual({
      ...nodeNamed(listed, name),
      overall: score(11.25),
    });
    expect([...resultOf(graded, name), neededIn(graded, name)]).toEqual([
      "11.25",
      "passed",
      "final",
    ]);
  });

  test("has it imagined and corrected in the same place", () => {
    const imagined = inOrder(
      type(name, { realGrade: 9 }),
      type(name, { imaginedGrade: 30, maxScore: 40 }),
    )(listed);
    expect(nodeNamed(imagined, name).overall).toEqual({
      realGrade: 9,
      imaginedGrade: 30,
      maxScore: 40,
    });
    expect([countImagined(imagined), ...resultOf(imagined, name)]).toEqual([
      1,
      "15.00",
      "passed",
    ]);
  });

  test("is as it was once its only grade is cleared, alone or with all the others", () => {
    const imagined = type(name, { imaginedGrade: 15 })(listed);
    expect(type(name, { imaginedGrade: null })(imagined)).toEqual(listed);
    expect(clearAllImagined(imagined)).toEqual(listed);
  });
});

test("overall 9, then Essay 6 and Exam 14, is 10.00 and passed", () => {
  const profile = inOrder(
    type("Maths", { realGrade: 9 }),
    add(assessment("Essay", 6), assessment("Exam", 14)),
  )(listed);
  expect(resultOf(profile, "Maths")).toEqual(["10.00", "passed"]);
});

test("overall 15, then Midterm 15 and an ungraded Final, needs 5.00", () => {
  const profile = inOrder(
    type("Maths", { realGrade: 15 }),
    add(assessment("Midterm", 15), assessment("Final", null)),
  )(listed);
  expect(neededIn(profile, "Maths")).toBe("5.00");
});

test("one that was replaced does not come back when the assessment goes", () => {
  const essay = assessment("Essay", 6);
  const edit = inOrder(
    type("Maths", { realGrade: 9 }),
    add(essay),
    removeItem(pathTo(listed, "Maths"), essay.id),
  );
  expect(edit(listed)).toEqual(listed);
});

test("a unit's first subject replaces its overall grade and its resit, and renaming it replaces nothing", () => {
  const place = pathTo(listed, "Law");
  const graded = inOrder(
    type("Law", { realGrade: 6 }),
    putSitting({ place, itemId: null, isResit: true }, { realGrade: 12 }),
  )(listed);
  const renamed = putBranch(pathTo(listed, "S"), nodeNamed(listed, "Law"), {
    name: "Laws",
  })(graded);
  expect(resultOf(renamed, "Laws")).toEqual(["12.00", "passed"]);

  const torts = emptyBranch("subject", "torts", { name: "Torts", weight: 1 });
  expect(nodeNamed(putBranch(place, torts)(graded), "Law")).toEqual({
    ...nodeNamed(listed, "Law"),
    children: [torts],
  });
});
