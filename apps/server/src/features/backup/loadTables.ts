import type { Readable } from "node:stream";
import { sql } from "drizzle-orm";
import { rowsOf, type Db } from "../../platform/database/database";
import { tableEntry } from "./archive";
import type { BackupReader } from "./backupReader";

const ROWS_PER_INSERT = 2_000;

/** Not readline: from Node 24 on it also ends a line at U+2028, which text pasted from a word processor holds. */
async function* linesOf(input: Readable): AsyncGenerator<string> {
  let unfinished = "";
  for await (const chunk of input.setEncoding("utf8") as AsyncIterable<string>) {
    const lines = chunk.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? "";
    yield* lines;
  }
}

async function loadTable(tx: Db, table: string, input: Readable): Promise<void> {
  const name = sql.identifier(table);
  const written = await rowsOf<{ column: string; sequence: string | null }>(
    tx,
    sql`select attname as column, pg_get_serial_sequence(quote_ident(${table}), attname) as sequence from pg_attribute
        where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  const columns = sql.join(
    written.map(({ column }) => sql.identifier(column)),
    sql`, `,
  );

  let batch: string[] = [];
  async function insertBatch(): Promise<void> {
    await tx.execute(
      sql`insert into ${name} (${columns}) overriding system value
          select ${columns} from unnest(${sql.param(batch)}::text[]::${name}[])`,
    );
    batch = [];
  }
  for await (const line of linesOf(input)) {
    if (batch.push(JSON.parse(line) as string) === ROWS_PER_INSERT) await insertBatch();
  }
  await insertBatch();

  for (const { column, sequence } of written) {
    if (sequence) await tx.execute(sql`select setval(${sequence}, max(${sql.identifier(column)})) from ${name}`);
  }
}

/** Foreign keys come off for the load, so tables may come in any order. Putting them back checks every row. */
export async function loadTables(tx: Db, backup: BackupReader): Promise<void> {
  const foreignKeys = await rowsOf<{ remove: string; restore: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
               format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
        from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
  );
  for (const { remove } of foreignKeys) await tx.execute(sql.raw(remove));
  for (const table of Object.keys(backup.manifest.rows)) await loadTable(tx, table, backup.read(tableEntry(table)));
  for (const { restore } of foreignKeys) await tx.execute(sql.raw(restore));
}
