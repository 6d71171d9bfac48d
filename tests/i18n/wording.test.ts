// How the remarks of generated years read.
import {
  bandRows,
  cardLines,
  creditsIn,
  evaluate,
  examOf,
  hasExam,
  isProvisional,
} from "@/engine";
import { runningTerms } from "@/engine/terms";
import { LANGUAGES, describeRemark, translatorFor } from "@/i18n";
import {
  inEnglish,
  readable,
  sampleYears,
  tellingsOf,
} from "../support/tellings";

const EVALUATIONS = sampleYears(1000).map((profile) => evaluate(profile, true));
const TELLINGS = EVALUATIONS.flatMap((evaluation) =>
  tellingsOf(evaluation).map((telling) => ({
    ...telling,
    evaluation,
    lines: inEnglish(telling.remarks, evaluation),
  })),
);

const quoted = ({ where, verdict, lines }) =>
  `${where} of ${verdict.pass.owner.kind}: ${lines.join(" ")}`;

function expectNone(isFaulty) {
  expect(TELLINGS.filter(isFaulty).slice(0, 5).map(quoted)).toEqual([]);
}

/** One remark of each shape, since its numbers and names change no wording. */
const SHAPES = new Map(
  TELLINGS.flatMap(({ remarks, lines, evaluation: { scale } }) =>
    remarks.map((remark, index) => [
      scale.lowerIsBetter +
        lines[index].replace(/[\d.]+|M.ths|Art|Law|Latin/gi, ""),
      { remark, scale },
    ]),
  ),
);

test.each(LANGUAGES)(
  "in %s, no remark has an empty or unfilled parameter",
  (language) => {
    const faulty = [...SHAPES.values()]
      .map(({ remark, scale }) =>
        describeRemark(translatorFor(language, scale), remark),
      )
      .filter(
        (text) =>
          /[{}—]|undefined|null|NaN|[\u2066-\u2068]\u2069|[a-z]\.[a-z]|\(\)|  /.test(
            text.replaceAll("——", ""),
          ) ||
          text.split(/[\u2066-\u2068]/).length !== text.split("\u2069").length,
      );
    expect(faulty.slice(0, 5)).toEqual([]);
  },
);

test("where lower is better, no remark says above, under, more or at least, or shows a maximum", () => {
  const says =
    (words) =>
    ({ evaluation, lines }) =>
      evaluation.scale.lowerIsBetter && words.test(lines.join(" "));
  expectNone(says(/\b(above|under|more(?! test)|at least|minimum)\b|\//i));
  expect(TELLINGS.some(says(/or better/))).toBe(true);
});

describe("while more may follow than is entered", () => {
  const SETTLING =
    /secured|out of reach(?! so far)|without a resit|reached|makes up/i;

  /** It is in or above a running term, or rests on the terms holding while they can still move. */
  function isUnsettled(kind, termId, { profile, year }, holdsTerms) {
    const isRunning = runningTerms(profile);
    const running = year.children
      .map(({ node }) => node)
      .filter((term) => isRunning[profile.children.indexOf(term)]);
    if (termId) return running.some(({ id }) => id === termId);
    const isApart =
      kind === "exam" &&
      (profile.rules.ccWeightPct === 0 ||
        profile.continuous.assessments.some(({ excluded }) => !excluded));
    const mayMove =
      holdsTerms &&
      !profile.rules.continuousByYearly &&
      year.outlook !== "final";
    return !isApart && (running.length > 0 || mayMove);
  }

  const periodOf = (name, { profile }) =>
    profile.children.find(
      (period) =>
        period.id === name || period.children.some(({ id }) => id === name),
    )?.id;

  const isAboutUnsettled = ({ code, level }, { verdict, evaluation }) => {
    const { kind, id } = verdict.pass.owner;
    if (level && !code.startsWith("target"))
      return isUnsettled(level, periodOf(level.name, evaluation), evaluation);
    return isUnsettled(
      kind,
      periodOf(id, evaluation),
      evaluation,
      verdict.holdsTerms,
    );
  };

  const settles = (isAbout) => (telling) =>
    telling.remarks.some(
      (remark, index) =>
        SETTLING.test(telling.lines[index]) &&
        isAboutUnsettled(remark, telling) === isAbout,
    );

  test("no remark calls it secured, reached or out of reach", () => {
    expectNone(settles(true));
    expect(TELLINGS.some(settles(false))).toBe(true);
  });

  test("its badge says 'so far'", () => {
    expectNone(
      (telling) =>
        isAboutUnsettled({}, telling) && !isProvisional(telling.verdict),
    );
  });

  test("a band is enough or not enough so far", () => {
    const states = EVALUATIONS.filter(
      (evaluation) =>
        hasExam(evaluation.profile) &&
        isUnsettled("exam", null, evaluation, examOf(evaluation).holdsTerms),
    )
      .flatMap((evaluation) => bandRows(examOf(evaluation), evaluation))
      .flatMap(({ state }) => (state.on ? [] : state));
    expect(new Set(states)).toEqual(new Set(["enough", "short"]));
  });
});

test("'whatever you score' is said only when no level above is open, or may yet be", () => {
  const isSaid = ({ lines }) => /whatever you score/.test(lines.join(" "));
  expect(TELLINGS.some(isSaid)).toBe(true);
  expectNone(
    (telling) =>
      isSaid(telling) &&
      telling.levels.some(
        ({ outlook, isOpenEnded }) => outlook === "open" || isOpenEnded,
      ),
  );
});

test("nothing is said twice", () => {
  expectNone(({ lines }) => new Set(lines).size < lines.length);
});

test("a card with something left has a line for the pass, and for the target unless the plan needs the room", () => {
  expectNone(({ where, verdict, remarks, evaluation }) => {
    const has = (codes) => remarks.some(({ code }) => codes.test(code));
    return (
      where === "card" &&
      verdict.outlook !== "final" &&
      !(
        has(/^pass/) &&
        (evaluation.profile.rules.target === null || has(/^target|^plan/))
      )
    );
  });
});

describe("in English no card passes 35 words", () => {
  const NAME = /\u2068[^\u2069]*\u2069/g;
  const wordsIn = (text) =>
    readable(text.replace(NAME, "name"))
      .split(" ")
      .filter((word) => /[\p{L}\d—]/u.test(word));

  /** All that its component draws but the bar's labels, and the chip under the plan. */
  function textOf(card, { verdict, remarks, evaluation }) {
    const translator = translatorFor("en", evaluation.scale);
    const { t, average, scale } = translator;
    const { kind } = verdict.pass.owner;
    const { level, standing, tally } = verdict;
    const { honours, bands } = verdict;
    const credits = verdict.node && creditsIn(verdict.node, evaluation);
    const frames = {
      result: [
        t(`average.${level}`),
        level === "subject" && "T1",
        !scale.lowerIsBetter && `/ ${scale.max}`,
        tally.simulated && `${t("toggle.real")} 1.00`,
        kind === "year" &&
          t(
            evaluation.profile.rules.target === null
              ? "target.set"
              : "target.current",
            { target: 1 },
          ),
        level === "term" && t("term.reopen"),
        credits?.entered && t("result.credits", { earned: 1, count: 2 }),
        !tally.simulated &&
          (credits?.simulated ||
            (verdict.node && cardLines(verdict, evaluation).simulated)) &&
          t("result.simulated"),
        t("action.why"),
      ],
      outlook: [t(`level.${level}`), t("action.why")],
      summary: [t("exam.title")],
    };
    return [
      ...frames[card],
      average(verdict.tally.average),
      t(`status.${standing}`, {}, [level]),
      standing !== "incomplete" &&
        t(isProvisional(verdict) ? "result.soFar" : "result.onGradesEntered"),
      tally.simulated && t("result.simulated"),
      honours &&
        bands.length > 1 &&
        t("exam.band", {
          label: t(`band.${honours.name}`),
          from: honours.from,
        }),
      ...remarks.map((remark) => describeRemark(translator, remark)),
    ]
      .filter(Boolean)
      .join(" ");
  }

  test.each([
    [
      "a year, period, unit or subject",
      "result",
      ({ where }) => where === "card",
    ],
    ["the year in Priorities", "outlook", ({ where }) => where === "plan"],
    ["the exam", "result", ({ where }) => where === "examCard"],
    ["the exam's summary", "summary", ({ where }) => where === "summary"],
  ])("%s", (_, card, isShown) => {
    const texts = TELLINGS.filter(isShown).map((telling) =>
      textOf(card, telling),
    );
    expect(texts.length).toBeGreaterThan(100);
    const long = texts.filter((text) => wordsIn(text).length > 35);
    expect(long.slice(0, 5).map(readable)).toEqual([]);
  });
});
