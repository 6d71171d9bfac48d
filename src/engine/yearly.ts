// A pupil's subjects over the whole year.
import type { Branch, Profile } from "@/types/gradebook";
import { allOf, reach } from "./conditions";
import { withoutDirectionControls } from "./direction-controls";
import { isYearOpenEnded, subjectsMustPass } from "./group";
import { capped, retaken, tallyWholeResit } from "./resits";
import type { Context, NodeResult, YearlySubject } from "./result";
import { allAhead, tallyParts, type Tally, type Weighed } from "./tally";
import { lacksPeriods, verdictOf } from "./verdict";

type Terms = readonly NodeResult<Branch>[];

const keys = new WeakMap<Branch, string>();

/** Subjects with the same key are one subject. */
export function subjectKey(subject: Branch): string {
  const key =
    keys.get(subject) ??
    withoutDirectionControls(subject.name).trim().normalize().toLowerCase();
  keys.set(subject, key);
  return key;
}

/** The term whose resits are those of the yearly averages too, once it is over: the last of a whole year. */
export function decidingTerm(
  profile: Profile,
  terms: Terms,
): Terms[number] | undefined {
  return subjectsMustPass(profile) && !lacksPeriods(profile)
    ? terms[terms.length - 1]
    : undefined;
}

function isToCome(
  key: string,
  { node, isOpenEnded, children }: NodeResult<Branch>,
): boolean {
  const listed: Branch[] = node.kind === "period" ? node.children : [];
  return (
    (isOpenEnded || children.length === 0) &&
    !listed.some((subject) => subjectKey(subject) === key)
  );
}

interface Resit {
  tally: Tally;
  /** The subject, in its term, that it belongs to. */
  of: Tally;
}

function withResits(
  parts: Weighed[],
  resits: Resit[],
  context: Context,
): Tally {
  if (resits.length === 0) return tallyParts(parts);
  const { passThreshold } = context.profile.rules;
  const remix: Tally["remix"] = (standIn) => {
    const mean = tallyParts(
      parts.map(({ weight, tally }) => ({
        weight,
        tally: standIn(tally, tally),
      })),
    );
    const lifted = resits.reduce(
      (first, { tally, of }) => retaken(first, standIn(tally, of), context),
      mean,
    );
    const ended = capped(lifted, mean, passThreshold, context);
    // Each resit is among what its term has left already.
    const { leftCount, onlyLeft } = ended.leftCount > 0 ? mean : ended;
    return { ...ended, leftCount, onlyLeft };
  };
  return { ...remix((brought) => brought), parts, remix };
}

export function yearlySubjects(
  all: Terms,
  resitTermId: string | null,
  context: Context,
): YearlySubject[] {
  const { profile, scale, tried } = context;
  const { passThreshold } = profile.rules;
  const isOpenEnded = isYearOpenEnded(profile, all);
  const byKey = new Map<string, YearlySubject["terms"]>();
  for (const term of all) {
    for (const subject of term.children) {
      const key = subjectKey(subject.node);
      byKey.set(key, [...(byKey.get(key) ?? []), { term, subject }]);
    }
  }

  return Array.from(byKey, ([key, terms]) => {
    const toCome = tried ? [] : all.filter((term) => isToCome(key, term));
    const parts = [
      ...terms.map(({ term, subject }) => ({
        weight: term.weight,
        tally: subject.tally,
      })),
      ...toCome.map(({ weight }) => ({ weight, tally: allAhead() })),
    ];
    const resits = terms.flatMap(({ term, subject: { node, tally: of } }) => {
      const isYearly = term.node.id === resitTermId && node.kind === "subject";
      const tally = isYearly && tallyWholeResit(node.resit, context);
      return tally ? { tally, of } : [];
    });
    const tally = withResits(parts, resits, context);
    const { name } = terms[0]!.subject.node;
    const owner = { kind: "yearly", name } as const;
    const own = reach("threshold", owner, tally, passThreshold, scale);
    return {
      ...verdictOf(
        allOf("pass", owner, tally, [own]),
        passThreshold,
        isOpenEnded,
        scale,
      ),
      key,
      name,
      terms,
      hasSatResit: resits.some((resit) => resit.tally.average !== null),
    };
  });
}
