import { missingPercent, scaleOf, totalWeight, turn } from "@/engine";
import {
  assessment,
  period,
  subject,
  unit,
} from "../../scripts/years/builders";
import { nodesOf, typed } from "./arbitrary-years";

/** Scores `points` on an item that is left. One with a minimum keeps its maximum, which divides evenly. */
export function scored(item, points, scale) {
  if ((item.imaginedGrade ?? item.realGrade) !== null) return item;
  const maxScore = typeof item.minimum === "number" ? item.maxScore : scale.max;
  const realGrade = turn(scale, typed((points * maxScore) / scale.max));
  return { ...item, maxScore, realGrade };
}

/** The year as it ends, with `points` scored on all that the rules call left. */
export function scoreOnAllLeft(profile, points) {
  const scale = scaleOf(profile);
  const toCome = (weight) => assessment("A", null, { weight });
  const names = new Set(
    nodesOf(profile)
      .filter(({ node }) => node.kind === "subject")
      .map(({ node }) => node.name.toLowerCase()),
  );
  const heaviest = Math.max(
    0,
    ...profile.children.map(({ children }) =>
      totalWeight(
        children.map((each) => ({ weight: each.coefficient ?? each.weight })),
      ),
    ),
  );
  const firstChildren = {
    year: () => [period("P", [])],
    unit: () => [subject("S", [])],
    period: () =>
      profile.type === "university"
        ? [unit("U", [], { weight: heaviest || 1 })]
        : [...(names.size > 0 ? names : ["S"])].map((name) =>
            subject(name, []),
          ),
  };
  function filled(node) {
    if (node.kind !== "subject") {
      const children =
        node.children.length > 0 ? node.children : firstChildren[node.kind]();
      return { ...node, children: children.map(filled) };
    }
    const missing = node.assessments.length > 0 ? missingPercent(node) : 100;
    const all = [
      ...node.assessments,
      ...(missing > 0 ? [toCome(missing)] : []),
    ];
    return {
      ...node,
      assessments: all.map((item) => scored(item, points, scale)),
    };
  }
  return filled(profile);
}
