// Version 3 has overall grades, and leaves out a minimum or a coefficient that is unset.
import * as v from "valibot";
import { gradingInVersion3 } from "./presets-of-version-2";

type Fields = Record<string, unknown>;

const fields = v.looseObject({});
const list = v.array(fields);

/** Version 2 kept an overall grade as one assessment, under this name in the app's language. */
const STAND_IN_NAMES: unknown[] = [
  "Note globale",
  "Overall grade",
  "Nota global",
  "Voto complessivo",
  "Gesamtnote",
  "总评成绩",
  "العلامة الإجمالية",
];

/** One that was given a date, a minimum or a weight has become an ordinary assessment. */
function standInOf(subject: Fields): Fields | undefined {
  const [only, ...others] = v.parse(list, subject.assessments);
  const isAsMade =
    others.length === 0 &&
    STAND_IN_NAMES.includes(only?.name) &&
    only?.date === null &&
    only.minimum === null &&
    only.weight === (subject.weightMode === "percent" ? 100 : 1);
  return isAsMade ? only : undefined;
}

function overallFrom(
  { maxScore, realGrade, imaginedGrade }: Fields,
  scale: unknown,
): Fields {
  const saysNothing =
    maxScore === scale && realGrade === null && imaginedGrade === null;
  return saysNothing ? {} : { overall: { maxScore, realGrade, imaginedGrade } };
}

const withoutNull = (key: string, { [key]: value, ...rest }: Fields): Fields =>
  value === null ? rest : { ...rest, [key]: value };

function subjectToVersion3(subject: Fields, scale: unknown): Fields {
  const standIn = standInOf(subject);
  if (standIn)
    return { ...subject, ...overallFrom(standIn, scale), assessments: [] };
  const assessments = v.parse(list, subject.assessments);
  return {
    ...subject,
    assessments: assessments.map((item) => withoutNull("minimum", item)),
  };
}

function nodeToVersion3(node: Fields, scale: unknown): Fields {
  if (node.kind === "subject") return subjectToVersion3(node, scale);
  const children = v.parse(list, node.children);
  const own = node.kind === "unit" ? withoutNull("coefficient", node) : node;
  // A unit's stand-in was in one subject of the unit's own name. With a typed coefficient, that stays.
  const [only] = children;
  const standIn =
    node.kind === "unit" &&
    children.length === 1 &&
    only &&
    only.name === node.name &&
    only.weight === 1 &&
    standInOf(only);
  return standIn
    ? { ...own, ...overallFrom(standIn, scale), children: [] }
    : {
        ...own,
        children: children.map((child) => nodeToVersion3(child, scale)),
      };
}

export function profileToVersion3(data: unknown): unknown {
  const year = v.parse(fields, data);
  return { ...nodeToVersion3(year, year.scale), ...gradingInVersion3(year) };
}
