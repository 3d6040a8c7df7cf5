import { and, eq, sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import type { ServerEvent } from "../../platform/events";
import type { Platform } from "../../platform/platform";
import { issueCertificates } from "../certificates/issueCertificates";
import { enrollments } from "../enrollments/tables";
import { lessonAlone } from "./lessonStatement";
import type { LessonWrite } from "./lessonWrite";

export function coursesChanged(userIds: readonly string[]): ServerEvent {
  return { userIds, signal: { type: "courses_changed" } };
}

/** Stores a write together with whatever its completion of the course earns. False if it must be planned again. */
export async function storeWrite(tx: Tx, write: LessonWrite, statement = lessonAlone): Promise<boolean> {
  if (!(await statement(tx, write))) return false;
  const { courseId, userId } = write.enrollment;
  if (write.completesCourse) await issueCertificates(tx, courseId, [userId]);
  if (write.changesResult) tx.emit(coursesChanged([userId]));
  return true;
}

/** The same for a caller with no transaction. It opens one only if the write completes the course. */
export async function commitWrite(write: LessonWrite, platform: Platform, statement = lessonAlone): Promise<boolean> {
  if (write.completesCourse) return platform.transaction((tx) => storeWrite(tx, write, statement));
  const stored = await statement(platform.db, write);
  if (stored && write.changesResult) platform.events.publish(coursesChanged([write.enrollment.userId]));
  return stored;
}

/** Locks a course's enrollments, or one learner's, and has any write that was planned before now start over. */
export async function restartWrites(tx: Tx, courseId: string, userId?: string): Promise<void> {
  await tx
    .update(enrollments)
    .set({ revision: sql`${enrollments.revision} + 1` })
    .where(and(eq(enrollments.courseId, courseId), userId ? eq(enrollments.userId, userId) : undefined));
}
