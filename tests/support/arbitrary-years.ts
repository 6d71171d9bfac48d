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
const seldom = (value) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, value);

/** Valid years on a scale where higher is better, with every optional rule on in some. */
function yearsOn(scale, maxima) {
  const outOfTwenty = (...values) =>
    fc.constantFrom(
      ...values.map((value) => value && typed((value * scale) / 20)),
    );
  const gradeUpTo = (most) =>
    fc.integer({ min: 0, max: Math.floor(most * 10) }).map((n) => n / 10);

  const itemFields = fc.constantFrom(...maxima).chain((maxScore) => {
    // Mostly passes, or few years would pass at every level.
    const grade = fc.oneof(
      gradeUpTo(maxScore),
      gradeUpTo(maxScore / 2).map((lost) => typed(maxScore - lost)),
    );
    return fc.record({
      weight,
      maxScore: fc.constant(maxScore),
      realGrade: fc.option(grade, { freq: 4 }),
      imaginedGrade: fc.oneof(fc.constant(null), fc.option(grade, { freq: 2 })),
      minimum:
        (maxScore * 2) % 1 === 0
          ? seldom(gradeUpTo(maxScore * 0.6))
          : fc.constant(null),
    });
  });
  const built = (build, name) =>
    itemFields.map((fields) => build(name, fields.realGrade, { ...fields }));

  const anySubject = fc
    .tuple(
      fc.constantFrom("Maths", "maths", "Art", "Law"),
      list(built(assessment, "A"), 4),
      weight,
      fc.constantFrom("coef", "coef", "percent"),
    )
    .map(([name, items, weight, weightMode]) =>
      subject(name, items, { weight, weightMode }),
    );

  const anyUnit = fc
    .tuple(
      list(anySubject, 3),
      weight,
      seldom(weight),
      outOfTwenty(null, null, 8, 12),
    )
    .map(([items, weight, coefficient, passThreshold]) =>
      unit("U", items, { weight, coefficient, passThreshold }),
    );

  const anyRules = fc
    .record({
      passThreshold: outOfTwenty(10, 10, 8.5, 12),
      floorGrade: outOfTwenty(null, null, 0, 5, 8),
      target: outOfTwenty(null, null, 12, 14.5, 20),
      finalFloor: outOfTwenty(null, null, 8, 11),
      bands: fc.constantFrom("twenty", "morocco", "spain", "hundred", "none"),
      usualPeriods: fc.constantFrom(2, 3),
      compensateInUnit: fc.boolean(),
      compensateUnits: fc.boolean(),
      compensatePeriods: fc.boolean(),
      weighByUnits: fc.boolean(),
      examModeEnabled: fc.boolean(),
      ccWeightPct: fc.constantFrom(40, 40, 33.3, 0, 100),
      sharesByCoefficient: fc.boolean(),
    })
    .map((rules) => ({
      ...rules,
      finalWeightPct: typed(100 - rules.ccWeightPct),
    }));

  return fc.constantFrom("university", "secondary").chain((type) => {
    const isSchool = type === "secondary";
    const anyPeriod = fc
      .tuple(list(isSchool ? anySubject : anyUnit, 3), weight)
      .map(([items, weight]) => ({ ...period("P", items), weight }));
    const examList = (most) => list(built(paper, "E"), isSchool ? most : 0);
    return fc
      .tuple(list(anyPeriod, 3), anyRules, examList(3), examList(2))
      .map(([periods, rules, papers, continuous]) =>
        year("Y", periods, { type, scale, rules, papers, continuous }),
      );
  });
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
  const items = mapItems(profile, (item) => ({
    ...turned(item, "realGrade", "imaginedGrade", "minimum"),
    maxScore: scale,
  }));
  const { rules } = profile;
  return {
    ...mapNodes(items, (node) => turned(node, "passThreshold")),
    scale,
    rules: {
      ...turned(rules, "passThreshold", "floorGrade", "target", "finalFloor"),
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

/** Every node of a tree, with the path to it. */
export function nodesOf(node, path = []) {
  return [
    { node, path },
    ...(node.children ?? []).flatMap((child) =>
      nodesOf(child, [...path, child.id]),
    ),
  ];
}
