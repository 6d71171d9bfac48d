import * as fc from "fast-check";
import {
  readBranchDraft,
  readMarkDraft,
  readNumber,
  readRulesDraft,
  schoolYearOf,
  suggestedName,
  suggestedWeight,
} from "@/gradebook";
import { LANGUAGES, describeProblem, translatorFor } from "@/i18n";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { readLines } from "../support/fixtures";

const problemsOf = (form) =>
  Object.fromEntries(
    (form.problems ?? []).map(([field, { code }]) => [field, code]),
  );

test.each(readLines("typed-numbers.jsonl"))(
  "$text reads as $value",
  ({ text, value }) => {
    const read = readNumber(text);
    if (value !== null) return expect(read).toEqual({ ok: true, value });
    expect(read.ok).toBe(false);
    const messages = LANGUAGES.map((language) =>
      describeProblem(translatorFor(language), read.problem),
    );
    expect(new Set(messages).size).toBe(LANGUAGES.length);
  },
);

test.each([
  ["12/20", "slash"],
  ["12 5", "space"],
  ["1,2.3", "twoMarks"],
  [".", "noDigit"],
  ["-3", "negative"],
  ["40%", "character"],
  ["13.3333333", "decimals"],
])("the message for %s names its cause", (text, code) => {
  expect(readNumber(text).problem.code).toBe(code);
});

test.each(LANGUAGES)(
  "in %s, a pre-filled number reads back the same",
  (language) => {
    const { number } = translatorFor(language);
    fc.assert(
      fc.property(fc.oneof(fc.nat(1e10), fc.nat(100)), (millionths) => {
        const value = millionths / 1e6;
        expect(readNumber(number(value))).toEqual({ ok: true, value });
      }),
      { seed: 7, numRuns: 500 },
    );
  },
);

describe("an assessment", () => {
  const draft = {
    name: " Quiz ",
    weight: "1",
    maxScore: "20",
    realGrade: "0",
    imaginedGrade: " ",
    date: null,
  };

  test("keeps a zero, and takes an empty grade as none", () => {
    expect(readMarkDraft(draft).value).toEqual({
      name: "Quiz",
      weight: 1,
      maxScore: 20,
      realGrade: 0,
      imaginedGrade: null,
      date: null,
    });
  });

  test.each([
    [
      {
        name: "😀".repeat(60),
        weight: "100",
        maxScore: "10000",
        realGrade: "10000",
      },
      {},
    ],
    [{ name: "😀".repeat(61) }, { name: "nameTooLong" }],
    [{ name: " \u200f " }, { name: "nameRequired" }],
    [{ weight: "" }, { weight: "numberRequired" }],
    [
      { weight: "0", maxScore: "0,0" },
      { weight: "zero", maxScore: "zero" },
    ],
    [
      { weight: "100.000001", maxScore: "10001" },
      { weight: "tooHigh", maxScore: "tooHigh" },
    ],
    [
      { maxScore: "10", realGrade: "12", imaginedGrade: "10,5" },
      { realGrade: "overMaxScore", imaginedGrade: "overMaxScore" },
    ],
  ])("%j has the problems %j", (fields, problems) => {
    expect(problemsOf(readMarkDraft({ ...draft, ...fields }))).toEqual(
      problems,
    );
  });

  test.each([
    ["coef", [3], 1],
    ["percent", [], null],
    ["percent", [33.3, 33.3], 33.4],
    ["percent", [33.4, 33.3, 33.3], null],
    ["percent", [60, 60], null],
  ])(
    "in %s mode after %j starts at a weight of %s",
    (weightMode, weights, expected) => {
      const marks = weights.map((weight) => assessment("A", null, { weight }));
      expect(suggestedWeight(subject("S", marks, { weightMode }))).toBe(
        expected,
      );
    },
  );
});

describe("thresholds", () => {
  const profile = year(
    "Y",
    [period("S1", [unit("Lab", [], { passThreshold: 0.1 })])],
    {
      rules: { floorGrade: 0.05 },
    },
  );
  const rules = {
    ...profile.rules,
    scale: "20",
    passThreshold: "10",
    floorGrade: "",
    ccWeightPct: "40",
    finalWeightPct: "60",
  };

  test.each([
    ["", {}],
    ["0.04", { passThreshold: "underFloor" }],
    ["20.5", { passThreshold: "overScale" }],
  ])("a unit's own of '%s' has the problems %j", (passThreshold, problems) => {
    const form = readBranchDraft(
      { name: "U", weight: "6", passThreshold },
      "unit",
      profile,
    );
    expect(problemsOf(form)).toEqual(problems);
  });

  test.each([
    [{ floorGrade: "0" }, {}],
    [{ scale: "0.5" }, { scale: "tooLow" }],
    [{ scale: "1001" }, { scale: "tooHigh" }],
    [{ scale: "1", passThreshold: "0.5" }, { scale: "unitThresholdLost" }],
    [{ passThreshold: "21" }, { passThreshold: "overScale" }],
    [{ floorGrade: "11" }, { floorGrade: "overThreshold" }],
    [{ floorGrade: "5" }, { floorGrade: "overUnitThreshold" }],
    [
      { examModeEnabled: true, ccWeightPct: "33,3", finalWeightPct: "66,7" },
      {},
    ],
    [{ examModeEnabled: true, ccWeightPct: "0", finalWeightPct: "100" }, {}],
    [
      { examModeEnabled: true, ccWeightPct: "50" },
      { finalWeightPct: "percentSum" },
    ],
    [{ examModeEnabled: false, ccWeightPct: "50" }, {}],
  ])("rules with %j have the problems %j", (fields, problems) => {
    expect(
      problemsOf(readRulesDraft({ ...rules, ...fields }, profile)),
    ).toEqual(problems);
  });
});

test("a suggested name is one that no sibling has", () => {
  expect(
    suggestedName([{ name: "Term 2" }], (position) => `Term ${position}`),
  ).toBe("Term 3");
});

test("the school year turns in August", () => {
  expect(schoolYearOf(new Date(2027, 6, 31))).toEqual({ from: 2026, to: 2027 });
  expect(schoolYearOf(new Date(2027, 7, 1))).toEqual({ from: 2027, to: 2028 });
});
