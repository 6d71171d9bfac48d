import { RemarkLines } from "@/components/results";
import { AppText, Row, Rows } from "@/components/ui";
import { bandRows, explainBands, type ExamResult } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

const COLOUR_BY_STATE = {
  secured: "pass",
  reached: "pass",
  enough: "pass",
  lost: "muted",
  missed: "muted",
  short: "muted",
} as const;

/** What each band needs on all that is left. */
export function BandTable({ exam }: { exam: ExamResult }) {
  const { t, plain, needed } = useTranslator();
  const evaluation = useEvaluation();
  return (
    <Rows
      title={t(exam.bands.length > 1 ? "rule.bands" : "exam.toPass")}
      note={<RemarkLines remarks={explainBands(exam, evaluation)} />}
      rows={bandRows(exam, evaluation).map(({ name, from, state }) => (
        <Row
          key={name}
          name={plain("exam.band", {
            label: plain(name ? `band.${name}` : "rule.target"),
            from,
          })}
          end={
            <AppText
              variant="label"
              colour={
                typeof state === "string" ? COLOUR_BY_STATE[state] : "ink"
              }
              className="max-w-full"
            >
              {typeof state === "string"
                ? t(`exam.${state}`)
                : t("exam.needs", {
                    needed: needed(state.grade, state.maxScore),
                  })}
            </AppText>
          }
        />
      ))}
    />
  );
}
