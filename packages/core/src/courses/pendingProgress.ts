import type { Course, Enrollment, Lesson } from "../contracts/courses";
import { advance, type PlaceReport } from "../progress/place";
import { resumePointOf } from "../progress/resumePoint";
import { courseProgressOf } from "./courseProgress";
import { lessonLocks, pathLock } from "./locks";

/** A progress save or SCORM commit that the server's last reply does not show yet. */
export interface PendingProgress extends PlaceReport {
  lessonId: string;
  occurredAt: string;
  /** With this commit, every part of the package is complete. */
  scormCompleted?: boolean;
}

function isNewer(moment: string, than: string | null): boolean {
  return than === null || Date.parse(moment) >= Date.parse(than);
}

function withSave(lesson: Lesson, save: PendingProgress): Lesson {
  const point = isNewer(save.occurredAt, lesson.stoppedAt) && resumePointOf(lesson, save, new Date(save.occurredAt));
  return { ...advance(lesson, lesson, save), ...point, ...(save.scormCompleted && { status: "completed" }) };
}

/** Gives `course` itself back if none of the saves is for one of its lessons. */
function courseWithSaves(course: Course, enrollment: Enrollment, pending: readonly PendingProgress[]): Course {
  const lessons = new Map(course.modules.flatMap((module) => module.lessons).map((lesson) => [lesson.id, lesson]));
  let { lastLessonId, lastOpenedAt } = enrollment;
  let lastSavedAt: string | null = null;
  for (const save of pending) {
    const lesson = lessons.get(save.lessonId);
    if (!lesson) continue;
    lessons.set(lesson.id, withSave(lesson, save));
    lastSavedAt = save.occurredAt;
    if (isNewer(save.occurredAt, lastOpenedAt)) [lastLessonId, lastOpenedAt] = [lesson.id, save.occurredAt];
  }
  if (lastSavedAt === null) return course;

  const progress = courseProgressOf([...lessons.values()], course.estimatedMinutes, { ...enrollment, lastLessonId });
  const completedAt = enrollment.completedAt ?? (progress.status === "completed" ? lastSavedAt : null);
  const modules = course.modules.map((module) => ({
    ...module,
    lessons: module.lessons.map((lesson) => lessons.get(lesson.id) ?? lesson),
  }));
  return { ...course, modules, enrollment: { ...enrollment, ...progress, lastLessonId, lastOpenedAt, completedAt } };
}

function unlocked(enrollment: Enrollment, completedCourseIds: ReadonlySet<string>): Enrollment {
  if (enrollment.lockedBy.length === 0) return enrollment;
  const unfinished = enrollment.lockedBy.filter(({ id }) => !completedCourseIds.has(id));
  return { ...enrollment, ...pathLock(enrollment.status, unfinished) };
}

export function completedCourseIdsOf(enrollments: readonly Enrollment[]): Set<string> {
  return new Set(enrollments.filter(({ status }) => status === "completed").map(({ courseId }) => courseId));
}

/**
 * A course as the server will show it once it has the pending progress, given oldest first.
 * `completedCourseIds` opens a course whose predecessor was finished offline.
 */
export function courseWithPending(
  course: Course,
  pending: readonly PendingProgress[],
  completedCourseIds: ReadonlySet<string> = new Set(),
): Course {
  if (!course.enrollment) return course;
  const saved = courseWithSaves(course, course.enrollment, pending);
  if (saved === course && course.lockedReason === null) return course;

  const enrollment = unlocked(saved.enrollment ?? course.enrollment, completedCourseIds);
  const lessons = saved.modules.flatMap((module) => module.lessons);
  const lockOf = lessonLocks(lessons, enrollment.lockedReason);
  const modules = saved.modules.map((module) => ({
    ...module,
    lessons: module.lessons.map((lesson) => ({ ...lesson, lockedReason: lockOf(lesson) })),
  }));
  return { ...saved, enrollment, lockedReason: enrollment.lockedReason, modules };
}

/** The list as the server will show it. Cards that nothing touches keep their identity, and so are not redrawn. */
export function enrollmentsWithPending(
  enrollments: Enrollment[],
  outlineOf: (courseId: string) => Course | undefined,
  pending: readonly PendingProgress[],
): Enrollment[] {
  if (pending.length === 0) return enrollments;
  const moved = enrollments.map((enrollment) => {
    const outline = outlineOf(enrollment.courseId);
    if (!outline) return enrollment;
    const saved = courseWithSaves(outline, enrollment, pending);
    return saved === outline ? enrollment : (saved.enrollment ?? enrollment);
  });
  const completedCourseIds = completedCourseIdsOf(moved);
  return moved.map((enrollment) => unlocked(enrollment, completedCourseIds));
}
