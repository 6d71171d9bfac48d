// What a change to a year may do to its results.
import * as fc from "fast-check";
import {
  bestPoints,
  countedIn,
  effectiveGrade,
  evaluate,
  examOf,
  flipped,
  isPass,
  overallOf,
  planLines,
  scaleOf,
} from "@/engine";
import { compare } from "@/engine/exact";
import {
  BLANK,
  NOTHING_HELD,
  carryOut,
  changeScale,
  blankOverall,
  blankResit,
  clearImagined,
  holdersIn,
  nodesDownTo,
  saveSitting,
  sittingsIn,
  inOrder,
  putSitting,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import {
  assessment,
  period,
  subject,
  unnamed,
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

/** Every node that counts, each yearly average, and the exam. */
function verdictsOf(profile) {
  const evaluation = evaluate(profile, true);
  return [
    ...resultsOf(evaluation.year),
    ...evaluation.yearly,
    examOf(evaluation),
  ];
}

function expectNoPassLost(before, after) {
  const lost = before.flatMap((verdict, index) =>
    isPass(verdict) && !isPass(after[index]) ? index : [],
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
      const graded = sittingsIn(profile).filter(({ sitting }) =>
        isGraded(sitting),
      );
      fc.pre(graded.length > 0);
      const located = pick(graded, index);
      const { sitting } = located;
      const scale = scaleOf(profile);
      const points = Math.min(
        bestPoints(scale, sitting.maxScore),
        typed(flipped(scale, effectiveGrade(sitting, true)) + rise / 10),
      );
      const raise = putSitting(located, {
        imaginedGrade: flipped(scale, points),
      });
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

test("an ungraded resit changes no average and no status", () => {
  const withResit = (first) => ({ resit: unnamed(null), ...first });
  fc.assert(
    fc.property(anyYearEitherWay, fc.boolean(), (profile, isWhole) => {
      const resat = isWhole
        ? mapNodes(profile, (node) =>
            node.assessments && countedIn(node).length > 0
              ? withResit(node)
              : node,
          )
        : mapItems(profile, withResit);
      expectSameStandings(profile, resat);
      expect(answers(resat).exam?.band).toBe(answers(profile).exam?.band);
    }),
  );
});

test("adding a period that the year lacks, empty and at the last one's weight, changes no figure", () => {
  function figures(profile, addedId) {
    // An added term is running, so the year is no longer settled, which tags depend on.
    const { priorities, ...all } = answers(profile);
    delete all.results[addedId];
    delete all.credits?.[addedId];
    return [
      all,
      planLines(evaluate(profile, true)).flatMap(({ code, ask }) =>
        ask && !/wouldTake/.test(code) ? ask.grade : [],
      ),
    ];
  }
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      fc.pre(profile.children.length < profile.rules.usualPeriods);
      const last = resultsOf(evaluate(profile, true).year).findLast(
        ({ kind }) => kind === "period",
      );
      const added = { ...period("P", []), weight: last?.weight ?? 1 };
      const longer = { ...profile, children: [...profile.children, added] };
      expect(figures(longer, added.id)).toEqual(figures(profile));
    }),
  );
});

test("imagining any grade or resit changes no real result, and clearing it gives them all back", () => {
  const imaginable = (profile) => [
    ...sittingsIn(profile),
    ...holdersIn(profile)
      .flatMap((holder) => [
        blankOverall(holder, profile) ?? [],
        ...[holder, ...holder.assessments]
          .filter(
            (first) => first.name && !first.resit && !first.children?.length,
          )
          .map((first) => blankResit(`${first.id}r`, holder, first, profile)),
      ])
      .flat(),
  ];
  const indices = fc.array(fc.nat(), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(
      anyYearEitherWay.map(clearImagined()),
      indices,
      (profile, picks) => {
        fc.pre(imaginable(profile).length > 0);
        const tried = picks.reduce(
          (each, index) =>
            saveSitting(pick(imaginable(each), index), {
              imaginedGrade: 1 + (index % 4),
            })(each),
          profile,
        );
        const real = answers(profile);
        expect(answers(tried, false)).toEqual(real);
        expect(answers(clearImagined()(tried))).toEqual(real);
      },
    ),
  );
});

test("the grades of what does not count change no result", () => {
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const excluded = sittingsIn(profile).filter(
        ({ sitting, holder, first = sitting }) =>
          nodesDownTo(profile, holder.id).some((node) => node.excluded) ||
          (first !== holder && !countedIn(holder).includes(first)),
      );
      fc.pre(excluded.length > 0);
      const swaps = excluded.map((located) =>
        putSitting(
          located,
          isGraded(located.sitting) ? BLANK : { realGrade: 1 },
        ),
      );
      expect(answers(inOrder(...swaps)(profile))).toEqual(answers(profile));
    }),
  );
});

test("an overall grade equals one assessment at 100 %, and a unit's own grades one subject", () => {
  const added = new Set();
  function spelledOut(node) {
    if (!node.assessments?.length) return node;
    const { weightMode, assessments, groups, resit } = node;
    const overall = overallOf(node);
    const held = {
      weightMode: overall ? "percent" : weightMode,
      assessments: overall
        ? [{ ...overall, name: "A", weight: 100 }]
        : assessments,
    };
    if (node.kind === "subject") return { ...node, ...held };
    const only = subject("S", [], { ...held, groups, resit });
    added.add(only.id);
    return { ...node, ...NOTHING_HELD, children: [only] };
  }
  const isOwn = ([id]) => !added.has(id);
  function ownAnswers(profile) {
    const {
      results,
      plan,
      targetPlan = {},
      priorities,
      ...others
    } = answers(profile);
    return [
      others,
      Object.entries(results).filter(isOwn),
      Object.values(plan),
      Object.values(targetPlan),
    ];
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
    const key = node.assessments?.length ? "assessments" : "children";
    return { ...node, [key]: node[key] && change(node[key], node) };
  });

test("the order of siblings changes no result, but for that of a pupil's terms", () => {
  fc.assert(
    fc.property(anyYearEitherWay, fc.nat(3), (profile, cut) => {
      // Of several resits for the year, the last counts.
      fc.pre(
        sittingsIn(profile).filter(({ sitting }) => sitting.forYear).length < 2,
      );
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
  node.assessments ? { ...node, weightMode: "coef" } : node;

test("the weight mode changes no average and no status, unless a resit covers a missing percentage", () => {
  // A subject in which nothing counts is kept in by what it lacks of 100.
  const isPlain = (node) =>
    node.assessments && !node.resit && countedIn(node).length > 0;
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
    const { results, priorities, targetPlan, ...others } = answers(profile);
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
        papers: [assessment("P", 10.1)],
      },
    );
    const statuses = (each) => verdictsOf(each).map(({ status }) => status);
    expect(statuses(profile).join(" ")).toBe(
      "passed passedByCompensation failed passed failed passed passed",
    );
    expect(statuses(onScale(scale)(profile))).toEqual(statuses(profile));
  },
);

test("'Real only' equals the same year with no imagined grades or resits", () => {
  fc.assert(
    fc.property(anyYearEitherWay, (profile) => {
      const stripped = mapSittings(profile, (sitting) =>
        sitting.isImagined ? undefined : { ...sitting, imaginedGrade: null },
      );
      expect(answers(profile, false)).toEqual(answers(stripped, true));
    }),
  );
});
