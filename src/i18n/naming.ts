// How a sentence points at a node, an assessment, a switch or the periods so far.
import { routeTo, type Minimum, type NodeResult } from "@/engine";
import type { GradeNode, Profile } from "@/types/gradebook";
import type { Translator } from "./translator";

/** A node below `from`. Seen from the year, it follows its period, since names repeat. */
export function pathTo(node: GradeNode, from: NodeResult): string[] {
  if (node === from.node) return [];
  const isAmongPeriods = from.node.kind === "year" && from.children.length > 1;
  const [period] = isAmongPeriods
    ? routeTo(from, (result) => result.node === node)
    : [];
  return period && period.node !== node
    ? [period.node.name, node.name]
    : [node.name];
}

export function minimumParams(
  { number, outOf }: Translator,
  { node, item, limit }: Minimum,
  from: NodeResult,
) {
  return {
    name: [...pathTo(node, from), item.name],
    minimum: outOf(number(limit), item.maxScore),
  };
}

/** Names the switch that makes this node pass on its own. */
export function switchedOff(
  { t }: Translator,
  { kind }: GradeNode,
  { type }: Profile,
): string {
  const isUniversity = type === "university";
  if (kind === "unit") return t("off.betweenUnits");
  if (kind === "subject") {
    return t(isUniversity ? "off.withinUnit" : "off.betweenSubjects");
  }
  return t(isUniversity ? "off.betweenSemesters" : "off.betweenTerms");
}

export function periodNames({ t, name }: Translator, { children }: Profile) {
  const [first = "", ...others] = children.map((period) => name(period.name));
  return others.reduce(
    (list, next) => t("format.pair", { first: list, second: next }),
    first,
  );
}
