import { SYSTEMS } from "@/constants/systems";
import { evaluate, evaluateExam, totalWeight } from "@/engine";
import {
  carryOut,
  changeRules,
  changeScale,
  diplomaOf,
  diplomasFor,
  emptyExam,
  ownRulesReplaced,
  removeItem,
} from "@/gradebook";
import { assessment, paper } from "../../scripts/years/builders";
import {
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
    const exam = evaluateExam(evaluate(after, true));
    expect(weights([exam.continuous, exam.final])).toEqual(shares);
    expect([weights(after.continuous), weights(after.papers)]).toEqual([
      continuous,
      papers,
    ]);
    expect(after.rules).toEqual({
      ...before.rules,
      examModeEnabled: true,
      ...rules,
    });
    expect([after.scale, diplomaOf(after).id]).toEqual([before.scale, id]);
    expect(
      after.papers.every(({ maxScore }) => maxScore === before.scale),
    ).toBe(true);
    expect(after.children).toBe(before.children);
    expect(ownRulesReplaced(before, after)).toEqual([]);
  });

  test("gives her system's own rules back when the exam is emptied", () => {
    expect(emptied(after)).toEqual(
      changeRules({ examModeEnabled: true })(before),
    );
  });
});

test("the bac has 21 from première and 19 from terminale, and an option makes it 42 to 60", () => {
  const profile = withDiploma("bacGeneral", pupil());
  const total = (label) =>
    totalWeight(profile.continuous.filter(({ name }) => name.includes(label)));
  expect([total("première"), total("terminale")]).toEqual([21, 19]);
  const continuous = [
    ...profile.continuous,
    paper("Latin", null, { weight: diplomaOf(profile).optionWeight }),
  ];
  const exam = evaluateExam(evaluate({ ...profile, continuous }, true));
  expect(weights([exam.continuous, exam.final])).toEqual([42, 60]);
});

test("a pupil is offered her own system's diplomas, while her exam has no paper", () => {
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
  const eleven = (items) => items.map((item) => ({ ...item, realGrade: 11 }));
  const sat = {
    ...bac,
    papers: eleven(bac.papers),
    continuous: eleven(bac.continuous),
  };
  expect(evaluateExam(evaluate(sat, true)).status).toBe("passed");
});

test("a diploma whose pass mark is under her floor is refused by that rule", () => {
  const strict = pupil([], { rules: { passThreshold: 12, floorGrade: 11 } });
  expect(diplomaPlan("brevet")(strict).problem).toEqual({
    code: "ruleMisfit",
    rule: "floorGrade",
  });
});

test("a second diploma keeps no rule of the first", () => {
  const first = withDiploma("bacMorocco", pupil());
  const bare = first.papers.reduce(
    (profile, { id }) => removeItem("papers", id)(profile),
    first,
  );
  const second = withDiploma("brevet", bare);
  expect(second.rules).toEqual(withDiploma("brevet", pupil()).rules);
  expect(ownRulesReplaced(bare, second)).toEqual([]);
});

describe("emptying the exam", () => {
  const pau = withDiploma("pau", pupil([], { system: "spain" }));

  test("on a scale of her own gives her system's pass mark on that scale", () => {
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

  test("keeps the resits that she chose in place of allowed fails", () => {
    expect(emptied(changeRules({ resitUpTo: 2 })(pau)).rules).toMatchObject({
      resitUpTo: 2,
      allowedFails: null,
    });
  });

  test("of her own papers changes no rule", () => {
    const own = pupil([], {
      papers: [paper("Oral", 12)],
      rules: { passThreshold: 12, finalFloor: 8 },
    });
    expect(emptied(own)).toEqual({ ...own, papers: [] });
  });
});
