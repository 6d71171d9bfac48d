import { WithResitOffer } from "@/components/assessments";
import { OutOf, RemarkLines, SimulatedBadge } from "@/components/results";
import { AppText, Badge, Note, Row, type Tone } from "@/components/ui";
import {
  ancestorsOf,
  isRow,
  priorityLines,
  type Evaluation,
  type Priority,
  type Tag,
} from "@/engine";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { describeOn, describeStatus, dotted } from "@/i18n";

const TONE_BY_TAG: Record<Tag, Tone> = {
  focus: "fail",
  watch: "warn",
  relax: "pass",
};

/** It is given its evaluation, since a row far down is redrawn late and must not mix two. */
export function PriorityRow({
  result,
  tag,
  evaluation,
}: Priority & { evaluation: Evaluation }) {
  const translator = useTranslator();
  const { t, name, list, average, figure, needed } = translator;
  const { profile } = evaluation;
  const openNode = useOpenNode();
  const { node, tally, outlook } = result;
  const { ask, remarks } = priorityLines(result, evaluation);
  const period =
    profile.children.filter(({ children }) => children.length > 0).length > 1
      ? ancestorsOf(node.id, evaluation).at(-2)
      : undefined;
  const status = describeStatus(translator, result, true);
  return (
    <WithResitOffer verdict={result}>
      <Row
        name={node.name}
        rank={isRow(result) && outlook !== "final" ? "head" : undefined}
        note={period && name(period.name)}
        onPress={() => openNode(node)}
        badges={
          <>
            <Badge label={t(`tag.${tag}`)} tone={TONE_BY_TAG[tag]} />
            {tally.simulated && <SimulatedBadge isSign />}
            {ask && (
              <AppText variant="small" colour="muted" className="w-full">
                {dotted([
                  describeOn(translator, ask),
                  !isRow(result) && t("priorities.unitAlone"),
                ])}
              </AppText>
            )}
          </>
        }
        end={
          outlook === "final" ? (
            <Note text={list([status, average(tally.average)])} />
          ) : (
            ask && (
              <OutOf
                variant={isRow(result) ? "large" : "strong"}
                grade={figure(ask.grade)}
                maxScore={ask.maxScore}
                words={needed(ask.grade, ask.maxScore)}
              />
            )
          )
        }
      >
        {remarks.length > 0 && <RemarkLines remarks={remarks} />}
      </Row>
    </WithResitOffer>
  );
}
