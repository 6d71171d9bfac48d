import { MarkEditor } from "@/components/assessments";
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import { putPaper, removePaper, suggestedName } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Mark } from "@/types/gradebook";

interface PaperEditorProps {
  id: string;
  item?: Mark;
  onClose: () => void;
}

export function PaperEditor({ id, item, onClose }: PaperEditorProps) {
  const { papers } = useProfile();
  const editProfile = useEditProfile();
  const { t, plain } = useTranslator();

  async function remove(): Promise<void> {
    if (await editProfile(removePaper(id))) onClose();
  }

  return (
    <MarkEditor
      kind="paper"
      mark={item}
      suggested={{
        name: suggestedName(papers, (position) =>
          plain("default.paper", { position }),
        ),
        weight: DEFAULT_WEIGHT.paper,
      }}
      save={({ date: _none, ...fields }) =>
        editProfile(putPaper({ id, ...fields }))
      }
      removal={
        item && {
          onRemove: remove,
          confirmation: {
            title: t("delete.title", { name: item.name }),
            lines: [t("delete.final")],
          },
        }
      }
      onClose={onClose}
    />
  );
}
