import { useState, type ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { Chip } from "./chip";

/** Keeps what few students need out of the way until it is asked for or in use. Once out, it stays out. */
export function More({
  isInUse,
  children,
}: {
  isInUse: boolean;
  children: ReactNode;
}) {
  const { t } = useTranslator();
  const [isOut, setOut] = useState(isInUse);
  if (isInUse && !isOut) setOut(true);
  return isOut ? (
    children
  ) : (
    <Chip
      icon="ellipsis-horizontal"
      label={t("action.more")}
      onPress={() => setOut(true)}
    />
  );
}
