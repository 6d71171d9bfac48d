// Years in which a figure is right for its own level, and would fail her at another.
import { evaluate, leastGrades, neededFigure, verdictsAt } from "@/engine";
import { assessment, paper, unit } from "../../scripts/years/builders";
import {
  about,
  aboutExam,
  badgeOf,
  exam,
  graded,
  school,
  university,
  withUnit,
} from "../support/said";

const OWN = "Its own pass is secured.";
const heavy = (subject, weight) => ({ ...subject, weight });
const alone = (name, grades, ects = 6) =>
  unit(name, [graded(`${name} 1`, ...grades)], { weight: ects });
const seventeen = () =>
  graded("Maths", exam(17, { weight: 3 }), exam(null, { weight: 2 }));
const withPaper = (grade, terms) =>
  school(terms, { examModeEnabled: true }, { papers: [paper("Paper", grade)] });
const sixteen = () => graded("Maths", exam(16, { weight: 3 }), null);

// prettier-ignore
test.each([
  ["the year rests on a secured subject of a lost unit", "Maths",
    university([[unit("Sciences", [heavy(graded("Art", 4), 2), seventeen()]), alone("Law", [13, 11.74])]]),
    { tag: "watch", row: [OWN, "S1 needs at least 11.73 on Exam."] }],
  ["the diploma rests on a term's test", "Maths",
    withPaper(7.5, [[sixteen()]]),
    { tag: "watch", row: [OWN, "The diploma needs at least 7.00 on Exam."] }],
  ["its unit needs 17 of a secured subject", "Maths",
    withUnit([graded("Art", 3), seventeen()]),
    { tag: "focus", row: [OWN, "Sciences needs at least 17.00 on Exam."] }],
  ["the semester needs 10 where the subject needs 2", "Maths 1",
    university([[alone("Maths", [18, null]), alone("Law", [6])], []]),
    { tag: "watch", row: ["To pass, you need 2.00 on Exam.", "S1 needs at least 10.00 on Exam."] }],
  ["a finished subject of a passed unit is Relax", "Maths",
    university([[unit("Sciences", [graded("Maths", 7), graded("Art", 15)]), alone("Law", [5])]]),
    { tag: "relax", row: ["Sciences makes up for it."] }],
  ["11 is needed on each, where 15 and 7 would miss a minimum", "Maths",
    withUnit([graded("Maths", 8, null, exam(null, { minimum: 8 }))]),
    { card: ["To pass, you need 11.00 on each grade that is left."] }],
  ["a unit that must pass alone fails the year, by name", "Y",
    university([[alone("Maths", [4]), alone("Law", [14], 24)], [alone("Art", [14], 30)]], { compensateUnits: false }),
    { badge: "13.00 Failed", card: ["Not passed, and not offset: S1 › Maths (4.00)."], why: expect.arrayContaining(["Credits earned: 54 of 60."]) }],
  ["nothing makes up for that unit", "Maths",
    university([[alone("Maths", [4]), alone("Law", [14], 24)], [alone("Art", [14], 30)]], { compensateUnits: false }),
    { tag: "focus", row: [] }],
  ["with a target, each figure says what it is for", "Maths",
    withUnit([graded("Maths", 7, null)], { target: 12 }),
    { row: ["For your target, you need 17.00 on Exam.", "To pass, you need 13.00 on Exam."] }],
  ["a missed minimum is not called a floor", "Maths",
    withUnit([graded("Maths", 15, assessment("Final", 7, { minimum: 8 }))]),
    { badge: "11.00 Minimum missed", card: ["Minimum of 8 missed: Final."] }],
])("%s", (_, name, profile, said) => {
  expect(about(name, profile)).toMatchObject(said);
});

test.each([{ realGrade: 14 }, { imaginedGrade: 14 }])(
  "a failed semester keeps to its 3 credits after one grade in the next: %j",
  (grade) => {
    const profile = university([
      [alone("Maths", [8.75], 27), alone("Law", [13], 3)],
      [alone("Art", [exam(null, grade)], 3), unit("Latin", [], { weight: 27 })],
    ]);
    expect(about("Y", profile).badge).toBe(
      "11.59 Passed by compensation, so far",
    );
    expect(about("S1", profile).why).toContain("Credits earned: 3 of 30.");
  },
);

test("with every paper graded, the exam says what the term's tests need", () => {
  const term = (...toCome) => [
    heavy(graded("Maths", exam(16, { weight: 3 }), ...toCome), 4),
    heavy(graded("Art", exam(14, { weight: 3 }), ...toCome), 2),
  ];
  expect(aboutExam(withPaper(6.9, [term(), term(), term(null)]))).toMatchObject(
    {
      badge: "10.27 Passed, so far",
      summary: ["To pass, you need 7.14 on average on what is left."],
      bands: [
        "Needed on what is left of continuous assessment.",
        "Each figure is an average.",
      ],
    },
  );
});

describe("the ladder", () => {
  /** For the last assessment of the first subject. */
  function rungsOf(profile) {
    const evaluation = evaluate(profile, true);
    const path = [];
    let node = profile;
    while (node.children) path.push((node = node.children[0]).id);
    const least = leastGrades(evaluation, path, node.assessments.at(-1));
    return verdictsAt(evaluation, path).map((verdict, rung) => [
      badgeOf(verdict, evaluation),
      neededFigure(least[rung], evaluation.scale),
    ]);
  }

  test("says 'so far' of a year with one semester, which any grade passes", () => {
    expect(rungsOf(withUnit([graded("Maths", 20, 10)])).slice(-2)).toEqual([
      ["15.00 Passed", null],
      ["15.00 Passed, so far", null],
    ]);
  });

  test("says 'so far' where its least grade is not the card's figure", () => {
    const withGrade = (grade) =>
      university([[alone("Maths", [12.66, grade])], []]);
    expect(about("Y", withGrade(null)).card).toEqual([
      "To pass, you need 9.12 on average on what is left.",
    ]);
    expect(rungsOf(withGrade(7.34)).at(-1)).toEqual([
      "10.00 Passed, so far",
      "7.34",
    ]);
  });

  test("gives a term's test a rung for the diploma", () => {
    const maths = graded("Maths", exam(16, { weight: 3 }), 7);
    expect(rungsOf(withPaper(7.5, [[maths]])).at(-1)).toEqual([
      "10.00 Passed, so far",
      "7.00",
    ]);
  });
});
