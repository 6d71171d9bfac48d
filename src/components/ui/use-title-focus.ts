import { use, useEffect, useRef } from "react";
import type { Text } from "react-native";
import { moveFocusTo } from "@/services/screen-reader";
import { CanFocusContext } from "./overlay";

/** For the title of a sheet or a dialog, where a screen reader starts each time that comes to the front. */
export function useTitleFocus(isInFront = true) {
  const title = useRef<Text>(null);
  const canFocus = use(CanFocusContext);
  useEffect(() => {
    if (canFocus && isInFront && title.current) moveFocusTo(title.current);
  }, [canFocus, isInFront]);
  return title;
}
