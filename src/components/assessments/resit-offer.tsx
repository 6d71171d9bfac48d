import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui";
import { holderToResit, isFail, yearlyAbove, type Verdict } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { openResit } from "./open-editor";

/** Out of sight until all of a result can be sat again. */
export function ResitOffer({
  verdict,
  className,
}: {
  verdict: Verdict;
  className?: string;
}) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const holder = holderToResit(verdict, evaluation);
  if (!holder) return null;
  // Once the year's resit is due, that is the one meant by its last term's row too.
  const yearly = "name" in holder && yearlyAbove(holder, evaluation);
  const forYear = holder === (yearly && holderToResit(yearly, evaluation));
  return (
    <View className={className}>
      <Chip
        icon="refresh"
        label={t("add.resit")}
        onPress={() => openResit(holder, forYear, evaluation.profile)}
      />
    </View>
  );
}

/** A row, and under it the offer if it is failed. */
export function WithResitOffer({
  verdict,
  children,
}: {
  verdict: Verdict;
  children: ReactNode;
}) {
  return (
    <>
      {children}
      {isFail(verdict) && (
        <ResitOffer verdict={verdict} className="px-4 pb-2" />
      )}
    </>
  );
}
