// What the engine foresees, held against the year played out.
import * as fc from "fast-check";
import {
  creditsOf,
  evaluate,
  examOf,
  neededFigure,
  targetOf,
  toPoints,
} from "@/engine";
import { anyYearEitherWay, pick, resultsOf } from "../support/arbitrary-years";
import { bandEndingsOf, endingsOf } from "../support/endings";
import {
  BEST,
  WORST,
  justShortOf,
  playOut,
  playable,
  scoreOf,
} from "../support/play-out";

const anyEvaluation = anyYearEitherWay.map((profile) =>
  evaluate(playable(profile), true),
);

/** Holds an outlook against a goal's endings, each with one score on all that is left. */
function expectOutlookHolds({ outlook, pass }, scale, { isMetWith }) {
  if (outlook === "final") expect(isMetWith(WORST)).toBe(isMetWith(BEST));
  if (outlook === "secured") expect(isMetWith(WORST)).toBe(true);
  if (outlook === "unreachable") expect(isMetWith(BEST)).toBe(false);
  if (outlook !== "open") return;
  const figure = neededFigure(pass.need, scale);
  const scores = [scoreOf(figure, scale), justShortOf(figure, scale)];
  expect(scores.map(isMetWith)).toEqual([true, false]);
}

const rulesSetting = ({ rule, setBy }) =>
  setBy ? [rule, ...rulesSetting(setBy)] : [rule];

test("the needed average that is shown passes, and 0.01 less does not", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyEvaluation, (evaluation) => {
      const { profile, scale } = evaluation;
      const goalOf = endingsOf(evaluation);
      for (const result of resultsOf(evaluation.year)) {
        seen.add(result.outlook);
        if (result.outlook === "open") {
          rulesSetting(result.pass).forEach((rule) => seen.add(rule));
          if (result.tally.bends.length > 0) seen.add("resit");
        }
        expectOutlookHolds(result, scale, goalOf(result));

        const target = targetOf(result, evaluation);
        if (!target) continue;
        seen.add(`target ${target.outlook}`);
        const aim = toPoints(scale, profile.rules.target);
        expectOutlookHolds(target, scale, goalOf(result, aim));
      }
      for (const yearly of evaluation.yearly)
        expectOutlookHolds(yearly, scale, goalOf(yearly));
    }),
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...["open", "secured", "unreachable", "target open", "target secured"],
      ...["floor", "minimum", "children", "units", "subjects", "resit"],
    ]),
  );
});

test("the average that a band needs reaches it, and 0.01 less does not", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyEvaluation, (evaluation) => {
      fc.pre(evaluation.profile.type === "secondary");
      const exam = examOf(evaluation);
      const goalOf = bandEndingsOf(evaluation);
      for (const band of exam.bands) {
        seen.add(band.outlook).add(band.pass.setBy.rule);
        expectOutlookHolds(band, evaluation.scale, goalOf(band));
      }
    }),
  );
  expect([...seen].sort().join(" ")).toBe(
    "final finalFloor open secured threshold unreachable",
  );
});

test("credits that are earned are never lost to what is left", () => {
  const scores = fc.array(fc.constantFrom(WORST, WORST, 0.4, BEST), {
    minLength: 1,
  });
  fc.assert(
    fc.property(anyEvaluation, scores, (evaluation, uneven) => {
      const earnedIn = (each) =>
        each.profile.children.map(
          (semester) => creditsOf([semester], each).earned,
        );
      const now = earnedIn(evaluation);
      fc.pre(now.some((earned) => earned > 0));
      const ended = earnedIn(
        playOut(evaluation, ({ index }) => pick(uneven, index)),
      );
      expect(now.filter((earned, index) => ended[index] < earned)).toEqual([]);
    }),
    { numRuns: 100 },
  );
});
