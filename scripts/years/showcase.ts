// Believable years, in January and in June, for the screenshots and for the walk through every screen.
import { DIPLOMAS } from "@/constants/diplomas";
import { SYSTEMS } from "@/constants/systems";
import type {
  DiplomaId,
  Profile,
  ProfileType,
  RuleSet,
  SystemId,
} from "@/types/gradebook";
import { assessment, period, subject, unit, unnamed, year } from "./builders";

export const ENGLISH_NAMES = {
  year: "Biology, year 2",
  schoolYear: "Final year",
  first: "Semester 1",
  second: "Semester 2",
  term: "Term 1",
  lastTerm: "Term 2",
  thirdTerm: "Term 3",
  sciences: "Sciences",
  languages: "Languages",
  placement: "Placement",
  maths: "Maths",
  physics: "Physics",
  chemistry: "Chemistry",
  spanish: "Spanish",
  english: "English",
  history: "History",
  written: "Written",
  oral: "Oral",
  test: "Midterm",
  lab: "Lab report",
  talk: "Talk",
  exam: "Final exam",
};

export type Names = typeof ENGLISH_NAMES;

/** The fields of a year in a ready-made system. */
export function inSystem(
  type: ProfileType,
  system: SystemId,
  own: Partial<RuleSet> = {},
) {
  const { scale, rules } = SYSTEMS[type].find(({ id }) => id === system)!;
  return { type, system, scale, rules: { ...rules, ...own } };
}

export function universityYear(names: Names): Profile {
  const maths = subject(
    names.maths,
    [
      assessment(names.test, 6.5, { weight: 40, date: "2026-11-12" }),
      assessment(names.exam, null, { weight: 60, maxScore: 40 }),
    ],
    { weight: 2, weightMode: "percent" },
  );
  const physics = subject(
    names.physics,
    [
      assessment(names.test, 12.5),
      assessment(names.lab, 8, { maxScore: 10 }),
      assessment(names.exam, null, { weight: 2, imaginedGrade: 15 }),
    ],
    { weight: 3 },
  );
  const chemistry = subject(names.chemistry, [
    assessment(names.lab, 11),
    assessment(names.exam, null),
  ]);
  const spanish = subject(names.spanish, [assessment(names.exam, 14.5)]);
  return year(names.year, [
    period(names.first, [
      unit(names.sciences, [maths, physics, chemistry], { weight: 12 }),
      unit(names.languages, [spanish], { weight: 3 }),
    ]),
    period(names.second, []),
  ]);
}

/** The same with more subjects, and with real grades only. */
export function fullYear(names: Names): Profile {
  const course = (name: string, grade: number, weight: number) =>
    subject(
      name,
      [
        assessment(names.test, grade, { weight: 40, date: "2026-11-12" }),
        assessment(names.exam, null, { weight: 60, date: "2027-01-12" }),
      ],
      { weight, weightMode: "percent" },
    );
  const sciences = [
    course(names.maths, 6.5, 2),
    course(names.physics, 14.25, 3),
    course(names.chemistry, 11, 1),
  ];
  const languages = [
    course(names.spanish, 17, 1),
    subject(names.english, [assessment(names.exam, 13)]),
  ];
  return year(names.year, [
    period(names.first, [
      unit(names.sciences, sciences, { weight: 21 }),
      unit(names.languages, languages, { weight: 9 }),
    ]),
  ]);
}

export function schoolYear(names: Names): Profile {
  const term = period(names.term, [
    subject(names.maths, [assessment(names.test, 13.5)]),
    subject(names.spanish, [assessment(names.test, 12)]),
  ]);
  return year(names.schoolYear, [term], {
    type: "secondary",
    rules: { examModeEnabled: true },
    papers: [
      assessment(names.maths, null, { weight: 16, imaginedGrade: 15 }),
      assessment(names.physics, 13, { weight: 10 }),
      assessment(names.spanish, null, { weight: 8, maxScore: 50 }),
    ],
  });
}

/** From 1, the best, to 5. */
export function germanYear(names: Names): Profile {
  const grading = inSystem("university", "germanyFive");
  const maxScore = grading.scale;
  const maths = subject(
    names.maths,
    [
      assessment(names.test, 4.5, { weight: 40, maxScore }),
      assessment(names.exam, null, { weight: 60, maxScore }),
    ],
    { weightMode: "percent" },
  );
  const physics = subject(names.physics, [
    assessment(names.lab, 2.3, { maxScore, imaginedGrade: 1.3 }),
    assessment(names.exam, null, { maxScore, minimum: 3 }),
  ]);
  return year(
    names.year,
    [period(names.first, [unit(names.sciences, [maths, physics])])],
    grading,
  );
}

/** It moves up with debts, and has an absence, a validated placement and a resit to sit. */
export function algerianYear(names: Names): Profile {
  const maths = subject(
    names.maths,
    [
      assessment(names.test, 3, { excluded: true }),
      assessment(names.lab, 4, { imaginedGrade: 5 }),
      assessment(names.exam, 4, {
        resit: unnamed(null),
      }),
    ],
    { credits: 14 },
  );
  const physics = subject(
    names.physics,
    [assessment(names.lab, 11), assessment(names.exam, 11)],
    {
      credits: 6,
    },
  );
  return year(
    names.year,
    [
      period(names.first, [
        unit(names.languages, [], { weight: 30, assessments: [unnamed(11.5)] }),
      ]),
      period(names.second, [
        unit(names.sciences, [maths, physics], { weight: 20, coefficient: 5 }),
        unit(names.languages, [], { weight: 4, assessments: [unnamed(7)] }),
        unit(names.placement, [], {
          weight: 6,
          excluded: true,
          validated: true,
        }),
      ]),
    ],
    inSystem("university", "algeria", { target: 10.2 }),
  );
}

/** Two subjects are under 6 over the year. The last term still runs, with one oral ungraded. */
export function italianYear(names: Names): Profile {
  const grading = inSystem("secondary", "italyTen");
  const graded = (name: string, grade: number) =>
    subject(name, [assessment(names.test, grade, { maxScore: grading.scale })]);
  const term = (name: string, maths: number) =>
    period(name, [
      graded(names.maths, maths),
      graded(names.physics, 5.5),
      graded(names.chemistry, 7),
      graded(names.spanish, 8),
      graded(names.history, 6),
    ]);
  const last = term(names.lastTerm, 5);
  last.children[4]!.assessments.push(
    assessment(names.lab, null, { maxScore: grading.scale }),
  );
  return year(names.schoolYear, [term(names.term, 4), last], grading);
}

const diploma = (wanted: DiplomaId) =>
  DIPLOMAS.find(({ id }) => id === wanted)!;

/** No term, and a bac at 9.29. */
export function bacYear(names: Names): Profile {
  const { id, rules, papers, continuous } = diploma("bacGeneral");
  const grades = [8, 11, 7, 6, 7, 9, 12];
  return year(names.schoolYear, [], {
    type: "secondary",
    diploma: id,
    rules: { ...rules, examModeEnabled: true },
    papers: papers.map(([name, weight, more], index) =>
      assessment(name, grades[index]!, { weight, ...more }),
    ),
    continuous: continuous.map(([name, weight]) =>
      assessment(name, 10.5, { weight }),
    ),
  });
}

/** The third term, with the brevet ahead. History has written and oral grades. */
export function brevetYear(names: Names): Profile {
  const { id, rules, papers } = diploma("brevet");
  const term = (name: string, maths: number) => {
    const [written, oral] = [`written ${maths}`, `oral ${maths}`];
    const history = subject(
      names.history,
      [
        assessment(names.test, 8, { groupId: written, date: "2027-04-02" }),
        assessment(names.exam, 9.5, { groupId: written, date: "2027-04-23" }),
        assessment(names.talk, 12, { groupId: oral }),
      ],
      {
        groups: [
          { id: written, name: names.written, weight: 2 },
          { id: oral, name: names.oral, weight: 1 },
        ],
      },
    );
    return period(name, [
      subject(names.maths, [assessment(names.test, maths)]),
      history,
      subject(names.physics, [assessment(names.test, 13)]),
      subject(names.spanish, [assessment(names.test, 15.5)]),
      subject(names.english, [assessment(names.test, 12)]),
    ]);
  };
  return year(
    names.schoolYear,
    [term(names.term, 7), term(names.lastTerm, 9), term(names.thirdTerm, 11)],
    {
      type: "secondary",
      diploma: id,
      rules: { ...rules, examModeEnabled: true },
      papers: papers.map(([name, weight]) =>
        assessment(name, null, { weight }),
      ),
    },
  );
}

/** No term, and one paper left. So far the papers miss their floor. */
export function pauYear(names: Names): Profile {
  const { id, rules } = diploma("pau");
  const outOfTen = (name: string, grade: number | null) =>
    assessment(name, grade, { maxScore: 10 });
  return year(names.year, [], {
    ...inSystem("secondary", "spain", { ...rules, examModeEnabled: true }),
    diploma: id,
    papers: [outOfTen(names.history, 3), outOfTen(names.spanish, null)],
    continuous: [outOfTen(names.maths, 8)],
  });
}
