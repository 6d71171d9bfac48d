import { MAX_NAME_LENGTH } from "@/constants/limits";

type Named = readonly { name: string }[];

function firstFree(
  taken: Named,
  from: number,
  numbered: (position: number) => string,
): string {
  const names = new Set(taken.map(({ name }) => name));
  let position = from;
  while (names.has(numbered(position))) position++;
  return numbered(position);
}

/** "Semester 2", or the next numbered name that no sibling has. */
export function suggestedName(
  siblings: Named,
  numbered: (position: number) => string,
  from = siblings.length + 1,
): string {
  return firstFree(siblings, from, numbered);
}

/** `name` itself, or "name (2)" if it is in use. */
export function unusedName(name: string, taken: Named): string {
  return firstFree(taken, 1, (position) => {
    const suffix = position === 1 ? "" : ` (${position})`;
    const kept = [...name].slice(0, MAX_NAME_LENGTH - suffix.length);
    return kept.join("") + suffix;
  });
}

/** The calendar years of the school year under way. From August, that is the coming one. */
export function schoolYearOf(today: Date): { from: number; to: number } {
  const AUGUST = 7;
  const from = today.getFullYear() - (today.getMonth() < AUGUST ? 1 : 0);
  return { from, to: from + 1 };
}
