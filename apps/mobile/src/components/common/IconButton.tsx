import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorToken } from "@/theme/palettes";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const variants = {
  round: { box: "h-12 w-12 rounded-full bg-surface", tone: "ink" },
  ring: { box: "h-12 w-12 rounded-full border border-border", tone: "ink" },
  /** As tall as a search field. */
  soft: { box: "h-14 w-14 rounded-2xl bg-primary-tint", tone: "primary" },
  /** As tall as a large button. */
  outlined: { box: "h-14 w-14 rounded-xl border border-border", tone: "ink" },
  plain: { box: "h-11 w-11 rounded-full", tone: "muted" },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  tone?: ColorToken;
  /** A red count at the corner. Say it in the label too. */
  count?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, count = 0, disabled = false, className = "" } = props;
  const { box, tone } = variants[props.variant ?? "round"];

  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`items-center justify-center ${box} ${disabled ? "opacity-50" : ""} ${className}`}
    >
      <Icon name={icon} size={22} tone={props.tone ?? tone} />
      {count > 0 && (
        <View
          aria-hidden
          className="absolute -right-1 -top-1 h-5 min-w-5 justify-center rounded-full bg-danger-fill px-1"
        >
          <Text variant="captionStrong" tone="on-fill" maxFontSizeMultiplier={1.2} className="text-center">
            {count > 9 ? "9+" : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
