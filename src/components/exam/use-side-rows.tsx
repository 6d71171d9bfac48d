import { useSittingRows } from "@/components/assessments";
import { AverageFigure } from "@/components/results";
import { Note, Row, type RowGroup } from "@/components/ui";
import { hasOwnList, sharesByCoefficient, type ExamResult } from "@/engine";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeWeight } from "@/i18n";
import type { Profile } from "@/types/gradebook";

function sourceOfContinuous(profile: Profile) {
  if (hasOwnList(profile))
    return profile.children.length > 0 && "exam.termsDoNotCount";
  return profile.rules.continuousByYearly
    ? "exam.fromYearly"
    : "exam.fromTerms";
}

/** One side of the exam: its share and its average, over its own rows. */
export function useSideRows(
  exam: ExamResult,
  side: "continuous" | "final",
): RowGroup {
  const translator = useTranslator();
  const profile = useProfile();
  const { weight, tally } = exam[side];
  const rows = useSittingRows(
    side === "final" ? profile.papers : profile.continuous,
  ).flatMap((group) => group.rows);
  const source = side === "continuous" && sourceOfContinuous(profile);
  const head = (
    <Row
      key={side}
      rank="head"
      name={translator.plain(
        side === "final" ? "list.paper" : "list.continuous",
      )}
      note={describeWeight(
        translator,
        weight,
        sharesByCoefficient(profile) ? "coef" : "percent",
      )}
      end={<AverageFigure tally={tally} />}
    >
      {source && <Note text={translator.t(source)} />}
    </Row>
  );
  return { rows: [head, ...rows] };
}
