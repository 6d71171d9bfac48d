import { MAX_PROFILE_BYTES } from "@/constants/limits";
import {
  changeRules,
  clearAllImagined,
  inProfile,
  putAssessment,
  removeItem,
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

const LONG = "考".repeat(60);
const keyOf = ({ id }) => `grade-simulation/profile/${id}`;
const named = (shape, name) =>
  mapAssessments(makeYear(shape, 1), (item) => ({ ...item, name }));
const outcome = (saving) =>
  saving.then(
    () => "saved",
    ({ reason }) => reason,
  );

/** A school year with no null in its terms, whose text in this version has exactly so many bytes. */
function filled(head, version, bytes) {
  const item = () =>
    assessment(LONG, 8, { imaginedGrade: 9, minimum: 1, date: "2027-01-06" });
  const several = (length, make) => Array.from({ length }, make);
  const children = several(4, () =>
    period(
      "T",
      several(26, () => subject("S", several(50, item))),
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
  ["though it has fewer characters than that", LONG, [4, 10, 5, 30]],
  [
    "though its names look like empty values",
    '":null'.repeat(10),
    [5, 10, 5, 35],
  ],
])("a save past 1.5 MB of UTF-8 is refused, %s", async (_, name, shape) => {
  expect(await outcome(storedEntries([named(shape, name)]))).toBe("size");
});

test("a released profile at the limit is saved after its migration, and restored with or without grades", async () => {
  // It gains both a system and a diploma.
  const { stored } = readLines("released-1.1.0.jsonl").find(
    (line) => line.stored.data.name === "bacGeneral",
  );
  const full = filled(stored.data, 2, MAX_PROFILE_BYTES);
  const { profile, apply } = await opened(full);
  expect(await apply(changeRules({ target: 14.25 }))).toBe("saved");
  const files = [
    backupOfTexts([JSON.stringify(full)]),
    backupOf([profile]),
    backupOf([withoutResults(profile)]),
  ];
  for (const file of files) expect(await restore(file)).toBe("saved");
});

test("at the limit, one more byte is refused, and a removal, a new name and a restore all work", async () => {
  const head = year("Y", [], { type: "secondary" });
  const { id, name, system, rules } = head;
  const uncounted = JSON.stringify({ id, name, system, rules }).length;
  const { disk, profile, apply } = await opened(
    filled(head, 3, MAX_PROFILE_BYTES + uncounted),
  );
  const { node, path } = nodesOf(profile).at(-1);
  const [first] = node.assessments;

  expect(await apply(putAssessment(path, first, { realGrade: 10 }))).toBe(
    "size",
  );
  expect(disk.written).toEqual([]);
  const allowed = [
    putAssessment(path, first, { realGrade: 7 }),
    clearAllImagined,
    removeItem(path, first.id),
    rename(LONG),
  ];
  for (const edit of allowed) expect(await apply(edit)).toBe("saved");
  expect(await restore(backupOf([profile]))).toBe("saved");
});
