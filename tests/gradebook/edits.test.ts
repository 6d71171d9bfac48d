import * as fc from "fast-check";
import { evaluate } from "@/engine";
import { compare } from "@/engine/exact";
import {
  addMissingPercent,
  clearImagined,
  countContents,
  emptyBranch,
  hasImagined,
  percentWarning,
  putBranch,
  putSitting,
  setWeightMode,
  weighInProportion,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import {
  ENGLISH_NAMES,
  schoolYear,
  universityYear,
} from "../../scripts/years/showcase";
import { nodesOf } from "../support/arbitrary-years";
import { overall } from "./profiles";

const firstId = (profile, kind) =>
  nodesOf(profile).find((node) => node.kind === kind).id;
const addBranch = (parent, kind) => (profile) =>
  putBranch(
    firstId(profile, parent),
    emptyBranch(kind, "new", { name: "N", weight: 1 }),
  )(profile);
const addTo = (id) =>
  putSitting({ holder: { id }, sitting: assessment("N", 1) });
const addAssessment = (profile) => addTo(firstId(profile, "subject"))(profile);
const withExamItems = (list) => (count) =>
  year("Y", [], {
    [list]: Array.from({ length: count }, () => assessment("P", null)),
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
  ["paper", 30, withExamItems("papers"), addTo("papers")],
  ["continuous", 30, withExamItems("continuous"), addTo("continuous")],
])(
  "a %s is added up to %d, and refused past that",
  (kind, limit, holding, add) => {
    expect(countContents(add(holding(limit - 1)))[kind]).toBe(limit);
    expect(() => add(holding(limit))).toThrow(`Past the limit: ${kind}`);
  },
);

test("the question before a deletion counts overall grades and resits too", () => {
  const semester = period("S", [
    unit("Law", [], { ...overall(6), resit: unnamed(12) }),
    unit("Course", [], {
      assessments: [assessment("Exam", 4, { resit: unnamed(null) })],
    }),
    unit("U", [subject("Art", [], overall(9)), subject("Maths", [])]),
  ]);
  expect(countContents(semester)).toMatchObject({
    unit: 3,
    subject: 2,
    assessment: 1,
    overall: 2,
    resit: 2,
  });
});

test("editing a unit keeps its subjects", () => {
  const profile = universityYear(ENGLISH_NAMES);
  const [semester] = profile.children;
  const fields = { name: "Renamed", weight: 9, passThreshold: 12 };
  const edited = putBranch(semester.id, semester.children[0], fields)(profile);
  expect(edited.children[0].children[0]).toEqual({
    ...profile.children[0].children[0],
    ...fields,
  });
});

test("clearing imagined grades reaches exam papers, and leaves real grades", () => {
  const profile = schoolYear(ENGLISH_NAMES);
  const cleared = clearImagined()(profile);
  expect([profile, cleared].map(hasImagined)).toEqual([true, false]);
  expect(cleared.papers.assessments[1].realGrade).toBe(13);
  expect(cleared.children).toBe(profile.children);
});

test("the missing weight is added once, however often it is asked for", () => {
  const maths = subject("Maths", [assessment("A", 12, { weight: 33.3 })], {
    weightMode: "percent",
  });
  const profile = year("Y", [period("T", [maths])]);
  const id = firstId(profile, "subject");
  const edited = addMissingPercent(
    id,
    "b",
    "B",
  )(addMissingPercent(id, "a", "A")(profile));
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
    [
      [33.33, 33.33, 33.33],
      { total: 99.99, missing: 0, remedy: "coefficients" },
    ],
    [[33, 33, 33], { total: 99, missing: 0, remedy: "coefficients" }],
    [[1, 1, 1], { total: 3, missing: 97, remedy: "coefficients" }],
    [[30, 10], { total: 40, missing: 60, invitesMissing: true, remedy: null }],
    [[60, 60], { total: 120, missing: 0, remedy: [50, 50] }],
    [[1, 1.5, 2.5], { total: 5, missing: 95, remedy: [20, 30, 50] }],
    [[1.111, 2.5], { total: 3.611, missing: 96.389, remedy: "coefficients" }],
    [
      [5, 5],
      { total: 10, missing: 90, invitesMissing: true, remedy: [50, 50] },
    ],
    [[40, 60], null],
  ])("with %j is offered %j", (weights, warning) => {
    expect(percentWarning(inPercent(weights))).toEqual(
      warning && { invitesMissing: false, ...warning },
    );
  });

  test("no longer warns after its remedy, which moves no average", () => {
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
          const remedy = percentWarning(profile.children[0].children[0]).remedy;
          const id = firstId(profile, "subject");
          const edit =
            remedy === "coefficients"
              ? setWeightMode(id, "coef")
              : weighInProportion(id);
          const edited = edit(profile);
          const [before, after] = [profile, edited].map(
            (each) => evaluate(each, true).year.tally.average,
          );
          expect(compare(before, after)).toBe(0);
          expect(percentWarning(edited.children[0].children[0])).toBeNull();
        },
      ),
    );
  });
});
