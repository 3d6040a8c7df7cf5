import type { CourseSummary, Enrollment } from "../../contracts/courses";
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

/** The costly part of each course's entry, by course id. It holds for as long as no title or summary changes. */
export type CourseIndex = ReadonlyMap<string, Pick<Entry, "text" | "titleRank">>;

export function indexCourses(courses: readonly CourseSummary[]): CourseIndex {
  const byTitle = [...courses].sort((a, b) => titles.compare(a.title, b.title) || (a.id < b.id ? -1 : 1));
  return new Map(byTitle.map((course, titleRank) => [course.id, { text: searchText(course), titleRank }]));
}

export function entriesOf(
  enrollments: readonly Enrollment[],
  index = indexCourses(enrollments.map(({ course }) => course)),
): Entry[] {
  return enrollments.map((enrollment) => {
    const { text = "", titleRank = 0 } = index.get(enrollment.course.id) ?? {};
    return {
      enrollment,
      text,
      titleRank,
      due: dueMoment(enrollment),
      lastOpened: momentOf(enrollment.lastOpenedAt),
      completed: momentOf(enrollment.completedAt),
    };
  });
}
