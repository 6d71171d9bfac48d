import { useState } from "react";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import { branchLevel, childKind, counts, systemOf } from "@/engine";
import {
  blankOverall,
  copyAssessments,
  copyPeriod,
  descendants,
  emptyBranch,
  emptyCopy,
  countingOf,
  gradeKey,
  hasCredits,
  inOrder,
  marksOf,
  modelHolder,
  modelPeriod,
  putBranch,
  readBranchDraft,
  saveSitting,
  suggestedName,
  withoutTests,
  BRANCH_TEXTS,
  type BranchDraft,
  type BranchFields,
  type BranchValues,
  type ProfileEdit,
} from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import type { Branch, Parent } from "@/types/gradebook";

export interface BranchOptions {
  startsAsCopy?: boolean;
  isOption?: true;
}

function ownFields(values: Partial<BranchValues>): Partial<BranchFields> {
  const texts = BRANCH_TEXTS.filter((key) => key in values).map((key) => [
    key,
    values[key],
  ]);
  return {
    ...(Object.fromEntries(texts) as Partial<BranchFields>),
    ...marksOf(values.counting),
  };
}

/** Edits `branch`, or else makes a new child of `parent`. */
export function useBranchForm(
  parent: Parent,
  branch: Branch | undefined,
  { startsAsCopy, isOption }: BranchOptions,
) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { plain, number } = useTranslator();
  const kind = childKind(parent, profile);
  const level = branchLevel(kind, profile);
  const [id, setId] = useState(() => branch?.id ?? newId());
  // It stays on from one "add another" to the next.
  const [wasCopy, setWasCopy] = useState(startsAsCopy ?? level === "term");
  const unit = branch?.kind === "unit" ? branch : undefined;
  const siblings: Branch[] = parent.children;

  const mayCopy = (!branch || startsAsCopy) && level !== "unit";
  const model = !mayCopy
    ? undefined
    : kind === "period"
      ? modelPeriod(profile)
      : modelHolder(kind, parent, profile);
  const copied =
    model && model.kind !== "period"
      ? emptyCopy(model, profile, String).assessments
      : [];
  const gradeKeys = copied.map((_, index) => gradeKey(index));
  const takesOverall = kind !== "period" && !branch;
  const takesCredits = kind === "subject" && hasCredits(kind, profile);
  const takesCoefficient =
    kind === "unit" &&
    (systemOf(profile).hasCreditsApart ||
      descendants(profile).some(
        (node) => node.kind === "unit" && node.coefficient,
      ));

  function editFor(
    values: BranchValues,
    typed: Partial<BranchValues>,
  ): ProfileEdit {
    const { name, weight, overall, isCopy, copiesTests } = values;
    const node =
      branch ??
      emptyBranch(kind, id, {
        name,
        weight,
        ...ownFields(values),
        ...(isOption && { isOption }),
      });
    const edits = [putBranch(parent.id, node)];
    const blank = node.kind !== "period" && blankOverall(node, profile);
    if (blank && overall !== null)
      edits.push(saveSitting(blank, { realGrade: overall }));
    if (isCopy && model?.kind === "period")
      edits.push(
        copyPeriod(
          id,
          level === "term" && !copiesTests ? withoutTests(model) : model,
          newId,
        ),
      );
    else if (isCopy && model && model.kind !== "period")
      edits.push(
        copyAssessments(
          id,
          model,
          newId,
          gradeKeys.map((key) => values[key] ?? null),
        ),
      );
    return inOrder(...edits, putBranch(parent.id, node, ownFields(typed)));
  }

  // A period that is added weighs what it was taken to weigh before.
  const usualWeight =
    (kind === "period" && siblings.filter(counts).pop()?.weight) ||
    DEFAULT_WEIGHT[kind];
  const startsCopied = wasCopy && model !== undefined;
  const form = useForm<BranchDraft, BranchValues>({
    initial: {
      name:
        branch?.name ??
        suggestedName(siblings, (position) =>
          plain(`default.${level}`, { position }),
        ),
      weight: number(branch?.weight ?? usualWeight),
      coefficient: number(unit?.coefficient ?? null),
      credits: number((branch?.kind === "subject" && branch.credits) || null),
      passThreshold: number(unit?.passThreshold ?? null),
      overall: "",
      counting: countingOf(branch ?? {}),
      isCopy: startsCopied,
      copiesTests: false,
      ...Object.fromEntries(gradeKeys.map((key) => [key, ""])),
    },
    suggest: ({ isCopy = startsCopied }) =>
      isCopy && model?.kind === "period"
        ? { weight: number(model.weight) }
        : {},
    order: ({ isCopy }) => [
      "name",
      ...(kind === "period" ? [] : (["weight"] as const)),
      ...(isCopy ? gradeKeys : takesOverall ? (["overall"] as const) : []),
      ...(takesCoefficient ? (["coefficient"] as const) : []),
      ...(takesCredits ? (["credits"] as const) : []),
    ],
    eager: (field) => ["overall", ...gradeKeys].includes(field),
    variant: hasCredits(kind, profile) ? "credits" : undefined,
    read: (draft) => readBranchDraft(draft, kind, profile, copied),
    save(values, typed, onSaved) {
      setWasCopy(values.isCopy);
      return editProfile(editFor(values, typed), { onSaved });
    },
  });

  return {
    form,
    kind,
    level,
    model,
    copied,
    takesOverall,
    takesCoefficient,
    takesCredits,
    startAnother: () => setId(newId()),
  };
}
