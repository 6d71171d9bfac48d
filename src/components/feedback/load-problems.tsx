import { Banner } from "@/components/ui";
import { changeSettings, type Edit } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { commit } from "@/stores/commit";
import { dismissLoadProblem, useSnapshotStore } from "@/stores/snapshot-store";

function markReported(id: string): Edit {
  return (snapshot) =>
    changeSettings({
      reportedUnread: [...snapshot.settings.reportedUnread, id],
    })(snapshot);
}

function Notice({
  message,
  onPress,
}: {
  message: string;
  onPress: () => void;
}) {
  const { t } = useTranslator();
  return (
    <Banner
      isWarning
      message={message}
      actions={[{ label: t("action.gotIt"), onPress }]}
    />
  );
}

/** Says what could not be read at launch, apart from single profiles. */
export function LoadProblems() {
  const { t } = useTranslator();
  const problems = useSnapshotStore((state) => state.problems);
  return problems.map((problem) => (
    <Notice
      key={problem}
      message={t(`load.${problem}`)}
      onPress={() => dismissLoadProblem(problem)}
    />
  ));
}

/** An unread profile is told of once, and then waits in Settings. */
export function UnreadNotices() {
  const { t } = useTranslator();
  const unread = useSnapshotStore((state) => state.unread);
  const reported = useSnapshotStore(
    ({ saved }) => saved.settings.reportedUnread,
  );
  return unread
    .filter(({ id }) => !reported.includes(id))
    .map(({ id, name, cause }) => (
      <Notice
        key={id}
        message={t(`load.${cause}`, { name: name ?? t("unread.unnamed") })}
        onPress={() => void commit(markReported(id))}
      />
    ));
}
