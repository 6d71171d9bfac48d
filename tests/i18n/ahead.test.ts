// What a level says that it needs itself, for its pass and for a target.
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

const toResit = { resit: { realGrade: null, imaginedGrade: null } };

describe("for its pass", () => {
  test.each([
    [
      [graded("Maths", 7, null)],
      {},
      "To pass, you need 13.00 on Maths › Exam.",
    ],
    [
      [graded("Maths", 14, exam(null, { maxScore: 10 }))],
      {},
      "To pass, you need 3.00 / 10 on Maths › Exam.",
    ],
    [
      [graded("Maths", 7, null, null)],
      {},
      "To pass, you need 11.50 on average on what is left.",
    ],
    [
      [graded("Maths", 8, exam(4, toResit))],
      {},
      "To pass, you need 12.00 at the resit (Maths › Exam).",
    ],
    [[graded("Maths", 20, 20, null)], {}, "Its own pass is secured."],
    [
      [graded("Maths", 2, 2, null)],
      {},
      "Out of reach: passing would take 26.00 on Maths › Exam.",
    ],
    [
      [graded("Maths", 3), graded("Art", null)],
      { floorGrade: 8 },
      "A pass is out of reach.",
    ],
  ])("a unit, case %#", (subjects, rules, line) => {
    expect(about("Sciences", withUnit(subjects, rules)).row[0]).toBe(line);
  });

  test.each([
    [
      graded("Maths", 3, null, null),
      { floorGrade: 8 },
      "10.50",
      "Maths must reach the floor of 8.",
    ],
    [
      graded("Maths", 4, null, null),
      { compensateInUnit: false, compensateUnits: false },
      "13.00",
      "Maths must reach 10.",
    ],
    [
      graded("Maths", 15, null, exam(null, { minimum: 8 })),
      {},
      "8.00",
      "Maths › Exam must reach the required 8.",
    ],
  ])(
    "a condition other than its average asks on each grade, and 'Why?' names it, case %#",
    (maths, rules, figure, reason) => {
      const { row, why } = about(
        "Sciences",
        withUnit([maths, graded("Art", 20)], rules),
      );
      const line = `To pass, you need ${figure} on each grade that is left.`;
      expect([row, why.slice(-2)]).toEqual([[line], [line, reason]]);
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
      "To pass, you need 13.00 on each grade that is left.",
      "Maths must reach 10 over the year.",
    ]);
  });

  test.each([
    ["S1", university([[]]), "average on what"],
    ["S1", university([[]], { compensateUnits: false }), "each grade that"],
    [
      "U",
      university([[unit("U", [])]], { compensateInUnit: false }),
      "each grade that",
    ],
    ["Y", school([[], []], { compensateInUnit: false }), "each grade that"],
  ])(
    "what is empty is 'on average' only if what it will hold offsets, case %#",
    (name, profile, on) => {
      expect(about(name, profile).card).toEqual([
        `To pass, you need 10.00 on ${on} is left.`,
      ]);
    },
  );

  test("nor is it 'on average' where the cap leaves a resit with no effect", () => {
    const maths = graded("Maths", exam(14, toResit), null);
    const profile = withUnit([maths], { resitCapped: true, target: 12 });
    expect(about("Maths", profile).card).toEqual([
      "For your target, you need 10.00 on each grade that is left.",
    ]);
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
        "To pass, you need 7.43 on average on what is left.",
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
      "To pass, you need 3.73 or better on average on what is left.",
    ]);
  });

  test.each([
    ["Y", [20, 20, null], 1, "Your year is secured."],
    ["Maths", [20, 20, null], 1, "Its pass is secured, whatever you score."],
    ["Y", [20, 20, null], 2, "What is entered so far is enough to pass."],
    ["Y", [2, 2, null], 2, "What is left so far is not enough to pass."],
  ])("%s with %j in one semester of %d", (name, grades, usualPeriods, line) => {
    expect(
      about(name, withUnit([graded("Maths", ...grades)], { usualPeriods }))
        .card,
    ).toEqual([line]);
  });

  test.each([
    [[20, 20], "It passes with any grade on your next test."],
    [[2, 2], "Your next test alone is not enough to pass."],
  ])("in a running term, %j speaks of the next test", (grades, line) => {
    expect(
      about("Maths", running(school([[graded("Maths", ...grades)]]))).card,
    ).toEqual([line]);
  });
});

describe("for a target of 12", () => {
  const aiming = (subjects, rules = {}) =>
    about(
      "Maths",
      withUnit(subjects, { target: 12, usualPeriods: 1, ...rules }),
    );
  const toPass = (figure) => `To pass, you need ${figure} on Exam.`;
  const forTarget = (figure) => `For your target, you need ${figure} on Exam.`;

  test.each([
    [[11, null], [forTarget("13.00")]],
    [[20, 20, null], ["Its average is sure to reach your target."]],
    [
      [2, null],
      [toPass("18.00"), "Your target is out of reach."],
    ],
    [[2, 2, null], ["Out of reach: passing would take 26.00 on Exam."]],
    [[12], ["Your target is reached."]],
    [[11.08], ["Your target is not reached."]],
    [[11.996], ["Your target is not reached.", "Just under 12 (11.996)."]],
  ])("a card after %j", (grades, card) => {
    expect(aiming([graded("Maths", ...grades)]).card).toEqual(card);
  });

  test.each([
    [[11, null], {}, [forTarget("13.00")]],
    [[7, null], {}, [forTarget("17.00"), toPass("13.00")]],
    [[7, null], { target: 10 }, [toPass("13.00")]],
    [[11.08], {}, []],
  ])(
    "a row after %j adds the pass where that is in danger, and no figure twice",
    (grades, rules, row) => {
      expect(aiming([graded("Maths", ...grades)], rules).row).toEqual(row);
    },
  );

  test("a row whose pass is in danger from above gives that stake, and not its own lower figure", () => {
    const subjects = [graded("Maths", 14, null), graded("Art", 7)];
    expect(aiming(subjects, { target: 17 }).row).toEqual([
      forTarget("20.00"),
      "Sciences needs at least 12.00 on Exam.",
    ]);
  });

  test("out of reach, it leaves the figure for the pass its line beside a reason", () => {
    expect(aiming([graded("Maths", 2, null)], { floorGrade: 8 }).card).toEqual([
      "It misses the floor of 8.",
      toPass("18.00"),
    ]);
  });

  test("what makes up for a pass is not said to make up for the target", () => {
    const cardOf = (...grades) =>
      aiming([graded("Maths", ...grades), graded("Art", 20)]).card;
    expect(cardOf(9, null)).toEqual([forTarget("15.00")]);
    expect(cardOf(9)).toEqual(["Sciences makes up for it."]);
  });

  test("a near miss of a target that is the pass mark is said once", () => {
    expect(aiming([graded("Maths", 9.996)], { target: 10 }).card).toEqual([
      "Just under 10 (9.996).",
      "Your target is not reached.",
    ]);
  });

  test("an average past it that does not pass says so", () => {
    const subjects = [graded("Maths", 7.5), graded("Art", 20)];
    expect(
      about("Sciences", withUnit(subjects, { target: 12, floorGrade: 8 })).card,
    ).toEqual([
      "Floor of 8 missed: Maths (7.50).",
      "For your target, you must also pass.",
    ]);
  });

  test.each([
    [[20, 20, null], "What is entered so far is enough for your target."],
    [[3, null], "What is left so far falls short of your target."],
  ])(
    "a year of one semester with %j has neither secured nor lost it",
    (grades, line) => {
      expect(
        about(
          "Y",
          withUnit([graded("Maths", ...grades)], { target: 12 }),
        ).card.at(-1),
      ).toBe(line);
    },
  );
});
