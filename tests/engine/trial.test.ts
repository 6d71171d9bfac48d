import * as fc from "fast-check";
import {
  bestPoints,
  evaluate,
  flipped,
  gradeRange,
  isPass,
  ladderOf,
  scaleOf,
} from "@/engine";
import {
  BLANK,
  isGrade,
  nodesDownTo,
  putSitting,
  readNumber,
  roleOf,
  sittingsIn,
  sliderStops,
} from "@/gradebook";
import { describeRung, translatorFor } from "@/i18n";
import { assessment, unit } from "../../scripts/years/builders";
import { pick, typed } from "../support/arbitrary-years";
import { endingsOf } from "../support/endings";
import {
  BEST,
  WORST,
  justShortOf,
  playable,
  scoreOf,
} from "../support/play-out";
import {
  exam,
  graded,
  running,
  school,
  university,
  withUnit,
} from "../support/said";
import { sampleYears } from "../support/tellings";

/** The year and the editor's rungs, once `realGrade` is typed. */
function typing(realGrade, located, profile) {
  const blank = evaluate(putSitting(located, BLANK)(profile), true);
  const tried = evaluate(
    putSitting(located, { realGrade })(blank.profile),
    true,
    blank,
  );
  const nodes = nodesDownTo(profile, located.holder.id);
  return { tried, rungs: ladderOf(nodes, located.sitting, blank, tried) };
}

function isTrue({ verdict, remark: { code, ask } }, located, tried) {
  const { scale, profile } = tried;
  const { worst, best } = gradeRange(scale, located.sitting.maxScore);
  const passesWith = (grade) =>
    isPass(
      typing(grade, located, profile).rungs.find(
        (each) => each.verdict.kind === verdict.kind,
      ).verdict,
    );
  const rest = (score) => endingsOf(tried)(verdict).isMetWith(score);
  const grade = Number(ask?.grade);
  const less = flipped(scale, Math.max(0, typed(flipped(scale, grade) - 0.01)));
  switch (code) {
    case "rung.from":
      return (
        ask.maxScore === located.sitting.maxScore &&
        passesWith(grade) &&
        !passesWith(less)
      );
    case "rung.any":
      return passesWith(worst);
    case "rung.none":
      return !passesWith(best);
    case "rung.all":
    case "rung.then":
      return (
        rest(scoreOf(grade, scale, ask.maxScore)) &&
        !rest(justShortOf(grade, scale, ask.maxScore))
      );
    case "rung.thenShort":
      return !rest(BEST);
    default:
      return rest(WORST);
  }
}

test("each rung of the ladder is true, on any kind of sitting", () => {
  const [seen, untrue] = [new Set(), []];
  sampleYears(300)
    .map(playable)
    .forEach((profile, index) => {
      const all = sittingsIn(profile);
      for (const role of new Set(all.map(roleOf))) {
        const located = pick(
          all.filter((each) => roleOf(each) === role),
          index,
        );
        const { tried, rungs } = typing(
          pick([null, 1, 3.5], index),
          located,
          profile,
        );
        for (const rung of rungs.filter(({ remark }) => remark)) {
          const { remark, verdict, toTry } = rung;
          seen
            .add(remark.code)
            .add(`${role} ${remark.code}`)
            .add(`${verdict.kind} ${remark.code}`);
          if (!isTrue(rung, located, tried))
            untrue.push(
              `Year ${index}, ${role}, ${verdict.kind}: ${remark.code}`,
            );
          if (toTry !== null)
            expect(
              isGrade(tried.scale, located.sitting.maxScore)(toTry),
            ).toBeNull();
          if (remark.code === "rung.from")
            expect(toTry).toBe(Number(remark.ask.grade));
        }
      }
    });
  expect(untrue).toEqual([]);
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...["any", "none", "all", "then", "thenAny", "thenShort", "enough"].map(
        (code) => `rung.${code}`,
      ),
      ...[
        "assessment",
        "overall",
        "resit",
        "paper",
        "continuous",
        "yearly",
        "year",
      ].map((kind) => `${kind} rung.from`),
    ]),
  );
});

describe("the ladder", () => {
  /** For the first blank. */
  function rungsOf(profile, grade) {
    const located = sittingsIn(profile).find(
      ({ sitting }) => sitting.realGrade === null,
    );
    return typing(grade, located, profile).rungs.map((rung) =>
      Object.values(describeRung(translatorFor("en"), rung, profile)).join(
        ", ",
      ),
    );
  }

  test("says what a level then needs on the rest, unless this grade is all that it waits for", () => {
    const profile = university(
      [
        [
          unit("U", [graded("Maths", 18, null)]),
          unit("V", [graded("Art", 12, null)]),
        ],
      ],
      { usualPeriods: 2 },
    );
    expect(rungsOf(profile, 4)).toEqual([
      "Subject, 11.00, Passed, passes from 2.00",
      "Unit, 11.00, Passed, passes from 2.00",
      "Semester so far, 11.50, Passed, then 6.00 on the rest",
      "Year so far, 11.50, Passed, then 9.20 on the rest",
    ]);
    expect(rungsOf(profile, null)[2]).toBe(
      "Semester so far, 15.00, Passed, 5.00 on all that is left",
    );
  });

  test("gives a term's test a rung for the diploma", () => {
    const maths = graded("Maths", exam(16, { weight: 3 }), null);
    const profile = school(
      [[maths]],
      { examModeEnabled: true },
      { papers: [assessment("Paper", 7.5)] },
    );
    expect(rungsOf(profile, 7).at(-1)).toBe(
      "Diploma, 10.00, Passed, passes from 7.00",
    );
  });

  test("promises any grade on the rest only where the rest is known", () => {
    const maths = graded("Maths", 20, null, null);
    expect(rungsOf(withUnit([maths]), 20)[0]).toMatch(/any grade on the rest$/);
    expect(rungsOf(running(school([[maths]])), 20)[0]).toMatch(
      /enough so far$/,
    );
  });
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
      expect(flipped(scale, gradeAt(1))).toBe(step);
      expect(typed(last * step)).toBe(bestPoints(scale));
    },
  );
});
