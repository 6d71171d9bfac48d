import { AverageFigure, NearMiss, StatusLine } from "@/components/results";
import { Row } from "@/components/ui";
import { hasRealGrade, standingOf, type YearlySubject } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useOpenNode } from "@/hooks/use-open-node";

/** A pupil's subject over the year. It opens the subject in the latest term that she has begun. */
export function YearlyRow({ subject }: { subject: YearlySubject }) {
  const evaluation = useEvaluation();
  const openNode = useOpenNode();

  function open(): void {
    const { terms } = subject;
    const latest =
      terms.filter(({ term }) => hasRealGrade(term.node)).pop() ?? terms[0]!;
    openNode("subject", [latest.term.node.id, latest.subject.node.id]);
  }

  return (
    <Row
      hasChevron
      name={subject.name}
      onPress={open}
      figure={<AverageFigure tally={subject.tally} />}
    >
      <StatusLine level="subject" {...standingOf(subject, evaluation)} />
      <NearMiss verdict={subject} />
    </Row>
  );
}
