import type { Enrollment } from "../contracts/courses";
import { percentComplete } from "../courses/percent";

export interface OverallCompletion {
  percent: number;
  completedLessons: number;
  totalLessons: number;
  completedCourses: number;
}

/** A course's percent rule, over all of a learner's courses. Lessons added to a completed course are not owed. */
export function overallCompletion(
  enrollments: readonly Pick<Enrollment, "status" | "completedLessons" | "totalLessons">[],
): OverallCompletion {
  const sums = { completedLessons: 0, totalLessons: 0, completedCourses: 0 };
  for (const { status, completedLessons, totalLessons } of enrollments) {
    sums.completedLessons += completedLessons;
    sums.totalLessons += status === "completed" ? completedLessons : totalLessons;
    if (status === "completed") sums.completedCourses++;
  }
  return { ...sums, percent: percentComplete(sums.completedLessons, sums.totalLessons) };
}
