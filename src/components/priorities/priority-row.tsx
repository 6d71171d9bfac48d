import { RemarkLines, StatusLine } from "@/components/results";
import { AppText, Badge, Note, Row, type Tone } from "@/components/ui";
import {
  rowLines,
  standingOf,
  type Evaluation,
  type Priority,
  type Tag,
} from "@/engine";
import { levelOf } from "@/gradebook";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";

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
  const { t, name, average } = useTranslator();
  const openNode = useOpenNode();
  const { node, tally, outlook } = result;
  const isFinal = outlook === "final";
  const { remarks, simulated } = rowLines(result, ancestors, evaluation);
  return (
    <Row
      hasChevron
      name={node.name}
      onPress={() => openNode(node.kind, path)}
      figure={<Badge label={t(`tag.${tag}`)} tone={TONE_BY_TAG[tag]} />}
    >
      <Note text={name(ancestors.slice(1).map((above) => above.node.name))} />
      {isFinal && (
        <StatusLine
          level={levelOf(node.kind, evaluation.profile.type)}
          {...standingOf(result, evaluation)}
        >
          <AppText variant="label">{average(tally.average)}</AppText>
        </StatusLine>
      )}
      <RemarkLines
        remarks={remarks}
        simulated={simulated || (tally.simulated && !isFinal)}
      />
    </Row>
  );
}
