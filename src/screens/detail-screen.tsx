import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { SubjectView } from "@/components/assessments";
import { EditBranchButton, GroupView } from "@/components/tree";
import { resultAt } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhenGone } from "@/hooks/use-leave-when-gone";
import type { ResultsRoutes } from "@/types/navigation";

/** Period Detail, Unit Detail and Subject Detail. */
export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Period" | "Unit" | "Subject">) {
  const { path } = route.params;
  const result = resultAt(useEvaluation(), path);
  useLeaveWhenGone(!result);
  if (!result || result.node.kind === "year") return null;

  const { node } = result;
  const shared = { result, path, onBack: navigation.goBack };
  return node.kind === "subject" ? (
    <SubjectView subject={node} {...shared} />
  ) : (
    <GroupView
      group={node}
      action={<EditBranchButton branch={node} path={path} />}
      {...shared}
    />
  );
}
