import { useState } from "react";
import { AfterOverall } from "@/components/assessments";
import { Button, FormSheet, Note, SheetGone } from "@/components/ui";
import { childKind, childLevel, levelOf } from "@/engine";
import { childrenOf, isFull, nodesDownTo, removeBranch } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import { checkRoom } from "@/stores/toast-store";
import type { Branch, Parent, Profile } from "@/types/gradebook";
import { BranchFields } from "./branch-fields";
import { deletionQuestion } from "./deletion-question";
import { useBranchForm, type BranchOptions } from "./use-branch-form";

function BranchSheet({
  parent,
  branch,
  ...options
}: BranchOptions & { parent: Parent; branch?: Branch }) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { t } = translator;
  const [justSaved, setJustSaved] = useState<string>();
  const branchForm = useBranchForm(parent, branch, options);
  const { form, kind, level, startAnother } = branchForm;
  const addsAnother =
    !branch && kind !== "period" && !isFull([...parent.children, form], kind);

  function goOn(): void {
    setJustSaved(form.value?.name);
    startAnother();
  }

  return (
    <FormSheet
      title={branch ? t(`edit.${levelOf(branch, profile)}`) : t(`new.${level}`)}
      note={parent.kind === "year" ? undefined : translator.name(parent.name)}
      form={form}
      onward={addsAnother ? { label: t("action.saveAndAdd"), goOn } : undefined}
      justSaved={justSaved}
      removal={
        branch && {
          onRemove: () =>
            void editProfile(removeBranch(parent.id, branch.id), {
              onSaved: closeSheet,
            }),
          confirmation: deletionQuestion(translator, branch, profile),
        }
      }
    >
      {parent.kind === "unit" && parent.assessments.length > 0 && (
        <Note text={t("field.movesIntoSubject", { name: parent.name })} />
      )}
      <BranchFields {...branchForm} isNew={!branch} />
    </FormSheet>
  );
}

/** `id` is the parent's for a new one, and else the branch's own. */
function BranchEditor({
  id,
  isNew,
  ...options
}: BranchOptions & { id: string; isNew: boolean }) {
  const profile = useProfile();
  const [node, above] = [profile, ...nodesDownTo(profile, id)].reverse();
  const parent = isNew ? node : above;
  if (node?.id !== id || !parent || parent.kind === "subject")
    return <SheetGone />;
  return (
    <BranchSheet
      {...options}
      parent={parent}
      branch={childrenOf(parent).find((child) => child === node)}
    />
  );
}

/** Opens the form of a new period, unit or subject. */
export function addBranch(
  parent: Parent,
  profile: Profile,
  options?: BranchOptions,
): void {
  if (!checkRoom(parent.children, childKind(parent, profile))) return;
  const editor = <BranchEditor isNew id={parent.id} {...options} />;
  openSheet(
    parent.kind === "unit" ? (
      <AfterOverall holder={parent} staysAs="subject">
        {editor}
      </AfterOverall>
    ) : (
      editor
    ),
  );
}

export function AddBranchButton({ parent }: { parent: Parent }) {
  const { t } = useTranslator();
  const profile = useProfile();
  return (
    <Button
      icon="add"
      label={t(`add.${childLevel(parent, profile)}`)}
      onPress={() => addBranch(parent, profile)}
    />
  );
}

export function editBranch({ id }: Branch, options?: BranchOptions): void {
  openSheet(<BranchEditor isNew={false} id={id} {...options} />);
}
