import {
  notificationKinds,
  type NotificationPreferences,
  type PreferenceChange,
} from "@companion/core/contracts/notifications";
import { and, eq, inArray } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { mutedKinds } from "./tables";

export async function showPreferences(caller: Caller, db: Db): Promise<NotificationPreferences> {
  const muted = await db.select().from(mutedKinds).where(eq(mutedKinds.userId, caller.id));
  const entries = notificationKinds.map((kind) => [kind, !muted.some((row) => row.kind === kind)]);
  return Object.fromEntries(entries) as NotificationPreferences;
}

export function changePreferences(
  caller: Caller,
  change: PreferenceChange,
  platform: Platform,
): Promise<NotificationPreferences> {
  const turnedOn = notificationKinds.filter((kind) => change[kind] === true);
  const turnedOff = notificationKinds.filter((kind) => change[kind] === false);
  return platform.transaction(async (tx) => {
    await tx.delete(mutedKinds).where(and(eq(mutedKinds.userId, caller.id), inArray(mutedKinds.kind, turnedOn)));
    if (turnedOff.length > 0) {
      await tx
        .insert(mutedKinds)
        .values(turnedOff.map((kind) => ({ userId: caller.id, kind })))
        .onConflictDoNothing();
    }
    return showPreferences(caller, tx);
  });
}
