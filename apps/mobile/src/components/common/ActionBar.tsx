import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/**
 * The bar at a screen's foot. Buttons with `flex-1` share its width; with `grow` they stack when they must.
 * A `w-full` Notice before a `grow` button says why it did not work.
 */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-3 border-t border-border bg-page px-4 py-3">{children}</View>;
}
