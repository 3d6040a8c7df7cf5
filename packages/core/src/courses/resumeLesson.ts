import type { Lesson } from "../contracts/courses";
import { lessonLocks, type LockableLesson } from "./locks";

/**
 * The lesson last opened, or else the first that is open and unfinished. One that waits on a grader or on another
 * attempt comes after those that the learner can act on. With nothing left to do, a review starts at the top.
 */
export function resumeLesson<Candidate extends LockableLesson & Pick<Lesson, "standing">>(
  lessons: readonly Candidate[],
  lastLessonId: string | null,
): Candidate | undefined {
  const lockOf = lessonLocks(lessons, null);
  const unfinished = lessons.filter((lesson) => lesson.status !== "completed" && lockOf(lesson) === null);
  const actionable = unfinished.filter(({ standing }) => standing === null);
  return actionable.find(({ id }) => id === lastLessonId) ?? actionable[0] ?? unfinished[0] ?? lessons[0];
}
