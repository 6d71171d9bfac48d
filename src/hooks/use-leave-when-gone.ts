import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Goes back from a screen whose subject was deleted, here or in the other tab. */
export function useLeaveWhenGone(isGone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isFocused, isGone, navigation]);
}
