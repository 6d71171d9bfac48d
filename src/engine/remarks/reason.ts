// Why a level has its status.
import {
  isBarrier,
  isReach,
  type AllOf,
  type Condition,
  type Reach,
} from "../conditions";
import { compare } from "../exact";
import type { Evaluation, Verdict } from "../result";
import { nearMiss, round } from "../rounding";
import type { Scale } from "../scale";
import { isPass } from "../verdict";
import { causeOf } from "./naming";
import type { Remark, RemarkCode } from "./remark";

/** How many causes a card names, and how many "Why?" does. Those that let a pupil through are all named. */
const MOST_NAMED = { brief: 2, full: 10, excusing: 5 };

interface Telling {
  verdict: Verdict;
  evaluation: Evaluation;
  isBrief: boolean;
}

/** The worst first. */
function naming(
  code: RemarkCode,
  conditions: readonly Condition[],
  limit: number,
  { verdict, evaluation, isBrief }: Telling,
): Remark {
  const isExcusing = code === "excused.allowed" || code === "excused.resits";
  const most = MOST_NAMED[isExcusing ? "excusing" : isBrief ? "brief" : "full"];
  const named = [...conditions]
    .sort(({ tally: a }, { tally: b }) =>
      a.average && b.average ? compare(a.average, b.average) : 0,
    )
    .slice(0, most)
    .map((condition) => causeOf(condition, verdict, evaluation));
  // A card has no room for two names after their periods, and a count of the others.
  const isCrowded =
    isBrief && conditions.length > most && named[0]!.path.length > 1;
  const causes = isCrowded ? named.slice(0, 1) : named;
  return {
    code,
    causes:
      isBrief && causes.length > 1
        ? causes.map(({ path }) => ({ path, average: null }))
        : causes,
    others: conditions.length - causes.length,
    limit,
  };
}

const missedIn = ({ members }: Condition) =>
  members.filter(({ isMissed }) => isMissed);

function missedLimits(condition: Condition): Reach[] {
  return isReach(condition)
    ? [condition]
    : missedIn(condition).flatMap(missedLimits);
}

/** For an average that is shown as reaching a limit that it misses. */
export function justUnder(
  condition: Reach | null | undefined,
  scale: Scale,
): Remark[] {
  if (!condition?.tally.average) return [];
  const figure = nearMiss(condition.tally.average, condition.points, scale);
  return figure ? [{ code: "justUnder", figure, limit: condition.limit }] : [];
}

function aboutMembers(condition: AllOf, telling: Telling): Remark {
  const { rule, isExcused, allowed, owner } = condition;
  const isOverYear = rule === "subjects" && owner.kind === "year";
  let code: RemarkCode = isOverYear ? "missed.yearly" : "missed.alone";
  if (isExcused)
    code = rule === "subjects" ? "excused.allowed" : "excused.offset";
  else if (rule === "subjects" && allowed > 0) code = "missed.tooMany";
  return naming(code, missedIn(condition), allowed, telling);
}

/** For one that is missed, or that excuses a member. */
export function aboutCondition(
  condition: Condition,
  telling: Telling,
): Remark[] {
  if (isReach(condition)) {
    return condition.rule === "finalFloor"
      ? [{ code: "missed.finalFloor", limit: condition.limit }]
      : justUnder(condition, telling.evaluation.scale);
  }
  if (!isBarrier(condition)) return [aboutMembers(condition, telling)];
  const missed = missedLimits(condition);
  const { limit, owner } = missed[0]!;
  if (condition.rule === "minimums") {
    // Each has a minimum of its own, so one remark can give only one.
    const named = telling.isBrief
      ? missed.slice(0, 1)
      : missed.slice(0, MOST_NAMED.full);
    return named.map((each) =>
      naming("missed.minimum", [each], each.limit, telling),
    );
  }
  return owner === telling.verdict.pass.owner
    ? [{ code: "missed.ownFloor", limit }]
    : [naming("missed.floor", missed, limit, telling)];
}

/** What bears on its badge besides its own conditions: a reprieve, or a floor that it makes the levels above miss. */
export function aboutBadge(telling: Telling): Remark[] {
  const { verdict } = telling;
  const { reprieve } = verdict;
  switch (reprieve?.rule) {
    case "creditsToMoveUp":
      return [{ code: "hasCredits", limit: reprieve.limit }];
    case "resitUpTo":
      return [
        naming(
          "excused.resits",
          reprieve.subjects.map(({ pass }) => pass),
          0,
          telling,
        ),
      ];
    case "resitFrom":
      return [{ code: "points", limit: Number(round(reprieve.points, "up")) }];
  }
  const floor =
    verdict.kind === "subject" && verdict.status === "failed" && verdict.floors;
  return floor && isReach(floor) && floor.isMissed
    ? [{ code: "missed.ownFloor", limit: floor.limit }]
    : [];
}

/** The one rule that decides its badge, where the figure does not say it. */
export function mainReason(verdict: Verdict, evaluation: Evaluation): Remark[] {
  if (verdict.status === "incomplete")
    return verdict.kind === "exam" ? [{ code: "sideMissing" }] : [];
  const telling = { verdict, evaluation, isBrief: true };
  const bearing = verdict.pass.members.filter((condition) =>
    isPass(verdict)
      ? !isReach(condition) && condition.isExcused
      : condition.isMissed,
  );
  const deciding = bearing.find(isBarrier) ?? bearing[0];
  const nextBand =
    verdict.kind === "exam"
      ? verdict.bands.find(({ isReached }) => !isReached)
      : undefined;
  return [
    ...aboutBadge(telling),
    ...(deciding ? aboutCondition(deciding, telling) : []),
    ...justUnder(nextBand?.own, evaluation.scale),
  ].slice(0, 1);
}

/** The condition that sets what it needs, unless that is its own average. */
export function hardestCondition(
  verdict: Verdict,
  evaluation: Evaluation,
): Remark[] {
  let condition: Condition | null = verdict.pass;
  let isMust = true;
  while (condition && !isReach(condition)) {
    // Where some may fail, another could pass instead.
    isMust &&= condition.allowed === 0;
    condition = condition.setBy;
  }
  const isAsking =
    verdict.outlook === "open" || verdict.outlook === "unreachable";
  if (!condition || !isAsking || condition.rule === "target") return [];
  // Of several that may fail, one with no grade is no harder than the next.
  if (!isMust && !condition.tally.average) return [];
  const { rule, owner, limit } = condition;
  if (rule === "finalFloor") return [{ code: "must.finalFloor", limit }];
  if (rule !== "minimum" && owner === verdict.pass.owner) return [];
  const { path } = causeOf(condition, verdict, evaluation);
  const isYearly = rule === "threshold" && owner.kind === "yearly";
  return [
    {
      code: isMust ? `must.${isYearly ? "yearly" : rule}` : "setBy",
      causes: [{ path, average: null }],
      limit,
    },
  ];
}
