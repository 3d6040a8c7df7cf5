import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/tones";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The way on. */
  action?: Pick<ButtonProps, "label" | "onPress" | "busy" | "icon">;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile icon={icon} tone={tone} size="circle" />
      <Text variant="title" heading={2} className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="w-full max-w-sm text-center">
        {message}
      </Text>
      {action && <Button size="medium" className="mt-4 min-w-40" {...action} />}
    </View>
  );
}
