// Puts what is still needed into words.
import {
  demandingAncestor,
  neededMark,
  roundNeeded,
  type Bound,
  type Exact,
  type NodeResult,
  type Tally,
} from "@/engine";
import type { Translator } from "./translator";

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

function ancestorNote(
  { t, figure }: Translator,
  result: NodeResult,
  { node, need, outlook }: NodeResult,
  isParent: boolean,
): string {
  const level = node.kind === "unit" ? "unit" : "term";
  if (!need?.mark) return t(`note.parentOutOfReach.${level}`);
  const needed = figure(roundNeeded(need.mark));
  if (!isParent || result.node.kind !== "subject") {
    return t("note.securedButAbove", { name: node.name, needed });
  }
  if (outlook === "unreachable")
    return t(`note.parentWouldNeed.${level}`, { needed });
  return result.outlook === "secured"
    ? t(`note.securedButParent.${level}`, { needed })
    : t(`note.parentNeeds.${level}`, { needed });
}

function ownNeed(
  translator: Translator,
  result: NodeResult,
  scale: number,
): string[] {
  const { t, figure } = translator;
  const { outlook, need, tally } = result;
  if (outlook === "final" || need === null) return [];
  if (outlook === "secured") return [t("need.secured")];
  const reason = needReason(translator, need, result);
  if (need.mark === null) return [t("need.impossible"), ...reason];
  const needed = figure(roundNeeded(need.mark));
  return outlook === "unreachable"
    ? [t("need.unreachable", { needed }), ...reason]
    : [
        t("need.open", { needed }),
        ...markOnLast(translator, need.mark, tally, scale),
        ...reason,
      ];
}

export interface Needed {
  /** None when nothing is left. */
  headline: string | undefined;
  details: string[];
  /** Whether these sentences rest on an imagined grade, here or in a level that they quote. */
  simulated: boolean;
}

export function whatIsNeeded(
  translator: Translator,
  result: NodeResult,
  ancestors: NodeResult[],
  scale: number,
): Needed {
  const { t, percent } = translator;
  const { node, outlook, partial } = result;
  const above = demandingAncestor(result, ancestors);
  // "Secured on its own; its unit still needs…" takes the place of "Secured".
  const isReplaced = outlook === "secured" && above?.outlook === "open";
  const [headline, ...details] = [
    ...(isReplaced ? [] : ownNeed(translator, result, scale)),
    ...(above
      ? [ancestorNote(translator, result, above, above === ancestors.at(-1))]
      : []),
  ];
  if (partial && partial.node !== node) {
    details.push(
      t("note.percentMissing", {
        name: partial.node.name,
        total: percent(partial.total),
      }),
    );
  }
  return { headline, details, simulated: (above ?? result).tally.simulated };
}
