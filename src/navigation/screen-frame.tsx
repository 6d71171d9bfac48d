import { useIsFocused, useNavigationState } from "@react-navigation/native";
import {
  startTransition,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { Platform } from "react-native";
import { CrashGuard } from "@/components/feedback";
import { ShowImaginedContext } from "@/hooks/use-evaluation";
import { ProfileContext } from "@/hooks/use-profile";
import { TranslatorContext } from "@/hooks/use-translator";

interface ScreenFrameProps {
  route: { key: string };
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactNode;
}

/** A hidden screen keeps what it last showed, and catches up in the render that focuses it. */
function useHeldWhileHidden<Value>(latest: Value, routeKey: string): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(latest);
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (wasFocused !== isFocused) setWasFocused(isFocused);
  // A screen that is left by its own save still shows it, as it slides away.
  if ((isFocused || wasFocused) && held !== latest) setHeld(latest);

  // An iPhone's back swipe reveals the screen underneath before it is focused.
  const mayBeRevealed = useNavigationState(
    ({ type, routes, index }) =>
      Platform.OS === "ios" &&
      type === "stack" &&
      routes[index - 1]?.key === routeKey,
  );
  useEffect(() => {
    if (mayBeRevealed) startTransition(() => setHeld(latest));
  }, [latest, mayBeRevealed]);
  return held;
}

function ScreenFrame({ route, navigation, children }: ScreenFrameProps) {
  const translator = use(TranslatorContext);
  const profile = use(ProfileContext);
  const showImagined = use(ShowImaginedContext);
  const latest = useMemo(
    () => ({ translator, profile, showImagined }),
    [translator, profile, showImagined],
  );
  const held = useHeldWhileHidden(latest, route.key);
  return (
    <TranslatorContext value={held.translator}>
      <ProfileContext value={held.profile}>
        <ShowImaginedContext value={held.showImagined}>
          <CrashGuard
            onBack={() => navigation.canGoBack() && navigation.goBack()}
          >
            {children}
          </CrashGuard>
        </ShowImaginedContext>
      </ProfileContext>
    </TranslatorContext>
  );
}

/** The `screenLayout` of every screen. One that throws leaves the tabs and the others working. */
export function frameScreen(screen: ScreenFrameProps) {
  return <ScreenFrame {...screen} />;
}
