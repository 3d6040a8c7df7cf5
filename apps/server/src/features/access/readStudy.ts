import type { CourseName, Lesson } from "@companion/core/contracts/courses";
import type { DeviceTime } from "@companion/core/progress/timeSpent";
import type { Day } from "@companion/core/time/zones";
import { sql } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { courses, lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { lessonDays } from "../progress/tables";
import { estimatedMinutes, lessonRecords, type LessonRecord } from "./lessonRecords";
import { outlineWithId } from "./outlines";
import { pathLinks } from "./pathLinks";

type EnrollmentRow = typeof enrollments.$inferSelect;

export interface LessonDay {
  day: Day;
  seconds: number;
  devices: DeviceTime[];
}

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
  /** The time already spent in the lesson on the day asked for. */
  time: LessonDay | null;
}

interface StudyOf {
  userId: string;
  lessonId: string;
  day?: Day | null;
}

const studyOfLesson = preparedSql<StudyOf, Omit<Study, "lessons"> & { outlineId: string }>(
  "study_of_lesson",
  sql`select
        json_build_object('id', enrollment.id, 'userId', enrollment.user_id, 'courseId', course.id,
          'status', enrollment.status, 'revision', enrollment.revision, 'completedAt', enrollment.completed_at,
          'lastLessonId', enrollment.last_lesson_id, 'lastOpenedAt', enrollment.last_opened_at) as enrollment,
        course.outline_id "outlineId", ${estimatedMinutes} "estimatedMinutes", ${lessonRecords} as records,
        coalesce(case when enrollment.status = 'not_started'
          then (select waiting_for from ${pathLinks} link where link.course_id = course.id) end, '[]') "waitingFor",
        (select json_build_object('day', day, 'seconds', seconds, 'devices', devices) from ${lessonDays}
         where user_id = enrollment.user_id and day = ${sql.placeholder("day")} and lesson_id = lesson.id) as time
      from ${lessons} lesson
      join ${courses} course on course.id = lesson.course_id
      join ${enrollments} enrollment on enrollment.course_id = course.id
      where lesson.id = ${idParam("lessonId")} and enrollment.user_id = ${idParam("userId")}`,
);

/** In one statement. It checks nothing: the enrollment may be withdrawn, and the lesson archived or locked. */
export async function readStudy(db: Db, of: StudyOf): Promise<Study | undefined> {
  const [row] = await studyOfLesson(db, { userId: of.userId, lessonId: of.lessonId, day: of.day ?? null });
  if (!row) return undefined;
  const outline = await outlineWithId(db, row.outlineId);
  return outline ? Object.assign(row, { lessons: outline.lessons }) : readStudy(db, of);
}
