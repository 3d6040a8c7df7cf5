import type { SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { EventBus, ServerEvent } from "../events";
import type { Sweep } from "../feature";

export type Db = PgDatabase<PgQueryResultHKT>;

/** A transaction. What it emits or wakes happens after its commit, and never after a rollback. */
export type Tx = Db & {
  emit(event: ServerEvent): void;
  wake(sweepName: string): void;
};

/** PostgreSQL or the embedded database, behind what the two have in common. */
export interface Database {
  db: Db;
  /** Hands `work` the same handle whenever it gets the same connection, so that statements stay prepared. */
  transaction<Result>(work: (connection: Db) => Promise<Result>): Promise<Result>;
  events: EventBus;
  upkeep: Sweep;
  close(): Promise<void>;
}

/** A bulk change wakes this sweep, so that the planner knows the new sizes at once. */
export const UPKEEP_SWEEP = "database upkeep";

export const drizzleOptions = { casing: "snake_case" } as const;

/**
 * Builds a statement once per connection, since building it costs as much as running it:
 * `const byId = prepared((db) => db.select()….prepare("course_by_id"))`, then `byId(tx).execute({ id })`.
 */
export function prepared<Statement>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** The rows of raw SQL. Cast counts with `::int`, as the driver reads a bigint as text. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** For a statement that cannot come back empty, such as an insert with `returning`. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error("Expected a row.");
  return row;
}
