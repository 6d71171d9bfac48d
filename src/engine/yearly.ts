// A pupil's subjects over the whole year.
import type { Branch } from "@/types/gradebook";
import { withoutDirectionControls } from "./direction-controls";
import { capped, retaken } from "./holder";
import { subjectsMustPass } from "./parent";
import type { NodeResult, YearlyResult } from "./result";
import { allAhead, meanOf, type Part } from "./tally";
import { judge, reachesPass, type Setting } from "./verdict";

type Result = NodeResult<Branch>;

const keys = new WeakMap<object, string>();

/** Subjects with the same key are one subject. */
export function subjectKey(subject: { name: string }): string {
  const key =
    keys.get(subject) ??
    withoutDirectionControls(subject.name)
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\p{Mn}\s'’]/gu, "");
  keys.set(subject, key);
  return key;
}

function isToCome(
  key: string,
  { node, isOpenEnded, children }: Result,
): boolean {
  const listed: Branch[] = node.kind === "period" ? node.children : [];
  return (
    (isOpenEnded || children.length === 0) &&
    !listed.some((subject) => subjectKey(subject) === key)
  );
}

const hasYearResit = ({ node, resat }: Result) =>
  resat && node.kind === "subject" && node.resit?.forYear;

/** `byTerm` has the subjects of this name in each term. */
function evaluateOne(
  key: string,
  byTerm: Result[][],
  terms: Result[],
  setting: Setting,
): YearlyResult {
  const subjects = byTerm.flat();
  const resat = subjectsMustPass(setting.profile)
    ? subjects.filter(hasYearResit).pop()?.resat
    : null;
  // The year's resit counts once: against the mean, and not in it.
  const partOf = (subject: Result): Part =>
    resat && subject.resat === resat
      ? { ...subject, tally: resat.without }
      : subject;
  const mean = meanOf(
    terms.flatMap((term, index) => {
      const { name, weight } = term;
      const [first, ...others] = byTerm[index]!.map(partOf);
      if (!first)
        return isToCome(key, term) ? { name, weight, tally: allAhead() } : [];
      const tally =
        others.length > 0 ? meanOf([first, ...others]) : first.tally;
      return { name, weight, tally };
    }),
  );
  const tally = resat
    ? capped(retaken(mean, resat.resit, setting), mean, setting)
    : mean;
  const owner = { kind: "yearly", name: subjects[0]!.name } as const;
  return {
    ...judge(owner, tally, reachesPass(owner, tally, setting), [], setting),
    kind: "yearly",
    key,
    subjects,
    resit: resat?.resit ?? null,
  };
}

export function evaluateYearly(
  terms: Result[],
  setting: Setting,
): YearlyResult[] {
  const byKey = new Map<string, Result[][]>();
  terms.forEach(({ children }, index) => {
    for (const subject of children) {
      const key = subjectKey(subject.node);
      if (!byKey.has(key))
        byKey.set(
          key,
          terms.map(() => []),
        );
      byKey.get(key)![index]!.push(subject);
    }
  });
  return Array.from(byKey, ([key, byTerm]) =>
    evaluateOne(key, byTerm, terms, setting),
  );
}
