import { averageFigure, evaluate } from "@/engine";
import {
  currentPeriods,
  hasAnythingToGrade,
  levelChanges,
  putSitting,
  stillToCome,
  toResit,
} from "@/gradebook";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { inSystem, pathTo, pupil, score, withDiploma } from "./profiles";

const BLANK = { realGrade: null, imaginedGrade: null };
const school = (periods, fields) =>
  inSystem("secondary", "twenty", periods, fields);

describe("what is still to come", () => {
  const toCome = (profile) =>
    stillToCome(evaluate(profile, true)).map(
      ({ item, nodes, slot }) =>
        (item ?? nodes.at(-1)).name + (slot.isResit ? " resit" : ""),
    );

  test("has no real grade, and is listed by date, then as the screens list it", () => {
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
        papers: [paper("Oral", null), paper("Sat", 12)],
        continuous: [paper("Sport", null)],
      },
    );
    expect(toCome(profile)).toEqual([
      "December",
      "March",
      "Undated",
      "Imagined",
      "Oral",
      "Sport",
    ]);
  });

  test("leaves out what does not count, and an exam that is off", () => {
    const maths = (fields) =>
      subject("Maths", [assessment("Test", null)], fields);
    const missed = assessment("Missed", null, { excluded: true, resit: BLANK });
    const profile = school(
      [
        period("T1", [maths({ excluded: true }), subject("Art", [missed])]),
        { ...period("T2", [maths()]), excluded: true },
      ],
      { papers: [paper("Oral", null)] },
    );
    expect(toCome(profile)).toEqual([]);
  });

  test("has a resit in place of the sitting that it covers, and not at that one's date", () => {
    const profile = school([
      period("T", [
        subject("Maths", [
          assessment("Exam", null, { date: "2026-10-01", resit: BLANK }),
          assessment("Quiz", null, { date: "2026-11-01" }),
        ]),
        subject("Art", [assessment("Covered", null)], { resit: score(null) }),
        subject("Law", [assessment("Covered", null)], { resit: score(12) }),
      ]),
    ]);
    expect(toCome(profile)).toEqual(["Quiz", "Exam resit", "Art resit"]);
  });

  test("has the overall grade of a bare course or unit, but not of a pupil's subject", () => {
    const units = [
      unit("U", [subject("Course", [])]),
      unit("Module", []),
      unit("Done", [], { overall: score(12) }),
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
    skipped: { isOver: true },
  };

  test.each([
    ["blank blank blank", [1, 2]],
    ["graded blank blank", [1, 2]],
    ["graded blank imagined", [1, 2]],
    ["graded graded blank", [2, 3]],
    ["graded graded graded", [3]],
    ["over blank blank", [2]],
    ["over skipped blank", [3]],
    ["over over over", [3]],
  ])("with terms that are %s are those of %j", (states, expected) => {
    const terms = states.split(" ").map((state, index) => {
      const { grade = null, fields, isOver } = TERMS[state];
      return {
        ...period(String(index + 1), [
          subject("Maths", [assessment("Test", grade, fields)]),
        ]),
        isOver,
      };
    });
    expect(
      currentPeriods(evaluate(school(terms), true)).map(({ period }) =>
        Number(period.name),
      ),
    ).toEqual(expected);
  });

  test("are named with their unit, and count", () => {
    const profile = year("Y", [
      period("S1", [
        unit("Sciences", [
          subject("Maths", []),
          subject("Sport", [], { excluded: true }),
        ]),
      ]),
      period("S2", []),
    ]);
    expect(currentPeriods(evaluate(profile, true))).toMatchObject([
      {
        subjects: [
          { names: ["Sciences", "Maths"], path: pathTo(profile, "Maths") },
        ],
      },
    ]);
  });
});

test.each([
  ["nothing", year("Y", []), false],
  ["an empty semester", year("Y", [period("S", [])]), false],
  ["a bare unit", year("Y", [period("S", [unit("U", [])])]), true],
  ["a subject", pupil([assessment("Test", 12)]), true],
  ["only a diploma", withDiploma("brevet", school([])), true],
])("whether a year with %s has anything to grade", (_, profile, expected) => {
  expect(hasAnythingToGrade(evaluate(profile, true))).toBe(expected);
});

describe("after Save she reads", () => {
  function changesAfter(profile, place, item, realGrade) {
    const saved = putSitting(
      { place, itemId: item.id, isResit: false },
      { realGrade },
    )(profile);
    const [before, after] = [profile, saved].map((each) =>
      evaluate(each, true),
    );
    const shown = (average) => average && averageFigure(average, after.scale);
    return levelChanges(before, after, place).map((change) => [
      change.name ?? change.level,
      shown(change.before),
      shown(change.after),
      change.standing.word,
    ]);
  }
  const final = assessment("Final", null);
  const student = year("Y", [
    period("S", [
      unit("U", [subject("Maths", [assessment("Midterm", 8), final])]),
      unit("V", [], { overall: score(16) }),
    ]),
  ]);

  test("the subject and the year", () => {
    expect(changesAfter(student, pathTo(student, "Maths"), final, 10)).toEqual([
      ["Maths", "8.00", "9.00", "failed"],
      ["universityYear", "12.00", "12.50", "passed"],
    ]);
  });

  test("each level between them whose status has changed", () => {
    expect(
      changesAfter(student, pathTo(student, "Maths"), final, 14).map(
        ([name]) => name,
      ),
    ).toEqual(["Maths", "U", "S", "universityYear"]);
  });

  test("the exam too, once it has a result, and it alone for a paper", () => {
    const oral = paper("Oral", null);
    const sitting = (grade, papers) =>
      pupil([{ ...final, realGrade: grade }], {
        rules: { examModeEnabled: true },
        papers,
      });
    const lastFor = (profile) =>
      changesAfter(profile, pathTo(profile, "Maths"), final, 12).at(-1);
    expect(lastFor(sitting(null, [oral]))).toEqual([
      "schoolYear",
      null,
      "12.00",
      "passed",
    ]);
    expect(lastFor(sitting(7, [paper("Oral", 14)]))).toEqual([
      "exam",
      "11.20",
      "13.20",
      "passed",
    ]);
    expect(changesAfter(sitting(12, [oral]), "papers", oral, 14)).toEqual([
      ["exam", null, "13.20", "passed"],
    ]);
  });
});

test("a resit is suggested for what is finished and failed, unless it is made up for or has one", () => {
  const graded = (name, grade, fields) =>
    subject(name, [assessment("Exam", grade)], fields);
  const profile = year("Y", [
    period("S1", [
      unit("Lost", [
        graded("Law", 5),
        graded("Latin", 4, { resit: { ...BLANK, maxScore: 20 } }),
        graded("Art", 11),
      ]),
      unit("Passed", [graded("Maths", 8), graded("Physics", 13)]),
      unit("Whole", [], { overall: { ...BLANK, realGrade: 3, maxScore: 20 } }),
    ]),
  ]);
  expect(
    toResit(evaluate(profile, true)).map(({ names }) => names.join(" ")),
  ).toEqual(["S1 Lost Law", "S1 Whole"]);
});
