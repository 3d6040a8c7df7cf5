import { standings } from "../contracts/courses";
import type { CourseProgress, Enrollment, LessonContent, LessonState, NextLesson } from "../contracts/courses";
import type { ProgressStatus } from "../contracts/progress";
import { minutesLeft } from "./minutes";
import { percentComplete } from "./percent";
import { resumeLesson } from "./resumeLesson";

/** A published lesson together with what one learner has done in it. */
export type StudiedLesson = LessonContent & LessonState;

/** What an enrollment remembers that its lessons, which can be republished, may no longer show. */
export type EnrollmentHistory = Pick<Enrollment, "completedAt" | "lastLessonId">;

function statusOf(completed: number, total: number, history: EnrollmentHistory): ProgressStatus {
  if (history.completedAt !== null || (total > 0 && completed === total)) return "completed";
  return history.lastLessonId === null ? "not_started" : "in_progress";
}

/** A lesson may be published again shorter, or as another type, after the learner stopped in it. */
function stopWithin(stop: number | null, length: number | null): number | null {
  return stop !== null && length !== null && stop <= length ? stop : null;
}

export function asNextLesson(lesson: StudiedLesson): NextLesson {
  const { id, title, type, quizId, assignmentId } = lesson;
  const lastPositionSec = stopWithin(
    lesson.lastPositionSec,
    type === "video" ? (lesson.durationSec ?? Infinity) : null,
  );
  const lastPage = stopWithin(lesson.lastPage, lesson.pageCount);
  return { id, title, type, quizId, assignmentId, lastPositionSec, lastPage };
}

/** Every figure on a course's card. The server stores this, and the phone derives it again while it is offline. */
export function courseProgressOf(
  lessons: readonly StudiedLesson[],
  estimatedMinutes: number,
  history: EnrollmentHistory,
): CourseProgress {
  const unfinished = lessons.filter(({ status }) => status !== "completed");
  const completedLessons = lessons.length - unfinished.length;
  const status = statusOf(completedLessons, lessons.length, history);
  const completed = status === "completed";
  const standing = standings.find((candidate) => unfinished.some((lesson) => lesson.standing === candidate));
  const next = resumeLesson(lessons, history.lastLessonId);
  return {
    status,
    percent: completed ? 100 : percentComplete(completedLessons, lessons.length),
    completedLessons,
    totalLessons: lessons.length,
    minutesLeft: minutesLeft(lessons, estimatedMinutes),
    standing: completed ? null : (standing ?? null),
    hasNewContent: completed && unfinished.length > 0,
    nextLesson: next ? asNextLesson(next) : null,
  };
}
