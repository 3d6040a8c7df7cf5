import { AccessibilityInfo, type View } from "react-native";

/** Takes the screen reader to a view. */
export function moveFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
