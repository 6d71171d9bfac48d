import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { SubjectView } from "@/components/assessments";
import { NodeCard } from "@/components/results";
import { EditBranchButton, EndOfTerm, GroupView } from "@/components/tree";
import { resultAt } from "@/engine";
import { nodesAlong } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhen } from "@/hooks/use-leave-when";
import type { ResultsRoutes } from "@/types/navigation";

/** Period Detail, Unit Detail and Subject Detail. */
export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Period" | "Unit" | "Subject">) {
  const { path } = route.params;
  const evaluation = useEvaluation();
  const along = nodesAlong(evaluation.profile, path);
  const node = along[path.length - 1];
  useLeaveWhen(!node);
  if (!node) return null;

  const groups = along.filter((each) => each.kind !== "subject");
  const editing = {
    branch: node,
    parent: groups[path.length - 2] ?? evaluation.profile,
    path,
  };
  const isRunning = resultAt(evaluation, path)?.isOpenEnded === true;
  const shared = {
    path,
    onBack: navigation.goBack,
    action: <EditBranchButton {...editing} />,
  };
  return node.kind === "subject" ? (
    <SubjectView
      subject={node}
      shortcut={<EditBranchButton offersCopy {...editing} />}
      {...shared}
    />
  ) : (
    <GroupView
      card={
        <NodeCard node={node} path={path}>
          {node.kind === "period" && (
            <EndOfTerm
              term={node}
              isRunning={isRunning && node.children.length > 0}
            />
          )}
        </NodeCard>
      }
      group={node}
      shortcut={
        node.kind === "period" && <EditBranchButton offersCopy {...editing} />
      }
      {...shared}
    />
  );
}
