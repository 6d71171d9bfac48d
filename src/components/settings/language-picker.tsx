import { View } from "react-native";
import { Choice } from "@/components/ui";
import { changeSettings } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
import { commit } from "@/stores/commit";

export function LanguagePicker() {
  const { t, language: current } = useTranslator();
  return (
    <View
      role="radiogroup"
      aria-label={t("settings.language")}
      className="flex-row flex-wrap gap-1.5"
    >
      {LANGUAGES.map((language) => (
        <Choice
          key={language}
          label={LANGUAGE_PACKS[language].ownName}
          isChosen={language === current}
          onPress={() => void commit(changeSettings({ language }))}
          className="grow"
        />
      ))}
    </View>
  );
}
