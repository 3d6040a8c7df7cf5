import type { CourseName, LessonContent } from "@companion/core/contracts/courses";
import type { DeviceTime } from "@companion/core/progress/timeSpent";
import type { Day } from "@companion/core/time/zones";
import { and, eq, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import { courses, lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { lessonDays } from "../progress/tables";
import { estimatedMinutes, lessonRecords, type LessonRecord } from "./lessonRecords";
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
  lessons: LessonContent[];
  estimatedMinutes: number;
  records: LessonRecord[];
  waitingFor: CourseName[];
  /** The time already spent in the lesson on the day asked for. */
  time: LessonDay | null;
}

const { id, userId, courseId, status, revision, completedAt, lastLessonId, lastOpenedAt } = enrollments;

const studyOfLesson = prepared((db) =>
  db
    .select({
      enrollment: { id, userId, courseId, status, revision, completedAt, lastLessonId, lastOpenedAt },
      outline: courses.outline,
      estimatedMinutes,
      records: lessonRecords,
      waitingFor: pathLinks.waitingFor,
      time: { day: lessonDays.day, seconds: lessonDays.seconds, devices: lessonDays.devices },
    })
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .innerJoin(enrollments, and(eq(courseId, courses.id), eq(userId, sql.placeholder("userId"))))
    .leftJoin(pathLinks, eq(pathLinks.courseId, courses.id))
    .leftJoin(
      lessonDays,
      and(
        eq(lessonDays.userId, userId),
        eq(lessonDays.day, sql.placeholder("day")),
        eq(lessonDays.lessonId, lessons.id),
      ),
    )
    .where(eq(lessons.id, sql.placeholder("lessonId")))
    .prepare("study_of_lesson"),
);

/** In one statement. It checks nothing: the enrollment may be withdrawn, and the lesson archived or locked. */
export async function readStudy(
  db: Db,
  of: { userId: string; lessonId: string; day?: Day },
): Promise<Study | undefined> {
  const [row] = await studyOfLesson(db).execute({ userId: of.userId, lessonId: of.lessonId, day: of.day ?? null });
  if (!row) return undefined;
  const { outline, records, waitingFor, ...rest } = row;
  return { ...rest, lessons: outline.lessons, records: records ?? [], waitingFor: waitingFor ?? [] };
}
