import type { Course, CourseModule, Lesson } from "@companion/core/contracts/courses";
import { ENROLL_FIRST, lessonLocks } from "@companion/core/courses/locks";
import { and, eq, sql } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { lessonRecords, studiedLessons, type LessonRecord } from "../access/lessonRecords";
import { pathLinks } from "../access/pathLinks";
import { certificates } from "../certificates/tables";
import { cardFields, cardJoins, cardOf } from "../enrollments/cards";
import { enrollments } from "../enrollments/tables";
import { courses, type Outline } from "./tables";

const courseOfLearner = prepared((db) =>
  db
    .select({ ...cardFields, outline: courses.outline, records: lessonRecords })
    .from(courses)
    .leftJoin(enrollments, cardJoins.enrollment)
    .leftJoin(certificates, cardJoins.certificate)
    .leftJoin(pathLinks, cardJoins.pathLinks)
    .where(and(eq(courses.id, sql.placeholder("courseId")), eq(courses.tenantId, sql.placeholder("tenantId"))))
    .prepare("course_of_learner"),
);

function modulesOf(outline: Outline, records: LessonRecord[], courseLockedReason: string | null): CourseModule[] {
  const lessons = studiedLessons(outline.lessons, records);
  const lockOf = lessonLocks(lessons, courseLockedReason);
  const modules = new Map(outline.modules.map((module) => [module.id, { ...module, lessons: [] as Lesson[] }]));
  for (const lesson of lessons) {
    const lockedReason = lockOf(lesson);
    const contentUrl = lockedReason === null ? lesson.contentUrl : null;
    modules.get(lesson.moduleId)?.lessons.push({ ...lesson, lockedReason, contentUrl });
  }
  return [...modules.values()];
}

/** A course that the caller is enrolled in, or could enroll in. */
export async function showCourse(caller: Caller, courseId: string, { db }: Platform): Promise<Course> {
  const [row] = await courseOfLearner(db).execute({ courseId, userId: caller.id, tenantId: caller.tenantId });
  if (!row || !(row.enrollment || row.course.selfEnroll)) throw notFound("course");

  const enrollment = row.enrollment && cardOf({ ...row, enrollment: row.enrollment });
  const lockedReason = enrollment ? enrollment.lockedReason : ENROLL_FIRST;
  return { ...row.course, enrollment, lockedReason, modules: modulesOf(row.outline, row.records ?? [], lockedReason) };
}
