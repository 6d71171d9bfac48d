import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Badge, type Tone } from "@/components/ui";
import type { Standing, StatusWord } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import type { Level } from "@/types/gradebook";

export const TONE_BY_STATUS: Record<StatusWord, Tone> = {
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

export function BadgeLine({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {children}
    </View>
  );
}

export function SimulatedBadge() {
  const { t } = useTranslator();
  return <Badge label={t("result.simulated")} tone="imagined" />;
}

interface StatusLineProps extends Standing {
  /** A status agrees with its noun. */
  level: Level | "exam";
  /** Only a card says that a final result is "on the grades entered". */
  isOnCard?: boolean;
  /** Takes the short wording, where the status has one. */
  isTight?: boolean;
  /** What the line starts with. */
  children?: ReactNode;
}

export function StatusLine({
  level,
  word,
  isProvisional,
  simulated,
  isOnCard = false,
  isTight = false,
  children,
}: StatusLineProps) {
  const { t } = useTranslator();
  return (
    <BadgeLine>
      {children}
      <Badge
        label={t(`status.${word}`, {}, isTight ? ["short", level] : [level])}
        tone={TONE_BY_STATUS[word]}
      />
      {word !== "incomplete" && (isProvisional || isOnCard) && (
        <AppText variant="caption" colour="muted" className="shrink">
          {t(isProvisional ? "result.soFar" : "result.onGradesEntered")}
        </AppText>
      )}
      {simulated && <SimulatedBadge />}
    </BadgeLine>
  );
}
