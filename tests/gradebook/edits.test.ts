import {
  addMissingPercent,
  clearImagined,
  countContents,
  countImagined,
  putAssessment,
  putBranch,
  putPaper,
  setRules,
} from "@/gradebook";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import {
  ENGLISH_NAMES,
  schoolYear,
  universityYear,
} from "../../scripts/years/showcase";
import { nodesOf } from "../support/arbitrary-years";

const firstPath = (profile, kind) =>
  nodesOf(profile).find(({ node }) => node.kind === kind).path;
const addBranch = (parent, kind) => (profile) =>
  putBranch(firstPath(profile, parent), kind, "new", { name: "N", weight: 1 })(
    profile,
  );
const addAssessment = (profile) =>
  putAssessment(firstPath(profile, "subject"), assessment("N", 1))(profile);
const withPapers = (count) =>
  year("Y", [], {
    papers: Array.from({ length: count }, () => paper("P", null)),
  });

test.each([
  [
    "period",
    20,
    (count) => makeYear([count, 0, 0, 0], 1),
    addBranch("year", "period"),
  ],
  [
    "unit",
    30,
    (count) => makeYear([1, count, 0, 0], 1),
    addBranch("period", "unit"),
  ],
  [
    "subject",
    30,
    (count) => makeYear([1, 1, count, 0], 1),
    addBranch("unit", "subject"),
  ],
  ["assessment", 50, (count) => makeYear([1, 1, 1, count], 1), addAssessment],
  ["paper", 30, withPapers, putPaper(paper("N", 1))],
])(
  "a %s is added up to %d, and refused past that",
  (kind, limit, holding, add) => {
    expect(countContents(add(holding(limit - 1)))[kind]).toBe(limit);
    expect(() => add(holding(limit))).toThrow(`Past the limit: ${kind}`);
  },
);

test("editing a unit keeps its subjects", () => {
  const profile = universityYear(ENGLISH_NAMES);
  const [periodId, id] = firstPath(profile, "unit");
  const fields = { name: "Renamed", weight: 9, passThreshold: 12 };
  const edited = putBranch([periodId], "unit", id, fields)(profile);
  expect(edited.children[0].children[0]).toEqual({
    ...profile.children[0].children[0],
    ...fields,
  });
});

test("a new scale converts each unit's own threshold, and no grade", () => {
  const maths = subject("Maths", [assessment("A", 12)]);
  const profile = year("Y", [
    period("S", [unit("U", [maths], { passThreshold: 11 })]),
  ]);
  const edited = setRules(6, { ...profile.rules, passThreshold: 3 })(profile);
  expect(edited.children[0].children[0]).toMatchObject({
    passThreshold: 3.3,
    children: [maths],
  });
});

test("clearing imagined grades reaches exam papers, and leaves real grades", () => {
  const profile = schoolYear(ENGLISH_NAMES);
  const cleared = clearImagined()(profile);
  expect([countImagined(profile), countImagined(cleared)]).toEqual([1, 0]);
  expect(cleared.papers[1].realGrade).toBe(13);
  expect(cleared.children).toBe(profile.children);
});

test("the missing weight is added once, however often it is asked for", () => {
  const maths = subject("Maths", [assessment("A", 12, { weight: 33.3 })]);
  const profile = year("Y", [period("T", [maths])]);
  const path = firstPath(profile, "subject");
  const edited = addMissingPercent(
    path,
    "b",
    "B",
  )(addMissingPercent(path, "a", "A")(profile));
  expect(
    edited.children[0].children[0].assessments.map(({ weight }) => weight),
  ).toEqual([33.3, 66.7]);
});
