import type { Entry } from "@companion/core/courses/list/entries";
import { percentComplete } from "@companion/core/courses/percent";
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
  const completed = entries.filter(({ enrollment }) => enrollment.status === "completed").length;
  const lessons = entries.reduce((sum, { enrollment }) => sum + enrollment.completedLessons, 0);
  const percent = percentComplete(completed, entries.length);

  return (
    <Card variant="hero" className="gap-3">
      <Text variant="tabTitle">{percent}% complete</Text>
      <ProgressBar percent={percent} />
      <Text variant="secondary" tone="muted">
        {entries.length > 0 ? `${formatNumber(completed)} of ${countOf(entries.length, "course")}` : "No courses yet"}
      </Text>
      <FigureStrip
        figures={[
          { label: "Time invested", value: formatMinutes(timeSpentSec / 60) },
          { label: "Lessons done", value: formatNumber(lessons) },
        ]}
      />
    </Card>
  );
}
