import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashGuard, RestartPrompt } from "@/components/feedback";
import { Directed } from "@/components/ui";
import { useLaunch } from "@/hooks/use-launch";
import { useTranslator } from "@/hooks/use-translator";
import { RootNavigator } from "@/navigation/root-navigator";

export function App() {
  const isReady = useLaunch();
  const { isRtl } = useTranslator();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Directed isRtl={isRtl} className="flex-1 bg-page">
            <StatusBar style="auto" />
            <CrashGuard>
              <RootNavigator />
            </CrashGuard>
            <RestartPrompt />
          </Directed>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
