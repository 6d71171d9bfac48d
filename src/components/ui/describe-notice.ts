import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_PROFILES,
  MAX_COUNT,
  MAX_PROFILE_BYTES,
} from "@/constants/limits";
import type { RefusalReason } from "@/gradebook";
import { dotted, type Translator } from "@/i18n";
import type { Notice } from "@/stores/toast-store";

const MEGABYTE = 1_000_000;
const BACKUP_LIMITS = {
  megabytes: MAX_BACKUP_BYTES / MEGABYTE,
  profiles: MAX_BACKUP_PROFILES,
};

/** It compares only where both averages are real. */
function describeChange(
  { t, name, average }: Translator,
  { before, after, ...graded }: Extract<Notice, { kind: "graded" }>,
): string {
  const [was, is] = [average(before?.average ?? null), average(after.average)];
  const isComparable = before?.average && !before.simulated && was !== is;
  return dotted([
    t("format.labelled", { label: name(graded.name), value: is }),
    after.simulated
      ? t("result.simulated")
      : isComparable && t("result.was", { average: was }),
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
      return describeChange(translator, notice);
    case "restored":
      return t("toast.restored", { count: notice.count });
    default:
      return t(`toast.${notice.kind}`);
  }
}
