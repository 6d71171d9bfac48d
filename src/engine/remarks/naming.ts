// How a remark points at a node, a sitting or a level.
import type { Profile } from "@/types/gradebook";
import { isReach, type Condition, type Owner } from "../conditions";
import { isToAdd } from "../evaluate";
import { branchLevel } from "../level-names";
import { ancestorsOf } from "../levels";
import type { Need } from "../need";
import type { Evaluation, Goal } from "../result";
import { averageFigure, figureAgainst, neededFigure } from "../rounding";
import { countedIn } from "../sittings";
import { leftIn, onlyLeftIn, type Left } from "../tally";
import { isOnAverage } from "./on-average";
import type { Ask, Cause, LevelName, Name } from "./remark";

function nameOf(owner: Owner, profile: Profile): Name {
  const level = branchLevel("period", profile);
  return isToAdd(owner) ? { level, position: owner.position } : owner.name;
}

/** Seen from the year, a node follows its period, since names repeat. */
function pathTo(owner: Owner, from: Owner, evaluation: Evaluation): Name[] {
  const { profile } = evaluation;
  if (owner === from) return [];
  const isAmongPeriods =
    (from.kind === "year" || from.kind === "exam") &&
    profile.children.length > 1;
  const period =
    isAmongPeriods && "id" in owner
      ? ancestorsOf(owner.id, evaluation).slice(-2, -1)
      : [];
  return [...period.map(({ name }) => name), nameOf(owner, profile)];
}

export function causeOf(
  condition: Condition,
  from: Goal,
  evaluation: Evaluation,
): Cause {
  const { scale } = evaluation;
  const { average } = condition.tally;
  const path = pathTo(condition.owner, from.pass.owner, evaluation);
  const limit = [condition, ...condition.members].find(isReach);
  if (limit?.sitting)
    return { path: [...path, limit.sitting.name], average: null };
  return {
    path,
    average:
      average &&
      (limit
        ? figureAgainst(average, limit.points, scale)
        : averageFigure(average, scale)),
  };
}

export function levelName(
  { pass: { owner } }: Goal,
  { profile }: Evaluation,
): LevelName {
  const { kind } = owner;
  return kind === "year" || kind === "yearly" || kind === "exam"
    ? kind
    : { name: nameOf(owner, profile) };
}

/** A next test gives its coefficient when the subject's differ. */
function onOne({ kind, holder, weight }: Left): Ask["on"] {
  const differ =
    kind === "nextTest" &&
    countedIn(holder).some((each) => each.weight !== weight);
  return differ ? "weighedTest" : kind;
}

function onSeveral(pass: Condition, evaluation: Evaluation): Ask["on"] {
  const { owner, tally } = pass;
  const left = owner.kind === "subject" ? leftIn(tally) : [];
  const areNextTests =
    left.length === tally.leftCount &&
    left.every((each) => onOne(each) === "nextTest");
  if (areNextTests) return "nextTests";
  return isOnAverage(pass, evaluation) ? "average" : "each";
}

/** `need`, as a grade on what is left under a goal. Null where it has no figure. */
export function askOf(
  { pass }: Goal,
  evaluation: Evaluation,
  need: Need = pass.need,
): Ask | null {
  const { scale } = evaluation;
  const left = onlyLeftIn(pass.tally);
  const maxScore = left?.maxScore ?? scale.max;
  const grade = neededFigure(need, scale, maxScore);
  if (grade === null) return null;
  if (!left)
    return {
      grade,
      maxScore,
      on: onSeveral(pass, evaluation),
      path: [],
      weight: 0,
    };
  const { holder, name, weight, kind } = left;
  const path = [
    ...("name" in holder ? pathTo(holder, pass.owner, evaluation) : []),
    ...(name ? [name] : []),
  ];
  const on = kind === "overall" && path.length > 0 ? "assessment" : onOne(left);
  return { grade, maxScore, on, path, weight };
}
