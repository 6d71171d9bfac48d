// What a stored profile must be, on the way in and on the way out.
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import {
  MAX_COUNT,
  MAX_SCORE,
  MIN_SCALE_LOWER_IS_BETTER,
} from "@/constants/limits";
import {
  BAND_SETS,
  fromMillionths,
  restOfHundred,
  toMillionths,
} from "@/engine";
import {
  RANGE,
  aboveZero,
  fitsAsName,
  isGrade,
  isPassThreshold,
  type Check,
  type Countable,
} from "@/gradebook";
import type { Assessment, GradedItem, Profile } from "@/types/gradebook";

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

/** Snapshots never change, so a save checks only the nodes that its edit made. */
function listOf<Item extends object>(
  kind: Countable,
  schema: v.GenericSchema<Item>,
) {
  const checked = new WeakSet<object>();
  const item = v.custom<Item>((input) => {
    if (checked.has(input as object)) return true;
    const isValid = v.is(schema, input);
    if (isValid) checked.add(input);
    return isValid;
  });
  return v.pipe(v.array(item), v.maxLength(MAX_COUNT[kind]));
}

const named = { id: v.string(), name: v.pipe(v.string(), v.check(fitsAsName)) };
const weight = typedNumber(RANGE.weight);

const day = v.pipe(
  v.string(),
  v.isoDate(),
  // The pattern alone lets 31 February through.
  v.check((text) => Number(text.slice(-2)) <= 28 || !isNaN(+parseISO(text))),
);

function fitsItsMaximum(item: GradedItem & Partial<Assessment>): boolean {
  const { realGrade, imaginedGrade, minimum, maxScore } = item;
  return Math.max(realGrade ?? 0, imaginedGrade ?? 0, minimum ?? 0) <= maxScore;
}

/** `worst` is the scale where lower is better, and else null. */
function profileSchema(worst: number | null): v.GenericSchema<Profile> {
  const scale = worst === null ? null : { max: worst, lowerIsBetter: true };
  const grade = v.nullable(typedNumber(scale ? [isGrade(scale)] : []));
  const pass = typedNumber([scale ? isPassThreshold(scale) : aboveZero]);

  const item = {
    ...named,
    weight,
    maxScore: scale ? v.literal(scale.max) : typedNumber(RANGE.maxScore),
    realGrade: grade,
    imaginedGrade: grade,
  };
  const examItem = v.pipe(v.object(item), v.check(fitsItsMaximum));
  const assessment = v.pipe(
    v.object({ ...item, date: v.nullable(day), minimum: grade }),
    v.check<Assessment>(fitsItsMaximum),
  );
  const subjects = listOf(
    "subject",
    v.object({
      kind: v.literal("subject"),
      ...named,
      weight,
      weightMode: v.picklist(["percent", "coef"]),
      assessments: listOf("assessment", assessment),
    }),
  );
  const units = listOf(
    "unit",
    v.object({
      kind: v.literal("unit"),
      ...named,
      weight,
      coefficient: v.nullable(weight),
      passThreshold: v.nullable(pass),
      children: subjects,
    }),
  );
  const period = { kind: v.literal("period"), ...named, weight };

  const rules = v.pipe(
    v.object({
      passThreshold: pass,
      floorGrade: grade,
      target: grade,
      finalFloor: grade,
      lowerIsBetter: v.boolean(),
      bands: v.picklist(scale ? (["none"] as const) : BAND_SETS),
      usualPeriods: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(1),
        v.maxValue(MAX_COUNT.period),
      ),
      compensateInUnit: v.boolean(),
      compensateUnits: v.boolean(),
      compensatePeriods: v.boolean(),
      weighByUnits: v.boolean(),
      examModeEnabled: v.boolean(),
      ccWeightPct: typedNumber(RANGE.percent),
      finalWeightPct: typedNumber(RANGE.percent),
      sharesByCoefficient: v.boolean(),
    }),
    v.check(
      ({ ccWeightPct, finalWeightPct }) =>
        restOfHundred(ccWeightPct) === finalWeightPct,
    ),
  );
  const year = {
    kind: v.literal("year"),
    ...named,
    scale: v.pipe(
      typedNumber(RANGE.scale),
      v.minValue(scale ? MIN_SCALE_LOWER_IS_BETTER : 0),
    ),
    createdAt: v.string(),
    rules,
    papers: listOf("paper", examItem),
    continuous: listOf("continuous", examItem),
  };
  return v.variant("type", [
    v.object({
      ...year,
      type: v.literal("university"),
      children: listOf("period", v.object({ ...period, children: units })),
    }),
    v.object({
      ...year,
      type: v.literal("secondary"),
      children: listOf("period", v.object({ ...period, children: subjects })),
    }),
  ]);
}

const lowerIsBetter = v.object({
  scale: v.number(),
  rules: v.object({ lowerIsBetter: v.literal(true) }),
});

// Kept, since each remembers what it has checked.
const schemas = new Map<number | null, v.GenericSchema<Profile>>();

export function isProfile(data: unknown): data is Profile {
  const worst = v.is(lowerIsBetter, data) ? data.scale : null;
  const schema = schemas.get(worst) ?? profileSchema(worst);
  schemas.set(worst, schema);
  return v.is(schema, data);
}
