import { Appearance } from "react-native";
import type { ThemeChoice } from "@/theme/palettes";

/** Makes what the system draws, such as the keyboard and pickers, match the app. */
export function applyThemeToSystem(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}
