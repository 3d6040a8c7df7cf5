import type { PublishedSession, PublishOutcome } from "@companion/core/contracts/publishing";
import { hasEnded } from "@companion/core/sessions/schedule";
import { and, eq, inArray, ne } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { differs } from "../../platform/database/differs";
import { notify } from "../notifications/notify";
import { fillSeats, type SessionRow } from "./fillSeats";
import { sessionEnrollments, sessions } from "./tables";

export type ResolvedSession = PublishedSession & { courseId: string | null; instructorIds: string[] };

type Fields = Omit<SessionRow, "id" | "tenantId" | "enrolledCount">;

const timeAndPlace = ["startAt", "endAt", "mode", "venueName", "venueAddress", "meetingUrl"] as const;

function storedFields({ course, instructors, ...session }: ResolvedSession): Fields {
  return {
    ...session,
    startAt: new Date(session.startAt).toISOString(),
    endAt: new Date(session.endAt).toISOString(),
    instructorIds: session.instructorIds.toSorted(),
  };
}

async function tellOfMove(tx: Tx, session: SessionRow): Promise<void> {
  const booked = await tx
    .select({ userId: sessionEnrollments.userId })
    .from(sessionEnrollments)
    .where(and(eq(sessionEnrollments.sessionId, session.id), ne(sessionEnrollments.status, "cancelled")));
  const userIds = booked.map(({ userId }) => userId);
  await notify(tx, userIds, {
    kind: "announcement",
    title: `${session.title} has changed`,
    body: "Its time or place is different now. Check the details, and your calendar.",
    deepLink: `/sessions/${session.id}`,
  });
}

async function update(tx: Tx, before: SessionRow, fields: Fields, now: Date): Promise<PublishOutcome> {
  const after = { ...before, ...fields };
  if (!differs(before, fields)) return "unchanged";
  await tx.update(sessions).set(fields).where(eq(sessions.id, before.id));
  const hasMoved = timeAndPlace.some((field) => before[field] !== after[field]);
  if (hasMoved && !hasEnded(after, now)) await tellOfMove(tx, after);
  await fillSeats(tx, after, now);
  return "updated";
}

/** Adds and updates sessions by key. More seats go to the waitlist; fewer unseat nobody. */
export async function publishSessions(
  tx: Tx,
  tenantId: string,
  published: readonly ResolvedSession[],
  now: Date,
): Promise<PublishOutcome[]> {
  const keys = published.map(({ key }) => key);
  const rows = await tx
    .select()
    .from(sessions)
    .where(and(eq(sessions.tenantId, tenantId), inArray(sessions.key, keys)))
    .for("no key update");
  const existing = new Map(rows.map((row) => [row.key, row]));

  const outcomes: PublishOutcome[] = [];
  for (const fields of published.map(storedFields)) {
    const before = existing.get(fields.key);
    if (!before) await tx.insert(sessions).values({ ...fields, tenantId });
    outcomes.push(before ? await update(tx, before, fields, now) : "added");
  }
  return outcomes;
}
