import type { GradedItem, Profile } from "@/types/gradebook";
import { bandsOf, type Band } from "./bands";
import { allOf, reach, reachPoints, type AllOf } from "./conditions";
import { outlookOf, type Outlook } from "./need";
import { totalWeight } from "./percent";
import { tallyItems } from "./resits";
import type { Evaluation, Verdict } from "./result";
import {
  allAhead,
  fixedAt,
  tallyParts,
  type Tally,
  type Weighed,
} from "./tally";
import { verdictOf } from "./verdict";

export interface BandResult extends Band {
  pass: AllOf;
  outlook: Outlook;
  isReached: boolean;
}

export interface ExamResult extends Verdict {
  continuous: Weighed;
  final: Weighed;
  bands: BandResult[];
  /** The highest band reached. None unless the exam is passed. */
  honours: BandResult | null;
  /** The terms' average is taken to hold, and what is needed rests on that. */
  holdsTerms: boolean;
}

const EXAM = { kind: "exam", name: "" } as const;

const counted = (items: GradedItem[]) =>
  items.filter(({ excluded }) => !excluded);

export function hasExam({ type, rules }: Profile): boolean {
  return type === "secondary" && rules.examModeEnabled;
}

export function hasOwnList({ continuous }: Profile): boolean {
  return counted(continuous).length > 0;
}

export function sharesByCoefficient(profile: Profile): boolean {
  return profile.rules.sharesByCoefficient && hasOwnList(profile);
}

export function termsCountInExam(profile: Profile): boolean {
  return (
    hasExam(profile) && !hasOwnList(profile) && profile.rules.ccWeightPct > 0
  );
}

export function papersResat({ papers }: Profile): GradedItem[] {
  return counted(papers).filter(({ resit }) => resit);
}

function continuousTally(evaluation: Evaluation): Tally {
  const { profile, year, yearly } = evaluation;
  if (hasOwnList(profile)) return tallyItems(profile.continuous, evaluation);
  return profile.rules.continuousByYearly
    ? tallyParts(yearly.map(({ tally }) => ({ weight: 1, tally })))
    : year.tally;
}

/** While papers are left, the terms are held as they stand, unless `mayHold` is false. */
export function evaluateExam(
  evaluation: Evaluation,
  mayHold = true,
): ExamResult {
  const { profile, scale, year } = evaluation;
  const { passThreshold, finalFloor, ccWeightPct, finalWeightPct } =
    profile.rules;
  const byCoefficient = sharesByCoefficient(profile);
  const final = {
    weight: byCoefficient
      ? totalWeight(counted(profile.papers))
      : finalWeightPct,
    tally: tallyItems(profile.papers, evaluation),
  };
  const usesTerms = !hasOwnList(profile) && ccWeightPct > 0;
  const isHeld =
    mayHold && usesTerms && final.weight > 0 && final.tally.leftCount > 0;
  const terms = continuousTally(evaluation);
  const held = terms.average
    ? fixedAt(terms.average, terms.simulated)
    : allAhead();
  const continuous = {
    weight: byCoefficient
      ? totalWeight(counted(profile.continuous))
      : ccWeightPct,
    tally: isHeld ? held : terms,
  };

  const sides = [continuous, final].filter(({ weight }) => weight > 0);
  const mean = tallyParts(sides);
  const isWhole = sides.every(({ tally }) => tally.average !== null);
  const overall = isWhole ? mean : { ...mean, average: null };
  const floors =
    final.weight > 0 && finalFloor !== null
      ? [reach("finalFloor", EXAM, final.tally, finalFloor, scale)]
      : [];
  const bands = bandsOf(profile)
    .slice(0, papersResat(profile).length > 0 ? 1 : undefined)
    .map((band): BandResult => {
      const own = reachPoints(
        "threshold",
        EXAM,
        overall,
        band.from,
        band.start,
        null,
      );
      const pass = allOf("pass", EXAM, overall, [own, ...floors]);
      const isReached = isWhole && !pass.isMissed;
      return { ...band, pass, outlook: outlookOf(pass, scale), isReached };
    });
  const holdsTerms = isHeld && terms.average !== null;
  const isOpenEnded =
    usesTerms && (year.isOpenEnded || (holdsTerms && terms.leftCount > 0));
  return {
    ...verdictOf(bands[0]!.pass, passThreshold, isOpenEnded, scale),
    continuous,
    final,
    bands,
    honours: bands.filter(({ isReached }) => isReached).pop() ?? null,
    holdsTerms,
  };
}
