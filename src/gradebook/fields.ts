import {
  MAX_COUNT,
  MAX_CREDITS_TO_MOVE_UP,
  MAX_FAILED_SUBJECTS,
  MAX_NAME_LENGTH,
  MAX_SCALE,
  MAX_SCORE,
  MAX_WEIGHT,
  MIN_SCALE,
} from "@/constants/limits";
import { isWorse, type Scale } from "@/engine";
import type { RuleSet } from "@/types/gradebook";
import type { Located } from "./sittings";
import {
  asThousands,
  asWritten,
  hasDigit,
  readNumber,
  type Checked,
  type NumberProblem,
} from "./typed-number";

type LimitCode =
  | "nameTooLong"
  | "tooLow"
  | "tooHigh"
  | "overMaxScore"
  | "overScale"
  | "outsideScale"
  | "worstGrade"
  | "underFloor"
  | "underResit"
  | "underThreshold"
  | "overThreshold";

export type Problem =
  | NumberProblem
  | {
      code:
        | "nameRequired"
        | "nameInUse"
        | "numberRequired"
        | "zero"
        | "zeroWeight"
        | "word"
        | "notWhole"
        | "notBoth"
        | "overallWithCopy"
        | "gradeWithoutCopy";
    }
  | { code: "notation"; example: number; limit: number }
  | { code: "ruleMisfit"; rule: keyof RuleSet }
  | { code: LimitCode; limit: number }
  | { code: "thousands"; small: number; large: number }
  | { code: "overUnitThreshold"; name: string; limit: number }
  | { code: "unitThresholdLost"; name: string }
  | { code: "misfit"; located: Located; grade: number; limit: number }
  | { code: "ownMaximum"; located: Located; limit: number }
  | { code: "percentSum"; total: number };

export type Field<Value> = Checked<Value, Problem>;
export type Check = (value: number) => Problem | null;

export function valid<Value>(value: Value): Field<Value> {
  return { ok: true, value };
}

export function invalid(problem: Problem): Field<never> {
  return { ok: false, problem };
}

export const aboveZero: Check = (value) =>
  value > 0 ? null : { code: "zero" };

function atMost(limit: number, code: LimitCode = "tooHigh"): Check {
  return (value) => (value > limit ? { code, limit } : null);
}

export function atLeast(limit: number, code: LimitCode = "tooLow"): Check {
  return (value) => (value < limit ? { code, limit } : null);
}

export function noWorseThan(
  scale: Scale,
  limit: number | null,
  code: "underFloor" | "underThreshold",
): Check {
  return (value) =>
    limit !== null && isWorse(scale, value, limit) ? { code, limit } : null;
}

/** A grade on the scale itself, or on an item out of `maxScore`. */
export function isGrade(scale: Scale, maxScore?: number): Check {
  const { max, lowerIsBetter } = scale;
  if (lowerIsBetter) {
    return (value) =>
      value < 1 || value > max ? { code: "outsideScale", limit: max } : null;
  }
  return maxScore === undefined
    ? atMost(max, "overScale")
    : atMost(maxScore, "overMaxScore");
}

/** A pass mark is a grade, and not the worst one. */
export function isPassThreshold(scale: Scale): Check {
  const notWorst: Check = scale.lowerIsBetter
    ? (value) =>
        value < scale.max ? null : { code: "worstGrade", limit: scale.max }
    : aboveZero;
  return (value) => isGrade(scale)(value) ?? notWorst(value);
}

const counts: Check = (value) => (value > 0 ? null : { code: "zeroWeight" });
const isWhole: Check = (value) =>
  value % 1 === 0 ? null : { code: "notWhole" };

/** The ranges that hold for typed and for stored numbers alike. */
export const RANGE = {
  weight: [counts, atMost(MAX_WEIGHT)],
  credits: [aboveZero, atMost(MAX_WEIGHT)],
  creditsToMoveUp: [aboveZero, atMost(MAX_CREDITS_TO_MOVE_UP)],
  failedSubjects: [isWhole, atLeast(1), atMost(MAX_FAILED_SUBJECTS)],
  periods: [isWhole, atLeast(1), atMost(MAX_COUNT.period)],
  maxScore: [aboveZero, atMost(MAX_SCORE)],
  scale: [atLeast(MIN_SCALE), atMost(MAX_SCALE)],
  percent: [atMost(100)],
} satisfies Record<string, Check[]>;

function problemWith(value: number, checks: Check[]): Problem | null {
  return checks.reduce<Problem | null>(
    (found, check) => found ?? check(value),
    null,
  );
}

/** "1,000" is refused wherever a thousand would do too, and always if `isSize`. */
export function optionalNumber(
  text: string,
  checks: Check[],
  isSize = false,
): Field<number | null> {
  const read = readNumber(text);
  if (!read.ok || read.value === null) return read;
  const large = asThousands(text);
  if (large !== null && (isSize || !problemWith(large, checks))) {
    return invalid({ code: "thousands", small: read.value, large });
  }
  const problem = problemWith(read.value, checks);
  return problem ? invalid(problem) : read;
}

export function required(read: Field<number | null>): Field<number> {
  if (!read.ok) return read;
  return read.value === null
    ? invalid({ code: "numberRequired" })
    : valid(read.value);
}

export function requiredNumber(
  text: string,
  checks: Check[],
  isSize = false,
): Field<number> {
  return required(optionalNumber(text, checks, isSize));
}

/** For a value that is left out, and not null, when it is unset. */
export function orUnset(read: Field<number | null>): Field<number | undefined> {
  return read.ok ? valid(read.value ?? undefined) : read;
}

/** What a plus or a minus is commonly worth. It is only ever shown as an example. */
const LEANING = { lowerIsBetter: -0.3, higherIsBetter: 0.25 };

/** A grade. One that is written as at school, such as 14/20 or 2+, gets an example of what to type. */
export function optionalGrade(
  text: string,
  scale: Scale,
  maxScore?: number,
  checks: Check[] = [],
): Field<number | null> {
  const fits = isGrade(scale, maxScore);
  const written = asWritten(text);
  if (!written) return optionalNumber(text, [fits, ...checks]);
  const { lowerIsBetter } = scale;
  const { value, outOf, leaning } = written;
  const limit = maxScore ?? scale.max;
  const lean =
    leaning * LEANING[lowerIsBetter ? "lowerIsBetter" : "higherIsBetter"];
  const meant =
    outOf && !lowerIsBetter ? (value * limit) / outOf : value + lean;
  const example = Math.min(
    Math.max(Number(meant.toFixed(2)), lowerIsBetter ? 1 : 0),
    limit,
  );
  return invalid({ code: "notation", example, limit });
}

/** A grade that was scored. A word such as "ABS", which reports print instead, is no grade where none counts. */
export function readScore(
  text: string,
  scale: Scale,
  maxScore: number,
  counts: boolean,
): Field<number | null> {
  const read = optionalGrade(text, scale, maxScore);
  if (read.ok || read.problem.code === "noDigit" || hasDigit(text)) return read;
  return counts ? invalid({ code: "word" }) : valid(null);
}

// Spaces, controls, the blank Braille cell and Unicode's default ignorables.
const INVISIBLE =
  /[\s\0-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\ufff0-\ufffb\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;

export function fitsAsName(name: string): boolean {
  return name.length <= MAX_NAME_LENGTH || [...name].length <= MAX_NAME_LENGTH;
}

export function readName(text: string): Field<string> {
  const name = text.trim();
  if (name.replace(INVISIBLE, "") === "") {
    return invalid({ code: "nameRequired" });
  }
  return fitsAsName(name)
    ? valid(name)
    : invalid({ code: "nameTooLong", limit: MAX_NAME_LENGTH });
}

/** A whole form: its values, or a problem for each field that has one. */
export type Form<Value> =
  | { ok: true; value: Value }
  | { ok: false; problems: [field: string, problem: Problem][] };

export function readForm<Value extends object>(fields: {
  [Key in keyof Value]: Field<Value[Key]>;
}): Form<Value> {
  const values: [string, unknown][] = [];
  const problems: [string, Problem][] = [];
  for (const [key, field] of Object.entries<Field<unknown>>(fields)) {
    if (field.ok) values.push([key, field.value]);
    else problems.push([key, field.problem]);
  }
  return problems.length > 0
    ? { ok: false, problems }
    : { ok: true, value: Object.fromEntries(values) as Value };
}
