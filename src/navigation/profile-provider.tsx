import type { ReactNode } from "react";
import { ShowImaginedContext } from "@/hooks/use-evaluation";
import { ProfileContext, useVisibleProfile } from "@/hooks/use-profile";
import { TranslatorContext, useTranslator } from "@/hooks/use-translator";
import { translatorIn } from "@/i18n";
import { useSnapshotStore } from "@/stores/snapshot-store";

/** Gives screens and sheets the profile in view, if there is one, and a translator for it. */
export function ProfileProvider({ children }: { children: ReactNode }) {
  const profile = useVisibleProfile();
  const showImagined = useSnapshotStore(
    ({ saved }) => saved.settings.showImagined,
  );
  const outer = useTranslator();
  const translator = profile ? translatorIn(outer.language, profile) : outer;
  return (
    <TranslatorContext value={translator}>
      <ProfileContext value={profile ?? null}>
        <ShowImaginedContext value={showImagined}>
          {children}
        </ShowImaginedContext>
      </ProfileContext>
    </TranslatorContext>
  );
}
