import type { DueDate } from "@companion/core/contracts/assigning";
import { and, count, desc, eq, sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { groupMembers, users } from "../accounts/tables";
import { daysAllowed, dueRuleOf, seatsFor } from "./dueDates";
import { grant, type Target } from "./grant";
import { groupAssignments } from "./tables";

async function usualTimezone(tx: Tx, groupId: string): Promise<string> {
  const [usual] = await tx
    .select({ timezone: users.timezone })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(groupMembers.groupId, groupId))
    .groupBy(users.timezone)
    .orderBy(desc(count()), users.timezone)
    .limit(1);
  return usual?.timezone ?? "UTC";
}

/** Keeps what a group was assigned, for those who join it later. Returns whether any of it was new. */
export async function rememberForGroup(
  tx: Tx,
  groupId: string,
  targets: readonly Target[],
  due: DueDate | undefined,
  now: Date,
): Promise<boolean> {
  const terms = {
    dueRule: dueRuleOf(due),
    dueInDays: due ? daysAllowed(due, await usualTimezone(tx, groupId), now) : null,
  };
  const written = await tx
    .insert(groupAssignments)
    .values(targets.map((target) => ({ ...target, ...terms, groupId })))
    .onConflictDoUpdate({
      target: [groupAssignments.groupId, groupAssignments.targetId],
      set: terms,
      setWhere: sql`excluded.due_rule is not null and excluded.due_rule is distinct from ${groupAssignments.dueRule}`,
    })
    .returning({ groupId: groupAssignments.groupId });
  return written.length > 0;
}

/** Gives people what the groups that they have just joined were assigned. Returns how many enrollments that made. */
export async function assignToNewMembers(
  tx: Tx,
  joined: readonly { groupId: string; userId: string }[],
  now: Date,
): Promise<number> {
  const newcomers = new Map<string, string[]>(joined.map(({ groupId }) => [groupId, []]));
  for (const { groupId, userId } of joined) newcomers.get(groupId)?.push(userId);
  const standing = await tx
    .select()
    .from(groupAssignments)
    .where(sql`${groupAssignments.groupId} = any(${sql.param([...newcomers.keys()])}::uuid[])`);

  let added = 0;
  for (const { groupId, dueRule, dueInDays, ...target } of standing) {
    const learners = await tx
      .select({ id: users.id, timezone: users.timezone })
      .from(users)
      .where(and(sql`${users.id} = any(${sql.param(newcomers.get(groupId))}::uuid[])`, eq(users.standing, "active")));
    const seats = seatsFor(learners, dueInDays === null ? undefined : { inDays: dueInDays }, now);
    added += (await grant(tx, [target], seats, { now, dueRule, keepEarlierDue: true })).added;
  }
  return added;
}
