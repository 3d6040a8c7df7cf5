import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { applyThemeToSystem } from "@/device/appearance";
import type { ThemeChoice } from "./palettes";
import { ThemeScope } from "./ThemeScope";
import { SchemeContext } from "./useColors";

export function Theme({ choice, children }: { choice: ThemeChoice; children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  const barIcons = scheme === "dark" ? "light" : "dark";
  useEffect(() => applyThemeToSystem(choice), [choice]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <ThemeScope role="main" className="flex-1 bg-page">
        {children}
      </ThemeScope>
    </SchemeContext>
  );
}
