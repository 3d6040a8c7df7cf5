import { and, eq, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { chunks } from "../../platform/chunks";
import { onlyRow, rowsOf, type Tx } from "../../platform/database/database";
import { estimatedMinutes, lessonRecords } from "../access/lessonRecords";
import type { Study } from "../access/readStudy";
import { courses } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { compileOutline } from "./compileOutline";
import { onCourseCompleted } from "./courseCompleted";
import { courseFigures, figureColumns, startingFigures, storeFigures } from "./courseFigures";
import { coursesChanged } from "./storeWrite";

export type CourseContent = Pick<Study, "lessons" | "estimatedMinutes"> & { id: string };

/** Bounds the memory of a batch, and how long it keeps other requests waiting. */
const LESSONS_PER_BATCH = 10_000;

/** The course as published. It cannot be published again until this transaction ends. */
export async function holdCourse(tx: Tx, id: string): Promise<CourseContent> {
  const selection = { outline: courses.outline, estimatedMinutes };
  const course = onlyRow(await tx.select(selection).from(courses).where(eq(courses.id, id)).for("share"));
  return { id, lessons: course.outline.lessons, estimatedMinutes: course.estimatedMinutes };
}

/** Derives the figures of enrollments that this transaction has locked. Returns how many it completed. */
export async function recompute(tx: Tx, course: CourseContent, ids: readonly string[], now: Date): Promise<number> {
  const completers: string[] = [];
  const { id, userId, completedAt, lastLessonId } = enrollments;
  for (const batch of chunks(ids, Math.ceil(LESSONS_PER_BATCH / (course.lessons.length + 10)))) {
    const rows = await tx
      .select({ id, userId, completedAt, lastLessonId, records: lessonRecords })
      .from(enrollments)
      .innerJoin(courses, eq(courses.id, enrollments.courseId))
      .where(sql`${id} = any(${sql.param(batch)}::uuid[])`);
    const figures = rows.map((row) => {
      const derived = courseFigures({ ...course, records: row.records ?? [] }, row, () => now.toISOString());
      if (derived.completedAt !== row.completedAt) completers.push(row.userId);
      return { ...derived, id: row.id };
    });
    await tx.execute(sql`
      update ${enrollments} set ${storeFigures}
      from json_to_recordset(${JSON.stringify(figures)}::json) as figures(id uuid, ${figureColumns})
      where ${id} = figures.id and ${id} = any(${sql.param(batch)}::uuid[])`);
  }
  if (completers.length > 0) await onCourseCompleted(tx, course.id, completers);
  return completers.length;
}

/** Brings a course's outline and enrollments in line with its lessons, once those have been published. */
export async function recomputeEnrollments(tx: Tx, courseId: string, now: Date): Promise<{ completed: number }> {
  await compileOutline(tx, courseId);
  const course = await holdCourse(tx, courseId);
  const live = and(eq(enrollments.courseId, courseId), ne(enrollments.status, "withdrawn"));

  const untouched = await rowsOf<{ userId: string }>(
    tx,
    sql`update ${enrollments} set ${storeFigures}
        from json_to_record(${JSON.stringify(startingFigures(course))}::json) as figures(${figureColumns})
        where ${and(live, isNull(enrollments.lastLessonId))} returning user_id "userId"`,
  );
  const begun = await tx
    .select({ id: enrollments.id, userId: enrollments.userId })
    .from(enrollments)
    .where(and(live, isNotNull(enrollments.lastLessonId)))
    .for("no key update");

  const ids = begun.map(({ id }) => id);
  tx.emit(coursesChanged([...untouched, ...begun].map(({ userId }) => userId)));
  return { completed: await recompute(tx, course, ids, now) };
}
