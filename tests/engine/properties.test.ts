// What a change to a year may do to its results.
import * as fc from "fast-check";
import {
  bestPoints,
  effectiveGrade,
  evaluate,
  evaluateExam,
  isPass,
  missingPercent,
  scaleOf,
  turn,
} from "@/engine";
import { compare } from "@/engine/exact";
import {
  BLANK,
  carryOut,
  changeScale,
  entriesIn,
  inOrder,
  putSitting,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import {
  assessment,
  paper,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import {
  anyMirrorableYear,
  anyYear,
  anyYearEitherWay,
  mapItems,
  mapNodes,
  mapSittings,
  mirrored,
  pick,
  resultsOf,
  typed,
  withRules,
} from "../support/arbitrary-years";

fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 200 });

const answers = (profile, showImagined = true) =>
  describeEvaluation(evaluate(profile, showImagined));
const isGraded = (sitting) => effectiveGrade(sitting, true) !== null;
const counted = (items) => items.filter(({ excluded }) => !excluded);

/** Every node that counts, each yearly average, and the exam. */
function verdictsOf(profile) {
  const evaluation = evaluate(profile, true);
  return [
    ...resultsOf(evaluation.year).map(({ result }) => result),
    ...evaluation.yearly,
    evaluateExam(evaluation),
  ];
}

function expectNoPassLost(before, after) {
  const lost = before.flatMap(({ status }, index) =>
    isPass(status) && !isPass(after[index].status) ? index : [],
  );
  expect(lost).toEqual([]);
}

function expectSameStandings(before, after) {
  const [was, is] = [before, after].map(verdictsOf);
  const differing = was.flatMap(({ status, tally: { average } }, index) =>
    status !== is[index].status ||
    (average && compare(average, is[index].tally.average) !== 0)
      ? index
      : [],
  );
  expect(differing).toEqual([]);
}

test("raising a grade never lowers an average, or turns a pass into a fail", () => {
  const tenths = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(anyYearEitherWay, fc.nat(), tenths, (profile, index, rise) => {
      const graded = entriesIn(profile).filter(({ sitting }) =>
        isGraded(sitting),
      );
      fc.pre(graded.length > 0);
      const { slot, sitting, maxScore } = pick(graded, index);
      const scale = scaleOf(profile);
      const points = Math.min(
        bestPoints(scale, maxScore),
        typed(turn(scale, effectiveGrade(sitting, true)) + rise / 10),
      );
      const raise = putSitting(slot, { imaginedGrade: turn(scale, points) });
      const [before, after] = [profile, raise(profile)].map(verdictsOf);
      expectNoPassLost(before, after);
      const lowered = before.flatMap(({ tally: { average } }, level) =>
        average && compare(after[level].tally.average, average) < 0
          ? level
          : [],
      );
      expect(lowered).toEqual([]);
    }),
  );
});

function isAllGraded(node) {
  if (node.overall) return isGraded(node.overall);
  const items = counted(node.assessments ?? []);
  return (
    items.length > 0 && items.every(isGraded) && missingPercent(node) === 0
  );
}

test("an ungraded resit on graded work changes no average and no status", () => {
  fc.assert(
    fc.property(anyYearEitherWay, fc.boolean(), (profile, isWhole) => {
      const resit = { ...BLANK, maxScore: profile.scale };
      const resat = isWhole
        ? mapNodes(profile, (node) =>
            isAllGraded(node) ? { resit, ...node } : node,
          )
        : mapItems(profile, (item) =>
            isGraded(item) ? { resit: { ...BLANK }, ...item } : item,
          );
      expectSameStandings(profile, resat);
    }),
  );
});

test("the grades of what does not count change no result", () => {
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const excluded = entriesIn(profile).filter(({ nodes, item }) =>
        [...nodes, item].some((each) => each?.excluded),
      );
      fc.pre(excluded.length > 0);
      const swaps = excluded.map(({ slot, sitting }) =>
        putSitting(slot, isGraded(sitting) ? BLANK : { realGrade: 1 }),
      );
      expect(answers(inOrder(...swaps)(profile))).toEqual(answers(profile));
    }),
  );
});

test("an overall grade equals one assessment at 100 %, in one subject for a unit", () => {
  const added = new Set();
  function spelledOut({ overall, ...node }) {
    if (!overall) return node;
    const assessments = [assessment("A", null, { ...overall, weight: 100 })];
    if (node.kind === "subject")
      return { ...node, assessments, weightMode: "percent" };
    const { resit, ...unit } = node;
    const only = subject("S", assessments, { weightMode: "percent", resit });
    added.add(only.id);
    return { ...unit, children: [only] };
  }
  const isOwn = ([id]) => !added.has(id);
  function ownAnswers(profile) {
    const { results, stakes, priorities, ...others } = answers(profile);
    const lists = [Object.entries(results), Object.entries(stakes), priorities];
    return [others, ...lists.map((list) => list.filter(isOwn))];
  }
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      expect(ownAnswers(mapNodes(profile, spelledOut))).toEqual(
        ownAnswers(profile),
      );
    }),
  );
  expect(added.size).toBeGreaterThan(20);
});

const changeSiblings = (profile, change) =>
  mapNodes(profile, (node) => {
    const key = node.kind === "subject" ? "assessments" : "children";
    return { ...node, [key]: change(node[key], node) };
  });

test("the order of siblings changes no result, but for that of a pupil's terms", () => {
  fc.assert(
    fc.property(anyYearEitherWay, fc.nat(3), (profile, cut) => {
      const shuffled = changeSiblings(profile, (items, { type }) =>
        type === "secondary"
          ? items
          : [...items.slice(cut), ...items.slice(0, cut)].reverse(),
      );
      expect(answers(shuffled).results).toEqual(answers(profile).results);
    }),
  );
});

const byCoefficients = (node) =>
  node.kind === "subject" ? { ...node, weightMode: "coef" } : node;

test("the weight mode changes no average and no status, unless a resit covers a missing percentage", () => {
  // A subject in which nothing counts is kept in by what it lacks of 100.
  const isPlain = ({ resit, assessments = [] }) =>
    !resit && counted(assessments).length > 0;
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      expectSameStandings(
        profile,
        mapNodes(profile, (node) =>
          isPlain(node) ? byCoefficients(node) : node,
        ),
      );
    }),
  );
});

test("multiplying all sibling coefficients changes no result but the credits", () => {
  const start = anyYearEitherWay.map((profile) =>
    mapNodes(withRules(profile, { creditsToMoveUp: null }), byCoefficients),
  );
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

test("a target changes no status and no needed average", () => {
  const apartFromTarget = (profile) => {
    const { results, priorities, stakes, ...others } = answers(profile);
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
    const { results, priorities, credits, reprieve, exam } = answers(profile);
    return {
      nodes: Object.values(results).map(({ status, outlook, target }) => [
        status,
        outlook,
        target?.outlook,
      ]),
      exam: exam && [
        exam.status,
        exam.band,
        exam.bands[10].outlook,
        exam.reprieve,
      ],
      priorities,
      credits,
      reprieve,
    };
  }
  fc.assert(
    fc.property(anyMirrorableYear, (profile) => {
      expect(verdicts(mirrored(profile))).toEqual(verdicts(profile));
    }),
  );
});

const onScale = (scale) => carryOut(changeScale(scale, false));

test("converting to another scale, and on to another, never turns a pass into a fail", () => {
  const scale = fc.oneof(
    fc.constantFrom(1, 3, 7, 10, 15, 30, 100, 1000),
    fc.integer({ min: 100, max: 100_000 }).map((n) => n / 100),
  );
  fc.assert(
    fc.property(anyYear, scale, scale, (profile, first, second) => {
      const once = onScale(first)(profile);
      expect(once.scale).toBe(first);
      expectNoPassLost(verdictsOf(profile), verdictsOf(once));
      expectNoPassLost(verdictsOf(once), verdictsOf(onScale(second)(once)));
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
    const statuses = (each) => verdictsOf(each).map(({ status }) => status);
    expect(statuses(profile).join(" ")).toBe(
      "passed passedByCompensation failed passed failed passed passed",
    );
    expect(statuses(onScale(scale)(profile))).toEqual(statuses(profile));
  },
);

test("'Real only' equals the same year with no imagined grades", () => {
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const stripped = mapSittings(profile, (sitting) => ({
        ...sitting,
        imaginedGrade: null,
      }));
      expect(answers(profile, false)).toEqual(answers(stripped, true));
    }),
  );
});
