import type { Assignees } from "@companion/core/contracts/assigning";
import { and, eq, or, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { rowsOf, type Db } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import { groupMembers, groups, users } from "../accounts/tables";
import { courses } from "../courses/tables";
import { paths } from "../paths/tables";
import type { Learner } from "./dueDates";
import type { Target } from "./grant";

const nameColumns = { course: courses.key, path: paths.key, group: groups.key, person: users.email };

/** The ids of the tenant's things with these names, in any letter case. Refuses a name that nothing has. */
export async function idsNamed(
  db: Db,
  tenantId: string,
  kind: keyof typeof nameColumns,
  names: readonly string[],
): Promise<string[]> {
  if (names.length === 0) return [];
  const column: PgColumn = nameColumns[kind];
  const spellings = names.flatMap((name) => [name, name.normalize().toLowerCase()]);
  const found = await rowsOf<{ id: string; name: string }>(
    db,
    sql`select id, ${column} as name from ${column.table}
        where tenant_id = ${tenantId} and ${column} = any(${sql.param(spellings)}::text[])`,
  );
  const ids = new Map(found.map(({ id, name }) => [name, id]));
  const wanted = names.map((name) => {
    const id = ids.get(name) ?? ids.get(name.normalize().toLowerCase());
    if (!id) throw new ApiError(404, "not_found", `This company has no ${kind} "${name}".`);
    return id;
  });
  return [...new Set(wanted)];
}

export interface FoundAssignees {
  targets: Target[];
  groupIds: string[];
  /** Those named by email, and the groups' members. */
  people: (Learner & { email: string; active: boolean; named: boolean })[];
}

export async function findAssignees(db: Db, tenantId: string, names: Assignees): Promise<FoundAssignees> {
  if (names.courses.length + names.paths.length === 0) {
    throw new ApiError(400, "invalid_request", "Name at least one course or path.");
  }
  if (names.groups.length + names.emails.length === 0) {
    throw new ApiError(400, "invalid_request", "Name at least one group or email.");
  }
  const courseIds = await idsNamed(db, tenantId, "course", names.courses);
  const pathIds = await idsNamed(db, tenantId, "path", names.paths);
  const groupIds = await idsNamed(db, tenantId, "group", names.groups);
  const named = sql<boolean>`${users.id} = any(${sql.param(await idsNamed(db, tenantId, "person", names.emails))}::uuid[])`;
  const member = sql`${users.id} in (select user_id from ${groupMembers} where group_id = any(${sql.param(groupIds)}::uuid[]))`;

  const { id, timezone, email } = users;
  const people = await db
    .select({ id, timezone, email, named, active: sql<boolean>`${users.standing} = 'active'` })
    .from(users)
    .where(and(eq(users.tenantId, tenantId), groupIds.length > 0 ? or(named, member) : named))
    .orderBy(id);
  const targets: Target[] = [
    ...pathIds.map((targetId) => ({ kind: "path" as const, targetId })),
    ...courseIds.map((targetId) => ({ kind: "course" as const, targetId })),
  ];
  return { targets, groupIds, people };
}
