import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_PROFILES,
  MAX_COUNT,
  MAX_PROFILE_BYTES,
} from "@/constants/limits";
import type { RefusalReason } from "@/gradebook";
import type { Translator } from "@/i18n";
import type { Notice } from "@/stores/toast-store";

const MEGABYTE = 1_000_000;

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
      return t(`backup.fault.${notice.fault}`, {
        megabytes: MAX_BACKUP_BYTES / MEGABYTE,
        profiles: MAX_BACKUP_PROFILES,
      });
    case "restored":
      return t("toast.restored", { count: notice.count });
    default:
      return t(`toast.${notice.kind}`);
  }
}
