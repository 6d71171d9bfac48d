import { RadioGroup } from "@/components/ui";
import { changeSettings } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
import { commit } from "@/stores/commit";

const OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_PACKS[value].ownName,
}));

export function LanguagePicker() {
  const { t, language: current } = useTranslator();
  return (
    <RadioGroup
      label={t("settings.language")}
      options={OPTIONS}
      value={current}
      onChange={(language) => void commit(changeSettings({ language }))}
    />
  );
}
