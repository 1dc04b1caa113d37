import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. Nobody reads a new screen and aims at it this fast. */
export const DOUBLE_TAP_MS = 500;
/** Less than a target, so that a tap aimed at the next control is not taken for the same spot. */
const SAME_SPOT_DP = 32;

interface Tap {
  control: string;
  x: number;
  y: number;
  time: number;
}

let lastTap: Tap | undefined;

const straysFrom = (first: Tap, second: Tap) =>
  second.control !== first.control &&
  Math.abs(second.time - first.time) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT_DP;

/** A press from a screen reader or a keyboard has no place on the screen, and is no tap. */
function tapOf(control: string, event?: GestureResponderEvent): Tap | undefined {
  if (!event?.nativeEvent.pageX) return undefined;
  // When the finger lifted, which on a busy phone is well before now. A browser has that on the event itself.
  const { pageX: x, pageY: y, timestamp: time = event.timeStamp } = event.nativeEvent;
  return { control, x, y, time };
}

/**
 * Drops the second tap of a double tap when the first has put another control under the finger, or has given
 * this one another `purpose`. Quick repeats on the same control all count.
 */
export function useTapGuard(onPress?: ((event: GestureResponderEvent) => void) | null, purpose = '') {
  const id = useId();
  return (event: GestureResponderEvent) => {
    const tap = tapOf(id + purpose, event);
    if (tap && lastTap && straysFrom(lastTap, tap)) return;
    lastTap = tap;
    onPress?.(event);
  };
}
