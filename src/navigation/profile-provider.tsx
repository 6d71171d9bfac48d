import type { ReactNode } from "react";
import { scaleOf } from "@/engine";
import { ShowImaginedContext } from "@/hooks/use-evaluation";
import { ProfileContext, useVisibleProfile } from "@/hooks/use-profile";
import { TranslatorContext, useTranslator } from "@/hooks/use-translator";
import { translatorFor } from "@/i18n";
import { useSnapshotStore } from "@/stores/snapshot-store";

/** Gives screens and sheets the profile in view, if there is one, and a translator on its scale. */
export function ProfileProvider({ children }: { children: ReactNode }) {
  const profile = useVisibleProfile();
  const showImagined = useSnapshotStore(
    ({ saved }) => saved.settings.showImagined,
  );
  const { language } = useTranslator();
  const translator = translatorFor(language, profile && scaleOf(profile));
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
