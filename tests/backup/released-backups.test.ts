import { readFileSync } from "node:fs";
import { averageFigure, evaluate, examOf } from "@/engine";
import { readBackup } from "@/services/backup";
import stored from "../fixtures/stored-v1.json";
import { typedIn } from "../storage/older-formats";

function yearAverage(profile, showImagined) {
  const { year, scale } = evaluate(profile, showImagined);
  return averageFigure(year.tally.average, scale);
}

function examAverage(profile) {
  const evaluation = evaluate(profile, true);
  return averageFigure(examOf(evaluation).tally.average, evaluation.scale);
}

// The fixture is what the first release with backups wrote. It never changes: every later release must open it.
describe("a version 1 backup", () => {
  const text = readFileSync("tests/fixtures/backup-v1.json", "utf8");
  const { profiles, leftOut } = readBackup(text);
  const [university, school, lowerIsBetter] = profiles;

  test("opens whole", () => {
    expect(leftOut).toEqual([]);
    expect(profiles).toMatchObject(
      JSON.parse(text).profiles.map(({ data }) => typedIn(data)),
    );
    expect(profiles.map(({ system }) => system)).toEqual([
      "twenty",
      "hundred",
      "germanySix",
    ]);
    expect(profiles.map(({ name }) => name)).toEqual([
      "ليسانس 2 🎓",
      "高三",
      "Klasse 10 (Köln)",
    ]);
  });

  test("gives the same results", () => {
    // Units of 11.3, 14 and 16, weighing 3, 3 and 1. The first is 12.3 with its imagined grade.
    expect(yearAverage(university, false)).toBe("13.13");
    expect(yearAverage(university, true)).toBe("13.56");
    // (2 × 90 + 2 × 80 + 6 × 80 + 2 × 60) / 12
    expect(examAverage(school)).toBe("78.33");
    // (2 × 2.3 + 1.7) / 3
    expect(yearAverage(lowerIsBetter, true)).toBe("2.10");
  });
});

test("profiles of format 1 inside a backup are migrated, with the same averages", () => {
  const [, ...old] = Object.values(stored);
  const { profiles, leftOut } = readBackup(
    JSON.stringify({
      format: "grade-simulation-backup",
      version: 1,
      profiles: old,
    }),
  );
  expect(leftOut).toEqual([]);
  expect(profiles).toMatchObject(old.map(({ data }) => typedIn(data)));
  expect(profiles[0]).toMatchObject({
    continuous: { assessments: [] },
    rules: { target: null },
  });
  expect(yearAverage(profiles[0], true)).toBe("11.95");
  expect(examAverage(profiles[1])).toBe("13.64");
});
