import { ExamLink } from "@/components/exam";
import { LoadProblems } from "@/components/feedback";
import { ProfileSwitcher } from "@/components/settings";
import { GroupView } from "@/components/tree";

import { useEvaluation } from "@/hooks/use-evaluation";

const YEAR_PATH: string[] = [];

export function YearScreen() {
  const { profile, year } = useEvaluation();
  return (
    <GroupView
      key={profile.id}
      group={profile}
      result={year}
      path={YEAR_PATH}
      action={<ProfileSwitcher />}
      notice={<LoadProblems />}
    >
      <ExamLink />
    </GroupView>
  );
}
