// Puts the exam's result, and what it needs, into words.
import type { BandResult, ExamResult } from "@/engine";
import type { Profile } from "@/types/gradebook";
import { averageAgainst, justUnder, whyAverage } from "./explain-status";
import type { Translator } from "./translator";

export function bandLabel({ t }: Translator, { name }: BandResult): string {
  return t(`band.${name}`);
}

/** None where the pass is the only band, since the status says it. */
export function honoursOf({ honours, bands }: ExamResult): BandResult | null {
  return bands.length > 1 ? honours : null;
}

export function whyExam(
  translator: Translator,
  { status, overall, final, bands }: ExamResult,
  { rules }: Profile,
): string {
  const { t } = translator;
  const { passThreshold, finalFloor: limit } = rules;
  if (overall.average === null) return t("exam.incomplete");
  if (status === "blockedByFloor" && final.tally.average && limit !== null) {
    const average = averageAgainst(translator, final.tally.average, limit);
    return t("exam.underFloor", { average, limit });
  }
  const next = bands.find(({ isReached }) => !isReached);
  return (
    (next && justUnder(translator, overall.average, next.from, next.start)) ??
    whyAverage(translator, overall.average, passThreshold)
  );
}

/** A band's need as a grade on the one item left, where that is out of another maximum. */
export function bandOnLast(
  { t, needed, scale }: Translator,
  band: BandResult,
  { overall: { onlyLeft: last } }: ExamResult,
): string[] {
  const isOwnScale = !last || last.maxScore === scale.max;
  if (band.verdict !== "open" || isOwnScale) return [];
  const grade = needed(band.needed, last.maxScore) ?? "";
  return [t("need.thatIs", { needed: grade, name: last.name })];
}

export function finalFloorNote(
  { t }: Translator,
  { bands }: ExamResult,
  { rules: { finalFloor: limit } }: Profile,
): string[] {
  const setsNeed = bands.some(
    ({ isSetByFloor, verdict }) =>
      isSetByFloor && (verdict === "open" || verdict === "unreachable"),
  );
  return setsNeed && limit !== null
    ? [t("exam.mustReachFloor", { limit })]
    : [];
}

/** What the pass needs or, once that is secured, the next band. None when nothing is left. */
export function examOutlook(
  translator: Translator,
  exam: ExamResult,
  profile: Profile,
): string[] {
  const { t } = translator;
  const [pass] = exam.bands;
  const open = exam.bands.find(({ verdict }) => verdict === "open");
  const lines: string[] = [];
  if (pass?.verdict === "secured" || pass?.verdict === "unreachable") {
    lines.push(t(`exam.pass.${pass.verdict}`));
  }
  if (open) {
    const needed = translator.needed(open.needed) ?? "";
    lines.push(
      open === pass
        ? t("exam.pass.open", { needed })
        : t("exam.nextBand", { label: bandLabel(translator, open), needed }),
      ...bandOnLast(translator, open, exam),
    );
  }
  lines.push(...finalFloorNote(translator, exam, profile));
  if (exam.holdsTerms) lines.push(t("exam.assumesHeld"));
  return lines;
}
