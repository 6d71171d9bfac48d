import { SYSTEMS } from "@/constants/systems";
import { systemOf } from "@/engine";
import {
  preselectedSystem,
  ruleMisfit,
  systemAs,
  systemsFor,
} from "@/gradebook";
import { parseProfile } from "@/services/profile-schema";
import { period, subject, unit } from "../../scripts/years/builders";
import { answersOf, inSystem, overall } from "./profiles";

/** How a whole year ends, with these grades in each of its periods. */
function endOf(type, id, grades) {
  const { scale, rules } = inSystem(type, id);
  const build = type === "university" ? unit : subject;
  const periods = Array.from({ length: rules.usualPeriods }, () => ({
    ...period(
      "P",
      grades.map((grade, index) =>
        build(`N${index}`, [], overall(grade, { maxScore: scale })),
      ),
    ),
    isOver: true,
  }));
  const profile = inSystem(type, id, periods);
  const { results, reprieve } = answersOf(profile);
  return reprieve ? "reprieved" : results[profile.id].status;
}

test.each([
  ["university", "twenty", [8, 12], "passed"],
  ["university", "twenty", [10, 10, 10, 2, 2], "failed"],
  ["university", "algeria", [10, 10, 10, 2, 2], "reprieved"],
  ["university", "algeria", [10, 10, 2, 2, 2], "failed"],
  ["university", "spain", [5, 5], "passed"],
  ["university", "spain", [4.9, 10], "failed"],
  ["university", "italyThirty", [18, 18], "passed"],
  ["university", "italyThirty", [17, 30], "failed"],
  ["university", "germanyFive", [4, 4], "passed"],
  ["university", "germanyFive", [4.3, 1], "failed"],
  ["university", "hundred", [60, 60], "passed"],
  ["university", "hundred", [59, 100], "failed"],
  ["secondary", "twenty", [8, 12], "passed"],
  ["secondary", "spain", [1, 1, 5, 5, 5, 5, 5], "passedByCompensation"],
  ["secondary", "spain", [4, 4, 4, 9, 9, 9, 9], "failed"],
  ["secondary", "italyTen", [5, 5, 5, 6, 6, 6, 6, 6, 6], "reprieved"],
  ["secondary", "italyTen", [5, 5, 5, 5, 9, 9, 9, 9, 9], "failed"],
  ["secondary", "germanySix", [5, 4.4, 4, 4, 4], "passedByCompensation"],
  ["secondary", "germanySix", [5, 4.5, 1, 1, 1], "failed"],
  ["secondary", "germanySix", [5.5, 1, 1, 1, 1], "blockedByFloor"],
  [
    "secondary",
    "germanyPoints",
    [1, 1, 4.5, 5, 5, 5, 5],
    "passedByCompensation",
  ],
  ["secondary", "germanyPoints", [4, 4, 4, 15, 15, 15, 15], "failed"],
  ["secondary", "germanyPoints", [0, 15, 15], "blockedByFloor"],
  ["secondary", "hundred", [50, 70], "passed"],
  ["secondary", "hundred", [50, 69], "failed"],
])("%s, %s: a year of %j is %s", (type, id, grades, expected) => {
  expect(endOf(type, id, grades)).toBe(expected);
});

test.each(["university", "secondary"])(
  "every %s system can be stored, and is told from one on the same scale",
  (type) => {
    for (const system of SYSTEMS[type]) {
      const stored = parseProfile(inSystem(type, system.id));
      expect(ruleMisfit(stored)).toBeNull();
      expect(systemOf(stored)).toBe(system);
    }
  },
);

test.each([
  ["es", "ES", "spain", "spain"],
  ["it", "IT", "italyThirty", "italyTen"],
  ["de", "DE", "germanyFive", "germanySix"],
  ["zh", "CN", "hundred", "hundred"],
  ["es", "MX", "twenty", "twenty"],
  ["de", "CH", "twenty", "twenty"],
  ["en", "DE", "twenty", "twenty"],
  ["ar", "DZ", "algeria", "twenty"],
  ["fr", "DZ", "algeria", "twenty"],
  ["fr", "FR", "twenty", "twenty"],
  ["it", null, "twenty", "twenty"],
])(
  "%s in %s starts on %s, or %s for a pupil",
  (language, region, student, pupil) => {
    const preselected = preselectedSystem("university", language, region);
    expect(preselected.id).toBe(student);
    expect(preselectedSystem("secondary", language, region).id).toBe(pupil);
    expect(systemAs(preselected, "secondary").id).toBe(pupil);
  },
);

test("a language's own systems are listed first, and none is left out", () => {
  const listed = (language) =>
    systemsFor("secondary", language).map(({ id }) => id);
  expect(listed("de").slice(0, 3)).toEqual([
    "germanySix",
    "germanyPoints",
    "twenty",
  ]);
  expect(listed("fr")[0]).toBe("twenty");
  expect(listed("de").sort()).toEqual(listed("fr").sort());
});
