// Diplomas only fill in ordinary rules and lists, in their own language. docs/results.md has their sources.
import type { RuleSet } from "@/types/gradebook";

type Item = [name: string, coefficient: number];

export interface Diploma {
  id: "bacGeneral" | "brevet" | "bacMorocco" | "pau";
  name: string;
  session: number;
  scale: number;
  passThreshold: number;
  rules: Pick<
    RuleSet,
    | "ccWeightPct"
    | "finalWeightPct"
    | "sharesByCoefficient"
    | "finalFloor"
    | "bands"
    | "usualPeriods"
  >;
  continuous: Item[];
  papers: Item[];
}

const OUT_OF_TWENTY = { scale: 20, passThreshold: 10 };

const FRENCH_RULES = {
  ccWeightPct: 40,
  finalWeightPct: 60,
  sharesByCoefficient: false,
  finalFloor: null,
  bands: "twenty",
  usualPeriods: 3,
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
    ...OUT_OF_TWENTY,
    rules: { ...FRENCH_RULES, sharesByCoefficient: true },
    continuous: [
      ...bacYear("première", ["Spécialité arrêtée", 8]),
      ...bacYear("terminale", ["EPS", 6]),
    ],
    papers: [
      ["Français écrit", 5],
      ["Français oral", 5],
      ["Mathématiques (anticipée)", 2],
      ["Philosophie", 8],
      ["Spécialité 1", 16],
      ["Spécialité 2", 16],
      ["Grand oral", 8],
    ],
  },
  {
    id: "brevet",
    name: "Brevet",
    session: 2026,
    ...OUT_OF_TWENTY,
    rules: FRENCH_RULES,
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
    ...OUT_OF_TWENTY,
    rules: {
      ...FRENCH_RULES,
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
    scale: 10,
    passThreshold: 5,
    rules: {
      ccWeightPct: 60,
      finalWeightPct: 40,
      sharesByCoefficient: false,
      finalFloor: 4,
      bands: "spain",
      usualPeriods: 3,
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
