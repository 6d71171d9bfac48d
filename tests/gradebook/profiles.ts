// What the tests of edits share: small profiles, and their results as a student reads them.
import { DIPLOMAS } from "@/constants/diplomas";
import { SYSTEMS } from "@/constants/systems";
import { evaluate } from "@/engine";
import {
  blankOverall,
  blankResit,
  carryOut,
  gradingOf,
  inOrder,
  saveSitting,
  sittingsIn,
  takeDiploma,
} from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { period, subject, unnamed, year } from "../../scripts/years/builders";
import { nodesOf } from "../support/arbitrary-years";

let lastId = 0;
export const newId = () => `new${++lastId}`;

export const systemNamed = (type, id) =>
  SYSTEMS[type].find((system) => system.id === id);

export function inSystem(type, id, periods = [], { rules, ...fields } = {}) {
  const preset = gradingOf(systemNamed(type, id));
  return year("Y", periods, {
    type,
    ...preset,
    rules: { ...preset.rules, ...rules },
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

export const nodeNamed = (profile, name) =>
  nodesOf(profile).find((node) => node.name === name);
export const idOf = (profile, name) => nodeNamed(profile, name).id;
export const locate = (profile, name) =>
  sittingsIn(profile).find(({ sitting }) => sitting.name === name);

/** The fields of a subject or unit that has only this grade. */
export const overall = (...grade) => ({ assessments: [unnamed(...grade)] });
export const group = (name, weight = 1, fields = {}) => ({
  id: name,
  name,
  weight,
  ...fields,
});

export const adding =
  (name, ...sittings) =>
  (profile) =>
    inOrder(
      ...sittings.map((sitting) =>
        saveSitting({ holder: nodeNamed(profile, name), sitting }, {}),
      ),
    )(profile);

export const grading = (name, changes) => (profile) =>
  saveSitting(locate(profile, name), changes)(profile);

export const gradingOverall = (name, changes) => (profile) => {
  const holder = nodeNamed(profile, name);
  const located = blankOverall(holder, profile) ?? sittingsIn(holder)[0];
  return saveSitting(located, changes)(profile);
};

/** The resit, new or not, of the assessment, paper, subject or unit with that name. */
export function resitNamed(profile, name) {
  const { holder = nodeNamed(profile, name), sitting: first = holder } =
    locate(profile, name) ?? {};
  return first.resit
    ? { holder, first, sitting: first.resit }
    : blankResit(`${name} resit`, holder, first, profile);
}

export const resitting = (name, changes) => (profile) =>
  saveSitting(resitNamed(profile, name), changes)(profile);

export const answersOf = (profile, showImagined = true) =>
  describeEvaluation(evaluate(profile, showImagined));

/** The average and the status of the year, or of the node with that name. */
export function resultOf(profile, name = profile.name, showImagined = true) {
  const { average, status } = answersOf(profile, showImagined).results[
    idOf(profile, name)
  ];
  return [average, status];
}

/** Its needed average, or else its outlook. */
export function neededIn(profile, name = profile.name) {
  const { outlook, needed } = answersOf(profile).results[idOf(profile, name)];
  return outlook === "open" ? needed : outlook;
}

/** Its JSON, with these keys left out. */
export const stripped = (node, ...keys) =>
  JSON.parse(
    JSON.stringify(node, (key, value) =>
      keys.includes(key) ? undefined : value,
    ),
  );

export const problemsOf = (form) =>
  Object.fromEntries(
    (form.problems ?? []).map(([field, { code }]) => [field, code]),
  );
