import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_PROFILES,
  MAX_COUNT,
  MAX_PROFILE_BYTES,
} from "@/constants/limits";
import type { LevelChange, RefusalReason } from "@/gradebook";
import { dotted, type Translator } from "@/i18n";
import type { Notice } from "@/stores/toast-store";

const MEGABYTE = 1_000_000;
const BACKUP_LIMITS = {
  megabytes: MAX_BACKUP_BYTES / MEGABYTE,
  profiles: MAX_BACKUP_PROFILES,
};

function describeChange(
  { t, name, average }: Translator,
  change: LevelChange,
): string {
  const { level, standing, before, after } = change;
  const [was, is] = [average(before), average(after)];
  return dotted([
    `${change.name === null ? t(`level.${level}`) : name(change.name)}: ${is}`,
    before && was !== is && t("result.was", { average: was }),
    t(`status.${standing.word}`, {}, [level]),
    standing.isProvisional && t("result.soFar"),
    standing.simulated && t("result.simulated"),
  ]);
}

function describeRefusal({ t }: Translator, reason: RefusalReason): string {
  switch (reason) {
    case "size":
      return t("limit.size", { megabytes: MAX_PROFILE_BYTES / MEGABYTE });
    case "storageFull":
    case "invalid":
      return t(`limit.${reason}`);
    default:
      return t(`limit.${reason}`, { limit: MAX_COUNT[reason] });
  }
}

export function describeNotice(translator: Translator, notice: Notice): string {
  const { t } = translator;
  switch (notice.kind) {
    case "refused":
      return describeRefusal(translator, notice.reason);
    case "backupRefused":
      return t(`backup.fault.${notice.fault}`, BACKUP_LIMITS);
    case "backupTooLarge":
      return t("toast.backupTooLarge", BACKUP_LIMITS);
    case "leftOut": {
      const names = translator.list(
        notice.names.map((name) =>
          translator.name(name ?? t("unread.unnamed")),
        ),
      );
      const leftOut = t("toast.leftOut", { names });
      return notice.isSaved ? `${t("toast.backupSaved")}\n${leftOut}` : leftOut;
    }
    case "graded":
      return notice.changes
        .map((change) => describeChange(translator, change))
        .join("\n");
    case "restored":
      return t("toast.restored", { count: notice.count });
    default:
      return t(`toast.${notice.kind}`);
  }
}
