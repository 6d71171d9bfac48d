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
  isGrade,
  isPassThreshold,
  type Check,
} from "@/gradebook";
import type {
  ExamList,
  Holder,
  Profile,
  ProfileType,
  Sitting,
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
  most: number,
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
    v.custom<Item[]>((input) => Array.isArray(input) && input.length <= most),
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
const listed = {
  ...named,
  weight,
  excluded: unset(v.union([v.boolean(), v.literal("atTermEnd")])),
};

const day = v.pipe(
  v.string(),
  v.isoDate(),
  // The pattern alone lets 31 February through.
  v.check((text) => Number(text.slice(-2)) <= 28 || !isNaN(+parseISO(text))),
);

function fitsItsMaximum({
  realGrade,
  imaginedGrade,
  minimum,
  maxScore,
}: Sitting): boolean {
  return [realGrade, imaginedGrade, minimum].every(
    (grade) => (grade ?? 0) <= maxScore,
  );
}

/** An overall grade stands alone, and a unit with subjects holds nothing itself. */
function isOfOnePiece(holder: Holder): boolean {
  const { assessments, groups, resit } = holder;
  if (holder.kind === "unit" && holder.children.length > 0)
    return assessments.length === 0 && !groups && !resit;
  return (
    assessments.every(({ name }) => name !== "") ||
    ("name" in holder && assessments.length === 1 && !groups)
  );
}

/** `worst` is the scale where lower is better, and else null. */
function profileSchema(
  worst: number | null,
): v.GenericSchema<unknown, Profile> {
  const scale = worst === null ? null : { max: worst, lowerIsBetter: true };
  const grade = v.nullable(typedNumber(scale ? [isGrade(scale)] : []));
  const pass = typedNumber([scale ? isPassThreshold(scale) : aboveZero]);

  const sitting = {
    ...listed,
    maxScore: scale ? v.literal(scale.max) : typedNumber(RANGE.maxScore),
    realGrade: grade,
    imaginedGrade: grade,
  };
  const resit = unset(
    v.pipe(
      v.object({
        ...sitting,
        name: v.literal(""),
        forYear: flag,
        isImagined: flag,
      }),
      v.check((each) => fitsItsMaximum(each)),
    ),
  );
  const assessment = v.pipe(
    v.object({
      ...sitting,
      date: unset(day),
      minimum: unset(grade.wrapped),
      groupId: v.optional(v.string()),
      isOral: v.optional(v.boolean()),
      resit,
    }),
    v.check((each) => fitsItsMaximum(each)),
  );
  const holding = {
    validated: flag,
    weightMode: v.picklist(["percent", "coef"]),
    // One more than a form allows, which the step to version 4 may add.
    assessments: listOf(MAX_COUNT.assessment + 1, assessment),
    groups: unset(
      v.pipe(listOf(MAX_COUNT.group, v.object(listed)), v.nonEmpty()),
    ),
    resit,
  };
  const examList = (kind: ExamList["kind"], most: number) =>
    v.pipe(
      v.object({
        kind: v.literal(kind),
        id: v.literal(kind),
        weightMode: v.literal("coef"),
        assessments: listOf(most, assessment),
      }),
      v.check((list) => isOfOnePiece(list)),
    );
  const subjects = listOf(
    MAX_COUNT.subject,
    v.pipe(
      v.object({
        kind: v.literal("subject"),
        ...listed,
        credits: v.optional(typedNumber(RANGE.credits)),
        isOption: flag,
        ...holding,
      }),
      v.check((subject) => isOfOnePiece(subject)),
    ),
  );
  const units = listOf(
    MAX_COUNT.unit,
    v.pipe(
      v.object({
        kind: v.literal("unit"),
        ...listed,
        coefficient: unset(weight),
        passThreshold: v.nullable(pass),
        ...holding,
        children: subjects,
      }),
      v.check((unit) => isOfOnePiece(unit)),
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
    formerScales: v.optional(v.array(typedNumber(RANGE.scale))),
    papers: examList("papers", MAX_COUNT.paper),
    continuous: examList("continuous", MAX_COUNT.continuous),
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
      children: listOf(
        MAX_COUNT.period,
        v.object({ ...period, children: units }),
      ),
    }),
    v.object({
      ...year,
      type: v.literal("secondary"),
      system: systemFor("secondary"),
      children: listOf(
        MAX_COUNT.period,
        v.object({ ...period, children: subjects }),
      ),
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
