import type { List } from "@companion/core/contracts/common";
import type { Session, SessionDetail } from "@companion/core/contracts/sessions";
import { overlap } from "@companion/core/sessions/schedule";
import { hasSeat } from "@companion/core/sessions/seats";
import { and, eq, getTableColumns, gt, ne, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { courses } from "../courses/tables";
import { bookedBy, ledBy, visibleTo } from "./sessionTies";
import { sessionEnrollments, sessions } from "./tables";

// Written out, as Drizzle drops the table's name from the columns of a select that has no join.
export const waitlistPlace = sql<number | null>`case when session_enrollments.status = 'waitlisted' then (
  select count(*)::int from session_enrollments ahead
  where ahead.session_id = session_enrollments.session_id
    and ahead.status = 'waitlisted' and ahead.turn <= session_enrollments.turn) end`;

/** Sessions as the caller may see them, soonest first. */
export async function findSessions(db: Db, caller: Caller, condition: SQL | undefined): Promise<Session[]> {
  const rows = await db
    .select({
      ...getTableColumns(sessions),
      courseTitle: courses.title,
      myStatus: sessionEnrollments.status,
      waitlistPlace,
      leading: ledBy(caller),
    })
    .from(sessions)
    .leftJoin(courses, eq(courses.id, sessions.courseId))
    .leftJoin(
      sessionEnrollments,
      and(eq(sessionEnrollments.sessionId, sessions.id), eq(sessionEnrollments.userId, caller.id)),
    )
    .where(and(visibleTo(caller), condition))
    .orderBy(sessions.startAt, sessions.key);
  return rows.map((row) => (row.leading || hasSeat(row.myStatus) ? row : { ...row, meetingUrl: null }));
}

export async function listUpcoming(caller: Caller, { db, now }: Platform): Promise<List<Session>> {
  return { items: await findSessions(db, caller, gt(sessions.endAt, now().toISOString())) };
}

export async function showSession(caller: Caller, id: string, { db }: Platform): Promise<SessionDetail> {
  const [session] = await findSessions(db, caller, eq(sessions.id, id));
  if (!session) throw notFound("session");
  const booked = await db
    .select({ id: sessions.id, title: sessions.title, startAt: sessions.startAt, endAt: sessions.endAt })
    .from(sessions)
    .where(and(bookedBy(caller), ne(sessions.id, id), gt(sessions.endAt, session.startAt)))
    .orderBy(sessions.startAt);
  return { ...session, overlaps: booked.filter((other) => overlap(session, other)) };
}
