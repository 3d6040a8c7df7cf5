import type { Enrollment } from "../../contracts/courses";
import { searchText } from "./search";

/** An enrollment with what searching and sorting need worked out ahead, so that a keystroke only compares. */
export interface Entry {
  enrollment: Enrollment;
  text: string;
  titleRank: number;
  /** Null once the course is completed: nothing is due then. */
  due: number | null;
  lastOpened: number | null;
  completed: number | null;
}

const titles = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

function momentOf(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

export function dueMoment(enrollment: Pick<Enrollment, "status" | "dueAt">): number | null {
  return enrollment.status === "completed" ? null : momentOf(enrollment.dueAt);
}

export function entriesOf(enrollments: readonly Enrollment[]): Entry[] {
  return [...enrollments]
    .sort((a, b) => titles.compare(a.course.title, b.course.title) || (a.id < b.id ? -1 : 1))
    .map((enrollment, titleRank) => ({
      enrollment,
      text: searchText(enrollment.course),
      titleRank,
      due: dueMoment(enrollment),
      lastOpened: momentOf(enrollment.lastOpenedAt),
      completed: momentOf(enrollment.completedAt),
    }));
}
