import { useIsFocused } from "@react-navigation/native";
import { use, useDeferredValue, type Context, type ReactNode } from "react";
import { CrashGuard } from "@/components/feedback";
import { ShowImaginedContext } from "@/hooks/use-evaluation";
import { ProfileContext } from "@/hooks/use-profile";
import { TranslatorContext } from "@/hooks/use-translator";

interface FocusedFirstProps<Value> {
  context: Context<Value>;
  children: ReactNode;
}

/** Passes a change on at once to the screen in view, and to hidden ones after that is drawn. */
function FocusedFirst<Value>({
  context: Shared,
  children,
}: FocusedFirstProps<Value>) {
  const latest = use(Shared);
  const isFocused = useIsFocused();
  // None while in view, so that a screen which is left just after a change does not go back to before it.
  const deferred = useDeferredValue(isFocused ? null : latest);
  return (
    <Shared value={isFocused ? latest : (deferred ?? latest)}>
      {children}
    </Shared>
  );
}

interface FramedScreen {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactNode;
}

/** The `screenLayout` of every screen. One that throws leaves the tabs and the others working. */
export function frameScreen({ navigation, children }: FramedScreen) {
  return (
    <FocusedFirst context={TranslatorContext}>
      <FocusedFirst context={ProfileContext}>
        <FocusedFirst context={ShowImaginedContext}>
          <CrashGuard
            onBack={() => {
              if (navigation.canGoBack()) navigation.goBack();
            }}
          >
            {children}
          </CrashGuard>
        </FocusedFirst>
      </FocusedFirst>
    </FocusedFirst>
  );
}
