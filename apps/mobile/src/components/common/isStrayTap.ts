import type { GestureResponderEvent } from "react-native";
import { continuesDoubleTap } from "@/device/doubleTap";

/** Someone who taps on after this many were ignored means it. */
const MOST_STRAYS = 2;

let meant = { control: null as unknown, label: undefined as string | undefined, strays: 0 };

/**
 * A double tap's second half lands on whatever its first put under the finger: Submit where Next was, or an answer
 * under a dialog. It counts only on the same control with the same label, so pages still turn as fast as one taps.
 */
export function isStrayTap(press: GestureResponderEvent, label?: string): boolean {
  const control: unknown = press.currentTarget;
  const isElsewhere = meant.control !== control || meant.label !== label;
  if (continuesDoubleTap(press) && isElsewhere && meant.strays++ < MOST_STRAYS) return true;
  meant = { control, label, strays: 0 };
  return false;
}
