import { MAX_COUNT } from "@/constants/limits";

export type Countable = keyof typeof MAX_COUNT;
export type RefusalReason = Countable | "size" | "storageFull" | "invalid";

/** An edit that would pass a stated limit, or that could not be read back. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Past the limit: ${reason}`);
    this.reason = reason;
  }
}

export function isFull(siblings: readonly unknown[], kind: Countable): boolean {
  return siblings.length >= MAX_COUNT[kind];
}
