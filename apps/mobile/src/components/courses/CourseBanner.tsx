import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { serverUrl } from "@/format/serverUrl";
import { useColors } from "@/theme/useColors";

/** A picture stays bright at the top, and darkens to keep the white text readable. */
const fade = { height: 120 };

interface CourseBannerProps {
  title: string;
  summary: string;
  coverUrl?: string | null;
}

export function CourseBanner({ title, summary, coverUrl }: CourseBannerProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className={`min-h-[150px] justify-end overflow-hidden rounded-3xl ${coverUrl ? "bg-surface" : "bg-cover-end"}`}
    >
      {coverUrl ? (
        <>
          <Image
            source={serverUrl(coverUrl)}
            cachePolicy="memory-disk"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient colors={["transparent", colors.scrim]} style={fade} />
        </>
      ) : (
        <LinearGradient
          colors={[colors["cover-start"], colors["cover-end"]]}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className={`gap-1 px-5 pb-5 ${coverUrl ? "bg-scrim" : "pt-5"}`}>
        <Text variant="hero" tone="on-fill" heading={2}>
          {title}
        </Text>
        {summary ? (
          <Text variant="secondary" tone="on-fill">
            {summary}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
