import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Badge, Icon, Wrap, type Tone } from "@/components/ui";
import type { Standing, StatusWord } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { describeStatus } from "@/i18n";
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

interface StatusBadgeProps {
  level: Level;
  word: StatusWord;
  isShort?: boolean;
}

export function StatusBadge({ level, word, isShort }: StatusBadgeProps) {
  return (
    <Badge
      label={describeStatus(useTranslator(), level, word, isShort)}
      tone={TONE_BY_STATUS[word]}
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

interface StatusLineProps extends Standing {
  level: Level;
  className?: string;
  /** What the line starts with. */
  children?: ReactNode;
}

/** A card's status, with how far it holds. */
export function StatusLine({
  level,
  word,
  isProvisional,
  simulated,
  className,
  children,
}: StatusLineProps) {
  const { t } = useTranslator();
  return (
    <Wrap className={className}>
      {children}
      <StatusBadge level={level} word={word} />
      {word !== "incomplete" && (
        <AppText variant="caption" colour="muted" className="shrink">
          {t(isProvisional ? "result.soFar" : "result.onGradesEntered")}
        </AppText>
      )}
      {simulated && <SimulatedBadge />}
    </Wrap>
  );
}
