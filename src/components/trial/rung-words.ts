import {
  figureAgainst,
  isInReach,
  neededFigure,
  toPoints,
  type Need,
} from "@/engine";
import { dotted, type Translator } from "@/i18n";
import type { Rung } from "./use-ladder";

export function rungLabel({ t }: Translator, { level, isSoFar }: Rung): string {
  const name = t(`level.${level}`);
  return isSoFar ? t("ladder.soFar", { level: name }) : name;
}

export function describeLeast(
  { t, needed, scale }: Translator,
  least: Need,
  maxScore: number,
): string {
  if (!isInReach(least, scale)) return t("least.none");
  const grade = neededFigure(least, scale, maxScore);
  return grade === null
    ? t("least.any")
    : t("least.from", { grade: needed(grade, maxScore) });
}

export function rungFigure(
  { figure, average: spell, scale }: Translator,
  { result }: Rung,
): string {
  const average = result?.verdict.tally.average;
  return average
    ? figure(
        figureAgainst(
          average,
          toPoints(scale, result.verdict.threshold),
          scale,
        ),
      )
    : spell(null);
}

export function rungStatus(
  { t }: Translator,
  { level, result }: Rung,
  isAlone: boolean,
): string {
  if (!result) return result === null ? t("status.excluded") : "";
  const { verdict, standing } = result;
  const band =
    isAlone &&
    "bands" in verdict &&
    verdict.bands.length > 1 &&
    verdict.honours;
  return dotted([
    t(`status.${standing.word}`, {}, ["short", level]),
    band && t(`band.${band.name}`),
  ]);
}

/** The ladder as a screen reader says it, a rung at a time. */
export function spokenVerdicts(
  translator: Translator,
  rungs: Rung[],
): string[] {
  return rungs
    .filter(({ result }) => result)
    .map((rung) =>
      [
        rungLabel(translator, rung),
        rungFigure(translator, rung),
        rungStatus(translator, rung, rungs.length === 1),
      ].join(" "),
    );
}
