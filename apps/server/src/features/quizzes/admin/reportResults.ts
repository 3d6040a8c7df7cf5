import type { List } from "@companion/core/contracts/common";
import type { QuizReportQuery, ResultRow } from "@companion/core/contracts/quizAdmin";
import { eq, inArray } from "drizzle-orm";
import type { Admin } from "../../../platform/feature";
import type { Platform } from "../../../platform/platform";
import { users } from "../../accounts/tables";
import { lessons } from "../../courses/tables";
import { quizAttempts, quizzes } from "../tables";
import { findQuizzes } from "./findQuiz";

/** A row for each attempt. */
export async function reportResults(admin: Admin, query: QuizReportQuery, { db }: Platform): Promise<List<ResultRow>> {
  const quizIds = (await findQuizzes(db, admin.tenantId, query)).map((quiz) => quiz.id);
  const { number, status, startedAt, submittedAt, score, total, percent, passed, counts, timedOut } = quizAttempts;
  const items = await db
    .select({
      ...{ name: users.displayName, email: users.email, account: users.standing, quiz: lessons.key },
      ...{ attempt: number, status, startedAt, submittedAt, score, total, percent, passed, counts, timedOut },
    })
    .from(quizAttempts)
    .innerJoin(users, eq(users.id, quizAttempts.userId))
    .innerJoin(quizzes, eq(quizzes.id, quizAttempts.quizId))
    .innerJoin(lessons, eq(lessons.id, quizzes.lessonId))
    .where(inArray(quizAttempts.quizId, quizIds))
    .orderBy(lessons.key, users.email, number);
  return { items };
}
