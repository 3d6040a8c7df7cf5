import { GRACE_MS } from "@companion/core/quizzes/deadline";
import { and, eq, lt, sql } from "drizzle-orm";
import type { Sweep } from "../../platform/feature";
import { closeIfExpired } from "./closeAttempt";
import { lockSitting } from "./sitting";
import { quizAttempts } from "./tables";

/** Scores the attempts whose time has run out while no app was there to submit them. */
export const expireAttempts: Sweep = {
  name: "expired attempts",
  schedule: "*/10 * * * * *",
  async run(platform) {
    const now = platform.now();
    const overdue = and(
      // Written out, so that the planner can match it to the partial index.
      sql`${quizAttempts.status} = 'in_progress'`,
      lt(quizAttempts.deadlineAt, new Date(now.getTime() - GRACE_MS).toISOString()),
    );
    const { id, userId, quizId, number } = quizAttempts;
    for (const attempt of await platform.db.select({ id, userId, quizId }).from(quizAttempts).where(overdue)) {
      // One transaction each, so that an attempt that cannot be scored holds up no other.
      await platform
        .transaction(async (tx) => {
          // The first attempt, which is where every writer's locks begin.
          const claimed = await tx
            .select({ id })
            .from(quizAttempts)
            .where(and(eq(quizId, attempt.quizId), eq(userId, attempt.userId), eq(number, 1)))
            .for("update", { skipLocked: true });
          if (claimed.length > 0) await closeIfExpired(tx, await lockSitting(tx, attempt.userId, attempt.id), now);
        })
        .catch((error) => platform.log.error({ err: error, attempt: attempt.id }, "An expired attempt was not scored"));
    }
  },
};
