import * as fc from "fast-check";
import {
  bestPoints,
  evaluate,
  gradeRange,
  isInReach,
  isPass,
  leastGrades,
  neededFigure,
  scaleOf,
  turn,
  verdictsAt,
} from "@/engine";
import {
  entriesIn,
  entryAt,
  gradeToTry,
  isGrade,
  putSitting,
  readNumber,
  sliderStops,
} from "@/gradebook";
import {
  anyYearEitherWay,
  pick,
  typed,
  withRules,
} from "../support/arbitrary-years";

const anyYearWithResitPaper = anyYearEitherWay
  .filter(({ papers }) => papers.length > 0)
  .map((profile) => {
    const slot = {
      place: "papers",
      itemId: profile.papers[0].id,
      isResit: true,
    };
    return putSitting(slot, {})(withRules(profile, { examModeEnabled: true }));
  });

const counts = ({ nodes, item }) =>
  ![...nodes, item].some((each) => each?.excluded);

/** Each rung of a sitting's ladder: its least grade, and its verdict once a grade is saved. */
function rungsOf(start, { slot, maxScore }, showImagined) {
  const scale = scaleOf(start);
  const withGrade = (realGrade) =>
    putSitting(slot, { realGrade, imaginedGrade: null })(start);
  // A real grade can end an earlier term, so the editor asks with one in place.
  const graded = evaluate(withGrade(gradeRange(scale).worst), showImagined);
  const { sitting } = entryAt(graded.profile, slot);
  return leastGrades(graded, slot.place, sitting).map((least, rung) => ({
    least,
    scale,
    maxScore,
    verdictWith: (grade) =>
      verdictsAt(evaluate(withGrade(grade), showImagined, graded), slot.place)[
        rung
      ],
  }));
}

/** Says which kind of least grade it was. */
function expectLeastHolds({ least, scale, maxScore, verdictWith }) {
  const { worst, best } = gradeRange(scale, maxScore);
  if (least === null) {
    expect(verdictWith(worst).tally.average).toEqual(
      verdictWith(best).tally.average,
    );
    return "no say";
  }
  const passesWith = (grade) => isPass(verdictWith(grade).status);
  const grade = gradeToTry(least, scale, maxScore);
  expect(isGrade(scale, maxScore)(grade)).toBeNull();
  if (!isInReach(least, scale)) {
    expect([grade, passesWith(grade)]).toEqual([best, false]);
    return "none";
  }
  expect(passesWith(grade)).toBe(true);
  if (neededFigure(least, scale, maxScore) === null) {
    expect(grade).toBe(worst);
    return "any";
  }
  const less = Math.max(0, typed(turn(scale, grade) - 0.01));
  expect(passesWith(turn(scale, less))).toBe(false);
  return "grade";
}

function kindOf({ slot: { place, itemId, isResit } }) {
  const first = itemId === null ? "overall" : "assessment";
  return `${typeof place === "string" ? place : first}${isResit ? " resit" : ""}`;
}

test("a level's least grade passes it, and 0.01 less does not, on either sitting and for the exam too", () => {
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.oneof(anyYearEitherWay, anyYearWithResitPaper),
      fc.nat(),
      fc.boolean(),
      (profile, index, showImagined) => {
        const entries = entriesIn(profile).filter(counts);
        for (const kind of new Set(entries.map(kindOf))) {
          const entry = pick(
            entries.filter((each) => kindOf(each) === kind),
            index,
          );
          const { place } = entry.slot;
          rungsOf(profile, entry, showImagined).forEach((rung, level) => {
            const isExam = typeof place === "string" || level > place.length;
            const outcome = expectLeastHolds(rung);
            seen
              .add(outcome)
              .add(`${kind}, ${isExam ? "exam" : "tree"}: ${outcome}`);
          });
        }
      },
    ),
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      "any",
      "none",
      "no say",
      "assessment, tree: grade",
      "assessment, exam: grade",
      "assessment resit, tree: grade",
      "overall, tree: grade",
      "overall resit, tree: grade",
      "papers, exam: grade",
      "papers resit, exam: grade",
      "continuous, exam: grade",
    ]),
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
