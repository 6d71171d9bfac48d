import { AppText, Note, Row, Rows } from "@/components/ui";
import { sumOf, workingOf, type Verdict, type Working } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, type Translator } from "@/i18n";

/** What changed one line's grade: a blank, a resit, a cap. */
function describeSteps(
  { t, average }: Translator,
  { start, isBlank, steps }: Working,
): string {
  const labelled = (label: string, value: string) =>
    t("format.labelled", { label, value });
  if (steps.length === 0) return isBlank ? t("working.blank") : "";
  return dotted([
    labelled(t(isBlank ? "working.blank" : "working.before"), average(start)),
    ...steps.map(({ kind, value }) =>
      labelled(t(`working.${kind}`), average(value)),
    ),
  ]);
}

/** The sum behind an average, as a student would check it by hand. */
export function WorkingRows({ verdict }: { verdict: Verdict }) {
  const translator = useTranslator();
  const { t, plain, average, figure, number, formula, scale } = translator;
  const working = workingOf(verdict.tally);
  const { lines, start, steps } = working;
  const { total, weight, isRounded } = sumOf(working, scale);
  const nameOf = (name: string) =>
    verdict.kind === "exam"
      ? plain(name === "papers" ? "list.paper" : "list.continuous")
      : name ||
        plain(lines.length > 1 ? "working.missing" : "field.overallGrade");
  const rows = [
    ...lines.map((line) => ({
      name: nameOf(line.name),
      sum: `${average(line.value)} × ${number(line.weight)}`,
      note: describeSteps(translator, workingOf(line.tally)),
    })),
    lines.length === 0
      ? { name: plain("working.blank"), sum: average(start), note: "" }
      : {
          name: plain("working.average"),
          sum: `${figure(total)} ÷ ${number(weight)} = ${average(start)}`,
          note: dotted([
            verdict.tally.partsSoFar && t("working.byGraded"),
            isRounded && t("working.rounded"),
          ]),
        },
    ...steps.map(({ kind, value, result }) => ({
      name: plain("format.labelled", {
        label: plain(`working.${kind}`),
        value: average(value),
      }),
      sum: average(result),
      note: kind === "better" || kind === "latest" ? t(`resit.${kind}`) : "",
    })),
  ];
  return (
    <Rows
      rows={rows.map(({ name, sum, note }, index) => (
        <Row
          key={index}
          name={name}
          rank={index < lines.length ? undefined : "head"}
          end={
            <AppText variant={index === rows.length - 1 ? "strong" : "body"}>
              {formula(sum)}
            </AppText>
          }
        >
          {note !== "" && <Note text={note} />}
        </Row>
      ))}
    />
  );
}
