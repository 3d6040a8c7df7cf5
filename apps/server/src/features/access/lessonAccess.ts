import type { Lesson } from "@companion/core/contracts/courses";
import { pathLock, prerequisiteLock } from "@companion/core/courses/locks";
import type { Db } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import { studied } from "./lessonRecords";
import { readStudy, type Study } from "./readStudy";

export interface EnrolledLesson extends Lesson {
  courseId: string;
  /** What this was read from. */
  study: Study;
}

function lessonIn(study: Study, lessonId: string | null): Lesson | undefined {
  const lesson = study.lessons.find(({ id }) => id === lessonId);
  const record = study.records.find((candidate) => candidate.lessonId === lessonId);
  return lesson && studied(lesson, record);
}

/** Throws 404 unless the lesson is live and the learner is enrolled in its course. */
export function enrolledLessonIn(study: Study | undefined, lessonId: string): EnrolledLesson {
  const lesson = study && lessonIn(study, lessonId.toLowerCase());
  if (!lesson || study.enrollment.status === "withdrawn") throw notFound("lesson");
  const lockedReason =
    pathLock(study.enrollment.status, study.waitingFor).lockedReason ??
    prerequisiteLock(lesson.status, lessonIn(study, lesson.prerequisiteLessonId));
  return Object.assign({ ...lesson }, { courseId: study.enrollment.courseId, lockedReason, study });
}

export function requireOpen(lesson: EnrolledLesson): EnrolledLesson {
  if (lesson.lockedReason !== null) throw new ApiError(403, "locked", lesson.lockedReason);
  return lesson;
}

/** A lesson of the caller's, locked or not: for describing it. */
export async function enrolledLesson(db: Db, caller: Pick<Caller, "id">, lessonId: string): Promise<EnrolledLesson> {
  return enrolledLessonIn(await readStudy(db, { userId: caller.id, lessonId }), lessonId);
}

/** A lesson that the caller may start, be served or save. Throws 404, or 403 `locked`. */
export async function openLesson(db: Db, caller: Pick<Caller, "id">, lessonId: string): Promise<EnrolledLesson> {
  return requireOpen(await enrolledLesson(db, caller, lessonId));
}
