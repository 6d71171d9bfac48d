// What a level says that it needs itself, for its pass and for a target.
import {
  assessment,
  subject,
  unit,
  unnamed,
} from "../../scripts/years/builders";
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

const toResit = { resit: unnamed(null) };

describe("for its pass", () => {
  test.each([
    [[graded("Maths", 7, null)], {}, "To pass: 13.00 on Maths › Exam."],
    [
      [graded("Maths", 14, exam(null, { maxScore: 10 }))],
      {},
      "To pass: 3.00 / 10 on Maths › Exam.",
    ],
    [
      [graded("Maths", 7, null, null)],
      {},
      "To pass: 11.50 on average on what is left.",
    ],
    [
      [graded("Maths", 8, exam(4, toResit))],
      {},
      "To pass: 12.00 at the resit (Maths › Exam).",
    ],
    [[graded("Maths", 20, 20, null)], {}, "Its own pass is secured."],
    [
      [graded("Maths", 2, 2, null)],
      {},
      "Out of reach without a resit: passing would take 26.00 on Maths › Exam.",
    ],
    [
      [graded("Maths", 3), graded("Art", null)],
      { floorGrade: 8 },
      "A pass is out of reach without a resit.",
    ],
  ])("a unit, case %#", (subjects, rules, line) => {
    expect(
      about("Sciences", withUnit(subjects, { usualPeriods: 2, ...rules })).card,
    ).toContain(line);
  });

  test.each([
    [
      graded("Maths", 3, null, null),
      { floorGrade: 8 },
      "To pass: 10.50 on average on what is left.",
      "Maths must reach the floor of 8.",
    ],
    [
      graded("Maths", 4, null, null),
      { compensateInUnit: false, compensateUnits: false },
      "To pass: 13.00 on average on what is left.",
      "Maths must reach 10.",
    ],
    [
      graded("Maths", 15, null, exam(null, { minimum: 8 })),
      {},
      "8.00 on each grade left is enough to pass.",
      "Maths › Exam must reach the required 8.",
    ],
  ])(
    "a condition other than its average is named under 'Why?', case %#",
    (maths, rules, line, reason) => {
      const { why } = about(
        "Sciences",
        withUnit([maths, graded("Art", 20)], rules),
      );
      expect(why.slice(-2)).toEqual([line, reason]);
    },
  );

  test("a pupil's weakest subject sets what the year needs, by name", () => {
    const terms = [4, null, null].map((grade) => [
      graded("Maths", grade),
      graded("Art", 20),
    ]);
    expect(
      about("Y", school(terms, { compensateInUnit: false })).why.slice(-2),
    ).toEqual([
      "13.00 on each grade left is enough to pass.",
      "Maths must reach 10 over the year.",
    ]);
  });

  test("where one of two failing subjects may fail, neither is said to be a must", () => {
    const term = [
      graded("Maths", 4, null),
      graded("Law", 6, null),
      graded("Art", 20),
    ];
    const rules = { compensateInUnit: false, allowedFails: 1 };
    expect(about("Y", school([term], rules)).why.slice(-2)).toEqual([
      "14.00 on each grade left is enough to pass.",
      "Set by Law.",
    ]);
  });

  const ON_AVERAGE = "To pass: 10.00 on average on what is left.";
  const ON_EACH = "10.00 on each grade left is enough to pass.";
  test.each([
    ["S1", university([[]]), ON_AVERAGE],
    ["S1", university([[]], { compensateUnits: false }), ON_EACH],
    ["U", university([[unit("U", [])]], { compensateInUnit: false }), ON_EACH],
    ["Y", school([[], []], { compensateInUnit: false }), ON_EACH],
  ])(
    "what is empty is 'on average' only if what it will hold offsets, case %#",
    (name, profile, line) => {
      expect(about(name, profile).card).toEqual([line]);
    },
  );

  test("nor is it 'on average' where the cap leaves a resit with no effect", () => {
    const maths = graded("Maths", exam(14, toResit), null);
    const profile = withUnit([maths], { resitCapped: true, target: 12 });
    expect(about("Maths", profile).why).toContain(
      "Target 12 in Maths: 10.00 on each grade left is enough.",
    );
  });

  test.each(["Maths", "Y"])(
    "what a %% subject lacks of 100 is still to come for %s",
    (name) => {
      const assessments = [
        exam(16, { weight: 30 }),
        exam(null, { weight: 10 }),
      ];
      const profile = withUnit([
        subject("Maths", assessments, { weightMode: "percent" }),
      ]);
      expect(about(name, profile).card).toEqual([
        "To pass: 7.43 on average on what is left.",
      ]);
    },
  );

  test("where lower is better, a need reads 'or better'", () => {
    const grades = [1 / 4, null, null, null].map((grade) =>
      assessment("A", grade, { maxScore: 4 }),
    );
    const profile = mirrored({
      ...withUnit([subject("Maths", grades)], { passThreshold: 1.01 }),
      scale: 4,
    });
    expect(about("Maths", profile).card).toEqual([
      "To pass: 3.73 or better on average on what is left.",
    ]);
  });

  test.each([
    ["Y", [20, 20, null], 1, "Your year is secured."],
    ["Maths", [20, 20, null], 1, "Its pass is secured, whatever you score."],
    ["Y", [20, 20, null], 2, "To pass: 5.00 on average on what is left."],
    ["Y", [2, 2, null], 2, "To pass: 14.00 on average on what is left."],
  ])("%s with %j in one semester of %d", (name, grades, usualPeriods, line) => {
    expect(
      about(name, withUnit([graded("Maths", ...grades)], { usualPeriods }))
        .card,
    ).toEqual([line]);
  });

  test.each([
    [[20, 20], "It passes with any grade on one more test at coefficient 1."],
    [
      [12, exam(12, { weight: 2 })],
      "To pass: 4.00 on your next test, at coefficient 1.",
    ],
    [[2, 2], "One more test at coefficient 1 is not enough to pass."],
  ])("a running term speaks of the next test, case %#", (grades, line) => {
    expect(
      about("Maths", running(school([[graded("Maths", ...grades)]]))).card,
    ).toEqual([line]);
  });

  test("with groups, it speaks of the next test of each kind, and not so of a resit", () => {
    const cardOf = (maths) =>
      about("Maths", running(school([[maths]], { resitCapped: true }))).card;
    const groups = [2, 1].map((weight) => ({
      id: `g${weight}`,
      name: "G",
      weight,
    }));
    const tests = [exam(8, { groupId: "g2" }), exam(11, { groupId: "g1" })];
    expect(cardOf(subject("Maths", tests, { groups }))).toEqual([
      "11.00 on the next test of each kind is enough to pass.",
    ]);
    expect(cardOf(graded("Maths", exam(8, toResit)))).toEqual([ON_EACH]);
  });
});

describe("for a target of 12", () => {
  const aiming = (subjects, rules = {}) =>
    about("Maths", withUnit(subjects, { target: 12, ...rules }));
  const toPass = (figure) => `To pass: ${figure} on Exam.`;
  const target = (state) => `Target 12 in Maths: ${state}.`;

  test.each([
    [
      [11, null],
      [toPass("9.00"), target("score 13.00")],
    ],
    [
      [20, 20, null],
      ["Its pass is secured, whatever you score.", target("secured")],
    ],
    [
      [2, null],
      [toPass("18.00"), target("out of reach")],
    ],
    [
      [2, 2, null],
      [
        "Out of reach without a resit: passing would take 26.00 on Exam.",
        target("out of reach"),
      ],
    ],
    [[12], [target("reached")]],
    [[11.08], [target("not reached")]],
    [[11.996], [target("not reached"), "Just under 12 (11.996)."]],
  ])("a card after %j", (grades, card) => {
    expect(aiming([graded("Maths", ...grades)]).card).toEqual(card);
  });

  test.each([
    [[7, null], {}, "13.00 on Exam", [target("score 17.00")]],
    [[7, null], { target: 10 }, "13.00 on Exam", []],
    [[2, null], {}, "18.00 on Exam", [target("out of reach")]],
    [[11.08], {}, null, []],
  ])(
    "a row after %j leads with the pass, and has no figure twice",
    (grades, rules, figure, row) => {
      expect(aiming([graded("Maths", ...grades)], rules)).toMatchObject({
        figure,
        row,
      });
    },
  );

  test("a reason leaves the pass and the target their lines", () => {
    expect(aiming([graded("Maths", 2, null)], { floorGrade: 8 }).card).toEqual([
      "It misses the floor of 8.",
      toPass("18.00"),
      target("out of reach"),
    ]);
  });

  test("a crowded card takes shorter words before it leaves out its reason", () => {
    const profile = withUnit([graded("Maths", 6, null, null)], {
      target: 12,
      floorGrade: 8,
    });
    expect(about("S1", profile).card).toEqual([
      "Floor of 8 missed: Maths (6.00).",
      "To pass: 12.00 on average.",
      "Target 12: 15.00.",
    ]);
  });

  test("what makes up for a pass is not said to make up for the target", () => {
    expect(aiming([graded("Maths", 9), graded("Art", 20)]).card).toEqual([
      "Sciences makes up for it.",
      target("not reached"),
    ]);
  });

  test("a near miss of a target that is the pass mark is said once", () => {
    expect(aiming([graded("Maths", 9.996)], { target: 10 }).card).toEqual([
      "Just under 10 (9.996).",
      "Target 10 in Maths: not reached.",
    ]);
  });

  test("an average past it that does not pass says so", () => {
    const subjects = [graded("Maths", 7.5), graded("Art", 20)];
    expect(
      about("Sciences", withUnit(subjects, { target: 12, floorGrade: 8 })).card,
    ).toEqual([
      "Floor of 8 missed: Maths (7.50).",
      "Target 12 in Sciences: you must also pass.",
    ]);
  });

  test.each([
    [[20, 20], "Target 12 this year: enough so far."],
    [[3], "Target 12 this year: out of reach so far."],
  ])(
    "a running term with %j has neither secured nor lost it",
    (grades, line) => {
      const profile = running(
        school([[graded("Maths", ...grades)]], { target: 12 }),
      );
      expect(about("Y", profile).card.at(-1)).toBe(line);
    },
  );
});
