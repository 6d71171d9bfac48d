import { DIPLOMAS } from "@/constants/diplomas";
import { SYSTEMS } from "@/constants/systems";
import { evaluate, evaluateExam, scaleOf, totalWeight } from "@/engine";
import {
  canTakeDiploma,
  emptyExam,
  gradingOf,
  preselectedSystem,
  systemAs,
  systemOf,
  systemsFor,
  takeDiploma,
} from "@/gradebook";
import { isProfile } from "@/services/profile-schema";
import {
  assessment,
  paper,
  period,
  subject,
  year,
} from "../../scripts/years/builders";

const systemNamed = (type, id) =>
  SYSTEMS[type].find((system) => system.id === id);
const switches = (
  compensateInUnit,
  compensateUnits,
  compensatePeriods,
  weighByUnits,
) => ({
  compensateInUnit,
  compensateUnits,
  compensatePeriods,
  weighByUnits,
});
const ALL_ON = switches(true, true, true, false);
const EACH_ALONE = switches(false, false, false, true);
const SUBJECTS_ALONE = switches(false, true, true, false);

const TABLE = [
  ["university", "twenty", 20, 10, 2, "twenty", ALL_ON],
  ["university", "spain", 10, 5, 2, "spain", EACH_ALONE],
  ["university", "italyThirty", 30, 18, 2, "none", EACH_ALONE],
  [
    "university",
    "germanyFive",
    5,
    4,
    2,
    "none",
    { ...EACH_ALONE, compensateInUnit: true, lowerIsBetter: true },
  ],
  ["university", "hundred", 100, 60, 2, "hundred", EACH_ALONE],
  ["secondary", "twenty", 20, 10, 3, "twenty", ALL_ON],
  ["secondary", "spain", 10, 5, 3, "spain", SUBJECTS_ALONE],
  ["secondary", "italyTen", 10, 6, 2, "none", SUBJECTS_ALONE],
  [
    "secondary",
    "germanySix",
    6,
    4,
    2,
    "none",
    { ...ALL_ON, floorGrade: 5.5, lowerIsBetter: true },
  ],
  ["secondary", "germanyPoints", 15, 5, 2, "none", ALL_ON],
  ["secondary", "hundred", 100, 60, 2, "hundred", ALL_ON],
];

test.each(TABLE)(
  "%s, %s: out of %d, passes at %d, in %d periods",
  (type, id, scale, passThreshold, usualPeriods, bands, others) => {
    expect(gradingOf(systemNamed(type, id))).toMatchObject({
      scale,
      rules: {
        passThreshold,
        usualPeriods,
        bands,
        floorGrade: null,
        target: null,
        lowerIsBetter: false,
        examModeEnabled: false,
        ...others,
      },
    });
  },
);

test.each(["university", "secondary"])(
  "every %s system can be stored, and is recognised from its rules",
  (type) => {
    for (const system of SYSTEMS[type]) {
      const profile = year("Y", [], { type, ...gradingOf(system) });
      expect(isProfile(profile)).toBe(true);
      expect(systemOf(type, scaleOf(profile), profile.rules.bands)).toBe(
        system,
      );
    }
  },
);

test.each([
  ["es", "ES", "spain", "spain"],
  ["it", "IT", "italyThirty", "italyTen"],
  ["de", "DE", "germanyFive", "germanySix"],
  ["zh", "CN", "hundred", "hundred"],
  ["es", "MX", "twenty", "twenty"],
  ["de", "CH", "twenty", "twenty"],
  ["en", "DE", "twenty", "twenty"],
  ["ar", "DZ", "twenty", "twenty"],
  ["it", null, "twenty", "twenty"],
])(
  "%s in %s starts on %s, or %s for a pupil",
  (language, region, student, pupil) => {
    const preselected = preselectedSystem("university", language, region);
    expect(preselected.id).toBe(student);
    expect(preselectedSystem("secondary", language, region).id).toBe(pupil);
    expect(systemAs(preselected, "secondary").id).toBe(pupil);
  },
);

test("a language's own systems are listed first, and none is left out", () => {
  const listed = (language) =>
    systemsFor("secondary", language).map(({ id }) => id);
  expect(listed("de").slice(0, 3)).toEqual([
    "germanySix",
    "germanyPoints",
    "twenty",
  ]);
  expect(listed("fr")[0]).toBe("twenty");
  expect(listed("de").sort()).toEqual(listed("fr").sort());
});

describe("a diploma", () => {
  let lastId = 0;
  const take = (id) =>
    takeDiploma(
      DIPLOMAS.find((diploma) => diploma.id === id),
      () => `new${++lastId}`,
    );
  const pupil = (system = "twenty", assessments = [], rules = {}) => {
    const grading = gradingOf(systemNamed("secondary", system));
    return year("Y", [period("T", [subject("Maths", assessments)])], {
      type: "secondary",
      scale: grading.scale,
      rules: { ...grading.rules, ...rules },
    });
  };
  const weights = (items) => items.map(({ weight }) => weight);

  test.each([
    [
      "bacGeneral",
      20,
      [40, 60],
      [3, 3, 3, 3, 1, 8, 3, 3, 3, 3, 1, 6],
      [5, 5, 2, 8, 16, 16, 8],
      { sharesByCoefficient: true, bands: "twenty" },
    ],
    ["brevet", 20, [40, 60], [], [2, 2, 1.5, 0.5, 2, 2], { bands: "twenty" }],
    [
      "bacMorocco",
      20,
      [25, 75],
      [],
      [1, 2],
      { bands: "morocco", usualPeriods: 2 },
    ],
    ["pau", 10, [60, 40], [1], [1, 1, 1, 1], { finalFloor: 4, bands: "spain" }],
  ])(
    "%s is out of %d, and its sides weigh %j",
    (id, scale, shares, continuous, papers, rules) => {
      const profile = take(id)(pupil());
      const exam = evaluateExam(evaluate(profile, true));
      expect(weights([exam.continuous, exam.final])).toEqual(shares);
      expect([weights(profile.continuous), weights(profile.papers)]).toEqual([
        continuous,
        papers,
      ]);
      expect(profile).toMatchObject({
        scale,
        rules: {
          examModeEnabled: true,
          passThreshold: scale / 2,
          sharesByCoefficient: false,
          finalFloor: null,
          ...rules,
        },
      });
    },
  );

  test("the bac has 21 from première and 19 from terminale, and an option makes it 42 to 60", () => {
    const profile = take("bacGeneral")(pupil());
    const total = (label) =>
      totalWeight(
        profile.continuous.filter(({ name }) => name.includes(label)),
      );
    expect([total("première"), total("terminale")]).toEqual([21, 19]);
    const continuous = [
      ...profile.continuous,
      paper("Latin", null, { weight: 2 }),
    ];
    const exam = evaluateExam(evaluate({ ...profile, continuous }, true));
    expect(weights([exam.continuous, exam.final])).toEqual([42, 60]);
  });

  test("can be stored, from any system", () => {
    for (const { id: system } of SYSTEMS.secondary) {
      for (const { id } of DIPLOMAS) {
        const profile = take(id)(pupil(system));
        expect([
          system,
          id,
          isProfile(profile),
          profile.rules.examModeEnabled,
        ]).toEqual([system, id, true, true]);
      }
    }
  });

  test("on another scale moves the limits, and no grade", () => {
    const profile = pupil("twenty", [assessment("Test", 14)], {
      floorGrade: 6,
      target: 15,
    });
    const moved = take("pau")(profile);
    expect(moved.rules).toMatchObject({
      passThreshold: 5,
      floorGrade: 3,
      target: 7.5,
    });
    expect(moved.children).toBe(profile.children);
  });

  test("passes at its own mark from any system, and keeps a mark that the student set", () => {
    for (const { id: system } of SYSTEMS.secondary) {
      const passes = ["bacGeneral", "pau"].map(
        (id) => take(id)(pupil(system)).rules.passThreshold,
      );
      expect([system, passes]).toEqual([system, [10, 5]]);
    }
    const profile = pupil();
    const strict = {
      ...profile,
      rules: { ...profile.rules, passThreshold: 12 },
    };
    expect(take("pau")(strict).rules.passThreshold).toBe(6);
  });

  test("replaces no list, and reads no number the other way round", () => {
    const taken = take("brevet")(pupil());
    const german = (fields) =>
      pupil("germanySix", [
        assessment("Test", null, { maxScore: 6, ...fields }),
      ]);
    const refusing = [
      taken,
      german({ realGrade: 2 }),
      german({ minimum: 4 }),
      year("University", []),
    ];
    for (const profile of refusing) expect(take("pau")(profile)).toBe(profile);
    expect([emptyExam(taken), german({})].map(canTakeDiploma)).toEqual([
      true,
      true,
    ]);
  });
});
