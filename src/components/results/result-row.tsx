import { View, useWindowDimensions } from "react-native";
import { AppText, Row, type RowProps } from "@/components/ui";
import { justUnder, type Verdict } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { AverageFigure } from "./average-figure";
import { RemarkLines } from "./remark-lines";
import { ResultBar } from "./result-bar";
import { SimulatedBadge, StatusBadge } from "./status-line";

/** The narrowest windows that leave the name enough room beside a bar, at ordinary text size. */
const WIDTH_FOR_BAR = { withBadge: 340, without: 290 };

interface ResultRowProps extends Omit<RowProps, "name" | "badges" | "end"> {
  verdict: Verdict;
  name?: string;
  /** Otherwise a plain pass, or no grade, has none. */
  alwaysHasBadge?: boolean;
  /** For a result that no card above it speaks of. */
  saysSoFar?: boolean;
}

export function ResultRow({
  verdict,
  name,
  alwaysHasBadge,
  saysSoFar,
  children,
  ...row
}: ResultRowProps) {
  const { t, scale } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const { tally, status } = verdict;
  const saysSimulated =
    tally.simulated && (verdict.kind === "period" || verdict.kind === "exam");
  const hasBadge =
    alwaysHasBadge || (status !== "passed" && status !== "incomplete");
  const hasBar =
    tally.average &&
    !saysSimulated &&
    width >= fontScale * WIDTH_FOR_BAR[hasBadge ? "withBadge" : "without"];
  const nearMiss = justUnder(verdict.own, scale);
  return (
    <Row
      {...row}
      name={name ?? verdict.name}
      badges={
        <>
          {hasBadge && (
            <StatusBadge
              verdict={verdict}
              isShort={!alwaysHasBadge || verdict.kind === "period"}
            />
          )}
          {saysSoFar && (
            <AppText variant="caption" colour="muted">
              {t("result.soFar")}
            </AppText>
          )}
          {tally.simulated && <SimulatedBadge isSign={!saysSimulated} />}
        </>
      }
      end={
        <View
          className={`flex-row items-center justify-between gap-2 ${hasBar ? "min-w-[104px]" : ""}`}
        >
          {hasBar && (
            <ResultBar
              verdict={verdict}

              className="w-[52px]"
            />
          )}
          <AverageFigure tally={tally} />
        </View>
      }
    >
      {nearMiss.length > 0 ? (
        <>
          {children}
          <RemarkLines remarks={nearMiss} />
        </>
      ) : (
        children
      )}
    </Row>
  );
}
