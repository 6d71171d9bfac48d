import { evaluate, evaluateExam, roundAverage } from "@/engine";
import { activeProfile } from "@/gradebook";
import stored from "../fixtures/stored-v1.json";
import { createDisk, memoryStorage } from "../support/memory-storage";

// The fixture is what version 1 wrote. It never changes: every later release must open it.
test("what version 1 stored opens whole", async () => {
  const disk = createDisk(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const snapshot = await memoryStorage(disk).load();
  const [settings, university, school] = Object.values(stored).map(
    ({ data }) => data,
  );

  expect(snapshot).toEqual({
    settings,
    profiles: [university, school],
    problems: [],
  });
  expect(activeProfile(snapshot).type).toBe("secondary");
  const [first, second] = snapshot.profiles.map((profile) =>
    evaluate(profile, true),
  );
  expect(roundAverage(first.year.tally.average)).toBe("11.95");
  expect(roundAverage(evaluateExam(second).overall.average)).toBe("13.64");
});
