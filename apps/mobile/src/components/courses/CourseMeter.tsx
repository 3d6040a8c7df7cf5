import type { Enrollment } from "@companion/core/contracts/courses";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { progressWords } from "@/format/courses/cardWords";
import { factLine } from "@/format/factLine";

/** The bar and its figure, for a row. */
export function PercentBar({ percent, status }: Pick<Enrollment, "percent" | "status">): ReactElement {
  return (
    <>
      <ProgressBar percent={percent} tone={status === "completed" ? "success" : "primary"} className="min-w-8 flex-1" />
      <Text variant="captionStrong" className="min-w-8 text-right">{`${percent}%`}</Text>
    </>
  );
}

interface CourseMeterProps extends ViewProps {
  enrollment: Enrollment;
}

/** Lessons done and time left, over the bar. Children go under it. */
export function CourseMeter({ enrollment, children, className = "", ...view }: CourseMeterProps): ReactElement {
  return (
    <View {...view} className={`flex-row flex-wrap items-center gap-x-2 gap-y-0.5 ${className}`}>
      <Text variant="caption" tone="muted" className="w-full">
        {factLine(progressWords(enrollment))}
      </Text>
      <PercentBar percent={enrollment.percent} status={enrollment.status} />
      {children}
    </View>
  );
}
