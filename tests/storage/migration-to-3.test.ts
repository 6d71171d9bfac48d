import { evaluate } from "@/engine";
import { changedRules, presetRules } from "@/gradebook";
import { backupOfTexts, readBackup } from "@/services/backup";
import { profileFormat } from "@/services/stored-format";
import { describeEvaluation } from "../../scripts/cases/case-form";
import { nodeNamed, resultOf } from "../gradebook/profiles";
import { readLines } from "../support/fixtures";

// Version 1.1.0 made these profiles with its own edits, and worked out their `results`. They never change.
const LINES = readLines("released-1.1.0.jsonl");
const released = (name) =>
  LINES.find(({ stored }) => stored.data.name === name).stored;
const migrated = (name) => profileFormat.open(released(name));

test.each(LINES.map((line) => [line.stored.data.name, line]))(
  "%s opens and restores, and under its old rules has every average and status that it had",
  (_, { stored, results }) => {
    const profile = profileFormat.open(stored);
    expect(readBackup(backupOfTexts([JSON.stringify(stored)]))).toEqual({
      profiles: [profile],
      leftOut: [],
    });
    const grades = (data) =>
      JSON.stringify(data)
        .match(/"(real|imagined)Grade":[\d.]+/g)
        ?.sort();
    expect(grades(profile)).toEqual(grades(stored));

    const rules = {
      ...profile.rules,
      allowedFails: null,
      ...stored.data.rules,
    };
    const now = describeEvaluation(
      evaluate({ ...profile, rules }, true),
    ).results;
    expect(results).toMatchObject(
      Object.fromEntries(
        Object.entries(now).map(([id, { average, status }]) => [
          id,
          [average, status],
        ]),
      ),
    );
  },
);

test.each([
  ...["twenty", "spain", "italyThirty", "germanyFive", "hundred"].map((id) => [
    `university ${id}`,
    id,
    undefined,
  ]),
  ...[
    "twenty",
    "spain",
    "italyTen",
    "germanySix",
    "germanyPoints",
    "hundred",
  ].map((id) => [`secondary ${id}`, id, undefined]),
  ["bacGeneral", "twenty", "bacGeneral"],
  ["brevet", "twenty", "brevet"],
  ["bacMorocco", "twenty", "bacMorocco"],
  ["bacMorocco, renamed", "twenty", "bacMorocco"],
  ["pau", "spain", "pau"],
  ["pau, renamed", "spain", "pau"],
])(
  "%s is recognised, and takes today's rules of its preset",
  (name, system, diploma) => {
    const profile = migrated(name);
    expect([profile.system, profile.diploma]).toEqual([system, diploma]);
    expect(profile.rules).toEqual({
      ...presetRules(profile),
      examModeEnabled: diploma !== undefined,
    });
  },
);

test.each([
  ["germanySix, pass at 3.5", "germanySix", undefined, []],
  ["spain, subjects offset", "spain", undefined, []],
  ["spain, out of 100", "spain", undefined, []],
  ["brevet, pass at 12", "twenty", "brevet", []],
  ["her own French papers", "twenty", undefined, []],
  ["pau, emptied", "spain", undefined, ["allowedFails"]],
  [
    "germanySix, with a target",
    "germanySix",
    undefined,
    ["allowedFails", "compensateInUnit", "floorGrade", "passThreshold"],
  ],
])("%s keeps the rules that were typed", (name, system, diploma, changed) => {
  const profile = migrated(name);
  const before = {
    ...migrated("secondary twenty").rules,
    ...released(name).data.rules,
  };
  expect([profile.system, profile.diploma]).toEqual([system, diploma]);
  expect(changedRules(before, profile.rules).sort()).toEqual(changed);
});

test("a German pupil with 5, 5, 5, 4, 1, 2, 2 in both halves no longer passes", () => {
  const { stored, results } = LINES.find(
    (line) => line.stored.data.name === "German pupil",
  );
  expect(results[stored.data.id]).toEqual(["3.43", "passed"]);
  expect(resultOf(migrated("German pupil"))).toEqual(["3.43", "failed"]);
});

describe("the stand-in for an overall grade", () => {
  const profile = migrated("stand-ins");
  const alone = (realGrade, fields) => [
    { name: "", maxScore: 20, realGrade, imaginedGrade: null, ...fields },
  ];

  test.each([
    ["Alone", alone(11.25)],
    ["Under the floor", alone(5)],
    ["Imagined", alone(9, { maxScore: 50, imaginedGrade: 35 })],
  ])(
    "becomes that of the unit %s, which loses the subject that the student never made",
    (name, assessments) => {
      expect(nodeNamed(profile, name)).toMatchObject({
        kind: "unit",
        assessments,
        children: [],
      });
    },
  );

  test.each([
    ["Reweighed", [{ weight: 3, assessments: alone(12) }]],
    ["Joined", [{ assessments: alone(13) }, { assessments: alone(7) }]],
  ])(
    "becomes that of a subject in %s, where the student has worked on the subjects",
    (name, children) => {
      expect(nodeNamed(profile, name)).toMatchObject({ children });
      expect(nodeNamed(profile, name).assessments).toEqual([]);
    },
  );

  test.each([
    "Beside others",
    "Dated",
    "With a minimum",
    "One percent",
    "Her own",
  ])("stays an assessment in %s", (name) => {
    const { assessments } = nodeNamed(profile, name);
    const before = nodeNamed(released("stand-ins").data, name).assessments;
    expect(assessments).toEqual(
      before.map((item) => ({
        ...item,
        date: item.date ?? undefined,
        minimum: item.minimum ?? undefined,
      })),
    );
  });

  test("that a copy left blank leaves nothing behind", () => {
    const [law] = nodeNamed(migrated("copied stand-in"), "S2").children;
    expect([law.assessments, law.children]).toEqual([[], []]);
  });
});
