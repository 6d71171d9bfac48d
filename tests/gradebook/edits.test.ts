import * as fc from "fast-check";
import { averageFigure, compare, evaluate, missingPercent } from "@/engine";
import {
  addMissingPercent,
  clearImagined,
  countContents,
  countImagined,
  putAssessment,
  putBranch,
  copiedBranch,
  descendants,
  emptyBranch,
  hasGrades,
  itemsIn,
  modelFor,
  percentWarning,
  putExamItem,
  setGrading,
  weighInProportion,
  withOverallGrade,
  withoutGrades,
} from "@/gradebook";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import {
  ENGLISH_NAMES,
  schoolYear,
  universityYear,
} from "../../scripts/years/showcase";
import {
  anyYearEitherWay,
  mapAssessments,
  nodesOf,
} from "../support/arbitrary-years";

const firstPath = (profile, kind) =>
  nodesOf(profile).find(({ node }) => node.kind === kind).path;
const addBranch = (parent, kind) => (profile) =>
  putBranch(
    firstPath(profile, parent),
    emptyBranch(kind, "new", { name: "N", weight: 1 }),
  )(profile);
const addAssessment = (profile) =>
  putAssessment(firstPath(profile, "subject"), assessment("N", 1))(profile);
const withExamItems = (list) => (count) =>
  year("Y", [], {
    [list]: Array.from({ length: count }, () => paper("P", null)),
  });

test.each([
  [
    "period",
    20,
    (count) => makeYear([count, 0, 0, 0], 1),
    addBranch("year", "period"),
  ],
  [
    "unit",
    30,
    (count) => makeYear([1, count, 0, 0], 1),
    addBranch("period", "unit"),
  ],
  [
    "subject",
    30,
    (count) => makeYear([1, 1, count, 0], 1),
    addBranch("unit", "subject"),
  ],
  ["assessment", 50, (count) => makeYear([1, 1, 1, count], 1), addAssessment],
  ["paper", 30, withExamItems("papers"), putExamItem("papers", paper("N", 1))],
  [
    "continuous",
    30,
    withExamItems("continuous"),
    putExamItem("continuous", paper("N", 1)),
  ],
])(
  "a %s is added up to %d, and refused past that",
  (kind, limit, holding, add) => {
    expect(countContents(add(holding(limit - 1)))[kind]).toBe(limit);
    expect(() => add(holding(limit))).toThrow(`Past the limit: ${kind}`);
  },
);

test("editing a unit keeps its subjects", () => {
  const profile = universityYear(ENGLISH_NAMES);
  const [semester] = profile.children;
  const fields = { name: "Renamed", weight: 9, passThreshold: 12 };
  const edited = putBranch(
    [semester.id],
    semester.children[0],
    fields,
  )(profile);
  expect(edited.children[0].children[0]).toEqual({
    ...profile.children[0].children[0],
    ...fields,
  });
});

test("a new scale converts each unit's own threshold, and no grade", () => {
  const maths = subject("Maths", [assessment("A", 12)]);
  const profile = year("Y", [
    period("S", [unit("U", [maths], { passThreshold: 11 })]),
  ]);
  const edited = setGrading({
    scale: 6,
    rules: { ...profile.rules, passThreshold: 3 },
  })(profile);
  expect(edited.children[0].children[0]).toMatchObject({
    passThreshold: 3.3,
    children: [maths],
  });
});

test("clearing imagined grades reaches exam papers, and leaves real grades", () => {
  const profile = schoolYear(ENGLISH_NAMES);
  const cleared = clearImagined()(profile);
  expect([countImagined(profile), countImagined(cleared)]).toEqual([1, 0]);
  expect(cleared.papers[1].realGrade).toBe(13);
  expect(cleared.children).toBe(profile.children);
});

test("the missing weight is added once, however often it is asked for", () => {
  const maths = subject("Maths", [assessment("A", 12, { weight: 33.3 })], {
    weightMode: "percent",
  });
  const profile = year("Y", [period("T", [maths])]);
  const path = firstPath(profile, "subject");
  const edited = addMissingPercent(
    path,
    "b",
    "B",
  )(addMissingPercent(path, "a", "A")(profile));
  expect(
    edited.children[0].children[0].assessments.map(({ weight }) => weight),
  ).toEqual([33.3, 66.7]);
});

describe("a % subject whose weights do not total 100", () => {
  const inPercent = (weights) =>
    subject(
      "S",
      weights.map((weight, index) =>
        assessment("A", 3 + index * 1.7, { weight }),
      ),
      { weightMode: "percent" },
    );

  test.each([
    [[33.33, 33.33, 33.33], { total: 99.99, missing: 0, proportions: null }],
    [[33, 33, 33], { total: 99, missing: 0, proportions: null }],
    [
      [30, 10],
      { total: 40, missing: 60, invitesMissing: true, proportions: null },
    ],
    [[60, 60], { total: 120, missing: 0, proportions: null }],
    [[1, 2], { total: 3, missing: 97, proportions: [33.33, 66.66] }],
    [[1, 1.5, 2.5], { total: 5, missing: 95, proportions: [20, 30, 50] }],
    [
      [1.111, 2.5],
      { total: 3.611, missing: 96.389, proportions: [30.6636, 69] },
    ],
    [
      [5, 5],
      { total: 10, missing: 90, invitesMissing: true, proportions: [50, 50] },
    ],
    [[40, 60], null],
  ])("with %j is offered %j", (weights, warning) => {
    expect(percentWarning(inPercent(weights))).toEqual(
      warning && { invitesMissing: false, ...warning },
    );
  });

  test("takes its proportions with no average moved, and nothing missing", () => {
    const coefficient = fc.oneof(
      fc.constantFrom(1, 2, 3, 0.5, 1.5),
      fc.integer({ min: 1, max: 3000 }).map((n) => n / 1000),
    );
    fc.assert(
      fc.property(
        fc.array(coefficient, { minLength: 1, maxLength: 9 }),
        (weights) => {
          const profile = year("Y", [period("T", [inPercent(weights)])], {
            type: "secondary",
          });
          const edited = weighInProportion(firstPath(profile, "subject"))(
            profile,
          );
          const [before, after] = [profile, edited].map(
            (each) => evaluate(each, true).year.tally.average,
          );
          expect(compare(before, after)).toBe(0);
          expect(missingPercent(edited.children[0].children[0])).toBe(0);
          expect(
            percentWarning(edited.children[0].children[0])?.total ?? 100,
          ).toBeLessThanOrEqual(100);
        },
      ),
    );
  });
});

describe("a new branch", () => {
  let lastId = 0;
  const newId = () => `new${++lastId}`;
  const withoutIds = (node) =>
    JSON.parse(
      JSON.stringify(node, (key, value) => (key === "id" ? undefined : value)),
    );

  test("copied from a period has its shape under new ids, and no grade or date", () => {
    fc.assert(
      fc.property(anyYearEitherWay, (start) => {
        const profile = mapAssessments(start, (item) => ({
          ...item,
          date: "2027-01-06",
        }));
        const model = modelFor("period", profile, profile);
        fc.pre(model !== undefined);
        const copy = copiedBranch(
          model,
          newId(),
          { name: "Next", weight: 2 },
          newId,
        );
        const blank = mapAssessments(model, (item) => ({
          ...item,
          realGrade: null,
          imaginedGrade: null,
          date: null,
        }));
        expect(withoutIds(copy)).toEqual(
          withoutIds({ ...blank, name: "Next", weight: 2 }),
        );

        const added = putBranch([], copy)(profile);
        const ids = [...descendants(added), ...itemsIn(added)].map(
          ({ id }) => id,
        );
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { numRuns: 100 },
    );
  });

  test("takes as its model the last one before it that has a shape", () => {
    const profile = universityYear(ENGLISH_NAMES);
    const [first] = profile.children;
    const [sciences, languages] = first.children;
    const empty = year("Y", [period("S", [unit("U", [])])]);
    expect(modelFor("period", profile, profile)).toBe(first);
    expect(modelFor("subject", sciences, profile).name).toBe("Chemistry");
    // Spanish has only one grade, which is no shape to copy.
    expect(modelFor("subject", languages, profile).name).toBe("Chemistry");
    expect(
      modelFor("subject", empty.children[0].children[0], empty),
    ).toBeUndefined();
  });

  test("copied from a subject takes its weights, and only the grades typed for it", () => {
    const physics =
      universityYear(ENGLISH_NAMES).children[0].children[0].children[1];
    const values = {
      name: "Optics",
      weight: 1,
      grade0: 0,
      grade1: 7,
      grade2: null,
    };
    expect(copiedBranch(physics, "optics", values, newId)).toMatchObject({
      id: "optics",
      name: "Optics",
      weight: 1,
      assessments: [
        { name: "Midterm", weight: 1, maxScore: 20, realGrade: 0 },
        { name: "Lab report", weight: 1, maxScore: 10, realGrade: 7 },
        { name: "Final exam", weight: 2, realGrade: null, imaginedGrade: null },
      ],
    });
  });

  test("known only by its grade has that average, and nothing left", () => {
    const branch = emptyBranch("unit", "u", { name: "Law", weight: 6 });
    const law = withOverallGrade(
      branch,
      { name: "Overall", realGrade: 11.25, maxScore: 20 },
      newId,
    );
    const { year: result, scale } = evaluate(
      year("Y", [period("S", [law])]),
      true,
    );
    expect([
      averageFigure(result.tally.average, scale),
      result.outlook,
    ]).toEqual(["11.25", "final"]);
  });
});

test("a profile shared without grades has none, in its exam either, and keeps its minimums", () => {
  const profile = {
    ...mapAssessments(schoolYear(ENGLISH_NAMES), (item) => ({
      ...item,
      minimum: 8,
    })),
    continuous: [paper("Option", 12)],
  };
  const shared = withoutGrades(profile);
  expect([hasGrades(profile), hasGrades(shared)]).toEqual([true, false]);
  expect(JSON.stringify(shared)).not.toMatch(/(real|imagined)Grade":\d/);
  expect(itemsIn(shared).map((item) => item.minimum)).toEqual(
    itemsIn(profile).map((item) => item.minimum),
  );
});
