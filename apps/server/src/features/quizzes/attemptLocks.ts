import { sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { quizAttempts } from "./tables";

const lock = preparedSql<{ id: string }, unknown>(
  "lock_attempts",
  sql`select from ${quizAttempts}
      where (quiz_id, user_id) = (select quiz_id, user_id from ${quizAttempts} where id = ${idParam("id")})
      order by number for update`,
);

/**
 * Locks all of a learner's attempts at a quiz, since their standing follows from them together. Oldest first, so that
 * writers queue at the same row even if a retake starts between them.
 */
export async function lockAttempts(tx: Tx, attemptId: string): Promise<void> {
  await lock(tx, { id: attemptId });
}

/**
 * The attempt `id`, if it still has the `stamp` that it was read with and nobody holds it. It never waits: a write that
 * failed after waiting would lose its place in the queue, and the attempt could expire before its next try.
 */
export const untouchedAttempt = sql`(
  select id from ${quizAttempts} where id = ${idParam("id")} and xmin = ${sql.placeholder("stamp")}::xid
  for update skip locked)`;
