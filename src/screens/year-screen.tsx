import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { ExamSummary } from "@/components/exam";
import { LoadProblems, UnreadNotices } from "@/components/feedback";
import { NodeCard } from "@/components/results";
import { TargetButton } from "@/components/rules";
import { ProfileSwitcher } from "@/components/settings";
import { GroupView } from "@/components/tree";
import { Button } from "@/components/ui";
import { hasExam } from "@/engine";
import { hasAnythingToGrade } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { ResultsRoutes } from "@/types/navigation";

const YEAR_PATH: string[] = [];

export function YearScreen() {
  const { t } = useTranslator();
  const navigation = useNavigation<NavigationProp<ResultsRoutes>>();
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const isOnlyDiploma = hasExam(profile) && profile.children.length === 0;
  return (
    <GroupView
      key={profile.id}
      group={profile}
      path={YEAR_PATH}
      action={<ProfileSwitcher />}
      mainAction={
        hasAnythingToGrade(evaluation) && (
          <Button
            icon="add"
            label={t("add.grade")}
            onPress={() => navigation.navigate("AddGrade")}
          />
        )
      }
      card={
        <>
          <LoadProblems />
          <UnreadNotices />
          {!isOnlyDiploma && (
            <NodeCard node={profile} path={YEAR_PATH}>
              <TargetButton />
            </NodeCard>
          )}
          <ExamSummary />
        </>
      }
    />
  );
}
