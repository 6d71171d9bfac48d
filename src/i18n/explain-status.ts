// Puts the reason for a status into words.
import {
  bandStart,
  compare,
  exact,
  nearMiss,
  roundUnder,
  type ExamResult,
  type Exact,
  type NodeResult,
  type Shortfall,
  type StatusReason,
} from "@/engine";
import { branchLevel } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import type { Translator } from "./translator";

function lowest(causes: Shortfall[]): Shortfall {
  return causes.reduce((worst, cause) =>
    compare(cause.average, worst.average) < 0 ? cause : worst,
  );
}

function justUnder(
  { t, figure }: Translator,
  average: Exact,
  limit: number,
  mark = exact(limit),
): string | null {
  const near = nearMiss(average, mark);
  return near && t("why.justUnder", { limit, average: figure(near) });
}

function whyAverage(
  translator: Translator,
  rule: StatusReason["rule"],
  average: Exact | null,
  limit: number,
): string {
  const { t } = translator;
  if (average === null) return t("why.noGrades");
  if (rule === "reached") return t("why.reached", { limit });
  return (
    justUnder(translator, average, limit) ?? t("why.underThreshold", { limit })
  );
}

export function whyStatus(
  translator: Translator,
  { node, reason, tally, threshold, underFloor }: NodeResult,
  { type }: Profile,
): string {
  const { t, figure, average } = translator;
  if (!("causes" in reason)) {
    const [own] = underFloor;
    if (own) {
      return t("why.ownFloor", {
        average: figure(roundUnder(own.average, exact(own.limit))),
        limit: own.limit,
      });
    }
    return whyAverage(translator, reason.rule, tally.average, threshold);
  }
  const cause = lowest(reason.causes);
  // A child can fail on its own children, with an average that would pass.
  const isUnder = compare(cause.average, exact(cause.limit)) < 0;
  const params = {
    name: cause.node.name,
    average: isUnder
      ? figure(roundUnder(cause.average, exact(cause.limit)))
      : average(cause.average),
    limit: cause.limit,
    count: reason.causes.length - 1,
  };
  const alone = params.count === 0;

  if (reason.rule === "underFloor") {
    return t(alone ? "why.underFloor" : "why.underFloorSeveral", params);
  }
  if (reason.rule === "notOffset") {
    if (!alone) return t("why.notOffsetSeveral", params);
    return t(isUnder ? "why.notOffset" : "why.notOffsetFailed", params);
  }
  if (!isUnder)
    return t("why.offsetFailed", { name: params.name, limit: threshold });

  const level =
    node.kind === "year" || node.kind === "unit"
      ? node.kind
      : branchLevel("period", type);
  return t(
    alone ? `why.offset.${level}` : `why.offsetSeveral.${level}`,
    params,
  );
}

export function whyExam(
  translator: Translator,
  { reason, overall, bands }: ExamResult,
  { rules }: Profile,
): string {
  if (overall.average === null) return translator.t("exam.incomplete");
  const next = bands.find(({ reached }) => !reached);
  const near =
    next && justUnder(translator, overall.average, bandStart(next), next.from);
  if (reason.rule === "reached" && near) return near;
  return whyAverage(
    translator,
    reason.rule,
    overall.average,
    rules.passThreshold,
  );
}

/** For a row whose figure would seem to contradict its status: "Just under 10 (9.996)". */
export function nearMissNote(
  translator: Translator,
  { tally, threshold }: NodeResult,
): string[] {
  const near = tally.average && justUnder(translator, tally.average, threshold);
  return near ? [near] : [];
}
