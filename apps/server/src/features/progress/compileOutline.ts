import { randomUUID } from "node:crypto";
import { untouchedLesson } from "@companion/core/progress/place";
import { lessonMinutes, totalMinutes } from "@companion/core/courses/minutes";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { assignments } from "../assignments/tables";
import { courses, lessons, modules, outlines, type Outline } from "../courses/tables";
import { quizzes } from "../quizzes/tables";

/** Gathers a course's live lessons into the one value that requests read. */
export async function compileOutline(tx: Tx, courseId: string): Promise<void> {
  const { key, archived, courseId: _course, ...content } = getTableColumns(lessons);
  const rows = await tx
    .select({
      module: { id: modules.id, title: modules.title, order: modules.order },
      lesson: content,
      quizId: quizzes.id,
      questionCount: quizzes.questionCount,
      timeLimitSec: quizzes.timeLimitSec,
      assignmentId: assignments.id,
    })
    .from(lessons)
    .innerJoin(modules, eq(modules.id, lessons.moduleId))
    .leftJoin(quizzes, and(eq(quizzes.lessonId, lessons.id), eq(lessons.type, "quiz")))
    .leftJoin(assignments, and(eq(assignments.lessonId, lessons.id), eq(lessons.type, "assignment")))
    .where(and(eq(lessons.courseId, courseId), eq(archived, false)))
    .orderBy(modules.order, lessons.order);

  const outline: Outline = {
    modules: [...new Map(rows.map(({ module }) => [module.id, module])).values()],
    lessons: rows.map(({ module, lesson, ...activity }) => ({
      ...lesson,
      ...activity,
      ...untouchedLesson,
      minutes: lessonMinutes({ ...lesson, ...activity }),
      lockedReason: null,
    })),
  };
  const id = randomUUID();
  await tx
    .insert(outlines)
    .values({ id, courseId, outline })
    .onConflictDoUpdate({ target: outlines.courseId, set: { id, outline } });
  await tx
    .update(courses)
    .set({ outlineId: id, totalLessons: rows.length, totalMinutes: totalMinutes(outline.lessons) })
    .where(eq(courses.id, courseId));
}
