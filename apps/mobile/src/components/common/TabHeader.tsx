import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SyncMark } from "../offline/SyncMark";
import { Text } from "./Text";

interface TabHeaderProps {
  leadIn: string;
  title: string;
  /** Before the titles: Home's avatar. */
  leading?: ReactNode;
  /** At the far end: the bell. */
  children?: ReactNode;
}

export function TabHeader({ leadIn, title, leading, children }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-4">
      {leading}
      <View className="flex-1">
        <Text variant={leading ? "body" : "leadIn"} tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {leadIn}
        </Text>
        <Text variant={leading ? "hero" : "tabTitle"} heading={1} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      <SyncMark />
      {children}
    </View>
  );
}
