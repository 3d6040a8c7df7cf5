import { sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { quizAttempts } from "./tables";

// A learner's standing follows from all their attempts at a quiz together, so whoever scores one locks them all.
// Newest first, so that no writer can deadlock another.
const lockedAttempts = sql`
  select id, xmin from ${quizAttempts}
  where (quiz_id, user_id) = (select quiz_id, user_id from ${quizAttempts} where id = ${idParam("id")})
  order by number desc for update`;

const lock = preparedSql<{ id: string }, unknown>("lock_attempts", lockedAttempts);

export async function lockAttempts(tx: Tx, attemptId: string): Promise<void> {
  await lock(tx, { id: attemptId });
}

/** Whether the row of the attempt `id` is still as it was read, with `stamp`. */
export const isAsRead = sql`id = ${idParam("id")} and xmin = ${sql.placeholder("stamp")}::xid`;

/** Takes the same locks, and then says whether the attempt is as it was read. */
export const lockedAsRead = sql`(select bool_or(${isAsRead}) from (${lockedAttempts}) attempt)`;
