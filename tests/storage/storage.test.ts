import { SYSTEMS } from "@/constants/systems";
import {
  Refusal,
  activeProfile,
  addProfile,
  changeSettings,
  clearImagined,
  createProfile,
  descendants,
  emptyProfile,
  gradingOf,
  inProfile,
  removeProfile,
  rename,
  sittingsIn,
  switchProfile,
} from "@/gradebook";
import { unnamed } from "../../scripts/years/builders";
import {
  ENGLISH_NAMES,
  schoolYear,
  universityYear,
} from "../../scripts/years/showcase";
import { mapItems, mapNodes } from "../support/arbitrary-years";
import {
  createDisk,
  memoryStorage,
  storedEntries,
} from "../support/memory-storage";

const [university, school] = [
  universityYear(ENGLISH_NAMES),
  schoolYear(ENGLISH_NAMES),
];
const SETTINGS = "grade-simulation/settings";
const keyOf = ({ id }) => `grade-simulation/profile/${id}`;
const create = createProfile(
  emptyProfile({
    id: "new",
    name: "New",
    type: "secondary",
    createdAt: "2027",
    ...gradingOf(SYSTEMS.secondary[0]),
  }),
);

async function open(disk) {
  const storage = memoryStorage(disk);
  let { problems, unread, ...snapshot } = await storage.load();
  return {
    ...snapshot,
    problems,
    unread,
    storage,
    async apply(edit) {
      const next = edit(snapshot);
      await storage.save(next);
      return (snapshot = next);
    },
  };
}

const diskWith = async (profiles = [university, school]) =>
  createDisk(
    await storedEntries(profiles, { activeProfileId: profiles.at(-1).id }),
  );

/** What the student sees of a snapshot. */
const seen = (snapshot) => ({
  profiles: snapshot.profiles,
  active: activeProfile(snapshot)?.id,
  language: snapshot.settings.language,
});

test("a save writes only the keys that changed", async () => {
  const disk = await diskWith();
  const app = await open(disk);
  await app.apply(inProfile(school.id, rename("Renamed")));
  await app.apply(changeSettings({ showImagined: false }));
  await app.apply(removeProfile(university.id));
  expect(disk.written).toEqual([keyOf(school), SETTINGS, keyOf(university)]);
});

describe.each([
  ["creating a profile", create, 2],
  ["editing a profile", inProfile(school.id, rename("Renamed")), 1],
  ["switching profile", switchProfile(university.id), 1],
  ["deleting the active profile", removeProfile(school.id), 1],
  ["deleting another profile", removeProfile(university.id), 1],
])("killed while %s", (_, edit, writes) => {
  test.each([0, 1, 2])(
    "after %d writes, it reopens on the old state or the new",
    async (survived) => {
      const disk = await diskWith();
      const before = await open(disk);
      Object.assign(disk, { writesBeforeFailure: survived, staysBroken: true });
      await before.apply(edit).catch(() => undefined);
      const after = await open(disk);
      expect(seen(after)).toEqual(
        seen(survived >= writes ? edit(before) : before),
      );
      expect([after.problems, after.unread]).toEqual([[], []]);
    },
  );
});

test("a failed write that lands all the same is put right by the next save", async () => {
  const disk = await diskWith();
  const app = await open(disk);
  Object.assign(disk, { writesBeforeFailure: 1, failedWritesLand: true });
  await expect(app.apply(create)).rejects.toThrow("The write failed");
  const saved = await app.apply(inProfile(school.id, rename("Renamed")));
  expect(seen(await open(disk))).toEqual(seen(saved));
});

describe("a profile that cannot be read", () => {
  const text = JSON.stringify({ version: 4, data: university });
  const SCORE = JSON.stringify(unnamed(9));

  test.each([
    ["cut-off JSON", text.slice(0, 200), "unreadable"],
    ["an empty value", "", "unreadable"],
    ["null", "null", "unreadable"],
    ["another shape", '{"version":1,"data":[]}', "unreadable"],
    [
      "a maximum of 0",
      text.replace('"maxScore":40', '"maxScore":0'),
      "unreadable",
    ],
    [
      "a grade over its maximum",
      text.replace('"realGrade":6.5', '"realGrade":21'),
      "unreadable",
    ],
    [
      "a grade as text",
      text.replace('"realGrade":6.5', '"realGrade":"6"'),
      "unreadable",
    ],
    [
      "a day that does not exist",
      text.replace("2026-11-12", "2026-02-31"),
      "unreadable",
    ],
    [
      "units in a school year",
      text.replace('"university"', '"secondary"'),
      "unreadable",
    ],
    [
      "another profile's id",
      JSON.stringify({ version: 4, data: school }),
      "unreadable",
    ],
    ["a newer format", '{"version":5,"years":[]}', "newer"],
    [
      "version 1 in a shape that cannot be migrated",
      '{"version":1,"data":{"children":[null]}}',
      "unreadable",
    ],
    [
      "a minimum over its maximum",
      text.replace('"realGrade":6.5', '$&,"minimum":21'),
      "unreadable",
    ],
    [
      "maxima of its own where lower is better",
      text
        .replace('"lowerIsBetter":false', '"lowerIsBetter":true')
        .replace('"bands":"twenty"', '"bands":"none"')
        .replace('"system":"twenty"', '"system":"germanyFive"'),
      "unreadable",
    ],
    [
      "a resit over its maximum",
      text.replace(
        '"realGrade":6.5',
        `$&,"resit":${JSON.stringify(unnamed(21))}`,
      ),
      "unreadable",
    ],
    [
      "an overall grade beside assessments",
      text.replace(/"assessments":\[(?={)/, `$&${SCORE},`),
      "unreadable",
    ],
    [
      "a resit on a unit that has subjects",
      text.replace('"kind":"unit"', `$&,"resit":${SCORE}`),
      "unreadable",
    ],
    [
      "a system for pupils",
      text.replace('"system":"twenty"', '"system":"italyTen"'),
      "unreadable",
    ],
  ])(
    "with %s is reported, and outlives every save",
    async (_, value, cause) => {
      const disk = await diskWith();
      disk.values.set(keyOf(university), value);
      const app = await open(disk);
      expect(app).toMatchObject({
        profiles: [school],
        problems: [],
        unread: [{ id: university.id, cause }],
      });
      await expect(app.apply(addProfile(university))).rejects.toThrow(
        "That id is in use",
      );
      await app.apply(create);
      await app.apply(removeProfile(school.id));
      await app.apply(removeProfile("new"));
      expect(disk.values.get(keyOf(university))).toBe(value);
    },
  );

  test("is back, and active, at the next launch if its read failed once", async () => {
    const disk = await diskWith();
    disk.unreadable.add(keyOf(school));
    const app = await open(disk);
    expect(app).toMatchObject({
      profiles: [university],
      unread: [{ id: school.id, name: null, cause: "unreadable" }],
    });
    await expect(
      app.apply(addProfile({ ...school, name: "Other" })),
    ).rejects.toThrow("The read failed");
    await app.apply(changeSettings({ language: "de" }));
    disk.unreadable.clear();
    expect(seen(await open(disk))).toEqual({
      profiles: [university, school],
      active: school.id,
      language: "de",
    });
  });

  test("is safe when the keys cannot even be listed", async () => {
    const disk = await diskWith();
    const app = await open({
      ...disk,
      getAllKeys: () => Promise.reject(new Error("No")),
    });
    expect(app).toMatchObject({
      profiles: [],
      problems: ["profilesUnlisted"],
    });
    await expect(app.apply(addProfile(school))).rejects.toThrow(
      "That id is in use",
    );
    await app.apply(create);
    expect((await open(disk)).profiles).toHaveLength(3);
  });

  const storedAs = (name) =>
    JSON.stringify({ version: 5, data: { ...university, name } });

  test.each([
    ["cut off after it", text.slice(0, 90), university.name],
    ["cut off inside it", text.slice(0, text.indexOf("year 2")), null],
    [
      "lost, though a semester has one",
      text.replace(`"name":"${university.name}",`, ""),
      null,
    ],
    ["full of escapes", storedAs('L2 "bis" \\ 🎓'), 'L2 "bis" \\ 🎓'],
    ["the name of a field", storedAs("children"), "children"],
    ["too long", storedAs("😀".repeat(99)), "😀".repeat(60)],
    ["invisible", storedAs(" \u200b"), null],
  ])("is named where that can be read: %s", async (_, value, name) => {
    const { unread } = await open(createDisk([[keyOf(university), value]]));
    expect(unread.map((profile) => profile.name)).toEqual([name]);
  });

  test("can be saved as it is stored, and deleted", async () => {
    const disk = await diskWith();
    disk.values.set(keyOf(university), text.slice(0, 200));
    const { storage } = await open(disk);
    expect(await storage.textOfUnread(university.id)).toBe(text.slice(0, 200));
    await storage.removeUnread(university.id);
    expect(await open(disk)).toMatchObject({ profiles: [school], unread: [] });
  });
});

test("ids that repeat under different parents no longer change together", async () => {
  const itemsIn = (each) => sittingsIn(each).map(({ sitting }) => sitting);
  const sameId = (item) => ({ ...item, id: "same", imaginedGrade: 5 });
  const repeating = mapNodes(mapItems(school, sameId), (node) =>
    node.kind === "subject" ? { ...node, id: "same" } : node,
  );
  const disk = createDisk([
    [keyOf(school), JSON.stringify({ version: 4, data: repeating })],
  ]);
  const app = await open(disk);
  const [profile] = app.profiles;
  const ids = [...descendants(profile), ...itemsIn(profile)].map(
    ({ id }) => id,
  );
  expect(new Set(ids).size).toBe(ids.length);
  expect((await open(disk)).profiles).toEqual([profile]);

  const saved = await app.apply(
    inProfile(school.id, clearImagined(itemsIn(profile)[1].id)),
  );
  expect(itemsIn(saved.profiles[0]).map((item) => item.imaginedGrade)).toEqual([
    5,
    null,
    5,
    5,
    5,
  ]);
  expect((await open(disk)).profiles).toEqual(saved.profiles);
});

test.each([
  [
    "a browser's quota",
    new DOMException("Setting the value failed.", "QuotaExceededError"),
    "storageFull",
  ],
  [
    "Android's database",
    new Error("database or disk is full (code 13 SQLITE_FULL)"),
    "storageFull",
  ],
  ["any other failure", new Error("Failed to write value."), undefined],
])("a full store is told apart: %s", async (_, error, reason) => {
  const disk = await diskWith();
  const app = await open({ ...disk, setItem: () => Promise.reject(error) });
  const failure = await app
    .apply(inProfile(school.id, rename("Renamed")))
    .catch((thrown) => thrown);
  expect([
    failure instanceof Refusal || failure === error,
    failure.reason,
  ]).toEqual([true, reason]);
  await app.apply(removeProfile(university.id));
  expect((await open(disk)).profiles).toEqual([school]);
});

describe("settings", () => {
  test.each([
    ["missing", (disk) => disk.values.delete(SETTINGS), []],
    [
      "cut off",
      (disk) => disk.values.set(SETTINGS, '{"vers'),
      ["settingsUnreadable"],
    ],
    [
      "of another shape",
      (disk) =>
        disk.values.set(SETTINGS, '{"version":1,"data":{"language":"xx"}}'),
      ["settingsUnreadable"],
    ],
    [
      "unreadable",
      (disk) => disk.unreadable.add(SETTINGS),
      ["settingsUnreadable"],
    ],
  ])(
    "that are %s go back to their defaults, and lose no profile",
    async (_, spoil, problems) => {
      const disk = await diskWith();
      spoil(disk);
      const app = await open(disk);
      expect(seen(app)).toEqual({
        profiles: [university, school],
        active: university.id,
        language: "en",
      });
      expect(app.problems).toEqual(problems);

      await app.apply(inProfile(school.id, rename("Renamed")));
      disk.unreadable.clear();
      expect((await open(disk)).problems).toEqual([]);
    },
  );

  test("in a newer format are left alone", async () => {
    const disk = await diskWith();
    disk.values.set(SETTINGS, '{"version":3}');
    const app = await open(disk);
    expect(app.problems).toEqual(["settingsNewer"]);
    await app.apply(create);
    expect(disk.values.get(SETTINGS)).toBe('{"version":3}');
  });
});
