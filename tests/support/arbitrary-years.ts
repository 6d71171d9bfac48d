import * as fc from "fast-check";
import { isToAdd, resultsUnder } from "@/engine";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";

fc.configureGlobal({ seed: 2027, numRuns: 300 });

/** The typed number nearest to a double. */
export const typed = (value) => Number(value.toFixed(6));
export const pick = (items, index) => items[index % items.length];

const weight = fc.constantFrom(1, 1, 2, 3, 0.5, 1.5, 12.5, 33.3, 0.333333);
const list = (item, maxLength) => fc.array(item, { maxLength, size: "max" });
const never = fc.constant(undefined);
const oneIn = (count, value) =>
  fc.oneof({ arbitrary: never, weight: count - 1 }, value);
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

function resitOutOf(maxScore, forYear) {
  return fc
    .record({
      ...sittingOutOf(maxScore, 2),
      forYear,
      imagined: oneIn(5, gradeUpTo(maxScore)),
    })
    .map(({ imagined, ...fields }) =>
      unnamed(
        null,
        defined({
          maxScore,
          ...fields,
          ...(imagined !== undefined && {
            realGrade: null,
            imaginedGrade: imagined,
            isImagined: true,
          }),
        }),
      ),
    );
}

let lastGroup = 0;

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

  const anyItem = (name) =>
    withMaximum((maxScore) => ({
      weight,
      ...sittingOutOf(maxScore, 4),
      minimum:
        name === "A" && (maxScore * 2) % 1 === 0
          ? oneIn(8, gradeUpTo(maxScore * 0.6))
          : never,
      resit: oneIn(12, resitOutOf(maxScore, never)),
      excluded: flag(12),
    })).map((fields) => assessment(name, fields.realGrade, fields));
  // The app keeps a blank overall grade only for its own maximum.
  const anyOverall = withMaximum((maxScore) => sittingOutOf(maxScore, 4)).map(
    (fields) =>
      (fields.realGrade ?? fields.imaginedGrade) === null &&
      fields.maxScore === scale
        ? []
        : [unnamed(fields.realGrade, fields)],
  );
  const anyGroups = fc
    .array(
      fc.record({ items: list(anyItem("A"), 3), weight, excluded: flag(10) }),
      { minLength: 1, maxLength: 3, size: "max" },
    )
    .map((specs) => {
      const groups = specs.map(({ items, ...fields }, index) =>
        defined({ id: `g${++lastGroup}`, name: `G${index + 1}`, ...fields }),
      );
      const assessments = specs.flatMap(({ items }, index) =>
        items.map((item) => ({ ...item, groupId: groups[index].id })),
      );
      return { groups, assessments };
    });

  /** What a subject holds, or a unit with no subjects. */
  const anyHolding = (forYear, groups) =>
    fc
      .record({
        held: fc.oneof(
          {
            arbitrary: fc.record({ assessments: list(anyItem("A"), 4) }),
            weight: 6,
          },
          fc.record({ assessments: anyOverall }),
          { arbitrary: anyGroups, weight: groups },
        ),
        weightMode: fc.constantFrom("coef", "coef", "percent"),
        resit: oneIn(
          8,
          fc.oneof(...maxima.map((maxScore) => resitOutOf(maxScore, forYear))),
        ),
      })
      .map(({ held, ...fields }) => ({ ...held, ...fields }));

  const counting = (count) =>
    oneIn(
      count,
      fc.constantFrom({ excluded: true }, { excluded: true, validated: true }),
    );

  const anySubject = (ofItsType) =>
    fc
      .record({
        name: fc.constantFrom("Maths", "màths", "Art", "Law", "Latin"),
        weight,
        ...ofItsType,
      })
      .map(({ name, holding, marks, ...fields }) =>
        subject(name, [], defined({ ...fields, ...holding, ...marks })),
      );
  const anyUnitSubject = anySubject({
    holding: anyHolding(never, 1),
    marks: counting(12),
    credits: oneIn(2, weight),
  });
  const anySchoolSubject = anySubject({
    holding: anyHolding(flag(2), 2),
    excluded: flag(15),
    isOption: flag(10),
  });

  const anyUnit = fc
    .record({
      subjects: list(anyUnitSubject, 3),
      holding: anyHolding(never, 0),
      weight,
      coefficient: oneIn(6, weight),
      passThreshold: outOfTwenty(null, null, 8, 12),
      marks: counting(12),
    })
    .map(({ subjects, holding, marks, ...fields }) =>
      unit(
        "U",
        subjects,
        defined({ ...fields, ...marks, ...(subjects.length === 0 && holding) }),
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
        periods: anyPeriods(list(anyUnit, 3), never),
        rules: anyRules([{ creditsToMoveUp: 1.5 }, { creditsToMoveUp: 6 }]),
      }),
      fc.record({
        type: fc.constant("secondary"),
        periods: anyPeriods(
          list(anySchoolSubject, 5),
          fc.constantFrom(undefined, undefined, true, true, true, false),
        ),
        rules: anyRules([
          { allowedFails: 1 },
          { allowedFails: 2 },
          { resitUpTo: 3 },
        ]),
        papers: list(anyItem("E"), 3),
        continuous: oneIn(2, list(anyItem("C"), 2)),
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
  const flipped = (holder, ...keys) => ({
    ...holder,
    ...Object.fromEntries(
      keys
        .filter((key) => typeof holder[key] === "number")
        .map((key) => [key, typed(scale - holder[key])]),
    ),
  });
  const grades = mapSittings(profile, (sitting) => ({
    ...flipped(sitting, "realGrade", "imaginedGrade", "minimum"),
    maxScore: scale,
  }));
  const limits = ["floorGrade", "target", "finalFloor", "resitFrom"];
  return {
    ...mapNodes(grades, (node) => flipped(node, "passThreshold")),
    system: profile.type === "university" ? "germanyFive" : "germanySix",
    scale,
    rules: {
      ...flipped(profile.rules, "passThreshold", ...limits),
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

/** Those of subjects and units, overall grades among them. */
export function mapAssessments(profile, change) {
  return mapNodes(profile, (node) =>
    node.assessments
      ? { ...node, assessments: node.assessments.map(change) }
      : node,
  );
}

/** The assessments, and the items of the exam too. */
export function mapItems(profile, change) {
  const mapped = (list) => ({
    ...list,
    assessments: list.assessments.map(change),
  });
  return {
    ...mapAssessments(profile, change),
    papers: mapped(profile.papers),
    continuous: mapped(profile.continuous),
  };
}

/** All that takes a grade: items, and the resits of an item or a holder. */
export function mapSittings(profile, change) {
  const withResit = (first) =>
    first.resit ? { ...first, resit: change(first.resit) } : first;
  return mapNodes(
    mapItems(profile, (item) => withResit(change(item))),
    withResit,
  );
}

/** Every node of a tree, from its root. */
export function nodesOf(node) {
  return [node, ...(node.children ?? []).flatMap(nodesOf)];
}

/** Every result under one and itself, but for the periods that are not added yet. */
export function resultsOf(result) {
  return [result, ...resultsUnder(result)].filter(({ node }) => !isToAdd(node));
}
