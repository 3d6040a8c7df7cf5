import type { GestureResponderEvent } from "react-native";
import { continuesDoubleTap } from "@/device/doubleTap";

let meant: { control: unknown; label: string | undefined } | undefined;

/**
 * A double tap's second half lands on whatever its first put under the finger: Submit where Next was, or an answer
 * under a dialog. It counts only on the same control with the same label, so pages still turn as fast as one taps.
 */
export function isStrayTap(press: GestureResponderEvent, label?: string): boolean {
  const control: unknown = press.currentTarget;
  if (continuesDoubleTap(press)) return meant?.control !== control || meant?.label !== label;
  meant = { control, label };
  return false;
}
