// A believable January for the screenshots and for the walk through every screen.
import { SYSTEMS } from "@/constants/systems";
import type { Profile } from "@/types/gradebook";
import { assessment, paper, period, subject, unit, year } from "./builders";

export const ENGLISH_NAMES = {
  year: "Biology, year 2",
  schoolYear: "Final year",
  first: "Semester 1",
  second: "Semester 2",
  term: "Term 1",
  sciences: "Sciences",
  languages: "Languages",
  maths: "Maths",
  physics: "Physics",
  chemistry: "Chemistry",
  spanish: "Spanish",
  test: "Midterm",
  lab: "Lab report",
  exam: "Final exam",
};

export type Names = typeof ENGLISH_NAMES;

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

export function schoolYear(names: Names): Profile {
  const term = period(names.term, [
    subject(names.maths, [assessment(names.test, 13.5)]),
    subject(names.spanish, [assessment(names.test, 12)]),
  ]);
  return year(names.schoolYear, [term], {
    type: "secondary",
    rules: { examModeEnabled: true },
    papers: [
      paper(names.maths, null, { weight: 16, imaginedGrade: 15 }),
      paper(names.physics, 13, { weight: 10 }),
      paper(names.spanish, null, { weight: 8, maxScore: 50 }),
    ],
  });
}

/** From 1, the best, to 5. */
export function germanYear(names: Names): Profile {
  const { scale, rules } = SYSTEMS.university.find(
    ({ id }) => id === "germanyFive",
  )!;
  const maxScore = scale;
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
    { system: "germanyFive", scale, rules },
  );
}
