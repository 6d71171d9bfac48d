import { Banner } from "@/components/ui";
import { changeSettings, type Edit } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import {
  commit,
  dismissLoadProblem,
  useSnapshotStore,
} from "@/stores/snapshot-store";

function markReported(id: string): Edit {
  return (snapshot) =>
    changeSettings({
      reportedUnread: [...snapshot.settings.reportedUnread, id],
    })(snapshot);
}

/** Says what could not be read at launch. An unread profile is told of once, and then waits in Settings. */
export function LoadProblems() {
  const { t } = useTranslator();
  const problems = useSnapshotStore((state) => state.problems);
  const unread = useSnapshotStore((state) => state.unread);
  const reported = useSnapshotStore(
    ({ saved }) => saved.settings.reportedUnread,
  );
  const banners = [
    ...problems.map((problem) => ({
      key: problem,
      message: t(`load.${problem}`),
      onPress: () => dismissLoadProblem(problem),
    })),
    ...unread
      .filter(({ id }) => !reported.includes(id))
      .map(({ id, name, cause }) => ({
        key: id,
        message: t(`load.${cause}`, { name: name ?? t("unread.unnamed") }),
        onPress: () => void commit(markReported(id)),
      })),
  ];
  return banners.map(({ key, message, onPress }) => (
    <Banner
      key={key}
      isWarning
      message={message}
      action={{ label: t("action.gotIt"), onPress }}
    />
  ));
}
