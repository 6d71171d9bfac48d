// What the exam's card, its summary and its table of bands say.
import { assessment, unnamed } from "../../scripts/years/builders";
import { aboutExam, graded, school } from "../support/said";

const IF_HELD = "This assumes that your continuous average holds.";

function examOf(terms, papers, rules = {}, fields = {}) {
  return aboutExam(
    school(
      terms.map((grade) => [graded("Maths", grade)]),
      { examModeEnabled: true, ...rules },
      { papers, ...fields },
    ),
  );
}

const withOwnList = (papers, rules = {}) =>
  examOf([], papers, rules, { continuous: [assessment("Year", 20)] });

test("a result shown as 14.00 that misses the band says so", () => {
  expect(examOf([13.99], [assessment("Paper", 14)])).toMatchObject({
    band: "Fairly good (12)",
    card: ["Just under 14 (13.996)."],
  });
});

test("the pass starts at the pass mark", () => {
  expect(
    examOf([8], [assessment("Paper", 8)], { passThreshold: 40 }, { scale: 100 })
      .band,
  ).toBe("Pass (40)");
});

test("a paper still to sit has what it needs, with the terms held", () => {
  expect(
    examOf(
      [7, 7, 7],
      [assessment("Maths", 6), assessment("Oral", null, { maxScore: 50 })],
    ),
  ).toMatchObject({
    badge: "6.40 Failed, so far",
    summary: ["To pass: 45.00 / 50 on Oral.", IF_HELD],
    bands: ["Needed on Oral.", IF_HELD],
  });
});

test("once the pass is secured, the summary goes on to the next band", () => {
  expect(
    withOwnList([assessment("Maths", 8), assessment("Oral", null)]).summary,
  ).toEqual(["For “Fairly good”: 5.34 on Oral."]);
});

test("with no next band, it says that the diploma is secured", () => {
  expect(
    withOwnList([assessment("Maths", 8), assessment("Oral", null)], {
      bands: "none",
    }).summary,
  ).toEqual(["Your diploma is secured."]);
});

test("the floor on the papers is named, ahead and once missed", () => {
  const floored = (...grades) =>
    withOwnList(
      grades.map((grade) => assessment("Oral", grade)),
      { finalFloor: 8 },
    );
  expect(floored(null, null)).toMatchObject({
    card: ["Each side that counts needs a grade."],
    bands: [
      "Needed on the papers that are left.",
      "Each figure is an average.",
      "The papers' average must reach its floor of 8.",
    ],
  });
  expect(floored(7.999)).toMatchObject({
    badge: "12.80 Blocked by floor",
    card: ["The papers miss their floor of 8."],
  });
});

test("a missed floor puts the pass out of reach, whatever the terms bring", () => {
  expect(
    examOf([12, 12, null], [assessment("Essay", 3)], { finalFloor: 4 }).summary,
  ).toEqual([
    "The papers miss their floor of 4.",
    "A pass is out of reach without a resit.",
  ]);
});

test("it is not settled while terms are to come", () => {
  expect(
    examOf([8], [assessment("Essay", 11)], { usualPeriods: 3 }).badge,
  ).toBe("9.80 Failed, so far");
});

test("the points for the resits are given only once every paper is graded", () => {
  const cardWith = (oral) =>
    examOf([9], [assessment("Maths", 9), assessment("Oral", oral)], {
      resitFrom: 8,
    }).card;
  expect(cardWith(null)).toEqual([]);
  expect(cardWith(9)).toEqual(["Points to find at the resits: 3.34."]);
});

test("a resit is not said to be what the honours need", () => {
  const resat = assessment("Maths", 7, { resit: unnamed(null) });
  const { bands } = examOf([12, null, null, null], [resat], {
    ccWeightPct: 50,
    finalWeightPct: 50,
  });
  expect(bands[0]).toBe(
    "Needed on all that is left, papers and continuous assessment.",
  );
});
