import type { Enrollment } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { progressWords } from "@/format/courses/cardWords";
import { factLine } from "@/format/courses/factLine";

/** Lessons done, time left and the percent, over the bar. */
export function CourseMeter({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { percent, status } = enrollment;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {factLine(progressWords(enrollment))}
        </Text>
        <Text variant="captionStrong">{`${percent}%`}</Text>
      </View>
      <ProgressBar percent={percent} tone={status === "completed" ? "success" : "primary"} />
    </View>
  );
}
