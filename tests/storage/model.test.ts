import { SYSTEMS } from "@/constants/systems";
import {
  activeProfile,
  createProfile,
  emptyBranch,
  emptyProfile,
  gradingOf,
  inProfile,
  putBranch,
  putSitting,
  removeProfile,
  removeSitting,
  switchProfile,
} from "@/gradebook";
import { commit } from "@/stores/commit";
import { loadSnapshot, useSnapshotStore } from "@/stores/snapshot-store";
import {
  deleteWithUndo,
  undoDeletion,
  useUndoStore,
  writePendingDeletions,
} from "@/stores/undo-store";
import { assessment } from "../../scripts/years/builders";
import { seededRandom } from "../../scripts/years/generated";
import disk from "../support/async-storage";

jest.mock("react-native", () => ({}));

const STEPS = 4_000;
const holder = emptyBranch("subject", "subject", { name: "S", weight: 1 });

/** A profile as the reference sees it: its assessments' ids and grades, in order. */
const outline = ({ profiles }) =>
  Object.fromEntries(
    profiles.map(({ id, children }) => [
      id,
      children[0].children[0].assessments.map((item) => [
        item.id,
        item.realGrade,
      ]),
    ]),
  );

const newProfile = (id, step) => (snapshot) =>
  [
    createProfile(
      emptyProfile({
        id,
        name: id,
        type: "secondary",
        createdAt: String(step).padStart(6, "0"),
        ...gradingOf(SYSTEMS.secondary[0]),
      }),
    ),
    inProfile(
      id,
      putBranch(id, emptyBranch("period", "term", { name: "T", weight: 1 })),
    ),
    inProfile(id, putBranch("term", holder)),
  ].reduce((next, edit) => edit(next), snapshot);

test("random edits, failed writes, undos and restarts lose no acknowledged edit", async () => {
  jest.useFakeTimers();
  const random = seededRandom(5);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const happened = new Set();
  // The reference: what has been acknowledged, and the swipes that wait for Undo.
  const saved = {};
  let waiting = [];
  let step = 0;
  let isFailing = false;

  const savedState = () => useSnapshotStore.getState().saved;
  const shownItems = (profile) =>
    saved[profile].filter(([id]) => !waiting.some((swipe) => swipe.id === id));

  function settle(isDue) {
    for (const { profile, id } of waiting.filter(isDue)) {
      happened.add(isFailing ? "deletion failed" : "deletion written");
      if (!isFailing && saved[profile])
        saved[profile] = saved[profile].filter((item) => item[0] !== id);
    }
    waiting = waiting.filter((swipe) => !isDue(swipe));
  }

  async function save(edit, acknowledge) {
    const { ok: isSaved } = await commit(edit);
    settle(() => true);
    happened.add(isSaved ? "saved" : "save failed");
    if (!isFailing) expect(isSaved).toBe(true);
    if (isSaved) acknowledge();
  }

  function grade(profile, id) {
    const realGrade = Math.floor(random() * 2000) / 100;
    return save(
      inProfile(
        profile,
        putSitting(
          { holder, sitting: assessment("A", null, { id }) },
          { realGrade },
        ),
      ),
      () => {
        const index = saved[profile].findIndex((item) => item[0] === id);
        saved[profile][index < 0 ? saved[profile].length : index] = [
          id,
          realGrade,
        ];
      },
    );
  }

  const add = (profile, suffix = "") =>
    saved[profile].length < 40 && grade(profile, `a${step}${suffix}`);
  function swipe(profile) {
    const [id] = pick(shownItems(profile)) ?? [];
    if (!id) return;
    deleteWithUndo({
      id,
      name: "A",
      edit: inProfile(profile, removeSitting(id)),
    });
    waiting.push({ profile, id, due: Date.now() + 5000 });
  }

  const actions = [
    add,
    swipe,
    swipe,
    (profile) => Promise.all([add(profile, "x"), add(profile, "y")]),
    (profile) =>
      shownItems(profile).length > 0 &&
      grade(profile, pick(shownItems(profile))[0]),
    function undo() {
      if (!waiting.pop()) return;
      happened.add("undone");
      undoDeletion(useUndoStore.getState().undoable.at(-1));
    },
    async function wait() {
      await jest.advanceTimersByTimeAsync(pick([1000, 2500, 4999, 5000]));
      settle(({ due }) => due <= Date.now());
    },
    async function navigate() {
      await writePendingDeletions();
      settle(() => true);
    },
    async function killAndRestart() {
      if (waiting.length > 0) happened.add("killed before a deletion");
      const active = activeProfile(savedState()).id;
      waiting = [];
      jest.clearAllTimers();
      useUndoStore.setState(useUndoStore.getInitialState());
      useSnapshotStore.setState(useSnapshotStore.getInitialState());
      await loadSnapshot();
      expect(activeProfile(savedState()).id).toBe(active);
    },
    async function changeProfiles(profile) {
      const choice = random();
      if (choice < 0.15) await create();
      else if (choice < 0.35)
        await save(removeProfile(profile), () => delete saved[profile]);
      else await save(switchProfile(profile), () => undefined);
    },
  ];
  const create = () =>
    save(newProfile(`p${step}`, step), () => (saved[`p${step}`] = []));

  await loadSnapshot();
  for (; step < STEPS; step++) {
    isFailing = random() < 0.15;
    Object.assign(disk, {
      staysBroken: true,
      writesBeforeFailure: isFailing ? 0 : Infinity,
    });
    const profile = pick(Object.keys(saved));
    await (profile ? pick(actions)(profile) : create());

    const { hidden } = useUndoStore.getState();
    const shown = hidden.reduce((rest, { edit }) => edit(rest), savedState());
    const visible = Object.fromEntries(
      Object.keys(saved).map((id) => [id, shownItems(id)]),
    );
    expect(JSON.stringify([outline(savedState()), outline(shown)])).toBe(
      JSON.stringify([saved, visible]),
    );
  }
  expect(happened.size).toBe(6);
});
