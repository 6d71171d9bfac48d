import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Badge, type Tone } from "@/components/ui";
import {
  isProvisional,
  type ExamResult,
  type NodeResult,
  type Status,
} from "@/engine";
import { levelOf } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n";
import type { Level, ProfileType } from "@/types/gradebook";

export const TONE_BY_STATUS: Record<Status, Tone> = {
  passed: "pass",
  passedByCompensation: "offset",
  failed: "fail",
  blockedByFloor: "fail",
  incomplete: "muted",
};

export interface Standing {
  level: Level | "exam";
  status: Status;
  provisional: boolean;
  simulated: boolean;
}

export function standingOf(
  { node, status, tally }: Pick<NodeResult, "node" | "status" | "tally">,
  type: ProfileType,
): Standing {
  return {
    level: levelOf(node.kind, type),
    status,
    provisional: isProvisional(tally),
    simulated: tally.simulated,
  };
}

export function examStanding(exam: ExamResult): Standing {
  const { status, provisional, overall } = exam;
  return { level: "exam", status, provisional, simulated: overall.simulated };
}

/** A status agrees with its noun, so each level has its own words. */
export function statusLabel({ t }: Translator, { level, status }: Standing) {
  if (level === "course" || level === "subject" || level === "exam") {
    const own = status === "passedByCompensation" ? "passed" : status;
    return t(`status.${level}.${own}`);
  }
  return t(`status.${level}.${status}`);
}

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
  /** Only a card says that a final result is "on the grades entered". */
  isOnCard?: boolean;
  /** What the line starts with. */
  children?: ReactNode;
}

export function StatusLine({
  isOnCard = false,
  children,
  ...standing
}: StatusLineProps) {
  const translator = useTranslator();
  const { status, provisional, simulated } = standing;
  return (
    <BadgeLine>
      {children}
      <Badge
        label={statusLabel(translator, standing)}
        tone={TONE_BY_STATUS[status]}
      />
      {status !== "incomplete" && (provisional || isOnCard) && (
        <AppText variant="caption" colour="muted" className="shrink">
          {translator.t(
            provisional ? "result.soFar" : "result.onGradesEntered",
          )}
        </AppText>
      )}
      {simulated && <SimulatedBadge />}
    </BadgeLine>
  );
}
