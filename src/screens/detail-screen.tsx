import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { SubjectView } from "@/components/assessments";
import { NodeCard } from "@/components/results";
import { EditBranchButton, GroupView } from "@/components/tree";
import { branchesAlong } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhenGone } from "@/hooks/use-leave-when-gone";
import type { ResultsRoutes } from "@/types/navigation";

/** Period Detail, Unit Detail and Subject Detail. */
export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Period" | "Unit" | "Subject">) {
  const { path } = route.params;
  const evaluation = useEvaluation();
  const along = branchesAlong(evaluation, path);
  const result = along[path.length - 1];
  useLeaveWhenGone(!result);
  if (!result) return null;

  const { node } = result;
  const groups = along
    .map((each) => each.node)
    .filter((each) => each.kind !== "subject");
  const parent = groups[path.length - 2] ?? evaluation.profile;
  const shared = {
    path,
    onBack: navigation.goBack,
    action: <EditBranchButton branch={node} parent={parent} path={path} />,
    card: <NodeCard result={result} path={path} />,
  };
  return node.kind === "subject" ? (
    <SubjectView subject={node} {...shared} />
  ) : (
    <GroupView group={node} result={result} {...shared} />
  );
}
