import type { ReactElement } from "react";
import { CrashGuard } from "@/components/feedback";

interface GuardedScreen {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

/** A `screenLayout`: a screen that throws leaves the tabs and the other screens working. */
export function guardScreen({ navigation, children }: GuardedScreen) {
  return (
    <CrashGuard
      onBack={() => {
        if (navigation.canGoBack()) navigation.goBack();
      }}
    >
      {children}
    </CrashGuard>
  );
}
