import {
  clearImagined,
  countingOf,
  descendants,
  removeSitting,
  sittingsIn,
} from "@/gradebook";
import { backupOf, backupOfTexts, readBackup } from "@/services/backup";
import { profileFormat } from "@/services/stored-format";
import {
  answersOf,
  gradingOverall,
  neededIn,
  nodeNamed,
  resultOf,
  stripped,
} from "../gradebook/profiles";
import { mapNodes } from "../support/arbitrary-years";
import { readLines } from "../support/fixtures";
import { typedIn } from "./older-formats";

// Version 1.2.0 wrote these profiles, and worked out their `answers`. They never change.
const LINES = readLines("released-1.2.0.jsonl");

function migrated(name, change = (node) => node) {
  const { stored } = LINES.find((line) => line.stored.data.name === name);
  return profileFormat.open({
    ...stored,
    data: stripped(mapNodes(stored.data, change)),
  });
}
const written = (profile) =>
  profileFormat.open(JSON.parse(profileFormat.encode(profile)));
const gradesOf = (profile, name) =>
  nodeNamed(profile, name).assessments.map(({ realGrade }) => realGrade);

test.each(LINES.map((line) => [line.stored.data.name, line]))(
  "%s opens, restores and is written again, with all that was typed and the same results",
  (name, { stored, answers }) => {
    const profile = profileFormat.open(stored);
    // The tests below have what changes on purpose.
    const changed = name === "blanks" ? "assessments" : "validated";
    expect(profile).toMatchObject(typedIn(stripped(stored.data, changed)));
    expect(answersOf(profile)).toMatchObject(answers);
    for (const file of [
      backupOfTexts([JSON.stringify(stored)]),
      backupOf([profile]),
    ])
      expect(readBackup(file)).toEqual({ profiles: [profile], leftOut: [] });
  },
);

test.each([
  ["all terms over", [false, true]],
  ["last term running", [false, true]],
  ["a term to add", [false]],
  ["last term excluded", [true, false]],
  ["last term with nothing that counts", [true, false]],
  ["subjects offset", [false, false]],
])("with %s, whether each term's resit is for the year", (name, expected) => {
  const resits = migrated(name).children.map(
    ({ children }) => children[0].resit,
  );
  expect(resits.map(({ forYear }) => forYear === true)).toEqual(expected);
});

test.each(["Whole", "Single"])(
  "%s: a resit with only an imagined grade changes no real result, and goes with that grade",
  (name) => {
    const profile = migrated("imagined resits");
    expect(resultOf(profile, name, false)).toEqual(["8.00", "failed"]);
    const cleared = clearImagined()(profile);
    expect(sittingsIn(nodeNamed(cleared, name))).toHaveLength(2);
    expect(neededIn(cleared, name)).toBe("12.00");
  },
);

describe("a blank", () => {
  const profile = migrated("blanks");

  test.each([
    ["Under its own", [14, 0], "7.00"],
    ["Under the subject's", [14, 0], "7.00"],
    ["Missing percent", [14, 0], "5.60"],
    ["Only excluded", [14, null, 0], "0.00"],
    ["Nothing", [0], "0.00"],
    ["Bare unit", [0], "0.00"],
    ["Blank overall", [0], "0.00"],
  ])(
    "under a resit to sit has the worst grade written in: %s",
    (name, grades, average) => {
      expect(gradesOf(profile, name)).toEqual(grades);
      expect(resultOf(profile, name, false)).toEqual([average, "failed"]);
    },
  );

  test("has the top of the scale written in where lower is better", () => {
    expect(gradesOf(migrated("lower is better"), "Maths")).toEqual([3.3, 5]);
  });

  test.each(["Sat", "Sat its own", "No resit"])("stays blank: %s", (name) => {
    expect(gradesOf(profile, name).at(-1)).toBeNull();
  });
});

test("a unit stays validated only where that gave its credits", () => {
  const units = migrated("validated").children.flatMap(
    ({ children }) => children,
  );
  expect(units.map(countingOf)).toEqual([
    "validated",
    "counts",
    "validated",
    "validated",
    "counts",
  ]);
  expect(units[1].validated).toBeUndefined();
});

test("the bac's two orals are marked, so that neither is chosen for the resits", () => {
  expect(
    migrated("bac").papers.assessments.flatMap(({ name, isOral }) =>
      isOral ? name : [],
    ),
  ).toEqual(["Français oral", "Grand oral"]);
});

describe("an odd profile that version 1.2.0 opened", () => {
  const withAssessments = (change) =>
    migrated("blanks", (node) =>
      node.assessments
        ? { ...node, assessments: change(node.assessments, node) }
        : node,
    );

  test("with a full list still has its missing percentage written in", () => {
    const profile = withAssessments((items, { name }) =>
      name === "Missing percent"
        ? Array(50).fill({ ...items[0], weight: 1 })
        : items,
    );
    expect(resultOf(written(profile), "Missing percent")).toEqual([
      "7.00",
      "failed",
    ]);
  });

  test.each(["", "\u200b"])(
    "with assessments named %j takes none for an overall grade",
    (name) => {
      const profile = written(
        withAssessments((items) => items.map((item) => ({ ...item, name }))),
      );
      const areUnnamed = (each) =>
        sittingsIn(each).map(({ sitting }) => sitting.name === "");
      expect(areUnnamed(profile)).toEqual(areUnnamed(migrated("blanks")));
    },
  );

  test("with ids that repeat, or that a new sitting would take, gives each thing its own", () => {
    const ids = ["papers", "a", "ao", "ar", "aor"];
    let count = 0;
    const reused = (each) => ({ ...each, id: ids[count++ % ids.length] });
    const profile = migrated("blanks", (node) =>
      reused({ ...node, assessments: node.assessments?.map(reused) }),
    );
    const all = [
      profile,
      profile.papers,
      ...descendants(profile),
      ...sittingsIn(profile).map(({ sitting }) => sitting),
    ];
    expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
    expect(stripped(profile, "id")).toEqual(stripped(migrated("blanks"), "id"));
  });

  test("with units of one id loses no overall grade when another's is deleted", () => {
    const profile = migrated("validated", (node) =>
      node.kind === "unit" ? { ...node, id: "same" } : node,
    );
    const graded = gradingOverall("Excluded", { realGrade: 9 })(profile);
    const [{ id }] = nodeNamed(graded, "Excluded").assessments;
    expect(removeSitting(id)(graded)).toEqual(profile);
  });
});
