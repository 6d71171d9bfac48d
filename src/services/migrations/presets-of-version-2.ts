// Version 2 stored no system and no diploma. They are recognised by the values that they filled in then.
import * as v from "valibot";

type Rules = Record<string, unknown>;

interface Preset {
  id: string;
  /** Its rules in version 2. */
  was: Rules;
  /** What version 3 changes in them, unless the student has changed one. */
  gains?: Rules;
}

const ALL_ON = {
  floorGrade: null,
  lowerIsBetter: false,
  bands: "none",
  compensateInUnit: true,
  compensatePeriods: true,
};
const EACH_ALONE = {
  ...ALL_ON,
  compensateInUnit: false,
  compensateUnits: false,
  compensatePeriods: false,
  weighByUnits: true,
};
const SUBJECTS_ALONE = { ...ALL_ON, compensateInUnit: false };

const system = (id: string, scale: number, was: Rules, gains?: Rules) => ({
  id,
  scale,
  was,
  gains,
});

const SYSTEMS = {
  university: [
    system("twenty", 20, { ...ALL_ON, bands: "twenty" }),
    system("spain", 10, { ...EACH_ALONE, bands: "spain" }),
    system("italyThirty", 30, EACH_ALONE),
    system("germanyFive", 5, { lowerIsBetter: true, bands: "none" }),
    system(
      "hundred",
      100,
      { ...EACH_ALONE, passThreshold: 60, bands: "hundred" },
      { resitCapped: true },
    ),
  ],
  secondary: [
    system("twenty", 20, { ...ALL_ON, bands: "twenty" }),
    system(
      "spain",
      10,
      { ...SUBJECTS_ALONE, passThreshold: 5, bands: "spain" },
      { allowedFails: 2 },
    ),
    system(
      "italyTen",
      10,
      { ...SUBJECTS_ALONE, passThreshold: 6 },
      { resitUpTo: 3 },
    ),
    system(
      "germanySix",
      6,
      { ...ALL_ON, passThreshold: 4, lowerIsBetter: true, floorGrade: 5.5 },
      {
        compensateInUnit: false,
        passThreshold: 4.49,
        floorGrade: 5.49,
        allowedFails: 1,
      },
    ),
    system(
      "germanyPoints",
      15,
      { ...ALL_ON, passThreshold: 5 },
      {
        compensateInUnit: false,
        passThreshold: 4.5,
        floorGrade: 0.5,
        allowedFails: 2,
      },
    ),
    system("hundred", 100, { ...ALL_ON, bands: "hundred" }),
  ],
};

const FRENCH = { passThreshold: 10, ccWeightPct: 40, finalFloor: null };

interface Diploma extends Preset {
  system: string;
  /** Its papers' coefficients, by name. */
  papers: Record<string, number>;
  /** Rules that no other diploma has, and that tell it whatever its papers are called. */
  telltale?: Rules;
}

const DIPLOMAS: Diploma[] = [
  {
    id: "bacGeneral",
    system: "twenty",
    papers: {
      "Français écrit": 5,
      "Français oral": 5,
      "Mathématiques (anticipée)": 2,
      Philosophie: 8,
      "Grand oral": 8,
    },
    was: { ...FRENCH, sharesByCoefficient: true },
    gains: { resitFrom: 8 },
  },
  {
    id: "brevet",
    system: "twenty",
    papers: {
      Français: 2,
      Mathématiques: 2,
      "Histoire-géographie": 1.5,
      EMC: 0.5,
      Sciences: 2,
      Oral: 2,
    },
    was: { ...FRENCH, sharesByCoefficient: false },
    gains: { continuousByYearly: true },
  },
  {
    id: "bacMorocco",
    system: "twenty",
    papers: { "الامتحان الجهوي": 1, "الامتحان الوطني": 2 },
    telltale: { bands: "morocco" },
    was: {},
  },
  {
    id: "pau",
    system: "spain",
    papers: {
      "Lengua castellana y Literatura": 1,
      Historia: 1,
      "Lengua extranjera": 1,
      "Materia de modalidad": 1,
    },
    telltale: { ccWeightPct: 60, finalFloor: 4 },
    was: {},
  },
];

const OFF = {
  resitFrom: null,
  resitKeepsLatest: false,
  resitCapped: false,
  allowedFails: null,
  resitUpTo: null,
  creditsToMoveUp: null,
  continuousByYearly: false,
};

const year = v.object({
  type: v.picklist(["university", "secondary"]),
  scale: v.number(),
  rules: v.looseObject({}),
  papers: v.array(v.object({ name: v.string(), weight: v.number() })),
});

export function gradingInVersion3(data: unknown) {
  const { type, scale, rules, papers } = v.parse(year, data);
  const bands = rules.bands === "morocco" ? "twenty" : rules.bands;
  const sameWay = SYSTEMS[type].filter(
    ({ was }) => was.lowerIsBetter === rules.lowerIsBetter,
  );
  const alike = sameWay.filter(({ was }) => was.bands === bands);
  const chosen =
    alike.find((each) => each.scale === scale) ?? alike[0] ?? sameWay[0];
  const holds = (some?: Rules) =>
    some && Object.entries(some).every(([key, value]) => rules[key] === value);
  // The student may have changed some papers, but most are as they were.
  const hasPapers = (diploma: Diploma) => {
    const all = Object.entries(diploma.papers);
    const kept = all.filter(([name, weight]) =>
      papers.some((paper) => paper.name === name && paper.weight === weight),
    );
    return kept.length * 2 > all.length;
  };
  const diploma = DIPLOMAS.find(
    (each) =>
      each.system === chosen?.id &&
      papers.length > 0 &&
      (hasPapers(each) || holds(each.telltale)),
  );
  const gainsOf = (preset?: Preset) =>
    chosen?.scale === scale && holds(preset?.was) && preset?.gains;
  return {
    system: chosen?.id,
    ...(diploma && { diploma: diploma.id }),
    // The PAU allows no failed subject.
    rules: {
      ...rules,
      ...OFF,
      ...(diploma?.id !== "pau" && gainsOf(chosen)),
      ...gainsOf(diploma),
    },
  };
}
