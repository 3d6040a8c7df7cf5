import type { Enrollment } from "../../contracts/courses";
import type { Calendar } from "./due";
import type { Entry } from "./entries";
import { testFor } from "./filters";
import { sortEntries } from "./sorts";

export interface Agenda {
  /** The unfinished course opened last or, before any is begun, the one to begin with. */
  featured: Enrollment | undefined;
  /** Overdue or due within 7 days, the earliest first. */
  due: Enrollment[];
}

/** Home's view of the list, by the same sorts and filters as My Courses, so that the two cannot disagree. */
export function agendaOf(entries: readonly Entry[], calendar: Calendar): Agenda {
  const upNext = sortEntries(entries, "up_next", calendar);
  const open = upNext.filter(({ enrollment }) => enrollment.status !== "completed" && enrollment.lockedReason === null);
  const begun = open.filter(({ enrollment }) => enrollment.status === "in_progress");
  const isDue = testFor(["overdue", "due_soon"], { calendar, offlineCourseIds: new Set() });
  return {
    featured: (sortEntries(begun, "last_opened", calendar)[0] ?? open[0])?.enrollment,
    due: upNext.filter(isDue).map(({ enrollment }) => enrollment),
  };
}
