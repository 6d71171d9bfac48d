import { translatorFor, type Translator } from "@/i18n";
import { useSnapshotStore } from "@/stores/snapshot-store";

export function useTranslator(): Translator {
  return translatorFor(
    useSnapshotStore(({ saved }) => saved.settings.language),
  );
}
