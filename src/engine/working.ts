// An average as a student would work it out by hand. All its values are in points.
import { compare, exact, multiply, subtract, type Exact } from "./exact";
import { totalWeight } from "./percent";
import { round } from "./rounding";
import { toGrade, type Scale } from "./scale";
import { BLANK_AS_WORST, hasAverage, type Tally } from "./tally";

/** What changes an average after its mean. `value` is the resit's grade, the cap or the option's extra points. */
export interface Step {
  kind: "better" | "latest" | "capped" | "bonus";
  value: Exact;
  result: Exact;
}

export interface Working {
  lines: Line[];
  /** The weighted mean of the lines or, with none, the one grade that it starts from. */
  start: Exact;
  /** It starts from a blank, taken as the worst grade. */
  isBlank: boolean;
  steps: Step[];
}

export interface Line {
  /** Empty for an overall grade, and for a missing percentage. */
  name: string;
  weight: number;
  value: Exact;
  tally: Tally;
}

/** The two numbers whose quotient is the mean, and whether the total or a line is rounded to be shown. */
export function sumOf({ lines, start }: Working, scale: Scale) {
  const weight = totalWeight(lines);
  const total = multiply(toGrade(scale, start), exact(weight));
  return {
    total: round(total, "halfUp"),
    weight,
    isRounded: [total, ...lines.map(({ value }) => toGrade(scale, value))].some(
      (value) => round(value, "up") !== round(value, "down"),
    ),
  };
}

/** For a tally that has an average. */
export function workingOf(tally: Tally): Working {
  const { how, parts, partsSoFar = parts.filter(hasAverage) } = tally;
  const result = tally.average!;
  if (how === null || how === "mean") {
    const lines = partsSoFar.map(({ name, weight, tally }) => ({
      name,
      weight,
      tally,
      value: tally.average!,
    }));
    return {
      lines,
      start: result,
      isBlank: tally === BLANK_AS_WORST,
      steps: [],
    };
  }
  const [first, second, from] = parts.map((part) => part.tally);
  const working = workingOf(first!);
  const value = second!.average;
  const isIdle = how === "capped" && compare(result, first!.average!) === 0;
  if (!value || isIdle) return working;
  const step = {
    kind: how,
    value: from ? subtract(value, from.earned) : value,
    result,
  };
  return { ...working, steps: [...working.steps, step] };
}
