import { MAX_PROFILE_BYTES } from "@/constants/limits";
import {
  changeRules,
  clearImagined,
  inProfile,
  putSitting,
  removeSitting,
  rename,
  unusedName,
  withoutResults,
} from "@/gradebook";
import { backupOf, backupOfTexts, readBackup } from "@/services/backup";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import { mapAssessments, nodesOf } from "../support/arbitrary-years";
import { readLines } from "../support/fixtures";
import {
  createDisk,
  memoryStorage,
  storedEntries,
} from "../support/memory-storage";

const RELEASED_LIMIT = 1_500_000;
const ANDROID_LIMIT = 2 * 1024 * 1024;
const LONG = "考".repeat(60);
const keyOf = ({ id }) => `grade-simulation/profile/${id}`;
const named = (shape, name) =>
  mapAssessments(makeYear(shape, 1), (item) => ({ ...item, name }));
const outcome = (saving) =>
  saving.then(
    () => "saved",
    ({ reason }) => reason,
  );

/** A school year whose text in this version has exactly so many bytes. Its terms have no null but those of `more`. */
function filled(head, version, bytes, more = () => ({})) {
  const item = () =>
    assessment(LONG, 8, {
      imaginedGrade: 9,
      minimum: 1,
      date: "2027-01-06",
      ...more(),
    });
  const several = (length, make) => Array.from({ length }, make);
  const children = several(4, () =>
    period(
      "T",
      several(29, () => subject("S", several(50, item))),
    ),
  );
  const stored = { version, data: { ...head, children } };
  let over = Buffer.byteLength(JSON.stringify(stored)) - bytes;
  const items = children
    .flatMap((term) => term.children)
    .flatMap(({ assessments }) => assessments);
  for (const each of items) {
    const left = 180 - Math.min(over, 90);
    each.name = "考".repeat(Math.floor(left / 3)) + "x".repeat(left % 3);
    over -= 180 - left;
  }
  expect(Buffer.byteLength(JSON.stringify(stored))).toBe(bytes);
  return stored;
}

async function opened({ version, data }) {
  const disk = createDisk([[keyOf(data), JSON.stringify({ version, data })]]);
  const storage = memoryStorage(disk);
  const loaded = await storage.load();
  const apply = (edit) =>
    outcome(storage.save(inProfile(data.id, edit)(loaded)));
  return { disk, profile: loaded.profiles[0], apply };
}

/** Restores a file beside the profile that it was made of, so under another name. */
function restore(text) {
  const [profile] = readBackup(text).profiles;
  const name = unusedName(profile.name, [profile]);
  return outcome(storedEntries([{ ...profile, id: "0123456789", name }]));
}

test("5,000 assessments with ordinary names fit", async () => {
  const profile = named([4, 10, 5, 25], "امتحان الأعمال الموجهة رقم 12");
  const disk = createDisk(await storedEntries([profile]));
  expect((await memoryStorage(disk).load()).profiles).toEqual([profile]);
});

test.each([
  ["though it has fewer characters than that", LONG, [4, 10, 5, 33]],
  [
    "though its names look like empty values",
    '":null'.repeat(10),
    [5, 10, 5, 42],
  ],
])("a save past 1.7 MB of UTF-8 is refused, %s", async (_, name, shape) => {
  expect(await outcome(storedEntries([named(shape, name)]))).toBe("size");
});

test("a released profile at the limit is saved after its migration, and restored with or without grades", async () => {
  // It gains both a system and a diploma.
  const { stored } = readLines("released-1.1.0.jsonl").find(
    (line) => line.stored.data.name === "bacGeneral",
  );
  const full = filled(stored.data, 2, RELEASED_LIMIT);
  const { profile, apply } = await opened(full);
  expect(await apply(changeRules({ target: 14.25 }))).toBe("saved");
  const files = [
    backupOfTexts([JSON.stringify(full)]),
    backupOf([profile]),
    backupOf([withoutResults(profile)]),
  ];
  for (const file of files) expect(await restore(file)).toBe("saved");
});

test("a profile of version 1.2.0 at its limit is saved though 2,000 resits each grow", async () => {
  const [{ stored }] = readLines("released-1.2.0.jsonl").filter(
    (line) => line.stored.data.name === "bac",
  );
  let resits = 2_000;
  const full = filled(
    stored.data,
    3,
    RELEASED_LIMIT,
    () => resits-- > 0 && { resit: { realGrade: null, imaginedGrade: 9 } },
  );
  const { profile, apply } = await opened(full);
  expect(await apply(rename("Renamed"))).toBe("saved");
  expect(await restore(backupOf([profile]))).toBe("saved");
});

test("a year of blanks, whose nulls do not count, is refused before it reaches Android's 2 MiB", async () => {
  let count = 0;
  const profile = mapAssessments(makeYear([5, 10, 10, 47], 1), () =>
    assessment("A", null, { id: (count++).toString(36), maxScore: 5 }),
  );
  const bytes = Buffer.byteLength(JSON.stringify(profile));
  expect(bytes / ANDROID_LIMIT).toBeCloseTo(1, 1);
  expect(bytes).toBeLessThan(ANDROID_LIMIT);
  expect(await outcome(storedEntries([profile]))).toBe("size");
});

test("at the limit, one more byte is refused, and a removal, a new name and a restore all work", async () => {
  const head = year("Y", [], { type: "secondary" });
  const { id, name, system, rules } = head;
  const uncounted = JSON.stringify({ id, name, system, rules }).length;
  const { disk, profile, apply } = await opened(
    filled(head, 4, MAX_PROFILE_BYTES + uncounted),
  );
  const holder = nodesOf(profile).at(-1);
  const [sitting] = holder.assessments;

  expect(await apply(putSitting({ holder, sitting }, { realGrade: 10 }))).toBe(
    "size",
  );
  expect(disk.written).toEqual([]);
  const allowed = [
    putSitting({ holder, sitting }, { realGrade: 7 }),
    clearImagined(),
    removeSitting(sitting.id),
    rename(LONG),
  ];
  for (const edit of allowed) expect(await apply(edit)).toBe("saved");
  expect(await restore(backupOf([profile]))).toBe("saved");
});
