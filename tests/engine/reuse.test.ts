// An evaluation that is given an earlier one.
import * as fc from "fast-check";
import { evaluate, resultOf } from "@/engine";
import {
  changeRules,
  changeScale,
  carryOut,
  blankResit,
  clearImagined,
  moveBranch,
  putBranch,
  putSitting,
  removeBranch,
  removeSitting,
  sittingsIn,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { assessment, period } from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import { anyYear, nodesOf, pick } from "../support/arbitrary-years";
import { tellingsOf } from "../support/tellings";

function editsAt(profile, node, value) {
  if (node.kind === "year") {
    return [
      clearImagined(),
      changeRules({ compensateInUnit: value > 10 }),
      carryOut(changeScale(pick([20, 100], value), false)),
      putBranch(profile.id, period("P", [])),
    ];
  }
  const parent = nodesOf(profile).find(({ children }) =>
    children?.includes(node),
  ).id;
  const change = (fields) => putBranch(parent, node, fields);
  const grade = { realGrade: value % 5 ? value / 4 : null };
  const ownEdits = {
    period: () => [change({ isOver: !node.isOver })],
    unit: () => [change({ passThreshold: 8 + value / 2 })],
    subject: () => [
      putSitting({ holder: node, sitting: assessment("A", grade.realGrade) }),
      putSitting(blankResit(`${node.id}r`, node, node, profile), {
        ...grade,
        forYear: value % 2 === 0,
      }),
      removeSitting(node.assessments[0]?.id),
    ],
  };
  return [
    removeBranch(parent, node.id),
    moveBranch(parent, node.id, value % 2 ? 1 : -1),
    change({ name: "Art", weight: value + 1 }),
    change({ excluded: !node.excluded }),
    ...ownEdits[node.kind](),
    ...sittingsIn(node).map((located) => putSitting(located, grade)),
  ];
}

/** Remarks find their way by the identity of nodes and tallies, so they would show a stale one. */
const allTold = (evaluation) => [
  describeEvaluation(evaluation),
  tellingsOf(evaluation).map(({ verdict, remarks }) => [
    verdict.level,
    verdict.standing,
    verdict.isOpenEnded,
    remarks,
  ]),
];

test("results after a run of edits equal those computed afresh", () => {
  const step = fc.tuple(
    fc.nat(),
    fc.nat(),
    fc.nat(20),
    fc.constantFrom(true, true, true, false),
  );
  fc.assert(
    fc.property(anyYear, fc.array(step, { maxLength: 6 }), (start, steps) => {
      let profile = start;
      let latest = evaluate(profile, true);
      for (const [where, which, value, showImagined] of steps) {
        const edits = editsAt(profile, pick(nodesOf(profile), where), value);
        profile = pick(edits, which)(profile);
        latest = evaluate(profile, showImagined, latest);
        expect(JSON.stringify(allTold(latest))).toBe(
          JSON.stringify(allTold(evaluate(profile, showImagined))),
        );
      }
    }),
    { numRuns: 150 },
  );
});

test("an edit recomputes its own path, and nothing else", () => {
  const profile = makeYear([2, 3, 3, 3], 1);
  const holder = nodesOf(profile).at(-1);
  const before = evaluate(profile, true);
  const edited = putSitting(
    { holder, sitting: holder.assessments[0] },
    { realGrade: 1.25 },
  )(profile);
  const after = evaluate(edited, true, before);
  const recomputed = nodesOf(profile).filter(
    ({ id }) => resultOf(id, before) !== resultOf(id, after),
  );
  expect(recomputed.map((each) => each.kind)).toEqual([
    "year",
    "period",
    "unit",
    "subject",
  ]);
});
