import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";

/** A longer value, such as "1 h 30 min", gets a wider column to stay on one line. */
const LONG_VALUE = 8;

export interface Figure {
  value: string;
  label: string;
}

export function FigureStrip({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row rounded-2xl bg-surface py-3">
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          className={`justify-between px-1 ${value.length > LONG_VALUE ? "flex-[1.5]" : "flex-1"} ${index > 0 ? "border-l border-border" : ""}`}
        >
          <Text variant="title" maxFontSizeMultiplier={1.4} className="text-center">
            {value}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
