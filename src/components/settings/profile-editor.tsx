import { deletionQuestion } from "@/components/tree";
import { FormSheet } from "@/components/ui";
import { removeProfile } from "@/gradebook";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";
import { commit } from "@/stores/commit";
import type { Profile } from "@/types/gradebook";
import { ProfileFields } from "./profile-fields";

interface ProfileEditorProps {
  /** None for a new one. */
  profile?: Profile;
  onClose: () => void;
}

export function ProfileEditor({ profile, onClose }: ProfileEditorProps) {
  const translator = useTranslator();
  const form = useProfileForm(profile, onClose);

  async function remove(id: string): Promise<void> {
    if ((await commit(removeProfile(id))).ok) onClose();
  }

  return (
    <FormSheet
      title={translator.t(profile ? "edit.profile" : "new.profile")}
      form={form}
      session={{ close: onClose }}
      removal={
        profile && {
          onRemove: () => void remove(profile.id),
          confirmation: deletionQuestion(translator, profile, profile.type),
        }
      }
    >
      <ProfileFields form={form} isNew={!profile} />
    </FormSheet>
  );
}
