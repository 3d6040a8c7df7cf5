import { eq, sql } from "drizzle-orm";
import { rowsOf, type Tx } from "../../platform/database/database";
import { pathEnrollments, pathSteps } from "../paths/tables";
import { coursesChanged } from "../progress/storeWrite";
import type { Seat } from "./dueDates";
import { enroll, seatRows, takesDueDate, type Enrolled, type Terms } from "./enroll";
import type { groupAssignments } from "./tables";

/** A course or a path. */
export type Target = Pick<typeof groupAssignments.$inferSelect, "kind" | "targetId">;

export interface Granted extends Enrolled {
  changed: boolean;
}

export async function courseIdsOfPath(tx: Tx, pathId: string): Promise<string[]> {
  const steps = await tx.select().from(pathSteps).where(eq(pathSteps.pathId, pathId)).orderBy(pathSteps.order);
  return steps.map(({ courseId }) => courseId);
}

async function joinPath(tx: Tx, pathId: string, seats: readonly Seat[], terms: Terms): Promise<boolean> {
  const joined = await rowsOf<{ userId: string }>(
    tx,
    sql`with rescheduled as (
          update ${pathEnrollments} held set due_at = seat.due_at, due_rule = ${terms.dueRule} from ${seatRows(seats)}
          where held.path_id = ${pathId} and held.user_id = seat.user_id and ${takesDueDate(terms)}
          returning held.user_id
        ), added as (
          insert into ${pathEnrollments} (user_id, due_at, path_id, due_rule, enrolled_at)
          select seat.*, ${pathId}, ${terms.dueRule}, ${terms.now.toISOString()} from ${seatRows(seats)}
          on conflict do nothing returning user_id
        )
        select user_id "userId" from rescheduled union all select user_id from added`,
  );
  tx.emit(coursesChanged(joined.map(({ userId }) => userId)));
  return joined.length > 0;
}

/** Assigns courses, and paths with every course of theirs. */
export async function grant(
  tx: Tx,
  targets: readonly Target[],
  seats: readonly Seat[],
  terms: Terms,
): Promise<Granted> {
  const total: Granted = { changed: false, added: 0, updated: 0 };
  for (const { kind, targetId } of targets) {
    if (kind === "path" && (await joinPath(tx, targetId, seats, terms))) total.changed = true;
    for (const courseId of kind === "path" ? await courseIdsOfPath(tx, targetId) : [targetId]) {
      const { added, updated } = await enroll(tx, courseId, seats, kind === "path" ? "path" : "assigned", terms);
      total.added += added;
      total.updated += updated;
    }
  }
  return { ...total, changed: total.changed || total.added + total.updated > 0 };
}
