// Puts the engine's reasons into words.
import {
  bandStart,
  compare,
  exact,
  nearMiss,
  neededMark,
  parentNeedsMore,
  roundNeeded,
  roundUnder,
  type Bound,
  type ExamResult,
  type Exact,
  type NodeResult,
  type Priority,
  type Shortfall,
  type StatusReason,
  type Tally,
} from "@/engine";
import type { Profile } from "@/types/gradebook";
import type { Translator } from "./translator";

function lowest(causes: Shortfall[]): Shortfall {
  return causes.reduce((worst, cause) =>
    compare(cause.average, worst.average) < 0 ? cause : worst,
  );
}

function whyAverage(
  { t, figure }: Translator,
  rule: StatusReason["rule"],
  average: Exact | null,
  limit: number,
): string {
  if (average === null) return t("why.noGrades");
  if (rule === "reached") return t("why.reached", { limit });
  const near = nearMiss(average, exact(limit));
  return near
    ? t("why.justUnder", { limit, average: figure(near) })
    : t("why.underThreshold", { limit });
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
  const period = type === "university" ? "semester" : "term";
  const level =
    node.kind === "year" || node.kind === "unit" ? node.kind : period;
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
  const { t, figure } = translator;
  if (overall.average === null) return t("exam.incomplete");
  const next = bands.find(({ reached }) => !reached);
  const near = next && nearMiss(overall.average, next.from);
  if (reason.rule === "reached" && near) {
    return t("why.justUnder", {
      limit: bandStart(next),
      average: figure(near),
    });
  }
  return whyAverage(
    translator,
    reason.rule,
    overall.average,
    rules.passThreshold,
  );
}

/** The needed average as a mark on the one thing left, if there is only one. */
export function markOnLast(
  { t, figure, outOf }: Translator,
  needed: Exact,
  { onlyLeft }: Tally,
  scale: number,
): string[] {
  if (!onlyLeft) return [];
  const { name, maxScore } = onlyLeft;
  const mark = outOf(figure(neededMark(needed, scale, maxScore)), maxScore);
  return [t("need.lastMark", { mark, name })];
}

function needReason(
  { t }: Translator,
  { rule, node, limit, mark }: Bound,
  result: NodeResult,
): string[] {
  if (node === result.node) return [];
  const params = { name: node.name, limit };
  if (rule === "floor") {
    return [t(mark ? "need.floor" : "need.floorMissed", params)];
  }
  return [t(mark ? "need.child" : "need.childMissed", params)];
}

/** What is still needed: a headline, and the sentences under it. Null when nothing is left. */
export function whatIsNeeded(
  translator: Translator,
  result: NodeResult,
  scale: number,
): { headline: string; details: string[] } | null {
  const { t, figure } = translator;
  const { outlook, need, tally } = result;
  if (outlook === "final" || need === null) return null;
  if (outlook === "secured")
    return { headline: t("need.secured"), details: [] };
  const details = needReason(translator, need, result);
  if (need.mark === null) return { headline: t("need.impossible"), details };
  const needed = figure(roundNeeded(need.mark));
  return outlook === "unreachable"
    ? { headline: t("need.unreachable", { needed }), details }
    : {
        headline: t("need.open", { needed }),
        details: [
          ...markOnLast(translator, need.mark, tally, scale),
          ...details,
        ],
      };
}

/** What a subject's unit or term needs, where that is more than the subject's own figure. */
export function parentNote(
  { t, figure }: Translator,
  family: Pick<Priority, "result" | "parent">,
): string[] {
  if (!parentNeedsMore(family)) return [];
  const { result, parent } = family;
  const level = parent.node.kind === "unit" ? "unit" : "term";
  if (!parent.need?.mark) return [t(`note.parentOutOfReach.${level}`)];
  const needed = figure(roundNeeded(parent.need.mark));
  if (parent.outlook === "unreachable") {
    return [t(`note.parentWouldNeed.${level}`, { needed })];
  }
  return [
    result.outlook === "secured"
      ? t(`note.securedButParent.${level}`, { needed })
      : t(`note.parentNeeds.${level}`, { needed }),
  ];
}
