import { notification } from "@companion/core/contracts/notifications";
import { and, count, eq, gt, not, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import type { ServerEvent, Signal } from "../../platform/events";
import type { Platform } from "../../platform/platform";
import { signIns, users } from "../accounts/tables";
import { notifications } from "../notifications/tables";
import type { Switchboard } from "./Switchboard";

const sentTo = (userIds: string[]): SQL => sql`${notifications.userId} = any(${sql.param(userIds)}::uuid[])`;

async function sendUnreadCounts(board: Switchboard, userIds: string[], db: Db): Promise<void> {
  const rows = await db
    .select({ userId: notifications.userId, unread: count() })
    .from(notifications)
    .where(and(sentTo(userIds), not(notifications.read)))
    .groupBy(notifications.userId);
  const counts = new Map(rows.map(({ userId, unread }) => [userId, unread]));
  for (const userId of userIds) board.send(userId, { type: "unread_count", unreadCount: counts.get(userId) ?? 0 });
}

async function sendNotifications(board: Switchboard, userIds: string[], cause: string, db: Db): Promise<void> {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.cause, cause), sentTo(userIds)));
  for (const row of rows) board.send(row.userId, { type: "notification", notification: notification.parse(row) });
  await sendUnreadCounts(board, userIds, db);
}

async function stillValid(tokenHashes: string[], { db, now }: Platform): Promise<string[]> {
  const rows = await db
    .select({ tokenHash: signIns.tokenHash })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(
      and(
        sql`${signIns.tokenHash} = any(${sql.param(tokenHashes)}::text[])`,
        gt(signIns.expiresAt, now().toISOString()),
        eq(users.standing, "active"),
      ),
    );
  return rows.map(({ tokenHash }) => tokenHash);
}

/** Turns a signal into events for people connected here, in a few statements however many they are. */
async function relay(board: Switchboard, userIds: string[], signal: Signal, platform: Platform): Promise<void> {
  switch (signal.type) {
    case "notified":
      return sendNotifications(board, userIds, signal.cause, platform.db);
    case "inbox_changed":
      return sendUnreadCounts(board, userIds, platform.db);
    case "signed_out":
      return board.dropSignedOut(userIds, (tokenHashes) => stillValid(tokenHashes, platform));
    default:
      for (const userId of userIds) board.send(userId, signal);
  }
}

interface Relays {
  pass(event: ServerEvent): void;
  /** Resolves once all that was passed so far has gone out. */
  finished(): Promise<void>;
}

/** Relays one event at a time, so that an older count never overtakes a newer one. */
export function relayInTurn(board: Switchboard, platform: Platform): Relays {
  let relaying = Promise.resolve();
  function pass({ userIds, signal }: ServerEvent): void {
    const connected = board.connectedAmong(userIds);
    if (connected.length === 0) return;
    relaying = relaying
      .then(() => relay(board, connected, signal, platform))
      .catch((error: unknown) => {
        platform.log.warn({ err: error }, "A live event was not delivered");
        board.askToReconnect(connected);
      });
  }
  return { pass, finished: () => relaying };
}
