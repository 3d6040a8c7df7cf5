import { overallCompletion } from "@companion/core/achievements/completion";
import type { Entry } from "@companion/core/courses/list/entries";
import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { FigureStrip } from "@/components/common/FigureStrip";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Text } from "@/components/common/Text";
import { countOf, formatMinutes, formatNumber } from "@/format/quantities";

interface CompletionProps {
  entries: readonly Entry[];
  timeSpentSec: number;
}

/** Counted from the course list itself, so that it always agrees with My Courses. */
export function Completion({ entries, timeSpentSec }: CompletionProps): ReactElement {
  const { percent, completedLessons, totalLessons, completedCourses } = overallCompletion(
    entries.map(({ enrollment }) => enrollment),
  );

  return (
    <Card variant="hero" className="gap-3">
      <Text variant="tabTitle" maxFontSizeMultiplier={1.5}>
        {percent}% complete
      </Text>
      <ProgressBar percent={percent} />
      <Text variant="secondary" tone="muted">
        {entries.length > 0
          ? `${formatNumber(completedLessons)} of ${countOf(totalLessons, "lesson")}`
          : "No courses yet"}
      </Text>
      <FigureStrip
        figures={[
          { label: "Time invested", value: formatMinutes(timeSpentSec / 60) },
          { label: "Courses done", value: formatNumber(completedCourses) },
        ]}
      />
    </Card>
  );
}
