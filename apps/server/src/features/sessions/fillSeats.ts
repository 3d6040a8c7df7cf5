import { hasEnded } from "@companion/core/sessions/schedule";
import { seatsLeft } from "@companion/core/sessions/seats";
import { and, eq, inArray, sql } from "drizzle-orm";
import { prepared, type Tx } from "../../platform/database/database";
import { users } from "../accounts/tables";
import { notify } from "../notifications/notify";
import { sessionEnrollments, sessions } from "./tables";

export type SessionRow = typeof sessions.$inferSelect;

const sessionId = sql.placeholder("sessionId");

const addToCount = prepared((db) =>
  db
    .update(sessions)
    .set({ enrolledCount: sql`${sessions.enrolledCount} + ${sql.placeholder("change")}` })
    .where(eq(sessions.id, sessionId))
    .prepare("count_seats"),
);

const promoteNextInLine = prepared((db) => {
  const nextInLine = db
    .select({ id: sessionEnrollments.id })
    .from(sessionEnrollments)
    .innerJoin(users, and(eq(users.id, sessionEnrollments.userId), eq(users.standing, "active")))
    .where(and(eq(sessionEnrollments.sessionId, sessionId), eq(sessionEnrollments.status, "waitlisted")))
    .orderBy(sessionEnrollments.turn)
    .limit(sql.placeholder("seats"));
  return db
    .update(sessionEnrollments)
    .set({ status: "enrolled" })
    .where(inArray(sessionEnrollments.id, nextInLine))
    .returning({ userId: sessionEnrollments.userId })
    .prepare("promote_next_in_line");
});

export async function adjustSeatCount(tx: Tx, session: SessionRow, change: number): Promise<SessionRow> {
  await addToCount(tx).execute({ sessionId: session.id, change });
  return { ...session, enrolledCount: session.enrolledCount + change };
}

/** Gives each free seat to whoever has waited longest and can still sign in. The session's row must be locked. */
export async function fillSeats(tx: Tx, session: SessionRow, now: Date): Promise<void> {
  if (seatsLeft(session) === 0 || hasEnded(session, now)) return;
  const promoted = await promoteNextInLine(tx).execute({ sessionId: session.id, seats: seatsLeft(session) });
  if (promoted.length === 0) return;

  await adjustSeatCount(tx, session, promoted.length);
  const userIds = promoted.map(({ userId }) => userId);
  tx.emit({ userIds, signal: { type: "session_promoted", sessionId: session.id } });
  await notify(tx, userIds, {
    kind: "announcement",
    title: `You have a seat in ${session.title}`,
    body: `A seat came free, so you moved off the waitlist and are now enrolled in ${session.title}.`,
    deepLink: `/sessions/${session.id}`,
  });
}
