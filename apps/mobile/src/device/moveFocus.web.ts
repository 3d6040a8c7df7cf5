import type { View } from "react-native";

/** Takes the keyboard and the screen reader to a view, without making it a tab stop. */
export function moveFocus(view: View): void {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}
