import { ancestorsOf, evaluate, evaluateExam, resultAt } from "@/engine";
import {
  cardOutlook,
  examOutlook,
  honoursOf,
  priorityOutlook,
  translatorFor,
  whyExam,
  whyStatus,
} from "@/i18n";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { mirrored, nodesOf } from "../support/arbitrary-years";

const readable = (lines) =>
  lines.map((line) =>
    line.replace(/[\u2068\u2069]/g, "").replace(/\u00a0/g, " "),
  );

/** What is said in English of the first node of that name. The year is "Y". */
function about(name, profile) {
  const evaluation = evaluate(profile, true);
  const english = translatorFor("en", evaluation.scale);
  const { path } = nodesOf(profile).find(({ node }) => node.name === name);
  const result = resultAt(evaluation, path);
  const [card, row] = [cardOutlook, priorityOutlook].map((outlook) =>
    outlook(english, result, ancestorsOf(evaluation, path), evaluation),
  );
  return {
    status: result.status,
    why: readable(whyStatus(english, result, profile)).join(" "),
    card: readable(card.lines),
    row: readable(row.lines),
    simulated: row.simulated,
  };
}

const graded = (name, ...grades) =>
  subject(
    name,
    grades.map((grade) => assessment("Exam", grade)),
  );
const withUnit = (subjects, rules = {}) =>
  year("Y", [period("S1", [unit("Sciences", subjects)])], { rules });
const school = (terms, rules = {}, fields = {}) =>
  year(
    "Y",
    terms.map((subjects, index) => period(`T${index + 1}`, subjects)),
    { type: "secondary", rules, ...fields },
  );

describe("why a status", () => {
  test.each([
    [[graded("Maths", 9.996)], {}, "Just under 10 (9.996)."],
    [
      [graded("Maths", 9.996), graded("Art", 15)],
      {},
      "Maths (9.996) is offset by the unit's average.",
    ],
    [
      [graded("Maths", 9), graded("Law", 8), graded("Art", 15)],
      {},
      "Law (8.00) and 1 other are offset by the unit's average.",
    ],
    [
      [graded("Chemistry", 6.5), graded("Art", 15)],
      { floorGrade: 8 },
      "Chemistry (6.50) is under the floor of 8.",
    ],
    [
      [graded("Chemistry", 7.999), graded("Art", 15)],
      { floorGrade: 8 },
      "Chemistry (7.999) is under the floor of 8.",
    ],
    [
      [graded("Maths", 7), graded("Art", 15)],
      { compensateInUnit: false },
      "Compensation within a unit is off. Maths is under 10.",
    ],
  ])("case %#", (subjects, rules, sentence) => {
    expect(about("Sciences", withUnit(subjects, rules)).why).toBe(sentence);
  });

  test.each([
    [false, "Compensation between units is off. Sciences is not passed."],
    [
      true,
      "Sciences is not passed on its own, but the average reaches the pass mark of 10.",
    ],
  ])(
    "a unit that fails on its subjects is not said to be under 10, or offset by its own average (%s)",
    (compensateUnits, sentence) => {
      const profile = withUnit([graded("Maths", 7), graded("Art", 15)], {
        compensateInUnit: false,
        compensateUnits,
      });
      expect(about("S1", profile).why).toBe(sentence);
    },
  );

  test("a subject failed all year fails the year, by name", () => {
    const terms = [1, 2, 3].map(() => [graded("Maths", 4), graded("Art", 18)]);
    expect(
      about("Y", school(terms, { compensateInUnit: false })),
    ).toMatchObject({
      status: "failed",
      why: "Compensation between subjects is off. Maths (4.00) misses 10 over the year.",
    });
  });

  test("the year names the period of a subject whose name repeats", () => {
    const profile = school([[graded("English", 15)], [graded("English", 5)]], {
      floorGrade: 8,
    });
    expect(about("Y", profile).why).toBe(
      "T2 › English (5.00) is under the floor of 8.",
    );
  });
});

describe("what is needed", () => {
  test.each([
    [[graded("Maths", 7, null)], {}, ["You need 13.00 / 20 on Maths › Exam."]],
    [
      [graded("Maths", 20, 20, null)],
      {},
      ["Secured, whatever you score on what is left."],
    ],
    [
      [graded("Maths", 2, 2, null)],
      {},
      ["Out of reach: it would take 26.00 / 20 on average on what is left."],
    ],
    [
      [graded("Maths", 3, null, null), graded("Art", 20)],
      { floorGrade: 8 },
      [
        "You need 10.50 / 20 on average on what is left.",
        "Maths must reach the floor of 8.",
      ],
    ],
    [
      [graded("Maths", 4, null, null), graded("Art", 20)],
      { compensateInUnit: false, compensateUnits: false },
      [
        "You need 13.00 / 20 on average on what is left.",
        "Compensation within a unit is off.",
        "Maths must reach 10.",
      ],
    ],
    [
      [graded("Maths", 3), graded("Art", null)],
      { floorGrade: 8 },
      [
        "Out of reach, whatever you score on what is left.",
        "Maths misses the floor of 8, with nothing left to grade.",
      ],
    ],
  ])("case %#", (subjects, rules, sentences) => {
    expect(about("Sciences", withUnit(subjects, rules)).row).toEqual(sentences);
  });

  test("a last assessment with a maximum of its own gets both figures", () => {
    const maths = subject("Maths", [
      assessment("Test", 14),
      assessment("Quiz", null, { maxScore: 10 }),
    ]);
    expect(about("Maths", withUnit([maths])).card).toEqual([
      "You need 6.00 / 20 on average on what is left.",
      "That is 3.00 / 10 on Quiz.",
    ]);
  });

  test("what a % subject lacks of 100 is still to come", () => {
    const assessments = [
      assessment("A", 16, { weight: 30 }),
      assessment("B", null, { weight: 10 }),
    ];
    const profile = withUnit([
      subject("Maths", assessments, { weightMode: "percent" }),
    ]);
    for (const name of ["Maths", "Y"]) {
      expect(about(name, profile).row).toEqual([
        "You need 7.43 / 20 on average on what is left.",
      ]);
    }
  });

  test("a card does not repeat the switch that its status has named", () => {
    const profile = withUnit(
      [graded("Maths", 4, null, null), graded("Art", 20)],
      { compensateInUnit: false, compensateUnits: false },
    );
    expect(about("Sciences", profile).card).toEqual([
      "You need 13.00 / 20 on average on what is left.",
      "Maths must reach 10.",
    ]);
  });
});

describe("a subject's note on the levels above", () => {
  test.each([
    [
      [graded("Maths", 20, null), graded("Art", 2)],
      {},
      ["Secured on its own; its unit still needs 16.00 / 20 on average."],
    ],
    [
      [graded("Maths", 12, null), graded("Art", 8)],
      {},
      ["Its unit needs more: 12.00 / 20 on average."],
    ],
    [
      [graded("Maths", 10, null), graded("Art", 2)],
      {},
      ["Its unit is out of reach: it would take 26.00 / 20 on average."],
    ],
    [[graded("Maths", 10, null), graded("Art", 18)], {}, []],
    // Art's pass, and then its floor, are Art's to show.
    [
      [graded("Maths", 20, null), graded("Art", 4, null)],
      { compensateInUnit: false },
      [],
    ],
    [
      [graded("Maths", 20, null), graded("Art", 0, null)],
      { floorGrade: 8 },
      [],
    ],
    // The unit's average would take 22, and Art's floor 32.
    [
      [graded("Maths", 7, null), graded("Art", 0, 0, 0, null)],
      { floorGrade: 8 },
      ["Its unit is out of reach."],
    ],
  ])("case %#", (subjects, rules, notes) => {
    const { row } = about("Maths", withUnit(subjects, rules));
    expect(row.filter((text) => /its unit/i.test(text))).toEqual(notes);
  });

  test("a secured row says when its semester hangs on it, and that this rests on an imagined grade", () => {
    const law = subject("Law", [assessment("Exam", 15, { imaginedGrade: 5 })]);
    const units = [
      unit("Sciences", [graded("Maths", 14, 14, 14, null)]),
      unit("Arts", [law]),
    ];
    for (const name of ["Sciences", "Maths"]) {
      expect(about(name, year("Y", [period("S1", units)]))).toMatchObject({
        row: [
          "Secured on its own; the average of S1 still needs 18.00 / 20 on what is left.",
        ],
        simulated: true,
      });
    }
  });

  test.each([
    [
      [graded("Maths", 7), graded("Art", 15)],
      {},
      ["Compensation covers it: Sciences is passed."],
    ],
    [
      [graded("Maths", 7, null), graded("Art", 18)],
      {},
      [
        "You need 13.00 / 20 on Exam.",
        "Compensation covers it: Sciences is secured.",
      ],
    ],
    [[graded("Maths", 7), graded("Art", 15, null)], {}, []],
    [[graded("Maths", 7), graded("Art", 15)], { floorGrade: 8 }, []],
    [[graded("Maths", 12), graded("Art", 15)], {}, []],
  ])("cover, case %#", (subjects, rules, lines) => {
    expect(about("Maths", withUnit(subjects, rules)).row).toEqual(lines);
  });
});

describe("a pupil's subject over the year", () => {
  const ALONE = { compensateInUnit: false };
  const maths = (...terms) =>
    terms.map((grades) => (grades ? [graded("Maths", ...grades)] : []));

  test.each([
    [
      maths([4], [null], null),
      ALONE,
      [
        "To pass over the year, it needs 13.00 / 20 on average on what is left.",
      ],
    ],
    [
      maths([0], [2], [null]),
      ALONE,
      ["Over the year, its pass mark is out of reach."],
    ],
    [
      maths([0], [2, null]),
      ALONE,
      [
        "Over the year, what is left in T1 and T2 is not enough for it to pass.",
      ],
    ],
    [
      maths([8], [14]),
      ALONE,
      ["Compensation between terms covers it, on the terms entered."],
    ],
    [maths([8], [14]), { ...ALONE, compensatePeriods: false }, []],
    [maths([4], [20]), { ...ALONE, floorGrade: 5 }, []],
    [maths([4], [null], null), {}, []],
  ])("case %#", (terms, rules, lines) => {
    expect(about("Maths", school(terms, rules)).row).toEqual(lines);
  });

  test("is not 'secured, whatever you score' while its yearly average hangs on those scores", () => {
    const terms = [
      [graded("Maths", 20, null), graded("Art", 20)],
      [graded("Maths", 6), graded("Art", 20)],
      [graded("Maths", 6), graded("Art", 20)],
    ];
    expect(about("Maths", school(terms, ALONE)).row).toEqual([
      "To pass over the year, it needs 16.00 / 20 on average on what is left.",
    ]);
  });

  test("sets what the year needs, by name", () => {
    const terms = [4, null, null].map((grade) => [
      graded("Maths", grade),
      graded("Art", 20),
    ]);
    expect(about("Y", school(terms, ALONE)).row).toEqual([
      "You need 13.00 / 20 on average on what is left.",
      "Compensation between subjects is off.",
      "Maths must reach 10 over the year.",
    ]);
  });
});

test.each([
  [
    [20, 20, null],
    [
      "Nothing more is needed for S1.",
      "For your target of 12: nothing more is needed for S1.",
    ],
  ],
  [
    [2, 2, null],
    [
      "What is left in S1 is not enough on its own.",
      "For your target of 12: what is left in S1 is not enough on its own.",
    ],
  ],
])(
  "a year of one semester with %j is neither secured nor lost",
  (grades, lines) => {
    expect(
      about("Y", withUnit([graded("Maths", ...grades)], { target: 12 })).card,
    ).toEqual(lines);
  },
);

describe("a target", () => {
  const aiming = (...grades) =>
    about("Maths", withUnit([graded("Maths", ...grades)], { target: 12 }));

  test.each([
    [
      [11, null],
      "For your target of 12: 13.00 / 20 on average on what is left.",
    ],
    [[20, 20, null], "For your target of 12: secured."],
    [[2, null], "For your target of 12: out of reach."],
    [[12], "Your target of 12 is reached."],
    [[11.08], "Your target of 12 is not reached."],
  ])("after %j adds one line to the card", (grades, line) => {
    const plain = about("Maths", withUnit([graded("Maths", ...grades)]));
    expect(aiming(...grades)).toMatchObject({
      status: plain.status,
      card: [...plain.card, line],
    });
  });

  test("leads a row, which shows the pass too unless that is secured", () => {
    expect(aiming(11, null).row).toEqual([
      "For your target of 12: 13.00 / 20 on average on what is left.",
      "You need 9.00 / 20 on Exam.",
    ]);
    expect(aiming(20, null).row).toEqual([
      "For your target of 12: 4.00 / 20 on average on what is left.",
    ]);
    expect(aiming(11.08).row).toEqual([]);
  });
});

describe("an assessment's own minimum", () => {
  const withExam = (grade) =>
    withUnit([
      subject(
        "Maths",
        [
          assessment("Coursework", 15, { weight: 85 }),
          assessment("Final", grade, { weight: 15, minimum: 8 }),
        ],
        { weightMode: "percent" },
      ),
    ]);

  test("sets what is needed, by name", () => {
    expect(about("Maths", withExam(null)).card).toEqual([
      "You need 8.00 / 20 on Final.",
      "Final must reach its minimum of 8 / 20.",
    ]);
  });

  test.each([
    ["Maths", "Final"],
    ["Y", "Maths › Final"],
  ])("once missed, blocks %s and names %s", (name, path) => {
    expect(about(name, withExam(7))).toMatchObject({
      status: "blockedByFloor",
      why: `${path} is under its minimum of 8 / 20.`,
    });
  });
});

test("where lower is better, a need reads 'or better' and a miss 'worse'", () => {
  const outOfFour = (grade) => assessment("Exam", grade, { maxScore: 4 });
  const maths = subject("Maths", [1 / 4, null, null, null].map(outOfFour));
  const profile = mirrored({
    ...withUnit([maths], { passThreshold: 1.01 }),
    scale: 4,
  });
  expect(about("Maths", profile)).toMatchObject({
    why: "The average is worse than the pass mark of 3.99.",
    card: ["You need 3.73 or better on average on what is left."],
  });
});

describe("the exam", () => {
  function examOf(terms, papers, rules = {}, fields = {}) {
    const profile = school(
      terms.map((grade) => [graded("Maths", grade)]),
      { examModeEnabled: true, ...rules },
      { papers, ...fields },
    );
    const evaluation = evaluate(profile, true);
    const exam = evaluateExam(evaluation);
    const english = translatorFor("en", evaluation.scale);
    return {
      ...exam,
      band: honoursOf(exam)?.place,
      why: readable([whyExam(english, exam, profile)])[0],
      lines: readable(examOutlook(english, exam, profile)),
    };
  }

  test("shown as 14.00 that misses the band says so", () => {
    expect(examOf([13.99], [paper("Paper", 14)])).toMatchObject({
      band: 12,
      why: "Just under 14 (13.996).",
    });
  });

  test("starts its pass row at the pass mark", () => {
    const exam = examOf(
      [8],
      [paper("Paper", 8)],
      { passThreshold: 40 },
      { scale: 100 },
    );
    expect(exam.status).toBe("passed");
    expect(exam.bands[0]).toMatchObject({ from: 40, verdict: "reached" });
  });

  test("says what a paper still to sit needs, with every term graded", () => {
    expect(
      examOf(
        [7, 7, 7],
        [paper("Maths", 6), paper("Oral", null, { maxScore: 50 })],
      ),
    ).toMatchObject({
      status: "failed",
      lines: [
        "To pass: 18.00 / 20 on average on what is left.",
        "That is 45.00 / 50 on Oral.",
        "All this is if your continuous average holds.",
      ],
    });
  });

  test("goes on to the next band once the pass is secured", () => {
    const continuous = [paper("Year", 20)];
    expect(
      examOf([], [paper("Maths", 8), paper("Oral", null)], {}, { continuous })
        .lines,
    ).toEqual([
      "The pass is secured.",
      "Fairly good: 5.34 / 20 on average on what is left.",
    ]);
  });

  test("names the floor on the final exam, ahead and once missed", () => {
    const floored = (grade) =>
      examOf(
        [],
        [paper("Oral", grade)],
        { finalFloor: 8 },
        { continuous: [paper("Year", 20)] },
      );
    expect(floored(null).lines).toEqual([
      "To pass: 8.00 / 20 on average on what is left.",
      "The final exam must reach its floor of 8.",
    ]);
    expect(floored(7.999)).toMatchObject({
      status: "blockedByFloor",
      why: "The average of the final exam (7.999) misses its floor of 8.",
    });
  });

  test("has no honours where the pass is the only band", () => {
    expect(examOf([18], [paper("Paper", 18)], { bands: "none" })).toMatchObject(
      { status: "passed", band: undefined },
    );
  });
});

describe("a target never misleads", () => {
  const lines = (grades, rules = {}) =>
    about("Sciences", withUnit(grades, { target: 12, ...rules })).card;

  test("a subject that has reached it says what the levels above still need of it", () => {
    const maths = subject("Maths", [
      assessment("Quiz", 16, { weight: 4 }),
      assessment("Exam", null),
    ]);
    const profile = withUnit([maths, graded("Art", 8.5)], { target: 12 });
    expect(about("Maths", profile).row).toEqual([
      "For your target of 12: secured.",
      "For your target, the average of Sciences still needs 13.50 / 20 on what is left.",
    ]);
  });

  test("a miss that shows as 12.00 says by how little", () => {
    expect(lines([graded("Maths", 11.996)])).toEqual([
      "Your target of 12 is not reached.",
      "Just under 12 (11.996).",
    ]);
  });

  test("an average past it that does not pass says so", () => {
    expect(
      lines([graded("Maths", 7.5), graded("Art", 20)], { floorGrade: 8 }),
    ).toEqual([
      "The average reaches your target of 12, but that takes a pass too.",
    ]);
  });

  test("a year that lacks periods still names them", () => {
    const profile = withUnit([graded("Maths", 16, 16, null)], { target: 14 });
    expect(about("Y", profile).row).toContain("Nothing more is needed for S1.");
  });
});

describe("the exam's summary", () => {
  const summary = (profile) =>
    readable(
      examOutlook(
        translatorFor("en"),
        evaluateExam(evaluate(profile, true)),
        profile,
      ),
    );
  const sat = (terms, grade, rules = {}) =>
    school(
      terms,
      { examModeEnabled: true, ...rules },
      { papers: [paper("Essay", grade)] },
    );

  test("is not settled while terms are to come", () => {
    expect(summary(sat([[graded("Maths", 8)]], 11))).toEqual([
      "All this is if your continuous average holds.",
    ]);
  });

  test("names the floor that puts the pass out of reach", () => {
    expect(summary(sat([], 3, { finalFloor: 4 }))).toEqual([
      "The pass is out of reach.",
      "The final exam must reach its floor of 4.",
    ]);
  });
});
