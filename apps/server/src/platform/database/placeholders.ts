import { sql, type Column, type SQL } from "drizzle-orm";

/** The `set` or `values` of a prepared write: each of these columns takes the parameter of its own name. */
export function placeholders<Name extends string>(
  table: Record<NoInfer<Name>, Column>,
  names: readonly Name[],
): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.param(sql.placeholder(name), table[name])}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
