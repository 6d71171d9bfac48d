import { evaluate, passPlan } from "@/engine";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { hermesMissing, runOnHermes } from "../../scripts/hermes/run-on-hermes";
import { makeYear, withResits } from "../../scripts/years/generated";
import { withRules } from "../support/arbitrary-years";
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

onHermes.each([
  ["5,000 assessments", [2, 5, 10, 50]],
  ["900 rows of a plan", [1, 30, 30, 4]],
])(
  "%s, with resits and 6-decimal maxima and weights, stay under its BigInt cap",
  (_, shape) => {
    const rules = {
      passThreshold: 13,
      target: 13.2,
      usualPeriods: 1,
      resitCapped: true,
    };
    const answer = runOnHermes(`
    import { evaluate } from "@/engine";
    import { describeEvaluation } from "./scripts/cases/case-form";
    import { makeYear, withResits } from "./scripts/years/generated";
    const year = withResits(makeYear([${shape}], 1, 6), 50, 1);
    Object.assign(year.rules, ${JSON.stringify(rules)});
    print(JSON.stringify(describeEvaluation(evaluate(year, true))));
  `);
    const evaluation = evaluate(
      withRules(withResits(makeYear(shape, 1, 6), 50, 1), rules),
      true,
    );
    expect(
      [...passPlan(evaluation).rows.values()].some(({ raisedBy }) => raisedBy),
    ).toBe(true);
    expect(answer).toEqual(describeEvaluation(evaluation));
  },
);
