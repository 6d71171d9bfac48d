// Every place that takes a grade: an item, an overall grade, or the resit of either.
import { effectiveGrade, missingPercent } from "@/engine";
import type {
  Assessment,
  Branch,
  GradedItem,
  NodePath,
  Place,
  Profile,
  Sitting,
  Slot,
  Subject,
  Unit,
} from "@/types/gradebook";
import { isBare, nodesAlong } from "./tree";

export type AnyItem = GradedItem & Partial<Assessment>;

export interface Entry {
  slot: Slot;
  sitting: Sitting;
  maxScore: number;
  /** From its period down to its subject or unit. None in the exam. */
  nodes: Branch[];
  item?: AnyItem;
}

export const BLANK: Sitting = { realGrade: null, imaginedGrade: null };

export function slotKey({ place, itemId, isResit }: Slot): string {
  return JSON.stringify([place, itemId, isResit]);
}

export function holderAt(
  profile: Profile,
  place: Place,
): Subject | Unit | undefined {
  const node =
    typeof place === "string"
      ? undefined
      : nodesAlong(profile, place)[place.length - 1];
  return node?.kind === "period" ? undefined : node;
}

export function itemsAt(profile: Profile, place: Place): AnyItem[] {
  if (typeof place === "string") return profile[place];
  const holder = holderAt(profile, place);
  return holder?.kind === "subject" ? holder.assessments : [];
}

function itemEntries(place: Place, nodes: Branch[], items: AnyItem[]): Entry[] {
  return items.flatMap((item) =>
    [item, item.resit].flatMap((sitting, index) => {
      const slot = { place, itemId: item.id, isResit: index > 0 };
      return sitting
        ? { slot, sitting, maxScore: item.maxScore, nodes, item }
        : [];
    }),
  );
}

/** Those that a subject or unit, or a list of the exam, holds itself. Each resit follows what it replaces. */
export function entriesAt(profile: Profile, place: Place): Entry[] {
  if (typeof place === "string") return itemEntries(place, [], profile[place]);
  const nodes = nodesAlong(profile, place);
  const node = nodes[place.length - 1];
  if (!node || node.kind === "period") return [];
  const whole = [node.overall, node.resit].flatMap((sitting, index) => {
    const slot = { place, itemId: null, isResit: index > 0 };
    return sitting ? { slot, sitting, maxScore: sitting.maxScore, nodes } : [];
  });
  const items = node.kind === "subject" ? node.assessments : [];
  return [...itemEntries(place, nodes, items), ...whole];
}

/** The same for a screen, where a bare subject or unit always has the row of its overall grade. */
export function rowsAt(profile: Profile, path: NodePath): Entry[] {
  const entries = entriesAt(profile, path);
  const holder = holderAt(profile, path);
  if (!holder || holder.overall || !isBare(holder)) return entries;
  const slot = { place: path, itemId: null, isResit: false };
  return [
    {
      slot,
      sitting: BLANK,
      maxScore: profile.scale,
      nodes: nodesAlong(profile, path),
    },
    ...entries,
  ];
}

export function entryAt(
  profile: Profile,
  { place, itemId, isResit }: Slot,
): Entry | undefined {
  return entriesAt(profile, place).find(
    ({ slot }) => slot.itemId === itemId && slot.isResit === isResit,
  );
}

function pathsUnder(
  children: readonly Branch[],
  above: NodePath = [],
): NodePath[] {
  return children.flatMap((child) => {
    const path = [...above, child.id];
    return [
      path,
      ...(child.kind === "subject" ? [] : pathsUnder(child.children, path)),
    ];
  });
}

export function entriesIn(profile: Profile): Entry[] {
  const places: Place[] = [
    ...pathsUnder(profile.children),
    "papers",
    "continuous",
  ];
  return places.flatMap((place) => entriesAt(profile, place));
}

export function hasGrades(profile: Profile): boolean {
  return entriesIn(profile).some(
    ({ sitting }) => effectiveGrade(sitting, true) !== null,
  );
}

export function countImagined(profile: Profile): number {
  return entriesIn(profile).filter(
    ({ sitting }) => sitting.imaginedGrade !== null,
  ).length;
}

/** What could have a resit here, and has none: the subject or unit as a whole, and each item that counts. */
export function resitSlots(
  profile: Profile,
  place: Place,
): { slot: Slot; item?: AnyItem }[] {
  const holder = holderAt(profile, place);
  const items = itemsAt(profile, place)
    .filter(({ resit, excluded }) => !resit && !excluded)
    .map((item) => ({ slot: { place, itemId: item.id, isResit: true }, item }));
  const takesOne =
    holder && !holder.resit && (holder.kind === "subject" || isBare(holder));
  return takesOne
    ? [{ slot: { place, itemId: null, isResit: true } }, ...items]
    : items;
}

/** Whether a resit here would end a first sitting that has no grade. */
export function coversBlank(
  profile: Profile,
  { place, itemId }: Slot,
): boolean {
  const holder = holderAt(profile, place);
  const items = itemsAt(profile, place).filter(({ id, excluded }) =>
    itemId === null ? !excluded : id === itemId,
  );
  const covered: Sitting[] =
    items.length > 0 ? items : [holder?.overall ?? BLANK];
  const lacksWeight =
    itemId === null && holder?.kind === "subject" && missingPercent(holder) > 0;
  return lacksWeight || covered.some(({ realGrade }) => realGrade === null);
}
