// Seeded years for the benchmarks and the tests.
import { DEFAULT_RULES } from "@/constants/defaults";
import {
  NOTHING_HELD,
  blankResit,
  holdersIn,
  inOrder,
  putSitting,
} from "@/gradebook";
import type {
  Sitting,
  Period,
  Profile,
  Subject,
  Unit,
} from "@/types/gradebook";

/** How many of each a parent holds. */
export type Shape = [
  periods: number,
  units: number,
  subjects: number,
  assessments: number,
];

export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

const MAXIMA = [20, 20, 20, 20, 10, 15, 25, 30, 40, 50, 60, 100];
const WEIGHTS = [1, 1, 2, 3, 4, 0.5, 1.5, 2.5, 25, 33.3];
const COEFFICIENTS = [1, 1.5, 2, 3, 4, 5];
const CREDITS = [2, 3, 4.5, 6, 9];
const STEPS_A_POINT = [1, 2, 4, 10];

/**
 * A university year with a floor, where one assessment in five is ungraded and
 * one in ten has an imagined grade. With `decimals`, every maximum and weight is
 * random, with that many.
 */
export function makeYear(shape: Shape, seed: number, decimals = 0): Profile {
  const random = seededRandom(seed);
  const pick = (values: number[]) =>
    values[Math.floor(random() * values.length)]!;
  const number = (values: number[], limit: number) =>
    decimals > 0
      ? Math.ceil(random() * limit * 10 ** decimals) / 10 ** decimals
      : pick(values);
  let lastId = 0;

  function several<Item>(
    count: number,
    label: string,
    make: (named: { id: string; name: string }) => Item,
  ): Item[] {
    return Array.from({ length: count }, (_, index) =>
      make({
        id: String(++lastId).padStart(10, "0"),
        name: `${label} ${index + 1}`,
      }),
    );
  }

  function assessment(named: { id: string; name: string }): Sitting {
    const maxScore = number(MAXIMA, 10_000);
    const steps = pick(STEPS_A_POINT);
    const grade = () =>
      Math.floor((0.25 + 0.75 * random()) * maxScore * steps) / steps;
    return {
      ...named,
      weight: number(WEIGHTS, 100),
      maxScore,
      realGrade: random() < 0.2 ? null : grade(),
      imaginedGrade: random() < 0.1 ? grade() : null,
      date: "2027-01-06",
    };
  }

  const [periods, units, subjects, assessments] = shape;
  const subject = (named: { id: string; name: string }): Subject => ({
    kind: "subject",
    ...named,
    weight: number(COEFFICIENTS, 100),
    weightMode: "coef",
    assessments: several(assessments, "Assessment", assessment),
  });
  const unit = (named: { id: string; name: string }): Unit => ({
    kind: "unit",
    ...named,
    weight: number(CREDITS, 100),
    passThreshold: null,
    ...NOTHING_HELD,
    children: several(subjects, "Subject", subject),
  });
  return {
    kind: "year",
    id: `year${seed}`,
    name: "Year",
    type: "university",
    system: "twenty",
    scale: 20,
    createdAt: "2027-01-06T00:00:00.000Z",
    rules: { ...DEFAULT_RULES, floorGrade: 6 },
    children: several<Period<Unit>>(periods, "Semester", (named) => ({
      kind: "period",
      ...named,
      weight: 1,
      children: several(units, "Unit", unit),
    })),
    papers: { kind: "papers", id: "papers", ...NOTHING_HELD },
    continuous: { kind: "continuous", id: "continuous", ...NOTHING_HELD },
  };
}

/** A pupil's year with the same kind of grades. In each subject, one assessment in three is oral and the rest are written. */
export function makeYearWithGroups(
  [terms, subjects, assessments]: [
    terms: number,
    subjects: number,
    assessments: number,
  ],
  seed: number,
): Profile {
  const year = makeYear([terms, 1, subjects, assessments], seed);
  function inGroups(subject: Subject): Subject {
    const written = { id: `${subject.id}w`, name: "Written", weight: 2 };
    const oral = { id: `${subject.id}s`, name: "Oral", weight: 1 };
    return {
      ...subject,
      groups: [written, oral],
      assessments: subject.assessments.map((each, index) => ({
        ...each,
        groupId: (index % 3 === 1 ? oral : written).id,
      })),
    };
  }
  return {
    ...year,
    type: "secondary",
    rules: { ...year.rules, usualPeriods: terms },
    children: year.children.map((period, index) => ({
      ...period,
      name: `Term ${index + 1}`,
      children: holdersIn(period)
        .filter((holder) => holder.kind === "subject")
        .map(inGroups),
    })),
  };
}

/** The same year with `count` resits still to sit, in as many subjects: of an assessment and of the whole subject in turn. */
export function withResits(
  year: Profile,
  count: number,
  seed: number,
): Profile {
  const random = seededRandom(seed);
  const edits = holdersIn(year)
    .filter(({ kind }) => kind === "subject")
    .map((subject) => ({ subject, order: random() }))
    .sort((a, b) => a.order - b.order)
    .slice(0, count)
    .map(({ subject }, index) => {
      const first = index % 2 === 0 ? subject.assessments[0]! : subject;
      return putSitting(blankResit(`${first.id}r`, subject, first, year));
    });
  return inOrder(...edits)(year);
}
