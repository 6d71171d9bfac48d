// What students are told up to the end of a year, each under the preset of her system.
import { DIPLOMAS } from "@/constants/diplomas";
import { carryOut, takeDiploma } from "@/gradebook";
import { subject, unit } from "../../scripts/years/builders";
import {
  about,
  aboutExam,
  exam,
  graded,
  inSystem,
  running,
  school,
  university,
  withUnit,
} from "../support/said";

const NAMES = ["Maths", "Latin", "Physics", "History", "Art", "Music", "Sport"];

/** The same grades in each term of a whole year. */
function pupil(system, grades) {
  const { scale, rules } = inSystem(system, school([]));
  const terms = Array.from({ length: rules.usualPeriods }, () =>
    grades.map((grade, index) =>
      graded(NAMES[index], exam(grade, { maxScore: scale })),
    ),
  );
  return inSystem(system, school(terms));
}

const algerianSemester = () => {
  const course = (grade, credits) => ({ ...graded("Course", grade), credits });
  return [
    unit("U1", [course(11, 5), course(4, 4)], { weight: 9, coefficient: 5 }),
    unit("U2", [course(10, 5), course(6, 8)], { weight: 13, coefficient: 7 }),
    unit("U3", [course(12)], { weight: 8, coefficient: 4 }),
  ];
};

const resat = (grade, resitGrade, maxScore = 20) =>
  subject("Maths", [exam(grade, { maxScore })], {
    resit: { realGrade: resitGrade, imaginedGrade: null, maxScore },
  });

const withModule = inSystem(
  "hundred",
  university([
    [
      unit("Maths", [graded("Algebra", exam(90, { maxScore: 100 }))], {
        weight: 4,
      }),
      unit("Sport", [], { weight: 3, excluded: true, validated: true }),
    ],
  ]),
);

const inOctober = running(
  school([
    [10.5, 8, 15, 20].map((grade, index) => graded(NAMES[index], grade)),
  ]),
);

// prettier-ignore
test.each([
  ["Germany: three fives repeat the year", "Y", pupil("germanySix", [5, 5, 5, 4, 1, 2, 2]),
    { badge: "3.43 Failed", card: ["Too many failed subjects: Maths, Latin, +1."], why: ["Too many failed subjects: Maths (5.00), Latin (5.00), Physics (5.00).", "Subjects that may fail: 1."] }],
  ["Germany: 4.2 and 4.3 are two fours", "Y", pupil("germanySix", [4.2, 4.3]),
    { badge: "4.25 Passed", card: [] }],
  ["Spain: one subject at 4 moves up", "Y", pupil("spain", [4, 8, 8, 8, 8]),
    { badge: "7.20 Moves up", card: ["Failed, but allowed: Maths (4.00)."] }],
  ["Italy: two subjects under 6 go to the resits", "Y", pupil("italyTen", [5, 5.75, 7, 8, 6]),
    { badge: "6.35 Goes to the resits", card: ["To resit: Maths, Latin."] }],
  ["Algeria: a passed subject in each failed unit keeps its credits", "Y", inSystem("algeria", university([algerianSemester(), algerianSemester()])),
    { badge: "8.84 Moves up, with debts", card: ["Credits earned: 36. Moving up takes 30."] }],
  ["6, then 12 at the resit", "Maths", withUnit([resat(6, 12)]),
    { badge: "12.00 Passed", card: [] }],
  ["China: 48 of 100, with the resit to sit", "Maths", inSystem("hundred", withUnit([resat(48, null, 100)])),
    { badge: "48.00 Failed, so far", card: ["To pass, you need 60.00 at the resit."] }],
  ["8, a justified absence, and one test to come", "Maths", withUnit([graded("Maths", 8, exam(null, { excluded: true }), null)]),
    { card: ["To pass, you need 12.00 on Exam."] }],
  ["China: a module that is passed without a grade", "S1", withModule,
    { badge: "90.00 Passed", card: [], why: expect.arrayContaining(["Credits earned: 7 of 7."]) }],
  ["in October, 10.5 has a next test", "Maths", inOctober,
    { tag: "watch", row: ["To pass, you need 9.50 on your next test."] }],
  ["in October, the term is passed only so far", "T1", inOctober,
    { badge: "13.38 Passed by compensation, so far", card: ["Offset by the average: Latin (8.00).", "To pass, you need 6.63 on average on what is left."] }],
])("%s", (_, name, profile, said) => {
  expect(about(name, profile)).toMatchObject(said);
});

/** `papers` are their grades in order, and `continuous` is the grade of every item of its own list. */
function sat(id, terms, papers, continuous = null) {
  let ids = 0;
  const diploma = DIPLOMAS.find((each) => each.id === id);
  const taken = carryOut(takeDiploma(diploma, () => `item${++ids}`))(
    school(terms),
  );
  return aboutExam({
    ...taken,
    papers: taken.papers.map((item, index) => ({
      ...item,
      realGrade: papers[index],
    })),
    continuous: taken.continuous.map((item) => ({
      ...item,
      realGrade: continuous,
    })),
  });
}

test("a bac at 9.29 goes to the resits, with 71 points to find", () => {
  expect(sat("bacGeneral", [], [8, 11, 7, 6, 7, 9, 12], 10.5)).toMatchObject({
    badge: "9.29 Goes to the resits",
    card: ["Points to find at the resits: 71."],
  });
});

test("the brevet counts each subject once, whatever its coefficient and its terms", () => {
  const term = () => [{ ...graded("Maths", 12), weight: 4 }, graded("Art", 10)];
  const terms = [[...term(), graded("Latin", 18)], term(), term()];
  expect(sat("brevet", terms, Array(6).fill(11.75))).toMatchObject({
    badge: "12.38 Passed",
    band: "Fairly good (12)",
  });
});
