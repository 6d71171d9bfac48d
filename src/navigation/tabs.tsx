import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { RulesScreen } from "@/screens/rules-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import type { TabRoutes } from "@/types/navigation";
import { frameScreen } from "./screen-frame";
import { PrioritiesStack, YearStack } from "./results-stack";
import { TabBar } from "./tab-bar";

// Already so on phones. In a browser, it takes the other tabs out of the page's layout and focus order.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Year" component={YearStack} />
      <Tab.Screen name="Priorities" component={PrioritiesStack} />
      <Tab.Screen name="Rules" component={RulesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
