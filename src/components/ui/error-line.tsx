import { useEffect } from "react";
import { announce } from "@/services/screen-reader";
import { AppText } from "./app-text";

interface ErrorLineProps {
  message: string;
  /** The field that it is about, which a screen reader names first. */
  label?: string;
}

export function ErrorLine({ message, label }: ErrorLineProps) {
  useEffect(
    () => announce(label ? `${label}, ${message}` : message),
    [label, message],
  );
  return (
    <AppText role="alert" variant="small" colour="fail" className="pe-2">
      {message}
    </AppText>
  );
}
