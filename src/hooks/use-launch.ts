import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useLayoutEffect } from "react";
import { AppState } from "react-native";
import { applyLayoutDirection } from "@/services/layout-direction";
import { watchStorage } from "@/services/watch-storage";
import { loadSnapshot, useSnapshotStore } from "@/stores/snapshot-store";
import { writePendingDeletions } from "@/stores/undo-store";
import type { Language } from "@/types/snapshot";

void SplashScreen.preventAutoHideAsync();

/** Loads the data behind the splash screen. Gives the language once the first frame can be the right one. */
export function useLaunch(): Language | null {
  const [hasIcons, iconError] = useFonts(Ionicons.font);
  const isLoaded = useSnapshotStore((state) => state.isLoaded);
  const language = useSnapshotStore(({ saved }) => saved.settings.language);
  const isReady = isLoaded && (hasIcons || iconError !== null);

  useEffect(() => {
    void loadSnapshot();
    // Android's timers stop in the background, and a force-quit sends no event.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") void writePendingDeletions();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => watchStorage(() => void loadSnapshot()), []);

  useLayoutEffect(() => {
    if (isLoaded) applyLayoutDirection(language);
  }, [isLoaded, language]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? language : null;
}
