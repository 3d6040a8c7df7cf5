import { sql } from "drizzle-orm";
import type { Sweep } from "../feature";
import { rowsOf, UPKEEP_SWEEP } from "./database";

/** Autovacuum comes by only once a minute. Until then, plans made for a small table would crawl through a large one. */
export const postgresUpkeep: Sweep = {
  name: UPKEEP_SWEEP,
  schedule: "0 */5 * * * *",
  async run({ db }) {
    const doubled = await rowsOf<{ relname: string }>(
      db,
      sql`select relname from pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace
          and pg_relation_size(oid) / current_setting('block_size')::int > 2 * relpages + 10`,
    );
    for (const { relname } of doubled) await db.execute(sql`analyze (skip_locked) ${sql.identifier(relname)}`);
  },
};
