import * as fc from "fast-check";
import {
  bestPoints,
  evaluate,
  evaluateExam,
  gradeRange,
  isPass,
  leastExamGrade,
  leastGrades,
  resultAt,
  scaleOf,
  turn,
} from "@/engine";
import {
  gradeToTry,
  isGrade,
  putItem,
  readNumber,
  sliderStops,
  tryItem,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { assessment } from "../../scripts/years/builders";
import {
  anyYearEitherWay,
  nodesOf,
  pick,
  typed,
} from "../support/arbitrary-years";

const subjectPaths = (profile) =>
  nodesOf(profile)
    .filter(({ node }) => node.kind === "subject")
    .map(({ path }) => path);
const examLists = ({ type }) =>
  type === "secondary" ? ["papers", "continuous"] : [];
const isExam = (place) => typeof place === "string";

/** An item as its editor holds it: one that is saved, or a new one. */
function anyTrial(placesIn) {
  return fc
    .tuple(anyYearEitherWay, fc.nat(), fc.nat(), fc.boolean())
    .filter(([profile]) => placesIn(profile).length > 0)
    .map(([profile, where, which, showImagined]) => {
      const place = pick(placesIn(profile), where);
      const evaluation = evaluate(profile, showImagined);
      const items = isExam(place)
        ? profile[place]
        : resultAt(evaluation, place).node.assessments;
      const added = assessment("New", null, {
        weight: 2,
        maxScore: profile.scale,
      });
      return { evaluation, place, item: pick([...items, added], which) };
    });
}

function saved({ evaluation, place, item }, grades) {
  const { profile, showImagined } = evaluation;
  return evaluate(
    putItem(place, { ...item, ...grades })(profile),
    showImagined,
  );
}

const withGrade = (trial, realGrade) =>
  saved(trial, { realGrade, imaginedGrade: null });

function expectLeastHolds(least, { evaluation: { scale }, item }, passesWith) {
  const grade = gradeToTry(least, scale, item.maxScore);
  const { worst, best } = gradeRange(scale, item.maxScore);
  expect(isGrade(scale, item.maxScore)(grade)).toBeNull();
  expect(passesWith(grade)).toBe(least.outlook !== "unreachable");
  if (least.outlook === "open") {
    const less = Math.max(0, typed(turn(scale, grade) - 0.01));
    expect(passesWith(turn(scale, less))).toBe(false);
  } else {
    expect(grade).toBe(least.outlook === "secured" ? worst : best);
  }
}

test("a level's least grade passes it, and 0.01 less does not", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyTrial(subjectPaths), (trial) => {
      const { evaluation, place, item } = trial;
      const rungs = leastGrades(
        tryItem(evaluation, place, item),
        place,
        item.id,
      );
      expect(rungs).toHaveLength(place.length + 1);
      rungs.forEach((least, rung) => {
        const path = place.slice(0, place.length - rung);
        seen.add(least.outlook);
        expectLeastHolds(least, trial, (grade) =>
          isPass(resultAt(withGrade(trial, grade), path).status),
        );
      });
    }),
    { numRuns: 1000 },
  );
  expect([...seen].sort()).toEqual(["open", "secured", "unreachable"]);
});

test("an exam item's least grade passes the exam, and it has none only if it cannot decide", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyTrial(examLists), (trial) => {
      const { evaluation, place, item } = trial;
      const least = leastExamGrade(
        tryItem(evaluation, place, item),
        place,
        item.id,
      );
      const examWith = (grade) => evaluateExam(withGrade(trial, grade));
      seen.add(least?.outlook ?? "none");
      if (least) {
        return expectLeastHolds(least, trial, (grade) =>
          isPass(examWith(grade).status),
        );
      }
      const { worst, best } = gradeRange(evaluation.scale, item.maxScore);
      expect(examWith(worst).overall.average).toEqual(
        examWith(best).overall.average,
      );
    }),
    { numRuns: 600 },
  );
  expect([...seen].sort()).toEqual(["none", "open", "secured", "unreachable"]);
});

test("the ladder equals the results after Save, and its grade counts under 'Real only' too", () => {
  const anywhere = (profile) => [
    ...subjectPaths(profile),
    ...examLists(profile),
  ];
  const stop = fc.option(fc.nat(100), { freq: 3 });
  fc.assert(
    fc.property(anyTrial(anywhere), stop, stop, (trial, real, imagined) => {
      const { evaluation, place, item } = trial;
      const { gradeAt } = sliderStops(evaluation.scale, item.maxScore);
      const [realGrade, imaginedGrade] = [real, imagined].map((at) =>
        at === null ? null : gradeAt(at),
      );
      const grades = { realGrade, imaginedGrade };
      const untouched = JSON.stringify(evaluation.profile);
      const ladder = tryItem(evaluation, place, { ...item, ...grades });
      const afterSave = evaluation.showImagined
        ? saved(trial, grades)
        : withGrade(trial, imaginedGrade ?? realGrade);
      expect(describeEvaluation(ladder)).toEqual(describeEvaluation(afterSave));
      expect(JSON.stringify(evaluation.profile)).toBe(untouched);
    }),
  );
});

describe("the slider", () => {
  const millionths = (min, max) =>
    fc.integer({ min: min * 1e6 || 1, max: max * 1e6 }).map((n) => n / 1e6);
  const higher = { max: 20, lowerIsBetter: false };
  const anyRange = fc.oneof(
    fc
      .oneof(
        millionths(0, 30),
        millionths(0, 10_000),
        fc.integer({ min: 1, max: 10_000 }),
      )
      .map((maxScore) => [higher, maxScore]),
    fc
      .oneof(millionths(2, 1000), fc.integer({ min: 2, max: 10 }))
      .map((max) => [{ max, lowerIsBetter: true }, max]),
  );

  test("goes from the worst grade to the best, and every stop is a typed number in range", () => {
    fc.assert(
      fc.property(anyRange, ([scale, maxScore]) => {
        const { last, gradeAt, stopAt } = sliderStops(scale, maxScore);
        const stops = Array.from({ length: last + 1 }, (_, stop) => stop);
        const grades = stops.map(gradeAt);
        const { worst, best } = gradeRange(scale, maxScore);
        expect(last).toBeLessThanOrEqual(100);
        expect([grades[0], grades[last]]).toEqual([worst, best]);
        expect(grades.map((grade) => readNumber(String(grade)).value)).toEqual(
          grades,
        );
        expect(grades.filter(isGrade(scale, maxScore))).toEqual([]);
        expect(grades.map(stopAt)).toEqual(stops);
        // A native slider reports floats, and a screen reader can step past an end.
        expect([-1, -0.2, 0.9999999, last + 1].map(gradeAt)).toEqual([
          worst,
          worst,
          grades[1],
          best,
        ]);
      }),
    );
  });

  test.each([
    [20, false, 0.25],
    [10, false, 0.1],
    [100, false, 1],
    [5, true, 0.05],
  ])(
    "on a scale of %d (lower is better: %s) steps by %d",
    (max, lowerIsBetter, step) => {
      const scale = scaleOf({ scale: max, rules: { lowerIsBetter } });
      const { last, gradeAt } = sliderStops(scale, max);
      expect(turn(scale, gradeAt(1))).toBe(step);
      expect(typed(last * step)).toBe(bestPoints(scale));
    },
  );
});
