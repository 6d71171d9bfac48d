// Reads one year a line on standard input, and prints one line of results for each.
import { createInterface } from "node:readline";
import { isValiError, summarize } from "valibot";
import { answerCase } from "./case-form";

let lineNumber = 0;

createInterface({ input: process.stdin, crlfDelay: Infinity }).on(
  "line",
  (line) => {
    lineNumber++;
    const text = line.trim();
    if (text === "") return;
    try {
      console.log(JSON.stringify(answerCase(JSON.parse(text))));
    } catch (error) {
      const cause = isValiError(error)
        ? summarize(error.issues)
        : String(error);
      console.error(`Line ${lineNumber} is not a year: ${cause}`);
      console.log("null");
      process.exitCode = 1;
    }
  },
);
