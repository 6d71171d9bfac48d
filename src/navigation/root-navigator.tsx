import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";
import { WelcomeScreen } from "@/screens/welcome-screen";
import { watchScreenReader } from "@/services/screen-reader";
import { setScreenReader } from "@/stores/screen-reader-store";
import { useSnapshotStore } from "@/stores/snapshot-store";
import { writePendingDeletions } from "@/stores/undo-store";
import type { RootRoutes } from "@/types/navigation";
import { SheetHost } from "./sheet-host";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { isRtl } = useTranslator();
  const { page } = usePalette();
  const hasProfile = useSnapshotStore(({ saved }) => saved.profiles.length > 0);
  useEffect(() => watchScreenReader(setScreenReader), []);
  return (
    <NavigationContainer
      direction={isRtl ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
      onStateChange={() => void writePendingDeletions()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasProfile ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
      <SheetHost />
    </NavigationContainer>
  );
}
