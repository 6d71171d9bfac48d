import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import { MAX_SCORE } from "@/constants/limits";
import { fromMillionths, missingPercent, toMillionths } from "@/engine";
import { RANGE, aboveZero, type Check } from "@/gradebook";
import { LANGUAGES } from "@/i18n";
import type { Branch, Mark, Profile, ProfileType } from "@/types/gradebook";
import type { AppSettings } from "@/types/snapshot";

const FORMAT_VERSION = 1;

/** A number that could have been typed, and that the engine can therefore take. */
function typedNumber(checks: Check[] = []) {
  return v.custom<number>(
    (value) =>
      typeof value === "number" &&
      value >= 0 &&
      value <= MAX_SCORE &&
      fromMillionths(toMillionths(value)) === value &&
      checks.every((check) => check(value) === null),
  );
}

function listOf<Item extends { id: string }>(item: v.GenericSchema<Item>) {
  return v.pipe(
    v.array(item),
    v.check(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
    ),
  );
}

function marksOf<Item extends Mark>(item: v.GenericSchema<Item>) {
  return v.pipe(
    listOf(item),
    v.everyItem(
      (mark) =>
        Math.max(mark.realGrade ?? 0, mark.imaginedGrade ?? 0) <= mark.maxScore,
    ),
  );
}

const weighted = {
  id: v.string(),
  name: v.string(),
  weight: typedNumber(RANGE.weight),
};

const mark = {
  ...weighted,
  maxScore: typedNumber(RANGE.maxScore),
  realGrade: v.nullable(typedNumber()),
  imaginedGrade: v.nullable(typedNumber()),
};

const day = v.pipe(
  v.string(),
  v.isoDate(),
  // The pattern alone lets 31 February through.
  v.check((text) => Number(text.slice(-2)) <= 28 || !isNaN(+parseISO(text))),
);

const subject = v.object({
  kind: v.literal("subject"),
  ...weighted,
  weightMode: v.picklist(["percent", "coef"]),
  assessments: marksOf(v.object({ ...mark, date: v.nullable(day) })),
});

const unit = v.object({
  kind: v.literal("unit"),
  ...weighted,
  passThreshold: v.nullable(typedNumber([aboveZero])),
  children: listOf(subject),
});

function year(type: ProfileType, periodChild: v.GenericSchema<Branch>) {
  return v.object({
    kind: v.literal("year"),
    id: v.string(),
    name: v.string(),
    type: v.literal(type),
    scale: typedNumber(RANGE.scale),
    createdAt: v.string(),
    rules: v.object({
      passThreshold: typedNumber([aboveZero]),
      floorGrade: v.nullable(typedNumber()),
      compensateInUnit: v.boolean(),
      compensateUnits: v.boolean(),
      compensatePeriods: v.boolean(),
      examModeEnabled: v.boolean(),
      ccWeightPct: typedNumber(RANGE.percent),
      finalWeightPct: typedNumber(RANGE.percent),
    }),
    children: listOf(
      v.object({
        kind: v.literal("period"),
        ...weighted,
        children: listOf(periodChild),
      }),
    ),
    papers: marksOf(v.object(mark)),
  });
}

export const profileSchema: v.GenericSchema<Profile> = v.pipe(
  v.variant("type", [year("university", unit), year("secondary", subject)]),
  v.check(
    ({ rules }) => missingPercent(rules.ccWeightPct) === rules.finalWeightPct,
  ),
);

export const settingsSchema: v.GenericSchema<AppSettings> = v.object({
  language: v.picklist(LANGUAGES),
  activeProfileId: v.nullable(v.string()),
  previousProfileId: v.nullable(v.string()),
  showImagined: v.boolean(),
});

const envelope = v.object({
  version: v.pipe(v.number(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

export function encode(data: Profile | AppSettings): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decode<Data>(
  text: string,
  schema: v.GenericSchema<Data>,
): Data | "corrupt" | "newer" {
  try {
    const { version, data } = v.parse(envelope, JSON.parse(text));
    return version > FORMAT_VERSION
      ? "newer"
      : v.parse(schema, data, { abortEarly: true });
  } catch {
    return "corrupt";
  }
}
