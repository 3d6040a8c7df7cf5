import type { ReactElement } from "react";
import { View } from "react-native";
import { solidClass, type Tone } from "@/theme/tones";

interface ProgressBarProps {
  percent: number;
  /** Leave it out where text nearby gives the figure: the bar is then hidden from screen readers. */
  label?: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ percent, label, tone = "primary", className = "" }: ProgressBarProps): ReactElement {
  const meaning = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.floor(percent),
      } as const)
    : { "aria-hidden": true };
  return (
    <View {...meaning} className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}>
      <View className={`h-full rounded-full ${solidClass[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
