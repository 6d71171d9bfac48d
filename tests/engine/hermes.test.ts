import { evaluate } from "@/engine";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { hermesMissing, runOnHermes } from "../../scripts/hermes/run-on-hermes";
import { makeYear } from "../../scripts/years/generated";
import { keysExpected, readCases } from "../support/fixtures";

const onHermes = hermesMissing ? test.skip : test;
if (hermesMissing)
  console.warn(`The Hermes tests are skipped: ${hermesMissing}.`);

onHermes("every case passes on Hermes", () => {
  const cases = readCases();
  const answers = runOnHermes(`
    import { answerCase } from "./scripts/cases/case-form";
    const years = JSON.parse(${JSON.stringify(JSON.stringify(cases))});
    print(JSON.stringify(years.map(answerCase)));
  `);
  expect(
    answers.map((answer, index) => keysExpected(answer, cases[index])),
  ).toEqual(cases.map((line) => line.expect));
});

onHermes(
  "5,000 assessments with 6-decimal maxima and weights stay under its BigInt cap",
  () => {
    const answer = runOnHermes(`
    import { evaluate } from "@/engine";
    import { describeEvaluation } from "./scripts/cases/case-form";
    import { makeYear } from "./scripts/years/generated";
    print(JSON.stringify(describeEvaluation(evaluate(makeYear([2, 5, 10, 50], 1, 6), true))));
  `);
    expect(answer).toEqual(
      describeEvaluation(evaluate(makeYear([2, 5, 10, 50], 1, 6), true)),
    );
  },
);
