// Puts the reason for a status into words.
import {
  missFigure,
  misses,
  nearMiss,
  compare,
  toPoints,
  type Exact,
  type NodeResult,
  type Shortfall,
} from "@/engine";
import { branchLevel } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import { minimumParams, pathTo, switchedOff } from "./naming";
import type { Translator } from "./translator";

function worst(causes: Shortfall[]): Shortfall {
  return causes.reduce((found, cause) =>
    compare(cause.average, found.average) < 0 ? cause : found,
  );
}

/** An average beside a limit, with enough decimals to show a miss. */
export function averageAgainst(
  { figure, average: spell, scale }: Translator,
  average: Exact,
  limit: number,
): string {
  return misses(average, limit, scale)
    ? figure(missFigure(average, toPoints(scale, limit), scale))
    : spell(average);
}

/** For a figure that would seem to contradict its status: "Just under 10 (9.996)". */
export function justUnder(
  { t, figure, scale }: Translator,
  average: Exact | null,
  limit: number,
  points = toPoints(scale, limit),
): string | null {
  const near = average && nearMiss(average, points, scale);
  return near && t("why.justUnder", { limit, average: figure(near) });
}

export function whyAverage(
  translator: Translator,
  average: Exact,
  limit: number,
): string {
  const { t, scale } = translator;
  if (!misses(average, limit, scale)) return t("why.reached", { limit });
  return (
    justUnder(translator, average, limit) ?? t("why.underThreshold", { limit })
  );
}

export function whyStatus(
  translator: Translator,
  result: NodeResult,
  profile: Profile,
): string[] {
  const { t, scale } = translator;
  const { node, reason, tally, threshold, underFloor } = result;
  if (tally.average === null) return [t("why.noGrades")];
  if (reason.rule === "underMinimum") {
    return [
      t("why.underMinimum", minimumParams(translator, reason.cause, result)),
    ];
  }
  if (!("causes" in reason)) {
    const [own] = underFloor;
    if (!own) return [whyAverage(translator, tally.average, threshold)];
    const average = averageAgainst(translator, own.average, own.limit);
    return [t("why.ownFloor", { average, limit: own.limit })];
  }

  const cause = worst(reason.causes);
  // A child can fail on its own children, with an average that would pass.
  const isUnder = misses(cause.average, cause.limit, scale);
  const params = {
    name:
      reason.rule === "underYearly"
        ? cause.node.name
        : pathTo(cause.node, result),
    average: averageAgainst(translator, cause.average, cause.limit),
    limit: cause.limit,
    count: reason.causes.length - 1,
  };
  const alone = params.count === 0;
  const off = switchedOff(translator, cause.node, profile);

  switch (reason.rule) {
    case "underFloor":
      return [t(alone ? "why.underFloor" : "why.underFloorSeveral", params)];
    case "underYearly":
      return [
        off,
        t(alone ? "why.underYearly" : "why.underYearlySeveral", params),
      ];
    case "notOffset":
      if (!alone) return [off, t("why.notOffsetSeveral", params)];
      return [
        off,
        t(isUnder ? "why.notOffset" : "why.notOffsetFailed", params),
      ];
    case "offset": {
      if (!isUnder) {
        return [t("why.offsetFailed", { name: params.name, limit: threshold })];
      }
      const level =
        node.kind === "year" || node.kind === "unit"
          ? node.kind
          : branchLevel("period", profile.type);
      return [
        t(alone ? `why.offset.${level}` : `why.offsetSeveral.${level}`, params),
      ];
    }
  }
}
