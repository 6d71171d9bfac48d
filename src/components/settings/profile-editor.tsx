import { deletionQuestion } from "@/components/tree";
import { FormSheet } from "@/components/ui";
import { removeProfile } from "@/gradebook";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";
import { commit } from "@/stores/commit";
import { closeSheet, unlessOtherSheet } from "@/stores/sheet-store";
import type { Profile } from "@/types/gradebook";
import { ProfileFields } from "./profile-fields";

/** Without a `profile`, it makes a new one. */
export function ProfileEditor({
  profile,
  onSaved,
}: {
  profile?: Profile;
  onSaved?: () => void;
}) {
  const translator = useTranslator();
  const form = useProfileForm(profile, onSaved);

  async function remove(id: string): Promise<void> {
    const close = unlessOtherSheet(closeSheet);
    // Not in `onSaved`: this can pop screens, and a modal must not close in the commit that does.
    if ((await commit(removeProfile(id))).ok) close();
  }

  return (
    <FormSheet
      title={translator.t(profile ? "edit.profile" : "new.profile")}
      form={form}
      removal={
        profile && {
          onRemove: () => void remove(profile.id),
          confirmation: deletionQuestion(translator, profile, profile),
        }
      }
    >
      <ProfileFields form={form} isNew={!profile} />
    </FormSheet>
  );
}
