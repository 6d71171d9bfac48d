// Why a level has its status.
import { isReach, type AllOf, type Condition, type Reach } from "../conditions";
import { compare } from "../exact";
import type { ExamResult } from "../exam";
import { reprieveOf, type Reprieve } from "../reprieve";
import type { Evaluation, Verdict } from "../result";
import { nearMiss, round } from "../rounding";
import type { Scale } from "../scale";
import { isBarrier, isPass } from "../verdict";
import { causeOf } from "./naming";
import type { Remark } from "./remark";

type NamingCode = Extract<Remark, { causes: unknown }>["code"];

/** How many causes a card names, and how many "Why?" does. Those that let a pupil through are all named. */
const MOST_NAMED = { brief: 2, full: 10, excusing: 5 };

interface Telling {
  verdict: Verdict;
  evaluation: Evaluation;
  isBrief: boolean;
}

/** The worst first. */
function naming(
  code: NamingCode,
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
  condition: Condition | undefined,
  scale: Scale,
): Remark[] {
  if (!condition?.tally.average || !isReach(condition)) return [];
  const average = nearMiss(condition.tally.average, condition.points, scale);
  return average
    ? [{ code: "justUnder", average, limit: condition.limit }]
    : [];
}

function aboutMembers(condition: AllOf, telling: Telling): Remark {
  const { rule, isExcused, allowed, owner } = condition;
  const isOverYear = rule === "subjects" && owner.kind === "year";
  let code: NamingCode = isOverYear ? "missed.yearly" : "missed.alone";
  if (isExcused)
    code = rule === "subjects" ? "excused.allowed" : "excused.offset";
  else if (rule === "subjects" && allowed > 0) code = "missed.tooMany";
  return naming(code, missedIn(condition), allowed, telling);
}

function aboutCondition(condition: Condition, telling: Telling): Remark[] {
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

function aboutReprieve(reprieve: Reprieve, telling: Telling): Remark | null {
  switch (reprieve.rule) {
    case "creditsToMoveUp":
      return {
        code: "debts",
        earned: reprieve.credits.earned,
        limit: reprieve.limit,
      };
    case "resitUpTo":
      return naming(
        "excused.resits",
        reprieve.subjects.map(({ pass }) => pass),
        0,
        telling,
      );
    case "resitFrom":
      return (
        reprieve.points && {
          code: "points",
          points: round(reprieve.points, "up"),
        }
      );
  }
}

/** Every rule that bears on its status, and first the one that decides it. Brief, that one alone, if the figure does not say it. */
export function reasonsFor(
  verdict: Verdict | ExamResult,
  evaluation: Evaluation,
  isBrief: boolean,
): Remark[] {
  const { pass, status } = verdict;
  if (status === "incomplete")
    return "bands" in verdict ? [{ code: "sideMissing" }] : [];
  const telling = { verdict, evaluation, isBrief };
  const reprieve = reprieveOf(verdict, evaluation);
  const reprieved = reprieve && aboutReprieve(reprieve, telling);
  const bearing = pass.members.filter((condition) =>
    isPass(status)
      ? !isReach(condition) && condition.isExcused
      : condition.isMissed,
  );
  const ordered = [
    ...bearing.filter(isBarrier),
    ...bearing.filter((each) => !isBarrier(each)),
  ];
  const ownFloor =
    "floors" in verdict && verdict.pass.owner.kind === "subject"
      ? (verdict.floors as Reach | null)
      : null;
  const remarks: Remark[] = [
    ...(reprieved ? [reprieved] : []),
    ...(ownFloor?.isMissed && status === "failed"
      ? [{ code: "missed.ownFloor" as const, limit: ownFloor.limit }]
      : []),
    ...ordered
      .slice(0, isBrief ? 1 : undefined)
      .flatMap((condition) => aboutCondition(condition, telling)),
  ];
  if ("bands" in verdict && isPass(status)) {
    const next = verdict.bands.find(({ isReached }) => !isReached);
    remarks.push(...justUnder(next?.pass.members[0], evaluation.scale));
  }
  return isBrief ? remarks.slice(0, 1) : remarks;
}

/** The condition that sets what it needs, unless that is its own average. */
export function hardestCondition(
  verdict: Verdict,
  evaluation: Evaluation,
): Remark[] {
  let condition: Condition | null = verdict.pass;
  while (condition && !isReach(condition)) condition = condition.setBy;
  const isAsking =
    verdict.outlook === "open" || verdict.outlook === "unreachable";
  if (!condition || !isAsking || condition.rule === "target") return [];
  const { rule, owner, limit } = condition;
  if (rule === "finalFloor") return [{ code: "must.finalFloor", limit }];
  if (rule !== "minimum" && owner === verdict.pass.owner) return [];
  const { path } = causeOf(condition, verdict, evaluation);
  const isYearly = rule === "threshold" && owner.kind === "yearly";
  return [
    {
      code: `must.${isYearly ? "yearly" : rule}`,
      causes: [{ path, average: null }],
      others: 0,
      limit,
    },
  ];
}
