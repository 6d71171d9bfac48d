import { useId, useRef, type ReactNode } from "react";
import {
  // eslint-disable-next-line no-restricted-imports -- Every other file presses through this one.
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
} from "react-native";
import useLatestCallback from "use-latest-callback";
import {
  forgetTap,
  isStray,
  noteTap,
  useTapStore,
  type Tap,
} from "@/stores/tap-store";
import { steady } from "./steady";

/** What a phone's touch and a browser's click carry. A key or a screen reader has no position, or no clicks. */
interface Activation {
  pageX?: number;
  pageY?: number;
  detail?: number;
  timestamp?: number;
}

/** For Enter on anything but a button, a browser passes its own bare event. */
const activationOf = (event: GestureResponderEvent): Activation =>
  event.nativeEvent ?? {};

const timeOf = (event: GestureResponderEvent): number =>
  activationOf(event).timestamp ?? event.timeStamp;

function readTap(control: string, event: GestureResponderEvent): Tap | null {
  const { pageX: x, pageY: y, detail } = activationOf(event);
  if (x === undefined || y === undefined || detail === 0) return null;
  const time = timeOf(event);
  return { control, x, y, startedAt: time, endedAt: time };
}

const SteadyPressable = steady<PressableProps & { children?: ReactNode }>(
  Pressable,
);

function useTapRule(control: string, onTap?: () => void) {
  const action = useLatestCallback(() => onTap?.());
  const pressedAt = useRef<number | null>(null);
  return {
    onPressIn(event: GestureResponderEvent): void {
      pressedAt.current = timeOf(event);
    },
    onPress(event?: GestureResponderEvent): void {
      const tap = event && readTap(control, event);
      const startedAt = pressedAt.current;
      pressedAt.current = null;
      if (!tap) forgetTap();
      else if (isStray({ ...tap, startedAt: startedAt ?? tap.endedAt })) return;
      else noteTap(tap);
      action();
    },
  };
}

interface TappableProps extends Omit<PressableProps, "onPress" | "onPressIn"> {
  onPress: () => void;
  children?: ReactNode;
}

/** A Pressable that ignores the second half of a double tap whose first half was on another control. */
export function Tappable({ onPress, ...props }: TappableProps) {
  const rule = useTapRule(useId(), onPress);
  return (
    <SteadyPressable
      {...props}
      {...rule}
      // Without this, VoiceOver activates a control by sending it a touch.
      onAccessibilityTap={props.disabled ? undefined : () => rule.onPress()}
    />
  );
}

/** All that a tap elsewhere redraws of a guarded control. */
function Shield({ control }: { control: string }) {
  const isUp = useTapStore(
    ({ justTapped }) => justTapped !== null && justTapped !== control,
  );
  return (
    <View
      testID="tap-shield"
      cssInterop={false}
      collapsable={false}
      pointerEvents={isUp ? "auto" : "none"}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface TapGuardProps {
  /** Stands in for a deliberate tap that the shield kept from the control. */
  onTap?: () => void;
  className?: string;
  children: ReactNode;
}

/**
 * The same rule for a control that takes its touches itself, such as a text field.
 * Those cannot be refused afterwards, so it is shielded just after a tap on another control.
 */
export function TapGuard({ onTap, className, children }: TapGuardProps) {
  const control = useId();
  const rule = useTapRule(control, onTap);

  // On a phone the control keeps its press. In a browser its click reaches the Pressable.
  function noteOwnTouch(event: GestureResponderEvent): void {
    const tap = readTap(control, event);
    if (tap && !isStray(tap)) noteTap(tap);
  }

  return (
    <SteadyPressable
      accessible={false}
      tabIndex={-1}
      className={className}
      onTouchEnd={noteOwnTouch}
      {...rule}
    >
      {children}
      <Shield control={control} />
    </SteadyPressable>
  );
}
