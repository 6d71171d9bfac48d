import { useState } from "react";
import {
  giveGroups,
  inOrder,
  otherSubjects,
  readGroupsDraft,
  setGroups,
  suggestedName,
  type GroupsDraft,
  type ProfileEdit,
} from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import type { Group, Holder } from "@/types/gradebook";

export function useGroupsForm(holder: Holder) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { plain, number } = useTranslator();
  const others = otherSubjects(holder, profile);
  const [start] = useState(
    (): Group[] =>
      holder.groups ??
      (["written", "oral"] as const).map((kind) => ({
        id: newId(),
        name: plain(`default.${kind}`),
        weight: holder.weightMode === "percent" ? 50 : 1,
      })),
  );
  function fieldsOf(groups: Group[]) {
    const fields: Omit<GroupsDraft, "ids" | "isForAll"> = {};
    for (const { id, name, weight, excluded } of groups) {
      fields[`name ${id}`] = name;
      fields[`weight ${id}`] = number(weight);
      fields[`excluded ${id}`] = Boolean(excluded);
    }
    return fields;
  }

  function editFor(draft: GroupsDraft, groups: Group[]): ProfileEdit {
    const own = setGroups(
      holder.id,
      groups,
      holder.weightMode,
      (id) => draft[`groupOf ${id}`],
    );
    return draft.isForAll
      ? inOrder(own, giveGroups(holder, groups, profile))
      : own;
  }

  const form = useForm<GroupsDraft, { edit: ProfileEdit }>({
    initial: {
      ...fieldsOf(start),
      ids: start.map(({ id }) => id),
      isForAll: false,
    },
    eager: () => true,
    read(draft) {
      const read = readGroupsDraft(draft);
      return read.ok
        ? { ok: true, value: { edit: editFor(draft, read.value.groups) } }
        : read;
    },
    save: ({ edit }, _typed, onSaved) =>
      editProfile(edit, { done: "groups", onSaved }),
  });
  const { ids } = form.draft;
  return {
    ...form,
    others,
    add(): void {
      const id = newId();
      const name = suggestedName(
        ids.map((each) => ({ name: form.draft[`name ${each}`] ?? "" })),
        (position) => plain("default.group", { position }),
      );
      form.change({
        ...fieldsOf([{ id, name, weight: 1 }]),
        ids: [...ids, id],
      });
    },
    remove: (gone: string) =>
      form.change({ ids: ids.filter((id) => id !== gone) }),
  };
}
