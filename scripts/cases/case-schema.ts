// The form of one line of a case file.
import * as v from "valibot";

const amount = v.pipe(v.number(), v.minValue(0));
const positive = v.pipe(v.number(), v.minValue(0.000001));
const optionalAmount = v.nullish(amount, null);

const grades = {
  maxScore: positive,
  realGrade: optionalAmount,
  imaginedGrade: optionalAmount,
};

const subject = v.object({
  id: v.string(),
  coefficient: positive,
  weightMode: v.picklist(["percent", "coef"]),
  assessments: v.array(v.object({ ...grades, weight: positive })),
});

const unit = v.object({
  id: v.string(),
  ects: positive,
  passThreshold: optionalAmount,
  subjects: v.array(subject),
});

const period = v.object({
  id: v.string(),
  weight: positive,
  units: v.optional(v.array(unit)),
  subjects: v.optional(v.array(subject)),
});

export const yearCase = v.object({
  type: v.picklist(["university", "secondary"]),
  scale: positive,
  showImagined: v.boolean(),
  rules: v.object({
    passThreshold: amount,
    floorGrade: optionalAmount,
    compensateInUnit: v.boolean(),
    compensateUnits: v.boolean(),
    compensatePeriods: v.boolean(),
    examModeEnabled: v.boolean(),
    ccWeightPct: amount,
    finalWeightPct: amount,
  }),
  periods: v.array(period),
  finalExam: v.optional(
    v.array(v.object({ ...grades, coefficient: positive })),
    [],
  ),
});

export type CaseSubject = v.InferOutput<typeof subject>;
export type CaseUnit = v.InferOutput<typeof unit>;
export type CasePeriod = v.InferOutput<typeof period>;
export type YearCase = v.InferOutput<typeof yearCase>;
