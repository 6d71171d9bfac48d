import { useState } from "react";
import { View } from "react-native";
import { AppText, Button, Heading, Sheet, TextButton } from "@/components/ui";
import {
  explain,
  levelName,
  standingOf,
  type Explanation,
  type NodeResult,
} from "@/engine";
import { levelOf } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { describeLevel, describeRemark } from "@/i18n";
import { AverageFigure } from "./average-figure";
import { RemarkLines } from "./remark-lines";
import { SimulatedBadge, StatusLine } from "./status-line";

interface WhyProps {
  result: NodeResult;
  ancestors: NodeResult[];
}

function LevelAbove({ level, ahead }: Explanation["above"][number]) {
  const translator = useTranslator();
  const evaluation = useEvaluation();
  const { kind } = level.pass.owner;
  return (
    <View role="listitem" className="border-b border-line py-1.5">
      <View className="flex-row items-center gap-2">
        <AppText variant="strong" className="min-w-0 flex-1">
          {describeLevel(translator, levelName(level))}
        </AppText>
        <AverageFigure tally={level.tally} />
      </View>
      <StatusLine
        level={
          kind === "exam"
            ? kind
            : levelOf(
                kind === "yearly" ? "subject" : kind,
                evaluation.profile.type,
              )
        }
        {...standingOf(level, evaluation)}
      />
      <RemarkLines remarks={ahead} />
    </View>
  );
}

function WhySheet({
  result,
  ancestors,
  onClose,
}: WhyProps & { onClose: () => void }) {
  const translator = useTranslator();
  const { t } = translator;
  const { remarks, simulated, above } = explain(
    result,
    ancestors,
    useEvaluation(),
  );
  return (
    <Sheet
      title={t("action.why")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t("action.gotIt")}
          onPress={onClose}
          className="flex-1"
        />
      }
    >
      <View role="list" className="items-start">
        {simulated && <SimulatedBadge />}
        {remarks.map((remark, index) => (
          <View
            key={index}
            role="listitem"
            className="w-full border-b border-line py-2"
          >
            <AppText variant={"ask" in remark ? "label" : "small"}>
              {describeRemark(translator, remark)}
            </AppText>
          </View>
        ))}
      </View>
      {above.length > 0 && (
        <View>
          <Heading title={t("why.above")} />
          <View role="list">
            {above.map((row, index) => (
              <LevelAbove key={index} {...row} />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}

/** Opens all that a card leaves out. */
export function Why(props: WhyProps) {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TextButton label={t("action.why")} onPress={() => setOpen(true)} />
      {isOpen && <WhySheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
