import type { CourseName, Enrollment, Lesson } from "../contracts/courses";
import type { ProgressStatus } from "../contracts/progress";

export type LockableLesson = Pick<Lesson, "id" | "title" | "status" | "prerequisiteLessonId">;

export const ENROLL_FIRST = "Enroll in this course first";

function finishFirst(titles: readonly string[]): string {
  const quoted = titles.map((title) => `“${title}”`);
  const last = quoted.pop();
  return `Finish ${quoted.length > 0 ? `${quoted.join(", ")} and ` : ""}${last} first`;
}

/** A course waits for its unfinished predecessor in each of the learner's paths, unless they have already begun it. */
export function pathLock(
  status: ProgressStatus,
  unfinishedPredecessors: CourseName[],
): Pick<Enrollment, "lockedBy" | "lockedReason"> {
  if (status !== "not_started" || unfinishedPredecessors.length === 0) return { lockedBy: [], lockedReason: null };
  const titles = unfinishedPredecessors.map(({ title }) => title).sort();
  return { lockedBy: unfinishedPredecessors, lockedReason: finishFirst(titles) };
}

/** A lesson waits for its prerequisite, unless it was completed before it had one. */
export function prerequisiteLock(
  status: ProgressStatus,
  prerequisite: Pick<Lesson, "title" | "status"> | null | undefined,
): string | null {
  const waiting = status !== "completed" && prerequisite && prerequisite.status !== "completed";
  return waiting ? finishFirst([prerequisite.title]) : null;
}

/** Gives, for any of these lessons, the reason that it is locked, or null. */
export function lessonLocks(
  lessons: readonly LockableLesson[],
  courseLockedReason: string | null,
): (lesson: LockableLesson) => string | null {
  const byId = new Map<string | null, LockableLesson>(lessons.map((lesson) => [lesson.id, lesson]));
  return ({ status, prerequisiteLessonId }) =>
    courseLockedReason ?? prerequisiteLock(status, byId.get(prerequisiteLessonId));
}
