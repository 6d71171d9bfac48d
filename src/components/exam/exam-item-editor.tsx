import { ItemEditor } from "@/components/assessments";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import { EXAM_ITEM_KIND, removeExamItem, suggestedName } from "@/gradebook";
import type { EditorSession } from "@/hooks/use-editor";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { ExamList, GradedItem } from "@/types/gradebook";

interface ExamItemEditorProps {
  list: ExamList;
  session: EditorSession<GradedItem>;
}

export function ExamItemEditor({ list, session }: ExamItemEditorProps) {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { t, plain } = useTranslator();
  const { id, item, close } = session;
  const kind = EXAM_ITEM_KIND[list];

  async function remove(): Promise<void> {
    if (await editProfile(removeExamItem(list, id))) close();
  }

  return (
    <ItemEditor
      kind={kind}
      place={list}
      session={session}
      suggested={{
        name: suggestedName(profile[list], (position) =>
          plain(`default.${kind}`, { position }),
        ),
        weight: DEFAULT_WEIGHT[kind],
      }}
      removal={
        item && {
          onRemove: remove,
          confirmation: {
            title: t("delete.title", { name: item.name }),
            lines: [t("delete.final")],
          },
        }
      }
    />
  );
}
