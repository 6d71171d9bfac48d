import { Banner } from "@/components/ui";
import {
  addMissingPercent,
  percentWarning,
  setWeightMode,
  suggestedName,
  weighInProportion,
} from "@/gradebook";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { newId } from "@/services/new-id";
import type { Holder } from "@/types/gradebook";

export function PercentWarning({ holder }: { holder: Holder }) {
  const { t, plain, percent, thePercent } = useTranslator();
  const editProfile = useEditProfile();
  const warning = percentWarning(holder);
  if (!warning) return null;
  const { total, missing, remedy, invitesMissing } = warning;
  const name = suggestedName(holder.assessments, (position) =>
    plain("default.assessment", { position }),
  );
  const reweigh = Array.isArray(remedy)
    ? {
        label: t("mode.useProportions", {
          percentages: dotted(remedy.map(percent)),
        }),
        onPress: () =>
          void editProfile(weighInProportion(holder.id), { done: "weights" }),
      }
    : {
        label: t("mode.useCoefficients"),
        onPress: () => void editProfile(setWeightMode(holder.id, "coef")),
      };
  const complete = {
    label: t("mode.addMissing", { missing: percent(missing) }),
    onPress: () =>
      void editProfile(addMissingPercent(holder.id, newId(), name)),
  };
  return (
    <Banner
      isWarning
      message={t(missing ? "mode.warningToCome" : "mode.warning", {
        total: thePercent(total),
        full: thePercent(100),
      })}
      actions={[
        ...(remedy ? [reweigh] : []),
        ...(invitesMissing ? [complete] : []),
      ]}
    />
  );
}
