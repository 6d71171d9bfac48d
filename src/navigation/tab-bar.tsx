import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import {
  AppText,
  BAR_TEXT_LIMIT,
  Icon,
  Tappable,
  type IconName,
} from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { areUnsaved, useRulesStore } from "@/stores/rules-store";
import type { TabRoutes } from "@/types/navigation";

const ICONS: Record<keyof TabRoutes, IconName> = {
  Year: "school-outline",
  Priorities: "flag-outline",
  Rules: "options-outline",
  Settings: "settings-outline",
};

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  routeKey: string;
  name: keyof TabRoutes;
  isCurrent: boolean;
  isUnsaved: boolean;
}

function Tab({ navigation, routeKey, name, isCurrent, isUnsaved }: TabProps) {
  const { t } = useTranslator();
  return (
    <Tappable
      role="tab"
      aria-selected={isCurrent}
      aria-label={t(isUnsaved ? "tab.rulesUnsaved" : `tab.${name}`)}
      onPress={() => {
        // A stack hears this, and goes back to its start if its tab is the current one.
        navigation.emit({
          type: "tabPress",
          target: routeKey,
          canPreventDefault: true,
        });
        if (!isCurrent) navigation.navigate(name);
      }}
      className="min-h-[60px] grow items-center justify-center py-1 active:opacity-60"
    >
      <View
        className={`w-14 items-center rounded-full py-1 ${isCurrent ? "bg-accent" : "bg-page"}`}
      >
        <Icon
          name={ICONS[name]}
          size={22}
          colour={isCurrent ? "on-accent" : "muted"}
        />
        {isUnsaved && (
          <View className="absolute -top-1 end-0 rounded-full bg-page">
            <Icon name="alert-circle" size={18} colour="warn" />
          </View>
        )}
      </View>
      <AppText
        centred
        variant="tag"
        colour={isCurrent ? "ink" : "muted"}
        maxFontSizeMultiplier={BAR_TEXT_LIMIT}
      >
        {t(`tab.${name}`)}
      </AppText>
    </Tappable>
  );
}

/** The stock bar has a fixed height, which clips Arabic and large text. This one grows. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const profile = useProfile();
  const isUnsaved = useRulesStore((all) =>
    areUnsaved(profile, all[profile.id]),
  );
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          navigation={navigation}
          routeKey={key}
          name={name as keyof TabRoutes}
          isCurrent={index === state.index}
          isUnsaved={isUnsaved && name === "Rules"}
        />
      ))}
    </View>
  );
}
