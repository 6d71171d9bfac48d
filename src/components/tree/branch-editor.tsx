import { FormSheet, TextField } from "@/components/ui";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  branchLevel,
  childKind,
  putBranch,
  readBranchDraft,
  removeBranch,
  suggestedName,
} from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Branch, Group, NodePath } from "@/types/gradebook";
import { deletionQuestion } from "./deletion-question";

interface BranchEditorProps {
  parent: Group;
  parentPath: NodePath;
  id: string;
  /** None for a new one. */
  item?: Branch;
  onClose: () => void;
}

/** Adds, edits or deletes a period, a unit or a subject. */
export function BranchEditor({
  parent,
  parentPath,
  id,
  item,
  onClose,
}: BranchEditorProps) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { t, plain, number } = translator;
  const kind = childKind(parent, profile.type);
  const level = branchLevel(kind, profile.type);
  const form = useForm({
    initial: {
      name:
        item?.name ??
        suggestedName(parent.children, (position) =>
          plain(`default.${level}`, { position }),
        ),
      weight: number(item?.weight ?? DEFAULT_WEIGHT[kind]),
      passThreshold: number(item?.kind === "unit" ? item.passThreshold : null),
    },
    read: (draft) => readBranchDraft(draft, kind, profile),
    save: (fields) => editProfile(putBranch(parentPath, kind, id, fields)),
    onSaved: onClose,
  });

  async function remove(): Promise<void> {
    if (await editProfile(removeBranch(parentPath, id))) onClose();
  }

  return (
    <FormSheet
      title={t(item ? `edit.${level}` : `new.${level}`)}
      form={form}
      onClose={onClose}
      removal={
        item && {
          onRemove: remove,
          confirmation: deletionQuestion(translator, item, profile.type),
        }
      }
    >
      <TextField
        label={t("field.name")}
        autoFocus={!item}
        onSubmit={form.submit}
        {...form.field("name")}
      />
      <TextField
        isNumber
        label={t(`field.weight.${kind}`)}
        onSubmit={form.submit}
        {...form.field("weight")}
      />
      {kind === "unit" && (
        <TextField
          isNumber
          label={t("field.ownThreshold")}
          placeholder={t("field.optional")}
          hint={t("field.ownThresholdHint", {
            limit: profile.rules.passThreshold,
          })}
          onSubmit={form.submit}
          {...form.field("passThreshold")}
        />
      )}
    </FormSheet>
  );
}
