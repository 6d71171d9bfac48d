import * as fc from "fast-check";
import { compare, evaluate, isPass, resultAt, roundNeeded } from "@/engine";
import {
  clearImagined,
  moveBranch,
  putAssessment,
  putBranch,
  removeAssessment,
  removeBranch,
  setRules,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { assessment, subject } from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import {
  anyYear,
  mapAssessments,
  mapNodes,
  nodesOf,
} from "../support/arbitrary-years";

const answers = (profile, showImagined = true) =>
  describeEvaluation(evaluate(profile, showImagined));
const pick = (items, index) => items[index % items.length];
const effective = (mark) => mark.imaginedGrade ?? mark.realGrade;

test("raising a grade never lowers an average, or turns a pass into a fail", () => {
  fc.assert(
    fc.property(
      anyYear,
      fc.nat(),
      fc.integer({ min: 1, max: 100 }),
      (profile, index, tenths) => {
        const graded = nodesOf(profile)
          .flatMap(({ node }) => node.assessments ?? [])
          .filter((mark) => effective(mark) !== null);
        fc.pre(graded.length > 0);
        const chosen = pick(graded, index);
        const higher = Math.min(
          chosen.maxScore,
          Math.round(effective(chosen) * 10 + tenths) / 10,
        );
        const before = evaluate(profile, true);
        const after = evaluate(
          mapAssessments(profile, (mark) =>
            mark === chosen ? { ...mark, imaginedGrade: higher } : mark,
          ),
          true,
        );
        for (const { path } of nodesOf(profile)) {
          const [was, is] = [resultAt(before, path), resultAt(after, path)];
          if (was.tally.average === null) continue;
          expect(
            compare(is.tally.average, was.tally.average),
          ).toBeGreaterThanOrEqual(0);
          if (isPass(was.status)) expect(isPass(is.status)).toBe(true);
        }
      },
    ),
  );
});

const changeSiblings = (profile, change) =>
  mapNodes(profile, (node) => {
    const key = node.kind === "subject" ? "assessments" : "children";
    return { ...node, [key]: change(node[key]) };
  });

test("the order of siblings changes no result", () => {
  fc.assert(
    fc.property(anyYear, fc.nat(3), (profile, turn) => {
      const shuffled = changeSiblings(profile, (items) =>
        [...items.slice(turn), ...items.slice(0, turn)].reverse(),
      );
      expect(answers(shuffled).results).toEqual(answers(profile).results);
    }),
  );
});

test("multiplying all sibling weights changes no result", () => {
  fc.assert(
    fc.property(anyYear, fc.constantFrom(2, 3), (profile, factor) => {
      const scaled = changeSiblings(profile, (items) =>
        items.map((item) => ({
          ...item,
          weight: Number((item.weight * factor).toFixed(6)),
        })),
      );
      expect(answers(scaled)).toEqual(answers(profile));
    }),
  );
});

function scoreOnAllLeft(profile, grade) {
  const filled = mapAssessments(profile, (mark) =>
    effective(mark) === null
      ? { ...mark, maxScore: 20, realGrade: grade }
      : mark,
  );
  return mapNodes(filled, (node) => {
    if ((node.assessments ?? node.children).length > 0) return node;
    const assessments = [assessment("A", grade)];
    return node.kind === "subject"
      ? { ...node, assessments }
      : { ...node, children: [subject("S", assessments)] };
  });
}

test("the needed average that is shown passes, and 0.01 less does not", () => {
  const seen = new Set();
  fc.assert(
    fc.property(anyYear, (profile) => {
      const evaluation = evaluate(profile, true);
      for (const { path } of nodesOf(profile)) {
        const { outlook, need } = resultAt(evaluation, path);
        const passesWith = (grade) =>
          isPass(
            resultAt(evaluate(scoreOnAllLeft(profile, grade), true), path)
              .status,
          );
        seen.add(outlook).add(need?.rule);
        if (outlook === "secured") expect(passesWith(0)).toBe(true);
        if (outlook === "unreachable") expect(passesWith(20)).toBe(false);
        if (outlook !== "open") continue;
        const hundredths = Math.round(Number(roundNeeded(need.mark)) * 100);
        expect(passesWith(hundredths / 100)).toBe(true);
        expect(passesWith((hundredths - 1) / 100)).toBe(false);
      }
    }),
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(["open", "secured", "unreachable", "floor"]),
  );
});

test("'Real only' equals the same year with no imagined grades", () => {
  fc.assert(
    fc.property(anyYear, (profile) => {
      const stripped = mapAssessments(profile, (mark) => ({
        ...mark,
        imaginedGrade: null,
      }));
      expect(answers(profile, false)).toEqual(answers(stripped, true));
    }),
  );
});

function someEdit(profile, [kind, index, value]) {
  const { node, path } = pick(nodesOf(profile), index);
  const parent = path.slice(0, -1);
  if (node.kind === "year") {
    return kind % 2
      ? setRules(pick([20, 100], value), {
          ...profile.rules,
          compensateInUnit: value > 10,
        })
      : clearImagined();
  }
  if (kind === 0) return removeBranch(parent, node.id);
  if (kind === 1) return moveBranch(parent, node.id, value % 2 ? 1 : -1);
  if (node.kind !== "subject") {
    const own = node.kind === "unit" && { passThreshold: 8 + value / 2 };
    return putBranch(parent, node.kind, node.id, {
      name: "N",
      weight: value + 1,
      ...own,
    });
  }
  const mark = pick(node.assessments, value) ?? assessment("A", null);
  return kind === 2
    ? removeAssessment(path, mark.id)
    : putAssessment(path, { ...mark, realGrade: value / 4 });
}

test("results after a run of edits equal those computed afresh", () => {
  const step = fc.tuple(
    fc.nat(5),
    fc.nat(),
    fc.nat(20),
    fc.constantFrom(true, true, true, false),
  );
  fc.assert(
    fc.property(anyYear, fc.array(step, { maxLength: 8 }), (start, steps) => {
      let profile = start;
      let latest = evaluate(profile, true);
      for (const [kind, index, value, showImagined] of steps) {
        profile = someEdit(profile, [kind, index, value])(profile);
        latest = evaluate(profile, showImagined, latest);
        expect(latest).toEqual(evaluate(profile, showImagined));
      }
    }),
    { numRuns: 150 },
  );
});

test("an edit recomputes its own path, and nothing else", () => {
  const profile = makeYear([2, 3, 3, 3], 1);
  const { node, path } = nodesOf(profile).at(-1);
  const before = evaluate(profile, true);
  const edited = putAssessment(path, {
    ...node.assessments[0],
    realGrade: 1.25,
  })(profile);
  const after = evaluate(edited, true, before);
  const recomputed = nodesOf(profile).filter(
    (each) => resultAt(before, each.path) !== resultAt(after, each.path),
  );
  expect(recomputed.map((each) => each.node.kind)).toEqual([
    "year",
    "period",
    "unit",
    "subject",
  ]);
});
