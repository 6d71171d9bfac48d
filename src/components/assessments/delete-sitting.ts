import type { Removal } from "@/components/ui";
import { inProfile, removeSitting, type Located } from "@/gradebook";
import { sittingName, type Translator } from "@/i18n";
import { commit } from "@/stores/commit";
import { closeSheet } from "@/stores/sheet-store";
import { deleteWithUndo } from "@/stores/undo-store";

/** A line of the exam is asked about instead. */
export const hasUndo = ({ holder, first }: Located) =>
  first !== undefined || "name" in holder;

export function deleteSitting(profileId: string, id: string, name: string) {
  deleteWithUndo({ id, name, edit: inProfile(profileId, removeSitting(id)) });
}

/** What the editor's Delete does. */
export function removalOf(
  translator: Translator,
  located: Located,
  profileId: string,
): Removal {
  const { t } = translator;
  const { id } = located.sitting;
  const name = sittingName(translator, located);
  return hasUndo(located)
    ? {
        onRemove() {
          closeSheet();
          deleteSitting(profileId, id, name);
        },
      }
    : {
        onRemove: () =>
          void commit(inProfile(profileId, removeSitting(id)), closeSheet),
        confirmation: {
          title: t("delete.title", { name }),
          lines: [t("delete.final")],
        },
      };
}
