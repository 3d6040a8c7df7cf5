import { sql } from "drizzle-orm";
import { z } from "zod";
import { rowsOf, type Db } from "../../platform/database/database";

/**
 * A backup is a zip of the manifest, each table and every stored file. A table's entry has a line per row:
 * PostgreSQL's own text for that row, as a JSON string, which every version reads back exactly.
 */
export const MANIFEST_ENTRY = "backup.json";
export const FILES_FOLDER = "files/";

export function tableEntry(table: string): string {
  return `tables/${table}.jsonl`;
}

export const manifest = z.object({
  createdAt: z.string(),
  /** The number of migrations that its tables have been through. */
  schemaVersion: z.int().positive(),
  rows: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifest>;

export async function tableNames(db: Db): Promise<string[]> {
  const tables = await rowsOf<{ tablename: string }>(
    db,
    sql`select tablename from pg_tables where schemaname = current_schema() and tablename <> 'migrations' order by 1`,
  );
  return tables.map((table) => table.tablename);
}
