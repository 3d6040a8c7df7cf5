import type { List } from "@companion/core/contracts/common";
import type { AttendanceMark, Roster, Session } from "@companion/core/contracts/sessions";
import { seatedStatuses } from "@companion/core/sessions/seats";
import { DAY_MS } from "@companion/core/time/zones";
import { and, eq, gt, inArray, ne, sql } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { recordAudit } from "../audit/recordAudit";
import { findSessions } from "./reading";
import { ledBy } from "./sessionTies";
import { sessionEnrollments, sessions } from "./tables";

/** Attendance is often marked afterwards, so an instructor's list looks back this far. */
const LOOK_BACK_MS = 90 * DAY_MS;

export async function listLedSessions(caller: Caller, { db, now }: Platform): Promise<List<Session>> {
  const since = new Date(now().getTime() - LOOK_BACK_MS).toISOString();
  return { items: await findSessions(db, caller, and(ledBy(caller), gt(sessions.endAt, since))) };
}

async function ledSession(db: Db, caller: Caller, id: string): Promise<Session> {
  const [session] = await findSessions(db, caller, eq(sessions.id, id));
  if (!session?.leading) throw notFound("roster");
  return session;
}

export async function showRoster(caller: Caller, sessionId: string, { db }: Platform): Promise<Roster> {
  const session = await ledSession(db, caller, sessionId);
  const { status, turn, userId } = sessionEnrollments;
  const items = await db
    .select({ userId, status, displayName: users.displayName, email: users.email, avatarUrl: users.avatarUrl })
    .from(sessionEnrollments)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(sessionEnrollments.sessionId, sessionId), ne(status, "cancelled")))
    .orderBy(sql`case when ${status} = 'waitlisted' then ${turn} else 0 end`, sql`lower(${users.displayName})`, userId);
  return { session, items };
}

export function markAttendance(
  caller: Caller,
  { sessionId, userId, status }: AttendanceMark & { sessionId: string; userId: string },
  platform: Platform,
): Promise<void> {
  return platform.transaction(async (tx) => {
    await ledSession(tx, caller, sessionId);
    const marked = await tx
      .update(sessionEnrollments)
      .set({ status })
      .where(
        and(
          eq(sessionEnrollments.sessionId, sessionId),
          eq(sessionEnrollments.userId, userId),
          inArray(sessionEnrollments.status, [...seatedStatuses]),
        ),
      )
      .returning({ id: sessionEnrollments.id });
    if (marked.length === 0) throw notFound("attendee");
    const details = { sessionId, userId, status };
    await recordAudit(tx, { tenantId: caller.tenantId, actorId: caller.id, action: "attendance.mark", details });
  });
}
