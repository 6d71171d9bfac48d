// The working under "Why?", added up by hand.
import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import {
  averageFigure,
  evaluate,
  examOf,
  hasAverage,
  sumOf,
  workingOf,
} from "@/engine";
import { assessment, unnamed } from "../../scripts/years/builders";
import { anyYearEitherWay, resultsOf } from "../support/arbitrary-years";
import { graded, school, withUnit } from "../support/said";

const fraction = ({ n, d }) => new Fraction(BigInt(n), BigInt(d));
const decimal = (typed) => new Fraction(typed.toFixed(6));
const total = (terms) => terms.reduce((sum, term) => sum.add(term));
const totalOf = (lines, valueOf) =>
  total(lines.map((line) => valueOf(line).mul(decimal(line.weight))));

const STEPS = {
  better: (before, value) => (before.gt(value) ? before : value),
  latest: (_, value) => value,
  capped: (before, value) => (before.lt(value) ? before : value),
  bonus: (before, value, count) => before.add(value.div(count)),
};

function byHand({ lines, start, isBlank, steps }) {
  const mean =
    lines.length > 0
      ? totalOf(lines, ({ value }) => fraction(value)).div(
          totalOf(lines, () => decimal(1)),
        )
      : isBlank
        ? decimal(0)
        : fraction(start);
  return steps.reduce(
    (before, { kind, value }) =>
      STEPS[kind](before, fraction(value), lines.length),
    mean,
  );
}

test("the working adds up to the average, and so does each of its lines", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const evaluation = evaluate(profile, true);
      const { year, yearly, scale } = evaluation;
      for (const { tally } of [
        ...resultsOf(year),
        ...yearly,
        examOf(evaluation),
      ].filter(hasAverage)) {
        const working = workingOf(tally);
        const { lines, isBlank } = working;
        for (const each of [tally, ...lines.map((line) => line.tally)]) {
          workingOf(each).steps.forEach(({ kind }) => seen.add(kind));
          expect(byHand(workingOf(each)).equals(fraction(each.average))).toBe(
            true,
          );
        }
        expect(isBlank).toBe(lines.length === 0);
        if (isBlank) continue;

        // Unless it says that they are rounded, the figures shown add up too.
        const sum = sumOf(working, scale);
        const shown = totalOf(
          lines,
          ({ value }) => new Fraction(averageFigure(value, scale)),
        );
        expect(sum.isRounded || shown.equals(new Fraction(sum.total))).toBe(
          true,
        );
        expect(
          decimal(sum.weight).equals(totalOf(lines, () => decimal(1))),
        ).toBe(true);
      }
    }),
  );
  expect([...seen].sort()).toEqual(Object.keys(STEPS).sort());
});

const stepsOf = ({ tally }) => workingOf(tally).steps.map(({ kind }) => kind);

test.each([
  [null, []],
  [9, ["better"]],
  [14, ["better", "capped"]],
])(
  "after a resit of %s, a cap is in it only if that changed the figure",
  (grade, steps) => {
    const maths = { ...graded("Maths", 6), resit: unnamed(grade) };
    const { year } = evaluate(withUnit([maths], { resitCapped: true }), true);
    expect(stepsOf(resultsOf(year).at(-1))).toEqual(steps);
  },
);

test("an option's points are in the exam's working while papers are left", () => {
  const term = [graded("Maths", 9), { ...graded("Latin", 12), isOption: true }];
  const profile = school(
    [term],
    { examModeEnabled: true, continuousByYearly: true },
    { papers: [assessment("A", 10), assessment("B", null)] },
  );
  const [continuous] = workingOf(examOf(evaluate(profile, true)).tally).lines;
  expect(stepsOf(continuous)).toEqual(["bonus"]);
});
