import { View } from "react-native";
import { AppText, Chip, Icon, Rows, Sheet, SheetGone } from "@/components/ui";
import {
  aheadOfPass,
  examOf,
  explainAhead,
  findingsOf,
  levelName,
  levelsAbove,
  resultOf,
  type Evaluation,
  type Finding,
  type Verdict,
} from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { describeLevel, describeRemark, dotted } from "@/i18n";
import { openSheet } from "@/stores/sheet-store";
import { RemarkLines } from "./remark-lines";
import { ResultRow } from "./result-row";
import { WorkingRows } from "./working";

const ICONS = {
  holds: { name: "checkmark-circle", colour: "pass" },
  missed: { name: "close-circle", colour: "fail" },
  excused: { name: "swap-vertical", colour: "offset" },
  ungraded: { name: "ellipse-outline", colour: "muted" },
} as const;

function FindingRow({ state, remarks }: Finding) {
  const translator = useTranslator();
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-4 py-1.5">
      <Icon {...ICONS[state]} />
      <AppText variant="small" className="flex-1">
        {remarks.map((remark) => describeRemark(translator, remark)).join(" ")}
      </AppText>
    </View>
  );
}

/** A node's id, or the key of a yearly average. With neither, it is the exam. */
interface WhyProps {
  id?: string;
  yearlyKey?: string;
}

function verdictFor({ id, yearlyKey }: WhyProps, evaluation: Evaluation) {
  if (id !== undefined) return resultOf(id, evaluation);
  return yearlyKey === undefined
    ? examOf(evaluation)
    : evaluation.yearly.find(({ key }) => key === yearlyKey);
}

export function WhySheet(props: WhyProps) {
  const translator = useTranslator();
  const { t, average } = translator;
  const evaluation = useEvaluation();
  const verdict = verdictFor(props, evaluation);
  if (!verdict) return <SheetGone />;
  const { tally } = verdict;
  const nameOf = (level: Verdict) =>
    describeLevel(translator, levelName(level, evaluation));
  return (
    <Sheet
      showsMore
      title={
        tally.average
          ? t("why.title", { average: average(tally.average) })
          : t("action.why")
      }
      note={dotted([
        verdict.kind === "yearly" && translator.name(verdict.name),
        nameOf(verdict),
        tally.simulated && t("result.simulated"),
      ])}
    >
      {tally.average && <WorkingRows verdict={verdict} />}
      <Rows
        title={t("exam.toPass")}
        rows={findingsOf(verdict, evaluation).map((finding, index) => (
          <FindingRow key={index} {...finding} />
        ))}
      />
      <RemarkLines remarks={explainAhead(verdict, evaluation)} />
      <Rows
        title={t("why.above")}
        rows={levelsAbove(verdict, evaluation).map((level) => (
          <ResultRow
            key={level.kind}
            alwaysHasBadge
            verdict={level}
            name={nameOf(level)}
          >
            <RemarkLines remarks={aheadOfPass(level, evaluation)} />
          </ResultRow>
        ))}
      />
    </Sheet>
  );
}

/** Opens all that a card leaves out. */
export function Why({ id }: Pick<WhyProps, "id">) {
  const { t } = useTranslator();
  return (
    <Chip
      icon="help-circle-outline"
      label={t("action.why")}
      onPress={() => openSheet(<WhySheet id={id} />)}
    />
  );
}
