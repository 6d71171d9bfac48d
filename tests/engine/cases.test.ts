import { execSync, spawnSync } from "node:child_process";
import { answerCase } from "../../scripts/cases/case-form";
import { readLines } from "../support/fixtures";

const cases = readLines("engine.jsonl");

test.each(cases)("$name", ({ expect: expected, ...year }) => {
  expect(answerCase(year)).toEqual(expected);
});

test("npm run evaluate prints one line for each year, from a Windows file too", () => {
  const years = cases
    .slice(0, 10)
    .map(({ expect: _, ...year }) => JSON.stringify(year));
  const output = execSync("npm run -s evaluate", {
    input: `\ufeff${years.join("\r\n")}\r\n\r\n`,
    encoding: "utf8",
  });
  expect(
    output
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual(cases.slice(0, 10).map((line) => line.expect));
});

test("it names the line and the field of a year that it cannot read", () => {
  const input = [cases[0], { ...cases[0], scale: "N/A" }]
    .map((year) => JSON.stringify(year))
    .join("\n");
  const { status, stderr } = spawnSync("npm run -s evaluate", {
    shell: true,
    input,
    encoding: "utf8",
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/Line 2 .*scale/s);
});
