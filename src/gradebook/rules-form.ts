import {
  hasOwnList,
  isWorse,
  scaleOf,
  totalWeight,
  type Scale,
} from "@/engine";
import type { Profile, RuleSet, Thresholds } from "@/types/gradebook";
import {
  followScale,
  hasGrades,
  misfit,
  setGrading,
  unitThresholds,
} from "./change-of-scale";
import {
  RANGE,
  invalid,
  isGrade,
  isPassThreshold,
  noWorseThan,
  optionalNumber,
  readForm,
  requiredNumber,
  valid,
  type Check,
  type Form,
} from "./fields";
import type { ProfileEdit } from "./profile-edits";
import {
  draftScale,
  readScale,
  thresholdText,
  type RulesDraft,
} from "./rules-draft";

export type RulesFields = RuleSet & { scale: number; keepsNumbers: boolean };

/** The two percentages are out of sight unless they count. */
export function showsShares(draft: RulesDraft, profile: Profile): boolean {
  return (
    draft.examModeEnabled && !(draft.sharesByCoefficient && hasOwnList(profile))
  );
}

function readShares(draft: RulesDraft) {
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
  const { rules } = profile;
  const scale = draftScale(draft);
  const text = (key: keyof Thresholds) => thresholdText(draft[key], scale);
  const units = unitThresholds(profile, scale);
  const lost = units.find(
    ({ after }) => after !== null && isPassThreshold(scale)(after) !== null,
  );
  const unfit = misfit(profile, scale, draft.keepsNumbers);
  const passThreshold = requiredNumber(text("passThreshold"), [
    isPassThreshold(scale),
  ]);
  const pass = passThreshold.ok ? passThreshold.value : null;
  const withinThresholds: Check = (floor) => {
    if (pass !== null && isWorse(scale, pass, floor)) {
      return { code: "overThreshold", limit: pass };
    }
    for (const { name, after: limit } of units) {
      if (limit === null || !isWorse(scale, limit, floor)) continue;
      return { code: "overUnitThreshold", name, limit };
    }
    return null;
  };

  // A field that is out of sight keeps its saved value, and never blocks a save.
  return readForm({
    scale: lost
      ? invalid({ code: "unitThresholdLost", name: lost.name })
      : readScale(draft),
    keepsNumbers: valid(draft.keepsNumbers),
    // With no grades, the choice of what becomes of them is not offered.
    ...(unfit && {
      [hasGrades(profile) ? "keepsNumbers" : "scale"]: invalid(unfit),
    }),
    passThreshold,
    floorGrade: optionalNumber(text("floorGrade"), [
      isGrade(scale),
      withinThresholds,
    ]),
    target: optionalNumber(text("target"), isTarget(scale, pass)),
    finalFloor: draft.examModeEnabled
      ? optionalNumber(text("finalFloor"), [isGrade(scale)])
      : valid(hiddenFinalFloor(profile, scale)),
    ...(showsShares(draft, profile)
      ? readShares(draft)
      : {
          ccWeightPct: valid(rules.ccWeightPct),
          finalWeightPct: valid(rules.finalWeightPct),
        }),
    lowerIsBetter: valid(draft.lowerIsBetter),
    bands: valid(draft.bands),
    usualPeriods: valid(draft.usualPeriods),
    compensateInUnit: valid(draft.compensateInUnit),
    compensateUnits: valid(draft.compensateUnits),
    compensatePeriods: valid(draft.compensatePeriods),
    weighByUnits: valid(draft.weighByUnits),
    examModeEnabled: valid(draft.examModeEnabled),
    sharesByCoefficient: valid(draft.sharesByCoefficient),
  });
}

function hiddenFinalFloor(profile: Profile, scale: Scale): number | null {
  const floor = followScale(profile.rules.finalFloor, scaleOf(profile), scale);
  return floor !== null && isGrade(scale)(floor) === null ? floor : null;
}

export function setRules({
  scale,
  keepsNumbers,
  ...rules
}: RulesFields): ProfileEdit {
  return setGrading({ scale, rules }, keepsNumbers);
}

/** The profile under a draft: itself if nothing differs, and null if the draft has a problem. */
export function underDraft(
  profile: Profile,
  draft: RulesDraft,
): Profile | null {
  const form = readRulesDraft(draft, profile);
  return form.ok ? setRules(form.value)(profile) : null;
}

export function readTarget(
  draft: { target: string },
  profile: Profile,
): Form<Pick<RuleSet, "target">> {
  return readForm({
    target: optionalNumber(
      draft.target,
      isTarget(scaleOf(profile), profile.rules.passThreshold),
    ),
  });
}

function isTarget(scale: Scale, pass: number | null): Check[] {
  return [isGrade(scale), noWorseThan(scale, pass, "underThreshold")];
}
