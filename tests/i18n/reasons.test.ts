// Why a level has its status: one line on its card, and the rest under "Why?".
import { assessment, subject, unit } from "../../scripts/years/builders";
import { mirrored } from "../support/arbitrary-years";
import {
  about,
  exam,
  graded,
  running,
  school,
  university,
  withUnit,
} from "../support/said";

const art = graded("Art", 15);

test.each([
  [[graded("Maths", 9)], {}, []],
  [[graded("Maths", 12)], {}, []],
  [[graded("Maths", 9.996)], {}, ["Just under 10 (9.996)."]],
  [
    [graded("Maths", 9.996), art],
    {},
    ["Offset by the average: Maths (9.996)."],
  ],
  [
    [graded("Maths", 9), graded("Law", 8), art],
    {},
    ["Offset by the average: Law, Maths."],
  ],
  [
    [graded("Maths", 9), graded("Law", 8), graded("Latin", 9.5), art],
    {},
    ["Offset by the average: Law, Maths, +1."],
  ],
  [
    [graded("Maths", 6.5), art],
    { floorGrade: 8 },
    ["Floor of 8 missed: Maths (6.50)."],
  ],
  [
    [graded("Maths", 7.999), art],
    { floorGrade: 8 },
    ["Floor of 8 missed: Maths (7.999)."],
  ],
  [
    [graded("Maths", 7), art],
    { compensateInUnit: false, compensateUnits: false },
    ["Not passed, and not offset: Maths (7.00)."],
  ],
])(
  "a unit's card gives a reason only where its figure does not, case %#",
  (subjects, rules, card) => {
    expect(about("Sciences", withUnit(subjects, rules)).card).toEqual(card);
  },
);

test.each([
  [false, "Not passed, and not offset: Sciences (11.00)."],
  [true, "Offset by the average: Sciences (11.00)."],
])(
  "a unit that fails on its subjects is not said to be under 10 (%s)",
  (compensateUnits, line) => {
    const rules = { compensateInUnit: false, compensateUnits };
    expect(
      about("S1", withUnit([graded("Maths", 7), art], rules)).card,
    ).toEqual([line]);
  },
);

test("a subject under the floor says so", () => {
  expect(
    about("Maths", withUnit([graded("Maths", 7), art], { floorGrade: 8 })),
  ).toMatchObject({
    badge: "7.00 Failed",
    card: ["It misses the floor of 8."],
  });
});

test("a subject failed all year fails the year, by name", () => {
  const terms = [1, 2, 3].map(() => [graded("Maths", 4), graded("Art", 18)]);
  expect(about("Y", school(terms, { compensateInUnit: false }))).toMatchObject({
    badge: "11.00 Failed",
    card: ["Not passed over the year: Maths (4.00)."],
    why: [
      "Not passed over the year: Maths (4.00).",
      "Compensation is off: Between subjects.",
    ],
  });
});

test.each([
  [[15, 5], "T2 › English (5.00)"],
  [[6, 5], "T2 › English, T1 › English"],
  [[6, 5, 7], "T2 › English (5.00), +2"],
])(
  "the year names the term of each cause, as far as its card has room: %j",
  (grades, named) => {
    const terms = grades.map((grade) => [graded("English", grade)]);
    expect(about("Y", school(terms, { floorGrade: 8 })).card).toEqual([
      `Floor of 8 missed: ${named}.`,
    ]);
  },
);

test.each([
  ["Maths", "Final"],
  ["Y", "Maths › Final"],
])("a missed minimum blocks %s and names %s", (name, path) => {
  const final = assessment("Final", 7, { minimum: 8 });
  const { badge, card } = about(name, withUnit([graded("Maths", 15, final)]));
  expect(badge).toMatch(/^11.00 Minimum missed/);
  expect(card).toEqual([`Minimum of 8 missed: ${path}.`]);
});

test("where lower is better, a near miss reads 'worse'", () => {
  const maths = graded("Maths", exam(0.996, { maxScore: 4 }));
  const profile = mirrored({
    ...withUnit([maths], { passThreshold: 1 }),
    scale: 4,
  });
  expect(about("Maths", profile).card).toEqual(["Just worse than 4 (4.004)."]);
});

describe("'Why?' gives what the card leaves out", () => {
  test("every cause with its average", () => {
    const units = [7, 9, 8, 20].map((grade, index) =>
      unit(`U${index + 1}`, [graded("Maths", grade)]),
    );
    expect(about("S1", university([units])).why).toEqual([
      "The average reaches 10.",
      "Offset by the average: U1 (7.00), U3 (8.00), U2 (9.00).",
    ]);
  });

  test("each condition that holds, by what it is on", () => {
    const rules = {
      floorGrade: 5,
      compensateUnits: false,
      compensatePeriods: false,
    };
    expect(about("Y", withUnit([graded("Maths", 7), art], rules)).why).toEqual([
      "The average reaches 10.",
      "Nothing misses the floor of 5.",
      "No unit is failed.",
      "Compensation is off: Between units.",
      "No semester is failed.",
      "Compensation is off: Between semesters.",
    ]);
  });

  test("what each level above needs", () => {
    const units = [
      unit("Sciences", [graded("Maths", 12, null)]),
      unit("Arts", [graded("Law", 8)]),
    ];
    expect(about("Maths", university([units, []])).above).toEqual([
      "To pass: 8.00 on Maths › Exam.",
      "To pass: 12.00 on Maths › Exam.",
      "To pass: 10.40 on average on what is left.",
    ]);
  });

  test("what is left that was not entered", () => {
    const percent = subject("Maths", [exam(16, { weight: 30 })], {
      weightMode: "percent",
    });
    const profile = running(
      school([[percent, graded("Art", exam(12, { weight: 2 }))]]),
    );
    expect(
      ["Maths", "Art"].map((name) => about(name, profile).why.at(-1)),
    ).toEqual([
      "What is left includes 70% with no assessment yet.",
      "Your next test is taken at coefficient 2.",
    ]);
  });
});

test("a failed year says how many credits moving up takes", () => {
  const units = [
    unit("Law", [graded("Law", 4)]),
    unit("Art", [graded("Art", 11)]),
  ];
  expect(
    about("Y", university([units], { creditsToMoveUp: 30 })).why,
  ).toContain("Credits needed to move up: 30.");
});
