import { and, eq } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { users } from "../accounts/tables";
import type { certificateTemplates, courses } from "../courses/tables";

/** Ids by key, or for people by email. */
export type Ids = ReadonlyMap<string, string>;

export async function idsByKey(
  db: Db,
  table: typeof courses | typeof certificateTemplates,
  tenantId: string,
): Promise<Ids> {
  const rows = await db.select({ key: table.key, id: table.id }).from(table).where(eq(table.tenantId, tenantId));
  return new Map(rows.map(({ key, id }) => [key, id]));
}

export async function instructorIds(db: Db, tenantId: string): Promise<Ids> {
  const rows = await db
    .select({ email: users.email, id: users.id })
    .from(users)
    .where(and(eq(users.tenantId, tenantId), eq(users.role, "instructor")));
  return new Map(rows.map(({ email, id }) => [email, id]));
}

/** For a key that the publication's check has vouched for. */
export function idOf(ids: Ids, key: string): string {
  const id = ids.get(key);
  if (!id) throw new Error(`Nothing has the key "${key}".`);
  return id;
}
