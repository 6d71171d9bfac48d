import { MAX_DECIMALS } from "@/constants/limits";

export type NumberProblem =
  | { code: "negative" | "slash" | "space" | "twoMarks" | "noDigit" }
  | { code: "character"; character: string }
  | { code: "decimals"; limit: number };

export type Checked<Value, Problem> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

// Arabic keyboards and pasted text carry these invisible marks.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// Arabic-Indic, Persian and full-width digits. Each run starts on a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const DECIMAL_MARKS = /[,\u066b\u060c\u3002\uff0e\uff0c]/g;

function problemIn(text: string): NumberProblem | null {
  if (/^[-\u2212\uff0d]\s*[\d.]/.test(text)) return { code: "negative" };
  if (/[/\uff0f]/.test(text)) return { code: "slash" };
  const character = [...text].find((each) => !/[\d.\s]/.test(each));
  if (character !== undefined) return { code: "character", character };
  if (/\s/.test(text)) return { code: "space" };
  if (!/\d/.test(text)) return { code: "noDigit" };
  if (/\..*\./.test(text)) return { code: "twoMarks" };
  const decimals = text.split(".")[1] ?? "";
  return /[1-9]/.test(decimals.slice(MAX_DECIMALS))
    ? { code: "decimals", limit: MAX_DECIMALS }
    : null;
}

/** Reads a number the same way in every language. Empty text is null, never 0. */
export function readNumber(
  typed: string,
): Checked<number | null, NumberProblem> {
  const text = typed
    .replace(DIRECTION_MARKS, "")
    .trim()
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_MARKS, ".");
  if (text === "") return { ok: true, value: null };
  const problem = problemIn(text);
  return problem ? { ok: false, problem } : { ok: true, value: Number(text) };
}
