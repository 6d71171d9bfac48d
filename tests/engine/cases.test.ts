import { execSync, spawnSync } from "node:child_process";
import { answerCase } from "../../scripts/cases/case-form";
import { keysExpected, readCases } from "../support/fixtures";

const cases = readCases();
const withoutAnswer = ({ expect: _, ...year }) => year;

test.each(cases)("$name", (line) => {
  const answer = answerCase(withoutAnswer(line));
  expect(keysExpected(answer, line)).toEqual(line.expect);
});

test("npm run evaluate prints one line for each year, from a Windows file too", () => {
  const years = cases.map((line) => JSON.stringify(withoutAnswer(line)));
  const output = execSync("npm run -s evaluate", {
    input: `\ufeff${years.join("\r\n")}\r\n\r\n`,
    encoding: "utf8",
  });
  const answers = output
    .trim()
    .split("\n")
    .map((text, index) => keysExpected(JSON.parse(text), cases[index]));
  expect(answers).toEqual(cases.map((line) => line.expect));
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
