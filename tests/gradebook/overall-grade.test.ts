import {
  blankOverall,
  clearImagined,
  dropOverall,
  emptyBranch,
  inOrder,
  keepOverall,
  moveIntoSubject,
  putBranch,
  removeSitting,
  roleOf,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";
import {
  adding,
  gradingOverall,
  idOf,
  neededIn,
  nodeNamed,
  overall,
  resitting,
  resultOf,
} from "./profiles";

const listed = year("Y", [
  period("S", [
    unit("U", [
      subject("Maths", [], { weight: 2 }),
      subject("Physics", [], { weight: 3, ...overall(15) }),
    ]),
    unit("Law", []),
  ]),
]);
const [maths, law] = ["Maths", "Law"].map((name) => idOf(listed, name));

describe.each(["Maths", "Law"])("%s, listed with nothing under it,", (name) => {
  test("has a row for its overall grade, out of the scale", () => {
    const row = blankOverall(nodeNamed(listed, name), listed);
    expect([roleOf(row), row.sitting.maxScore]).toEqual(["overall", 20]);
  });

  test("takes one at any time, and then has nothing left", () => {
    const graded = gradingOverall(name, { realGrade: 11.25 })(listed);
    expect([...resultOf(graded, name), neededIn(graded, name)]).toEqual([
      "11.25",
      "passed",
      "final",
    ]);
  });

  test("has the same one imagined and corrected", () => {
    const imagined = inOrder(
      gradingOverall(name, { realGrade: 9 }),
      gradingOverall(name, { imaginedGrade: 30, maxScore: 40 }),
    )(listed);
    expect(nodeNamed(imagined, name).assessments).toMatchObject([
      { realGrade: 9, imaginedGrade: 30, maxScore: 40 },
    ]);
    expect(resultOf(imagined, name)).toEqual(["15.00", "passed"]);
  });

  test("is as it was once its only grade is cleared, alone or with all the others", () => {
    const imagined = gradingOverall(name, { imaginedGrade: 15 })(listed);
    expect(gradingOverall(name, { imaginedGrade: null })(imagined)).toEqual(
      listed,
    );
    expect(clearImagined()(imagined)).toEqual(listed);
  });
});

describe("an overall grade that stays", () => {
  test("keeps the real result at 11.80 beside a final that is only imagined", () => {
    const kept = inOrder(
      gradingOverall("Maths", { realGrade: 7 }),
      keepOverall(maths, "So far", 2),
      adding("Maths", assessment("Final", null, { imaginedGrade: 16 })),
    )(listed);
    expect(resultOf(kept, "U", false)).toEqual([
      "11.80",
      "passedByCompensation",
    ]);
    expect(resultOf(kept, "Maths")).toEqual(["10.00", "passed"]);
  });

  test.each([
    ["takes its resit along", {}, "8.00"],
    ["leaves the year's resit to the subject", { forYear: true }, "12.00"],
  ])("%s", (_, fields, average) => {
    const kept = inOrder(
      gradingOverall("Maths", { realGrade: 7 }),
      resitting("Maths", { realGrade: 12, ...fields }),
      keepOverall(maths, "So far", 1),
      adding("Maths", assessment("Final", 4)),
    )(listed);
    expect(resultOf(kept, "Maths")[0]).toBe(average);
  });

  test("becomes a subject of its unit's name, with its resit and at the weight given", () => {
    const kept = inOrder(
      gradingOverall("Law", { realGrade: 6 }),
      resitting("Law", { realGrade: 12 }),
      moveIntoSubject(law, 3),
      putBranch(law, subject("Torts", [unnamed(4)])),
    )(listed);
    expect(nodeNamed(kept, "Law").children.map(({ name }) => name)).toEqual([
      "Law",
      "Torts",
    ]);
    expect(resultOf(kept, "Law")[0]).toBe("10.00");
  });
});

describe("an overall grade that goes", () => {
  const replaced = (grade, ...assessments) =>
    inOrder(
      gradingOverall("Maths", { realGrade: grade }),
      dropOverall(maths),
      adding("Maths", ...assessments),
    )(listed);

  test("9, then Essay 6 and Exam 14, is 10.00 and passed", () => {
    const profile = replaced(9, assessment("Essay", 6), assessment("Exam", 14));
    expect(resultOf(profile, "Maths")).toEqual(["10.00", "passed"]);
  });

  test("15, then Midterm 15 and an ungraded Final, needs 5.00", () => {
    const profile = replaced(
      15,
      assessment("Midterm", 15),
      assessment("Final", null),
    );
    expect(neededIn(profile, "Maths")).toBe("5.00");
  });

  test("does not come back when the assessment goes", () => {
    const essay = assessment("Essay", 6);
    expect(removeSitting(essay.id)(replaced(9, essay))).toEqual(listed);
  });

  test("takes its resit with it", () => {
    const torts = emptyBranch("subject", "torts", { name: "Torts", weight: 1 });
    const dropped = inOrder(
      gradingOverall("Law", { realGrade: 6 }),
      resitting("Law", { realGrade: 12 }),
      dropOverall(law),
      putBranch(law, torts),
    )(listed);
    expect(nodeNamed(dropped, "Law")).toEqual({
      ...nodeNamed(listed, "Law"),
      children: [torts],
    });
  });
});

test("either answer, saved again with the next assessment, changes nothing", () => {
  const graded = adding("Maths", assessment("Essay", 6))(listed);
  expect(dropOverall(maths)(graded)).toBe(graded);
  expect(keepOverall(maths, "So far", 2)(graded)).toBe(graded);
});

test("renaming a unit leaves it its overall grade", () => {
  const graded = gradingOverall("Law", { realGrade: 12 })(listed);
  const renamed = putBranch(idOf(listed, "S"), nodeNamed(listed, "Law"), {
    name: "Laws",
  })(graded);
  expect(nodeNamed(renamed, "Laws")).toEqual({
    ...nodeNamed(graded, "Law"),
    name: "Laws",
  });
});
