// Puts together all that a card or a row says of what is ahead.
import {
  caveatsOf,
  type Caveats,
  type Evaluation,
  type NodeResult,
} from "@/engine";
import {
  needReason,
  passNeed,
  periodsSoFar,
  targetNeed,
} from "./explain-needed";
import { whyStatus } from "./explain-status";
import type { Translator } from "./translator";

export interface Needed {
  /** The first is the headline. None when there is nothing to say. */
  lines: string[];
  /** Whether they rest on an imagined grade, here or in a level that they quote. */
  simulated: boolean;
}

function aboveNote(
  translator: Translator,
  result: NodeResult,
  parent: NodeResult | undefined,
  { level, outlook, needed: points }: NonNullable<Caveats["above"]>,
): string {
  const { t } = translator;
  const needed = translator.needed(points);
  const isSecured = result.outlook === "secured";
  const noun = level.node.kind === "unit" ? "unit" : "term";
  // The figure is the unit's only if nothing else asks more of that unit.
  const isWholeNeed = level.need?.node === level.node;
  if (needed === null || outlook === "unreachable") {
    return needed !== null && isWholeNeed
      ? t(`note.parentWouldNeed.${noun}`, { needed })
      : t(`note.parentOutOfReach.${noun}`);
  }
  if (level === parent && result.node.kind === "subject" && isWholeNeed) {
    return isSecured
      ? t(`note.securedButParent.${noun}`, { needed })
      : t(`note.parentNeeds.${noun}`, { needed });
  }
  if (level.node.kind === "year") {
    return t(isSecured ? "note.securedButYear" : "note.yearNeeds", { needed });
  }
  const params = { name: level.node.name, needed };
  return t(isSecured ? "note.securedButAbove" : "note.aboveNeeds", params);
}

function yearlyNote(
  translator: Translator,
  { outlook, needed: points }: NonNullable<Caveats["yearly"]>,
  { year }: Evaluation,
): string {
  const { t } = translator;
  const needed = translator.needed(points);
  if (outlook === "open" && needed) return t("note.yearlyNeeds", { needed });
  const periods = periodsSoFar(translator, year);
  return periods
    ? t("note.yearlyShortSoFar", { periods })
    : t("note.yearlyOutOfReach");
}

function targetNote(
  { t, needed }: Translator,
  demand: Caveats["aboveForTarget"],
): string[] {
  if (!demand) return [];
  const { name } = demand.level.node;
  return [t("note.aboveTarget", { name, needed: needed(demand.needed) ?? "" })];
}

function coverNote({ t }: Translator, cover: NonNullable<Caveats["cover"]>) {
  if ("key" in cover) return t("note.coveredByYearly");
  const params = { name: cover.node.name };
  return cover.outlook === "secured"
    ? t("note.coveredBySecured", params)
    : t("note.coveredByPassed", params);
}

function explain(
  translator: Translator,
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
  { above, aboveForTarget, yearly, cover }: Caveats,
) {
  // "Whatever you score" gives way to a note that something else still needs those scores.
  const isReplaced =
    result.outlook === "secured" &&
    (above?.outlook === "open" || yearly?.outlook === "open");
  const notes = [
    cover && coverNote(translator, cover),
    above && aboveNote(translator, result, ancestors.at(-1), above),
    yearly && yearlyNote(translator, yearly, evaluation),
  ];
  return {
    pass: isReplaced ? [] : passNeed(translator, result),
    reason: needReason(translator, result, evaluation.profile),
    notes: notes.filter((note) => note !== null),
    target: [
      ...targetNeed(translator, result, evaluation),
      ...targetNote(translator, aboveForTarget),
    ],
    simulated: [
      result,
      above?.level,
      aboveForTarget?.level,
      yearly?.level,
      cover,
    ].some((level) => level?.tally.simulated),
  };
}

/** For a card: the reason for its status, and what is ahead without repeating that. */
export function cardOutlook(
  translator: Translator,
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Needed & { why: string } {
  const { pass, reason, notes, target, simulated } = explain(
    translator,
    result,
    ancestors,
    evaluation,
    caveatsOf(result, ancestors, evaluation),
  );
  const said = whyStatus(translator, result, evaluation.profile);
  const unsaid = reason.filter((line) => !said.includes(line));
  return {
    why: said.join(" "),
    lines: [...pass, ...unsaid, ...notes, ...target],
    simulated,
  };
}

/** For Priorities, which follows the target, and shows the pass too unless that is secured. */
export function priorityOutlook(
  translator: Translator,
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Needed {
  const caveats = caveatsOf(result, ancestors, evaluation);
  // The screen opens on what the year needs. Only a row that reads as secured says it again.
  const isSaid =
    caveats.above?.level === evaluation.year && result.outlook !== "secured";
  const { pass, reason, notes, target, simulated } = explain(
    translator,
    result,
    ancestors,
    evaluation,
    isSaid ? { ...caveats, above: null } : caveats,
  );
  const aim = result.outlook === "final" ? [] : target;
  // The year keeps its line, which may be the one to name its periods.
  const isQuiet =
    aim.length > 0 &&
    result.outlook === "secured" &&
    result !== evaluation.year;
  const own = isQuiet ? [] : pass;
  return { lines: [...aim, ...own, ...reason, ...notes], simulated };
}
