import type { ViewProps } from "react-native";

export interface TappableProps extends Omit<ViewProps, "role"> {
  role?: "button" | "link" | "checkbox" | "radio" | "switch" | "tab";
  disabled?: boolean;
  onPress(): void;
}
