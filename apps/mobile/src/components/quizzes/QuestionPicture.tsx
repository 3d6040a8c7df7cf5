import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { serverUrl } from "@/format/serverUrl";

const heights = { prompt: 260, review: 120, option: 72 };

interface QuestionPictureProps {
  path: string | null | undefined;
  /** An option's picture has the option's text beside it, and so no label of its own. */
  place: keyof typeof heights;
}

export function QuestionPicture({ path, place }: QuestionPictureProps): ReactElement | null {
  const [shape, setShape] = useState({ path, aspectRatio: 4 / 3, failed: false });
  if (!path) return null;
  if (shape.failed && shape.path === path) {
    return (
      <Text variant="secondary" tone="muted">
        The picture could not be loaded.
      </Text>
    );
  }
  const { aspectRatio } = shape;
  return (
    // Diagrams are mostly drawn for white paper, so they keep it in the dark theme.
    <View
      className="w-full overflow-hidden rounded-lg bg-on-fill"
      style={{ aspectRatio, maxWidth: heights[place] * aspectRatio }}
    >
      <Image
        source={serverUrl(path)}
        recyclingKey={path}
        accessibilityLabel={place === "option" ? "" : "The question’s picture"}
        contentFit="contain"
        style={{ flex: 1 }}
        onLoad={({ source }) => setShape({ path, aspectRatio: source.width / source.height || 1, failed: false })}
        onError={() => setShape({ path, aspectRatio, failed: true })}
      />
    </View>
  );
}
