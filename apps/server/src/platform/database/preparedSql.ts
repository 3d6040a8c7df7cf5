import { sql, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { drizzleOptions, prepared, type Db } from "./database";

/** `prepared` for SQL that the query builder cannot say. Rows come as the driver read them. */
export function preparedSql<Values extends object, Row>(
  name: string,
  statement: SQL,
): (db: Db, values: Values) => Promise<Row[]> {
  const query = new PgDialect(drizzleOptions).sqlToQuery(statement);
  const on = prepared((db) => db._.session.prepareQuery(query, undefined, name, false));
  return async (db, values) => ((await on(db).execute(values as Record<string, unknown>)) as { rows: Row[] }).rows;
}

/**
 * A placeholder for an id, hidden from the planner. If it could see that one learner has fewer rows than the average,
 * PostgreSQL would plan each call of a large statement anew, which takes several times as long as running it.
 */
export function idParam(name: string): SQL {
  return sql`(select ${sql.placeholder(name)}::uuid)`;
}
