import { useState } from "react";
import { gradesReplaced, scoreDraft } from "@/components/assessments";
import { isGradeField } from "@/components/trial";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  branchLevel,
  childKind,
  copyAssessments,
  copyPeriod,
  descendants,
  emptyBranch,
  gradeKey,
  inOrder,
  isBare,
  modelPeriod,
  modelSubject,
  putBranch,
  putSitting,
  readBranchDraft,
  splitBranchValues,
  suggestedName,
  systemOf,
  withoutPastTests,
  type BranchDraft,
  type BranchValues,
  type ProfileEdit,
} from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import type { Branch, Group, NodePath, Profile } from "@/types/gradebook";

export interface BranchFormProps {
  parent: Group;
  parentPath: NodePath;
  /** None for a new one. */
  opened?: Branch;
  startsAsCopy?: boolean;
}

/** A unit's coefficient and a subject's credits stay out of the forms until they are in use. */
function fieldsInUse(profile: Profile) {
  const nodes = descendants(profile);
  const isUsual = systemOf(profile).hasCreditsApart === true;
  return {
    coefficient:
      isUsual || nodes.some((node) => node.kind === "unit" && node.coefficient),
    credits:
      isUsual ||
      profile.rules.creditsToMoveUp !== null ||
      nodes.some((node) => node.kind === "subject" && node.credits),
  };
}

export function useBranchForm({
  parent,
  parentPath,
  opened,
  startsAsCopy = false,
}: BranchFormProps) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { plain, number } = translator;
  const kind = childKind(parent, profile.type);
  const session = useEditor<Branch>(parent.children, kind, opened);
  const { id, item } = session;
  const level = branchLevel(kind, profile.type);
  const path = [...parentPath, id];
  const unit = item?.kind === "unit" ? item : undefined;
  const subject = item?.kind === "subject" ? item : undefined;
  const overall = (unit ?? subject)?.overall;
  const overallMax = overall?.maxScore ?? profile.scale;
  const isEmptyPeriod = item?.kind !== "period" || item.children.length === 0;
  const takesOverall = kind !== "period" && (!item || isBare(item));

  const [wantsCopy, setWantsCopy] = useState(startsAsCopy);
  // It stays on from one "add another" to the next.
  const [lastWasCopy, setLastWasCopy] = useState(startsAsCopy);
  const model =
    (kind === "period" && isEmptyPeriod && modelPeriod(profile)) ||
    (kind === "subject" && takesOverall && modelSubject(parent, profile)) ||
    undefined;
  const copy = wantsCopy ? model : undefined;
  const copied = model?.kind === "subject" ? model.assessments : [];
  const gradeKeys = copied.map((_, index) => gradeKey(index));

  const inUse = fieldsInUse(profile);
  const [wantsCoefficient, setWantsCoefficient] = useState(false);
  const takesCoefficient =
    kind === "unit" && (wantsCoefficient || inUse.coefficient);
  const takesCredits = level === "course" && inUse.credits;

  function editFor(
    values: BranchValues,
    typed: Partial<BranchValues>,
  ): ProfileEdit {
    const { fields, overall: grades } = splitBranchValues(typed);
    const edits = [
      putBranch(
        parentPath,
        item ?? emptyBranch(kind, id, splitBranchValues(values).fields),
        fields,
      ),
      putSitting({ place: path, itemId: null, isResit: false }, grades),
    ];
    if (copy?.kind === "period") {
      const unnamed = (position: number) =>
        plain("default.assessment", { position });
      const shape = level === "term" ? withoutPastTests(copy, unnamed) : copy;
      edits.push(copyPeriod(path, shape, newId));
    }
    if (copy?.kind === "subject") {
      edits.push(
        copyAssessments(
          path,
          copy,
          (index) => values[gradeKey(index)] ?? null,
          newId,
        ),
      );
    }
    return inOrder(...edits);
  }

  const { realGrade, imaginedGrade } = scoreDraft(
    translator,
    overall,
    overallMax,
  );
  const form = useForm<BranchDraft, BranchValues>({
    initial: {
      name:
        item?.name ??
        suggestedName(parent.children, (position) =>
          plain(`default.${level}`, { position }),
        ),
      weight: number(
        item?.weight ??
          (copy?.kind === "period" ? copy.weight : DEFAULT_WEIGHT[kind]),
      ),
      coefficient: number(unit?.coefficient ?? null),
      credits: number(subject?.credits ?? null),
      passThreshold: number(unit?.passThreshold ?? null),
      realGrade,
      imaginedGrade,
      excluded: item?.excluded === true,
      validated: unit?.validated === true,
      isCopy: lastWasCopy && model !== undefined,
      ...Object.fromEntries(gradeKeys.map((key) => [key, ""])),
    },
    order: [
      "name",
      "weight",
      ...(copy ? gradeKeys : takesOverall ? (["realGrade"] as const) : []),
      ...(takesCoefficient ? (["coefficient"] as const) : []),
      ...(takesCredits ? (["credits"] as const) : []),
      ...(unit ? (["passThreshold"] as const) : []),
    ],
    eager: isGradeField,
    read: (draft) => readBranchDraft(draft, kind, profile, overallMax, copied),
    save(values, typed, onSaved) {
      setLastWasCopy(wantsCopy);
      return editProfile(editFor(values, typed), {
        done: gradesReplaced(parent) ? "overall" : undefined,
        onSaved,
      });
    },
  });

  return {
    form,
    session,
    kind,
    level,
    model,
    copied,
    overallMax,
    takesOverall,
    hasImagined: imaginedGrade !== "",
    takesCoefficient,
    takesCredits,
    flipCopy(isCopy: boolean): void {
      setWantsCopy(isCopy);
      form.change({ isCopy });
    },
    askForCoefficient: () => setWantsCoefficient(true),
  };
}
