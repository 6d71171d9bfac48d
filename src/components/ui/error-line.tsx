import { useEffect } from "react";
import { announce } from "@/services/screen-reader";
import { AppText, BAR_TEXT_LIMIT } from "./app-text";
import { useIsRoomShort } from "./room";

interface ErrorLineProps {
  message: string;
  /** The field that it is about, which a screen reader names first. */
  label?: string;
}

export function ErrorLine({ message, label }: ErrorLineProps) {
  // So that it fits above the keyboard, with its field.
  const limit = useIsRoomShort() ? BAR_TEXT_LIMIT : undefined;
  useEffect(
    () => announce(label ? `${label}, ${message}` : message),
    [label, message],
  );
  return (
    <AppText
      role="alert"
      variant="small"
      colour="fail"
      className="pe-2"
      maxFontSizeMultiplier={limit}
    >
      {message}
    </AppText>
  );
}
