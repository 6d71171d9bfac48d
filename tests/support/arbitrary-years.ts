import * as fc from "fast-check";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";

fc.configureGlobal({ seed: 2027, numRuns: 300 });

/** The typed number nearest to a double. */
export const typed = (value) => Number(value.toFixed(6));
export const pick = (items, index) => items[index % items.length];

const weight = fc.constantFrom(1, 1, 2, 3, 0.5, 1.5, 12.5, 33.3, 0.333333);
const list = (item, maxLength) => fc.array(item, { maxLength, size: "max" });
const oneIn = (count, value) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: count - 1 }, value);
const flag = (count) => oneIn(count, fc.constant(true));

/** What is unset has no key, as in storage. */
const defined = (fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );

const gradeUpTo = (most) =>
  fc.integer({ min: 0, max: Math.floor(most * 10) }).map((n) => n / 10);

/** One in `blanks` has no real grade. */
function sittingOutOf(maxScore, blanks) {
  // Mostly passes, or few years would pass at every level.
  const grade = fc.oneof(
    gradeUpTo(maxScore),
    gradeUpTo(maxScore / 2).map((lost) => typed(maxScore - lost)),
  );
  return {
    realGrade: fc.option(grade, { freq: blanks }),
    imaginedGrade: fc.oneof(fc.constant(null), fc.option(grade, { freq: 2 })),
  };
}

/** Valid years on a scale where higher is better, with every optional rule on in some. */
function yearsOn(scale, maxima) {
  const outOfTwenty = (...values) =>
    fc.constantFrom(
      ...values.map((value) => value && typed((value * scale) / 20)),
    );
  const withMaximum = (fieldsOutOf) =>
    fc.oneof(
      ...maxima.map((maxScore) =>
        fc
          .record(fieldsOutOf(maxScore))
          .map((fields) => defined({ maxScore, ...fields })),
      ),
    );

  const itemFields = withMaximum((maxScore) => ({
    weight,
    ...sittingOutOf(maxScore, 4),
    minimum:
      (maxScore * 2) % 1 === 0
        ? oneIn(8, gradeUpTo(maxScore * 0.6))
        : fc.constant(undefined),
    resit: oneIn(12, fc.record(sittingOutOf(maxScore, 2)).map(defined)),
    excluded: flag(12),
  }));
  const built = (build, name) =>
    itemFields.map((fields) => build(name, fields.realGrade, fields));
  const wholeScore = (blanks) =>
    withMaximum((maxScore) => sittingOutOf(maxScore, blanks));

  const anySubject = (credits) =>
    fc
      .record({
        name: fc.constantFrom("Maths", "maths", "Art", "Law", "Latin"),
        items: list(built(assessment, "A"), 4),
        weight,
        weightMode: fc.constantFrom("coef", "coef", "percent"),
        overall: oneIn(2, wholeScore(4)),
        resit: oneIn(9, wholeScore(2)),
        excluded: flag(15),
        credits,
      })
      .map(({ name, items, overall, ...fields }) =>
        subject(
          name,
          items,
          defined({ ...fields, ...(items.length === 0 && { overall }) }),
        ),
      );

  const anyUnit = fc
    .record({
      subjects: list(anySubject(oneIn(3, weight)), 3),
      weight,
      coefficient: oneIn(6, weight),
      passThreshold: outOfTwenty(null, null, 8, 12),
      overall: oneIn(2, wholeScore(4)),
      resit: oneIn(5, wholeScore(2)),
      excluded: flag(12),
      validated: flag(3),
    })
    .map(({ subjects, overall, resit, ...fields }) =>
      unit(
        "U",
        subjects,
        defined({
          ...fields,
          ...(subjects.length === 0 && { overall, resit }),
        }),
      ),
    );

  const anyRules = (ownRules) =>
    fc
      .record({
        passThreshold: outOfTwenty(10, 10, 8.5, 12),
        floorGrade: outOfTwenty(null, null, 0, 5, 8),
        target: outOfTwenty(null, null, 12, 14.5, 20),
        finalFloor: outOfTwenty(null, null, 8, 11),
        resitFrom: outOfTwenty(null, 5, 8),
        bands: fc.constantFrom("twenty", "morocco", "spain", "hundred", "none"),
        usualPeriods: fc.constantFrom(1, 2, 2, 3),
        compensateInUnit: fc.boolean(),
        compensateUnits: fc.boolean(),
        compensatePeriods: fc.boolean(),
        weighByUnits: fc.boolean(),
        resitKeepsLatest: fc.constantFrom(false, false, true),
        resitCapped: fc.constantFrom(false, false, true),
        examModeEnabled: fc.boolean(),
        ccWeightPct: fc.constantFrom(40, 40, 33.3, 0, 100),
        sharesByCoefficient: fc.boolean(),
        continuousByYearly: fc.boolean(),
        own: fc.constantFrom({}, ...ownRules),
      })
      .map(({ own, ...rules }) => ({
        ...rules,
        ...own,
        finalWeightPct: typed(100 - rules.ccWeightPct),
      }));

  const anyPeriods = (children, isOver) =>
    list(
      fc
        .record({ children, weight, excluded: flag(15), isOver })
        .map((fields) => ({ ...period("P", []), ...defined(fields) })),
      3,
    );

  return fc
    .oneof(
      fc.record({
        type: fc.constant("university"),
        periods: anyPeriods(list(anyUnit, 3), fc.constant(undefined)),
        rules: anyRules([{ creditsToMoveUp: 1.5 }, { creditsToMoveUp: 6 }]),
      }),
      fc.record({
        type: fc.constant("secondary"),
        periods: anyPeriods(
          list(anySubject(fc.constant(undefined)), 5),
          fc.constantFrom(undefined, undefined, true, true, true, false),
        ),
        rules: anyRules([
          { allowedFails: 1 },
          { allowedFails: 2 },
          { resitUpTo: 3 },
        ]),
        papers: list(built(paper, "E"), 3),
        continuous: oneIn(2, list(built(paper, "C"), 2)),
      }),
    )
    .map(({ periods, ...fields }) =>
      year("Y", periods, defined({ ...fields, scale })),
    );
}

/** Out of 20, where higher is better. */
export const anyYear = yearsOn(20, [20, 20, 10, 15, 100, 7.5, 33.333333]);

/** Every item is out of the scale, so the year has a mirror image. */
export const anyMirrorableYear = fc
  .oneof(...[4, 5, 20].map((scale) => yearsOn(scale, [scale])))
  .map((profile) => withRules(profile, { bands: "none" }));

export const anyYearEitherWay = fc.oneof(
  anyYear,
  anyMirrorableYear.map(mirrored),
);

/** The same year where lower is better: 0 to 5 becomes 6 to 1. */
export function mirrored(profile) {
  const scale = profile.scale + 1;
  const turned = (holder, ...keys) => ({
    ...holder,
    ...Object.fromEntries(
      keys
        .filter((key) => typeof holder[key] === "number")
        .map((key) => [key, typed(scale - holder[key])]),
    ),
  });
  const grades = mapSittings(profile, (sitting) => ({
    ...turned(sitting, "realGrade", "imaginedGrade", "minimum"),
    ...("maxScore" in sitting && { maxScore: scale }),
  }));
  const limits = ["floorGrade", "target", "finalFloor", "resitFrom"];
  return {
    ...mapNodes(grades, (node) => turned(node, "passThreshold")),
    system: profile.type === "university" ? "germanyFive" : "germanySix",
    scale,
    rules: {
      ...turned(profile.rules, "passThreshold", ...limits),
      lowerIsBetter: true,
    },
  };
}

export function withRules(profile, rules) {
  return { ...profile, rules: { ...profile.rules, ...rules } };
}

/** Rebuilds a tree from its leaves up. */
export function mapNodes(node, change) {
  return change(
    node.kind === "subject"
      ? node
      : {
          ...node,
          children: node.children.map((child) => mapNodes(child, change)),
        },
  );
}

export function mapAssessments(profile, change) {
  return mapNodes(profile, (node) =>
    node.kind === "subject"
      ? { ...node, assessments: node.assessments.map(change) }
      : node,
  );
}

/** The assessments, and the items of the exam too. */
export function mapItems(profile, change) {
  return {
    ...mapAssessments(profile, change),
    papers: profile.papers.map(change),
    continuous: profile.continuous.map(change),
  };
}

/** All that takes a grade: items, overall grades, and the resits of either. */
export function mapSittings(profile, change) {
  const within = (holder) => ({
    ...holder,
    ...(holder.overall && { overall: change(holder.overall) }),
    ...(holder.resit && { resit: change(holder.resit) }),
  });
  return mapNodes(
    mapItems(profile, (item) => within(change(item))),
    within,
  );
}

/** Every node of a tree, with the path to it. */
export function nodesOf(node, path = []) {
  return [
    { node, path },
    ...(node.children ?? []).flatMap((child) =>
      nodesOf(child, [...path, child.id]),
    ),
  ];
}

/** Every result that counts, with the path to it and the results above it. */
export function resultsOf(result, path = [], ancestors = []) {
  return [
    { result, path, ancestors },
    ...result.children.flatMap((child) =>
      resultsOf(child, [...path, child.node.id], [...ancestors, result]),
    ),
  ];
}
