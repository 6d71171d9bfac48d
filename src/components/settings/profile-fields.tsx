import { View } from "react-native";
import { SystemPicker } from "@/components/rules";
import { AppText, Choice, SwitchRow, TextField } from "@/components/ui";
import type { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";

const TYPES = ["university", "secondary"] as const;

interface ProfileFieldsProps {
  form: ReturnType<typeof useProfileForm>;
  /** The type decides the shape of the tree, so it is chosen once. */
  isNew: boolean;
}

function NewProfileChoices({ form }: Pick<ProfileFieldsProps, "form">) {
  const { t } = useTranslator();
  const { draft, model, system, change } = form;
  const title = t("profile.type");
  return (
    <>
      <View className="gap-1">
        <AppText variant="label" colour="muted">
          {title}
        </AppText>
        <View role="radiogroup" aria-label={title} className="flex-row gap-1.5">
          {TYPES.map((type) => (
            <Choice
              key={type}
              label={t(`profile.${type}`)}
              isChosen={draft.type === type}
              onPress={() => change({ type })}
              className="min-h-[52px] flex-1"
            />
          ))}
        </View>
      </View>
      {model && (
        <SwitchRow
          label={t("copy.rules", { name: model.name })}
          {...form.field("keepsRules")}
        />
      )}
      {!(model && draft.keepsRules) && (
        <SystemPicker
          type={draft.type}
          value={system}
          onChange={(chosen) => change({ system: chosen })}
        />
      )}
    </>
  );
}

export function ProfileFields({ form, isNew }: ProfileFieldsProps) {
  const { t } = useTranslator();
  return (
    <>
      {isNew && <NewProfileChoices form={form} />}
      <TextField label={t("field.yearName")} {...form.field("name")} />
    </>
  );
}
