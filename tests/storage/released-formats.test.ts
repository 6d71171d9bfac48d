import { evaluate } from "@/engine";
import { activeProfile, changeSettings, inProfile, rename } from "@/gradebook";
import { describeEvaluation } from "../../scripts/cases/case-form";
import version1 from "../fixtures/stored-v1.json";
import version2 from "../fixtures/stored-v2.json";
import version3 from "../fixtures/stored-v3.json";
import version4 from "../fixtures/stored-v4.json";
import { withRules } from "../support/arbitrary-years";
import {
  createDisk,
  memoryStorage,
  storedEntries,
} from "../support/memory-storage";
import { typedIn } from "./older-formats";

// Each fixture is what that version wrote. It never changes: every later release must open it.
const diskOf = (stored) =>
  createDisk(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  );
const dataIn = (stored) => Object.values(stored).map(({ data }) => data);
const answers = ({ profiles }) =>
  profiles.map((profile) => describeEvaluation(evaluate(profile, true)));

/** Every field that it had, but for a minimum, a date or a coefficient that is unset, and the new rules off. */
function fromVersion2(profile, system, fields = {}) {
  const kept = JSON.parse(JSON.stringify(profile), (key, value) => {
    if (value === null && ["minimum", "coefficient", "date"].includes(key))
      return undefined;
    if (key === "papers" || key === "continuous")
      return { kind: key, id: key, weightMode: "coef", assessments: value };
    return value?.kind === "unit"
      ? { ...value, weightMode: "coef", assessments: [] }
      : value;
  });
  return withRules(
    { ...kept, system, ...fields },
    {
      resitFrom: null,
      resitKeepsLatest: false,
      resitCapped: false,
      allowedFails: null,
      resitUpTo: null,
      creditsToMoveUp: null,
      continuousByYearly: false,
    },
  );
}

/** The same, with all that version 2 added switched off too. */
function fromVersion1(profile, usualPeriods) {
  return withRules(fromVersion2({ ...profile, continuous: [] }, "twenty"), {
    target: null,
    finalFloor: null,
    lowerIsBetter: false,
    bands: "twenty",
    usualPeriods,
    weighByUnits: false,
    sharesByCoefficient: false,
  });
}

test("what version 1 stored opens whole, and opening it writes nothing", async () => {
  const disk = diskOf(version1);
  const snapshot = await memoryStorage(disk).load();
  const [settings, university, school] = dataIn(version1);

  expect(snapshot).toEqual({
    settings: { ...settings, reportedUnread: [] },
    profiles: [fromVersion1(university, 2), fromVersion1(school, 3)],
    problems: [],
    unread: [],
  });
  expect(disk.written).toEqual([]);
  expect(activeProfile(snapshot).type).toBe("secondary");
  const [first, second] = answers(snapshot);
  expect(first.results[university.id].average).toBe("11.95");
  expect(second.exam.overall).toBe("13.64");
});

test("what version 2 stored opens whole", async () => {
  const snapshot = await memoryStorage(diskOf(version2)).load();
  const [settings, university, school] = dataIn(version2);

  expect(snapshot).toEqual({
    settings,
    profiles: [
      fromVersion2(university, "germanyFive"),
      fromVersion2(school, "spain", { diploma: "pau" }),
    ],
    problems: [],
    unread: [],
  });
  const [first, second] = answers(snapshot);
  // (2 × 2.4 + 1 × 3 + 5 × 1.3) / 8, by the units' coefficients or else their credits.
  expect(first.results[university.id]).toMatchObject({
    average: "1.79",
    status: "passed",
  });
  expect(first.credits[university.id]).toEqual(["20.00", "20.00"]);
  // (6 × 8 + 2 × 3.5) / 8, with the papers under their floor of 4.
  expect(second.exam).toMatchObject({
    overall: "6.88",
    status: "blockedByFloor",
  });
});

test("what version 3 stored opens whole", async () => {
  const snapshot = await memoryStorage(diskOf(version3)).load();
  const [settings, ...profiles] = dataIn(version3);
  expect(snapshot).toMatchObject({
    settings,
    profiles: profiles.map(typedIn),
    problems: [],
    unread: [],
  });

  const [algerian, bac, spanish, italian] = answers(snapshot);
  // A resit of 14 capped at 10, and one of 7 that replaces an 8: (2 × 8.5 + 17.5 + 9) / 4.
  expect(algerian.results[profiles[0].id].average).toBe("10.88");
  // (8 × 13 + 8 × 10 + 4 × 14) / 20
  expect(bac.exam.overall).toBe("12.00");
  expect(spanish.results[profiles[2].id].status).toBe("passedByCompensation");
  expect(italian.results[profiles[3].id].status).toBe("failed");
});

test("what version 4 stored opens whole, and is written back the same", async () => {
  const snapshot = await memoryStorage(diskOf(version4)).load();
  const [settings, ...profiles] = dataIn(version4);
  expect(snapshot).toEqual({ settings, profiles, problems: [], unread: [] });
  const rewritten = await storedEntries(snapshot.profiles, settings);
  expect(
    Object.fromEntries(rewritten.map(([key, text]) => [key, JSON.parse(text)])),
  ).toEqual(version4);

  const [algerian, brevet] = answers(snapshot);
  // (2 × 9 + 11.6 + 9) / 4, and the credits of a validated subject, a passed unit and a validated one.
  expect(algerian.results[profiles[0].id].average).toBe("9.65");
  expect(algerian.credits[profiles[0].id]).toEqual(["12.00", "18.00"]);
  // 40 % of a resit's 11 with the option's 3 points, and 60 % of 9.
  expect(brevet.exam.overall).toBe("11.00");
});

test("settings and each profile move to the new version on their own", async () => {
  const disk = diskOf(version1);
  const versions = () =>
    [...disk.values.values()].map((text) => JSON.parse(text).version);
  const storage = memoryStorage(disk);
  const loaded = await storage.load();

  const renamed = inProfile(loaded.profiles[1].id, rename("Renamed"))(loaded);
  await storage.save(renamed);
  expect(versions()).toEqual([1, 1, 4]);
  expect(await memoryStorage(disk).load()).toEqual(renamed);

  const inGerman = changeSettings({ language: "de" })(renamed);
  await storage.save(inGerman);
  expect(versions()).toEqual([2, 1, 4]);
  expect(await memoryStorage(disk).load()).toEqual(inGerman);
});

test("a new step for profiles leaves the version of the settings alone", () => {
  jest.isolateModules(() => {
    jest
      .requireActual("@/services/migrations")
      .PROFILE_MIGRATIONS.push((data) => ({ ...data, name: "Migrated" }));
    const { profileFormat, settingsFormat } = jest.requireActual(
      "@/services/stored-format",
    );
    const [settings, profile] = Object.values(version1);
    const rewritten = (format, stored) =>
      JSON.parse(format.encode(format.open(stored)));
    expect(rewritten(profileFormat, profile)).toMatchObject({
      version: 5,
      data: { name: "Migrated", continuous: { assessments: [] } },
    });
    expect(rewritten(settingsFormat, settings).version).toBe(2);
  });
});
