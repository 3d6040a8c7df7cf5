import type { ReactElement } from "react";
import { View } from "react-native";
import { washClass, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** It is as wide as its text inside a row, so put it in one. */
export function Pill({ label, tone = "muted", icon }: PillProps): ReactElement {
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${washClass[tone]}`}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="captionStrong" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
