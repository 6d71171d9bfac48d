/**
 * Exact fractions. They stay in safe integers, which are fast on Hermes, and
 * move to BigInt on overflow. Denominators are positive, and not always reduced.
 * `(x | 0) === x` tests for a small integer, several times faster there than `x % 1`.
 * fraction.js does every step in BigInt and reduces it: some 20 times slower there.
 */
export type Exact = Small | Big;

interface Small {
  readonly big: false;
  readonly n: number;
  readonly d: number;
}

interface Big {
  readonly big: true;
  readonly n: bigint;
  readonly d: bigint;
  /** It comes of a fraction that was rounded at the cap, so no reducing can shorten it. */
  readonly isRounded: boolean;
}

const SAFE = Number.MAX_SAFE_INTEGER;
const MILLION = 1_000_000;

// Hermes caps a BigInt at 65,536 bits, and two of these still multiply under it.
const DENOMINATOR_CAP = 1n << 16_384n;
// Enough for Euclid to find lowest terms of 700 bits, which whole maxima and weights stay under.
const EUCLID_STEPS = 400;
const SAMPLE_BITS = 2_048n;
const HUNDRED_DECIMALS = BigInt("1" + "0".repeat(100));

export const ZERO: Exact = { big: false, n: 0, d: 1 };
export const ONE: Exact = { big: false, n: 1, d: 1 };

/** `b` is zero or more. The loop ends on NaN too. */
export function gcd(a: number, b: number): number {
  if (a < 0) a = -a;
  while (b > 0) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a;
}

/** `n` and `d` are safe integers, and `d` is positive. */
export function ratio(n: number, d: number): Exact {
  const common = gcd(n, d);
  return { big: false, n: n / common, d: d / common };
}

/** A typed number has at most 6 decimals, so its millionths are an integer. */
export function toMillionths(typed: number): number {
  return Math.round(typed * MILLION);
}

export function fromMillionths(millionths: number): number {
  return millionths / MILLION;
}

/** The decimal that was typed: 13.2 is 132/10, not the double nearest to it. */
export function exact(typed: number): Exact {
  // Most grades are whole, half or quarter points.
  const d = (typed | 0) === typed ? 1 : 4;
  const n = typed * d;
  return (n | 0) === n
    ? { big: false, n, d }
    : ratio(toMillionths(typed), MILLION);
}

// Weights, limits and their denominators are small, and making a BigInt is slow on Hermes.
const SMALL_BIGINTS = Array.from({ length: 1_024 }, (_, value) =>
  BigInt(value),
);
const bigOf = (value: number) =>
  (value & 1_023) === value ? SMALL_BIGINTS[value]! : BigInt(value);

export function toBig(value: Exact): Big {
  return value.big
    ? value
    : { big: true, n: bigOf(value.n), d: bigOf(value.d), isRounded: false };
}

/** Euclid's algorithm, cut short. If `rest` is 0, `common` is the greatest common divisor. */
function euclid(common: bigint, rest: bigint) {
  for (let step = 0; step < EUCLID_STEPS && rest !== 0n; step++) {
    const next = common % rest;
    common = rest;
    rest = next;
  }
  return { common, rest };
}

/** Null if the lowest terms are too long to be found quickly. */
function shortLowestTerms(n: bigint, d: bigint): Big | null {
  const size = n < 0n ? -n : n;
  // Its first bits tell at a tenth of the cost: only a short fraction's remainders collapse.
  const sample = euclid(1n << SAMPLE_BITS, (size << SAMPLE_BITS) / d);
  if (sample.rest >> (SAMPLE_BITS / 2n) !== 0n) return null;
  const { common, rest } = euclid(d, size);
  return rest === 0n && d / common <= DENOMINATOR_CAP
    ? { big: true, n: n / common, d: d / common, isRounded: false }
    : null;
}

/** The result of `x` and `y`. BigInt division is slow on Hermes, so it is reduced only at the cap. */
function bigRatio(n: bigint, d: bigint, x: Big, y: Big): Big {
  const isRounded = x.isRounded || y.isRounded;
  if (d <= DENOMINATOR_CAP) return { big: true, n, d, isRounded };
  return (
    (isRounded ? null : shortLowestTerms(n, d)) ?? {
      big: true,
      n: (n * HUNDRED_DECIMALS) / d,
      d: HUNDRED_DECIMALS,
      isRounded: true,
    }
  );
}

export function subtract(a: Exact, b: Exact): Exact {
  if (!a.big && !b.big) {
    const first = a.n * b.d;
    const second = b.n * a.d;
    const d = a.d * b.d;
    if (d <= SAFE && Math.abs(first) + Math.abs(second) <= SAFE) {
      return { big: false, n: first - second, d };
    }
  }
  const x = toBig(a);
  const y = toBig(b);
  return bigRatio(x.n * y.d - y.n * x.d, x.d * y.d, x, y);
}

export function add(a: Exact, b: Exact): Exact {
  return subtract(a, subtract(ZERO, b));
}

export function multiply(a: Exact, b: Exact): Exact {
  if (!a.big && !b.big) {
    const n = a.n * b.n;
    const d = a.d * b.d;
    if (d <= SAFE && n <= SAFE && n >= -SAFE) return { big: false, n, d };
  }
  const x = toBig(a);
  const y = toBig(b);
  return bigRatio(x.n * y.n, x.d * y.d, x, y);
}

/** `b` is positive: the rules divide only by weights, slopes and maxima. */
export function divide(a: Exact, b: Exact): Exact {
  return multiply(
    a,
    b.big
      ? { big: true, n: b.d, d: b.n, isRounded: b.isRounded }
      : { big: false, n: b.d, d: b.n },
  );
}

/** A typed number out of `from`, as one out of `to`. */
export function outOf(typed: number, from: number, to: number): Exact {
  const value = exact(typed);
  return !value.big && (from | 0) === from && (to | 0) === to
    ? { big: false, n: value.n * to, d: value.d * from }
    : divide(multiply(value, exact(to)), exact(from));
}

/** Negative when `a` is the lower, zero when they are equal. */
export function compare(a: Exact, b: Exact): number {
  if (!a.big && !b.big) {
    const first = a.n * b.d;
    const second = b.n * a.d;
    // Rounding keeps order, so only two equal products past 2^53 are in doubt.
    if (first !== second) return first < second ? -1 : 1;
    if (first <= SAFE && first >= -SAFE) return 0;
  }
  const x = toBig(a);
  const y = toBig(b);
  const first = x.n * y.d;
  const second = y.n * x.d;
  return first === second ? 0 : first < second ? -1 : 1;
}

/** A running total of terms that are zero or more, which allocates nothing until it overflows. */
export interface Sum {
  n: number;
  d: number;
  spilled: Big | null;
}

export function emptySum(): Sum {
  return { n: 0, d: 1, spilled: null };
}

/** `total + weight × value` in one step, since on Hermes each BigInt made is a large part of an edit. */
function plusWeighted(total: Big | null, weight: number, value: Exact): Big {
  const x = value.big ? value : toBig(value);
  const n = weight === 1 ? x.n : bigOf(weight) * x.n;
  return total === null
    ? { big: true, n, d: x.d, isRounded: x.isRounded }
    : bigRatio(total.n * x.d + n * total.d, total.d * x.d, total, x);
}

function addSafeTerm(sum: Sum, n: number, d: number): void {
  const rest = sum.d % d;
  const growth = rest === 0 ? 1 : d / gcd(d, rest);
  const nextD = sum.d * growth;
  const nextN = sum.n * growth + n * (nextD / d);
  if (nextD <= SAFE && nextN <= SAFE) {
    sum.n = nextN;
    sum.d = nextD;
  } else {
    sum.spilled = plusWeighted(sum.spilled, 1, {
      big: false,
      n: sum.n,
      d: sum.d,
    });
    sum.n = n;
    sum.d = d;
  }
}

/** Adds `weight × value`, for an integer weight. */
export function addWeighted(sum: Sum, weight: number, value: Exact): void {
  if (value.n === 0) return;
  if (!value.big && weight * value.n <= SAFE) {
    addSafeTerm(sum, weight * value.n, value.d);
  } else {
    sum.spilled = plusWeighted(sum.spilled, weight, value);
  }
}

export function totalOf({ n, d, spilled }: Sum): Exact {
  if (spilled === null) return { big: false, n, d };
  return n === 0 ? spilled : plusWeighted(spilled, 1, { big: false, n, d });
}

/** Divides by a positive integer. */
export function over(value: Exact, divisor: number): Exact {
  if (!value.big && value.d * divisor <= SAFE) {
    return ratio(value.n, value.d * divisor);
  }
  const x = toBig(value);
  return bigRatio(x.n, x.d * bigOf(divisor), x, x);
}

/** In lowest terms, where that is cheap. It keeps the sums above it out of BigInt. */
export function reduced(value: Exact): Exact {
  return value.big ? value : ratio(value.n, value.d);
}

/** For a value that goes into many sums, each of which would grow by its length. */
export function shortened(value: Exact): Exact {
  if (!value.big) return reduced(value);
  const { common, rest } = euclid(value.d, value.n);
  return rest === 0n
    ? { ...value, n: value.n / common, d: value.d / common }
    : value;
}

export function isPositive(value: Exact): boolean {
  return value.big ? value.n > 0n : value.n > 0;
}
