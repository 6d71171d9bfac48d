import { View } from "react-native";
import { ExamSummary } from "@/components/exam";
import { LoadProblems } from "@/components/feedback";
import { NodeCard } from "@/components/results";
import { TargetButton } from "@/components/rules";
import { ProfileSwitcher } from "@/components/settings";
import { GroupView, NextPeriod } from "@/components/tree";
import { useEvaluation } from "@/hooks/use-evaluation";

const YEAR_PATH: string[] = [];

export function YearScreen() {
  const { profile, year, yearly } = useEvaluation();
  return (
    <GroupView
      key={profile.id}
      group={profile}
      result={year}
      path={YEAR_PATH}
      yearly={yearly}
      action={<ProfileSwitcher />}
      card={
        <>
          <LoadProblems />
          <NodeCard result={year} path={YEAR_PATH}>
            <View className="flex-row flex-wrap items-center gap-x-4">
              <NextPeriod />
              <TargetButton />
            </View>
          </NodeCard>
          <ExamSummary />
        </>
      }
    />
  );
}
