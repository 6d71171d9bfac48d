// What a row and a card say of the levels above: what raised a figure, and what makes up for a fail.
import { unit } from "../../scripts/years/builders";
import {
  about,
  exam,
  graded,
  running,
  school,
  university,
  withUnit,
} from "../support/said";

const OWN = "Its own pass is secured.";
const toPass = (figure) => `To pass: ${figure} on Exam.`;

const helps = "Points here still count for Sciences.";

// prettier-ignore
test.each([
  [[20, null], [2], {}, "16.00 on Exam", [OWN, "Stricter for S1."]],
  [[20, null], [2], { compensateUnits: false }, "16.00 on Exam", [OWN, "Stricter for Sciences."]],
  [[12, null], [8], {}, "12.00 on Exam", ["Stricter for S1. Alone, it needs 8.00."]],
  [[12, null, null], [8], {}, "12.00 on average on what is left", ["Stricter for S1. Alone, it needs 9.00."]],
  [[10, null], [10], {}, "10.00 on Exam", []],
  [[20, null], [4, null], {}, null, [OWN, helps]],
  [[20, null], [4, null], { compensateInUnit: false }, null, [OWN, "Points here still count for S1."]],
  [[20, null], [0, null], { floorGrade: 8 }, null, [OWN, helps]],
  [[7], [15], {}, null, ["Sciences makes up for it."]],
  [[7], [15, null], {}, null, []],
  [[7], [15], { floorGrade: 8 }, null, ["It misses the floor of 8."]],
  [[12], [15], {}, null, []],
])("the row of %j beside %j, with %j", (maths, art, rules, figure, row) => {
  const subjects = [graded("Maths", ...maths), graded("Art", ...art)];
  expect(about("Maths", withUnit(subjects, rules))).toMatchObject({ figure, row });
});

// prettier-ignore
test.each([
  [[12, null], [8], {}, [toPass("8.00"), "Aim at 12.00 for S1."]],
  [[7, null], [18], {}, [toPass("13.00"), "Sciences makes up for it."]],
  [[20, 20, null], [0, 0, 0, null], { floorGrade: 8, compensateUnits: false, compensateInUnit: false },
    [OWN, "Sciences: a pass is out of reach without a resit."]],
])("the card of %j beside %j, with %j", (maths, art, rules, card) => {
  const subjects = [graded("Maths", ...maths), graded("Art", ...art)];
  expect(about("Maths", withUnit(subjects, rules)).card).toEqual(card);
});

test("its unit is not said to make up for a subject that the semester still needs", () => {
  const units = [
    unit("Sciences", [graded("Maths", 7, null), graded("Art", 18)]),
    unit("Arts", [graded("Law", 7)]),
  ];
  expect(about("Maths", university([units])).card).toEqual([toPass("13.00")]);
});

test("a card says when its raised figure rests on an imagined grade elsewhere", () => {
  const units = [
    unit("Sciences", [graded("Maths", 14, 14, 14, null)]),
    unit("Arts", [graded("Law", exam(15, { imaginedGrade: 5 }))]),
  ];
  expect(about("Maths", university([units]))).toMatchObject({
    card: [OWN, "Aim at 18.00 for S1."],
    simulated: true,
  });
});

test("a subject that has reached the target says what the year's still needs of it", () => {
  const maths = graded("Maths", exam(16, { weight: 4 }), null);
  expect(
    about("Maths", withUnit([maths, graded("Art", 8.5)], { target: 12 })).row,
  ).toEqual([OWN, "Target 12 this year: score 13.50 on Exam."]);
});

describe("a pupil's subject that must pass over the year", () => {
  const overTerms = (terms, rules = {}) =>
    school(
      terms.map((grades) => [graded("Maths", ...grades), graded("Art", 20)]),
      { compensateInUnit: false, usualPeriods: 3, ...rules },
    );

  // prettier-ignore
  test.each([
    [[[20, null], [6], [6]], {}, { figure: "16.00 on Exam", row: [OWN, "Stricter for its yearly average."] }],
    [[[null], [0], [2]], {}, { tag: "focus", figure: "10.00 on Exam", row: ["Its yearly average: a pass is out of reach without a resit."] }],
    [[[12], [4], [4]], {}, { tag: "focus", row: ["Its yearly average is still falling short."] }],
    [[[8], [14], [14]], {}, { tag: "relax", row: ["The year makes up for it."] }],
    // With a term to come, nothing has made up for it yet.
    [[[8], [14]], {}, { row: [] }],
    [[[8], [14], [14]], { compensatePeriods: false }, { tag: "focus", row: [] }],
    [[[4], [20], [20]], { floorGrade: 5 }, { tag: "focus", row: ["It misses the floor of 5."] }],
  ])("%j, with %j", (terms, rules, said) => {
    expect(about("Maths", overTerms(terms, rules))).toMatchObject(said);
  });

  test("is not made up for while a term runs", () => {
    expect(about("Maths", running(overTerms([[8], [20], [20]]))).row).toEqual(
      [],
    );
  });

  test("has what its yearly average needs under 'Why?'", () => {
    expect(about("Maths", overTerms([[4], [null], [null]])).above[0]).toBe(
      "To pass: 13.00 on average on what is left.",
    );
  });
});
