import assert from "node:assert";
import type { EnrollmentHistory } from "@companion/core/courses/courseProgress";
import { and, eq, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { chunks } from "../../platform/chunks";
import { onlyRow, rowsOf, type Tx } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { estimatedMinutes, lessonRecords } from "../access/lessonRecords";
import { outlineWithId } from "../access/outlines";
import type { Study } from "../access/readStudy";
import { courses } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { compileOutline } from "./compileOutline";
import { issueCertificates } from "../certificates/issueCertificates";
import { courseFigures, figureColumns, startingFigures, storeFigures } from "./courseFigures";
import { coursesChanged } from "./storeWrite";

export type CourseContent = Pick<Study, "lessons" | "estimatedMinutes"> & { id: string };

/** Bounds the memory of a batch, and how long it keeps other requests waiting. */
const LESSONS_PER_BATCH = 10_000;

const heldCourse = preparedSql<{ id: string }, { outlineId: string; estimatedMinutes: number }>(
  "held_course",
  sql`select outline_id "outlineId", ${estimatedMinutes} "estimatedMinutes" from ${courses} course
      where id = ${sql.placeholder("id")} for share`,
);

/** The course as published. It cannot be published again until this transaction ends. */
export async function holdCourse(tx: Tx, id: string): Promise<CourseContent> {
  const course = onlyRow(await heldCourse(tx, { id }));
  const outline = await outlineWithId(tx, course.outlineId);
  assert(outline, "A held course keeps its outline.");
  return { id, lessons: outline.lessons, estimatedMinutes: course.estimatedMinutes };
}

/** Derives the figures of enrollments that this transaction has locked. Returns how many it completed. */
export async function recompute(tx: Tx, course: CourseContent, ids: readonly string[], now: Date): Promise<number> {
  const completers: string[] = [];
  const { lessons, estimatedMinutes: estimate } = course;
  for (const batch of chunks(ids, Math.ceil(LESSONS_PER_BATCH / (lessons.length + 10)))) {
    const inBatch = sql`enrollment.id = any(${sql.param(batch)}::uuid[])`;
    const rows = await rowsOf<EnrollmentHistory & Pick<Study, "records"> & { id: string; userId: string }>(
      tx,
      sql`select id, user_id "userId", to_json(completed_at) "completedAt", last_lesson_id "lastLessonId",
            ${lessonRecords} as records
          from ${enrollments} enrollment where ${inBatch}`,
    );
    const figures = rows.map((row) => {
      const study = { lessons, estimatedMinutes: estimate, records: row.records };
      const derived = courseFigures(study, row, () => now.toISOString());
      if (derived.completedAt !== row.completedAt) completers.push(row.userId);
      return Object.assign(derived, { id: row.id });
    });
    await tx.execute(sql`
      update ${enrollments} enrollment set ${storeFigures}
      from json_to_recordset(${JSON.stringify(figures)}::json) as figures(id uuid, ${figureColumns})
      where enrollment.id = figures.id and ${inBatch}`);
  }
  if (completers.length > 0) await issueCertificates(tx, course.id, completers);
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
