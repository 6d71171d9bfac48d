import * as fc from "fast-check";
import { SYSTEMS } from "@/constants/systems";
import { averageFigure, evaluate, isPass, scaleOf, topResults } from "@/engine";
import {
  carryOut,
  changeRules,
  changeScale,
  changedRules,
  changedUnits,
  gradingOf,
  movedMaxima,
  nodesDownTo,
  readScale,
  sittingsIn,
  systemInUse,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
} from "../../scripts/years/builders";
import { anyYear } from "../support/arbitrary-years";
import {
  gradingOverall,
  inSystem,
  nodeNamed,
  overall,
  pupil,
  resultOf,
  systemNamed,
  withDiploma,
} from "./profiles";

/** `to` is a scale that is typed, or the id of a system. */
const planFor = (profile, to, keepsNumbers) =>
  changeScale(
    typeof to === "number" ? to : systemNamed(profile.type, to),
    keepsNumbers,
  );
const convert = (profile, to) => carryOut(planFor(profile, to, false))(profile);
const keep = (profile, to) => carryOut(planFor(profile, to, true))(profile);

function refusal(profile, to, keepsNumbers = true) {
  const { located, ...problem } = planFor(
    profile,
    to,
    keepsNumbers,
  )(profile).problem;
  const names =
    located &&
    [
      ...nodesDownTo(profile, located.holder.id),
      located.first ?? located.sitting,
    ]
      .filter((each, index, all) => each.name && all.indexOf(each) === index)
      .map(({ name }) => name);
  return { ...problem, names };
}

const maxima = (profile) =>
  sittingsIn(profile).map(({ sitting }) => sitting.maxScore);
const grades = (profile) =>
  sittingsIn(profile).map(({ sitting }) => sitting.realGrade);
const student = (units, rules, system = "twenty") =>
  inSystem("university", system, [period("S", units)], { rules });
const LIMITS = { floorGrade: 6, target: 13.5, finalFloor: 8, resitFrom: 7 };

describe("11/20, 10/20 and a quiz of 7/10", () => {
  const profile = pupil([
    assessment("Test", 11),
    assessment("Essay", 10),
    assessment("Quiz", 7, { maxScore: 10 }),
  ]);

  test.each(["twenty", 20])(
    "stay 11.67 when %s is chosen again, whatever the answer",
    (same) => {
      expect(resultOf(profile)).toEqual(["11.67", "passed"]);
      expect(keep(profile, same)).toBe(profile);
      expect(convert(profile, same)).toBe(profile);
    },
  );

  test("keep the quiz out of 10 when the others were already out of 100", () => {
    expect(maxima(keep(profile, "hundred"))).toEqual([100, 100, 10]);
  });
});

test("choosing the system that is in use keeps the typed rules, and a 9/10 as it is", () => {
  const profile = pupil([assessment("Quiz", 9, { maxScore: 10 })], {
    system: "hundred",
    rules: { passThreshold: 50, compensatePeriods: false },
  });
  expect(keep(profile, "hundred")).toBe(profile);
});

test.each(["university", "secondary"])(
  "in an empty %s profile, any system after any other gives its own rules",
  (type) => {
    for (const { id } of SYSTEMS[type]) {
      for (const to of SYSTEMS[type]) {
        for (const way of [convert, keep]) {
          const changed = way(inSystem(type, id), to.id);
          expect(changed).toMatchObject(gradingOf(to));
          expect(systemInUse(changed)).toBe(to);
        }
      }
    }
  },
);

test("the listing has each rule, switch, unit and maximum that changes, and the result on both sides", () => {
  const maths = subject("Maths", [
    assessment("Test", 7),
    assessment("Quiz", 35, { maxScore: 50 }),
  ]);
  const before = student(
    [
      unit("Lab", [maths], { passThreshold: 12 }),
      unit("Law", [], { ...overall(9), passThreshold: 8 }),
    ],
    { compensatePeriods: false },
  );
  const after = keep(before, "spain");
  expect(changedRules(before.rules, after.rules).sort()).toEqual([
    "bands",
    "compensateInUnit",
    "compensateUnits",
    "passThreshold",
    "weighByUnits",
  ]);
  expect(changedUnits(before, after)).toMatchObject([
    { name: "Lab", before: 12, after: 6 },
  ]);
  expect(
    movedMaxima(before, after).map(
      ({ sitting, holder }) => sitting.name || holder.name,
    ),
  ).toEqual(["Test", "Law"]);
  const shown = (profile) =>
    topResults(evaluate(profile, true)).map(({ level, tally, standing }) => [
      level,
      averageFigure(tally.average, scaleOf(profile)),
      standing,
    ]);
  expect([...shown(before), ...shown(after)]).toEqual([
    ["universityYear", "9.75", "failed"],
    ["universityYear", "8.00", "passed"],
  ]);
});

describe("converting the grades", () => {
  test("leaves each its own maximum, so 7/20 counts as 3.50 out of 10", () => {
    const profile = pupil([assessment("Test", 7), assessment("Next", null)]);
    const converted = convert(profile, "spain");
    expect(converted.children).toBe(profile.children);
    expect(resultOf(converted)).toEqual(["3.50", "failed"]);
  });

  test("puts a new overall grade on the new scale, so a typed 8 passes", () => {
    const converted = convert(
      student([unit("Law", [], overall(12)), unit("Art", [])]),
      10,
    );
    const graded = gradingOverall("Art", { realGrade: 8 })(converted);
    expect([maxima(graded), resultOf(graded, "Art")]).toEqual([
      [20, 10],
      ["8.00", "passed"],
    ]);
  });

  test("moves every threshold in proportion, those out of sight too, and no switch", () => {
    const rules = { ...LIMITS, passThreshold: 11, compensateUnits: false };
    const profile = student([unit("Lab", [], { passThreshold: 12 })], rules);
    const converted = convert(profile, 100);
    expect(converted.rules).toEqual({
      ...profile.rules,
      passThreshold: 55,
      floorGrade: 30,
      target: 67.5,
      finalFloor: 40,
      resitFrom: 35,
    });
    expect(nodeNamed(converted, "Lab").passThreshold).toBe(60);
    expect([converted.scale, systemInUse(converted)]).toEqual([100, undefined]);
  });

  test("takes the thresholds that a new system sets, and moves the others", () => {
    const profile = pupil([], { rules: { ...LIMITS, passThreshold: 11 } });
    expect(convert(profile, "hundred").rules).toMatchObject({
      passThreshold: 60,
      floorGrade: 30,
      target: 67.5,
      finalFloor: 40,
      resitFrom: 35,
    });
    expect(convert(profile, "germanyPoints").rules).toMatchObject({
      passThreshold: 4.5,
      floorGrade: 0.5,
    });
  });

  test("rounds in the student's favour, so a grade on the pass mark still passes", () => {
    const profile = pupil([assessment("Test", 10.25)], {
      rules: { passThreshold: 10.25 },
    });
    const converted = convert(profile, 10);
    expect(converted.rules.passThreshold).toBe(5.12);
    expect(resultOf(converted)).toEqual(["5.13", "passed"]);
  });

  test("turns no pass into a fail, at any level", () => {
    const passes = (profile) => {
      const { results, exam } = describeEvaluation(evaluate(profile, true));
      return Object.entries({ ...results, exam }).flatMap(([id, result]) =>
        result && isPass(result.status) ? id : [],
      );
    };
    fc.assert(
      fc.property(
        anyYear,
        fc.constantFrom(1, 3, 7, 7.77, 10, 15, 33.333333, 1000),
        (profile, scale) => {
          expect(passes(convert(profile, scale))).toEqual(
            expect.arrayContaining(passes(profile)),
          );
        },
      ),
    );
  });

  test("with none yet, puts what is blank on the new scale, and a minimum keeps its meaning", () => {
    const blank = pupil([
      assessment("Test", null),
      assessment("Exam", null, { minimum: 8 }),
      assessment("Quiz", null, { maxScore: 10 }),
    ]);
    expect(maxima(convert(blank, 100))).toEqual([100, 20, 10]);
  });

  test.each([
    [
      student([unit("Lab", [], { passThreshold: 0.1 })]),
      1,
      { code: "unitThresholdLost", name: "Lab" },
    ],
    [
      student([], { target: 11 }),
      "hundred",
      { code: "ruleMisfit", rule: "target" },
    ],
  ])(
    "is refused where a rule would no longer hold: %#",
    (profile, to, problem) => {
      expect(refusal(profile, to, false)).toEqual(problem);
      expect(() => convert(profile, to)).toThrow("invalid");
    },
  );
});

describe("grades that were already out of the new scale", () => {
  test("take it as their maximum if that was the old scale, and no other item is touched", () => {
    const resit = unnamed(9);
    const profile = inSystem(
      "secondary",
      "twenty",
      [
        period("T", [
          subject("Maths", [
            assessment("Test", 7, { minimum: 4, resit }),
            assessment("Quiz", 35, { maxScore: 50 }),
          ]),
          subject("Art", [], { ...overall(3), resit: unnamed(6) }),
          subject("Law", [], overall(30, { maxScore: 40 })),
        ]),
      ],
      {
        papers: [assessment("Oral", null)],
        continuous: [assessment("Sport", 8, { excluded: true })],
      },
    );
    const kept = keep(profile, "spain");
    expect(maxima(kept)).toEqual([10, 10, 50, 10, 10, 40, 10, 10]);
    expect(grades(kept)).toEqual(grades(profile));
    expect(nodeNamed(kept, "Maths").assessments[0].minimum).toBe(4);
    expect(nodeNamed(kept, "Law")).toBe(nodeNamed(profile, "Law"));
    expect(resultOf(kept, "Maths")).toEqual(["8.00", "passed"]);
  });

  test.each([10, "spain", "italyTen"])(
    "keep a typed pass mark of 5 in %s, so 3/10 fails",
    (to) => {
      const kept = keep(
        pupil([assessment("Test", 3)], { rules: { passThreshold: 5 } }),
        to,
      );
      expect([kept.rules.passThreshold, ...resultOf(kept)]).toEqual([
        5,
        "3.00",
        "failed",
      ]);
    },
  );

  test.each([
    [
      "fit",
      { floorGrade: 3, target: 8, finalFloor: 4, resitFrom: 4.5 },
      { floorGrade: 3, target: 8, finalFloor: 4, resitFrom: 4.5 },
    ],
    [
      "are over the scale",
      { passThreshold: 12, target: 15, finalFloor: 11 },
      { passThreshold: 6, target: 7.5, finalFloor: 5.5 },
    ],
    [
      "would be over the pass mark",
      { floorGrade: 8 },
      { passThreshold: 5, floorGrade: 4 },
    ],
  ])("take along the typed thresholds that %s", (_, rules, expected) => {
    expect(keep(pupil([], { rules }), 10).rules).toMatchObject(expected);
  });

  test("move the thresholds of the system and the diploma, which nobody typed", () => {
    expect(keep(withDiploma("bacGeneral", pupil()), 10).rules).toMatchObject({
      passThreshold: 5,
      resitFrom: 4,
    });
    expect(keep(convert(pupil(), 10), 100).rules.passThreshold).toBe(50);
  });

  test.each([
    [{ realGrade: 12 }],
    [{ imaginedGrade: 12 }],
    [{ minimum: 12 }],
    [{ resit: unnamed(12) }],
  ])("are refused by name if %j does not fit", (fields) => {
    const profile = pupil([
      assessment("Quiz", 7),
      assessment("Test", 7, fields),
    ]);
    expect(refusal(profile, 10)).toEqual({
      code: "misfit",
      names: ["T", "Maths", "Test"],
      grade: 12,
      limit: 10,
    });
    expect(convert(profile, 10).scale).toBe(10);
  });

  test.each([
    [["Oral"], pupil([], { papers: [assessment("Oral", 15)] })],
    [["Sport"], pupil([], { continuous: [assessment("Sport", 15)] })],
    [["S", "Law"], student([unit("Law", [], overall(15))])],
    [["S", "Art"], student([unit("Art", [], { resit: unnamed(15) })])],
  ])("are refused by name in %j too", (names, profile) => {
    expect(refusal(profile, 10)).toMatchObject({ names, grade: 15 });
  });
});

describe("a student who converted by mistake", () => {
  test("converts back, and then takes the second choice", () => {
    const mistaken = convert(pupil([assessment("Test", 7)]), "spain");
    const mended = keep(convert(mistaken, "twenty"), "spain");
    expect(resultOf(mended)).toEqual(["7.00", "passed"]);
    expect(mended).toMatchObject(gradingOf(systemNamed("secondary", "spain")));
  });

  test.each([
    ["bacGeneral", "twenty"],
    ["brevet", "twenty"],
    ["bacMorocco", "twenty"],
    ["pau", "spain"],
  ])("has the %s again, with its rules, once back", (diploma, system) => {
    const profile = withDiploma(
      diploma,
      pupil([assessment("Test", 7)], { system }),
    );
    for (const away of [100, "hundred"])
      expect(convert(convert(profile, away), system)).toEqual(profile);
  });
});

describe("where lower is better", () => {
  const typedOutOfTwenty = (grade, fields = {}) =>
    student(
      [
        unit(
          "U",
          [
            subject("Maths", [
              assessment("Test", grade, fields),
              assessment("Exam", null, { maxScore: 50 }),
            ]),
          ],
          { passThreshold: 12 },
        ),
      ],
      { floorGrade: 6, target: 14 },
    );
  const german = keep(typedOutOfTwenty(1.3), "germanyFive");

  test.each([keep, convert])(
    "every item takes the scale with its numbers as typed, and every limit the system's value",
    (way) => {
      const changed = way(typedOutOfTwenty(1.3), "germanyFive");
      expect([maxima(changed), resultOf(changed)]).toEqual([
        [5, 5],
        ["1.30", "passed"],
      ]);
      expect(changed).toMatchObject(
        gradingOf(systemNamed("university", "germanyFive")),
      );
      expect(nodeNamed(changed, "U").passThreshold).toBeNull();
    },
  );

  test.each([
    [0, {}, 0],
    [0.7, {}, 0.7],
    [12, {}, 12],
    [null, { minimum: 8 }, 8],
  ])("a grade of %s with %j is refused by name", (typed, fields, grade) => {
    expect(refusal(typedOutOfTwenty(typed, fields), "germanyFive")).toEqual({
      code: "misfit",
      names: ["S", "U", "Maths", "Test"],
      grade,
      limit: 5,
    });
  });

  test.each([
    [5, {}],
    [null, { imaginedGrade: 5 }],
    [null, { resit: unnamed(5, { maxScore: 5 }) }],
  ])(
    "%s out of 5 with %j is refused by name, and does not become the worst grade",
    (typed, fields) => {
      const profile = typedOutOfTwenty(typed, { maxScore: 5, ...fields });
      expect(refusal(profile, "germanyFive")).toEqual({
        code: "ownMaximum",
        names: ["S", "U", "Maths", "Test"],
        limit: 5,
      });
    },
  );

  test("on the way back, numbers stay as typed, and only a typed limit that fits comes along", () => {
    const back = convert(
      changeRules({ target: 2, floorGrade: 4.7 })(german),
      "twenty",
    );
    expect([maxima(back), grades(back)]).toEqual([
      [20, 20],
      [1.3, null],
    ]);
    expect(back.rules).toMatchObject({
      lowerIsBetter: false,
      passThreshold: 10,
      target: null,
      floorGrade: 4.7,
    });
  });

  test("another worst grade moves no typed number, and the system's limits follow their distance from it", () => {
    const changed = keep(changeRules({ target: 2 })(german), 6);
    expect([maxima(changed), resultOf(changed)]).toEqual([
      [6, 6],
      ["1.30", "passed"],
    ]);
    expect(changed.rules).toMatchObject({ passThreshold: 4.75, target: 2 });
    // 1.51 and 0.51 of 5 points, as 1.208 and 0.408 of 4, rounded towards the worst.
    expect(keep(pupil([], { system: "germanySix" }), 5).rules).toMatchObject({
      passThreshold: 3.8,
      floorGrade: 4.6,
    });
  });
});

test.each([
  ["0.5", false, "tooLow"],
  ["1", false, undefined],
  ["1.5", true, "tooLow"],
  ["2", true, undefined],
  ["1000", false, undefined],
  ["1001", false, "tooHigh"],
  ["1,000", false, "thousands"],
])(
  "a scale of %s, where lower is better is %s, has the problem %s",
  (text, lowerIsBetter, code) => {
    expect(readScale(text, lowerIsBetter).problem?.code).toBe(code);
  },
);
