import * as fc from "fast-check";
import { Fraction } from "fraction.js";
import { averageFigure, evaluate, neededFigure, rescale } from "@/engine";
import * as x from "@/engine/exact";
import { nearMiss, round } from "@/engine/rounding";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";

fc.configureGlobal({ seed: 53, numRuns: 1000 });

const TWENTY = { max: 20, lowerIsBetter: false };
const ONE_TO_FIVE = { max: 5, lowerIsBetter: true };
const SAFE = Number.MAX_SAFE_INTEGER;
const around = (centre) =>
  fc.integer({ min: centre - 50, max: Math.min(centre + 50, SAFE) });
// Sums and products of these land on both sides of 2^53.
const positive = fc.oneof(
  fc.integer({ min: 1, max: 12 }),
  around(94_906_266),
  around(Math.floor(SAFE / 3)),
  around(2 ** 52),
  around(SAFE),
  fc.integer({ min: 1, max: SAFE }),
);
const aboveZero = fc.tuple(positive, positive).map(([n, d]) => x.ratio(n, d));
const signed = fc
  .tuple(fc.constantFrom(1, 1, -1, 0), positive, positive, fc.boolean())
  .map(([sign, n, d, big]) =>
    (big ? x.toBig : (value) => value)(x.ratio(sign * n, d)),
  );

const reference = ({ n, d }) => new Fraction(BigInt(n), BigInt(d));
const expectSame = (value, expected) =>
  expect(reference(value).toFraction()).toBe(expected.toFraction());

describe("agreement with fraction.js", () => {
  test.each([
    ["add", "add", signed],
    ["subtract", "sub", signed],
    ["multiply", "mul", signed],
    ["divide", "div", aboveZero],
  ])("%s", (ours, theirs, second) => {
    const operate = { ...x }[ours];
    fc.assert(
      fc.property(signed, second, (a, b) => {
        expectSame(operate(a, b), reference(a)[theirs](reference(b)));
      }),
    );
  });

  test("compare, also on neighbours that doubles cannot tell apart", () => {
    const neighbours = around(SAFE - 60).map((n) => [
      x.ratio(n + 1, n),
      x.ratio(n + 2, n + 1),
    ]);
    fc.assert(
      fc.property(fc.oneof(fc.tuple(signed, signed), neighbours), ([a, b]) => {
        expect(x.compare(a, b)).toBe(reference(a).compare(reference(b)));
      }),
    );
  });

  test("a running sum", () => {
    const term = fc.tuple(fc.integer({ min: 1, max: 1e8 }), aboveZero);
    fc.assert(
      fc.property(
        fc.array(term, { maxLength: 5 }),
        positive,
        (terms, divisor) => {
          const sum = x.emptySum();
          terms.forEach(([weight, value]) => x.addWeighted(sum, weight, value));
          const total = terms.reduce(
            (all, [weight, value]) => all.add(reference(value).mul(weight)),
            new Fraction(0),
          );
          expectSame(
            x.shortened(x.over(x.totalOf(sum), divisor)),
            total.div(BigInt(divisor)),
          );
        },
      ),
    );
  });

  test("a typed number is its decimal", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e10 }), (millionths) => {
        const typed = Number((millionths / 1e6).toFixed(6));
        expectSame(x.exact(typed), new Fraction(millionths, 1e6));
      }),
    );
  });

  test("a typed number out of another maximum", () => {
    const upTo = (most) =>
      fc.oneof(
        fc.integer({ min: 1, max: most }),
        fc.integer({ min: 1, max: most * 1e6 }).map((n) => n / 1e6),
      );
    const decimal = (typed) => new Fraction(typed.toFixed(6));
    fc.assert(
      fc.property(
        upTo(10_000),
        upTo(10_000),
        upTo(1_000),
        (typed, from, to) => {
          expectSame(
            x.outOf(typed, from, to),
            decimal(typed).mul(decimal(to)).div(decimal(from)),
          );
        },
      ),
    );
  });

  test("rounding", () => {
    fc.assert(
      fc.property(aboveZero, (value) => {
        expect(
          new Fraction(round(value, "halfUp")).equals(
            reference(value).round(2),
          ),
        ).toBe(true);
        expect(
          new Fraction(round(value, "up")).equals(reference(value).ceil(2)),
        ).toBe(true);
        expect(
          new Fraction(round(value, "down")).equals(reference(value).floor(2)),
        ).toBe(true);
      }),
    );
  });

  function referenceAverage(node) {
    const decimal = (typed) => new Fraction(typed.toFixed(6));
    const graded = (
      node.children?.map((child) => [child.weight, referenceAverage(child)]) ??
      node.assessments.map(({ weight, realGrade, maxScore }) => [
        weight,
        realGrade === null
          ? null
          : decimal(realGrade).div(decimal(maxScore)).mul(20),
      ])
    ).filter(([, value]) => value !== null);
    if (graded.length === 0) return null;
    const total = (term) =>
      graded.reduce((sum, pair) => sum.add(term(pair)), new Fraction(0));
    return total(([weight, value]) => value.mul(decimal(weight))).div(
      total(([weight]) => decimal(weight)),
    );
  }

  test.each([
    ["the largest subjects", [2, 2, 30, 50], 0],
    ["so many subjects that the sums must be reduced", [12, 30, 30, 2], 0],
    ["6-decimal maxima and weights", [2, 2, 3, 8], 6],
  ])("a year's exact average, with %s", (_, shape, decimals) => {
    const profile = makeYear(shape, 5, decimals);
    expectSame(
      evaluate(profile, false).year.tally.average,
      referenceAverage(profile),
    );
  });

  test("past 16,384 bits, an average is still right to 90 decimals", () => {
    const profile = makeYear([1, 1, 20, 50], 5, 6);
    const gap = reference(evaluate(profile, false).year.tally.average).sub(
      referenceAverage(profile),
    );
    expect(gap.abs().lt(new Fraction(`0.${"0".repeat(89)}1`))).toBe(true);
  });
});

test.each([NaN, Infinity])(
  "a scale of %d throws, where it could loop for ever",
  (scale) => {
    expect(() => rescale(10, 20, scale)).toThrow(RangeError);
  },
);

describe("figures", () => {
  test("8.1 and 11.9 at 50 % each pass", () => {
    const marks = [8.1, 11.9].map((grade) =>
      assessment("A", grade, { weight: 50 }),
    );
    const profile = year("Y", [period("T", [subject("S", marks)])], {
      type: "secondary",
    });
    expect(evaluate(profile, true).year.status).toBe("passed");
  });

  test.each([
    [9.99, null],
    [10, null],
    [9.996, "9.996"],
    [9.9996, "9.9996"],
    [9.999999, "9.999999"],
  ])("a near miss of 10 by %d shows as %s", (average, figure) => {
    expect(nearMiss(x.exact(average), x.exact(10), TWENTY)).toBe(figure);
  });

  test("a miss too fine to print is still shown under the mark", () => {
    expect(nearMiss(x.ratio(1e14 - 1, 1e13), x.exact(10), TWENTY)).toBe(
      "9.999999999",
    );
  });

  test("a needed mark is rounded up, but never past its maximum", () => {
    expect(neededFigure(x.ratio(34, 3), TWENTY, 40)).toBe("22.67");
    expect(neededFigure(x.exact(20), TWENTY, 7.125)).toBe("7.125");
  });

  test("where lower is better, points turn back into grades that round towards 1 when needed", () => {
    expect(averageFigure(x.exact(2.875), ONE_TO_FIVE)).toBe("2.13");
    expect(neededFigure(x.ratio(4, 3), ONE_TO_FIVE)).toBe("3.66");
    expect(neededFigure(x.exact(4), ONE_TO_FIVE)).toBe("1.00");
    expect(neededFigure(x.exact(4.01), ONE_TO_FIVE)).toBeNull();
    expect(nearMiss(x.exact(0.996), x.exact(1), ONE_TO_FIVE)).toBe("4.004");
  });

  test("a threshold moves to another scale rounded down", () => {
    expect(rescale(20, 30, 20)).toBe(13.33);
    expect(rescale(10, 30, 20)).toBe(6.66);
    expect(rescale(10.125, 20, 20)).toBe(10.125);
  });
});
