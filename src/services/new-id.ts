import { nanoid } from "nanoid/non-secure";

/** Short, since every assessment stores one. 60 bits are plenty for one phone. */
export function newId(): string {
  return nanoid(10);
}
