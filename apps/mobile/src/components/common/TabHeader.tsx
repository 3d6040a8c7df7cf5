import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SyncMark } from "../offline/SyncMark";
import { Text } from "./Text";

const NARROW_BELOW = 360;

interface TabHeaderProps {
  leadIn: string;
  title: string;
  /** Before the titles: Home's avatar. */
  leading?: ReactNode;
  /** At the far end: the bell. */
  children?: ReactNode;
}

export function TabHeader({ leadIn, title, leading, children }: TabHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  const besideAvatar = isNarrow ? "title" : "hero";

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-4">
      {leading}
      <View className="flex-1">
        {/* The sync mark shares the lead-in's line, so that it takes no room from the title. */}
        <View className="z-10 flex-row items-center gap-1">
          <Text
            variant={leading || isNarrow ? "body" : "leadIn"}
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="flex-1"
          >
            {leadIn}
          </Text>
          <View className="-my-2.5">
            <SyncMark />
          </View>
        </View>
        <Text variant={leading ? besideAvatar : "tabTitle"} heading={1} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
