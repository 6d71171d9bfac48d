import { Banner } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { dismissLoadProblem, useSnapshotStore } from "@/stores/snapshot-store";

/** Says what could not be read at launch. */
export function LoadProblems() {
  const { t } = useTranslator();
  const problems = useSnapshotStore((state) => state.problems);
  return problems.map((problem) => (
    <Banner
      key={problem}
      isWarning
      message={t(`load.${problem}`)}
      action={{
        label: t("action.gotIt"),
        onPress: () => dismissLoadProblem(problem),
      }}
    />
  ));
}
