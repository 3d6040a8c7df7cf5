import type { List } from "@companion/core/contracts/common";
import type { ImportedPassword } from "@companion/core/contracts/people";
import { eq, sql } from "drizzle-orm";
import { rowsOf, type Tx } from "../../platform/database/database";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { importedPasswords } from "./tables";

export async function listImportedPasswords({ tenantId }: Admin, { db }: Platform): Promise<List<ImportedPassword>> {
  const items = await db
    .select({ email: users.email, passwordHash: importedPasswords.passwordHash })
    .from(importedPasswords)
    .innerJoin(users, eq(users.id, importedPasswords.userId))
    .where(eq(users.tenantId, tenantId));
  return { items };
}

/** Sets the passwords that differ from the last import's, and gives those people's ids. */
export async function savePasswords(tx: Tx, people: { id: string; passwordHash?: string }[]): Promise<string[]> {
  const given = people.flatMap(({ id, passwordHash }) => (passwordHash ? [{ id, hash: passwordHash }] : []));
  if (given.length === 0) return [];
  const changed = await rowsOf<{ id: string }>(
    tx,
    sql`
      with changed as (
        insert into imported_passwords (user_id, password_hash)
        select id, hash from json_to_recordset(${JSON.stringify(given)}::text::json) as given (id uuid, hash text)
        on conflict (user_id) do update set password_hash = excluded.password_hash
        where imported_passwords.password_hash <> excluded.password_hash
        returning user_id, password_hash
      )
      update users set password_hash = changed.password_hash from changed where id = changed.user_id returning id`,
  );
  return changed.map(({ id }) => id);
}
