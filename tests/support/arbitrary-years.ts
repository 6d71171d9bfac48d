import * as fc from "fast-check";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const weight = fc.constantFrom(1, 1, 2, 3, 0.5, 1.5, 12.5, 33.3, 0.333333);
const list = (item, maxLength) => fc.array(item, { maxLength, size: "max" });

const anyAssessment = fc
  .constantFrom(20, 20, 10, 15, 100, 7.5, 33.333333)
  .chain((maxScore) => {
    const grade = fc
      .integer({ min: 0, max: Math.floor(maxScore * 10) })
      .map((tenths) => tenths / 10);
    return fc.record({
      weight,
      maxScore: fc.constant(maxScore),
      realGrade: fc.option(grade, { freq: 4 }),
      imaginedGrade: fc.oneof(fc.constant(null), fc.option(grade, { freq: 2 })),
    });
  })
  .map(({ realGrade, ...fields }) => assessment("A", realGrade, fields));

const anySubject = fc
  .tuple(list(anyAssessment, 4), weight, fc.constantFrom("coef", "percent"))
  .map(([items, weight, weightMode]) =>
    subject("S", items, { weight, weightMode }),
  );

const anyUnit = fc
  .tuple(list(anySubject, 3), weight, fc.constantFrom(null, null, 8, 12))
  .map(([items, weight, passThreshold]) =>
    unit("U", items, { weight, passThreshold }),
  );

const anyRules = fc.record({
  passThreshold: fc.constantFrom(10, 10, 8.5, 12),
  floorGrade: fc.constantFrom(null, null, 0, 5, 8),
  compensateInUnit: fc.boolean(),
  compensateUnits: fc.boolean(),
  compensatePeriods: fc.boolean(),
});

export const anyYear = fc
  .constantFrom("university", "secondary")
  .chain((type) => {
    const anyPeriod = fc
      .tuple(list(type === "university" ? anyUnit : anySubject, 3), weight)
      .map(([items, weight]) => ({ ...period("P", items), weight }));
    return fc
      .tuple(list(anyPeriod, 3), anyRules)
      .map(([periods, rules]) => year("Y", periods, { type, rules }));
  });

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

/** Every node of a tree, with the path to it. */
export function nodesOf(node, path = []) {
  return [
    { node, path },
    ...(node.children ?? []).flatMap((child) =>
      nodesOf(child, [...path, child.id]),
    ),
  ];
}
