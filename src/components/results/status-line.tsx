import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Badge, type Tone } from "@/components/ui";
import type { NodeResult, Status } from "@/engine";
import { levelOf } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import type { Level, ProfileType } from "@/types/gradebook";

const TONE_BY_STATUS: Record<Status, Tone> = {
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

/** A status agrees with its noun, so each level has its own words. */
export function StatusLine({
  level,
  status,
  provisional,
  simulated,
}: Standing) {
  const { t } = useTranslator();
  let label: string;
  if (level === "course" || level === "subject" || level === "exam") {
    const own =
      status === "passed" || status === "incomplete" ? status : "failed";
    label = t(`status.${level}.${own}`);
  } else {
    label = t(`status.${level}.${status}`);
  }
  return (
    <BadgeLine>
      <Badge label={label} tone={TONE_BY_STATUS[status]} />
      {status !== "incomplete" && (
        <AppText variant="caption" colour="muted" className="shrink">
          {t(provisional ? "result.soFar" : "result.onGradesEntered")}
        </AppText>
      )}
      {simulated && <SimulatedBadge />}
    </BadgeLine>
  );
}

export function standingOf(
  { node, status, provisional, tally }: NodeResult,
  type: ProfileType,
): Standing {
  const level = levelOf(node.kind, type);
  return { level, status, provisional, simulated: tally.simulated };
}
