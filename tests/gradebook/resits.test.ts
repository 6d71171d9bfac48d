import {
  clearAllImagined,
  countImagined,
  coversBlank,
  entriesAt,
  inOrder,
  putAssessment,
  putSitting,
  putSittingForm,
  removeResit,
  resitSlots,
} from "@/gradebook";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { nodeNamed, pathTo, pupil, resultOf, score } from "./profiles";

const exam = assessment("Exam", 6);
const oral = paper("Oral", 6);
const profile = pupil([exam, assessment("Missed", null, { excluded: true })], {
  papers: [oral],
});
const place = pathTo(profile, "Maths");
const resitOf = (place, itemId = null) => ({ place, itemId, isResit: true });
const SLOTS = [
  ["an assessment", resitOf(place, exam.id)],
  ["a subject", resitOf(place)],
  ["a paper", resitOf("papers", oral.id)],
];

test.each(SLOTS)(
  "the resit of %s is a row after the 6, which stays, and it goes without a trace",
  (_, slot) => {
    const sat = inOrder(
      putSitting(slot, { imaginedGrade: 15 }),
      putSitting(slot, { realGrade: 12 }),
    )(profile);
    const rows = entriesAt(sat, slot.place).filter(
      ({ item }) => !item?.excluded,
    );
    expect(rows).toMatchObject([
      { sitting: { realGrade: 6 } },
      { slot, maxScore: 20, sitting: { realGrade: 12, imaginedGrade: 15 } },
    ]);
    expect(countImagined(sat)).toBe(1);
    expect(clearAllImagined(sat)).toEqual(
      putSitting(slot, { realGrade: 12 })(profile),
    );
    expect(removeResit(slot)(sat)).toEqual(profile);
  },
);

test("editing the first sitting keeps its resit, and the resit's form cannot move their maximum", () => {
  const edited = inOrder(
    putSitting(resitOf(place, exam.id), { realGrade: 12, maxScore: 40 }),
    putAssessment(place, exam, { realGrade: 7 }),
  )(profile);
  expect(nodeNamed(edited, "Maths").assessments[0]).toEqual({
    ...exam,
    realGrade: 7,
    resit: { realGrade: 12, imaginedGrade: null },
  });
});

test.each([
  [{ realGrade: 12 }, "12.00"],
  [{ realGrade: 12, resitCapped: true }, "10.00"],
  [{ realGrade: 4 }, "6.00"],
  [{ realGrade: 4, resitKeepsLatest: true }, "4.00"],
])(
  "a subject at 6, with %j in its resit's form, is at %s",
  (typed, average) => {
    const saved = putSittingForm(resitOf(place), typed)(profile);
    expect(resultOf(saved, "Maths")[0]).toBe(average);
    expect(nodeNamed(saved, "Maths").resit).toEqual(score(typed.realGrade));
  },
);

test("that form ends the term only when she says so", () => {
  const isOver = (typed) =>
    nodeNamed(putSittingForm(resitOf(place), typed)(profile), "T").isOver;
  expect([isOver({}), isOver({ endsTerm: true })]).toEqual([undefined, true]);
});

test("a resit is offered for what counts and has none, and for a unit only while it has no subject", () => {
  const offered = (within, at) =>
    resitSlots(within, at).map(({ item }) => item?.name ?? "whole");
  expect([offered(profile, place), offered(profile, "papers")]).toEqual([
    ["whole", "Exam"],
    ["Oral"],
  ]);
  const taken = inOrder(...SLOTS.map(([, slot]) => putSitting(slot, {})))(
    profile,
  );
  expect([offered(taken, place), offered(taken, "papers")]).toEqual([[], []]);
  const student = year("Y", [
    period("S", [unit("Bare", []), unit("Full", [subject("Law", [])])]),
  ]);
  expect(
    ["Bare", "Full", "S"].map((name) =>
      offered(student, pathTo(student, name)),
    ),
  ).toEqual([["whole"], [], []]);
});

test.each([
  [
    "graded work",
    subject("M", [
      assessment("A", 6),
      assessment("B", null, { excluded: true }),
    ]),
    false,
  ],
  ["an overall grade", subject("M", [], { overall: score(6) }), false],
  [
    "a grade that is only imagined",
    subject("M", [assessment("A", null, { imaginedGrade: 6 })]),
    true,
  ],
  [
    "part of 100 %",
    subject("M", [assessment("A", 6, { weight: 40 })], {
      weightMode: "percent",
    }),
    true,
  ],
  ["nothing", subject("M", []), true],
])(
  "whether a subject's resit on %s covers a blank sitting",
  (_, maths, expected) => {
    const within = year("Y", [period("T", [maths])], { type: "secondary" });
    expect(coversBlank(within, resitOf(pathTo(within, "M")))).toBe(expected);
  },
);
