import { useState } from "react";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  branchLevel,
  childKind,
  copiedBranch,
  descendants,
  emptyBranch,
  gradeKey,
  modelFor,
  putBranch,
  readBranchDraft,
  suggestedName,
  withOverallGrade,
  type BranchDraft,
  type BranchValues,
} from "@/gradebook";
import type { EditorSession } from "@/hooks/use-editor";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import type { Branch, Group, NodePath } from "@/types/gradebook";

export interface BranchEditorProps {
  parent: Group;
  parentPath: NodePath;
  session: EditorSession<Branch>;
}

export function useBranchForm({
  parent,
  parentPath,
  session,
}: BranchEditorProps) {
  const { id, item } = session;
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { plain, number } = useTranslator();
  const kind = childKind(parent, profile.type);
  const level = branchLevel(kind, profile.type);
  const unit = item?.kind === "unit" ? item : undefined;

  // Outside the form, so that it stays on from one "add another" to the next.
  const [wantsCopy, setWantsCopy] = useState(false);
  const model = item ? undefined : modelFor(kind, parent, profile);
  const copy = wantsCopy ? model : undefined;
  const copied = copy?.kind === "subject" ? copy.assessments : [];
  const gradeKeys = copied.map((_, index) => gradeKey(index));
  const takesOverallGrade = !item && !copy && kind !== "period";

  const [wantsCoefficient, setWantsCoefficient] = useState(false);
  const takesCoefficient =
    kind === "unit" &&
    (wantsCoefficient ||
      descendants(profile).some(
        (node) => node.kind === "unit" && node.coefficient !== null,
      ));

  function built(values: BranchValues): Branch {
    if (copy) return copiedBranch(copy, id, values, newId);
    const branch = emptyBranch(kind, id, values);
    const realGrade = values.overallGrade ?? null;
    if (realGrade === null) return branch;
    const name = plain("default.overallGrade");
    return withOverallGrade(
      branch,
      { name, realGrade, maxScore: profile.scale },
      newId,
    );
  }

  const form = useForm<BranchDraft, BranchValues>({
    initial: {
      name:
        item?.name ??
        suggestedName(parent.children, (position) =>
          plain(`default.${level}`, { position }),
        ),
      weight: number(item?.weight ?? DEFAULT_WEIGHT[kind]),
      coefficient: number(unit?.coefficient ?? null),
      passThreshold: number(unit?.passThreshold ?? null),
      overallGrade: "",
      isCopy: copy !== undefined,
      ...Object.fromEntries(gradeKeys.map((key) => [key, ""])),
    },
    order: [
      "name",
      "weight",
      ...(takesOverallGrade ? (["overallGrade"] as const) : gradeKeys),
      ...(takesCoefficient ? (["coefficient"] as const) : []),
      ...(unit ? (["passThreshold"] as const) : []),
    ],
    read: (draft) => readBranchDraft(draft, kind, profile, copied),
    save: (values, typed) =>
      editProfile(
        item
          ? putBranch(parentPath, item, typed)
          : putBranch(parentPath, built(values)),
      ),
    onSaved: session.close,
  });

  return {
    form,
    kind,
    level,
    model,
    copied,
    takesOverallGrade,
    takesCoefficient,
    setWantsCopy,
    askForCoefficient: () => setWantsCoefficient(true),
  };
}
