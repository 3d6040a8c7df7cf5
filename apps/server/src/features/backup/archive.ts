import { hash } from "node:crypto";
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
  /** A zip's own checksums cover each entry's bytes, but neither its name nor its absence. */
  fileListSha256: z.string(),
});
export type Manifest = z.infer<typeof manifest>;

export function fileListSha256(entryNames: readonly string[]): string {
  return hash(
    "sha256",
    entryNames
      .filter((name) => name.startsWith(FILES_FOLDER))
      .sort()
      .join("\n"),
  );
}

export async function tableNames(db: Db): Promise<string[]> {
  const tables = await rowsOf<{ tablename: string }>(
    db,
    sql`select tablename from pg_tables where schemaname = current_schema() and tablename <> 'migrations' order by 1`,
  );
  return tables.map((table) => table.tablename);
}
