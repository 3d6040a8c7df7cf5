import "@/theme/web.css";
import type { ThemeChoice } from "@/theme/palettes";

export function applyThemeToSystem(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === "system" ? "light dark" : choice;
}
