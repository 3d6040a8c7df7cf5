import { hasSeat } from "@companion/core/sessions/seats";
import { and, eq, gt, inArray, ne } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { adjustSeatCount, fillSeats } from "./fillSeats";
import { sessionEnrollments, sessions } from "./tables";

/** Cancels what people who have left had booked, and passes their seats on. A session that has started keeps its roster. */
export async function releaseSeats(tx: Tx, userIds: string[], now: Date): Promise<void> {
  const { sessionId, userId, status } = sessionEnrollments;
  const theirs = and(inArray(userId, userIds), ne(status, "cancelled"));
  const booked = tx.select({ sessionId }).from(sessionEnrollments).where(theirs);
  const upcoming = await tx
    .select()
    .from(sessions)
    .where(and(inArray(sessions.id, booked), gt(sessions.startAt, now.toISOString())))
    .for("no key update");

  for (const session of upcoming) {
    const inSession = and(eq(sessionId, session.id), theirs);
    const held = await tx.select({ status }).from(sessionEnrollments).where(inSession);
    await tx.update(sessionEnrollments).set({ status: "cancelled" }).where(inSession);
    const freed = held.filter((booking) => hasSeat(booking.status)).length;
    await fillSeats(tx, await adjustSeatCount(tx, session, -freed), now);
  }
}
