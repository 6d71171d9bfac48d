import { rescale, totalWeight } from "@/engine";
import type { Profile, RuleSet } from "@/types/gradebook";
import {
  RANGE,
  aboveZero,
  atMost,
  invalid,
  optionalNumber,
  readForm,
  requiredNumber,
  valid,
  type Check,
  type Field,
  type Form,
} from "./fields";
import { descendants } from "./tree";

export interface RulesFields extends RuleSet {
  scale: number;
}

export type RulesDraft = {
  [Key in keyof RulesFields]: RulesFields[Key] extends boolean
    ? boolean
    : string;
};

export interface UnitThreshold {
  id: string;
  name: string;
  before: number;
  after: number;
}

/** The units' own thresholds, as they are and as they would be on another scale. */
export function unitThresholds(
  profile: Profile,
  scale: number,
): UnitThreshold[] {
  return descendants(profile).flatMap((node) => {
    if (node.kind !== "unit" || node.passThreshold === null) return [];
    const { id, name, passThreshold: before } = node;
    return { id, name, before, after: rescale(before, profile.scale, scale) };
  });
}

export function readScale(text: string): Field<number> {
  return requiredNumber(text, RANGE.scale);
}

function readExamWeights(draft: RulesDraft, saved: RuleSet) {
  // Hidden fields must not block a save.
  if (!draft.examModeEnabled) {
    return {
      ccWeightPct: valid(saved.ccWeightPct),
      finalWeightPct: valid(saved.finalWeightPct),
    };
  }
  const ccWeightPct = requiredNumber(draft.ccWeightPct, RANGE.percent);
  const addsUp: Check = (weight) => {
    if (!ccWeightPct.ok) return null;
    const total = totalWeight([{ weight: ccWeightPct.value }, { weight }]);
    return total === 100 ? null : { code: "percentSum", total };
  };
  return {
    ccWeightPct,
    finalWeightPct: requiredNumber(draft.finalWeightPct, [
      ...RANGE.percent,
      addsUp,
    ]),
  };
}

export function readRulesDraft(
  draft: RulesDraft,
  profile: Profile,
): Form<RulesFields> {
  const scale = readScale(draft.scale);
  const units = scale.ok ? unitThresholds(profile, scale.value) : [];
  const lost = units.find(({ after }) => after === 0);
  const passThreshold = requiredNumber(draft.passThreshold, [
    aboveZero,
    ...(scale.ok ? [atMost(scale.value, "overScale")] : []),
  ]);
  const underUnitThresholds: Check = (floor) => {
    const [lowest] = [...units].sort((a, b) => a.after - b.after);
    return lowest && floor > lowest.after
      ? { code: "overUnitThreshold", name: lowest.name, limit: lowest.after }
      : null;
  };
  return readForm({
    scale: lost
      ? invalid({ code: "unitThresholdLost", name: lost.name })
      : scale,
    passThreshold,
    floorGrade: optionalNumber(draft.floorGrade, [
      ...(passThreshold.ok
        ? [atMost(passThreshold.value, "overThreshold")]
        : []),
      underUnitThresholds,
    ]),
    compensateInUnit: valid(draft.compensateInUnit),
    compensateUnits: valid(draft.compensateUnits),
    compensatePeriods: valid(draft.compensatePeriods),
    examModeEnabled: valid(draft.examModeEnabled),
    ...readExamWeights(draft, profile.rules),
  });
}
