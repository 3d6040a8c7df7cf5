import type { ReactElement } from "react";
import { Pill, type PillProps } from "@/components/common/Pill";
import type { Mark, MarkKind } from "@/format/courses/cardWords";

export const markLooks: Record<MarkKind, Omit<PillProps, "label">> = {
  overdue: { tone: "danger", icon: "alert-circle" },
  soon: { tone: "warning", icon: "time-outline" },
  later: { tone: "muted", icon: "calendar-outline" },
  locked: { tone: "muted", icon: "lock-closed" },
  out_of_attempts: { tone: "danger", icon: "close-circle" },
  awaiting_grading: { tone: "primary", icon: "hourglass-outline" },
  not_started: { tone: "muted" },
  completed: { tone: "success", icon: "checkmark-circle" },
  new_content: { tone: "primary", icon: "sparkles" },
  certificate_earned: { tone: "success", icon: "ribbon" },
  certificate_offered: { tone: "muted", icon: "ribbon-outline" },
  offline: { tone: "muted", icon: "arrow-down-circle" },
};

/** Pills, for a row that wraps. They are keyed by place, so a recycled card reuses them. */
export function Marks({ marks }: { marks: readonly Mark[] }): ReactElement[] {
  return marks.map(({ kind, text }, place) => <Pill key={place} label={text} {...markLooks[kind]} />);
}
