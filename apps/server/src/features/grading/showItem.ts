import type { GradingItem } from "@companion/core/contracts/grading";
import { valuesOf } from "@companion/core/quizzes/answerSheet";
import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { prepared, type Db } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import { users } from "../accounts/tables";
import { assignments, submissions } from "../assignments/tables";
import { courses, lessons } from "../courses/tables";
import { loadVersion } from "../quizzes/quizVersions";
import { quizAttempts } from "../quizzes/tables";
import { anyInstructor, mayGrade } from "./mayGrade";
import { rowColumns } from "./queue";
import { gradingItems } from "./tables";

const grader = alias(users, "grader");

/** With what the grader does not see: whose work it is, and where it belongs. */
export type ItemToGrade = GradingItem &
  Pick<typeof gradingItems.$inferSelect, "userId" | "lessonId" | "attemptId" | "submissionId" | "gradedBy">;

const itemById = prepared((db) => {
  const { userId, lessonId, attemptId, questionId, submissionId, gradedBy, feedback } = gradingItems;
  return db
    .select({
      item: { ...rowColumns, userId, lessonId, attemptId, submissionId, gradedBy, feedback },
      graderName: grader.displayName,
      questionId,
      attempt: { versionId: quizAttempts.versionId, sheet: quizAttempts.sheet },
      brief: assignments.brief,
      files: submissions.files,
    })
    .from(gradingItems)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(lessons, eq(lessons.id, lessonId))
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .leftJoin(grader, eq(grader.id, gradedBy))
    .leftJoin(quizAttempts, eq(quizAttempts.id, attemptId))
    .leftJoin(submissions, eq(submissions.id, submissionId))
    .leftJoin(assignments, eq(assignments.id, submissions.assignmentId))
    .where(and(eq(gradingItems.id, sql.placeholder("id")), mayGrade(anyInstructor)))
    .prepare("grading_item_by_id");
});

export async function showItem({ id: graderId, tenantId, role }: Caller, id: string, db: Db): Promise<ItemToGrade> {
  const [found] = role === "instructor" ? await itemById(db).execute({ id, graderId, tenantId }) : [];
  if (!found) throw notFound("piece of work");

  const { item, graderName, attempt, brief, files } = found;
  const quiz = attempt && (await loadVersion(db, attempt.versionId));
  const question = quiz?.questions.find((asked) => asked.id === found.questionId);
  return {
    ...item,
    graderName,
    prompt: question?.prompt ?? brief ?? "",
    imageUrl: question?.image ?? null,
    text: attempt && question ? String(valuesOf(attempt.sheet.answers).get(question.id)) : null,
    files: files ?? [],
  };
}
