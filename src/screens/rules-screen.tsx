import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { View } from "react-native";
import { CompensationRules, ExamRules, MarkRules } from "@/components/rules";
import { AppText, Button, FormScroll, Note, Screen } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import { useRulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { clearNotice, showNotice } from "@/stores/toast-store";
import type { TabRoutes } from "@/types/navigation";

export function RulesScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes, "Rules">) {
  const { name, type } = useProfile();
  const { t } = useTranslator();
  const form = useRulesForm();
  const { isDirty } = form;

  // The other tabs go on showing the saved rules, so they must say that these are not.
  useEffect(() => {
    navigation.setOptions({ tabBarBadge: isDirty ? "!" : undefined });
    if (!isDirty) return;
    // "Rules saved" must not stay up over a new change.
    clearNotice();
    return navigation.addListener("blur", () =>
      showNotice({ kind: "rulesUnsaved" }),
    );
  }, [isDirty, navigation]);

  return (
    <Screen
      title={t("tab.Rules")}
      footer={
        <>
          {isDirty && (
            <AppText role="status" variant="label" colour="warn">
              {t(form.isValid ? "rules.unsaved" : "rules.invalid")}
            </AppText>
          )}
          <View className="flex-row flex-wrap gap-2">
            {isDirty && (
              <Button
                variant="secondary"
                label={t("action.discard")}
                onPress={form.discard}
                className="grow"
              />
            )}
            <Button
              label={t("action.save")}
              disabled={!isDirty || !form.isValid}
              onPress={form.submit}
              className="grow-[3]"
            />
          </View>
        </>
      }
    >
      <FormScroll>
        <Note text={t("rules.for", { name })} />
        {type === "secondary" && <ExamRules form={form} />}
        <MarkRules form={form} />
        <CompensationRules form={form} />
      </FormScroll>
    </Screen>
  );
}
