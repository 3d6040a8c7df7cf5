import { GRACE_MS, isExpired } from "@companion/core/quizzes/deadline";
import { and, eq, lt, sql } from "drizzle-orm";
import type { Sweep } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { closeIfExpired } from "./closeAttempt";
import { readRecord, type QuizRecord } from "./quizRecord";
import { lockSitting } from "./sitting";
import { quizAttempts } from "./tables";

/** The learner's record, after scoring an attempt of theirs whose time has run out. */
export async function readSettledRecord(userId: string, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await readRecord(platform.db, userId, quizId);
  const now = platform.now();
  const open = record.focus;
  if (!open || !isExpired(open, now)) return record;
  await platform.transaction(async (tx) => closeIfExpired(tx, await lockSitting(tx, userId, open.id), now));
  return readRecord(platform.db, userId, quizId);
}

export const expireAttempts: Sweep = {
  name: "expired attempts",
  schedule: "*/10 * * * * *",
  async run(platform) {
    const now = platform.now();
    const overdue = and(
      sql`${quizAttempts.status} = 'in_progress'`,
      lt(quizAttempts.deadlineAt, new Date(now.getTime() - GRACE_MS).toISOString()),
    );
    const { id, userId } = quizAttempts;
    for (const attempt of await platform.db.select({ id, userId }).from(quizAttempts).where(overdue)) {
      // One transaction each, so that an attempt that cannot be scored holds up no other.
      await platform
        .transaction(async (tx) => {
          const claimed = await tx
            .select({ id })
            .from(quizAttempts)
            .where(and(eq(id, attempt.id), overdue))
            .for("update", { skipLocked: true });
          if (claimed.length > 0) await closeIfExpired(tx, await lockSitting(tx, attempt.userId, attempt.id), now);
        })
        .catch((error) => platform.log.error({ err: error, attempt: attempt.id }, "An expired attempt was not scored"));
    }
  },
};
