import type { NotificationPage, UnreadCount } from "@companion/core/contracts/notifications";
import { and, count, desc, eq, lt, not, sql } from "drizzle-orm";
import { onlyRow, prepared, type Db } from "../../platform/database/database";
import { PAGE_FETCH, pageStart, toPage } from "../../platform/database/newestFirst";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { notifications } from "./tables";

const ofUser = eq(notifications.userId, sql.placeholder("userId"));

const pageBelow = prepared((db) =>
  db
    .select()
    .from(notifications)
    .where(and(ofUser, lt(notifications.sequence, sql.placeholder("start"))))
    .orderBy(desc(notifications.sequence))
    .limit(PAGE_FETCH)
    .prepare("notification_page"),
);

const unreadOfUser = prepared((db) =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(ofUser, not(notifications.read)))
    .prepare("unread_count"),
);

async function countUnread(caller: Caller, db: Db): Promise<UnreadCount> {
  return onlyRow(await unreadOfUser(db).execute({ userId: caller.id }));
}

export async function listNotifications(
  caller: Caller,
  cursor: string | undefined,
  { db }: Platform,
): Promise<NotificationPage> {
  const rows = await pageBelow(db).execute({ userId: caller.id, start: pageStart(cursor) });
  return { ...toPage(rows), ...(await countUnread(caller, db)) };
}

/** The person's other devices update their badges too. */
function shareUnreadCount(caller: Caller, { db, events }: Platform): Promise<UnreadCount> {
  events.publish({ userIds: [caller.id], signal: { type: "inbox_changed" } });
  return countUnread(caller, db);
}

export async function markRead(caller: Caller, id: string, platform: Platform): Promise<UnreadCount> {
  const marked = await platform.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, id), eq(notifications.userId, caller.id)))
    .returning({ id: notifications.id });
  if (marked.length === 0) throw notFound("notification");
  return shareUnreadCount(caller, platform);
}

export async function markAllRead(caller: Caller, platform: Platform): Promise<UnreadCount> {
  await platform.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, caller.id), not(notifications.read)));
  return shareUnreadCount(caller, platform);
}
