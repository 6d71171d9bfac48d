import { SYSTEMS } from "@/constants/systems";
import { branchLevel, levelOf } from "@/engine";
import {
  applySittingForm,
  blankOverall,
  countingOf,
  hasCredits,
  inOrder,
  marksOf,
  putBranch,
  setWeightMode,
  withoutResults,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import {
  adding,
  answersOf,
  idOf,
  inSystem,
  nodeNamed,
  overall,
  pupil,
  resitting,
  resultOf,
} from "./profiles";

test("a unit is called a course where the system has each pass alone", () => {
  const ids = SYSTEMS.university.map(({ id }) => id);
  expect(
    ids.filter(
      (id) => branchLevel("unit", inSystem("university", id)) === "course",
    ),
  ).toEqual(["spain", "italyThirty", "germanyFive", "hundred"]);
});

describe("Cálculo, with Parcial 4 at 40 % and Final 7 at 60 %,", () => {
  const course = unit("Cálculo", []);
  const profile = inOrder(
    setWeightMode(course.id, "percent"),
    adding(
      "Cálculo",
      assessment("Parcial", 4, { weight: 40, maxScore: 10 }),
      assessment("Final", 7, { weight: 60, maxScore: 10 }),
    ),
  )(inSystem("university", "spain", [period("S", [course])]));

  test("is passed at 5.80", () => {
    expect(resultOf(profile, "Cálculo")).toEqual(["5.80", "passed"]);
  });

  test("moves all that it holds into a subject of its name when it is given another, once", () => {
    const resat = resitting("Cálculo", { realGrade: 6 })(profile);
    const { name, weightMode, assessments, resit } = nodeNamed(
      resat,
      "Cálculo",
    );
    const lab = subject("Lab", []);
    const add = putBranch(course.id, lab);
    const moved = add(add(resat));
    const joined = nodeNamed(moved, "Cálculo");
    expect(joined).toMatchObject({
      assessments: [],
      resit: undefined,
      children: [{ name, weightMode, assessments, resit }, lab],
    });
    expect([levelOf(joined, moved), ...resultOf(moved, name)]).toEqual([
      "unit",
      "6.00",
      "passed",
    ]);
  });
});

describe("an Algerian placement of 4 credits, in a unit that is failed,", () => {
  const placement = subject("Placement", [], { credits: 4 });
  const profile = inSystem("university", "algeria", [
    period("S1", [
      unit("Passed", [], { weight: 28, ...overall(10) }),
      unit("Failed", [], { weight: 2, ...overall(5) }),
    ]),
    period("S2", [
      unit("Mixed", [subject("Maths", [], overall(5)), placement], {
        weight: 30,
      }),
    ]),
  ]);
  const choose = (counting) =>
    putBranch(idOf(profile, "Mixed"), placement, marksOf(counting));
  function standing(within) {
    const { credits, reprieve } = answersOf(within);
    return [
      countingOf(nodeNamed(within, "Placement")),
      credits[within.id][0],
      reprieve,
    ];
  }

  test("makes 32 of 28 once it is passed without a grade, and the student moves up", () => {
    expect(standing(choose("excluded")(profile))).toEqual([
      "excluded",
      "28.00",
      false,
    ]);
    expect(standing(choose("validated")(profile))).toEqual([
      "validated",
      "32.00",
      true,
    ]);
  });

  test.each(["counts", "excluded"])(
    "keeps no hidden validation once the choice is %s",
    (counting) => {
      expect(inOrder(choose("validated"), choose(counting))(profile)).toEqual(
        choose(counting)(profile),
      );
    },
  );

  test("takes the same choice from the editor of its overall grade", () => {
    const edit = applySittingForm(blankOverall(placement, profile), {
      counting: "validated",
    });
    expect(edit(profile)).toEqual(choose("validated")(profile));
  });
});

test("without its grades, a year keeps a validated unit out of the average, and gives no credits for it", () => {
  const placement = unit("Placement", [], marksOf("validated"));
  const shared = withoutResults(
    year("Y", [period("S", [placement, unit("Law", [])])]),
  );
  const { results, credits } = answersOf(shared);
  expect([results[placement.id], credits[shared.id]]).toEqual([
    undefined,
    ["0.00", "12.00"],
  ]);
});

test.each([
  ["unit", "out of 20", year("Y", []), true],
  ["subject", "out of 20", year("Y", []), false],
  ["subject", "in Algeria", inSystem("university", "algeria"), true],
  [
    "subject",
    "where credits move up",
    year("Y", [], { rules: { creditsToMoveUp: 30 } }),
    true,
  ],
  [
    "subject",
    "beside one that has some",
    year("Y", [period("S", [unit("U", [subject("M", [], { credits: 2 })])])]),
    true,
  ],
  ["subject", "at school", pupil(), false],
  ["period", "in Algeria", inSystem("university", "algeria"), false],
])("whether a %s has credits %s", (kind, _, profile, expected) => {
  expect(hasCredits(kind, profile)).toBe(expected);
});
