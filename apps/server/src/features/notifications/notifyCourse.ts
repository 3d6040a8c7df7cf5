import { randomUUID } from "node:crypto";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { and, eq, gt, ne, sql } from "drizzle-orm";
import { prepared, type Tx } from "../../platform/database/database";
import type { Sweep } from "../../platform/feature";
import { enrollments } from "../enrollments/tables";
import { notify, PEOPLE_PER_BATCH } from "./notify";
import { broadcasts, type Message } from "./tables";

const BEFORE_EVERY_ID = "00000000-0000-0000-0000-000000000000";

const nextBatch = prepared((db) =>
  db
    .select({ id: enrollments.id, userId: enrollments.userId })
    .from(enrollments)
    .where(
      and(
        eq(enrollments.courseId, sql.placeholder("courseId")),
        ne(enrollments.status, "withdrawn"),
        gt(enrollments.id, sql.placeholder("afterId")),
      ),
    )
    .orderBy(enrollments.id)
    .limit(PEOPLE_PER_BATCH)
    .prepare("next_to_notify"),
);

/** Tells the next batch. Returns its last enrollment, or null when nobody is left. */
async function tellBatch(tx: Tx, courseId: string, message: Message, afterId: string): Promise<string | null> {
  const batch = await nextBatch(tx).execute({ courseId, afterId });
  const userIds = batch.map(({ userId }) => userId);
  await notify(tx, userIds, message);
  return batch[PEOPLE_PER_BATCH - 1]?.id ?? null;
}

/** Tells everyone on a course: the first batch in this transaction, and the rest soon after it. */
export async function notifyCourse(tx: Tx, courseId: string, given: Message): Promise<void> {
  const message = { ...given, cause: given.cause ?? randomUUID() };
  const lastEnrollmentId = await tellBatch(tx, courseId, message, BEFORE_EVERY_ID);
  if (!lastEnrollmentId) return;
  await tx.insert(broadcasts).values({ courseId, message, lastEnrollmentId });
  tx.wake(finishBroadcasts.name);
}

async function advanceOldest(tx: Tx): Promise<boolean> {
  const [next] = await tx.select().from(broadcasts).orderBy(broadcasts.id).limit(1).for("update", { skipLocked: true });
  if (!next) return false;
  const lastEnrollmentId = await tellBatch(tx, next.courseId, next.message, next.lastEnrollmentId);
  if (lastEnrollmentId) await tx.update(broadcasts).set({ lastEnrollmentId }).where(eq(broadcasts.id, next.id));
  else await tx.delete(broadcasts).where(eq(broadcasts.id, next.id));
  return true;
}

export const finishBroadcasts: Sweep = {
  name: "broadcasts",
  schedule: "*/20 * * * * *",
  async run(platform) {
    while (await platform.transaction(advanceOldest)) await letOthersRun();
  },
};
