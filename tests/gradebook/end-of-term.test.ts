import {
  endTerm,
  hasUngraded,
  inOrder,
  reopenTerm,
  setGroups,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unnamed,
} from "../../scripts/years/builders";
import {
  group,
  inSystem,
  neededIn,
  nodeNamed,
  overall,
  pupil,
  resultOf,
  stripped,
} from "./profiles";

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
      assessment("Retaken", null, { resit: unnamed(0) }),
      assessment("Absent", null, { excluded: true }),
    ]),
    subject("Art", [], marked),
    subject("Law", [], overall(12)),
    subject("Latin", [assessment("Covered", null)], { resit: unnamed(8) }),
    subject("Music", [], {
      ...overall(null, { imaginedGrade: 15 }),
      ...marked,
    }),
    subject("German", [assessment("Essay", 9)], {
      groups: [group("Written"), group("Oral", 1, marked)],
    }),
    subject("Sport", [assessment("Exempt", null)], { excluded: true }),
  ];
  const profile = inSystem("secondary", "twenty", [
    period("T1", build({})),
    period("T2", build({})),
  ]);
  const [first, second] = profile.children;

  test("keeps it to come, unless the student asks", () => {
    expect(hasUngraded(first)).toBe(true);
    expect(endTerm(first.id, false)(profile).children[0]).toEqual({
      ...first,
      isOver: true,
    });
  });

  test("then excludes only what has no real grade, nor a resit with one, and keeps what was typed", () => {
    const ended = endTerm(first.id, true)(profile);
    const [term, other] = ended.children;
    expect(stripped(term.children, "id")).toEqual(
      stripped(build({ excluded: "atTermEnd" }), "id"),
    );
    expect(hasUngraded(term)).toBe(false);
    expect(other).toBe(second);
    expect(resultOf(ended, "Maths")).toEqual(["0.00", "failed"]);
  });

  test("has that taken back when it is reopened, and keeps the student's own exclusions", () => {
    const ended = inOrder(
      endTerm(first.id, true),
      endTerm(second.id, true),
    )(profile);
    expect(reopenTerm(first.id)(ended).children).toEqual([
      first,
      ended.children[1],
    ]);
  });

  test("has a group taken back too that was saved in between", () => {
    const { id, groups } = nodeNamed(profile, "German");
    const reopened = inOrder(
      endTerm(first.id, true),
      setGroups(
        id,
        [group("Written"), group("Oral", 1, { excluded: true })],
        "coef",
      ),
      reopenTerm(first.id),
    )(profile);
    expect(nodeNamed(reopened, "German").groups).toEqual(groups);
  });
});
