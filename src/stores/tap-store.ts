import { create } from "zustand";

/** From one tap's end to the next one's start. */
export const DOUBLE_TAP_MS = 350;
/** Wider than a finger drifts between two taps, and narrower than a button. */
const SAME_SPOT = 32;

interface Spot {
  x: number;
  y: number;
}

/** Its times are those of the touch itself, so a slow redraw cannot make it look late. */
export interface Tap extends Spot {
  control: string;
  startedAt: number;
  endedAt: number;
}

interface TapState {
  last: Tap | null;
  /** The control of a tap that a second one may still follow. */
  justTapped: string | null;
}

export const useTapStore = create<TapState>(() => ({
  last: null,
  justTapped: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function isSameSpot(first: Spot, second: Spot): boolean {
  return Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT;
}

/** Whether this is the second half of a double tap that was meant for another control. */
export function isStray(tap: Tap): boolean {
  const { last } = useTapStore.getState();
  return (
    last !== null &&
    last.control !== tap.control &&
    tap.startedAt - last.endedAt < DOUBLE_TAP_MS &&
    isSameSpot(last, tap)
  );
}

export function noteTap(tap: Tap): void {
  clearTimeout(timer);
  timer = setTimeout(
    () => useTapStore.setState({ justTapped: null }),
    DOUBLE_TAP_MS,
  );
  useTapStore.setState({ last: tap, justTapped: tap.control });
}

/** After a key, the next tap is a new one. */
export function forgetTap(): void {
  clearTimeout(timer);
  useTapStore.setState(useTapStore.getInitialState());
}
