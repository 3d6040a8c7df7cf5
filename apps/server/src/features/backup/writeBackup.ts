import { appendFile, mkdtemp, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { addAbortSignal, type Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { sql } from "drizzle-orm";
import { ZipFile } from "yazl";
import { rowsOf, type Db } from "../../platform/database/database";
import { schemaVersion } from "../../platform/database/migrate";
import type { Platform } from "../../platform/platform";
import type { Storage } from "../../platform/storage/storage";
import { fileListSha256, FILES_FOLDER, MANIFEST_ENTRY, tableEntry, tableNames, type Manifest } from "./archive";

async function dumpTable(tx: Db, table: string, file: string): Promise<number> {
  await writeFile(file, "");
  await tx.execute(sql`declare dump cursor for select whole_row::text as text from ${sql.identifier(table)} whole_row`);
  let count = 0;
  for (;;) {
    const rows = await rowsOf<{ text: string }>(tx, sql`fetch 2000 from dump`);
    if (rows.length === 0) break;
    await appendFile(file, rows.map((row) => `${JSON.stringify(row.text)}\n`).join(""));
    count += rows.length;
  }
  await tx.execute(sql`close dump`);
  return count;
}

/** The tables go to disk first, so that a slow download never holds their snapshot open. */
function dumpTables(folder: string, platform: Platform): Promise<Omit<Manifest, "fileListSha256">> {
  return platform.transaction(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const rows: Manifest["rows"] = {};
    for (const table of await tableNames(tx)) rows[table] = await dumpTable(tx, table, path.join(folder, table));
    return { createdAt: platform.now().toISOString(), schemaVersion: await schemaVersion(tx), rows };
  });
}

/** One at a time, so that a file which is deleted before its turn, such as a replaced photo, can be left out. */
async function addFiles(zip: ZipFile, storage: Storage, signal: AbortSignal): Promise<string[]> {
  const names = [];
  for await (const key of storage.list("")) {
    const file = await storage.read(key).catch(async (error: unknown) => {
      if ((await storage.sizeOf(key)) !== null) throw error;
    });
    if (!file) continue;
    names.push(FILES_FOLDER + key);
    zip.addReadStream(addAbortSignal(signal, file), FILES_FOLDER + key, { compress: false });
    await finished(file);
  }
  return names;
}

/** A file is stored before the row that names it, so listing files after the snapshot misses no new one. */
export async function writeBackup(platform: Platform): Promise<Readable> {
  const folder = await mkdtemp(path.join(platform.scratchDir, "backup-"));
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  zip.on("error", fail);
  output.once("close", () => {
    closed.abort();
    void rm(folder, { recursive: true, force: true });
  });

  const dumped = await dumpTables(folder, platform).catch((error: unknown) => {
    output.destroy();
    throw error;
  });
  addFiles(zip, platform.storage, closed.signal)
    .then((names) => {
      for (const table of Object.keys(dumped.rows)) zip.addFile(path.join(folder, table), tableEntry(table));
      const manifest: Manifest = { ...dumped, fileListSha256: fileListSha256(names) };
      zip.addBuffer(Buffer.from(JSON.stringify(manifest, null, 2)), MANIFEST_ENTRY);
      zip.end();
    })
    .catch(fail);
  return output;
}
