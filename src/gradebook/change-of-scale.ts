// All that a change of scale or of system does: to the rules, to units' own pass marks, and to maxima.
import { MIN_SCALE_LOWER_IS_BETTER } from "@/constants/limits";
import type { System } from "@/constants/systems";
import { isWorse, scaleOf, systemOf, type Scale } from "@/engine";
import type { Profile, RuleSet, Thresholds } from "@/types/gradebook";
import { presetRules } from "./diplomas";
import {
  RANGE,
  atLeast,
  invalid,
  isGrade,
  isPassThreshold,
  requiredNumber,
  valid,
} from "./fields";
import { checked, type Overhaul } from "./overhaul";
import { ownThresholds } from "./rules-form";
import { changeSittings } from "./sitting-edits";
import { hasGrades, sittingsIn } from "./sittings";
import { follow } from "./systems";
import { changeAll, patched } from "./tree";

/** A ready-made system, or the present one on another scale. */
export type ScaleChoice = System | number;

export function scaleChosen(choice: ScaleChoice, { rules }: Profile): Scale {
  return scaleOf(
    typeof choice === "number" ? { scale: choice, rules } : choice,
  );
}

export function readScale(text: string, lowerIsBetter: boolean) {
  const least = lowerIsBetter ? [atLeast(MIN_SCALE_LOWER_IS_BETTER)] : [];
  return requiredNumber(text, [...least, ...RANGE.scale], true);
}

export function isSameScale(a: Scale, b: Scale): boolean {
  return a.max === b.max && a.lowerIsBetter === b.lowerIsBetter;
}

/** Grades cannot be converted to or from a scale where lower is better. */
export function canConvert(from: Scale, to: Scale): boolean {
  return !from.lowerIsBetter && !to.lowerIsBetter;
}

/** The rules that a system sets. Those of the profile's diploma in it stay the diploma's. */
function setBy(system: System, profile: Profile): Partial<RuleSet> {
  const preset = presetRules({ ...profile, system: system.id });
  const keys = Object.keys(system.rules) as (keyof RuleSet)[];
  return Object.fromEntries(keys.map((key) => [key, preset[key]]));
}

function withThresholds(
  profile: Profile,
  system: System | null,
  to: Scale,
  keepsNumbers: boolean,
): Profile {
  const from = scaleOf(profile);
  const preset = presetRules(profile);
  const given = system && setBy(system, profile);
  const isPass = (value: number) => isPassThreshold(to)(value) === null;

  function carry(key: keyof Thresholds, fits: (value: number) => boolean) {
    const value = profile.rules[key];
    const isTyped =
      value !== null &&
      value !== follow(preset[key], scaleOf(systemOf(profile)), from);
    if (isTyped && keepsNumbers && !isGrade(to)(value) && fits(value))
      return value;
    const set = given?.[key];
    // A system with no floor takes away the last system's, and leaves the student's own.
    return set === undefined || (set === null && isTyped)
      ? follow(value, from, to)
      : set;
  }

  const moved = changeAll(profile, (node) =>
    node.kind === "unit" &&
    !(keepsNumbers && node.passThreshold && isPass(node.passThreshold))
      ? patched(node, { passThreshold: follow(node.passThreshold, from, to) })
      : node,
  );
  const pass = carry("passThreshold", isPass) ?? preset.passThreshold;
  const passes = [pass, ...ownThresholds(moved).map(({ limit }) => limit)];
  const rules = {
    ...profile.rules,
    ...given,
    passThreshold: pass,
    floorGrade: carry(
      "floorGrade",
      (floor) => !passes.some((each) => isWorse(to, each, floor)),
    ),
    target: carry("target", (target) => !isWorse(to, target, pass)),
    finalFloor: carry("finalFloor", () => true),
    resitFrom: carry("resitFrom", () => true),
  };
  return {
    ...moved,
    system: system?.id ?? profile.system,
    scale: to.max,
    rules,
  };
}

/** Converting back to a scale forgets it, and those that came after it. */
function formerScalesOn(
  scale: number,
  { formerScales = [], scale: left }: Profile,
) {
  const all = [...formerScales, left];
  const kept = all.includes(scale) ? all.slice(0, all.indexOf(scale)) : all;
  return kept.length > 0 ? kept : undefined;
}

/** `keepsNumbers` is "My grades were already out of the new scale". */
export function changeScale(
  choice: ScaleChoice,
  keepsNumbers: boolean,
): Overhaul {
  return (profile) => {
    const system = typeof choice === "number" ? null : choice;
    const [from, to] = [scaleOf(profile), scaleChosen(choice, profile)];
    const staysOnScale = isSameScale(from, to);
    if (staysOnScale && (!system || system.id === profile.system))
      return valid(profile);

    const movesAll = !staysOnScale && !canConvert(from, to);
    const keeps = movesAll || (keepsNumbers && !staysOnScale);
    // With no grade to convert, what is still blank is to be graded on the new scale.
    const movesBlanks = !hasGrades(profile);
    const moved = new Set<string>();
    for (const located of sittingsIn(profile)) {
      const { id, maxScore, realGrade, imaginedGrade, minimum } =
        located.sitting;
      const isOnScale = maxScore === from.max;
      if (
        !movesAll &&
        !(isOnScale && (keeps || (movesBlanks && minimum === undefined)))
      )
        continue;
      const numbers = [realGrade, imaginedGrade, minimum].filter(
        (each) => typeof each === "number",
      );
      // Its numbers would mean something else: 5 out of 5 would become the worst grade.
      if (!isOnScale && numbers.length > 0)
        return invalid({ code: "ownMaximum", located, limit: maxScore });
      const grade = numbers.find(isGrade(to));
      if (grade !== undefined)
        return invalid({ code: "misfit", located, grade, limit: to.max });
      moved.add(id);
    }
    const rescaled = changeSittings(
      withThresholds(profile, system, to, keeps),
      (sitting) =>
        moved.has(sitting.id) ? { ...sitting, maxScore: to.max } : sitting,
    );
    const converts = !keeps && !movesBlanks;
    return checked(
      converts
        ? { ...rescaled, formerScales: formerScalesOn(to.max, profile) }
        : rescaled,
    );
  };
}
