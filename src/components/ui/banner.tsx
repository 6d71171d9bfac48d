import { useEffect } from "react";
import { View } from "react-native";
import { announce } from "@/services/screen-reader";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";

interface BannerProps {
  message: string;
  isWarning?: boolean;
  /** Buttons under the message. */
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({
  message,
  isWarning = false,
  actions = [],
}: BannerProps) {
  const colour = isWarning ? "warn" : "muted";
  useEffect(() => {
    if (isWarning) announce(message);
  }, [isWarning, message]);
  return (
    <View
      className={`gap-2 rounded-xl p-3 ${isWarning ? "bg-warn-tint" : "border border-line bg-surface"}`}
    >
      <View role={isWarning ? "alert" : undefined} className="flex-row gap-2">
        <Icon
          name={isWarning ? "warning-outline" : "information-circle-outline"}
          colour={colour}
        />
        <AppText variant="small" colour={colour} className="flex-1">
          {message}
        </AppText>
      </View>
      {actions.map((action) => (
        <Button key={action.label} variant="compact" {...action} />
      ))}
    </View>
  );
}
