import type { CourseName, Lesson } from "@companion/core/contracts/courses";
import { sql } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { courses, lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { estimatedMinutes, lessonRecords, type LessonRecord } from "./lessonRecords";
import { outlineWithId } from "./outlines";
import { pathLinks } from "./pathLinks";

type EnrollmentRow = typeof enrollments.$inferSelect;

/** One learner in one course, at one instant: all that is needed to check a lock or to store progress. */
export interface Study {
  enrollment: Pick<
    EnrollmentRow,
    "id" | "userId" | "courseId" | "status" | "revision" | "completedAt" | "lastLessonId" | "lastOpenedAt"
  >;
  lessons: Lesson[];
  estimatedMinutes: number;
  records: LessonRecord[];
  waitingFor: CourseName[];
}

export type StudyRow = Omit<Study, "lessons"> & { outlineId: string };

/** The StudyRow of the learner `userId` in the row `course`, as one JSON value. Null if they never enrolled. */
export const studyInCourse = sql`(
  select json_build_object(
    'enrollment', json_build_object('id', enrollment.id, 'userId', enrollment.user_id, 'courseId', course.id,
      'status', enrollment.status, 'revision', enrollment.revision, 'completedAt', enrollment.completed_at,
      'lastLessonId', enrollment.last_lesson_id, 'lastOpenedAt', enrollment.last_opened_at),
    'outlineId', course.outline_id, 'estimatedMinutes', ${estimatedMinutes}, 'records', ${lessonRecords},
    'waitingFor', coalesce(case when enrollment.status = 'not_started'
      then (select waiting_for from ${pathLinks} link where link.course_id = course.id) end, '[]'))
  from ${enrollments} enrollment where enrollment.course_id = course.id and enrollment.user_id = ${idParam("userId")})`;

/** Finds the rows `lesson` and `course` of `lessonId`. */
export const fromLesson = sql`from ${lessons} lesson join ${courses} course on course.id = lesson.course_id
  where lesson.id = ${idParam("lessonId")}`;

/** Undefined if the course has been published again since the row was read, which calls for another read. */
export async function withLessons(db: Db, row: StudyRow): Promise<Study | undefined> {
  const outline = await outlineWithId(db, row.outlineId);
  return outline && Object.assign(row, { lessons: outline.lessons });
}

interface StudyOf {
  userId: string;
  lessonId: string;
}

const studyOfLesson = preparedSql<StudyOf, { study: StudyRow | null }>(
  "study_of_lesson",
  sql`select ${studyInCourse} as study ${fromLesson}`,
);

/** In one statement. It checks nothing: the enrollment may be withdrawn, and the lesson archived or locked. */
export async function readStudy(db: Db, of: StudyOf): Promise<Study | undefined> {
  const [row] = await studyOfLesson(db, of);
  if (!row?.study) return undefined;
  return (await withLessons(db, row.study)) ?? readStudy(db, of);
}
