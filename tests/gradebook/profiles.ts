// What the tests of edits share: small profiles, and their results as a student reads them.
import { DIPLOMAS } from "@/constants/diplomas";
import { SYSTEMS } from "@/constants/systems";
import { averageFigure, evaluate, neededFigure, resultAt } from "@/engine";
import { carryOut, gradingOf, takeDiploma } from "@/gradebook";
import { period, subject, year } from "../../scripts/years/builders";
import { nodesOf } from "../support/arbitrary-years";

let lastId = 0;
export const newId = () => `new${++lastId}`;

export const systemNamed = (type, id) =>
  SYSTEMS[type].find((system) => system.id === id);

export function inSystem(type, id, periods = [], { rules, ...fields } = {}) {
  const grading = gradingOf(systemNamed(type, id));
  return year("Y", periods, {
    type,
    ...grading,
    rules: { ...grading.rules, ...rules },
    ...fields,
  });
}

/** A pupil with one subject, Maths. */
export const pupil = (
  assessments = [],
  { system = "twenty", ...fields } = {},
) =>
  inSystem(
    "secondary",
    system,
    [period("T", [subject("Maths", assessments)])],
    fields,
  );

export const diplomaPlan = (id) =>
  takeDiploma(
    DIPLOMAS.find((diploma) => diploma.id === id),
    newId,
  );
export const withDiploma = (id, profile) => carryOut(diplomaPlan(id))(profile);

const find = (profile, name) =>
  nodesOf(profile).find(({ node }) => node.name === name);
export const pathTo = (profile, name) => find(profile, name).path;
export const nodeNamed = (profile, name) => find(profile, name).node;

export const score = (realGrade, fields = {}) => ({
  maxScore: 20,
  realGrade,
  imaginedGrade: null,
  ...fields,
});

function evaluated(profile, name) {
  const evaluation = evaluate(profile, true);
  const result = name
    ? resultAt(evaluation, pathTo(profile, name))
    : evaluation.year;
  return { ...result, scale: evaluation.scale };
}

/** The average and the status of the year, or of the node with that name. */
export function resultOf(profile, name) {
  const { tally, status, scale } = evaluated(profile, name);
  return [tally.average && averageFigure(tally.average, scale), status];
}

/** Its needed average, or else its outlook. */
export function neededIn(profile, name) {
  const { outlook, pass, scale } = evaluated(profile, name);
  return outlook === "open" ? neededFigure(pass.need, scale) : outlook;
}

export const problemsOf = (form) =>
  Object.fromEntries(
    (form.problems ?? []).map(([field, { code }]) => [field, code]),
  );
