import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

/** From one lift of the finger to the next. */
const DOUBLE_TAP_MS = 400;
/** About half of the smallest control, so that a quick tap on its neighbour is no double tap. */
const SAME_SPOT = 24;

let last: NativeTouchEvent | undefined;

/** Whether a press continues a double tap. TalkBack's has no place, and so never does. */
export function continuesDoubleTap({ nativeEvent: tap }: GestureResponderEvent): boolean {
  const before = last;
  last = tap;
  return (
    before !== undefined &&
    tap.timestamp - before.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(tap.pageX - before.pageX, tap.pageY - before.pageY) < SAME_SPOT
  );
}
