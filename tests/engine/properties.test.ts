import * as fc from "fast-check";
import {
  bestPoints,
  compare,
  evaluate,
  evaluateExam,
  forecastOf,
  isPass,
  neededFigure,
  resultAt,
  scaleOf,
  targetForecast,
  toPoints,
  turn,
} from "@/engine";
import {
  changeRules,
  clearImagined,
  itemsIn,
  moveBranch,
  putAssessment,
  putBranch,
  removeAssessment,
  removeBranch,
  rulesDraftOf,
  underDraft,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import {
  assessment,
  paper,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import {
  anyMirrorableYear,
  anyYear,
  anyYearEitherWay,
  mapItems,
  mapNodes,
  mirrored,
  nodesOf,
  pick,
  typed,
  withRules,
} from "../support/arbitrary-years";
import { scoreOnAllLeft, scored } from "../support/play-out";

const answers = (profile, showImagined = true) =>
  describeEvaluation(evaluate(profile, showImagined));
const effective = (item) => item.imaginedGrade ?? item.realGrade;

/** The status and average of every node, and then of the exam. */
function standings(profile) {
  const evaluation = evaluate(profile, true);
  const exam = evaluateExam(evaluation);
  return [
    ...nodesOf(profile).map(({ path }) => resultAt(evaluation, path)),
    { status: exam.status, tally: exam.overall },
  ].map(({ status, tally }) => ({ status, average: tally.average }));
}

function expectNoPassLost(before, after) {
  const lost = before.filter(
    ({ status }, index) => isPass(status) && !isPass(after[index].status),
  );
  expect(lost).toEqual([]);
}

test("raising a grade never lowers an average, or turns a pass into a fail", () => {
  const tenths = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(anyYearEitherWay, fc.nat(), tenths, (profile, index, rise) => {
      const graded = itemsIn(profile).filter(
        (item) => effective(item) !== null,
      );
      fc.pre(graded.length > 0);
      const chosen = pick(graded, index);
      const scale = scaleOf(profile);
      const points = Math.min(
        bestPoints(scale, chosen.maxScore),
        typed(turn(scale, effective(chosen)) + rise / 10),
      );
      const before = standings(profile);
      const after = standings(
        mapItems(profile, (item) =>
          item === chosen
            ? { ...item, imaginedGrade: turn(scale, points) }
            : item,
        ),
      );
      expectNoPassLost(before, after);
      before.forEach(({ average }, level) => {
        if (average === null) return;
        expect(compare(after[level].average, average)).toBeGreaterThanOrEqual(
          0,
        );
      });
    }),
  );
});

const changeSiblings = (profile, change) =>
  mapNodes(profile, (node) => {
    const key = node.kind === "subject" ? "assessments" : "children";
    return { ...node, [key]: change(node[key]) };
  });

test("the order of siblings changes no result", () => {
  fc.assert(
    fc.property(anyYearEitherWay, fc.nat(3), (profile, cut) => {
      const shuffled = changeSiblings(profile, (items) =>
        [...items.slice(cut), ...items.slice(0, cut)].reverse(),
      );
      expect(answers(shuffled).results).toEqual(answers(profile).results);
    }),
  );
});

const byCoefficients = (profile) =>
  mapNodes(profile, (node) =>
    node.kind === "subject" ? { ...node, weightMode: "coef" } : node,
  );

test("the weight mode changes no average and no status", () => {
  const shown = (profile) =>
    Object.values(answers(profile).results).map(({ average, status }) => [
      average,
      status,
    ]);
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      expect(shown(byCoefficients(profile))).toEqual(shown(profile));
    }),
  );
});

test("multiplying all sibling coefficients changes no result but the credits", () => {
  const start = anyYearEitherWay.map(byCoefficients);
  fc.assert(
    fc.property(start, fc.constantFrom(2, 3), (profile, factor) => {
      const scaled = changeSiblings(profile, (items) =>
        items.map((item) => ({
          ...item,
          weight: typed(item.weight * factor),
          ...(item.coefficient && {
            coefficient: typed(item.coefficient * factor),
          }),
        })),
      );
      expect({ ...answers(scaled), credits: null }).toEqual({
        ...answers(profile),
        credits: null,
      });
    }),
  );
});

/** Holds a forecast against `isMetWith`, which plays the year out with some points on what is left. */
function expectForecastHolds({ outlook, needed }, scale, isMetWith) {
  if (outlook === "secured") expect(isMetWith(0)).toBe(true);
  if (outlook === "unreachable")
    expect(isMetWith(bestPoints(scale))).toBe(false);
  if (outlook !== "open") return;
  const points = turn(scale, Number(neededFigure(needed, scale)));
  expect(isMetWith(points)).toBe(true);
  expect(isMetWith(typed(points - 0.01))).toBe(false);
}

test("the needed average that is shown passes, and 0.01 less does not", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const evaluation = evaluate(profile, true);
      const { scale } = evaluation;
      for (const { path } of nodesOf(profile)) {
        const result = resultAt(evaluation, path);
        const endsWith = (points) =>
          resultAt(evaluate(scoreOnAllLeft(profile, points), true), path);
        seen.add(result.outlook).add(result.need?.rule);
        expectForecastHolds(forecastOf(result, scale), scale, (points) =>
          isPass(endsWith(points).status),
        );
        if (result.outlook === "final")
          expect(result.need === null).toBe(isPass(result.status));

        const target = targetForecast(result, evaluation);
        if (!target) continue;
        seen.add(`target ${target.outlook}`);
        const aim = toPoints(scale, profile.rules.target);
        expectForecastHolds(target, scale, (points) => {
          const { status, tally } = endsWith(points);
          return isPass(status) && compare(tally.average, aim) >= 0;
        });
      }
    }),
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      "open",
      "secured",
      "unreachable",
      "floor",
      "minimum",
      "yearly",
      "target open",
      "target secured",
    ]),
  );
});

test("the average that a band needs reaches it, and 0.01 less does not", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const evaluation = evaluate(profile, true);
      const { scale } = evaluation;
      fc.pre(profile.papers.length > 0);
      const isHeld = evaluation.year.tally.average !== null;
      const endsWith = (points) => {
        const score = (items) =>
          items.map((item) => scored(item, points, scale));
        const ended = {
          ...(isHeld ? profile : scoreOnAllLeft(profile, points)),
          papers: score(profile.papers),
          continuous: score(profile.continuous),
        };
        return evaluateExam(evaluate(ended, true));
      };
      evaluateExam(evaluation).bands.forEach((band, index) => {
        seen.add(band.verdict).add(band.isSetByFloor);
        expectForecastHolds(
          band,
          scale,
          (points) => endsWith(points).bands[index].isReached,
        );
      });
    }),
  );
  expect(seen.size).toBe(7);
});

test("a target changes no status and no needed average", () => {
  const apartFromTarget = (profile) => {
    const { results, priorities: _, ...others } = answers(profile);
    return [
      Object.values(results).map((result) => ({ ...result, target: null })),
      others,
    ];
  };
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      fc.pre(profile.rules.target !== null);
      expect(apartFromTarget(profile)).toEqual(
        apartFromTarget(withRules(profile, { target: null })),
      );
    }),
  );
});

test("a year where lower is better has the statuses, outlooks and priorities of its mirror image", () => {
  function verdicts(profile) {
    const { results, priorities, credits, exam } = answers(profile);
    return {
      nodes: Object.values(results).map(({ status, outlook, target }) => [
        status,
        outlook,
        target?.outlook,
      ]),
      exam: exam && [exam.status, exam.band, exam.bands[10].outlook],
      priorities,
      credits,
    };
  }
  fc.assert(
    fc.property(anyMirrorableYear, (profile) => {
      expect(verdicts(mirrored(profile))).toEqual(verdicts(profile));
    }),
  );
});

const onScale = (scale) => (profile) =>
  underDraft(profile, { ...rulesDraftOf(profile), scale: String(scale) });

test("converting to another scale, and on to another, never turns a pass into a fail", () => {
  const scale = fc.oneof(
    fc.constantFrom(1, 3, 7, 10, 15, 30, 100, 1000),
    fc.integer({ min: 100, max: 100_000 }).map((n) => n / 100),
  );
  fc.assert(
    fc.property(anyYear, scale, scale, (profile, first, second) => {
      const once = onScale(first)(profile);
      expect(once.scale).toBe(first);
      expectNoPassLost(standings(profile), standings(once));
      expectNoPassLost(standings(once), standings(onScale(second)(once)));
    }),
  );
});

test.each([3, 7, 13.37, 1000])(
  "a year that sits on every limit still passes out of %d",
  (scale) => {
    const onLimit = (name, grade) =>
      subject(name, [assessment("A", grade, { minimum: grade })]);
    const profile = year(
      "Y",
      [period("T", [onLimit("Maths", 6.65), onLimit("Art", 13.55)])],
      {
        type: "secondary",
        rules: {
          passThreshold: 10.1,
          floorGrade: 6.65,
          examModeEnabled: true,
          finalFloor: 10.1,
        },
        papers: [paper("P", 10.1)],
      },
    );
    const statuses = (each) => standings(each).map(({ status }) => status);
    expect(statuses(profile)).toEqual([
      "passed",
      "passedByCompensation",
      "failed",
      "passed",
      "passed",
    ]);
    expect(statuses(onScale(scale)(profile))).toEqual(statuses(profile));
  },
);

test("'Real only' equals the same year with no imagined grades", () => {
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const stripped = mapItems(profile, (item) => ({
        ...item,
        imaginedGrade: null,
      }));
      expect(answers(profile, false)).toEqual(answers(stripped, true));
    }),
  );
});

function someEdit(profile, [kind, index, value]) {
  const { node, path } = pick(nodesOf(profile), index);
  const parent = path.slice(0, -1);
  if (node.kind === "year") {
    return pick(
      [
        clearImagined(),
        changeRules({ compensateInUnit: value > 10 }),
        (each) => onScale(pick([20, 100], value))(each) ?? each,
      ],
      kind,
    );
  }
  if (kind === 0) return removeBranch(parent, node.id);
  if (kind === 1) return moveBranch(parent, node.id, value % 2 ? 1 : -1);
  if (node.kind !== "subject" || kind === 5) {
    const own = node.kind === "unit" && { passThreshold: 8 + value / 2 };
    return putBranch(parent, node, { name: "Art", weight: value + 1, ...own });
  }
  const item = pick(node.assessments, value) ?? assessment("A", null);
  return kind === 2
    ? removeAssessment(path, item.id)
    : putAssessment(path, { ...item, realGrade: value / 4 });
}

test("results after a run of edits equal those computed afresh", () => {
  const step = fc.tuple(
    fc.nat(5),
    fc.nat(),
    fc.nat(20),
    fc.constantFrom(true, true, true, false),
  );
  fc.assert(
    fc.property(anyYear, fc.array(step, { maxLength: 8 }), (start, steps) => {
      let profile = start;
      let latest = evaluate(profile, true);
      for (const [kind, index, value, showImagined] of steps) {
        profile = someEdit(profile, [kind, index, value])(profile);
        latest = evaluate(profile, showImagined, latest);
        expect(latest).toEqual(evaluate(profile, showImagined));
      }
    }),
    { numRuns: 150 },
  );
});

test("an edit recomputes its own path, and nothing else", () => {
  const profile = makeYear([2, 3, 3, 3], 1);
  const { node, path } = nodesOf(profile).at(-1);
  const before = evaluate(profile, true);
  const edited = putAssessment(path, {
    ...node.assessments[0],
    realGrade: 1.25,
  })(profile);
  const after = evaluate(edited, true, before);
  const recomputed = nodesOf(profile).filter(
    (each) => resultAt(before, each.path) !== resultAt(after, each.path),
  );
  expect(recomputed.map((each) => each.node.kind)).toEqual([
    "year",
    "period",
    "unit",
    "subject",
  ]);
});
