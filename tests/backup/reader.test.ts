import { readFileSync } from "node:fs";
import { MAX_BACKUP_BYTES, MAX_BACKUP_PROFILES } from "@/constants/limits";
import { backupOf, isRestorable, readBackup } from "@/services/backup";
import { profileFormat } from "@/services/stored-format";
import { year } from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import version4 from "../fixtures/stored-v4.json";
import { mapAssessments } from "../support/arbitrary-years";

const TEXT = readFileSync("tests/fixtures/backup-v1.json", "utf8");
const FILE = JSON.parse(TEXT);
const whole = readBackup(TEXT);

const changed = (fields) => JSON.stringify({ ...FILE, ...fields });
const holding = (profiles) =>
  changed({ profiles: "HERE" }).replace('"HERE"', `[${profiles}]`);

afterEach(() => jest.restoreAllMocks());

test("what is written is plain ASCII, and reads back the same", () => {
  const text = backupOf(whole.profiles);
  expect(text).toMatch(/^[\n -~]+$/);
  expect(readBackup(text)).toEqual(whole);
});

describe("makes no difference:", () => {
  const indented = JSON.stringify(FILE, null, 2);
  const reversed = (_, value) =>
    value && typeof value === "object" && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;

  test.each([
    ["a byte order mark", `\uFEFF${TEXT}`],
    ["Windows line ends", indented.replaceAll("\n", "\r\n")],
    ["old Mac line ends", indented.replaceAll("\n", "\r")],
    ["tabs", JSON.stringify(FILE, null, "\t")],
    ["one line, with its names unescaped", JSON.stringify(FILE)],
    ["blank lines around it", `\n\n${TEXT}\n\n`],
    ["keys in another order", JSON.stringify(FILE, reversed)],
    [
      "numbers with a decimal point",
      TEXT.replace(/(?<=":)\d+(?=[,}])/g, "$&.0"),
    ],
  ])("%s", (_, text) => expect(readBackup(text)).toEqual(whole));
});

test.each([
  ["nothing", "", "empty"],
  ["a byte order mark alone", "\uFEFF\r\n", "empty"],
  ["no profile", changed({ profiles: [] }), "empty"],
  ["a spreadsheet", "Subject;Grade\nMaths;12", "notABackup"],
  ["null", "null", "notABackup"],
  ["a list", JSON.stringify(FILE.profiles), "notABackup"],
  ["another app's backup", changed({ format: "notes" }), "notABackup"],
  ["two backups in one file", TEXT + TEXT, "cutOff"],
  ["a newer backup", changed({ version: 2, profiles: {} }), "newer"],
  ["only a newer profile", holding('{"version":99}'), "newer"],
  ["a damaged version", changed({ version: "1" }), "unreadable"],
  ["a version that never was", changed({ version: 0 }), "unreadable"],
  ["no list of profiles", changed({ profiles: null }), "unreadable"],
  ["only damaged profiles", holding("null,3,{}"), "unreadable"],
])("%s is refused", (_, text, fault) => expect(readBackup(text)).toBe(fault));

test("a file cut anywhere after its first field is called cut off", () => {
  const faults = new Set();
  for (let end = TEXT.indexOf(","); end < TEXT.trimEnd().length; end++) {
    faults.add(readBackup(TEXT.slice(0, end)));
  }
  expect([...faults]).toEqual(["cutOff"]);
});

test.each([
  ['"realGrade":8', '"realGrade":"8"'],
  ['"realGrade":8', '"realGrade":21'],
  ['"realGrade":8', '"realGrade":-8'],
  ['"realGrade":8', '"realGrade":13.100000000000001'],
  ['"realGrade":8,', ""],
  ['"2026-11-12"', '"12/11/2026"'],
  ['"type":"university"', '"type":"secondary"'],
])(
  "a profile with %s changed to %s is left out, and the others open",
  (from, to) => {
    expect(readBackup(TEXT.replace(from, to))).toEqual({
      profiles: whole.profiles.slice(1),
      leftOut: ["unreadable"],
    });
  },
);

describe("a file in the present format", () => {
  const profiles = Object.values(version4)
    .slice(1)
    .map(({ data }) => data);
  const text = backupOf(profiles);

  test("loses unknown keys at every depth, and nothing else", () => {
    const padded = text.replace(
      /{/g,
      '{"note":{"x":[1]},"__proto__":{"excluded":true},',
    );
    expect(readBackup(padded)).toEqual({ profiles, leftOut: [] });
    expect(readBackup(TEXT.replace(/{/g, '{"note":1,'))).toStrictEqual(whole);
  });

  test("leaves out a profile with a group that has no name", () => {
    expect(
      readBackup(text.replace('"name":"Oraux"', '"name":" "')).leftOut,
    ).toEqual(["unreadable"]);
  });

  test.each([
    ['"passThreshold":10', '"passThreshold":21'],
    ['"floorGrade":null', '"floorGrade":11'],
    ['"target":null', '"target":9'],
    ['"finalFloor":null', '"finalFloor":21'],
    ['"resitFrom":null', '"resitFrom":21'],
    ['"allowedFails":null,"resitUpTo":null', '"allowedFails":1,"resitUpTo":3'],
    ['"usualPeriods":2', '"usualPeriods":2.5'],
    ['"passThreshold":12', '"passThreshold":21'],
    ['"credits":4', '"credits":0'],
    ['"name":"Analyse"', '"name":" "'],
    ['"name":"TD"', '"name":""'],
  ])(
    "leaves out a profile with %s changed to %s, which no form would take",
    (from, to) => {
      expect(readBackup(text.replace(from, to))).toEqual({
        profiles: profiles.slice(1),
        leftOut: ["unreadable"],
      });
    },
  );
});

describe("the app writes no backup that it would refuse:", () => {
  test("none of too many profiles", () => {
    const many = Array(MAX_BACKUP_PROFILES).fill(year("Y", []));
    expect(readBackup(backupOf(many)).profiles).toHaveLength(many.length);
    expect(backupOf([...many, many[0]])).toBeNull();
  });

  test("none that is too long once its names are escaped", () => {
    const large = mapAssessments(makeYear([2, 10, 5, 40], 1), (item) => ({
      ...item,
      name: "考".repeat(60),
    }));
    const most = Math.floor(MAX_BACKUP_BYTES / backupOf([large]).length);
    expect(backupOf(Array(most).fill(large)).length).toBeLessThanOrEqual(
      MAX_BACKUP_BYTES,
    );
    expect(backupOf(Array(most + 1).fill(large))).toBeNull();
  });

  test("and it can tell which profiles to leave out", () => {
    const rules = [{}, { floorGrade: 11 }];
    expect(
      rules.map((each) => isRestorable(year("Y", [], { rules: each }))),
    ).toEqual([true, false]);
  });
});

describe("a hostile file", () => {
  const tiny = profileFormat.encode(year("Y", []));
  const DEPTH = 100_000;

  test("of thousands of profiles is refused before one is opened", () => {
    const open = jest.spyOn(profileFormat, "open");
    expect(readBackup(holding(Array(5000).fill(tiny)))).toBe("tooLarge");
    expect(readBackup(holding(Array(MAX_BACKUP_PROFILES + 1).fill(tiny)))).toBe(
      "tooLarge",
    );
    expect(open).not.toHaveBeenCalled();
    expect(
      readBackup(holding(Array(MAX_BACKUP_PROFILES).fill(tiny))).profiles,
    ).toHaveLength(MAX_BACKUP_PROFILES);
  });

  test("of nested lists is no backup", () => {
    expect(readBackup("[".repeat(DEPTH) + "]".repeat(DEPTH))).toBe(
      "notABackup",
    );
  });

  test.each([1, 2, 3, 4])(
    "of nested nodes in format %i is unreadable",
    (version) => {
      const nested =
        '{"kind":"unit","children":['.repeat(DEPTH) + "]}".repeat(DEPTH);
      expect(
        readBackup(holding(`{"version":${version},"data":${nested}}`)),
      ).toBe("unreadable");
    },
  );
});
