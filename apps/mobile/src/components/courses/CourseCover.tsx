import type { CourseSummary } from "@companion/core/contracts/courses";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { initialsOf } from "@/format/initials";
import { serverUrl } from "@/format/serverUrl";

const sizes = {
  small: { box: "h-10 w-10", text: "secondaryStrong" },
  large: { box: "h-14 w-14", text: "section" },
} as const;

interface CourseCoverProps {
  course: Pick<CourseSummary, "title" | "coverUrl">;
  size?: keyof typeof sizes;
  className?: string;
}

/** The initials lie under the picture, so they show while it loads and when it cannot. */
export function CourseCover({
  course: { title, coverUrl },
  size = "large",
  className = "",
}: CourseCoverProps): ReactElement {
  const { box, text } = sizes[size];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`items-center justify-center overflow-hidden rounded-xl bg-primary-tint ${box} ${className}`}
    >
      <Text variant={text} tone="primary" allowFontScaling={false}>
        {initialsOf(title)}
      </Text>
      {coverUrl ? (
        <Image
          source={serverUrl(coverUrl)}
          recyclingKey={coverUrl}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
