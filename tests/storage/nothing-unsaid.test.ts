// Random sequences of the actions that replace typed values, judged by the stored text alone.
import * as fc from "fast-check";
import { SYSTEMS } from "@/constants/systems";
import * as edits from "@/gradebook";
import { backupOf, readBackup } from "@/services/backup";
import { commitWithOffer, takeOffer } from "@/stores/offer-store";
import { commit } from "@/stores/commit";
import { assessment, subject } from "../../scripts/years/builders";
import { newId } from "../gradebook/profiles";
import { anyYearEitherWay, nodesOf, pick } from "../support/arbitrary-years";
import { launch, savedProfile, standingOffer, storedText } from "./offer-app";

const NUMBERS = [
  "realGrade",
  "imaginedGrade",
  "maxScore",
  "minimum",
  "weight",
  "passThreshold",
];

/** Every typed number and every rule in a stored text, under keys such as "id7.resit.realGrade". */
function factsIn(text) {
  const { data } = JSON.parse(text);
  const facts = new Map([["scale", data.scale]]);
  function walk(value, owner) {
    for (const [key, inner] of Object.entries(value)) {
      if (inner === null) continue;
      if (typeof inner === "object")
        walk(inner, inner.id ?? (key === "rules" ? key : `${owner}.${key}`));
      else if (owner === "rules" || NUMBERS.includes(key))
        facts.set(`${owner}.${key}`, inner);
    }
  }
  walk(data, data.id);
  return facts;
}

/** What was changed or dropped, and each grade or rule that is new. */
function differences(before, after) {
  const [was, now] = [factsIn(before), factsIn(after)];
  const added = [...now.keys()].filter(
    (key) => !was.has(key) && /Grade$|^rules/.test(key),
  );
  return [
    ...[...was.keys()].filter((key) => was.get(key) !== now.get(key)),
    ...added,
  ].sort();
}

const keyOf = ({ place, itemId, isResit }) =>
  itemId === null
    ? `${place.at(-1)}.${isResit ? "resit" : "overall"}`
    : `${itemId}${isResit ? ".resit" : ""}`;
const rulesListed = (before, after) =>
  edits.changedRules(before.rules, after.rules).map((rule) => `rules.${rule}`);
const examItems = ({ papers, continuous }) =>
  [...papers, ...continuous].map(({ id }) => id);

function scaleListing(before, after) {
  const maximumOf = ({ slot }) => `${slot.itemId ?? keyOf(slot)}.maxScore`;
  const movesAll = before.rules.lowerIsBetter || after.rules.lowerIsBetter;
  // Any other maximum that moves is left out, and so fails the test though it is listed.
  const moved = edits
    .movedEntries(before, after)
    .filter(({ maxScore }) => movesAll || maxScore === before.scale);
  return [
    ...(before.scale === after.scale ? [] : ["scale"]),
    ...rulesListed(before, after),
    ...edits.changedUnits(before, after).map(({ id }) => `${id}.passThreshold`),
    ...new Set(moved.map(maximumOf)),
  ];
}

const rescaled = (choice, keeps) => ({
  plan: edits.changeScale(choice, keeps),
  listing: scaleListing,
});
const bareIn = (profile) =>
  nodesOf(profile).filter(({ node }) => edits.isBare(node));

/**
 * Each gives a plan or an edit, or nothing where the app would not offer it. A `listing` is
 * exactly what changes. `names` are what may change, each with all that it holds.
 */
const ACTIONS = {
  convertScale: (_, n) => rescaled(pick([5, 6, 7.5, 10, 20, 100], n), false),
  keepScale: (_, n) => rescaled(pick([5, 6, 7.5, 10, 20, 100], n), true),
  convertSystem: ({ type }, n) => rescaled(pick(SYSTEMS[type], n), false),
  keepSystem: ({ type }, n) => rescaled(pick(SYSTEMS[type], n), true),
  diploma(profile, n) {
    const diploma = pick(edits.diplomasFor(profile), n);
    const preset = edits.presetRules(profile);
    const notHers = Object.keys(preset).filter(
      (rule) => preset[rule] === profile.rules[rule],
    );
    return (
      diploma && {
        plan: edits.takeDiploma(diploma, newId),
        names: (after) => [
          ...examItems(profile),
          ...[...notHers, ...edits.ownRulesReplaced(profile, after)].map(
            (rule) => `rules.${rule}`,
          ),
        ],
      }
    );
  },
  emptyExam: (profile) => ({
    plan: edits.emptyExam,
    names: (after) => [...examItems(profile), ...rulesListed(profile, after)],
  }),
  clearImagined(profile, n) {
    const entry = pick(
      edits
        .entriesIn(profile)
        .filter(({ sitting }) => sitting.imaginedGrade !== null),
      n,
    );
    return (
      entry && {
        edit: edits.putSitting(entry.slot, { imaginedGrade: null }),
        names: () => [
          `${keyOf(entry.slot)}.imaginedGrade`,
          ...maximumIfBlank(profile, entry),
        ],
      }
    );
  },
  clearAllImagined: (profile) => ({
    edit: edits.clearAllImagined,
    names: () =>
      edits
        .entriesIn(profile)
        .flatMap((entry) => [
          `${keyOf(entry.slot)}.imaginedGrade`,
          ...maximumIfBlank(profile, entry),
        ]),
  }),
  copyPeriod(profile) {
    const model = edits.modelPeriod(profile);
    const next = edits.emptyBranch("period", newId(), {
      name: "Next",
      weight: 1,
    });
    return (
      model && {
        edit: edits.inOrder(
          edits.putBranch([], next),
          edits.copyPeriod([next.id], model, newId),
        ),
        listing: () => [],
      }
    );
  },
  copyAssessments(profile, n) {
    const empty = pick(
      bareIn(profile).filter(
        ({ node }) => node.kind === "subject" && !node.overall,
      ),
      n,
    );
    const model = edits.modelSubject(profile, profile);
    return (
      empty &&
      model && {
        edit: edits.copyAssessments(empty.path, model, () => null, newId),
        listing: () => [],
      }
    );
  },
  overall(profile, n) {
    const bare = pick(bareIn(profile), n);
    const slot = { place: bare?.path, itemId: null, isResit: false };
    return (
      bare && {
        edit: edits.putSitting(slot, { realGrade: 2 }),
        names: () => [`${keyOf(slot)}.realGrade`],
      }
    );
  },
  replaceOverall(profile, n) {
    const bare = pick(
      bareIn(profile).filter(({ node }) => node.overall),
      n,
    );
    if (!bare) return null;
    const { node, path } = bare;
    return node.kind === "unit"
      ? {
          edit: edits.putBranch(path, subject("S", [])),
          names: () => [`${node.id}.overall`, `${node.id}.resit`],
        }
      : {
          edit: edits.putAssessment(
            path,
            assessment("A", null, { maxScore: profile.scale }),
          ),
          names: () => [`${node.id}.overall`],
        };
  },
  addResit(profile, n) {
    const places = [...nodesOf(profile).map(({ path }) => path), "papers"];
    const { slot } =
      pick(
        places.flatMap((place) => edits.resitSlots(profile, place)),
        n,
      ) ?? {};
    return (
      slot && {
        edit: edits.putSittingForm(slot, { realGrade: 2 }),
        listing: () => [`${keyOf(slot)}.realGrade`],
      }
    );
  },
  removeResit(profile, n) {
    const entry = pick(
      edits.entriesIn(profile).filter(({ slot }) => slot.isResit),
      n,
    );
    return (
      entry && {
        edit: edits.removeResit(entry.slot),
        names: () => [keyOf(entry.slot)],
      }
    );
  },
  endTerm({ type, children }, n) {
    const term = type === "secondary" && pick(children, n);
    return (
      term && { edit: edits.endTerm(term.id, n % 3 > 0), listing: () => [] }
    );
  },
};

/** An overall grade out of the scale is not stored once it is blank. */
function maximumIfBlank({ scale }, { slot, sitting, maxScore }) {
  const goes =
    keyOf(slot).endsWith(".overall") &&
    sitting.realGrade === null &&
    maxScore === scale;
  return goes ? [`${keyOf(slot)}.maxScore`] : [];
}

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), "diploma", "emptyExam"),
  n: fc.nat(999),
  next: fc.constantFrom("goOn", "goOn", "undo", "edit"),
});

test("no stored number changes unless it was named, and Undo gives the profile back until her next edit", async () => {
  jest.useFakeTimers();
  const happened = new Set();

  async function take({ action, n, next }) {
    const [before, textBefore] = [savedProfile(), storedText()];
    const { plan, edit, listing, names } = ACTIONS[action](before, n) || {};
    if (!plan && !edit) return;
    const isPossible = !plan || plan(before).ok;
    const { ok: isSaved } = await commitWithOffer(
      before.id,
      edit ?? edits.carryOut(plan),
      "scale",
    );
    expect([action, isSaved]).toEqual([action, isPossible]);
    if (!isSaved) happened.add("refused");
    const [after, textAfter] = [savedProfile(), storedText()];
    if (!isSaved || after === before) return expect(textAfter).toBe(textBefore);
    happened.add(action).add(next);

    const changed = differences(textBefore, textAfter);
    if (listing)
      expect([action, changed]).toEqual([
        action,
        listing(before, after).sort(),
      ]);
    else {
      const named = names(after);
      const unsaid = changed.filter(
        (key) => !named.some((name) => `${key}.`.startsWith(`${name}.`)),
      );
      expect([action, unsaid]).toEqual([action, []]);
    }

    const offer = standingOffer();
    if (next === "undo") {
      await takeOffer(offer);
      expect(savedProfile()).toBe(before);
      expect(JSON.parse(storedText())).toEqual(JSON.parse(textBefore));
    }
    if (next === "edit") {
      await commit(edits.inProfile(before.id, edits.rename(newId())));
      const edited = storedText();
      await takeOffer(offer);
      expect(storedText()).toBe(edited);
    }
    expect(standingOffer()).toBe(next === "goOn" ? offer : null);
  }

  await fc.assert(
    fc.asyncProperty(
      anyYearEitherWay,
      fc.array(anyStep, { minLength: 8, maxLength: 12 }),
      async (start, steps) => {
        await launch(start);
        for (const step of steps) await take(step);
        expect(readBackup(backupOf([savedProfile()])).profiles).toEqual([
          JSON.parse(storedText()).data,
        ]);
      },
    ),
    { numRuns: 200 },
  );
  expect([...happened].sort()).toEqual(
    [...Object.keys(ACTIONS), "refused", "goOn", "undo", "edit"].sort(),
  );
});
