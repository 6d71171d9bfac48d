// What "Add a grade" lists.
import {
  hasExam,
  hasRealGrade,
  rankPriorities,
  type Evaluation,
  type NodeResult,
} from "@/engine";
import type { Branch, NodePath, Place } from "@/types/gradebook";
import { entriesAt, rowsAt, type Entry } from "./sittings";
import { nodesAlong } from "./tree";

/** A resit says that the sitting that it covers is over. */
function isAwaited({ slot, sitting, item, nodes }: Entry): boolean {
  const holder = nodes[nodes.length - 1];
  const isCovered =
    item?.resit !== undefined ||
    (holder?.kind !== "period" && holder?.resit !== undefined);
  return (
    sitting.realGrade === null &&
    !item?.excluded &&
    (slot.isResit || !isCovered)
  );
}

function countedUnder(
  result: NodeResult,
  above: NodePath,
): { node: Branch; path: NodePath }[] {
  return result.children.flatMap((child) => {
    const path = [...above, child.node.id];
    return [{ node: child.node, path }, ...countedUnder(child, path)];
  });
}

export const dateOf = ({ item, slot }: Entry) =>
  (!slot.isResit && item?.date) || null;

/** What counts and has no real grade: the soonest date first, then the rest as the screens list it. */
export function stillToCome({ profile, year }: Evaluation): Entry[] {
  const lists: Place[] = hasExam(profile) ? ["papers", "continuous"] : [];
  // At university a bare subject or unit awaits its overall grade. A pupil's awaits its tests.
  const rows = profile.type === "university" ? rowsAt : entriesAt;
  const entries = [
    ...countedUnder(year, []).flatMap(({ path }) => rows(profile, path)),
    ...lists.flatMap((list) => entriesAt(profile, list)),
  ].filter(isAwaited);
  const dated = entries.filter(dateOf);
  dated.sort((a, b) => Date.parse(dateOf(a)!) - Date.parse(dateOf(b)!));
  return [...dated, ...entries.filter((entry) => !dateOf(entry))];
}

/** The latest period with a real grade, unless it is over, and the one after it, whose first grade may be this one. */
export function currentPeriods({ profile, year }: Evaluation) {
  const periods = year.children.flatMap((result) => {
    const subjects = countedUnder(result, [result.node.id]).flatMap(
      ({ node, path }) =>
        node.kind === "subject"
          ? {
              path,
              names: nodesAlong(profile, path)
                .slice(1)
                .map(({ name }) => name),
            }
          : [],
    );
    return result.node.kind === "period" && subjects.length > 0
      ? { period: result.node, subjects }
      : [];
  });
  const latest = Math.max(
    0,
    periods.map(({ period }) => hasRealGrade(period)).lastIndexOf(true),
  );
  const running = periods.slice(latest).filter(({ period }) => !period.isOver);
  if (running.length > 0)
    return running.slice(0, running[0] === periods[latest] ? 2 : 1);
  // A term that has no subject yet comes before one that is over.
  const next = year.children.find(
    ({ children, isOpenEnded }) => isOpenEnded && children.length === 0,
  )?.node;
  return [
    ...(next?.kind === "period" ? [{ period: next, subjects: [] }] : []),
    ...periods.slice(latest, latest + 1),
  ];
}

/** At university, what is finished and failed with nothing to make up for it, and has no resit yet. */
export function toResit(evaluation: Evaluation) {
  if (evaluation.profile.type !== "university") return [];
  return rankPriorities(evaluation).finished.flatMap(
    ({ result: { node, children }, ancestors, path, tag }) => {
      const takesOne =
        node.kind !== "period" && children.length === 0 && !node.resit;
      const names = [
        ...ancestors.slice(1).map((above) => above.node.name),
        node.name,
      ];
      return tag === "focus" && takesOne
        ? { kind: node.kind, path, names }
        : [];
    },
  );
}

/** Whether "Add a grade" has anything to list. */
export function hasAnythingToGrade(evaluation: Evaluation): boolean {
  const hasSubject = (result: NodeResult): boolean =>
    result.node.kind === "subject" || result.children.some(hasSubject);
  return hasSubject(evaluation.year) || stillToCome(evaluation).length > 0;
}
