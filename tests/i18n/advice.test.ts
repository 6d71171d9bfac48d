// Years in which a figure is right for its own level, and would fail the student at another.
import { evaluate, priorityLines, rankPriorities } from "@/engine";
import {
  assessment,
  subject,
  unit,
  unnamed,
} from "../../scripts/years/builders";
import {
  about,
  aboutExam,
  exam,
  graded,
  running,
  school,
  university,
  withUnit,
} from "../support/said";
import { inEnglish } from "../support/tellings";

const OWN = "Its own pass is secured.";
const heavy = (subject, weight) => ({ ...subject, weight });
const alone = (name, grades, ects = 6) =>
  unit(name, [graded(`${name} 1`, ...grades)], { weight: ects });
const seventeen = () =>
  graded("Maths", exam(17, { weight: 3 }), exam(null, { weight: 2 }));
const withPaper = (grade, terms) =>
  school(
    terms,
    { examModeEnabled: true },
    { papers: [assessment("Paper", grade)] },
  );
const sixteen = () => graded("Maths", exam(16, { weight: 3 }), null);

// prettier-ignore
test.each([
  ["the year rests on a secured subject of a lost unit", "Maths",
    university([[unit("Sciences", [heavy(graded("Art", 4), 2), seventeen()]), alone("Law", [13, 11.74])]]),
    { tag: "watch", figure: "11.73 on Exam", row: [OWN, "Stricter for S1."] }],
  ["the diploma rests on a term's test", "Maths",
    withPaper(7.5, [[sixteen()]]),
    { tag: "watch", figure: "7.00 on Exam", row: [OWN, "Stricter for the diploma."] }],
  ["the semester needs 17 of a secured subject", "Maths",
    withUnit([graded("Art", 3), seventeen()]),
    { tag: "focus", figure: "17.00 on Exam", row: [OWN, "Stricter for S1."] }],
  ["the semester needs 10 where the subject needs 2", "Maths 1",
    university([[alone("Maths", [18, null]), alone("Law", [6])], []]),
    { tag: "watch", figure: "10.00 on Exam", row: ["Stricter for S1. Alone, it needs 2.00."] }],
  ["a finished subject of a passed unit is Relax", "Maths",
    university([[unit("Sciences", [graded("Maths", 7), graded("Art", 15)]), alone("Law", [5])]]),
    { tag: "relax", row: ["Sciences makes up for it."] }],
  ["11 is needed on each, where 15 and 7 would miss a minimum", "Maths",
    withUnit([graded("Maths", 8, null, exam(null, { minimum: 8 }))]),
    { card: ["11.00 on each grade left is enough to pass."] }],
  ["a unit that must pass alone fails the year, by name", "Y",
    university([[alone("Maths", [4]), alone("Law", [14], 24)], [alone("Art", [14], 30)]], { compensateUnits: false }),
    { badge: "13.00 Failed", card: ["Not passed, and not offset: S1 › Maths (4.00)."], credits: "54 of 60" }],
  ["nothing makes up for that unit", "Maths",
    university([[alone("Maths", [4]), alone("Law", [14], 24)], [alone("Art", [14], 30)]], { compensateUnits: false }),
    { tag: "focus", row: [] }],
  ["with a target, each figure says what it is for", "Maths",
    withUnit([graded("Maths", 7, null)], { target: 12 }),
    { figure: "13.00 on Exam", row: ["Target 12 in Maths: score 17.00."] }],
  ["one exam's minimum is enough on each, and is named", "Maths",
    withUnit([graded("Maths", 18, null, assessment("Final", null, { minimum: 8 }))]),
    { card: ["8.00 on each grade left is enough to pass.", "Set by Final."] }],
  ["a missed floor leaves the others their figure, which the resit will need", "Maths",
    withUnit([graded("Art", 5), seventeen()], { floorGrade: 8 }),
    { tag: "focus", figure: "12.00 on Exam" }],
  ["the year's lost target leaves the figure that passes", "Maths",
    withUnit([graded("Art", 5), seventeen()], { target: 12 }),
    { figure: "12.00 on Exam", row: [OWN, "Stricter for S1."], card: [OWN, "Aim at 12.00 for S1.", "Target 12 in Maths: score 4.50 on Exam."] }],
  ["Priorities says that the target is lost", "Y",
    withUnit([graded("Art", 5), seventeen()], { target: 12 }),
    { plan: ["Score each figure below, and you pass the year.", "Target 12 this year: out of reach."] }],
  ["a secured year has no Focus", "Maths",
    withUnit([graded("Maths", 4, null), graded("Art", 20)]),
    { tag: "relax", above: expect.arrayContaining(["Your year is secured."]) }],
  ["a secured year still says what passes its second semester", "Y",
    withUnit([graded("Maths", 20)], { usualPeriods: 2 }),
    { plan: ["Your year is secured.", "Score 10.00 on all else to come, to pass what can still be passed."] }],
  ["with no row, Priorities gives the figure for the semester to come", "Y",
    withUnit([graded("Maths", 9)], { usualPeriods: 2 }),
    { plan: ["Score 11.00 throughout Semester 2, and you pass the year."] }],
  ["a subject that the running term does not list has its figure on the card", "Y",
    running(school([[graded("Maths", 6), graded("Art", 12)], [graded("Art", 12)]], { compensateInUnit: false })),
    { plan: ["Score each figure below, and 14.00 on all else to come, and you pass the year."] }],
  ["a raised figure is not 'on average' where a resit can be wasted", "Maths",
    withUnit([graded("Art", 4), graded("Maths", exam(16, { weight: 3, resit: unnamed(null) }), null)]),
    { figure: "16.00 on each grade left" }],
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
    expect(about("S1", profile).credits).toBe("3 of 30");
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
      summary: ["To pass: 7.14 on average on what is left."],
      bands: [
        "Needed on what is left of continuous assessment.",
        "Each figure is an average.",
      ],
    },
  );
});

test("two subjects make up what a lost one leaves", () => {
  const at60 = (name, grade) =>
    subject(name, [exam(grade, { weight: 60 }), exam(null, { weight: 40 })], {
      weightMode: "percent",
    });
  const profile = university([
    [alone("Art", [10])],
    [unit("U", [graded("Law", 5), at60("Maths", 17), at60("Physics", 12)])],
  ]);
  expect(about("Maths", profile)).toMatchObject({
    tag: "watch",
    figure: "9.50 on Exam",
  });
  expect(about("Physics", profile)).toMatchObject({
    figure: "9.50 on Exam",
    row: ["Stricter for S2. Alone, it needs 7.00."],
  });
});

test("two exams both need what the year does", () => {
  const profile = university([
    [alone("Law", [8])],
    [unit("U", [graded("Maths", 11, null), graded("Art", 11.5, null)])],
  ]);
  expect(["Maths", "Art"].map((name) => about(name, profile).figure)).toEqual([
    "12.75 on Exam",
    "12.75 on Exam",
  ]);
});

test.each([1, 3])(
  "in the first term the year needs the same with %d of 3 terms added",
  (count) => {
    const terms = [[graded("Maths", 14.2)], [], []].slice(0, count);
    expect(
      about("Y", running(school(terms, { usualPeriods: 3 }))).card,
    ).toEqual(["To pass: 9.16 on average on what is left."]);
  },
);

test.each([
  [11, ["Target 14 this year: score 20.00."]],
  [9.5, ["Target 14 in Maths 1: score 14.00."]],
])(
  "beside a course that ends at %d, a row aims at the year's target only while that is open",
  (law, row) => {
    const units = [
      alone("Law", [law], law === 11 ? 6 : 2),
      alone("Maths", [14, null], 6),
    ];
    const profile = university([units], { compensateUnits: false, target: 14 });
    const evaluation = evaluate(profile, true);
    const [{ result }] = rankPriorities(evaluation).rows;
    expect(
      inEnglish(priorityLines(result, evaluation).remarks, evaluation),
    ).toEqual(row);
  },
);

test("where a subject may fail, one with no grade is not named as the hardest", () => {
  const subjects = [graded("Maths", 4), graded("Art"), graded("Law")];
  const profile = running(
    school([subjects], { compensateInUnit: false, allowedFails: 1 }),
  );
  expect(about("T1", profile).why.join(" ")).not.toMatch(/Art|Law/);
});
