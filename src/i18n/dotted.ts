/** Short facts on one line, without those that do not apply. */
export function dotted(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
