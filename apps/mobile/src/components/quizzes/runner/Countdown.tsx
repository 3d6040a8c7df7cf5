import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { formatClock, formatSeconds } from "@/format/quantities";
import { useSecondsLeft } from "@/hooks/quizzes/useSecondsLeft";
import { toast } from "@/hooks/toast";
import { washClass } from "@/theme/tones";

const warnings = [
  { seconds: 60, tone: "danger", message: "Less than 1 minute left" },
  { seconds: 300, tone: "warning", message: "Less than 5 minutes left" },
] as const;

interface CountdownProps {
  deadlineAt: string;
  /** Called with false again if the server turns out to allow more time. */
  onTimeUp(isTimeUp: boolean): void;
}

export function Countdown({ deadlineAt, onTimeUp }: CountdownProps): ReactElement {
  const seconds = useSecondsLeft(deadlineAt);
  const warning = warnings.find((each) => seconds <= each.seconds);
  const tone = warning?.tone ?? "primary";
  const isTimeUp = seconds === 0;

  const warned = useRef(warning);
  useEffect(() => {
    if (warning && warning !== warned.current && !isTimeUp) toast.info(warning.message);
    warned.current = warning;
  }, [warning, isTimeUp]);

  const report = useEffectEvent(onTimeUp);
  useEffect(() => {
    report(isTimeUp);
    return () => report(false);
  }, [isTimeUp]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatSeconds(seconds)} left`}
      className={`min-h-9 flex-row items-center gap-1 rounded-full px-3 ${washClass[tone]}`}
    >
      <Icon name={warning ? "alarm-outline" : "time-outline"} size={16} tone={tone} />
      <Text variant="secondaryStrong" tone={tone} maxFontSizeMultiplier={1.4} style={{ fontVariant: ["tabular-nums"] }}>
        {formatClock(seconds)}
      </Text>
    </View>
  );
}
