import {
  MAX_NAME_LENGTH,
  MAX_SCALE,
  MAX_SCORE,
  MAX_WEIGHT,
  MIN_SCALE,
} from "@/constants/limits";
import { readNumber, type Checked, type NumberProblem } from "./typed-number";

export type Problem =
  | NumberProblem
  | { code: "nameRequired" | "numberRequired" | "zero" }
  | {
      code:
        | "nameTooLong"
        | "tooLow"
        | "tooHigh"
        | "overMaxScore"
        | "overScale"
        | "underFloor"
        | "overThreshold";
      limit: number;
    }
  | { code: "overUnitThreshold"; name: string; limit: number }
  | { code: "unitThresholdLost"; name: string }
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

export function atMost(
  limit: number,
  code: "tooHigh" | "overMaxScore" | "overScale" | "overThreshold" = "tooHigh",
): Check {
  return (value) => (value > limit ? { code, limit } : null);
}

export function atLeast(
  limit: number,
  code: "tooLow" | "underFloor" = "tooLow",
): Check {
  return (value) => (value < limit ? { code, limit } : null);
}

/** The ranges that hold for typed and for stored numbers alike. */
export const RANGE = {
  weight: [aboveZero, atMost(MAX_WEIGHT)],
  maxScore: [aboveZero, atMost(MAX_SCORE)],
  scale: [atLeast(MIN_SCALE), atMost(MAX_SCALE)],
  percent: [atMost(100)],
} satisfies Record<string, Check[]>;

export function optionalNumber(
  text: string,
  checks: Check[],
): Field<number | null> {
  const read = readNumber(text);
  if (!read.ok || read.value === null) return read;
  for (const check of checks) {
    const problem = check(read.value);
    if (problem) return invalid(problem);
  }
  return read;
}

export function requiredNumber(text: string, checks: Check[]): Field<number> {
  const read = optionalNumber(text, checks);
  if (!read.ok) return read;
  return read.value === null
    ? invalid({ code: "numberRequired" })
    : valid(read.value);
}

const NOTHING_VISIBLE = /^[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

export function readName(text: string): Field<string> {
  const name = text.trim();
  if (NOTHING_VISIBLE.test(name)) return invalid({ code: "nameRequired" });
  return [...name].length > MAX_NAME_LENGTH
    ? invalid({ code: "nameTooLong", limit: MAX_NAME_LENGTH })
    : valid(name);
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
