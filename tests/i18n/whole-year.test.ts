// What students are told up to the end of a year, each under the preset of a system.
import { DIPLOMAS } from "@/constants/diplomas";
import { carryOut, takeDiploma } from "@/gradebook";
import { subject, unit, unnamed } from "../../scripts/years/builders";
import {
  about,
  aboutExam,
  aboutYearly,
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
    resit: unnamed(resitGrade, { maxScore }),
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
    { badge: "3.43 Failed", card: ["Too many failed subjects: Maths, Latin, +1."], why: ["No yearly average misses the floor of 5.49.", "Too many failed subjects: Maths (5.00), Latin (5.00), Physics (5.00).", "Subjects that may fail: 1."] }],
  ["Germany: subjects with no grade yet count towards the half that must pass", "Y", pupil("germanySix", [5, 3, null, null]),
    { badge: "4.00 Moves up, so far" }],
  ["Germany: 4.2 and 4.3 are two fours", "Y", pupil("germanySix", [4.2, 4.3]),
    { badge: "4.25 Passed", card: [] }],
  ["Spain: one subject at 4 moves up", "Y", pupil("spain", [4, 8, 8, 8, 8]),
    { badge: "7.20 Moves up", card: ["Failed, but allowed: Maths (4.00)."] }],
  ["Italy: two subjects under 6 go to the resits", "Y", pupil("italyTen", [5, 5.75, 7, 8, 6]),
    { badge: "6.35 Goes to the resits", card: ["To resit: Maths, Latin."] }],
  ["Algeria: a passed subject in each failed unit keeps its credits", "Y", inSystem("algeria", university([algerianSemester(), algerianSemester()])),
    { badge: "8.84 Moves up, with debts", credits: "36 of 60", card: ["You have the credits to move up (30)."] }],
  ["6, then 12 at the resit", "Maths", withUnit([resat(6, 12)]),
    { badge: "12.00 Passed", card: [] }],
  ["China: 48 of 100, with the resit to sit", "Maths", inSystem("hundred", withUnit([resat(48, null, 100)])),
    { badge: "48.00 Failed, so far", card: ["To pass: 60.00 at the resit."] }],
  ["8, a justified absence, and one test to come", "Maths", withUnit([graded("Maths", 8, exam(null, { excluded: true }), null)]),
    { card: ["To pass: 12.00 on Exam."] }],
  ["China: a module that is passed without a grade", "S1", withModule,
    { badge: "90.00 Passed", card: [], credits: "7 of 7" }],
  ["in October, 10.5 has a next test", "Maths", inOctober,
    { tag: "watch", figure: "9.50 on your next test" }],
  ["in October, the term is passed only so far", "T1", inOctober,
    { badge: "13.38 Passed by compensation, so far", card: ["Offset by the average: Latin (8.00).", "To pass: 6.63 on average on what is left."] }],
])("%s", (_, name, profile, said) => {
  expect(about(name, profile)).toMatchObject(said);
});

describe("a subject over the year", () => {
  const outOfTen = (grade) => graded("Maths", exam(grade, { maxScore: 10 }));

  test.each([
    ["italyTen", [7, 4], 5, true, "5.50 Failed"],
    ["italyTen", [7, 4], 6, true, "6.00 Passed"],
    ["spain", [3, 3, 4], 5, false, "3.67 Failed"],
    ["spain", [3, 3, 4], 5, true, "5.00 Passed"],
  ])(
    "%s: %j and a last resit of %d (for the year: %s) give %s, whether or not the term is over",
    (system, grades, grade, forYear, badge) => {
      const terms = grades.map((each) => [outOfTen(each)]);
      terms.at(-1)[0].resit = unnamed(grade, { maxScore: 10, forYear });
      const profile = inSystem(system, school(terms));
      expect(aboutYearly("Maths", profile).badge).toBe(badge);
      expect(aboutYearly("Maths", running(profile)).badge).toBe(
        `${badge}, so far`,
      );
    },
  );

  const yearlyOf = (terms) =>
    aboutYearly(terms[0][0].name, school(terms, { compensateInUnit: false }))
      .badge;

  test.each([
    ["Attività", "attivita"],
    ["Storia dell’arte", "Storia dell' arte"],
    ["رِياضيات", "\u200fرياضيات"],
    ["ＰＥ", "PE"],
  ])("%s and %s are one", (first, second) => {
    expect(yearlyOf([[graded(first, 8)], [graded(second, 14)]])).toBe(
      "11.00 Passed",
    );
  });

  test("two of one name in a term are first averaged by their coefficients", () => {
    const twice = [{ ...graded("Maths", 8), weight: 3 }, graded("Maths", 16)];
    expect(yearlyOf([twice, [graded("Maths", 12)]])).toBe("11.00 Passed");
  });
});

/** With the grades of its papers and of its own list, in order. */
function sat(id, terms, papers, continuous = []) {
  let ids = 0;
  const diploma = DIPLOMAS.find((each) => each.id === id);
  const taken = carryOut(takeDiploma(diploma, () => `item${++ids}`))(
    inSystem(diploma.system, school(terms)),
  );
  const withGrades = (list, grades) => ({
    ...list,
    assessments: list.assessments.map((item, index) => ({
      ...item,
      realGrade: grades[index] ?? null,
    })),
  });
  return aboutExam({
    ...taken,
    papers: withGrades(taken.papers, papers),
    continuous: withGrades(taken.continuous, continuous),
  });
}

test("a bac at 9.29 goes to the resits, with 71 points to find", () => {
  expect(
    sat("bacGeneral", [], [8, 11, 7, 6, 7, 9, 12], Array(12).fill(10.5)),
  ).toMatchObject({
    badge: "9.29 Goes to the resits",
    card: ["Points to find at the resits: 71."],
  });
});

test("after the première, each grade of the bac weighs its own coefficient", () => {
  expect(sat("bacGeneral", [], [12, 12, 12], Array(6).fill(8)).badge).toBe(
    "9.45 Failed, so far",
  );
});

test("the brevet counts each subject once, whatever its coefficient and its terms", () => {
  const term = () => [{ ...graded("Maths", 12), weight: 4 }, graded("Art", 10)];
  const terms = [[...term(), graded("Latin", 18)], term(), term()];
  expect(sat("brevet", terms, Array(6).fill(11.75))).toMatchObject({
    badge: "12.38 Passed",
    band: "Fairly good (12)",
  });
});

test("the PAU's floor is needed on average, since 2, 6, 3 and 5 pass", () => {
  expect(sat("pau", [], [], [8]).summary).toEqual([
    "To pass: 4.00 on average on what is left.",
  ]);
  expect(sat("pau", [], [2, 6, 3, 5], [8]).badge).toBe("6.40 Passed");
});
