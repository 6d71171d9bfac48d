import { DIPLOMAS } from "@/constants/diplomas";
import {
  hasGrades,
  profileFrom,
  readProfileDraft,
  systemInUse,
} from "@/gradebook";
import { assessment } from "../../scripts/years/builders";
import { ENGLISH_NAMES, universityYear } from "../../scripts/years/showcase";
import {
  newId,
  nodeNamed,
  problemsOf,
  pupil,
  systemNamed,
  withDiploma,
} from "./profiles";

const DRAFT = {
  name: "Next",
  type: "secondary",
  takes: "nothing",
  system: null,
  scale: "",
  passThreshold: "",
  diploma: null,
};
const read = (fields) =>
  readProfileDraft({ ...DRAFT, ...fields }, [{ name: "Last" }]);

function created(fields, model) {
  const { draft, ...values } = read(fields).value;
  return profileFrom(
    draft,
    { ...values, id: "next", createdAt: "2028" },
    model,
    newId,
  );
}

test("another scale has its own top grade and pass mark, and is otherwise as out of 20", () => {
  const profile = created({ scale: "100", passThreshold: "33" });
  expect([profile.scale, systemInUse(profile)]).toEqual([100, undefined]);
  expect(profile.rules).toEqual({ ...pupil().rules, passThreshold: 33 });
});

test.each([
  [{}, { scale: "numberRequired", passThreshold: "numberRequired" }],
  [{ scale: "10", passThreshold: "11" }, { passThreshold: "overScale" }],
  [{ scale: "10", passThreshold: "0" }, { passThreshold: "zero" }],
  [{ scale: "1001", passThreshold: "6" }, { scale: "tooHigh" }],
  [{ system: systemNamed("secondary", "spain"), scale: "x" }, {}],
  [{ takes: "copy", name: " Last " }, { name: "nameInUse" }],
])("a new profile with %j has the problems %j", (fields, problems) => {
  expect(problemsOf(read(fields))).toEqual(problems);
});

test.each([
  ["twenty", "bacGeneral", 7],
  ["spain", undefined, 0],
])(
  "with the bac chosen, a pupil in %s starts with the diploma %s",
  (system, id, papers) => {
    const profile = created({
      system: systemNamed("secondary", system),
      diploma: DIPLOMAS.find((each) => each.id === "bacGeneral"),
    });
    expect([
      profile.diploma,
      profile.papers.assessments.length,
      profile.rules.examModeEnabled,
    ]).toEqual([id, papers, papers > 0]);
  },
);

describe("the next year", () => {
  const last = withDiploma(
    "brevet",
    pupil([assessment("Test", 12)], { rules: { floorGrade: 6 } }),
  );

  test("can take the rules alone", () => {
    expect(created({ takes: "rules" }, last)).toMatchObject({
      rules: last.rules,
      children: [],
      papers: { assessments: [] },
    });
  });

  test("as a pupil's copy has the subjects and the diploma, and none of the tests", () => {
    expect(created({ takes: "copy" }, last)).toMatchObject({
      id: "next",
      name: "Next",
      createdAt: "2028",
      diploma: "brevet",
      rules: last.rules,
      children: [{ children: [{ name: "Maths", assessments: [] }] }],
      papers: { id: "papers", assessments: Array(6).fill({ realGrade: null }) },
    });
  });

  test("as a student's copy has the assessments too, and no grade", () => {
    const copy = created(
      { takes: "copy", type: "university" },
      universityYear(ENGLISH_NAMES),
    );
    expect([
      nodeNamed(copy, "Physics").assessments.length,
      hasGrades(copy),
    ]).toEqual([3, false]);
  });
});
