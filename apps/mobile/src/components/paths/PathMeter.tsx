import { percentComplete } from "@companion/core/courses/percent";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { countOf } from "@/format/quantities";
import type { PathProgress } from "@/hooks/courses/usePaths";

export function PathMeter({ path: { steps, completedSteps } }: { path: PathProgress }): ReactElement {
  const percent = percentComplete(completedSteps, steps.length);
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {`${completedSteps} of ${countOf(steps.length, "course")} completed`}
      </Text>
      <ProgressBar percent={percent} tone={percent === 100 ? "success" : "primary"} />
    </View>
  );
}
