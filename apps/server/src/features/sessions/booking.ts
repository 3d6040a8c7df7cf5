import type { SessionEnrollment } from "@companion/core/contracts/sessions";
import { hasEnded, hasStarted } from "@companion/core/sessions/schedule";
import { hasSeat, isBooked, seatsLeft } from "@companion/core/sessions/seats";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { onlyRow, prepared, type Tx } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { adjustSeatCount, fillSeats, type SessionRow } from "./fillSeats";
import { waitlistPlace } from "./reading";
import { visibleTo } from "./sessionTies";
import { sessionEnrollments, sessions } from "./tables";

/** Bookings of one session happen one at a time, so a seat is never given twice. */
async function lockSession(tx: Tx, caller: Caller, id: string): Promise<SessionRow> {
  const [session] = await tx
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, id), visibleTo(caller)))
    .for("no key update");
  if (!session) throw notFound("session");
  return session;
}

const bookingOfUser = prepared((db) =>
  db
    .select({ ...getTableColumns(sessionEnrollments), waitlistPlace })
    .from(sessionEnrollments)
    .where(
      and(
        eq(sessionEnrollments.sessionId, sql.placeholder("sessionId")),
        eq(sessionEnrollments.userId, sql.placeholder("userId")),
      ),
    )
    .prepare("session_booking"),
);

function bookingsOf(tx: Tx, caller: Caller, sessionId: string): Promise<SessionEnrollment[]> {
  return bookingOfUser(tx).execute({ sessionId, userId: caller.id });
}

export function enroll(caller: Caller, sessionId: string, platform: Platform): Promise<SessionEnrollment> {
  return platform.transaction(async (tx) => {
    const session = await lockSession(tx, caller, sessionId);
    const [earlier] = await bookingsOf(tx, caller, sessionId);
    if (earlier && isBooked(earlier.status)) return earlier;
    if (hasEnded(session, platform.now())) throw new ApiError(409, "session_ended", "This session has ended.");

    const status = seatsLeft(session) > 0 ? "enrolled" : "waitlisted";
    await tx
      .insert(sessionEnrollments)
      .values({ sessionId, userId: caller.id, status })
      .onConflictDoUpdate({
        target: [sessionEnrollments.userId, sessionEnrollments.sessionId],
        set: { status, turn: sql`excluded.turn`, createdAt: sql`excluded.created_at` },
      });
    if (status === "enrolled") await adjustSeatCount(tx, session, 1);
    return onlyRow(await bookingsOf(tx, caller, sessionId));
  });
}

export function cancelEnrollment(caller: Caller, sessionId: string, platform: Platform): Promise<SessionEnrollment> {
  return platform.transaction(async (tx) => {
    const session = await lockSession(tx, caller, sessionId);
    const [booking] = await bookingsOf(tx, caller, sessionId);
    if (!booking) throw notFound("enrollment");
    if (booking.status === "cancelled") return booking;
    const now = platform.now();
    if (hasStarted(session, now)) {
      throw new ApiError(409, "session_started", "This session has started, so you can no longer cancel.");
    }

    await tx.update(sessionEnrollments).set({ status: "cancelled" }).where(eq(sessionEnrollments.id, booking.id));
    if (hasSeat(booking.status)) await fillSeats(tx, await adjustSeatCount(tx, session, -1), now);
    return { ...booking, status: "cancelled", waitlistPlace: null };
  });
}
