import { endTerm, hasUngraded, reopenTerm } from "@/gradebook";
import { assessment, period, subject } from "../../scripts/years/builders";
import { inSystem, neededIn, pupil, resultOf, score } from "./profiles";

const BLANK = { realGrade: null, imaginedGrade: null };

test("a 10.5 needs 9.50 on the next test until the term is over, and again once it is reopened", () => {
  const running = pupil([assessment("Test", 10.5)]);
  const [term] = running.children;
  const over = endTerm(term.id, false)(running);
  expect([neededIn(running, "Maths"), neededIn(over, "Maths")]).toEqual([
    "9.50",
    "final",
  ]);
  expect(hasUngraded(term)).toBe(false);
  expect(reopenTerm(term.id)(over)).toEqual(running);
});

describe("a term with ungraded work", () => {
  const build = (marked) => [
    subject("Maths", [
      assessment("Zero", 0),
      assessment("Missed", null, marked),
      assessment("Imagined", null, { imaginedGrade: 15, ...marked }),
      assessment("Retaken", null, { resit: BLANK }),
    ]),
    subject("Art", [], marked),
    subject("Law", [], { overall: score(12) }),
    subject("Latin", [assessment("Covered", null)], { resit: score(null) }),
    subject("Sport", [assessment("Exempt", null)], { excluded: true }),
  ];
  const withoutIds = (node) =>
    JSON.stringify(node, (key, value) => (key === "id" ? undefined : value));
  const profile = inSystem("secondary", "twenty", [
    period("T1", build({})),
    period("T2", build({})),
  ]);
  const [first, second] = profile.children;

  test("keeps it to come, unless she asks", () => {
    expect(hasUngraded(first)).toBe(true);
    expect(endTerm(first.id, false)(profile).children[0]).toEqual({
      ...first,
      isOver: true,
    });
  });

  test("then excludes only what has no real grade and no resit, with what she typed", () => {
    const ended = endTerm(first.id, true)(profile);
    const [term, other] = ended.children;
    expect(JSON.parse(withoutIds(term.children))).toEqual(
      JSON.parse(withoutIds(build({ excluded: true }))),
    );
    expect(hasUngraded(term)).toBe(false);
    expect(other).toBe(second);
    expect(resultOf(ended, "Maths")).toEqual(["0.00", "failed"]);
  });
});
