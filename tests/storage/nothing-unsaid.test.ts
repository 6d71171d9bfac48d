// Random sequences of the actions that replace typed values, judged by the stored text alone.
import * as fc from "fast-check";
import { SYSTEMS } from "@/constants/systems";
import { assessmentsIn, overallOf, subjectKey } from "@/engine";
import * as edits from "@/gradebook";
import { backupOf, readBackup } from "@/services/backup";
import { commitWithOffer, takeOffer } from "@/stores/offer-store";
import { commit } from "@/stores/commit";
import { assessment, subject } from "../../scripts/years/builders";
import { group, newId } from "../gradebook/profiles";
import { anyYearEitherWay, nodesOf, pick } from "../support/arbitrary-years";
import { launch, savedProfile, standingOffer, storedText } from "./offer-app";

jest.mock("react-native", () => ({}));

const TYPED = [
  "realGrade",
  "imaginedGrade",
  "maxScore",
  "minimum",
  "weight",
  "passThreshold",
  "groupId",
  "excluded",
  "validated",
  "isOption",
  "forYear",
];

/** A group's id is its own only within its subject. */
function ownerOf({ id }, key, above) {
  if (above.endsWith(".groups")) return `${above}.${id}`;
  return id ?? (key === "rules" ? key : `${above}.${key}`);
}

/** Every typed number, every choice and every rule in a stored text, under keys such as "id7.realGrade". */
function factsIn(text) {
  const { data } = JSON.parse(text);
  const facts = new Map([["scale", data.scale]]);
  function walk(value, owner) {
    for (const [key, inner] of Object.entries(value)) {
      if (inner === null) continue;
      if (typeof inner === "object") walk(inner, ownerOf(inner, key, owner));
      else if (owner === "rules" || TYPED.includes(key))
        facts.set(`${owner}.${key}`, inner);
    }
  }
  walk(data, data.id);
  return facts;
}

/** What was changed or dropped, and each grade, choice or rule that is new. */
function differences(before, after) {
  const [was, now] = [factsIn(before), factsIn(after)];
  const added = [...now.keys()].filter(
    (key) =>
      !was.has(key) &&
      (/Grade$|^rules/.test(key) || was.has(key.replace(/\w+$/, "weight"))),
  );
  return [
    ...[...was.keys()].filter((key) => was.get(key) !== now.get(key)),
    ...added,
  ].sort();
}

const rulesListed = (before, after) =>
  edits.changedRules(before.rules, after.rules).map((rule) => `rules.${rule}`);
const idsIn = (...nodes) =>
  nodes.flatMap(edits.sittingsIn).map(({ sitting }) => sitting.id);
const examItems = ({ papers, continuous }) => idsIn(papers, continuous);

function scaleListing(before, after) {
  const movesAll = before.rules.lowerIsBetter || after.rules.lowerIsBetter;
  // Any other maximum that moves is left out, and so fails the test though it is listed.
  const moved = edits
    .movedMaxima(before, after)
    .filter(({ sitting }) => movesAll || sitting.maxScore === before.scale);
  return [
    ...(before.scale === after.scale ? [] : ["scale"]),
    ...rulesListed(before, after),
    ...edits.changedUnits(before, after).map(({ id }) => `${id}.passThreshold`),
    ...moved.map(({ sitting }) => `${sitting.id}.maxScore`),
  ];
}

const rescaled = (choice, keeps) => ({
  plan: edits.changeScale(choice, keeps),
  listing: scaleListing,
});
const NOTHING = () => [];

/** An action on one of the subjects or units that take grades, if any is such. */
const onHolder = (isSuch, action) => (profile, n) => {
  const holders = nodesOf(profile).filter(
    (node) =>
      node.assessments && !node.children?.length && isSuch(node, profile),
  );
  return holders.length > 0 && action(pick(holders, n), profile, n);
};
const onSitting = (isSuch, action) => (profile, n) => {
  const located = pick(edits.sittingsIn(profile).filter(isSuch), n);
  return located && action(located, profile);
};
const onTerm =
  (action) =>
  ({ type, children }, n) =>
    type === "secondary" && children.length > 0 && action(pick(children, n), n);

const addBlank = (holder, { scale }) =>
  edits.saveSitting(
    { holder, sitting: assessment("A", null, { maxScore: scale }) },
    {},
  );
const addResit = (holder, first, profile) => {
  const id = newId();
  return {
    edit: edits.saveSitting(edits.blankResit(id, holder, first, profile), {
      realGrade: 2,
    }),
    names: () => [`${id}.realGrade`],
  };
};
const groupings = (...holders) =>
  holders.flatMap(({ id, assessments }) => [
    `${id}.groups`,
    ...assessments.map((each) => `${each.id}.groupId`),
  ]);
const someGroups = (n) => [group("G2", 2), group("Oral")].slice(n % 3);

/** The marks of the subjects, groups and assessments of a term for which `isSuch` holds. */
const exclusionsIn = ({ children }, isSuch) =>
  children
    .flatMap((each) => [
      each,
      ...each.assessments,
      ...(each.groups ?? []).map((own) => ({
        ...own,
        id: `${each.id}.groups.${own.id}`,
        assessments: assessmentsIn(own, each),
      })),
    ])
    .filter(isSuch)
    .map(({ id }) => `${id}.excluded`);

/** An overall grade out of the scale is not stored once it is blank. */
const isOnlyForItsGrade = ({ scale }, located) =>
  located.sitting.realGrade === null &&
  edits.roleOf(located) === "overall" &&
  located.sitting.maxScore === scale;
const blankOveralls = (profile) =>
  edits
    .sittingsIn(profile)
    .flatMap((located) =>
      isOnlyForItsGrade(profile, located) &&
      located.sitting.imaginedGrade === null
        ? located.sitting.id
        : [],
    );
const imaginedPart = (located, profile) =>
  located.sitting.isImagined || isOnlyForItsGrade(profile, located)
    ? located.sitting.id
    : `${located.sitting.id}.imaginedGrade`;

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
    const untyped = Object.keys(preset).filter(
      (rule) => preset[rule] === profile.rules[rule],
    );
    return (
      diploma && {
        plan: edits.takeDiploma(diploma, newId),
        names: (after) => [
          ...examItems(profile),
          ...[...untyped, ...edits.ownRulesReplaced(profile, after)].map(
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
  clearImagined: onSitting(
    ({ sitting }) => sitting.imaginedGrade !== null,
    (located, profile) => ({
      edit: edits.clearImagined(located.sitting.id),
      names: () => [imaginedPart(located, profile)],
    }),
  ),
  clearAllImagined: (profile) => ({
    edit: edits.clearImagined(),
    names: () =>
      edits.sittingsIn(profile).map((each) => imaginedPart(each, profile)),
  }),
  copyPeriod(profile, n) {
    const model = edits.modelPeriod(profile);
    const next = edits.emptyBranch("period", newId(), {
      name: "Next",
      weight: 1,
    });
    return (
      model && {
        edit: edits.inOrder(
          edits.putBranch(profile.id, next),
          edits.copyPeriod(
            next.id,
            n % 2 ? model : edits.withoutTests(model),
            newId,
          ),
        ),
        listing: NOTHING,
      }
    );
  },
  copyAssessments: onHolder(edits.isEmpty, ({ id, kind }, profile) => {
    const model = edits.modelHolder(kind, profile, profile);
    return (
      model && {
        edit: edits.copyAssessments(id, model, newId),
        listing: NOTHING,
      }
    );
  }),
  overall: onHolder(edits.blankOverall, (holder, profile) => {
    const located = edits.blankOverall(holder, profile);
    return {
      edit: edits.saveSitting(located, { realGrade: 2 }),
      names: () => [`${located.sitting.id}.realGrade`],
    };
  }),
  keepOverall: onHolder(overallOf, (holder, profile) => ({
    edit: edits.inOrder(
      edits.keepOverall(holder.id, "So far", 3),
      addBlank(holder, profile),
    ),
    names: () => [`${overallOf(holder).id}.weight`],
  })),
  dropOverall: onHolder(overallOf, (holder, profile) => ({
    edit: edits.inOrder(
      edits.dropOverall(holder.id),
      addBlank(holder, profile),
    ),
    names: () => idsIn(holder),
  })),
  firstSubject: onHolder(
    ({ kind }) => kind === "unit",
    ({ id }) => ({
      edit: edits.putBranch(id, subject("S", [])),
      listing: NOTHING,
    }),
  ),
  setGroups: onHolder(
    (holder) => !overallOf(holder),
    (holder, _, n) => ({
      edit: edits.setGroups(holder.id, someGroups(n), holder.weightMode),
      names: () => groupings(holder),
    }),
  ),
  giveGroups: onHolder(Boolean, (holder, profile, n) => ({
    edit: edits.giveGroups(holder, someGroups(n), profile),
    names: () => groupings(...edits.otherSubjects(holder, profile)),
  })),
  resitWhole: onHolder(
    ({ resit }) => !resit,
    (holder, profile) => addResit(holder, holder, profile),
  ),
  resitOne: onSitting(
    ({ sitting }) => sitting.name && !sitting.resit,
    ({ holder, sitting }, profile) => addResit(holder, sitting, profile),
  ),
  removeResit: onSitting(
    ({ first }) => first,
    ({ sitting }) => ({
      edit: edits.removeSitting(sitting.id),
      names: () => [sitting.id],
    }),
  ),
  chooseResits: ({ papers: { assessments } }, n) => ({
    edit: edits.chooseResits([pick(assessments, n)?.id], newId),
    names: () =>
      assessments.flatMap(({ resit }) =>
        resit ? [`${resit.id}.weight`, `${resit.id}.maxScore`] : [],
      ),
  }),
  option: onHolder(
    (_, { type }) => type === "secondary",
    (holder, profile, n) => ({
      edit: edits.markOption(subjectKey(holder), n % 2 === 0),
      names: () =>
        nodesOf(profile).flatMap((node) =>
          subjectKey(node) === subjectKey(holder) ? `${node.id}.isOption` : [],
        ),
    }),
  ),
  endTerm: onTerm(({ id }) => ({
    edit: edits.endTerm(id, false),
    listing: NOTHING,
  })),
  endTermExcluding: onTerm((term) => ({
    edit: edits.endTerm(term.id, true),
    names: () =>
      exclusionsIn(
        term,
        (each) =>
          !each.excluded && !/"realGrade":\d/.test(JSON.stringify(each)),
      ),
  })),
  reopenTerm: onTerm((term) => ({
    edit: edits.reopenTerm(term.id),
    names: () => exclusionsIn(term, ({ excluded }) => excluded === "atTermEnd"),
  })),
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), "diploma", "emptyExam"),
  n: fc.nat(999),
  next: fc.constantFrom("goOn", "goOn", "undo", "edit"),
});

test("no stored value changes unless it was named, and Undo gives the profile back until the next edit", async () => {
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
      const named = [...names(after), ...blankOveralls(before)];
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
