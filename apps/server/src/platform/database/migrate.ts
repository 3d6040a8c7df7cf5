import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { UsageError } from "../errors";
import { shippedFiles } from "../shippedFiles";
import { onlyRow, rowsOf, type Db } from "./database";

const MIGRATION_LOCK = 1;

/** The number of migrations that have been applied. */
export async function schemaVersion(db: Db): Promise<number> {
  return onlyRow(await rowsOf<{ version: number }>(db, sql`select count(*)::int as version from migrations`)).version;
}

/**
 * Brings the schema up to date, or up to `version` for an older backup, in the caller's transaction.
 * Drizzle's own migrator can neither stop early nor notice data from a later release.
 */
export async function migrate(tx: Db, version?: number): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: shippedFiles.migrations });
  await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await tx.execute(sql`create table if not exists migrations (hash text primary key)`);
  const applied = await schemaVersion(tx);
  if (Math.max(applied, version ?? 0) > migrations.length) {
    throw new UsageError("This data was written by a newer Learning Companion. Upgrade this one to open it.");
  }
  for (const migration of migrations.slice(applied, version)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations values (${migration.hash})`);
  }
}
