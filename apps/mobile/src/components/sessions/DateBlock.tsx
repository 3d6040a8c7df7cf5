import type { ReactElement } from "react";
import { View } from "react-native";
import { useDates } from "@/hooks/useDates";
import { Text } from "../common/Text";

export function DateBlock({ moment }: { moment: string }): ReactElement {
  const dates = useDates();
  return (
    <View className="min-w-16 items-center self-start rounded-2xl bg-primary-tint px-2 py-2.5">
      <Text variant="overline" tone="primary" maxFontSizeMultiplier={1.3}>
        {dates.month(moment)}
      </Text>
      <Text variant="hero" tone="primary" maxFontSizeMultiplier={1.3}>
        {dates.dayOfMonth(moment)}
      </Text>
    </View>
  );
}
