import * as fc from "fast-check";
import {
  carryOut,
  changeScale,
  copyAssessments,
  copyPeriod,
  descendants,
  emptyBranch,
  hasGrades,
  inOrder,
  modelHolder,
  modelPeriod,
  putBranch,
  putSitting,
  readBranchDraft,
  sittingsIn,
  withoutResults,
  withoutTests,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";
import { ENGLISH_NAMES, universityYear } from "../../scripts/years/showcase";
import { anyYearEitherWay, mapAssessments } from "../support/arbitrary-years";
import {
  answersOf,
  group,
  inSystem,
  newId,
  nodeNamed,
  overall,
  problemsOf,
  pupil,
  stripped,
} from "./profiles";

/** What is left of it without the student's results. */
const shapeOf = (node) =>
  JSON.parse(JSON.stringify(node), (key, value) => {
    if (key === "assessments") return value.filter(({ name }) => name !== "");
    if (!value?.id) return value;
    const { resit, excluded, validated, isOver, ...shape } = value;
    if ("maxScore" in shape)
      return { ...shape, realGrade: null, imaginedGrade: null };
    return validated ? { ...shape, excluded: true } : shape;
  });

const withCopyOf = (model) => (profile) =>
  inOrder(
    putBranch(
      profile.id,
      emptyBranch("period", "next", { name: "Next", weight: 1 }),
    ),
    copyPeriod("next", model, newId),
  )(profile);

const anyDatedYear = anyYearEitherWay.map((profile) =>
  mapAssessments(profile, (item) => ({ ...item, date: "2027-01-06" })),
);

test("a copied period has its model's shape and weight under new ids, and no grade, date, resit or exclusion", () => {
  fc.assert(
    fc.property(anyDatedYear, (profile) => {
      const model = modelPeriod(profile);
      fc.pre(model !== undefined);
      const added = withCopyOf(model)(profile);
      expect(stripped(added.children.at(-1), "id")).toEqual({
        ...stripped(shapeOf(model), "id", "date"),
        name: "Next",
      });
      expect(added.children.slice(0, -1)).toEqual(profile.children);
      const ids = [
        ...descendants(added),
        ...sittingsIn(added).map(({ sitting }) => sitting),
      ].map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
      expect(copyPeriod(["next"], model, newId)(added)).toBe(added);
    }),
    { numRuns: 100 },
  );
});

test("a year without its results has no grade, resit or exclusion, and keeps its minimums and dates", () => {
  fc.assert(
    fc.property(anyDatedYear, (profile) => {
      const shared = withoutResults(profile);
      expect(shared).toEqual(shapeOf(profile));
      expect(hasGrades(shared)).toBe(false);
    }),
    { numRuns: 100 },
  );
});

describe("the next term", () => {
  const tests = (fields) =>
    [1, 2, 3, 4, 5].map((n) => assessment(`Dictation ${n}`, 12, fields));
  const term = period("T1", [
    subject("French", tests()),
    subject("Art", tests({ weight: 20 }), { weightMode: "percent" }),
    subject("German", tests(), {
      weightMode: "percent",
      groups: [group("Written", 60), group("Oral", 40)],
    }),
  ]);
  const profile = inSystem("secondary", "twenty", [term]);

  test("has the subjects, the groups and the percentages, and no other test", () => {
    const next = nodeNamed(withCopyOf(withoutTests(term))(profile), "Next");
    expect(next.children).toMatchObject([
      { name: "French", assessments: [] },
      {
        weightMode: "percent",
        assessments: Array(5).fill({ weight: 20, realGrade: null }),
      },
      {
        weightMode: "percent",
        groups: term.children[2].groups,
        assessments: [],
      },
    ]);
  });

  test.each([
    ["14.00 on the next test", withoutTests(term)],
    ["10.80 on five tests that were asked for", term],
  ])("after a 6 needs %s", (expected, model) => {
    const copied = withCopyOf(model)(profile);
    const [french] = nodeNamed(copied, "Next").children;
    const graded = putSitting({
      holder: french,
      sitting: assessment("Quiz", 6),
    })(copied);
    expect(answersOf(graded).results[french.id].needed).toBe(
      expected.slice(0, 5),
    );
  });
});

test("a copy of a semester that weighs 30 weighs as much, so a first one at 11 still needs 9.00", () => {
  const first = { ...period("S1", [unit("Law", [], overall(11))]), weight: 30 };
  const copied = withCopyOf(first)(year("Y", [first]));
  expect(answersOf(copied).results[copied.id].needed).toBe("9.00");
});

test.each([
  [[10], [10, 50, 20]],
  [
    [10, 100],
    [100, 50, 20],
  ],
  [
    [50, 20],
    [20, 50, 20],
  ],
])(
  "after converting to %j, a copy's test, quiz and exam with a minimum are out of %j",
  (scales, expected) => {
    const converted = inOrder(
      ...scales.map((scale) => carryOut(changeScale(scale, false))),
    )(
      pupil([
        assessment("Test", 14),
        assessment("Quiz", 30, { maxScore: 50 }),
        assessment("Exam", 9, { minimum: 8 }),
      ]),
    );
    const next = nodeNamed(
      withCopyOf(modelPeriod(converted))(converted),
      "Next",
    );
    expect(sittingsIn(next).map(({ sitting }) => sitting.maxScore)).toEqual(
      expected,
    );
  },
);

test("the model is the last one before it that has a shape, or else the first after it", () => {
  const profile = universityYear(ENGLISH_NAMES);
  const modelFor = (name, within = profile) =>
    modelHolder("subject", nodeNamed(within, name), within)?.name;
  expect(modelPeriod(profile).name).toBe("Semester 1");
  // Spanish has only one grade, which is no shape to copy.
  expect([modelFor("Sciences"), modelFor("Languages")]).toEqual([
    "Chemistry",
    "Chemistry",
  ]);
  const early = period("Early", [unit("U", [])]);
  expect(modelFor("U", year("Y", [early, ...profile.children]))).toBe("Maths");
  expect(modelFor("U", year("Y", [early]))).toBeUndefined();
});

describe("the same assessments as another subject", () => {
  const resit = unnamed(12);
  const model = subject(
    "Physics",
    [
      assessment("Midterm", 4, { weight: 30, date: "2026-11-12", resit }),
      assessment("Lab", 8, { weight: 20, maxScore: 10, excluded: true }),
      assessment("Final", null, { weight: 50, minimum: 8, imaginedGrade: 15 }),
    ],
    { weightMode: "percent" },
  );
  const profile = year("Y", [
    period("S", [unit("U", [model, subject("Optics", [], { weight: 3 })])]),
  ]);
  const copy = copyAssessments(nodeNamed(profile, "Optics").id, model, newId, [
    0,
    7,
    null,
  ]);

  test("fill an empty subject once, with the grades typed for it, and no minimum that the form hides", () => {
    const filled = copy(profile);
    const blank = { maxScore: 20, imaginedGrade: null };
    expect(stripped(nodeNamed(filled, "Optics"), "id")).toEqual({
      kind: "subject",
      name: "Optics",
      weight: 3,
      weightMode: "percent",
      assessments: [
        { ...blank, name: "Midterm", weight: 30, realGrade: 0 },
        { ...blank, name: "Lab", weight: 20, realGrade: 7, maxScore: 10 },
        { ...blank, name: "Final", weight: 50, realGrade: null },
      ],
    });
    expect(copy(filled)).toBe(filled);
  });

  const read = (fields) =>
    readBranchDraft(
      {
        name: "Optics",
        weight: "1",
        credits: "",
        overall: "",
        ...fields,
      },
      "subject",
      profile,
      model.assessments,
    );

  test.each([
    [{ isCopy: true, grade0: "12" }, {}],
    [{ isCopy: true, grade1: "12" }, { grade1: "overMaxScore" }],
    [{ isCopy: false, grade0: "12" }, { grade0: "gradeWithoutCopy" }],
    [{ isCopy: true, overall: "9" }, { overall: "overallWithCopy" }],
  ])("drop no typed grade: %j has the problems %j", (fields, problems) => {
    expect(problemsOf(read(fields))).toEqual(problems);
  });
});
