import { eq, sql } from "drizzle-orm";
import { chunks } from "../../platform/chunks";
import { rowsOf, type Tx } from "../../platform/database/database";
import { groups } from "../accounts/tables";

export interface Membership {
  groupId: string;
  userId: string;
}

export interface Moves {
  joined: Membership[];
  left: Membership[];
}

export interface Groups {
  /** By key. */
  ids: ReadonlyMap<string, string>;
  /** By id. */
  names: ReadonlyMap<string, string>;
  added: number;
}

const keyOf = (name: string): string => name.toLowerCase();

/** Adds the groups that are new. A group keeps the letter case in which it was first written. */
export async function saveGroups(tx: Tx, tenantId: string, names: string[]): Promise<Groups> {
  const firstSpellings = [...new Map(names.toReversed().map((name) => [keyOf(name), name]))];
  let added = 0;
  for (const chunk of chunks(firstSpellings, 1_000)) {
    const rows = chunk.map(([key, name]) => ({ tenantId, key, name }));
    added += (await tx.insert(groups).values(rows).onConflictDoNothing().returning({ id: groups.id })).length;
  }
  const all = await tx.select().from(groups).where(eq(groups.tenantId, tenantId));
  return {
    ids: new Map(all.map(({ key, id }) => [key, id])),
    names: new Map(all.map(({ id, name }) => [id, name])),
    added,
  };
}

/** Puts each person whose groups are given in exactly those. */
export async function saveMemberships(
  tx: Tx,
  people: { id: string; groups?: string[] }[],
  { ids }: Groups,
): Promise<Moves> {
  const listed = people.flatMap(({ id, groups: names }) =>
    names ? [{ id, groups: names.map((name) => ids.get(keyOf(name))) }] : [],
  );
  if (listed.length === 0) return { joined: [], left: [] };
  const given = sql`json_to_recordset(${JSON.stringify(listed)}::text::json) as given (id uuid, groups uuid[])`;
  const returning = sql`returning group_id as "groupId", user_id as "userId"`;
  return {
    left: await rowsOf(
      tx,
      sql`delete from group_members using ${given} where user_id = given.id and group_id <> all (given.groups) ${returning}`,
    ),
    joined: await rowsOf(
      tx,
      sql`insert into group_members (group_id, user_id) select unnest(groups), id from ${given} on conflict do nothing ${returning}`,
    ),
  };
}
