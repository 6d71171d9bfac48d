import { NeededLines, StatusLine, standingOf } from "@/components/results";
import { AppText, Badge, Note, Row, type Tone } from "@/components/ui";
import {
  isPass,
  missingPercent,
  type Evaluation,
  type Priority,
  type Tag,
} from "@/engine";
import { branchLevel } from "@/gradebook";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { justUnder, priorityOutlook, whyStatus } from "@/i18n";

const TONE_BY_TAG: Record<Tag, Tone> = {
  focus: "fail",
  watch: "warn",
  relax: "pass",
};

interface PriorityRowProps {
  priority: Priority;
  evaluation: Evaluation;
}

export function PriorityRow({
  priority: { result, ancestors, path, tag },
  evaluation,
}: PriorityRowProps) {
  const translator = useTranslator();
  const { t, average, thePercent } = translator;
  const openNode = useOpenNode();
  const { type } = evaluation.profile;
  const { node, tally, outlook, threshold } = result;
  const noun = branchLevel(node.kind === "unit" ? "unit" : "subject", type);
  const isFinal = outlook === "final";
  // A figure that seems to pass, beside a status that does not, needs its reason.
  const isOverruled =
    !isPass(result.status) && result.reason.rule !== "underThreshold";
  const why = isOverruled
    ? whyStatus(translator, result, evaluation.profile).join(" ")
    : justUnder(translator, tally.average, threshold);
  const missing = node.kind === "subject" ? missingPercent(node) : 0;
  const needed = priorityOutlook(translator, result, ancestors, evaluation);

  return (
    <Row
      hasChevron
      name={node.name}
      onPress={() => openNode(node.kind, path)}
      figure={<Badge label={t(`tag.${tag}`)} tone={TONE_BY_TAG[tag]} />}
    >
      <Note
        text={t(`priorities.in.${noun}`, {
          name: ancestors.slice(1).map((above) => above.node.name),
        })}
      />
      {isFinal && (
        <StatusLine {...standingOf(result, type)}>
          <AppText variant="label">{average(tally.average)}</AppText>
        </StatusLine>
      )}
      {isFinal && why && <Note text={why} />}
      <NeededLines
        lines={needed.lines}
        simulated={needed.simulated && !(isFinal && tally.simulated)}
      />
      {missing > 0 && (
        <Note
          text={t("note.percentToCome", { missing: thePercent(missing) })}
        />
      )}
    </Row>
  );
}
