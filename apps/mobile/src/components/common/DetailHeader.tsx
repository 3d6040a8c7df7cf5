import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const exits = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

interface DetailHeaderProps {
  title: string;
  exit?: keyof typeof exits;
  /** At the far end. */
  children?: ReactNode;
}

export function DetailHeader({ title, exit = "back", children }: DetailHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <View className="min-w-12 shrink-0 grow basis-0 items-start">
        <IconButton {...exits[exit]} onPress={navigation.goBack} />
      </View>
      <Text
        variant="section"
        heading={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="max-w-[60%] shrink text-center"
      >
        {title}
      </Text>
      <View className="min-w-12 shrink-0 grow basis-0 flex-row items-center justify-end gap-2">{children}</View>
    </View>
  );
}
