import type { Course, CourseModule, CourseSummary, Lesson } from "@companion/core/contracts/courses";
import { ENROLL_FIRST, lessonLocks } from "@companion/core/courses/locks";
import { sql } from "drizzle-orm";
import { idParam } from "../../platform/database/preparedSql";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { lessonRecords, studiedLessons, type LessonRecord } from "../access/lessonRecords";
import { outlineWithId } from "../access/outlines";
import { signedInRead } from "../accounts/signedInRead";
import { cardRows, cardsOf, type CardRow } from "../enrollments/cards";
import { enrollments } from "../enrollments/tables";
import { courseSummary } from "../access/courseSummaries";
import { courses, type Outline } from "./tables";

interface CourseRow {
  summary: CourseSummary;
  certificateTemplateId: string | null;
  outlineId: string;
  card: CardRow | null;
  records: LessonRecord[];
}

const courseId = idParam("courseId");

const courseOfLearner = signedInRead<{ courseId: string }, CourseRow>(
  "course_of_learner",
  sql`select row_to_json(shown) as summary, course.outline_id "outlineId", course.certificate_template_id "certificateTemplateId",
        (select row_to_json(card) from ${cardRows} card where "courseId" = ${courseId}) as card,
        ${lessonRecords} as records
      from ${courses} course
      cross join lateral (select ${courseSummary}) shown
      left join ${enrollments} enrollment
        on enrollment.course_id = course.id and enrollment.user_id = ${idParam("userId")} and status <> 'withdrawn'
      where course.id = ${courseId} and course.tenant_id = ${idParam("tenantId")}`,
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
  const [row] = await courseOfLearner(caller, { courseId: id }, platform);
  if (!row || !(row.card || row.summary.selfEnroll)) throw notFound("course");
  const outline = await outlineWithId(platform.db, row.outlineId);
  if (!outline) return showCourse(caller, id, platform);

  const [enrollment = null] = await cardsOf(platform.db, row.card ? [row.card] : []);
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
