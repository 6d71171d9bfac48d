import { readFileSync } from "node:fs";

export function readLines(name) {
  return readFileSync(`tests/fixtures/${name}`, "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

/** Every year that has its right results under `expect`. */
export function readCases() {
  return ["engine", "what-if", "systems", "year-end", "groups"].flatMap(
    (name) => readLines(`${name}.jsonl`),
  );
}

/** A case may leave a key out. Those that it has must match whole. */
export function keysExpected(answer, line) {
  return Object.fromEntries(
    Object.keys(line.expect).map((key) => [key, answer[key]]),
  );
}
