import type { List } from "@companion/core/contracts/common";
import type { QuestionRow, QuizReportQuery } from "@companion/core/contracts/quizAdmin";
import { QuestionTally } from "@companion/core/quizzes/questionTally";
import { and, eq } from "drizzle-orm";
import type { Db } from "../../../platform/database/database";
import type { Admin } from "../../../platform/feature";
import type { Platform } from "../../../platform/platform";
import { loadVersion } from "../quizVersions";
import { quizAttempts } from "../tables";
import { findQuizzes, type FoundQuiz } from "./findQuiz";
import { scoredAttempts } from "./scoredAttempts";

async function rowsOfQuiz(db: Db, quiz: FoundQuiz): Promise<QuestionRow[]> {
  const { questions } = await loadVersion(db, quiz.versionId);
  const tallies = new Map(questions.map((question, index) => [question.id, new QuestionTally(question, index + 1)]));
  const counting = and(eq(quizAttempts.quizId, quiz.id), eq(quizAttempts.counts, true));
  for await (const { score } of scoredAttempts(db, counting)) {
    for (const mark of score.marks) {
      const tally = tallies.get(mark.question.id) ?? new QuestionTally(mark.question, null);
      tally.add(mark);
      tallies.set(mark.question.id, tally);
    }
  }
  return [...tallies.values()].map((tally) => ({ quiz: quiz.key, ...tally.row() }));
}

/** How each question fared. Retakes by those who had been shown the answers are left out. */
export async function reportQuestions(
  admin: Admin,
  query: QuizReportQuery,
  { db }: Platform,
): Promise<List<QuestionRow>> {
  const items: QuestionRow[] = [];
  for (const quiz of await findQuizzes(db, admin.tenantId, query)) items.push(...(await rowsOfQuiz(db, quiz)));
  return { items };
}
