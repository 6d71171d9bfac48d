import { evaluate, evaluateExam, rankPriorities } from "@/engine";
import { translatorFor, whatIsNeeded, whyExam, whyStatus } from "@/i18n";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";

const english = translatorFor("en");
const graded = (name, ...grades) =>
  subject(
    name,
    grades.map((grade) => assessment("Exam", grade)),
  );
const withUnit = (subjects, rules) =>
  evaluate(
    year("Y", [period("S1", [unit("Sciences", subjects)])], { rules }),
    true,
  );
const unitOf = ({ year }) => year.children[0].children[0];

test.each([
  [[graded("Maths", 9.996)], {}, "Just under 10 (9.996)."],
  [
    [graded("Maths", 9.996), graded("Art", 15)],
    {},
    "Maths (9.996) is offset by the unit's average.",
  ],
  [
    [graded("Maths", 9), graded("Law", 8), graded("Art", 15)],
    {},
    "Law (8.00) and 1 other are offset by the unit's average.",
  ],
  [
    [graded("Chemistry", 6.5), graded("Art", 15)],
    { floorGrade: 8 },
    "Chemistry (6.50) is under the floor of 8.",
  ],
  [
    [graded("Chemistry", 7.999), graded("Art", 15)],
    { floorGrade: 8 },
    "Chemistry (7.999) is under the floor of 8.",
  ],
])("why, case %#", (subjects, rules, sentence) => {
  const evaluation = withUnit(subjects, rules);
  expect(whyStatus(english, unitOf(evaluation), evaluation.profile)).toBe(
    sentence,
  );
});

test("a unit that fails with an average over 10 is not said to be under 10", () => {
  const rules = { compensateInUnit: false, compensateUnits: false };
  const { year: result, profile } = withUnit(
    [graded("Maths", 7), graded("Art", 15)],
    rules,
  );
  expect(whyStatus(english, result.children[0], profile)).toBe(
    "Compensation is off and Sciences is not passed.",
  );
});

test.each([
  [
    [graded("Maths", 7, null)],
    {},
    [
      "You need 13.00 on what is left.",
      "That is 13.00\u00a0/\u00a020 on Exam.",
    ],
  ],
  [
    [graded("Maths", 20, 20, null)],
    {},
    ["Secured, whatever you score on what is left."],
  ],
  [
    [graded("Maths", 2, 2, null)],
    {},
    ["Out of reach: it would take 26.00 on what is left."],
  ],
  [
    [graded("Maths", 3, null, null), graded("Art", 20)],
    { floorGrade: 8 },
    ["You need 10.50 on what is left.", "Maths must reach the floor of 8."],
  ],
  [
    [graded("Maths", 4, null, null), graded("Art", 20)],
    { compensateInUnit: false },
    [
      "You need 13.00 on what is left.",
      "Compensation is off, so Maths must reach 10.",
    ],
  ],
  [
    [graded("Maths", 3), graded("Art", null)],
    { floorGrade: 8 },
    [
      "Out of reach, whatever you score on what is left.",
      "Maths is under the floor of 8, with nothing left to grade.",
    ],
  ],
])("what is needed, case %#", (subjects, rules, sentences) => {
  const { headline, details } = whatIsNeeded(
    english,
    unitOf(withUnit(subjects, rules)),
    [],
    20,
  );
  expect([headline, ...details]).toEqual(sentences);
});

test.each([
  [
    [graded("Maths", 20, null), graded("Art", 2)],
    ["Secured on its own; its unit still needs 16.00."],
  ],
  [
    [graded("Maths", 12, null), graded("Art", 8)],
    ["Its unit needs more: 12.00."],
  ],
  [
    [graded("Maths", 10, null), graded("Art", 2)],
    ["Its unit is out of reach: it would take 26.00."],
  ],
  [[graded("Maths", 10, null), graded("Art", 18)], []],
])("a subject's note on its unit, case %#", (subjects, notes) => {
  const maths = rankPriorities(withUnit(subjects, {})).ahead.find(
    ({ result }) => result.node.name === "Maths",
  );
  const { headline, details } = whatIsNeeded(
    english,
    maths.result,
    maths.ancestors,
    20,
  );
  expect(
    [headline, ...details].filter((text) => /its unit/i.test(text)),
  ).toEqual(notes);
});

test("an exam result shown as 14.00 that misses the band says so", () => {
  const profile = year("Y", [period("T", [graded("Maths", 13.99)])], {
    type: "secondary",
    rules: { examModeEnabled: true },
    papers: [paper("Paper", 14)],
  });
  const exam = evaluateExam(evaluate(profile, true));
  expect([exam.honours.band, whyExam(english, exam, profile)]).toEqual([
    12,
    "Just under 14 (13.996).",
  ]);
});

test("a secured row says when the year hangs on it, and that this rests on an imagined grade", () => {
  const law = subject("Law", [assessment("Exam", 15, { imaginedGrade: 5 })]);
  const units = [
    unit("Sciences", [graded("Maths", 14, 14, 14, null)]),
    unit("Arts", [law]),
  ];
  const { ahead } = rankPriorities(
    evaluate(year("Y", [period("S1", units)]), true),
  );
  const needed = {
    headline: "Secured on its own; S1 still needs 18.00.",
    details: [],
    simulated: true,
  };
  expect(
    ahead.map(({ result, ancestors }) =>
      whatIsNeeded(english, result, ancestors, 20),
    ),
  ).toEqual([needed, needed]);
});

test("'Secured' says so when a % subject below has weight missing", () => {
  const marks = [
    assessment("A", 14, { weight: 30 }),
    assessment("B", null, { weight: 10 }),
  ];
  const { year: result } = withUnit(
    [subject("Maths", marks, { weightMode: "percent" })],
    {},
  );
  expect(whatIsNeeded(english, result, [], 20).details).toEqual([
    "The weights of Maths total only 40%. This may change once the rest is added.",
  ]);
});

test("a unit that fails on its subjects is not said to be offset by an average that equals its own", () => {
  const { year: result, profile } = withUnit(
    [graded("Maths", 7), graded("Art", 15)],
    { compensateInUnit: false },
  );
  expect(whyStatus(english, result.children[0], profile)).toBe(
    "Sciences is not passed on its own, but the average reaches the pass mark of 10.",
  );
});
