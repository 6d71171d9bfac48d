// Plays out what each remark, tag and band claims, on generated years.
import {
  bandRows,
  creditsOf,
  evaluate,
  evaluateExam,
  hasExam,
  levelName,
  levelsAbove,
  rankPriorities,
  toPoints,
} from "@/engine";
import { endingsOf } from "../support/endings";
import {
  BEST,
  WORST,
  justShortOf,
  playOut,
  playable,
  scoreOf,
} from "../support/play-out";
import {
  inEnglish,
  isRanked,
  sampleYears,
  tellingsOf,
} from "../support/tellings";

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
    levelGoal: (level) =>
      (levelName(level) === "target" ? targetOf : goalOf)(level),
    tellings: tellingsOf(evaluation),
  };
});

const scoreAsked = ({ grade, maxScore }, scale) =>
  scoreOf(grade, scale, maxScore);

/** Scores on what is left in `item`, and the best on all else. */
const only = (item, score) => (left) => {
  if (!item.left.includes(left)) return BEST;
  return typeof score === "number" ? score : score(left);
};

/** For each of a few sittings, the two most uneven ways to average `score`, as the item weighs them. */
function unevenWays(item, score) {
  const floor = item.averageWith(WORST);
  const span = item.averageWith(BEST) - floor;
  return item.left.slice(0, 3).flatMap((one) => {
    const withOne = (own, others) => (left) => (left === one ? own : others);
    const share = (item.averageWith(withOne(BEST, WORST)) - floor) / span;
    if (!(share > 1e-4 && share < 1 - 1e-4)) return [];
    const lowest = Math.max(WORST, 1 - (1 - score) / share);
    const highest = Math.min(BEST, score / share);
    // These are doubles, so each gets a little more.
    const ample = (each) => Math.min(BEST, each + 1e-6);
    return [lowest, highest].map((own) =>
      withOne(ample(own), ample((score - share * own) / (1 - share))),
    );
  });
}

function namesWhatIsLeft({ on, path, maxScore }, left) {
  if (/^(average|each)/.test(on))
    return left.length > 1 || left[0].kind === "rest";
  const [{ kind, name, place, ...sitting }, ...others] = left;
  const names = [
    ...(Array.isArray(place) ? place.map((node) => node.name) : []),
    name,
  ];
  return (
    others.length === 0 &&
    maxScore === sitting.maxScore &&
    (on === kind || (on === "item" && kind === "overall")) &&
    path.every((each) => names.includes(each))
  );
}

/** The grade asked of `item` meets `goal`, and 0.01 less does not. On average, however uneven. */
function isJustEnough(ask, goal, scale, item = goal) {
  const score = scoreAsked(ask, scale);
  const isMetWith = (each) =>
    goal.isMetWith(item === goal ? each : only(item, each));
  const isAverage = ask.on.startsWith("average") && score <= BEST;
  return (
    namesWhatIsLeft(ask, item.left) &&
    isMetWith(score) &&
    !isMetWith(justShortOf(ask.grade, scale, ask.maxScore)) &&
    (!isAverage || unevenWays(item, score).every(isMetWith))
  );
}

/** Those that what is left can still win or lose. */
const openGoalsOver = ({ levels }, year, isWanted = () => true) =>
  levels
    .filter(isWanted)
    .map(year.levelGoal)
    .filter((goal) => goal.isMetWith(BEST) && !goal.isMetWith(WORST));

/** Each kind of claim by its codes, and what must then be true. */
function claimsOf(remark, telling, year) {
  const { evaluation, scale, goalOf } = year;
  const { verdict } = telling;
  const { ask } = remark;
  const own = () => goalOf(verdict);
  const target = () => year.targetOf(verdict);
  const band = () =>
    goalOf(
      verdict,
      verdict.bands.find(({ name }) => name === remark.band).start,
    );
  const level = () =>
    year.levelGoal(
      telling.levels.find(
        (each) =>
          JSON.stringify(levelName(each)) === JSON.stringify(remark.level),
      ),
    );
  const isSpared = () =>
    openGoalsOver(telling, year).every((goal) =>
      goal.isMetWith(only(own(), WORST)),
    );
  const isNextTest = () =>
    own()
      .left.map(({ kind }) => kind)
      .join() === "nextTest";
  function keepsCredits() {
    const ended = playOut(evaluation, () => WORST);
    const semesters = ended.profile.children.filter(
      ({ id }) => id === (telling.path[0] ?? id),
    );
    return creditsOf(semesters, ended).earned >= remark.earned;
  }
  return [
    [/^pass\.(secured|enough)/, () => own().isMetWith(WORST)],
    [/^pass\.secured$/, () => openGoalsOver(telling, year).length === 0],
    [/^pass\.(enough|short)Next$/, isNextTest],
    [
      /^pass\.open$/,
      () => scoreAsked(ask, scale) <= BEST && isJustEnough(ask, own(), scale),
    ],
    [/^pass\.(short|lost|wouldTake)/, () => !own().isMetWith(BEST)],
    [/^pass\.wouldTake$/, () => isJustEnough(ask, own(), scale)],
    [/^target\.open$/, () => isJustEnough(ask, target(), scale)],
    [/^target\.(secured|enough|reached)$/, () => target().isMetWith(WORST)],
    [
      /^target\.(short|lost|missed|needsPass)$/,
      () => !target().isMetWith(BEST),
    ],
    [/^target\.(reached|missed|needsPass)$/, () => own().left.length === 0],
    [
      /^band\.open$/,
      () => own().isMetWith(WORST) && isJustEnough(ask, band(), scale),
    ],
    [/^level\.stake$/, () => isJustEnough(ask, level(), scale, own())],
    [
      /^level\.covers/,
      () => !own().isMetWith(WORST) && level().isMetWith(WORST),
    ],
    [/^level\.covers/, () => !isRanked(verdict) || isSpared()],
    [
      /^level\.depends$/,
      () => level().isMetWith(BEST) && !level().isMetWith(WORST),
    ],
    [/^level\.(short|lost)$/, () => !level().isMetWith(BEST)],
    [/^(credits|debts)$/, keepsCredits],
  ];
}

const quoted = ({ where, verdict, remarks }, { evaluation }) =>
  `${where} of ${verdict.pass.owner.kind}: ${inEnglish(remarks, evaluation).join(" ")}`;

test("whatever is said to be secured, needed, at stake, made up for, earned or out of reach is so", () => {
  const [held, untrue] = [new Map(), []];
  const asked = new Set();
  for (const year of YEARS) {
    const checked = new Set();
    for (const telling of year.tellings) {
      for (const remark of telling.remarks) {
        const { id, name } = telling.verdict.pass.owner;
        const key = JSON.stringify([id ?? name, remark]);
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
  expect(untrue.slice(0, 5)).toEqual([]);
  expect([...held].filter(([, isTried]) => !isTried)).toEqual([]);
  expect([...asked].filter(Boolean).sort().join(" ")).toBe(
    "average averageHere each eachHere item nextTest overall resit",
  );
});

test("no card or row hides a stake: its highest figure keeps every level above within reach", () => {
  const misleading = YEARS.flatMap((year) =>
    year.tellings.flatMap((telling) => {
      const { where, verdict, remarks } = telling;
      if ((where !== "card" && where !== "row") || !isRanked(verdict))
        return [];
      function keeps(shown, isWanted) {
        const scores = shown.flatMap(({ ask }) =>
          ask ? scoreAsked(ask, year.scale) : [],
        );
        const scored = only(year.goalOf(verdict), Math.max(WORST, ...scores));
        return openGoalsOver(telling, year, isWanted).every((goal) =>
          goal.isMetWith(scored),
        );
      }
      // She may settle for a pass, and go by the figure that is labelled so.
      const forPass = remarks.filter(({ code }) => code !== "target.open");
      const isTrue =
        keeps(remarks) &&
        (!forPass.some(({ ask }) => ask) ||
          keeps(forPass, (level) => levelName(level) !== "target"));
      return isTrue ? [] : quoted(telling, year);
    }),
  );
  expect(misleading.slice(0, 5)).toEqual([]);
});

test("she can score the worst on all that is Relax at once, and lose no level that is within reach", () => {
  let underOpenLevels = 0;
  for (const year of YEARS) {
    const relaxed = rankPriorities(year.evaluation)
      .ahead.filter(({ tag }) => tag === "relax")
      .map(({ result, ancestors }) => ({
        verdict: result,
        levels: levelsAbove(result, ancestors, year.evaluation),
      }));
    const eased = relaxed.flatMap(({ verdict }) => year.goalOf(verdict).left);
    const scored = only({ left: eased }, WORST);
    for (const row of relaxed) {
      const above = openGoalsOver(row, year);
      underOpenLevels += above.length;
      const goals = [year.goalOf(row.verdict), ...above];
      expect(goals.every((goal) => goal.isMetWith(scored))).toBe(true);
    }
  }
  expect(underOpenLevels).toBeGreaterThan(20);
});

test("what has nothing left is Relax only if it passes, or a level above does whatever she scores", () => {
  const tags = new Set();
  for (const { evaluation, goalOf } of YEARS) {
    for (const { result, ancestors, tag } of rankPriorities(evaluation)
      .finished) {
      const isSafe = (verdict) => goalOf(verdict).isMetWith(WORST);
      tags.add(`${tag}, ${isSafe(result) ? "passed" : "failed"}`);
      expect(goalOf(result).left).toEqual([]);
      if (tag === "relax")
        expect([result, ...ancestors].some(isSafe)).toBe(true);
    }
  }
  expect([...tags].sort()).toEqual([
    "focus, failed",
    "relax, failed",
    "relax, passed",
  ]);
});

test("each row of the table of bands is so", () => {
  const states = new Set();
  for (const { evaluation, scale, goalOf, tellings } of YEARS) {
    if (!hasExam(evaluation.profile)) continue;
    const exam = evaluateExam(evaluation);
    const { remarks } = tellings.find(({ where }) => where === "bands");
    const isOnAverage = remarks.some(({ code }) => code === "left.onAverage");
    for (const { band, state } of bandRows(exam, evaluation)) {
      const goal = goalOf(exam, band.start);
      states.add(state.on ? "needs" : state);
      if (state.on) {
        expect(isJustEnough(state, goal, scale)).toBe(true);
        expect(isOnAverage).toBe(state.on === "average");
      } else if (/secured|reached|enough/.test(state)) {
        expect(goal.isMetWith(WORST)).toBe(true);
      } else expect(goal.isMetWith(BEST)).toBe(false);
    }
  }
  expect([...states].sort().join(" ")).toBe(
    "enough missed needs reached secured short unreachable",
  );
});
