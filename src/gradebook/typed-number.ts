import { MAX_DECIMALS } from "@/constants/limits";
import { withoutDirectionControls } from "@/engine";

export type NumberProblem =
  | { code: "negative" | "slash" | "space" | "twoSeparators" | "noDigit" }
  | { code: "character"; character: string }
  | { code: "decimals"; limit: number };

export type Checked<Value, Problem> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

// Arabic-Indic, Persian and full-width digits. Each run starts on a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const SEPARATORS = /[,\u066b\u060c\u3002\uff0e\uff0c]/g;

function problemIn(text: string): NumberProblem | null {
  if (/^[-\u2212\uff0d]\s*[\d.]/.test(text)) return { code: "negative" };
  if (/[/\uff0f]/.test(text)) return { code: "slash" };
  const character = [...text].find((each) => !/[\d.\s]/.test(each));
  if (character !== undefined) return { code: "character", character };
  if (/\s/.test(text)) return { code: "space" };
  if (!/\d/.test(text)) return { code: "noDigit" };
  if (/\..*\./.test(text)) return { code: "twoSeparators" };
  const decimals = text.split(".")[1] ?? "";
  return /[1-9]/.test(decimals.slice(MAX_DECIMALS))
    ? { code: "decimals", limit: MAX_DECIMALS }
    : null;
}

function inWesternDigits(typed: string): string {
  return withoutDirectionControls(typed)
    .trim()
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(SEPARATORS, ".");
}

export const hasDigit = (typed: string) => /\d/.test(inWesternDigits(typed));

/** Reads a number the same way in every language. Empty text is null, never 0. */
export function readNumber(
  typed: string,
): Checked<number | null, NumberProblem> {
  const text = inWesternDigits(typed);
  if (text === "") return { ok: true, value: null };
  const problem = problemIn(text);
  return problem ? { ok: false, problem } : { ok: true, value: Number(text) };
}

const FRACTIONS: Record<string, number> = { "½": 0.5, "¼": 0.25, "¾": 0.75 };

/** The parts of a grade as schools write it: 14/20, 6½, 2+, 2- or 30L. Null for any other text. */
export function asWritten(typed: string) {
  const [, digits, outOf, sign] =
    /^(\d+(?:\.\d+)?)\s*(?:[/\uff0f]\s*(\d+(?:\.\d+)?)|([-+\u2212½¼¾])|(?:e |con )?l(?:ode)?)$/i.exec(
      inWesternDigits(typed),
    ) ?? [];
  if (digits === undefined) return null;
  const part = FRACTIONS[sign ?? ""];
  return {
    value: Number(digits) + (part ?? 0),
    outOf: outOf === undefined ? null : Number(outOf),
    /** 1 for a little better, and -1 for a little worse. */
    leaning: sign === undefined || part ? 0 : sign === "+" ? 1 : -1,
  };
}

/** What "1,000" is if its separator groups thousands. Null where it cannot. */
export function asThousands(typed: string): number | null {
  const text = inWesternDigits(typed);
  return /^[1-9]\d{0,2}\.\d{3}$/.test(text)
    ? Number(text.replace(".", ""))
    : null;
}

/** Spells 7.125 as "7.1250" for a field that also takes 7125. */
export function unambiguous(spelled: string, upTo = Infinity): string {
  const thousands = asThousands(spelled);
  return thousands !== null && thousands <= upTo ? `${spelled}0` : spelled;
}
