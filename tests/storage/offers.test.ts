import { OFFER_MS } from "@/constants/defaults";
import {
  carryOut,
  changeScale,
  clearImagined,
  inProfile,
  removeSitting,
  sittingsIn,
  switchProfile,
} from "@/gradebook";
import { commitWithOffer, takeOffer } from "@/stores/offer-store";
import { commit } from "@/stores/commit";
import { deleteWithUndo, writePendingDeletions } from "@/stores/undo-store";
import { assessment } from "../../scripts/years/builders";
import { pupil } from "../gradebook/profiles";
import disk from "../support/async-storage";
import { launch, savedProfile, standingOffer, storedText } from "./offer-app";

jest.mock("react-native", () => ({}));

const quiz = assessment("Quiz", 4);
const profile = pupil([quiz, assessment("Exam", 6, { imaginedGrade: 15 })]);
const other = pupil();

const clear = () => commitWithOffer(profile.id, clearImagined(), "allImagined");
const swipe = () =>
  deleteWithUndo({
    id: quiz.id,
    name: quiz.name,
    edit: inProfile(profile.id, removeSitting(quiz.id)),
  });
const stored = () =>
  sittingsIn(JSON.parse(storedText()).data).map(
    ({ sitting: { name, imaginedGrade } }) => [name, imaginedGrade],
  );

beforeEach(async () => {
  jest.useFakeTimers();
  await launch(profile, other);
});
afterEach(writePendingDeletions);

test("an offer stands for its time, and no longer", async () => {
  await clear();
  await jest.advanceTimersByTimeAsync(OFFER_MS - 1);
  expect(standingOffer().done).toBe("allImagined");
  await jest.advanceTimersByTimeAsync(1);
  expect(standingOffer()).toBeNull();
});

test("none is made for a change that changes nothing, or that was not saved", async () => {
  expect(
    await commitWithOffer(profile.id, carryOut(changeScale(20, true)), "scale"),
  ).toEqual({ ok: true });
  expect(standingOffer()).toBeNull();
  disk.failNextWrite();
  expect(await clear()).toMatchObject({ ok: false });
  expect([standingOffer(), savedProfile()]).toEqual([null, profile]);
});

test("an Undo whose write fails can be tried again", async () => {
  await clear();
  disk.failNextWrite();
  expect(await takeOffer(standingOffer())).toMatchObject({ ok: false });
  await takeOffer(standingOffer());
  expect(savedProfile()).toEqual(profile);
});

test("it is not shown over another profile", async () => {
  await clear();
  await commit(switchProfile(other.id));
  expect(standingOffer()).toBeNull();
});

test("a swipe is the next edit, though it is not written yet", async () => {
  await clear();
  expect(standingOffer()).not.toBeNull();
  swipe();
  expect(standingOffer()).toBeNull();
});

test("an earlier swipe is written first, and stays deleted after its Undo", async () => {
  swipe();
  await clear();
  expect(stored()).toEqual([["Exam", null]]);
  await takeOffer(standingOffer());
  expect(stored()).toEqual([["Exam", 15]]);
});
