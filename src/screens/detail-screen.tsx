import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import {
  HolderTools,
  PercentWarning,
  addAssessment,
  useSittingRows,
} from "@/components/assessments";
import { NodeCard, ResultList } from "@/components/results";
import {
  EndOfTerm,
  FirstStep,
  addBranch,
  editBranch,
  useBranchRows,
} from "@/components/tree";
import { Button, Chip, IconButton, Screen } from "@/components/ui";
import { childLevel, levelOf } from "@/engine";
import { childrenOf, isEmpty, nodesDownTo } from "@/gradebook";
import { useLeaveWhen } from "@/hooks/use-leave-when";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Branch } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

function Detail({ node, onBack }: { node: Branch; onBack: () => void }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const holder =
    node.kind !== "period" && childrenOf(node).length === 0 ? node : undefined;
  const { rows, edit } = useBranchRows(node);
  const sittings = useSittingRows(holder);
  const below = node.kind === "subject" ? undefined : childLevel(node, profile);

  const addsAssessment = holder && {
    label: t("add.assessment"),
    onPress: () => addAssessment(holder, profile),
  };
  const addsChild = node.kind !== "subject" &&
    below && {
      label: t(`add.${below}`),
      onPress: () => addBranch(node, profile),
    };
  // An empty unit can take either. Its system says which most students want.
  const isGradedDirectly =
    holder && (levelOf(node, profile) !== "unit" || !isEmpty(node));
  const [main, other] = isGradedDirectly
    ? [
        addsAssessment,
        addsChild && { ...addsChild, label: t("add.subjectsToUnit") },
      ]
    : [addsChild, addsAssessment];
  const chip = other && <Chip icon="add" {...other} />;

  return (
    <Screen
      title={node.name}
      onBack={onBack}
      action={
        <IconButton
          filled
          icon="create-outline"
          label={t("action.edit", { name: node.name })}
          onPress={() => editBranch(node)}
        />
      }
      footer={
        main && (
          <Button
            icon="add"
            variant={node.excluded ? "secondary" : "primary"}
            {...main}
          />
        )
      }
    >
      <ResultList
        card={
          isEmpty(node) && !node.excluded ? (
            <FirstStep
              node={node}
              adds={isGradedDirectly ? undefined : below}
            />
          ) : (
            <NodeCard node={node}>
              {node.kind === "period" && <EndOfTerm term={node} />}
              {node.excluded && (
                <Chip
                  icon="create-outline"
                  label={t("counting.label")}
                  onPress={() => editBranch(node)}
                />
              )}
            </NodeCard>
          )
        }
        groups={[
          { title: below && t(`list.${below}`), action: edit, rows },
          ...sittings,
        ]}
        closing={
          isGradedDirectly && !node.excluded ? (
            <HolderTools holder={holder}>{chip}</HolderTools>
          ) : (
            chip
          )
        }
      >
        {holder && <PercentWarning holder={holder} />}
      </ResultList>
    </Screen>
  );
}

/** Period Detail, Unit Detail and Subject Detail. */
export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Period" | "Unit" | "Subject">) {
  const node = nodesDownTo(useProfile(), route.params.id).at(-1);
  useLeaveWhen(!node);
  return node && <Detail node={node} onBack={navigation.goBack} />;
}
