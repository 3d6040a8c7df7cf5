import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { shadows } from "@/theme/shadows";
import type { TextTone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const variants = {
  filled: { box: "bg-primary-fill", tone: "on-fill" },
  outlined: { box: "border border-border", tone: "ink" },
  soft: { box: "bg-primary-tint", tone: "primary" },
  plain: { box: "", tone: "primary" },
  /** For a tinted ground, where blue text alone would be too faint. */
  card: { box: "bg-card", tone: "primary" },
  danger: { box: "bg-danger-fill", tone: "on-fill" },
  softDanger: { box: "bg-danger-tint", tone: "danger" },
} satisfies Record<string, { box: string; tone: TextTone }>;

/** Large text takes every label to about 26 points and no further, or a pinned button would fill a small phone. */
const sizes = {
  large: { box: "min-h-14 rounded-xl px-4", text: "section", icon: 20, growth: 1.4 },
  medium: { box: "min-h-12 rounded-xl px-4", text: "label", icon: 18, growth: 1.6 },
  small: { box: "min-h-11 min-w-11 rounded-lg px-3.5", text: "secondaryStrong", icon: 16, growth: 1.8 },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is too little: "Resume Fire safety". */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, icon, busy = false, disabled = false, spokenLabel, className = "" } = props;
  const { box, tone } = variants[props.variant ?? "filled"];
  const size = sizes[props.size ?? "large"];
  const colors = useColors();

  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={tone === "on-fill" ? shadows.button : undefined}
      className={`items-center justify-center py-1.5 ${box} ${size.box} ${disabled ? "opacity-50" : ""} ${className}`}
    >
      <View className={`max-w-full flex-row items-center gap-2 ${busy ? "opacity-0" : ""}`}>
        {icon && <Icon name={icon} size={size.icon} tone={tone} />}
        <Text variant={size.text} tone={tone} maxFontSizeMultiplier={size.growth} className="shrink text-center">
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} className="absolute" />}
    </Tappable>
  );
}
