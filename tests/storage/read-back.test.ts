import * as fc from "fast-check";
import { DIPLOMAS } from "@/constants/diplomas";
import { SYSTEMS } from "@/constants/systems";
import { scaleOf, subjectKey } from "@/engine";
import * as edits from "@/gradebook";
import { fitsAsName } from "@/gradebook/fields";
import { assessment, period, subject } from "../../scripts/years/builders";
import { makeYear } from "../../scripts/years/generated";
import { anyYearEitherWay, nodesOf, pick } from "../support/arbitrary-years";
import {
  createDisk,
  memoryStorage,
  storedEntries,
} from "../support/memory-storage";

// The check of a node reads its name once, so this counts the nodes that it visits.
jest.mock("@/gradebook/fields", () => {
  const fields = jest.requireActual("@/gradebook/fields");
  return { ...fields, fitsAsName: jest.fn(fields.fitsAsName) };
});

const WILD = [
  131 * 0.1,
  0.1 + 0.2,
  1 / 3,
  1e-7,
  NaN,
  Infinity,
  -Infinity,
  -1,
  0,
  101,
  1e21,
];
const anyNumber = fc.oneof(
  { arbitrary: fc.constantFrom(1, 2, 2.5, 3, 3.333333, 4), weight: 6 },
  { arbitrary: fc.constantFrom(...WILD), weight: 2 },
  fc.double().filter((value) => !Object.is(value, -0)),
);
const anyStep = fc.record({
  kind: fc.nat(),
  index: fc.nat(),
  a: anyNumber,
  b: anyNumber,
  name: fc.constantFrom(
    "N",
    "N",
    "N",
    '"\\\n\u2028',
    "\ud83c",
    "😀".repeat(60),
    "x".repeat(61),
  ),
  date: fc.constantFrom(
    undefined,
    undefined,
    "2028-02-29",
    "2027-02-29",
    "soon",
  ),
});

let lastId = 0;
const newId = () => `new${++lastId}`;

/** Every edit that the app can make, with values that no form has checked. */
function everyEdit(profile, { index, a, b, name, date }) {
  const all = nodesOf(profile);
  const node = pick(all, index);
  const parentOf = (child) =>
    all.find(({ children }) => children?.includes(child))?.id;
  const parent = parentOf(node);
  const holder =
    pick(
      all.filter(({ kind }) => kind === "subject"),
      index,
    ) ?? subject("M", []);
  const added = assessment(name, a, {
    id: newId(),
    weight: b,
    maxScore: profile.scale,
    date,
  });
  const item = pick([...holder.assessments, added], index);
  const list = pick(["papers", "continuous"], index);
  const field = pick(
    ["realGrade", "imaginedGrade", "minimum", "weight", "maxScore"],
    index,
  );
  const rule = pick(
    [
      "passThreshold",
      "floorGrade",
      "target",
      "finalFloor",
      "ccWeightPct",
      "usualPeriods",
    ],
    index,
  );
  const fields = {
    name,
    weight: a,
    ...(node.kind === "unit" && { coefficient: b, passThreshold: a }),
  };
  const branch = edits.emptyBranch(
    pick(["period", "unit", "subject"], index),
    newId(),
    { name, weight: a },
  );
  const { id, type, system, createdAt, rules } = profile;
  const overall = edits.blankOverall(holder, profile);
  const resit = edits.blankResit(
    newId(),
    holder,
    index % 2 ? item : holder,
    profile,
  );
  const changeScale = (choice) =>
    edits.carryOut(edits.changeScale(choice, index % 2 === 0));
  const term = pick(profile.children, index) ?? period("P", []);
  const copied = (kind, copy) => {
    const empty = edits.emptyBranch(kind, newId(), { name, weight: a });
    return edits.inOrder(
      edits.putBranch(kind === "period" ? id : parentOf(holder), empty),
      copy(empty.id),
    );
  };

  const inThisProfile = {
    putAssessment: edits.putSitting(
      { holder, sitting: item },
      { [field]: a, date },
    ),
    putItem: edits.putSitting({ holder: profile[list], sitting: added }),
    removeAssessment: edits.removeSitting(item.id),
    removeExamItem: edits.removeSitting(profile[list].assessments[0]?.id),
    editBranch: parent
      ? edits.putBranch(parent, node, fields)
      : edits.rename(name),
    addBranch: edits.putBranch(node.id, branch),
    putOverall: overall
      ? edits.saveSitting(overall, { realGrade: b })
      : edits.inOrder(),
    putResit: edits.saveSitting(resit, { realGrade: a }),
    keepOverall: edits.inOrder(
      ...all.map((each) => edits.keepOverall(each.id, name, a)),
    ),
    setGroups: edits.setGroups(
      holder.id,
      [{ id: newId(), name, weight: a }],
      "coef",
    ),
    chooseResits: edits.chooseResits(
      [profile.papers.assessments[0]?.id],
      newId,
    ),
    markOption: edits.markOption(subjectKey(holder), true),
    copyPeriod: copied("period", (at) => edits.copyPeriod(at, term, newId)),
    copyAssessments: copied("subject", (at) =>
      edits.copyAssessments(at, holder, newId, [b]),
    ),
    removeBranch: edits.removeBranch(parent, node.id),
    moveBranch: edits.moveBranch(parent, node.id, index % 2 ? 1 : -1),
    setWeightMode: edits.setWeightMode(holder.id, "percent"),
    addMissingPercent: edits.addMissingPercent(holder.id, newId(), name),
    weighInProportion: edits.weighInProportion(holder.id),
    clearImagined: edits.clearImagined(),
    reopenTerm: edits.reopenTerm(term.id),
    endTerm: edits.endTerm(term.id, true),
    rename: edits.rename(name),
    changeRules: edits.changeRules({ [rule]: a }),
    changeScale: changeScale(a),
    changeSystem: changeScale(pick(SYSTEMS[type], index)),
    takeDiploma: edits.inOrder(
      edits.carryOut(edits.emptyExam),
      edits.carryOut(edits.takeDiploma(pick(DIPLOMAS, index), newId)),
    ),
  };
  return [
    ...Object.entries(inThisProfile).map(([label, edit]) => [
      label,
      edits.inProfile(id, edit),
    ]),
    [
      "createProfile",
      edits.createProfile(
        edits.emptyProfile({
          id: newId(),
          name,
          type,
          createdAt: `${createdAt}+`,
          system,
          scale: a,
          rules,
        }),
      ),
    ],
  ];
}

const partsOf = ({ profiles }) =>
  profiles.flatMap((profile) => [
    profile,
    ...edits.descendants(profile),
    ...edits
      .holdersIn(profile)
      .flatMap(({ assessments, groups = [] }) => [...assessments, ...groups]),
  ]);

async function opened(profile) {
  const disk = createDisk(await storedEntries([profile]));
  const storage = memoryStorage(disk);
  return { disk, storage, loaded: await storage.load() };
}

test("every save is refused with nothing written, or reads back equal after checking only what it made", async () => {
  const [saved, refused, labels] = [new Set(), new Set(), new Set()];
  const steps = fc.array(anyStep, { minLength: 3, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(anyYearEitherWay, steps, async (start, run) => {
      const { disk, storage, loaded } = await opened(start);
      let snapshot = loaded;
      for (const step of run) {
        const [profile] = snapshot.profiles;
        const [label, edit] = pick(everyEdit(profile, step), step.kind);
        labels.add(label);
        let next;
        try {
          next = edit(snapshot);
        } catch (error) {
          // A plan refuses itself, and no threshold can follow a scale of 0 or NaN.
          expect([
            "changeScale RangeError",
            "changeScale invalid",
            "changeSystem invalid",
            "takeDiploma invalid",
          ]).toContain(`${label} ${error.reason ?? error.name}`);
          continue;
        }
        disk.written = [];
        fitsAsName.mockClear();
        const refusal = await storage.save(next).catch((error) => error);
        if (refusal) {
          expect([label, refusal.reason, disk.written]).toEqual([
            label,
            "invalid",
            [],
          ]);
          refused.add(label);
          continue;
        }
        // On a new scale, a node that did not change may no longer fit.
        if (edits.isSameScale(scaleOf(profile), scaleOf(next.profiles[0]))) {
          const old = new Set(partsOf(snapshot));
          const made = partsOf(next).filter((part) => !old.has(part));
          expect([label, fitsAsName.mock.calls.length]).toEqual([
            label,
            made.length,
          ]);
        }
        expect(await memoryStorage(disk).load()).toEqual(next);
        if (next !== snapshot) saved.add(label);
        snapshot = next;
      }
    }),
  );
  expect(saved).toEqual(labels);
  expect([...refused]).toEqual(
    expect.arrayContaining([
      "putAssessment",
      "putItem",
      "addBranch",
      "putOverall",
      "putResit",
      "keepOverall",
      "setGroups",
      "changeRules",
      "createProfile",
    ]),
  );
});

describe("one grade", () => {
  async function saveGrade(shape, realGrade) {
    const { disk, storage, loaded } = await opened(makeYear(shape, 1));
    const [profile] = loaded.profiles;
    const holder = nodesOf(profile).at(-1);
    const edit = edits.saveSitting(
      { holder, sitting: holder.assessments[0] },
      {
        realGrade,
        maxScore: 20,
        imaginedGrade: null,
      },
    );
    fitsAsName.mockClear();
    const refusal = await storage
      .save(edits.inProfile(profile.id, edit)(loaded))
      .catch((error) => error.reason);
    return {
      refusal,
      writes: disk.written.length,
      checked: fitsAsName.mock.calls.length,
    };
  }

  test.each([131 * 0.1, NaN, Infinity, -1, 20.5])(
    "of %d is refused",
    async (grade) => {
      expect(await saveGrade([1, 1, 1, 1], grade)).toMatchObject({
        refusal: "invalid",
        writes: 0,
      });
    },
  );

  test.each([[[1, 1, 1, 1]], [[4, 10, 5, 20]]])(
    "in a year of %j is checked with its four ancestors alone",
    async (shape) => {
      expect(await saveGrade(shape, 13.1)).toEqual({
        refusal: undefined,
        writes: 1,
        checked: 5,
      });
    },
  );
});
