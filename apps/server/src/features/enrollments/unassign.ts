import type { Assignees, Unassigned } from "@companion/core/contracts/assigning";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Tx } from "../../platform/database/database";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { groupMembers } from "../accounts/tables";
import { adminChange } from "../audit/adminChange";
import { pathEnrollments } from "../paths/tables";
import { coursesChanged } from "../progress/storeWrite";
import { findAssignees, type FoundAssignees } from "./findAssignees";
import { courseIdsOfPath } from "./grant";
import { enrollments, groupAssignments } from "./tables";
import { neededByPath, unfinished, withdraw } from "./withdraw";

const among = (column: PgColumn, ids: readonly string[]): SQL => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** Whoever was named loses the course or path. A group's member keeps it if another of their groups has it too. */
async function whoLoses(tx: Tx, targetId: string, people: FoundAssignees["people"]): Promise<string[]> {
  const stillAssigned = await tx
    .select({ userId: groupMembers.userId })
    .from(groupAssignments)
    .innerJoin(groupMembers, eq(groupMembers.groupId, groupAssignments.groupId))
    .where(eq(groupAssignments.targetId, targetId));
  const keepers = new Set(stillAssigned.map(({ userId }) => userId));
  return people.filter(({ id, named }) => named || !keepers.has(id)).map(({ id }) => id);
}

async function leavePath(tx: Tx, pathId: string, userIds: readonly string[]): Promise<string[]> {
  const left = await tx
    .delete(pathEnrollments)
    .where(and(eq(pathEnrollments.pathId, pathId), among(pathEnrollments.userId, userIds)))
    .returning({ userId: pathEnrollments.userId });
  return left.map(({ userId }) => userId);
}

/** A course that is no longer assigned in its own right stays as a step of a path. */
async function leaveToPath(tx: Tx, courseId: string, userIds: readonly string[]): Promise<string[]> {
  const assigned = and(eq(enrollments.courseId, courseId), eq(enrollments.source, "assigned"));
  const left = await tx
    .update(enrollments)
    .set({ source: "path" })
    .where(and(assigned, among(enrollments.userId, userIds), unfinished, neededByPath))
    .returning({ userId: enrollments.userId });
  return left.map(({ userId }) => userId);
}

export function unassign(admin: Admin, request: Assignees, platform: Platform): Promise<Unassigned> {
  return adminChange(admin, { action: "unassign", details: request }, platform, async (tx) => {
    const { targets, groupIds, people } = await findAssignees(tx, admin.tenantId, request);
    const targetIds = targets.map(({ targetId }) => targetId);
    const forgotten = await tx
      .delete(groupAssignments)
      .where(and(inArray(groupAssignments.groupId, groupIds), inArray(groupAssignments.targetId, targetIds)))
      .returning({ groupId: groupAssignments.groupId });

    let [changed, withdrawn] = [forgotten.length > 0, 0];
    const courseIds: string[] = [];
    for (const { kind, targetId } of targets) {
      const losers = await whoLoses(tx, targetId, people);
      const moved = await (kind === "path" ? leavePath : leaveToPath)(tx, targetId, losers);
      tx.emit(coursesChanged(moved));
      changed ||= moved.length > 0;

      const onlyByPath = kind === "path" ? [eq(enrollments.source, "path")] : [];
      for (const courseId of kind === "path" ? await courseIdsOfPath(tx, targetId) : [targetId]) {
        withdrawn += await withdraw(tx, courseId, among(enrollments.userId, losers), unfinished, ...onlyByPath);
        courseIds.push(courseId);
      }
    }
    const everyone = people.map(({ id }) => id);
    const theirs = and(among(enrollments.courseId, courseIds), among(enrollments.userId, everyone));
    const kept = await tx.$count(enrollments, and(theirs, unfinished));
    return { changed: changed || withdrawn > 0, people: people.length, withdrawn, kept };
  });
}
