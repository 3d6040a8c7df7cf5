import type { ReactElement } from "react";
import { View } from "react-native";
import { washClass, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "./Icon";

const sizes = {
  small: { box: "h-10 w-10 rounded-xl", icon: 20 },
  large: { box: "h-14 w-14 rounded-xl", icon: 26 },
  circle: { box: "h-20 w-20 rounded-full", icon: 36 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export function IconTile({ icon, tone = "primary", size = "small" }: IconTileProps): ReactElement {
  return (
    <View className={`items-center justify-center ${sizes[size].box} ${washClass[tone]}`}>
      <Icon name={icon} size={sizes[size].icon} tone={tone} />
    </View>
  );
}
