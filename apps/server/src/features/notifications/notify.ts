import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { notifications, type Message } from "./tables";

/** Few enough that telling them holds up no other request, even on the embedded database. */
export const PEOPLE_PER_BATCH = 200;

const param = sql.placeholder;

const insertForEach = preparedSql<Required<Message> & { userIds: readonly string[] }, { user_id: string }>(
  "notify",
  sql`insert into ${notifications} (user_id, cause, kind, title, body, deep_link)
      select user_id, ${param("cause")}, ${param("kind")}, ${param("title")}, ${param("body")}, ${param("deepLink")}
      from unnest(${param("userIds")}::uuid[]) as user_id
      on conflict do nothing
      returning user_id`,
);

/** Tells any number of people, in one statement. Their open apps hear of it after the commit. */
export async function notify(tx: Tx, userIds: readonly string[], message: Message): Promise<void> {
  if (userIds.length === 0) return;
  const { kind, title, body, deepLink, cause = randomUUID() } = message;
  const told = await insertForEach(tx, { userIds, cause, kind, title, body, deepLink });
  tx.emit({ userIds: told.map((row) => row.user_id), signal: { type: "notified", cause } });
}

/** Takes a message out of everyone's list. */
export async function withdrawNotifications(tx: Tx, cause: string): Promise<void> {
  const told = await tx
    .delete(notifications)
    .where(eq(notifications.cause, cause))
    .returning({ userId: notifications.userId });
  tx.emit({ userIds: told.map(({ userId }) => userId), signal: { type: "inbox_changed" } });
}

/** Keeps a message that quotes someone in step with their edit. */
export async function rewordNotifications(tx: Tx, cause: string, body: string): Promise<void> {
  await tx.update(notifications).set({ body }).where(eq(notifications.cause, cause));
}
