import { SYSTEMS } from "@/constants/systems";
import {
  gradingOf,
  preselectedSystem,
  ruleMisfit,
  systemAs,
  systemOf,
  systemsFor,
} from "@/gradebook";
import { parseProfile } from "@/services/profile-schema";
import { inSystem, systemNamed } from "./profiles";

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

const OFF = {
  floorGrade: null,
  target: null,
  finalFloor: null,
  resitFrom: null,
  lowerIsBetter: false,
  resitKeepsLatest: false,
  resitCapped: false,
  allowedFails: null,
  resitUpTo: null,
  creditsToMoveUp: null,
  examModeEnabled: false,
  ccWeightPct: 40,
  finalWeightPct: 60,
  sharesByCoefficient: false,
  continuousByYearly: false,
};

const TABLE = [
  ["university", "twenty", 20, 10, 2, "twenty", ALL_ON],
  [
    "university",
    "algeria",
    20,
    10,
    2,
    "twenty",
    { ...ALL_ON, creditsToMoveUp: 30 },
  ],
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
  [
    "university",
    "hundred",
    100,
    60,
    2,
    "hundred",
    { ...EACH_ALONE, resitCapped: true },
  ],
  ["secondary", "twenty", 20, 10, 3, "twenty", ALL_ON],
  [
    "secondary",
    "spain",
    10,
    5,
    3,
    "spain",
    { ...SUBJECTS_ALONE, allowedFails: 2 },
  ],
  [
    "secondary",
    "italyTen",
    10,
    6,
    2,
    "none",
    { ...SUBJECTS_ALONE, resitUpTo: 3 },
  ],
  [
    "secondary",
    "germanySix",
    6,
    4.49,
    2,
    "none",
    {
      ...SUBJECTS_ALONE,
      allowedFails: 1,
      floorGrade: 5.49,
      lowerIsBetter: true,
    },
  ],
  [
    "secondary",
    "germanyPoints",
    15,
    4.5,
    2,
    "none",
    { ...SUBJECTS_ALONE, allowedFails: 2, floorGrade: 0.5 },
  ],
  ["secondary", "hundred", 100, 60, 2, "hundred", ALL_ON],
];

test.each(TABLE)(
  "%s, %s: out of %d, passes at %d, in %d periods",
  (type, id, scale, passThreshold, usualPeriods, bands, others) => {
    expect(gradingOf(systemNamed(type, id))).toEqual({
      system: id,
      scale,
      rules: { ...OFF, passThreshold, usualPeriods, bands, ...others },
    });
  },
);

test.each(["university", "secondary"])(
  "every %s system is in that table, can be stored, and is told from one on the same scale",
  (type) => {
    expect(SYSTEMS[type]).toHaveLength(
      TABLE.filter(([each]) => each === type).length,
    );
    for (const system of SYSTEMS[type]) {
      const stored = parseProfile(inSystem(type, system.id));
      expect(ruleMisfit(stored)).toBeNull();
      expect(systemOf(stored)).toBe(system);
    }
  },
);

test("only Algeria has credits apart, and only German reports are rounded", () => {
  const having = (key) =>
    Object.values(SYSTEMS)
      .flat()
      .flatMap((system) => (system[key] ? system.id : []));
  expect(having("hasCreditsApart")).toEqual(["algeria"]);
  expect(having("roundsReports")).toEqual(["germanySix", "germanyPoints"]);
});

test.each([
  ["es", "ES", "spain", "spain"],
  ["it", "IT", "italyThirty", "italyTen"],
  ["de", "DE", "germanyFive", "germanySix"],
  ["zh", "CN", "hundred", "hundred"],
  ["es", "MX", "twenty", "twenty"],
  ["de", "CH", "twenty", "twenty"],
  ["en", "DE", "twenty", "twenty"],
  ["ar", "DZ", "algeria", "twenty"],
  ["fr", "DZ", "algeria", "twenty"],
  ["fr", "FR", "twenty", "twenty"],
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
