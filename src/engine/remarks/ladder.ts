// The editor's ladder: each level above a grade, from two plain evaluations.
import type { Branch, Sitting } from "@/types/gradebook";
import type { BandName } from "../bands";
import { examAboveTerms, examOf } from "../exam";
import { yearlyAbove } from "../levels";
import type { Evaluation, NodeResult, Verdict } from "../result";
import { figureAgainst, neededFigure, type Figure } from "../rounding";
import { gradeRange, toPoints } from "../scale";
import { onlyLeftIn } from "../tally";
import type { Remark } from "./remark";

export interface Rung {
  verdict: Verdict;
  /** The same with this grade and without, so that the rung keeps its size. */
  isProvisional: boolean;
  average: Figure | null;
  /** The exam's honours, where it is the only rung and so has room for them. */
  band?: BandName;
  remark: Remark | null;
  /** What this grade is if all that is left scores the same, and the level just passes. */
  toTry: number | null;
}

/** `nodes` run from a period down to the holder, and are none in the exam. A level that does not count is left out. */
function levelsOver(nodes: Branch[], evaluation: Evaluation): Verdict[] {
  if (nodes.length === 0) return [examOf(evaluation)];
  const along: NodeResult[] = [];
  for (const { id } of nodes) {
    const next = (along[0] ?? evaluation.year).children.find(
      ({ node }) => node.id === id,
    );
    if (next) along.unshift(next);
  }
  const yearly = along[0] && yearlyAbove(along[0].node, evaluation);
  return [
    ...along,
    ...(yearly ? [yearly] : []),
    evaluation.year,
    ...examAboveTerms(evaluation),
  ];
}

/** `open` is "from" where this grade is all that the level waits for. */
function remarkOn(
  { outlook, pass, tally, isOpenEnded }: Verdict,
  open: "from" | "all" | "then",
  { scale }: Evaluation,
): Remark | null {
  if (outlook === "final") return null;
  if (outlook === "unreachable")
    return { code: open === "from" ? "rung.none" : "rung.thenShort" };
  const maxScore = onlyLeftIn(tally)?.maxScore ?? scale.max;
  const grade = neededFigure(pass.need, scale, maxScore);
  if (grade)
    return {
      code: `rung.${open}`,
      ask: { grade, maxScore, on: null, path: [], weight: 0 },
    };
  // In a running term, the rest may be more than is entered.
  const rest = isOpenEnded ? "rung.enough" : "rung.thenAny";
  return { code: open === "from" ? "rung.any" : rest };
}

/** `blank` is the year under the form's values but for this grade, and `tried` is with it. */
export function ladderOf(
  nodes: Branch[],
  { id, maxScore }: Pick<Sitting, "id" | "maxScore">,
  blank: Evaluation,
  tried: Evaluation,
): Rung[] {
  const { scale } = tried;
  const { worst, best } = gradeRange(scale, maxScore);
  const without = levelsOver(nodes, blank);
  return levelsOver(nodes, tried).map((verdict) => {
    const { average } = verdict.tally;
    const before = without.find(({ kind }) => kind === verdict.kind) ?? verdict;
    const least =
      before.outlook === "unreachable"
        ? best
        : (neededFigure(before.pass.need, scale, maxScore) ?? worst);
    const isAlone = onlyLeftIn(before.tally)?.id === id;
    const hasBand =
      nodes.length === 0 && verdict.kind === "exam" && verdict.bands.length > 1;
    return {
      verdict,
      isProvisional:
        before.isOpenEnded || before.tally.leftCount > Number(isAlone),
      band: hasBand ? verdict.honours?.name : undefined,
      average:
        average &&
        figureAgainst(average, toPoints(scale, verdict.threshold), scale),
      remark: isAlone
        ? remarkOn(before, "from", blank)
        : remarkOn(verdict, tried === blank ? "all" : "then", tried),
      toTry: before.outlook === "final" ? null : Number(least),
    };
  });
}
