import { readFileSync } from "node:fs";

export function readLines(name) {
  return readFileSync(`tests/fixtures/${name}`, "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}
