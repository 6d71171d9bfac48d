// A row's second line: its stake, what it hangs on, or what makes up for it.
import { unit } from "../../scripts/years/builders";
import {
  about,
  exam,
  graded,
  running,
  school,
  university,
  withUnit,
} from "../support/said";

const OWN = "Its own pass is secured.";
const toPass = (figure) => `To pass, you need ${figure} on Exam.`;

describe("a subject beside another in its unit", () => {
  test.each([
    [[20, null], [2], {}, [OWN, "Sciences needs at least 16.00 on Exam."]],
    [
      [12, null],
      [8],
      {},
      [toPass("8.00"), "Sciences needs at least 12.00 on Exam."],
    ],
    [
      [12, null, null],
      [8],
      {},
      [
        "To pass, you need 9.00 on average on what is left.",
        "Sciences needs at least 12.00 on average here.",
      ],
    ],
    [[10, null], [10], {}, [toPass("10.00")]],
    [
      [20, 20, null],
      [0, 0, 0, null],
      { floorGrade: 8 },
      [OWN, "Sciences: a pass is out of reach."],
    ],
    // Art's pass, and then its floor, are Art's to show.
    [
      [20, null],
      [4, null],
      { compensateInUnit: false },
      [OWN, "Sciences is not safe yet."],
    ],
    [
      [20, null],
      [0, null],
      { floorGrade: 8 },
      [OWN, "Sciences is not safe yet."],
    ],
    [[7], [15], {}, ["Sciences makes up for it."]],
    [[7, null], [18], {}, [toPass("13.00"), "Sciences makes up for it."]],
    [[7], [15, null], {}, []],
    [[7], [15], { floorGrade: 8 }, ["It misses the floor of 8."]],
    [[12], [15], {}, []],
  ])("%j beside %j, with %j", (maths, art, rules, row) => {
    const subjects = [graded("Maths", ...maths), graded("Art", ...art)];
    expect(about("Maths", withUnit(subjects, rules)).row).toEqual(row);
  });
});

test("a stake takes the line of a card", () => {
  expect(
    about("Maths", withUnit([graded("Maths", 12, null), graded("Art", 8)]))
      .card,
  ).toEqual(["Sciences needs at least 12.00 on Exam."]);
});

test("its unit is not said to make up for a subject that the semester still needs", () => {
  const units = [
    unit("Sciences", [graded("Maths", 7, null), graded("Art", 18)]),
    unit("Arts", [graded("Law", 7)]),
  ];
  expect(about("Maths", university([units])).row).toEqual([
    toPass("13.00"),
    "S1 is not safe yet.",
  ]);
});

test.each([
  ["Maths", "Exam"],
  ["Sciences", "Maths › Exam"],
])(
  "the stake of %s says when it rests on an imagined grade elsewhere",
  (name, path) => {
    const units = [
      unit("Sciences", [graded("Maths", 14, 14, 14, null)]),
      unit("Arts", [graded("Law", exam(15, { imaginedGrade: 5 }))]),
    ];
    expect(about(name, university([units]))).toMatchObject({
      row: [OWN, `S1 needs at least 18.00 on ${path}.`],
      simulated: true,
    });
  },
);

test("a subject that has reached the target says what the year's still needs of it", () => {
  const maths = graded("Maths", exam(16, { weight: 4 }), null);
  expect(
    about("Maths", withUnit([maths, graded("Art", 8.5)], { target: 12 })).row,
  ).toEqual([
    "Its average is sure to reach your target.",
    "The year's target needs at least 13.50 on Exam.",
  ]);
});

describe("a pupil's subject that must pass over the year", () => {
  const overTerms = (terms, rules = {}) =>
    school(
      terms.map((grades) => [graded("Maths", ...grades), graded("Art", 20)]),
      { compensateInUnit: false, ...rules },
    );

  test.each([
    [
      [[20, null], [6], [6]],
      {},
      [OWN, "Its yearly average needs at least 16.00 on Exam."],
    ],
    [
      [[null], [0], [2]],
      {},
      [toPass("10.00"), "Its yearly average: a pass is out of reach."],
    ],
    [
      [[2, null], [0]],
      {},
      [toPass("18.00"), "Its yearly average is still falling short."],
    ],
    [[[8], [14], [14]], {}, ["The year makes up for it."]],
    // With a term to come, nothing has made up for it yet.
    [[[8], [14]], {}, []],
    [[[8], [14], [14]], { compensatePeriods: false }, []],
    [[[4], [20], [20]], { floorGrade: 5 }, ["It misses the floor of 5."]],
  ])("%j, with %j", (terms, rules, row) => {
    expect(about("Maths", overTerms(terms, rules)).row).toEqual(row);
  });

  test("is made up for only so far while a term runs", () => {
    const profile = running(overTerms([[8], [20], [20]]));
    expect(about("Maths", profile).row).toEqual([
      "The year makes up for it so far.",
    ]);
  });

  test("has what its yearly average needs under 'Why?'", () => {
    expect(about("Maths", overTerms([[4], [null], [null]])).above[0]).toBe(
      "To pass, you need 13.00 on average on what is left.",
    );
  });
});
