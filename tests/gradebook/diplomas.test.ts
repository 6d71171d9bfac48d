import { SYSTEMS } from "@/constants/systems";
import { evaluate, examOf, subjectKey, totalWeight } from "@/engine";
import {
  carryOut,
  changeRules,
  changeScale,
  diplomaOf,
  diplomasFor,
  emptyExam,
  markOption,
  ownRulesReplaced,
  removeSitting,
} from "@/gradebook";
import { assessment, period, subject } from "../../scripts/years/builders";
import { mapItems } from "../support/arbitrary-years";
import {
  answersOf,
  diplomaPlan,
  inSystem,
  pupil,
  resultOf,
  systemNamed,
  withDiploma,
} from "./profiles";

const weights = (items) => items.map(({ weight }) => weight);
const offered = (profile) => diplomasFor(profile).map(({ id }) => id);
const emptied = carryOut(emptyExam);

describe.each([
  [
    "bacGeneral",
    "twenty",
    [40, 60],
    [3, 3, 3, 3, 1, 8, 3, 3, 3, 3, 1, 6],
    [5, 5, 2, 8, 16, 16, 8],
    { sharesByCoefficient: true, resitFrom: 8 },
  ],
  [
    "brevet",
    "twenty",
    [40, 60],
    [],
    [2, 2, 1.5, 0.5, 2, 2],
    { continuousByYearly: true },
  ],
  [
    "bacMorocco",
    "twenty",
    [25, 75],
    [],
    [1, 2],
    { ccWeightPct: 25, finalWeightPct: 75, bands: "morocco", usualPeriods: 2 },
  ],
  [
    "pau",
    "spain",
    [60, 40],
    [1],
    [1, 1, 1, 1],
    { ccWeightPct: 60, finalWeightPct: 40, finalFloor: 4, allowedFails: null },
  ],
])("%s, in the system %s", (id, system, shares, continuous, papers, rules) => {
  const before = pupil([assessment("Test", 7)], { system });
  const after = withDiploma(id, before);

  test("sets its lists and its rules, and no scale or grade", () => {
    const exam = examOf(evaluate(after, true));
    expect(weights([exam.continuous, exam.final])).toEqual(shares);
    expect([
      weights(after.continuous.assessments),
      weights(after.papers.assessments),
    ]).toEqual([continuous, papers]);
    expect(after.rules).toEqual({
      ...before.rules,
      examModeEnabled: true,
      ...rules,
    });
    expect([after.scale, diplomaOf(after).id]).toEqual([before.scale, id]);
    expect(
      after.papers.assessments.every(
        ({ maxScore }) => maxScore === before.scale,
      ),
    ).toBe(true);
    expect(after.children).toBe(before.children);
    expect(ownRulesReplaced(before, after)).toEqual([]);
  });

  test("gives the system's own rules back when the exam is emptied", () => {
    expect(emptied(after)).toEqual(
      changeRules({ examModeEnabled: true })(before),
    );
  });
});

test("the bac has 21 from première and 19 from terminale, and an option makes it 42 to 60", () => {
  const profile = withDiploma("bacGeneral", pupil());
  const total = (label) =>
    totalWeight(
      profile.continuous.assessments.filter(({ name }) => name.includes(label)),
    );
  expect([total("première"), total("terminale")]).toEqual([21, 19]);
  const assessments = [
    ...profile.continuous.assessments,
    assessment("Latin", null, { weight: diplomaOf(profile).optionWeight }),
  ];
  const exam = examOf(
    evaluate(
      { ...profile, continuous: { ...profile.continuous, assessments } },
      true,
    ),
  );
  expect(weights([exam.continuous, exam.final])).toEqual([42, 60]);
});

test("Latin as the brevet's option makes 9.95 of what a thirteenth subject makes 10.03", () => {
  const term = (latin) =>
    period("T", [
      ...Array.from({ length: 12 }, (_, index) =>
        subject(`S${index}`, [assessment("Test", 7.4)]),
      ),
      subject(latin, [assessment("Test", 10)]),
    ]);
  const brevet = mapItems(
    withDiploma(
      "brevet",
      inSystem("secondary", "twenty", [term("Latin"), term("latin")]),
    ),
    (item) => ({ ...item, realGrade: item.realGrade ?? 11.65 }),
  );
  const key = subjectKey({ name: "Latin" });
  const marked = markOption(key, true)(brevet);
  // 40 % of (12 × 7.4 + 10) / 13, or of 7.4, and 60 % of 11.65.
  expect([brevet, marked].map((each) => answersOf(each).exam)).toMatchObject([
    { overall: "10.03", status: "passed" },
    { overall: "9.95", status: "failed" },
  ]);
  expect(
    marked.children.map(
      ({ children }) => children.filter((each) => each.isOption).length,
    ),
  ).toEqual([1, 1]);
  expect(markOption(key, false)(marked)).toEqual(brevet);
});

test("a pupil is offered their own system's diplomas, while the exam has no paper", () => {
  expect(
    Object.fromEntries(
      SYSTEMS.secondary.map(({ id }) => [
        id,
        offered(pupil([], { system: id })),
      ]),
    ),
  ).toEqual({
    twenty: ["bacGeneral", "brevet", "bacMorocco"],
    spain: ["pau"],
    italyTen: [],
    germanySix: [],
    germanyPoints: [],
    hundred: [],
  });
  const without = [
    inSystem("university", "twenty"),
    pupil([], { scale: 100 }),
    withDiploma("brevet", pupil()),
  ];
  expect(without.flatMap(offered)).toEqual([]);
});

test("an Italian 5.50 is still failed after the brevet and an emptied exam", () => {
  const profile = pupil([assessment("Test", 5.5, { maxScore: 10 })], {
    system: "italyTen",
  });
  expect(withDiploma("brevet", profile)).toBe(profile);
  expect(resultOf(emptied(profile))).toEqual(["5.50", "failed"]);
});

test("a school's pass mark of 12 is asked about, and 11 then passes the bac", () => {
  const strict = pupil([], {
    rules: { passThreshold: 12, floorGrade: 6, target: 15 },
  });
  const bac = withDiploma("bacGeneral", strict);
  expect(ownRulesReplaced(strict, bac)).toEqual(["passThreshold"]);
  expect(bac.rules).toMatchObject({
    passThreshold: 10,
    floorGrade: 6,
    target: 15,
  });
  const sat = mapItems(bac, (item) => ({ ...item, realGrade: 11 }));
  expect(examOf(evaluate(sat, true)).status).toBe("passed");
});

test("a diploma whose pass mark is under the floor is refused by that rule", () => {
  const strict = pupil([], { rules: { passThreshold: 12, floorGrade: 11 } });
  expect(diplomaPlan("brevet")(strict).problem).toEqual({
    code: "ruleMisfit",
    rule: "floorGrade",
  });
});

test("a second diploma keeps no rule of the first", () => {
  const first = withDiploma("bacMorocco", pupil());
  const bare = first.papers.assessments.reduce(
    (profile, { id }) => removeSitting(id)(profile),
    first,
  );
  const second = withDiploma("brevet", bare);
  expect(second.rules).toEqual(withDiploma("brevet", pupil()).rules);
  expect(ownRulesReplaced(bare, second)).toEqual([]);
});

describe("emptying the exam", () => {
  const pau = withDiploma("pau", pupil([], { system: "spain" }));

  test("on a scale of the student's own gives the system's pass mark on that scale", () => {
    const own = carryOut(changeScale(100, false))(pau);
    expect(emptied(own).rules).toMatchObject({
      passThreshold: 50,
      finalFloor: null,
      allowedFails: 2,
    });
  });

  test.each(["italyTen", "hundred", "germanySix"])(
    "after a change to %s leaves no rule of the diploma",
    (system) => {
      const moved = carryOut(
        changeScale(systemNamed("secondary", system), false),
      )(pau);
      expect(emptied(moved).rules).toEqual({
        ...pupil([], { system }).rules,
        examModeEnabled: true,
      });
    },
  );

  test("keeps the resits that were chosen instead of allowed fails", () => {
    expect(emptied(changeRules({ resitUpTo: 2 })(pau)).rules).toMatchObject({
      resitUpTo: 2,
      allowedFails: null,
    });
  });

  test("of the student's own papers changes no rule", () => {
    const own = pupil([], {
      papers: [assessment("Oral", 12)],
      rules: { passThreshold: 12, finalFloor: 8 },
    });
    expect(emptied(own)).toEqual({
      ...own,
      papers: { ...own.papers, assessments: [] },
    });
  });
});
