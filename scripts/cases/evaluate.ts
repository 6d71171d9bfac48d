// Reads one year a line on standard input, and prints one line of results for each.
import { createInterface } from "node:readline";
import { answerCase, type YearCase } from "./case-form";

let lineNumber = 0;

createInterface({ input: process.stdin, crlfDelay: Infinity }).on(
  "line",
  (line) => {
    lineNumber++;
    const text = line.trim();
    if (text === "") return;
    try {
      console.log(JSON.stringify(answerCase(JSON.parse(text) as YearCase)));
    } catch (error) {
      console.error(`Line ${lineNumber} is not a year: ${String(error)}`);
      console.log("null");
      process.exitCode = 1;
    }
  },
);
