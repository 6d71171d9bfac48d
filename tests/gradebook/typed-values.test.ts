import * as fc from "fast-check";
import {
  readBranchDraft,
  readName,
  readNumber,
  readRulesDraft,
  readSittingDraft,
  rulesDraftOf,
  schoolYearOf,
  suggestedName,
  suggestedWeight,
  unambiguous,
  unusedName,
  withRealGrade,
} from "@/gradebook";
import { LANGUAGES, describeProblem, translatorFor } from "@/i18n";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";
import { readLines } from "../support/fixtures";
import { problemsOf } from "./profiles";

const TWENTY = { max: 20, lowerIsBetter: false };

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
  ["1,2.3", "twoSeparators"],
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

const draft = {
  name: " Quiz ",
  weight: "1",
  maxScore: "20",
  realGrade: "0",
  imaginedGrade: " ",
  minimum: "",
  counting: "counts",
};

const readItemDraft = (typed, scale, resit) =>
  readSittingDraft(typed, { sitting: assessment("A", null, { resit }) }, scale);

describe("an assessment", () => {
  test("keeps a zero, and takes an empty grade as none", () => {
    expect(readItemDraft(draft, TWENTY).value).toEqual({
      name: "Quiz",
      weight: 1,
      maxScore: 20,
      realGrade: 0,
      imaginedGrade: null,
      counting: "counts",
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
      { weight: "zeroWeight", maxScore: "zero" },
    ],
    [
      { weight: "100.000001", maxScore: "10001" },
      { weight: "tooHigh", maxScore: "tooHigh" },
    ],
    [
      { maxScore: "10", realGrade: "12", imaginedGrade: "10,5" },
      { realGrade: "overMaxScore", imaginedGrade: "overMaxScore" },
    ],
    [{ minimum: "20" }, {}],
    [{ minimum: "20.5" }, { minimum: "overMaxScore" }],
    [{ maxScore: "1,000" }, { maxScore: "thousands" }],
    [{ maxScore: "1.000" }, { maxScore: "thousands" }],
    [{ maxScore: "١٫٠٠٠" }, { maxScore: "thousands" }],
    [{ maxScore: "2000", realGrade: "1,500" }, { realGrade: "thousands" }],
    [{ maxScore: "1000", realGrade: "7.125", weight: "1.000" }, {}],
    [{ maxScore: "", realGrade: "7.125" }, { maxScore: "numberRequired" }],
    [{ maxScore: "0.125" }, {}],
  ])("%j has the problems %j", (fields, problems) => {
    expect(problemsOf(readItemDraft({ ...draft, ...fields }, TWENTY))).toEqual(
      problems,
    );
  });

  test("has no maximum under the grade of its resit", () => {
    const resit = unnamed(null, { imaginedGrade: 12 });
    const read = (maxScore) =>
      problemsOf(readItemDraft({ ...draft, maxScore }, TWENTY, resit));
    expect([read("12"), read("10")]).toEqual([{}, { maxScore: "underResit" }]);
  });

  test.each([
    ["14/20", 20, false, 14],
    ["١٤ / ٢٠", 10, false, 7],
    ["6½", 10, false, 6.5],
    ["6-", 10, false, 5.75],
    ["10+", 10, false, 10],
    ["30L", 30, false, 30],
    ["30 e lode", 30, false, 30],
    ["2+", 6, true, 1.7],
    ["2-", 6, true, 2.3],
    ["1+", 6, true, 1],
  ])(
    "refuses %s out of %d, and shows what to type",
    (realGrade, max, lowerIsBetter, example) => {
      const form = readItemDraft(
        { ...draft, realGrade, maxScore: String(max) },
        { max, lowerIsBetter },
      );
      expect(form.problems).toEqual([
        ["realGrade", { code: "notation", example, limit: max }],
      ]);
    },
  );

  test("says how to type either reading of 1,500, and both are then taken", () => {
    const read = (maxScore) => readItemDraft({ ...draft, maxScore }, TWENTY);
    const [[, problem]] = read("1,500").problems;
    expect(describeProblem(translatorFor("en"), problem)).toMatch(
      /Type 1500 or 1\.5\.$/,
    );
    expect(
      ["1500", "1.5", unambiguous("7.125")].map(
        (text) => read(text).value.maxScore,
      ),
    ).toEqual([1500, 1.5, 7.125]);
  });

  test.each([
    ["1", {}],
    ["5", {}],
    ["0", { realGrade: "outsideScale" }],
    ["5.1", { realGrade: "outsideScale" }],
  ])(
    "from 1 to 5, a grade of %s has the problems %j",
    (realGrade, problems) => {
      const form = readItemDraft(
        { ...draft, maxScore: "5", realGrade },
        { max: 5, lowerIsBetter: true },
      );
      expect(problemsOf(form)).toEqual(problems);
    },
  );

  test.each([
    ["coef", [3], 1],
    ["percent", [33.33, 33.33, 33.33], null],
    ["percent", [1, 2], null],
    ["percent", [], null],
    ["percent", [33.3, 33.3], 33.4],
    ["percent", [33.4, 33.3, 33.3], null],
    ["percent", [60, 60], null],
  ])(
    "in %s mode after %j starts at a weight of %s",
    (weightMode, weights, expected) => {
      const items = weights.map((weight) => assessment("A", null, { weight }));
      expect(
        suggestedWeight(subject("S", items, { weightMode }), undefined, {
          profile: { type: "university" },
          showImagined: true,
        }),
      ).toBe(expected);
    },
  );

  test("starts at the weight of a pupil's next test", () => {
    const maths = subject(
      "S",
      [2, 3, 2].map((weight) => assessment("A", 10, { weight })),
    );
    expect(
      ["secondary", "university"].map((type) =>
        suggestedWeight(maths, undefined, {
          profile: { type },
          showImagined: true,
        }),
      ),
    ).toEqual([2, 1]);
  });
});

describe("thresholds", () => {
  const profile = year(
    "Y",
    [period("S1", [unit("Lab", [], { passThreshold: 0.1 })])],
    {
      rules: { floorGrade: 0.05 },
    },
  );

  const rulesWith = (fields) => ({ ...rulesDraftOf(profile), ...fields });

  test.each([
    ["", {}],
    ["0.04", { passThreshold: "underFloor" }],
    ["20.5", { passThreshold: "overScale" }],
  ])("a unit's own of '%s' has the problems %j", (passThreshold, problems) => {
    const form = readBranchDraft(
      {
        name: "U",
        weight: "6",
        coefficient: "",
        overall: "",
        isCopy: false,
        passThreshold,
      },
      "unit",
      profile,
    );
    expect(problemsOf(form)).toEqual(problems);
  });

  test.each([
    [{ floorGrade: "0" }, {}],
    [{ passThreshold: "10/20" }, { passThreshold: "notation" }],
    [{ usualPeriods: "2" }, {}],
    [{ usualPeriods: "2.5" }, { usualPeriods: "notWhole" }],
    [{ usualPeriods: "21" }, { usualPeriods: "tooHigh" }],
    [{ allowedFails: "5", creditsToMoveUp: "600" }, {}],
    [
      { allowedFails: "0", creditsToMoveUp: "601" },
      { allowedFails: "tooLow", creditsToMoveUp: "tooHigh" },
    ],
    [{ resitUpTo: "6" }, { resitUpTo: "tooHigh" }],
    [{ allowedFails: "1", resitUpTo: "3" }, { resitUpTo: "notBoth" }],
    [{ resitFrom: "20.5" }, { resitFrom: "overScale" }],
    [{ target: "10" }, {}],
    [{ target: "9.99" }, { target: "underThreshold" }],
    [{ target: "20.01" }, { target: "overScale" }],
    [
      { examModeEnabled: true, finalFloor: "20.5" },
      { finalFloor: "overScale" },
    ],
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
    expect(problemsOf(readRulesDraft(rulesWith(fields), profile))).toEqual(
      problems,
    );
  });
});

test.each([
  ["target", "", undefined],
  ["target", "1", undefined],
  ["target", "4", undefined],
  ["target", "4.1", "underThreshold"],
  ["target", "0.9", "outsideScale"],
  ["passThreshold", "5", "worstGrade"],
  ["passThreshold", "0.5", "outsideScale"],
  ["floorGrade", "3.9", "overThreshold"],
])("from 1 to 5, a %s of '%s' has the problem %s", (key, text, code) => {
  const profile = year("Y", [], {
    scale: 5,
    rules: { lowerIsBetter: true, passThreshold: 4 },
  });
  const form = readRulesDraft(
    { ...rulesDraftOf(profile), [key]: text },
    profile,
  );
  expect(problemsOf(form)).toEqual({ [key]: code });
});

test("a name of invisible characters alone is no name", () => {
  // Built at run time, so that the classes are Node's own and not Babel's.
  const anyOf = (...classes) =>
    new RegExp(`[${classes.map((name) => `\\p{${name}}`).join("")}]`, "u");
  const invisible = anyOf("Default_Ignorable_Code_Point", "White_Space", "Cc");
  const visible = anyOf("L", "N", "P", "Emoji_Presentation");
  const plane = (number) =>
    Array.from({ length: 0x10000 }, (_, code) =>
      String.fromCodePoint(number * 0x10000 + code),
    );
  const characters = [0, 1, 14].flatMap(plane);
  const taken = characters.filter(
    (each) => invisible.test(each) && readName(each + each).ok,
  );
  const refused = characters.filter(
    (each) => visible.test(each) && !invisible.test(each) && !readName(each).ok,
  );
  expect([taken, refused]).toEqual([[], []]);
  expect(readName("\u2800").ok).toBe(false);
  expect(readName(" 👩\u200d🔬 ").value).toBe("👩\u200d🔬");
});

test("a new profile's name is not one in use, and still fits", () => {
  const named = (...names) => names.map((name) => ({ name }));
  const longest = "😀".repeat(60);
  expect(unusedName("Year", named("Other"))).toBe("Year");
  expect(unusedName("Year", named("Year", "Year (2)"))).toBe("Year (3)");
  expect(unusedName(longest, named(longest))).toBe(`${"😀".repeat(56)} (2)`);
});

test("a suggested name is one that no sibling has", () => {
  expect(
    suggestedName([{ name: "Term 2" }], (position) => `Term ${position}`),
  ).toBe("Term 3");
});

test("the school year changes in August", () => {
  expect(schoolYearOf(new Date(2027, 6, 31))).toEqual({ from: 2026, to: 2027 });
  expect(schoolYearOf(new Date(2027, 7, 1))).toEqual({ from: 2027, to: 2028 });
});

describe("a word, in every grade field,", () => {
  const copied = [assessment("Exam", null)];
  const branch = (fields) =>
    readBranchDraft(
      { name: "S", weight: "1", credits: "", overall: "", ...fields },
      "subject",
      year("Y", []),
      copied,
    );
  const forms = (word, counting) => ({
    realGrade: readItemDraft({ ...draft, counting, realGrade: word }, TWENTY),
    imaginedGrade: readItemDraft(
      { ...draft, counting, imaginedGrade: word },
      TWENTY,
    ),
    overall: branch({ counting, isCopy: false, overall: word }),
    grade0: branch({ counting, isCopy: true, grade0: word }),
  });

  test.each(["abs", "غائب", "idoneo", "bestanden", "n/a"])(
    "%s says what to type, until it does not count",
    (word) => {
      for (const [field, form] of Object.entries(forms(word, "counts")))
        expect(problemsOf(form)).toEqual({ [field]: "word" });
      for (const counting of ["excluded", "validated"])
        for (const [field, form] of Object.entries(forms(word, counting)))
          expect(form.value[field]).toBeNull();
    },
  );

  test("30L is never dropped, since it holds a grade", () => {
    for (const [field, form] of Object.entries(forms("30L", "excluded")))
      expect(problemsOf(form)).toEqual({ [field]: "notation" });
  });
});

test.each([
  [["9"], ""],
  [["1", "12", "1"], ""],
  [["1", "12", "1", ""], "18"],
])(
  "typing the real grade as %j leaves an imagined 18 as '%s'",
  (texts, imaginedGrade) => {
    const typed = texts.reduce(
      (before, text) => ({ ...before, ...withRealGrade(before, text) }),
      { realGrade: "", imaginedGrade: "18" },
    );
    expect(typed).toMatchObject({ realGrade: texts.at(-1), imaginedGrade });
  },
);
