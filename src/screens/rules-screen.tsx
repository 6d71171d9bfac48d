import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import {
  DraftResult,
  ExamRules,
  MoreRules,
  RuleField,
  ScaleButton,
} from "@/components/rules";
import {
  AppText,
  Button,
  FieldRow,
  FormScreen,
  Note,
  ScreenHeader,
  Section,
} from "@/components/ui";
import { systemInUse } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useRulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { withdrawOffer } from "@/stores/offer-store";
import { clearNotice, showNotice } from "@/stores/toast-store";
import type { TabRoutes } from "@/types/navigation";

export function RulesScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes, "Rules">) {
  const profile = useProfile();
  const { id, name, type } = profile;
  const { t } = useTranslator();
  const form = useRulesForm();
  const { isDirty, discard } = form;

  // The other tabs go on showing the saved rules, so they must say that these are not.
  useEffect(() => {
    if (!isDirty) return;
    // "Rules saved" must not stay up over a new change, and an Undo would take its scale away.
    clearNotice();
    withdrawOffer();
    return navigation.addListener("blur", () =>
      showNotice({ kind: "rulesUnsaved" }),
    );
  }, [isDirty, navigation]);

  // A value that was typed and put back must not hide a later change made on another screen.
  useEffect(() => {
    if (!isDirty) return navigation.addListener("blur", discard);
  }, [isDirty, discard, navigation]);

  return (
    <FormScreen
      key={id}
      header={<ScreenHeader title={t("tab.Rules")} />}
      notes={
        isDirty && (
          <>
            <AppText role="status" variant="label" colour="warn">
              {t(form.value ? "rules.unsaved" : "rules.invalid")}
            </AppText>
            {form.drafted && <DraftResult profile={form.drafted} />}
          </>
        )
      }
      buttons={
        <>
          {isDirty && (
            <Button
              variant="secondary"
              label={t("action.discard")}
              onPress={discard}
              className="grow"
            />
          )}
          <Button
            label={t("action.save")}
            disabled={!isDirty || !form.value}
            onPress={form.submit}
            className="grow-[3]"
          />
        </>
      }
    >
      <Note text={t("rules.for", { name })} />
      {type === "secondary" && <ExamRules form={form} />}
      <Section title={t("rules.grades")}>
        <ScaleButton isBlocked={isDirty} />
        <FieldRow>
          <RuleField rule="passThreshold" form={form} />
          <RuleField rule="target" form={form} />
        </FieldRow>
        {systemInUse(profile)?.roundsReports && (
          <Note text={t("rules.roundedHint")} />
        )}
        <RuleField rule="floorGrade" form={form} />
      </Section>
      <Section title={t("rules.compensation")}>
        <Note text={t("rules.compensationHint")} />
        <RuleField rule="compensateInUnit" form={form} />
        {type === "university" && (
          <RuleField rule="compensateUnits" form={form} />
        )}
        <RuleField rule="compensatePeriods" form={form} />
      </Section>
      <MoreRules form={form} />
    </FormScreen>
  );
}
