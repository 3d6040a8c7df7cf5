import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { serverUrl } from "@/format/serverUrl";
import { useColors } from "@/theme/useColors";

interface CourseBannerProps {
  title: string;
  summary: string;
  coverUrl?: string | null;
}

export function CourseBanner({ title, summary, coverUrl }: CourseBannerProps): ReactElement {
  const colors = useColors();
  return (
    <View className="min-h-[150px] justify-end gap-1 overflow-hidden rounded-3xl bg-cover-end p-5">
      <LinearGradient
        colors={[colors["cover-start"], colors["cover-end"]]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {coverUrl ? (
        <>
          <Image
            source={serverUrl(coverUrl)}
            cachePolicy="memory-disk"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <View className="absolute inset-0 bg-scrim" />
        </>
      ) : null}

      <Text variant="hero" tone="on-fill" heading={2}>
        {title}
      </Text>
      {summary ? (
        <Text variant="secondary" tone="on-fill">
          {summary}
        </Text>
      ) : null}
    </View>
  );
}
