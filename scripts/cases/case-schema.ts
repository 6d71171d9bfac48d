// The form of one line of a case file.
import * as v from "valibot";
import { BAND_SETS } from "@/engine";

const amount = v.pipe(v.number(), v.minValue(0));
const positive = v.pipe(v.number(), v.minValue(0.000001));
const optionalAmount = v.nullish(amount, null);
const flag = v.nullish(v.boolean(), false);

/** The app leaves these out where they are unset. */
function unset<Output>(schema: v.GenericSchema<unknown, Output>) {
  return v.pipe(
    v.nullish(schema, null),
    v.transform((value) => value ?? undefined),
  );
}

const sitting = { realGrade: optionalAmount, imaginedGrade: optionalAmount };
const resit = unset(v.object({ ...sitting, forYear: flag }));
const grades = { ...sitting, maxScore: positive, resit, excluded: flag };

const assessments = v.array(
  v.object({ ...grades, weight: positive, minimum: unset(amount) }),
);

const subject = v.object({
  id: v.string(),
  name: v.nullish(v.string()),
  coefficient: positive,
  weightMode: v.picklist(["percent", "coef"]),
  assessments,
  groups: v.nullish(
    v.array(v.object({ weight: positive, assessments, excluded: flag })),
    [],
  ),
  isOption: flag,
  validated: flag,
  resit,
  excluded: flag,
  credits: unset(positive),
});

const unit = v.object({
  id: v.string(),
  ects: positive,
  coefficient: unset(positive),
  excluded: flag,
  validated: flag,
  passThreshold: optionalAmount,
  subjects: v.array(subject),
});

const period = v.object({
  id: v.string(),
  weight: positive,
  excluded: flag,
  running: flag,
  units: v.optional(v.array(unit)),
  subjects: v.optional(v.array(subject)),
});

const examItems = v.nullish(
  v.array(v.object({ ...grades, coefficient: positive })),
  [],
);

export const yearCase = v.object({
  type: v.picklist(["university", "secondary"]),
  scale: positive,
  lowerIsBetter: flag,
  bands: v.nullish(v.picklist(BAND_SETS)),
  showImagined: v.boolean(),
  rules: v.object({
    passThreshold: amount,
    floorGrade: optionalAmount,
    target: optionalAmount,
    finalFloor: optionalAmount,
    resitFrom: optionalAmount,
    allowedFails: optionalAmount,
    resitUpTo: optionalAmount,
    creditsToMoveUp: optionalAmount,
    usualPeriods: optionalAmount,
    resitKeepsLatest: flag,
    resitCapped: flag,
    continuousByYearly: flag,
    weighByUnits: flag,
    sharesByCoefficient: flag,
    compensateInUnit: v.boolean(),
    compensateUnits: v.boolean(),
    compensatePeriods: v.boolean(),
    examModeEnabled: v.boolean(),
    ccWeightPct: amount,
    finalWeightPct: amount,
  }),
  periods: v.array(period),
  finalExam: examItems,
  continuous: examItems,
});

export type CaseSubject = v.InferOutput<typeof subject>;
export type CaseUnit = v.InferOutput<typeof unit>;
export type CasePeriod = v.InferOutput<typeof period>;
export type CaseExamItem = v.InferOutput<typeof examItems>[number];
export type YearCase = v.InferOutput<typeof yearCase>;
