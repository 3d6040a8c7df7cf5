import type { Role } from "@companion/core/contracts/accounts";
import type { ImportedPerson } from "@companion/core/contracts/people";
import { type SQL, sql } from "drizzle-orm";
import { rowsOf, type Tx } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";

export const DETAILS = ["name", "role", "timezone"] as const;

export interface Details {
  name: string;
  role: Role;
  timezone: string;
}

/** Someone in the list. Only those who have an account have `before`. */
export type ListedPerson = ImportedPerson & { id: string; before?: Details };

export function detailsOf({ name, role, timezone, before }: ListedPerson): Details {
  return { name, role: role ?? before?.role ?? "learner", timezone: timezone ?? before?.timezone ?? "UTC" };
}

export async function savePeople(tx: Tx, tenantId: string, people: ListedPerson[]): Promise<void> {
  const newcomers = people.filter(({ before }) => !before);
  const changing = people.filter(({ before, ...given }) =>
    DETAILS.some((field) => before && given[field] && given[field] !== before[field]),
  );
  if (newcomers.length > 0) await addPeople(tx, tenantId, newcomers);
  if (changing.length === 0) return;
  await tx.execute(sql`
    update users set (display_name, role, timezone) = (given.name, given.role, given.timezone)
    from ${asRows(changing)} where users.id = given.id`);
}

async function addPeople(tx: Tx, tenantId: string, people: ListedPerson[]): Promise<void> {
  const added = await rowsOf(
    tx,
    sql`
      insert into users (id, tenant_id, email, display_name, role, timezone)
      select id, ${tenantId}, email, name, role, timezone from ${asRows(people)}
      on conflict (email) do nothing returning 1`,
  );
  if (added.length === people.length) return;
  throw new ApiError(
    409,
    "email_taken",
    "Another tenant has just taken one of these emails. Import again to see which.",
  );
}

function asRows(people: ListedPerson[]): SQL {
  const rows = JSON.stringify(people.map((person) => ({ id: person.id, email: person.email, ...detailsOf(person) })));
  return sql`json_to_recordset(${rows}::text::json) as given (id uuid, email text, name text, role text, timezone text)`;
}
