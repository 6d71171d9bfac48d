import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashGuard, RestartPrompt } from "@/components/feedback";
import { Directed } from "@/components/ui";
import { useLaunch } from "@/hooks/use-launch";
import { TranslatorContext } from "@/hooks/use-translator";
import { translatorFor } from "@/i18n";
import { ProfileProvider } from "@/navigation/profile-provider";
import { RootNavigator } from "@/navigation/root-navigator";

export function App() {
  const language = useLaunch();
  if (!language) return null;
  const translator = translatorFor(language);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TranslatorContext value={translator}>
            <Directed isRtl={translator.isRtl} className="flex-1 bg-page">
              <StatusBar style="auto" />
              <CrashGuard>
                <ProfileProvider>
                  <RootNavigator />
                </ProfileProvider>
              </CrashGuard>
              <RestartPrompt />
            </Directed>
          </TranslatorContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
