import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useSheetStore } from "@/stores/sheet-store";

/** Goes back, but only once no sheet is open: closing a modal while a screen is popped has frozen iPhones. */
export function useLeaveWhen(condition: boolean, onLeft?: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDue = useSheetStore(({ sheet }) => condition && isFocused && !sheet);
  const leave = useEffectEvent(() => {
    navigation.goBack();
    onLeft?.();
  });
  useEffect(() => {
    if (isDue) leave();
  }, [isDue]);
}
