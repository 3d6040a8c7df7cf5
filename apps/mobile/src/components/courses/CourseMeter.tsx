import type { Enrollment } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { progressWords } from "@/format/courses/cardWords";
import { factLine } from "@/format/courses/factLine";

export function PercentBar({ enrollment: { percent, status } }: { enrollment: Enrollment }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar percent={percent} tone={status === "completed" ? "success" : "primary"} className="flex-1" />
      <Text variant="captionStrong" className="min-w-8 text-right">{`${percent}%`}</Text>
    </View>
  );
}

/** Lessons done and time left, over the bar. */
export function CourseMeter({ enrollment }: { enrollment: Enrollment }): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="caption" tone="muted">
        {factLine(progressWords(enrollment))}
      </Text>
      <PercentBar enrollment={enrollment} />
    </View>
  );
}
