// Plays out what each remark, tag and band claims, on generated years.
import {
  ancestorsOf,
  bandRows,
  evaluate,
  examOf,
  isFail,
  isPass,
  isRow,
  resultsUnder,
  hasExam,
  levelName,
  examAboveTerms,
  rankPriorities,
  toPoints,
  yearlyAbove,
} from "@/engine";
import { compare } from "@/engine/exact";
import { bandEndingsOf, endingsOf } from "../support/endings";
import {
  BEST,
  WORST,
  justShortOf,
  playable,
  scoreOf,
} from "../support/play-out";
import { inEnglish, sampleYears, tellingsOf } from "../support/tellings";

const YEARS = sampleYears(400).map((profile) => {
  const evaluation = evaluate(playable(profile), true);
  const { scale } = evaluation;
  const goalOf = endingsOf(evaluation);
  const targetOf = (verdict) =>
    goalOf(verdict, toPoints(scale, profile.rules.target));
  return {
    evaluation,
    scale,
    goalOf,
    targetOf,
    bandOf: bandEndingsOf(evaluation),
    tellings: tellingsOf(evaluation),
  };
});

const scoreAsked = ({ grade, maxScore }, scale) =>
  scoreOf(grade, scale, maxScore);

/** For each of a few sittings, the two most uneven ways to average `score`, as the item weighs them. */
function unevenWays(item, score) {
  const floor = item.averageWith(WORST);
  const span = item.averageWith(BEST) - floor;
  return item.left.slice(0, 3).flatMap((one) => {
    const withOne = (own, others) => (left) => (left === one ? own : others);
    const part = (item.averageWith(withOne(BEST, WORST)) - floor) / span;
    if (!(part > 1e-4 && part < 1 - 1e-4)) return [];
    const lowest = Math.max(WORST, 1 - (1 - score) / part);
    const highest = Math.min(BEST, score / part);
    // These are doubles, so each gets a little more.
    const ample = (each) => Math.min(BEST, each + 1e-6);
    return [lowest, highest].map((own) =>
      withOne(ample(own), ample((score - part * own) / (1 - part))),
    );
  });
}

function namesWhatIsLeft({ on, path, maxScore, weight }, left) {
  if (on === null) return true;
  if (on === "nextTests")
    return left.length > 1 && left.every(({ kind }) => kind === "nextTest");
  if (on === "average" || on === "each")
    return left.length > 1 || left[0]?.kind === "rest";
  if (left.length !== 1) return false;
  const [{ kind, name, within, ...sitting }] = left;
  const names = [...within.map((node) => node.name), name];
  const isSame = {
    assessment: kind === "overall",
    weighedTest: kind === "nextTest" && weight === sitting.weight,
  };
  return (
    maxScore === sitting.maxScore &&
    (on === kind || isSame[on]) &&
    path.every((each) => names.includes(each))
  );
}

/** The grade asked meets `goal`, and 0.01 less does not. On average, however uneven. */
function isJustEnough(ask, goal, scale, on = ask.on) {
  const score = scoreAsked(ask, scale);
  return (
    namesWhatIsLeft(ask, goal.left) &&
    goal.isMetWith(score) &&
    !goal.isMetWith(justShortOf(ask.grade, scale, ask.maxScore)) &&
    (on !== "average" ||
      score > BEST ||
      unevenWays(goal, score).every(goal.isMetWith))
  );
}

/** What is left can still win it, or lose it. */
const isOpen = (goal) => goal.isMetWith(BEST) && !goal.isMetWith(WORST);

const isUnder = ({ tally: { average } }, limit, scale) =>
  average !== null && compare(average, toPoints(scale, limit)) < 0;

/** Each kind of claim by its codes, and what must then be true. */
function claimsOf(remark, telling, year) {
  const { evaluation, scale, goalOf } = year;
  const { verdict } = telling;
  const { ask } = remark;
  const own = () => goalOf(verdict);
  const target = () => year.targetOf(verdict);
  const band = () =>
    year.bandOf(verdict.bands.find(({ name }) => name === remark.band));
  const level = () =>
    goalOf(
      telling.levels.find(
        (each) =>
          JSON.stringify(levelName(each, evaluation)) ===
          JSON.stringify(remark.level),
      ),
    );
  const isOpenAbove = () => telling.levels.some((each) => isOpen(goalOf(each)));
  const below = verdict.children ? resultsUnder(verdict) : [];
  const noneFails = (results, kind) =>
    !results.some((each) => each.kind === kind && isFail(each));
  const areNamed = (isCause) =>
    remark.causes.every(({ path }) =>
      [...below, ...evaluation.yearly].some(
        (each) => each.name === path.at(-1) && isCause(each),
      ),
    );
  const missesLimit = (each) => isUnder(each, remark.limit, scale);
  const isNextTest = () =>
    own()
      .left.map(({ kind, weight }) => [kind, weight])
      .join() === `nextTest,${remark.limit}`;
  return [
    [/^pass\.(secured|enough)/, () => own().isMetWith(WORST)],
    [/^pass\.secured$/, () => !isOpenAbove()],
    [/^pass\.(enough|short)Next$/, isNextTest],
    [
      /^pass\.(open|eachIsEnough)$/,
      () => scoreAsked(ask, scale) <= BEST && isJustEnough(ask, own(), scale),
    ],
    [/^pass\.(short|lost|wouldTake)/, () => !own().isMetWith(BEST)],
    [/^pass\.wouldTake/, () => isJustEnough(ask, own(), scale)],
    // A row's second figure is part of the plan, which has a test of its own.
    [
      /^target\.(open|eachIsEnough)$/,
      () =>
        telling.where === "row" ||
        isJustEnough(
          ask,
          target(),
          scale,
          ask.on ?? telling.remarks.find((each) => each.ask?.on).ask.on,
        ),
    ],
    [/^target\.(secured|enough|reached)$/, () => target().isMetWith(WORST)],
    [
      /^target\.(short|lost|missed|needsPass)$/,
      () => !target().isMetWith(BEST),
    ],
    [
      /^target\.(reached|missed|needsPass)$/,
      () => own().averageWith(WORST) === own().averageWith(BEST),
    ],
    [
      /^band\.open$/,
      () => own().isMetWith(WORST) && isJustEnough(ask, band(), scale),
    ],
    [
      /^level\.makesUp$/,
      () =>
        !own().isMetWith(WORST) &&
        level().isMetWith(WORST) &&
        (own().left.length === 0 || !isOpenAbove()),
    ],
    [
      /^level\.(short|lost)/,
      () => !level().isMetWith(telling.where === "row" ? WORST : BEST),
    ],
    [/^plan\.(asks|raised|alone)$/, () => !level().isMetWith(WORST)],
    [/^plan\.helps$/, () => isOpen(level())],
    [/^excused\.offset$/, () => isPass(verdict)],
    [/^level\.makesUp$/, () => telling.tag !== "focus"],
    [
      /^percentToCome$/,
      () =>
        own().left.some(
          ({ kind, weight }) => kind === "rest" && weight === remark.percent,
        ),
    ],
    [/^(missed\.(alone|yearly|tooMany)|excused)/, () => areNamed(isFail)],
    [/^missed\.floor$/, () => areNamed(missesLimit)],
    [/^missed\.(threshold|ownFloor)$/, () => missesLimit(verdict)],
    [/^holds\.threshold$/, () => !missesLimit(verdict)],
    [/^holds\.floors$/, () => !below.some(missesLimit)],
    [/^holds\.yearlyFloors$/, () => !evaluation.yearly.some(missesLimit)],
    [
      /^holds\.(subject|unit|yearly)$/,
      () =>
        noneFails([...below, ...evaluation.yearly], remark.code.split(".")[1]),
    ],
    [/^holds\.(semester|term)$/, () => noneFails(below, "period")],
  ];
}

const quoted = ({ where, verdict, remarks }, { evaluation }) =>
  `${where} of ${verdict.pass.owner.kind}: ${inEnglish(remarks, evaluation).join(" ")}`;

test("whatever is said to be secured, needed, made up for, earned or out of reach is so", () => {
  const [held, untrue] = [new Map(), []];
  const asked = new Set();
  for (const year of YEARS) {
    const checked = new Set();
    for (const telling of year.tellings) {
      for (const remark of telling.remarks) {
        const { id, name } = telling.verdict.pass.owner;
        const key = JSON.stringify([
          id ?? name,
          telling.verdict.holdsTerms,
          remark,
        ]);
        if (checked.has(key)) continue;
        checked.add(key);
        asked.add(remark.ask?.on);
        claimsOf(remark, telling, year).forEach(([codes, isTrue], index) => {
          held.set(index, held.get(index) || codes.test(remark.code));
          if (codes.test(remark.code) && !isTrue())
            untrue.push(
              `Year ${YEARS.indexOf(year)}, ${quoted({ ...telling, remarks: [remark] }, year)}`,
            );
        });
      }
    }
  }
  expect(untrue).toEqual([]);
  expect([...held].filter(([, isTried]) => !isTried)).toEqual([]);
  expect([...asked]).toEqual(
    expect.arrayContaining(
      "assessment average each nextTest overall resit weighedTest".split(" "),
    ),
  );
});

describe("following Priorities to the letter", () => {
  /** The score that the screen asks for on each thing that is left. Where it shows no figure, the worst. */
  function shownBy({ tellings, scale }, isForTarget) {
    const isFollowed = ({ code }) => isForTarget || !/target/.test(code);
    const highest = (...shown) =>
      Math.max(
        WORST,
        ...shown
          .flatMap((each) =>
            each ? [each, ...each.remarks.filter(isFollowed)] : [],
          )
          .flatMap(({ ask }) => (ask ? scoreAsked(ask, scale) : []))
          .filter((score) => score <= BEST),
      );
    const at = (where) => tellings.find((each) => each.where === where);
    return ({ within }) => {
      const row = tellings.find(
        ({ where, verdict }) =>
          where === "row" && verdict.node === within.at(-1),
      );
      return row
        ? highest(row)
        : highest(at("plan"), within[0].kind !== "period" && at("summary"));
    };
  }

  const levelsOf = ({ evaluation }) => {
    const { year, profile } = evaluation;
    const [exam = hasExam(profile) ? examOf(evaluation) : []] =
      examAboveTerms(evaluation);
    return [...year.children, year].concat(exam);
  };

  const failedWith = (scores, year) =>
    levelsOf(year)
      .filter(
        (level) =>
          year.goalOf(level).isMetWith(BEST) &&
          !year.goalOf(level).isMetWith(scores),
      )
      .map(({ kind }) => `Year ${YEARS.indexOf(year)}: ${kind}`);

  test("passes each period, the year and the exam, where they can pass", () => {
    expect(YEARS.flatMap((year) => failedWith(shownBy(year), year))).toEqual(
      [],
    );
  });

  test("does so with uneven grades in a row that says 'on average'", () => {
    const failed = YEARS.flatMap((year) =>
      year.tellings.flatMap(({ verdict, ask }) => {
        if (!ask || !isRow(verdict)) return [];
        const row = year.goalOf(verdict);
        if (!namesWhatIsLeft(ask, row.left))
          return `Year ${YEARS.indexOf(year)}: ${ask.on}`;
        const shown = shownBy(year);
        return (
          ask.on === "average"
            ? unevenWays(row, scoreAsked(ask, year.scale))
            : []
        ).flatMap((uneven) =>
          failedWith(
            (left) => (row.left.includes(left) ? uneven : shown)(left),
            year,
          ),
        );
      }),
    );
    expect(failed).toEqual([]);
  });

  test("reaches the target, and passes, wherever its card gives figures for that", () => {
    const promised = YEARS.filter(({ tellings }) =>
      tellings
        .find(({ where }) => where === "plan")
        .remarks.some(({ code }) =>
          /^plan\.target|^target\.(open|each)/.test(code),
        ),
    );
    expect(promised.length).toBeGreaterThan(50);
    const missed = promised.filter(
      (year) =>
        !year.targetOf(year.evaluation.year).isMetWith(shownBy(year, true)),
    );
    expect(missed.map((year) => YEARS.indexOf(year))).toEqual([]);
  });

  test("a Relax row asks for nothing, unless the year is secured", () => {
    const asking = YEARS.filter(({ tellings }) =>
      tellings.some(({ tag, ask }) => tag === "relax" && ask),
    );
    expect(
      asking.filter(
        ({ evaluation, goalOf }) => !goalOf(evaluation.year).isMetWith(WORST),
      ).length,
    ).toBe(0);
  });

  test("a subject's own card asks for no less than its row does", () => {
    const misleading = YEARS.flatMap((year) =>
      year.tellings.flatMap(({ verdict, ask }) => {
        if (!ask || verdict.outlook === "unreachable") return [];
        const card = year.tellings.find((each) => each.verdict === verdict);
        return card.remarks.some((each) => each.ask?.grade === ask.grade)
          ? []
          : quoted(card, year);
      }),
    );
    expect(misleading).toEqual([]);
  });
});

test("what has nothing left is Relax only if it or its yearly average passes, or a level above does whatever is scored", () => {
  const tags = new Set();
  for (const { evaluation, goalOf } of YEARS) {
    for (const { result, tag } of rankPriorities(evaluation).finished) {
      const isSafe = (verdict) => goalOf(verdict).isMetWith(WORST);
      tags.add(`${tag}, ${isSafe(result) ? "passed" : "failed"}`);
      expect(goalOf(result).left).toEqual([]);
      const yearly = yearlyAbove(result.node, evaluation);
      if (tag === "relax" && !(yearly && isPass(yearly)))
        expect(
          [result, ...ancestorsOf(result.node.id, evaluation)].some(isSafe),
        ).toBe(true);
    }
  }
  expect([...tags].sort()).toEqual([
    "focus, failed",
    "focus, passed",
    "relax, failed",
    "relax, passed",
  ]);
});

test("each row of the table of bands is so", () => {
  const states = new Set();
  const untrue = [];
  for (const [index, year] of YEARS.entries()) {
    const { evaluation, scale, goalOf, bandOf, tellings } = year;
    if (!hasExam(evaluation.profile)) continue;
    const exam = examOf(evaluation);
    const { remarks } = tellings.find(({ where }) => where === "bands");
    const isOnAverage = remarks.some(({ code }) => code === "left.onAverage");
    const one = remarks.find(({ code }) => code === "left.one");
    for (const { name, from, state } of bandRows(exam, evaluation)) {
      const band = exam.bands.find((each) => each.name === name);
      const goal = band ? bandOf(band) : goalOf(exam, toPoints(scale, from));
      states.add(state.on ? "needs" : state);
      if (state.on) {
        const ask = {
          ...(one?.ask ?? { on: null }),
          grade: state.grade,
          maxScore: state.maxScore,
        };
        if (!isJustEnough(ask, goal, scale, isOnAverage && "average"))
          untrue.push(`Year ${index}: ${from}`);
      } else {
        const isMet = /secured|reached|enough/.test(state);
        if (goal.isMetWith(isMet ? WORST : BEST) !== isMet)
          untrue.push(`Year ${index}: ${from} ${state}`);
      }
    }
  }
  expect(untrue).toEqual([]);
  expect([...states].sort().join(" ")).toBe(
    "enough lost missed needs reached secured short",
  );
});
