import type { Course, CourseModule, CourseSummary, Enrollment, Lesson } from "@companion/core/contracts/courses";
import { ENROLL_FIRST, lessonLocks } from "@companion/core/courses/locks";
import { sql } from "drizzle-orm";
import { preparedSql } from "../../platform/database/preparedSql";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { lessonRecords, studiedLessons, type LessonRecord } from "../access/lessonRecords";
import { outlineWithId } from "../access/outlines";
import { cards, courseSummary, withLock } from "../enrollments/cards";
import { courses, type Outline } from "./tables";

interface CourseRow {
  summary: CourseSummary;
  certificateTemplateId: string | null;
  outlineId: string;
  card: Enrollment | null;
  records: LessonRecord[];
}

const courseId = sql.placeholder("courseId");

const courseOfLearner = preparedSql<{ courseId: string; userId: string; tenantId: string }, CourseRow>(
  "course_of_learner",
  sql`select row_to_json(shown) as summary, course.outline_id "outlineId", row_to_json(enrollment) as card,
        course.certificate_template_id "certificateTemplateId", ${lessonRecords} as records
      from ${courses} course
      cross join lateral (select ${courseSummary}) shown
      left join ${cards} enrollment on enrollment."courseId" = ${courseId}
      where course.id = ${courseId} and course.tenant_id = ${sql.placeholder("tenantId")}`,
);

function modulesOf(outline: Outline, records: LessonRecord[], courseLockedReason: string | null): CourseModule[] {
  const lessons = studiedLessons(outline.lessons, records);
  const lockOf = lessonLocks(lessons, courseLockedReason);
  const modules = new Map(outline.modules.map((module) => [module.id, { ...module, lessons: [] as Lesson[] }]));
  for (const lesson of lessons) {
    const lockedReason = lockOf(lesson);
    modules.get(lesson.moduleId)?.lessons.push(lockedReason ? { ...lesson, lockedReason, contentUrl: null } : lesson);
  }
  return [...modules.values()];
}

/** A course that the caller is enrolled in, or could enroll in. */
export async function showCourse(caller: Caller, id: string, platform: Platform): Promise<Course> {
  const [row] = await courseOfLearner(platform.db, { courseId: id, userId: caller.id, tenantId: caller.tenantId });
  if (!row || !(row.card || row.summary.selfEnroll)) throw notFound("course");
  const outline = await outlineWithId(platform.db, row.outlineId);
  if (!outline) return showCourse(caller, id, platform);

  const enrollment = row.card && withLock(row.card);
  const lockedReason = enrollment ? enrollment.lockedReason : ENROLL_FIRST;
  const { summary, certificateTemplateId, records } = row;
  const modules = modulesOf(outline, records, lockedReason);
  return Object.assign(summary, {
    tenantId: caller.tenantId,
    certificateTemplateId,
    enrollment,
    lockedReason,
    modules,
  });
}
