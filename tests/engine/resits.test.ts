// When a resit is offered, and what an imagined one may change.
import { evaluate, goesToResits, holderToResit, isResitDue } from "@/engine";
import { blankResit, clearImagined, saveSitting } from "@/gradebook";
import { assessment, unit, unnamed } from "../../scripts/years/builders";
import { resultsOf } from "../support/arbitrary-years";
import {
  about,
  badgeOf,
  graded,
  running,
  school,
  university,
  withUnit,
} from "../support/said";

/** The names of those that are offered a resit as a whole. */
function offered(profile, showImagined = true) {
  const evaluation = evaluate(profile, showImagined);
  return [...resultsOf(evaluation.year), ...evaluation.yearly]
    .filter((verdict) => holderToResit(verdict, evaluation))
    .map(({ kind, name }) =>
      kind === "yearly" ? `${name} over the year` : name,
    );
}

const EACH = { compensateInUnit: false };
const maths = (...grades) => grades.map((grade) => [graded("Maths", grade)]);

// prettier-ignore
test.each([
  ["not in October, nor in a later term", running(school([[graded("Maths", 9)], [graded("Art")]])), []],
  ["not with a final to come, nor in the next semester",
    university([[unit("U", [graded("Maths", 9, null)])], [unit("V", [graded("Art")])]]), []],
  ["once nothing is left in a failed subject", withUnit([graded("Maths", 9), graded("Art", 15)]), ["Maths"]],
  ["for a passed subject of a failed unit", withUnit([graded("Maths", 5, null), graded("Art", 11)]), ["Art"]],
  ["not for a passed unit where each must pass alone",
    university([[9, 12].map((grade) => unit(`U${grade}`, [], { assessments: [unnamed(grade)] }))], { compensateUnits: false }), ["U9"]],
  ["for a unit that is graded directly", university([[unit("U", [], { assessments: [unnamed(9)] })]]), ["U"]],
  ["not for a fail that is only imagined",
    withUnit([graded("Maths", 9, assessment("Final", null, { imaginedGrade: 5 })), graded("Art", 11)]), []],
  ["only once", withUnit([{ ...graded("Maths", 9), resit: unnamed(8) }]), []],
  ["in a term that is over, and not for the year while the last one runs", running(school(maths(9, 9), EACH)), ["Maths"]],
  ["not for the year while it lacks a term", school(maths(9), { ...EACH, usualPeriods: 2 }), ["Maths"]],
  ["for the year once the last term is over", school(maths(9, 9), EACH), ["Maths", "Maths", "Maths over the year"]],
  ["not for the year where subjects offset each other", school(maths(9, 9)), ["Maths", "Maths"]],
])("a whole resit is offered %s", (_, profile, names) => {
  expect(offered(profile)).toEqual(names);
});

test("under Real only, an imagined resit does not stand in the way of a real one", () => {
  const resit = { ...unnamed(null), imaginedGrade: 14, isImagined: true };
  const profile = withUnit([{ ...graded("Maths", 9), resit }]);
  expect([offered(profile), offered(profile, false)]).toEqual([[], ["Maths"]]);
});

test("a resit for the year goes to the last term", () => {
  const terms = maths(9, 9);
  const evaluation = evaluate(school(terms, EACH), true);
  expect(holderToResit(evaluation.yearly[0], evaluation)).toBe(terms[1][0]);
});

test.each([
  [9, 15, true],
  [11, 5, true],
  [11, 9.5, false],
])(
  "with %d beside %d and a final to come, an assessment may be sat again: %s",
  (own, other, isDue) => {
    const subject = graded("Maths", own, null);
    expect(
      isResitDue(
        subject,
        evaluate(withUnit([subject, graded("Art", other)]), true),
      ),
    ).toBe(isDue);
  },
);

test.each([
  [[9, null], 8, "none"],
  [[9, 9], 8, "the exam's"],
  [[9, { imaginedGrade: 9 }], 8, "none"],
  [[7, 7], 8, "none"],
  [[10, 10], 8, "none"],
  [[7, 7], null, "any paper's"],
  [[7, 13], null, "none"],
])(
  "papers at %j, with resits from %s, are offered %s",
  (grades, resitFrom, offer) => {
    const rules = {
      examModeEnabled: true,
      ccWeightPct: 0,
      finalWeightPct: 100,
      resitFrom,
    };
    const profile = school([], rules, {
      papers: grades.map((grade) =>
        grade?.imaginedGrade
          ? assessment("Paper", null, grade)
          : assessment("Paper", grade),
      ),
    });
    const evaluation = evaluate(profile, true);
    expect([
      goesToResits(evaluation),
      isResitDue(profile.papers, evaluation),
    ]).toEqual([offer === "the exam's", offer === "any paper's"]);
  },
);

test("an imagined resit leaves a real 8 as it is, with its final to come", () => {
  const subject = graded("Maths", 8, assessment("Final", null));
  const profile = withUnit([subject]);
  const tried = saveSitting(blankResit("resit", subject, subject, profile), {
    imaginedGrade: 12,
  })(profile);
  const real = evaluate(tried, false);
  expect(about("Maths", tried).badge).toBe("12.00 Passed");
  expect(badgeOf(real.year, real)).toBe("8.00 Failed, so far");
  expect(about("Maths", clearImagined()(tried)).card).toEqual([
    "To pass: 12.00 on Final.",
  ]);
});
