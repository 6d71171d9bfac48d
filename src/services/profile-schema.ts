// What a stored profile must be, on the way in and on the way out.
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import { DIPLOMAS } from "@/constants/diplomas";
import {
  MAX_COUNT,
  MAX_SCORE,
  MIN_SCALE_LOWER_IS_BETTER,
} from "@/constants/limits";
import { SYSTEMS } from "@/constants/systems";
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
  isBare,
  isGrade,
  isPassThreshold,
  type Check,
  type Countable,
} from "@/gradebook";
import type {
  Assessment,
  Profile,
  ProfileType,
  Score,
} from "@/types/gradebook";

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

/** Snapshots never change, so a save checks only the nodes that its edit made. Throws on one that is wrong. */
function listOf<Item extends object>(
  kind: Countable,
  schema: v.GenericSchema<unknown, Item>,
) {
  const checked = new WeakSet<object>();
  function read(input: unknown): Item {
    if (checked.has(input as Item)) return input as Item;
    const output = v.parse(schema, input);
    checked.add(input as Item).add(output);
    return output;
  }
  return v.pipe(
    v.custom<Item[]>(
      (input) => Array.isArray(input) && input.length <= MAX_COUNT[kind],
    ),
    v.transform((items) => items.map(read)),
  );
}

const named = { id: v.string(), name: v.pipe(v.string(), v.check(fitsAsName)) };
const weight = typedNumber(RANGE.weight);
/** Read as a key that is undefined, since on Hermes a missing key is slow to look up. It is not written. */
function unset<Value>(schema: v.GenericSchema<unknown, Value>) {
  return v.optional(schema, () => undefined);
}

const flag = unset(v.boolean());
const listed = { ...named, weight, excluded: flag };

const day = v.pipe(
  v.string(),
  v.isoDate(),
  // The pattern alone lets 31 February through.
  v.check((text) => Number(text.slice(-2)) <= 28 || !isNaN(+parseISO(text))),
);

function fitsItsMaximum(score: Score & Partial<Assessment>): boolean {
  const { realGrade, imaginedGrade, minimum, resit, maxScore } = score;
  return [
    realGrade,
    imaginedGrade,
    minimum,
    resit?.realGrade,
    resit?.imaginedGrade,
  ].every((grade) => (grade ?? 0) <= maxScore);
}

/** `worst` is the scale where lower is better, and else null. */
function profileSchema(
  worst: number | null,
): v.GenericSchema<unknown, Profile> {
  const scale = worst === null ? null : { max: worst, lowerIsBetter: true };
  const grade = v.nullable(typedNumber(scale ? [isGrade(scale)] : []));
  const pass = typedNumber([scale ? isPassThreshold(scale) : aboveZero]);

  const sitting = { realGrade: grade, imaginedGrade: grade };
  const score = {
    maxScore: scale ? v.literal(scale.max) : typedNumber(RANGE.maxScore),
    ...sitting,
  };
  const item = { ...listed, ...score, resit: unset(v.object(sitting)) };
  const examItem = v.pipe(
    v.object(item),
    v.check((each) => fitsItsMaximum(each)),
  );
  const assessment = v.pipe(
    v.object({
      ...item,
      date: v.nullable(day),
      minimum: unset(grade.wrapped),
    }),
    v.check((each) => fitsItsMaximum(each)),
  );
  const whole = unset(
    v.pipe(
      v.object(score),
      v.check((each) => fitsItsMaximum(each)),
    ),
  );
  const subjects = listOf(
    "subject",
    v.pipe(
      v.object({
        kind: v.literal("subject"),
        ...listed,
        weightMode: v.picklist(["percent", "coef"]),
        credits: v.optional(typedNumber(RANGE.credits)),
        overall: whole,
        resit: whole,
        assessments: listOf("assessment", assessment),
      }),
      v.check((subject) => !subject.overall || isBare(subject)),
    ),
  );
  const units = listOf(
    "unit",
    v.pipe(
      v.object({
        kind: v.literal("unit"),
        ...listed,
        coefficient: unset(weight),
        passThreshold: v.nullable(pass),
        validated: flag,
        overall: whole,
        resit: whole,
        children: subjects,
      }),
      v.check((unit) => !(unit.overall ?? unit.resit) || isBare(unit)),
    ),
  );
  const period = { kind: v.literal("period"), ...listed, isOver: flag };

  const rules = v.pipe(
    v.object({
      passThreshold: pass,
      floorGrade: grade,
      target: grade,
      finalFloor: grade,
      resitFrom: grade,
      lowerIsBetter: v.boolean(),
      bands: v.picklist(scale ? (["none"] as const) : BAND_SETS),
      usualPeriods: typedNumber(RANGE.periods),
      compensateInUnit: v.boolean(),
      compensateUnits: v.boolean(),
      compensatePeriods: v.boolean(),
      weighByUnits: v.boolean(),
      resitKeepsLatest: v.boolean(),
      resitCapped: v.boolean(),
      allowedFails: v.nullable(typedNumber(RANGE.failedSubjects)),
      resitUpTo: v.nullable(typedNumber(RANGE.failedSubjects)),
      creditsToMoveUp: v.nullable(typedNumber(RANGE.creditsToMoveUp)),
      examModeEnabled: v.boolean(),
      ccWeightPct: typedNumber(RANGE.percent),
      finalWeightPct: typedNumber(RANGE.percent),
      sharesByCoefficient: v.boolean(),
      continuousByYearly: v.boolean(),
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
    diploma: v.optional(v.picklist(DIPLOMAS.map(({ id }) => id))),
    rules,
    papers: listOf("paper", examItem),
    continuous: listOf("continuous", examItem),
  };
  const systemFor = (type: ProfileType) =>
    v.picklist(
      SYSTEMS[type]
        .filter(({ rules }) => rules.lowerIsBetter === (scale !== null))
        .map(({ id }) => id),
    );
  return v.variant("type", [
    v.object({
      ...year,
      type: v.literal("university"),
      system: systemFor("university"),
      children: listOf("period", v.object({ ...period, children: units })),
    }),
    v.object({
      ...year,
      type: v.literal("secondary"),
      system: systemFor("secondary"),
      children: listOf("period", v.object({ ...period, children: subjects })),
    }),
  ]);
}

const lowerIsBetter = v.object({
  scale: v.number(),
  rules: v.object({ lowerIsBetter: v.literal(true) }),
});

// Kept, since each remembers what it has checked.
const schemas = new Map<number | null, v.GenericSchema<unknown, Profile>>();

/** The profile without any key that it should not have. Throws if it is not one. */
export function parseProfile(data: unknown): Profile {
  const worst = v.is(lowerIsBetter, data) ? data.scale : null;
  const schema = schemas.get(worst) ?? profileSchema(worst);
  schemas.set(worst, schema);
  return v.parse(schema, data);
}
