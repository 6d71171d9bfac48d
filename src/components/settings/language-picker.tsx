import { View } from "react-native";
import { Choice, Section } from "@/components/ui";
import { changeSettings } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
import { commit } from "@/stores/snapshot-store";

export function LanguagePicker() {
  const { t, language: current } = useTranslator();

  const title = t("settings.language");
  return (
    <Section title={title}>
      <View
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap gap-2"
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
    </Section>
  );
}
