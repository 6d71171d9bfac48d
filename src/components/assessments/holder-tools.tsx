import type { ReactNode } from "react";
import { Chip, Choices, Wrap } from "@/components/ui";
import { overallOf, resultOf } from "@/engine";
import { setWeightMode } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Holder, WeightMode } from "@/types/gradebook";
import { editGroups } from "./groups-sheet";
import { ResitOffer } from "./resit-offer";

/** What stands under a subject's rows. `children` are more chips. */
export function HolderTools({
  holder,
  children,
}: {
  holder: Holder;
  children: ReactNode;
}) {
  const { t } = useTranslator();
  const editProfile = useEditProfile();
  const { id, weightMode, groups } = holder;
  const result = resultOf(id, useEvaluation());
  return (
    <>
      {!overallOf(holder) && (
        <Choices<WeightMode>
          label={t(groups ? "mode.labelGroups" : "mode.label")}
          value={weightMode}
          onChange={(mode) => void editProfile(setWeightMode(id, mode))}
          options={[
            { value: "coef", label: t("mode.coef") },
            { value: "percent", label: t("mode.percent") },
          ]}
        />
      )}
      <Wrap>
        {result && <ResitOffer verdict={result} className="max-w-full" />}
        <Chip
          icon="layers-outline"
          label={t(groups ? "groups.edit" : "groups.split")}
          onPress={() => editGroups(holder)}
        />
        {children}
      </Wrap>
    </>
  );
}
