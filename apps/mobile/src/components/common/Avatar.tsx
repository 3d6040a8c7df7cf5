import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { initialsOf } from "@/format/initials";
import { serverUrl } from "@/format/serverUrl";
import { Text } from "./Text";

const sizes = {
  small: { box: "h-9 w-9", text: "captionStrong" },
  medium: { box: "h-12 w-12", text: "cardTitle" },
  large: { box: "h-28 w-28", text: "tabTitle" },
} as const;

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: keyof typeof sizes;
}

/** The initials lie under the photo, so they show while it loads and when it cannot. */
export function Avatar({ name, url, size = "medium" }: AvatarProps): ReactElement {
  const { box, text } = sizes[size];
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden rounded-full bg-primary-tint ${box}`}>
      <Text variant={text} tone="primary" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {url ? (
        <Image source={serverUrl(url)} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
