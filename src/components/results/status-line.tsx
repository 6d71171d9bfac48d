import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText, Badge, Icon, Wrap, type Tone } from "@/components/ui";
import {
  hasAverage,
  isProvisional,
  type Standing,
  type Verdict,
} from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { describeStatus } from "@/i18n";

export const TONE_BY_STANDING: Record<Standing, Tone> = {
  passed: "pass",
  passedByCompensation: "offset",
  movesUp: "offset",
  failed: "fail",
  blockedByFloor: "fail",
  blockedByMinimum: "fail",
  withDebts: "warn",
  toResits: "warn",
  incomplete: "muted",
};

interface StatusBadgeProps {
  verdict: Verdict;
  isShort?: boolean;
}

export function StatusBadge({ verdict, isShort }: StatusBadgeProps) {
  return (
    <Badge
      label={describeStatus(useTranslator(), verdict, isShort)}
      tone={TONE_BY_STANDING[verdict.standing]}
    />
  );
}

/** Under a card that has said the word, a small sign is enough. */
export function SimulatedBadge({ isSign = false }: { isSign?: boolean }) {
  const label = useTranslator().t("result.simulated");
  if (!isSign) return <Badge label={label} tone="imagined" />;
  return (
    <View role="img" aria-label={label}>
      <Icon name="sparkles" size={14} colour="imagined" />
    </View>
  );
}

/** A card's status, with how far it holds. */
export function QualifiedStatus({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslator();
  return (
    <>
      <StatusBadge verdict={verdict} />
      {hasAverage(verdict) && (
        <AppText variant="caption" colour="muted" className="shrink">
          {t(
            isProvisional(verdict) ? "result.soFar" : "result.onGradesEntered",
          )}
        </AppText>
      )}
    </>
  );
}

/** A whole result in one line, after what `children` say of it. */
export function StatusLine({
  verdict,
  children,
}: PropsWithChildren<{ verdict: Verdict }>) {
  return (
    <Wrap>
      {children}
      <QualifiedStatus verdict={verdict} />
      {verdict.tally.simulated && <SimulatedBadge />}
    </Wrap>
  );
}
