import { execSync } from "node:child_process";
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
