import { evaluate, goesToResits } from "@/engine";
import {
  applySittingForm,
  blankResit,
  chooseResits,
  clearImagined,
  coversBlank,
  diplomaOf,
  endTerm,
  findSitting,
  inOrder,
  removeSitting,
  saveSitting,
  sittingsIn,
  toResit,
} from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";
import { mapItems } from "../support/arbitrary-years";
import {
  answersOf,
  grading,
  group,
  inSystem,
  locate,
  newId,
  nodeNamed,
  overall,
  pupil,
  resitNamed,
  resitting,
  resultOf,
  withDiploma,
} from "./profiles";

const profile = pupil([assessment("Exam", 6)], {
  papers: [assessment("Oral", 6)],
});

describe.each(["Exam", "Maths", "Oral"])("the resit of %s", (name) => {
  const id = `${name} resit`;
  const imagine = resitting(name, { imaginedGrade: 15 });

  test("is a row after the 6, which stays, and it goes without a trace", () => {
    const sat = resitting(name, { realGrade: 12 })(profile);
    expect(sittingsIn(findSitting(sat, id).holder)).toMatchObject([
      { sitting: { realGrade: 6 } },
      { first: { name }, sitting: { realGrade: 12, maxScore: 20 } },
    ]);
    expect(removeSitting(id)(sat)).toEqual(profile);
  });

  test("goes with its imagined grade, if it was made for that", () => {
    for (const clear of [
      clearImagined(),
      clearImagined(id),
      resitting(name, { imaginedGrade: null }),
    ])
      expect(clear(imagine(profile))).toEqual(profile);
  });

  test("stays if it was there to sit before, or has had a real grade since", () => {
    const plan = resitting(name, {});
    const sit = resitting(name, { realGrade: 12 });
    expect(inOrder(plan, imagine, clearImagined())(profile)).toEqual(
      plan(profile),
    );
    expect(inOrder(imagine, sit, clearImagined())(profile)).toEqual(
      sit(profile),
    );
  });
});

test("editing the first sitting keeps its resit, out of the same maximum", () => {
  const edited = inOrder(
    resitting("Exam", { realGrade: 12 }),
    saveSitting(locate(profile, "Exam"), { realGrade: 7, maxScore: 40 }),
  )(profile);
  expect(locate(edited, "Exam").sitting).toMatchObject({
    realGrade: 7,
    resit: { realGrade: 12, maxScore: 40 },
  });
});

test.each([
  [12, {}, "12.00"],
  [12, { resitCapped: true }, "10.00"],
  [4, {}, "6.00"],
  [4, { resitKeepsLatest: true }, "4.00"],
])(
  "a subject at 6, with %d and %j in its resit's form, is at %s",
  (realGrade, resitRules, average) => {
    const saved = applySittingForm(resitNamed(profile, "Maths"), {
      realGrade,
      resitRules,
    })(profile);
    expect(resultOf(saved, "Maths")[0]).toBe(average);
    expect(nodeNamed(saved, "Maths").resit).toEqual(
      unnamed(realGrade, { id: "Maths resit" }),
    );
  },
);

test.each([
  [
    "graded work",
    [assessment("A", 6), assessment("B", null, { excluded: true })],
    {},
    false,
  ],
  ["an overall grade", [unnamed(6)], {}, false],
  [
    "a grade that is only imagined",
    [assessment("A", null, { imaginedGrade: 6 })],
    {},
    true,
  ],
  [
    "part of 100 %",
    [assessment("A", 6, { weight: 40 })],
    { weightMode: "percent" },
    true,
  ],
  [
    "an empty group",
    [assessment("A", 6)],
    { groups: [group("Written"), group("Oral")] },
    true,
  ],
  ["nothing", [], {}, true],
])(
  "whether a subject's resit on %s covers a blank",
  (_, assessments, fields, expected) => {
    const maths = subject("M", assessments, fields);
    expect(coversBlank(blankResit("resit", maths, maths, profile))).toBe(
      expected,
    );
  },
);

describe("the resits that Add a grade offers", () => {
  const offers = (within) => toResit(evaluate(within, true));
  const offered = (within) =>
    offers(within).map(
      ({ verdict, holder }) => `${holder.name} ${verdict.kind}`,
    );

  test("are of what is finished and failed, and has none", () => {
    const graded = (name, grade, fields) =>
      subject(name, [assessment("Exam", grade)], fields);
    const student = year("Y", [
      period("S1", [
        unit("Lost", [
          graded("Law", 5),
          graded("Latin", 4, { resit: unnamed(null) }),
          graded("Art", 11),
          subject("Maths", [
            assessment("Midterm", 9),
            assessment("Final", null),
          ]),
        ]),
        unit("Whole", [], overall(3)),
        unit("Made up for", [graded("Greek", 9), graded("Sport", 12)]),
      ]),
      period("S2", [unit("Next", [subject("Physics", [])])]),
    ]);
    expect(offered(student)).toEqual(["Law subject", "Whole unit"]);
  });

  const pupilWith = (system, grades) =>
    inSystem(
      "secondary",
      system,
      grades.map((grade) =>
        period("T", [
          subject("Maths", [assessment("Test", grade, { maxScore: 10 })]),
        ]),
      ),
    );
  const ended = (within) => endTerm(within.children.at(-1).id, false)(within);

  test("wait for the end of a pupil's term, and the year's for the end of the last", () => {
    const [first, last] = [[4], [7, 4]].map((grades) =>
      pupilWith("italyTen", grades),
    );
    expect([first, ended(first), last, ended(last)].map(offered)).toEqual([
      [],
      ["Maths subject"],
      [],
      ["Maths yearly", "Maths subject"],
    ]);
  });

  test.each([
    ["italyTen", [7, 4], 5, "yearly", "5.50", "failed"],
    ["italyTen", [7, 4], 6, "yearly", "6.00", "passed"],
    ["spain", [3, 3, 4], 5, "subject", "3.67", "failed"],
  ])(
    "in %s, %j and a resit of %d, offered as %s, give %s over the year",
    (system, grades, realGrade, kind, average, status) => {
      const before = ended(pupilWith(system, grades));
      const { holder } = offers(before).findLast(
        ({ verdict }) => verdict.kind === kind,
      );
      expect(holder).toBe(before.children.at(-1).children[0]);
      const sat = saveSitting(blankResit("resit", holder, holder, before), {
        realGrade,
        forYear: kind === "yearly",
      })(before);
      expect([
        ...Object.values(answersOf(sat).yearly),
        resultOf(sat)[1],
      ]).toEqual([average, status]);
    },
  );
});

describe("the bac's resits", () => {
  const blank = withDiploma("bacGeneral", inSystem("secondary", "twenty"));
  const allAt = (realGrade) =>
    mapItems(blank, (item) => ({ ...item, realGrade }));
  const bac = allAt(9);
  const choose = (...names) =>
    chooseResits(
      names.map((name) => locate(bac, name).sitting.id),
      newId,
    );
  const chosen = (within) =>
    sittingsIn(within).flatMap(({ first }) => first?.name ?? []);
  const areOpen = (within) => goesToResits(evaluate(within, true));

  test("are offered only once it goes to them, for two of the written papers", () => {
    const unfinished = grading("Grand oral", { realGrade: null })(bac);
    expect([unfinished, allAt(7.9), bac, allAt(10)].map(areOpen)).toEqual([
      false,
      false,
      true,
      false,
    ]);
    const orals = bac.papers.assessments.flatMap(({ name, isOral }) =>
      isOral ? name : [],
    );
    expect([diplomaOf(bac).mostResits, orals]).toEqual([
      2,
      ["Français oral", "Grand oral"],
    ]);
  });

  test.each([
    [14.75, "10.00", "passed"],
    [14, "9.88", "failed"],
  ])(
    "stay open after the first, and a second of %d ends them at %s",
    (realGrade, average, status) => {
      const first = inOrder(
        choose("Philosophie", "Spécialité 1"),
        resitting("Philosophie", { realGrade: 10 }),
      )(bac);
      const second = resitting("Spécialité 1", { realGrade })(first);
      expect([first, second].map(areOpen)).toEqual([true, false]);
      expect(answersOf(second).exam).toMatchObject({
        overall: average,
        status,
      });
    },
  );

  test("can be chosen again, which takes back none that has a grade", () => {
    const two = choose("Philosophie", "Spécialité 1")(bac);
    expect(choose()(two)).toEqual(bac);
    for (const grade of [{ realGrade: 0 }, { imaginedGrade: 12 }]) {
      const changed = inOrder(
        resitting("Philosophie", grade),
        choose("Spécialité 2"),
      )(two);
      expect(chosen(changed)).toEqual(["Philosophie", "Spécialité 2"]);
    }
  });
});
