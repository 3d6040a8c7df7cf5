import { setImmediate } from "node:timers/promises";
import { valuesOf } from "@companion/core/quizzes/answerSheet";
import { questionsOn } from "@companion/core/quizzes/paper";
import { scoreAttempt, type Score } from "@companion/core/quizzes/scoring";
import { and, inArray, ne, type SQL } from "drizzle-orm";
import { chunks } from "../../../platform/chunks";
import type { Db } from "../../../platform/database/database";
import { loadGrades } from "../essayGrades";
import { loadVersion } from "../quizVersions";
import { quizAttempts } from "../tables";

const BATCH = 100;

/** Scores each finished attempt afresh, a few at a time, so that memory stays flat and learners are still served. */
export async function* scoredAttempts(
  db: Db,
  which: SQL | undefined,
): AsyncGenerator<{ attempt: typeof quizAttempts.$inferSelect; score: Score }> {
  const finished = await db
    .select({ id: quizAttempts.id })
    .from(quizAttempts)
    .where(and(which, ne(quizAttempts.status, "in_progress")));

  for (const batch of chunks(finished, BATCH)) {
    const ids = batch.map(({ id }) => id);
    const grades = await loadGrades(db, ids);
    for (const attempt of await db.select().from(quizAttempts).where(inArray(quizAttempts.id, ids))) {
      const given = await loadVersion(db, attempt.versionId);
      const questions = questionsOn(attempt.paper, given);
      const answers = valuesOf(attempt.sheet.answers);
      yield { attempt, score: scoreAttempt(questions, given.settings.passPercent, answers, grades.get(attempt.id)) };
    }
    await setImmediate();
  }
}
