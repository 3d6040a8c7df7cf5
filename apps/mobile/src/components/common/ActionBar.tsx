import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** The bar at a screen's foot. Give each button that should stretch `className="flex-1"`. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-3 border-t border-border bg-page px-4 py-3">{children}</View>;
}
