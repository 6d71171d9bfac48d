import { evaluate } from "@/engine";
import { hasAnythingToGrade, listsToGrade, nextToFill } from "@/gradebook";
import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../../scripts/years/builders";
import { ENGLISH_NAMES, bacYear } from "../../scripts/years/showcase";
import { group, inSystem, overall, pupil, withDiploma } from "./profiles";

const school = (periods, fields) =>
  inSystem("secondary", "twenty", periods, fields);
const listsOf = (profile) => listsToGrade(evaluate(profile, true));

function inPercent(exam, weight = 60) {
  const assessments = [
    assessment("Test", 11, { weight: 40 }),
    assessment("Exam", exam, { weight }),
  ];
  return year("Y", [
    period("S", [
      unit("U", [subject("Maths", assessments, { weightMode: "percent" })]),
    ]),
  ]);
}

describe("what is still to come", () => {
  const toCome = (profile) =>
    listsOf(profile)
      .flatMap((list) => list.toCome)
      .map(({ sitting, holder, first }) =>
        first ? `${first.name} resit` : sitting.name || holder.name,
      );

  test("has no real grade, and is listed by period, then by date, then as the screens list it", () => {
    const profile = school(
      [
        period("T1", [
          subject("Maths", [
            assessment("Undated", null),
            assessment("March", null, { date: "2027-03-01" }),
            assessment("Zero", 0),
          ]),
        ]),
        period("T2", [
          subject("Art", [
            assessment("Imagined", null, { imaginedGrade: 15 }),
            assessment("December", null, { date: "2026-12-20" }),
          ]),
        ]),
      ],
      {
        rules: { examModeEnabled: true },
        papers: [assessment("Oral", null), assessment("Sat", 12)],
        continuous: [assessment("Sport", null)],
      },
    );
    expect(toCome(profile)).toEqual([
      "March",
      "Undated",
      "December",
      "Imagined",
      "Oral",
      "Sport",
    ]);
  });

  test("leaves out what does not count, and an exam that is off", () => {
    const maths = (fields) =>
      subject("Maths", [assessment("Test", null)], fields);
    const missed = assessment("Missed", null, {
      excluded: true,
      resit: unnamed(null),
    });
    const profile = school(
      [
        period("T1", [
          maths({ excluded: true }),
          subject("Art", [missed]),
          maths({ groups: [group("Oral", 1, { excluded: true })] }),
        ]),
        { ...period("T2", [maths()]), excluded: true },
      ],
      { papers: [assessment("Oral", null)] },
    );
    expect(toCome(profile)).toEqual([]);
  });

  test("has each resit that is still to sit, and nothing that a graded one covers", () => {
    const profile = school([
      period("T", [
        subject("Maths", [
          assessment("Exam", 4, { date: "2026-10-01", resit: unnamed(null) }),
          assessment("Quiz", null, { date: "2026-11-01" }),
          assessment("Covered", null, { resit: unnamed(12) }),
        ]),
        subject("Art", [assessment("Essay", null)], { resit: unnamed(null) }),
        subject("Law", [assessment("Covered", null)], { resit: unnamed(12) }),
      ]),
    ]);
    expect(toCome(profile)).toEqual([
      "Quiz",
      "Exam resit",
      "Essay",
      "Art resit",
    ]);
  });

  test("has an imagined resit, but not under Real only", () => {
    const resit = { ...unnamed(null), imaginedGrade: 14, isImagined: true };
    const profile = year("Y", [
      period("S", [unit("Law", [], { ...overall(4), resit })]),
    ]);
    expect(toCome(profile)).toEqual(["Law resit"]);
    expect(listsToGrade(evaluate(profile, false))[0].toCome).toEqual([]);
  });

  test("has the overall grade of a bare course or unit, but not of a pupil's subject", () => {
    const units = [
      unit("U", [subject("Course", [])]),
      unit("Module", []),
      unit("Done", [], overall(12)),
    ];
    expect(toCome(year("Y", [period("S", units)]))).toEqual([
      "Course",
      "Module",
    ]);
    expect(toCome(pupil())).toEqual([]);
  });
});

describe("the subjects for a grade that was not planned", () => {
  const TERMS = {
    blank: {},
    graded: { grade: 12 },
    imagined: { fields: { imaginedGrade: 12 } },
    over: { grade: 12, isOver: true },
    skipped: { isOver: true, isEmpty: true },
  };

  test.each([
    ["blank blank blank", [1, 2, 3]],
    ["graded blank imagined", [1, 2, 3]],
    ["graded graded blank", [2, 3, 1]],
    ["graded graded graded", [3, 2, 1]],
    ["blank graded graded", [3, 2, 1]],
    ["over blank blank", [2, 3, 1]],
    ["over skipped blank", [3, 2, 1]],
    ["over over over", [3, 2, 1]],
  ])("with terms that are %s come in the order %j", (states, expected) => {
    const terms = states.split(" ").map((state, index) => {
      const { grade = null, fields, isOver, isEmpty } = TERMS[state];
      return {
        ...period(String(index + 1), [
          subject("Maths", isEmpty ? [] : [assessment("Test", grade, fields)]),
        ]),
        isOver,
      };
    });
    expect(
      listsOf(school(terms))
        .filter(({ holders }) => holders.length > 0)
        .map(({ period }) => Number(period.name)),
    ).toEqual(expected);
  });

  test.each([
    ["twenty", ["Maths", "Tested"]],
    ["spain", ["Maths", "Tested", "Bare"]],
  ])("count, and in %s are %j", (system, expected) => {
    const profile = inSystem("university", system, [
      period("S1", [
        unit("Sciences", [
          subject("Maths", []),
          subject("Sport", [], { excluded: true }),
        ]),
        unit("Tested", [], { assessments: [assessment("Exam", 4)] }),
        unit("Bare", []),
      ]),
      period("S2", []),
    ]);
    expect(
      listsOf(profile).map(({ holders }) => holders.map(({ name }) => name)),
    ).toEqual([expected]);
  });

  test.each([
    [
      [9, 12],
      [null, null],
      ["S2", "S1"],
    ],
    [
      [9, null],
      [null, null],
      ["S1", "S2"],
    ],
    [[9], [], ["S1", "S2"]],
  ])(
    "with semesters of %j and %j come in the order %j",
    (first, second, expected) => {
      const semester = (name, ...grades) =>
        period(name, [
          unit("U", [
            subject(
              "Maths",
              grades.map((grade) => assessment("Test", grade)),
            ),
          ]),
        ]);
      const profile = year("Y", [
        semester("S1", ...first),
        semester("S2", ...second),
      ]);
      expect(listsOf(profile).map(({ period }) => period.name)).toEqual(
        expected,
      );
    },
  );

  test("leave out one whose percentages are all handed out", () => {
    expect(
      [60, 30].map(
        (weight) => listsOf(inPercent(null, weight))[0].holders.length,
      ),
    ).toEqual([0, 1]);
  });

  test("come before a bac's 19 rows", () => {
    const lists = listsOf(withDiploma("bacGeneral", pupil()));
    expect(
      lists.map(({ holders, toCome }) => [holders.length, toCome.length]),
    ).toEqual([
      [1, 0],
      [0, 19],
    ]);
  });
});

describe("the next thing to fill", () => {
  const over = () => ({
    ...period("Over", [subject("Maths", [assessment("Test", 12)])]),
    isOver: true,
  });
  const bareUnit = (system) =>
    inSystem("university", system, [period("S", [unit("U", [])])]);

  test.each([
    ["no period", school([]), "Y"],
    ["an empty term", school([period("T", [])]), "T"],
    ["a subject", pupil(), undefined],
    ["a bare unit", bareUnit("twenty"), "U"],
    ["a bare course", bareUnit("spain"), undefined],
    ["an exam to come", inPercent(null), undefined],
    ["a semester that can take no more grades", inPercent(12), "Y"],
    ["one term, which is over", school([over()]), "Y"],
    ["an empty term after that", school([over(), period("T2", [])]), "T2"],
    ["all its terms over", school([over(), over(), over()]), undefined],
  ])("in a year with %s", (_, profile, expected) => {
    expect(nextToFill(evaluate(profile, true))?.name).toBe(expected);
  });
});

test.each([
  ["nothing", year("Y", []), false],
  ["an empty semester", year("Y", [period("S", [])]), false],
  ["a bare unit", year("Y", [period("S", [unit("U", [])])]), true],
  ["a subject", pupil([assessment("Test", 12)]), true],
  [
    "only a failed overall grade",
    year("Y", [period("S", [unit("U", [], overall(4))])]),
    true,
  ],
  ["only a subject to resit", inPercent(4), true],
  ["only a bac that goes to the resits", bacYear(ENGLISH_NAMES), true],
  ["only a diploma", withDiploma("brevet", school([])), true],
])("whether a year with %s has anything to grade", (_, profile, expected) => {
  expect(hasAnythingToGrade(evaluate(profile, true))).toBe(expected);
});
