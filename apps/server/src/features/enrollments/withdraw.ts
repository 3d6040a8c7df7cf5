import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { pathEnrollments, pathSteps } from "../paths/tables";
import { coursesChanged } from "../progress/storeWrite";
import { enrollments } from "./tables";

export const unfinished = sql`${enrollments.status} in ('not_started', 'in_progress')`;

/** The enrollment's course is a step on a path that its learner is on. */
export const neededByPath = sql`exists (
  select from ${pathEnrollments} joined join ${pathSteps} step using (path_id)
  where joined.user_id = ${enrollments.userId} and step.course_id = ${enrollments.courseId})`;

/** Takes enrollments out of every list, and keeps their records. Returns how many. */
export async function withdraw(tx: Tx, courseId: string, ...conditions: SQL[]): Promise<number> {
  const withdrawn = await tx
    .update(enrollments)
    .set({ status: "withdrawn", revision: sql`${enrollments.revision} + 1` })
    .where(and(eq(enrollments.courseId, courseId), sql`not ${neededByPath}`, ...conditions))
    .returning({ userId: enrollments.userId });
  tx.emit(coursesChanged(withdrawn.map(({ userId }) => userId)));
  return withdrawn.length;
}
