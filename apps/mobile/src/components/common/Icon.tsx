import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type { ColorToken } from "@/theme/palettes";
import { useColors } from "@/theme/useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
  /** Give one only where no text nearby says the same. */
  label?: string;
}

export function Icon({ name, size = 20, tone = "ink", label }: IconProps): ReactElement {
  const meaning = label ? { role: "img" as const, "aria-label": label } : { "aria-hidden": true };
  const box = { width: size, height: size, lineHeight: size };
  return <Ionicons name={name} size={size} color={useColors()[tone]} style={box} {...meaning} />;
}
