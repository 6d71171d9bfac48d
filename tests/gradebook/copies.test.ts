import * as fc from "fast-check";
import {
  copyAssessments,
  copyPeriod,
  descendants,
  emptyBranch,
  hasGrades,
  inOrder,
  itemsIn,
  modelPeriod,
  modelSubject,
  putBranch,
  readBranchDraft,
  splitBranchValues,
  withoutResults,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { ENGLISH_NAMES, universityYear } from "../../scripts/years/showcase";
import { anyYearEitherWay, mapAssessments } from "../support/arbitrary-years";
import { newId, nodeNamed, pathTo, problemsOf } from "./profiles";

const HER_OWN = ["overall", "resit", "excluded", "validated", "isOver"];

/** Its JSON, with some keys left out and others emptied. */
const stripped = (node, leftOut, emptied = []) =>
  JSON.parse(
    JSON.stringify(node, (key, value) =>
      leftOut.includes(key) ? undefined : emptied.includes(key) ? null : value,
    ),
  );

const anyDatedYear = anyYearEitherWay.map((profile) =>
  mapAssessments(profile, (item) => ({ ...item, date: "2027-01-06" })),
);

test("a copied period has its model's shape under new ids, and no grade, date, resit or exclusion", () => {
  fc.assert(
    fc.property(anyDatedYear, (profile) => {
      const model = modelPeriod(profile);
      fc.pre(model !== undefined);
      const next = emptyBranch("period", "next", { name: "Next", weight: 30 });
      const added = inOrder(
        putBranch([], next),
        copyPeriod(["next"], model, newId),
      )(profile);

      const { children } = stripped(
        model,
        ["id", ...HER_OWN],
        ["realGrade", "imaginedGrade", "date"],
      );
      expect(stripped(added.children.at(-1), ["id"])).toEqual({
        kind: "period",
        name: "Next",
        weight: 30,
        children,
      });
      expect(added.children.slice(0, -1)).toEqual(profile.children);
      const ids = [...descendants(added), ...itemsIn(added)].map(
        ({ id }) => id,
      );
      expect(new Set(ids).size).toBe(ids.length);
      expect(copyPeriod(["next"], model, newId)(added)).toBe(added);
    }),
    { numRuns: 100 },
  );
});

test("a year without her results has no grade, resit or exclusion, and keeps its minimums and dates", () => {
  fc.assert(
    fc.property(anyDatedYear, (profile) => {
      const shared = withoutResults(profile);
      expect(shared).toEqual(
        stripped(profile, HER_OWN, ["realGrade", "imaginedGrade"]),
      );
      expect(hasGrades(shared)).toBe(false);
    }),
    { numRuns: 100 },
  );
});

test("the model is the last one before it that has a shape, or else the first after it", () => {
  const profile = universityYear(ENGLISH_NAMES);
  const modelFor = (name, within = profile) =>
    modelSubject(nodeNamed(within, name), within)?.name;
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
  const resit = { realGrade: 12, imaginedGrade: null };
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
  const copy = copyAssessments(
    pathTo(profile, "Optics"),
    model,
    (index) => [0, 7, null][index],
    newId,
  );

  test("fill an empty subject once, with the grades typed for it, and no minimum that the form hides", () => {
    const filled = copy(profile);
    const blank = { maxScore: 20, imaginedGrade: null, date: null };
    expect(stripped(nodeNamed(filled, "Optics"), ["id"])).toEqual({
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
        realGrade: "",
        imaginedGrade: "",
        ...fields,
      },
      "subject",
      profile,
      20,
      model.assessments,
    );

  test.each([
    [{ isCopy: true, grade0: "12" }, {}],
    [{ isCopy: true, grade1: "12" }, { grade1: "overMaxScore" }],
    [{ isCopy: false, grade0: "12" }, { grade0: "gradeWithoutCopy" }],
    [
      { isCopy: true, realGrade: "9", imaginedGrade: "12" },
      { realGrade: "overallWithCopy", imaginedGrade: "overallWithCopy" },
    ],
  ])("drop no typed grade: %j has the problems %j", (fields, problems) => {
    expect(problemsOf(read(fields))).toEqual(problems);
  });

  test("leave the form's grades out of the subject's own fields", () => {
    expect(
      splitBranchValues(
        read({ isCopy: false, realGrade: "9", credits: "4" }).value,
      ),
    ).toEqual({
      fields: { name: "Optics", weight: 1, credits: 4 },
      overall: { realGrade: 9, imaginedGrade: null },
    });
  });
});
