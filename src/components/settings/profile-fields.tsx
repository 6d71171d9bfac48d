import { View } from "react-native";
import { Choice, Section, TextField } from "@/components/ui";
import type { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";

const TYPES = ["university", "secondary"] as const;

interface ProfileFieldsProps {
  form: ReturnType<typeof useProfileForm>;
  /** The type decides the shape of the tree, so it is chosen once. */
  isNew: boolean;
}

export function ProfileFields({ form, isNew }: ProfileFieldsProps) {
  const { t } = useTranslator();
  const title = t("profile.type");
  return (
    <>
      {isNew && (
        <Section title={title}>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {TYPES.map((type) => (
              <Choice
                key={type}
                label={t(`profile.${type}`)}
                hint={t(`profile.${type}Hint`)}
                isChosen={form.draft.type === type}
                onPress={() => form.field("type").onChange(type)}
              />
            ))}
          </View>
        </Section>
      )}
      <TextField
        label={t("field.yearName")}
        onSubmit={form.submit}
        {...form.field("name")}
      />
    </>
  );
}
