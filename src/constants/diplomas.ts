// Diplomas only fill in ordinary rules and lists, in their own language. docs/systems.md has their sources.
import type { DiplomaId, RuleSet, SystemId } from "@/types/gradebook";

type Item = [name: string, coefficient: number, more?: { isOral: true }];

export interface Diploma {
  id: DiplomaId;
  name: string;
  session: number;
  /** It is offered only in this system, so it changes no scale. */
  system: SystemId;
  rules: Partial<RuleSet>;
  continuous: Item[];
  papers: Item[];
  /** The coefficient of an option, for each year that it is taken. */
  optionWeight?: number;
  /** How many papers can be chosen for the resits. */
  mostResits?: number;
}

const OUT_OF_TWENTY = {
  passThreshold: 10,
  ccWeightPct: 40,
  finalWeightPct: 60,
  sharesByCoefficient: false,
  continuousByYearly: false,
  finalFloor: null,
  resitFrom: null,
  bands: "twenty",
} as const;

const BAC_CORE: Item[] = [
  ["Histoire-géographie", 3],
  ["LVA", 3],
  ["LVB", 3],
  ["Enseignement scientifique", 3],
  ["EMC", 1],
];

const bacYear = (year: string, own: Item): Item[] =>
  [...BAC_CORE, own].map(([name, weight]) => [`${name} (${year})`, weight]);

export const DIPLOMAS: Diploma[] = [
  {
    id: "bacGeneral",
    name: "Baccalauréat général",
    session: 2027,
    system: "twenty",
    rules: { ...OUT_OF_TWENTY, sharesByCoefficient: true, resitFrom: 8 },
    optionWeight: 2,
    mostResits: 2,
    continuous: [
      ...bacYear("première", ["Spécialité arrêtée", 8]),
      ...bacYear("terminale", ["EPS", 6]),
    ],
    papers: [
      ["Français écrit", 5],
      ["Français oral", 5, { isOral: true }],
      ["Mathématiques (anticipée)", 2],
      ["Philosophie", 8],
      ["Spécialité 1", 16],
      ["Spécialité 2", 16],
      ["Grand oral", 8, { isOral: true }],
    ],
  },
  {
    id: "brevet",
    name: "Brevet",
    session: 2026,
    system: "twenty",
    rules: { ...OUT_OF_TWENTY, continuousByYearly: true },
    continuous: [],
    papers: [
      ["Français", 2],
      ["Mathématiques", 2],
      ["Histoire-géographie", 1.5],
      ["EMC", 0.5],
      ["Sciences", 2],
      ["Oral", 2],
    ],
  },
  {
    id: "bacMorocco",
    name: "Baccalauréat marocain",
    session: 2027,
    system: "twenty",
    rules: {
      ...OUT_OF_TWENTY,
      ccWeightPct: 25,
      finalWeightPct: 75,
      bands: "morocco",
      usualPeriods: 2,
    },
    continuous: [],
    papers: [
      ["الامتحان الجهوي", 1],
      ["الامتحان الوطني", 2],
    ],
  },
  {
    id: "pau",
    name: "PAU, nota de acceso",
    session: 2027,
    system: "spain",
    rules: {
      passThreshold: 5,
      ccWeightPct: 60,
      finalWeightPct: 40,
      sharesByCoefficient: false,
      continuousByYearly: false,
      finalFloor: 4,
      resitFrom: null,
      allowedFails: null,
    },
    continuous: [["Media de Bachillerato", 1]],
    papers: [
      ["Lengua castellana y Literatura", 1],
      ["Historia", 1],
      ["Lengua extranjera", 1],
      ["Materia de modalidad", 1],
    ],
  },
];
