import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useColors } from "@/theme/useColors";

/** Fills the space that the content will take. */
export function Spinner(): ReactElement {
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={useColors().primary} aria-label="Loading" />
    </View>
  );
}
