// Reads one year a line on standard input, and prints one line of results for each.
import { createInterface } from "node:readline";
import { safeParse, summarize } from "valibot";
import { answerCase } from "./case-form";
import { yearCase } from "./case-schema";

let lineNumber = 0;

createInterface({ input: process.stdin, crlfDelay: Infinity }).on(
  "line",
  (line) => {
    lineNumber++;
    const text = line.trim();
    if (text === "") return;
    try {
      const year = safeParse(yearCase, JSON.parse(text));
      if (!year.success) throw new Error(summarize(year.issues));
      console.log(JSON.stringify(answerCase(year.output)));
    } catch (error) {
      console.error(`Line ${lineNumber} is not a year: ${String(error)}`);
      console.log("null");
      process.exitCode = 1;
    }
  },
);
