import type { Grade } from "@companion/core/quizzes/scoring";
import { eq, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import { users } from "../accounts/tables";
import { gradingItems } from "../grading/tables";

const gradesOfAttempts = prepared((db) => {
  const { attemptId, questionId, score, feedback } = gradingItems;
  return db
    .select({ attemptId, questionId, score, feedback, graderName: users.displayName })
    .from(gradingItems)
    .innerJoin(users, eq(users.id, gradingItems.gradedBy))
    .where(sql`${attemptId} = any(${sql.placeholder("attemptIds")}::uuid[])`)
    .prepare("grades_of_attempts");
});

/** The grades given so far, by attempt and then by question. */
export async function loadGrades(db: Db, attemptIds: string[]): Promise<Map<string, Map<string, Grade>>> {
  const rows = await gradesOfAttempts(db).execute({ attemptIds });
  const grades = new Map(attemptIds.map((id) => [id, new Map<string, Grade>()]));
  for (const { attemptId, questionId, score, feedback, graderName } of rows) {
    if (attemptId === null || questionId === null || score === null) continue;
    grades.get(attemptId)?.set(questionId, { score, graderName, comment: feedback ?? "" });
  }
  return grades;
}
