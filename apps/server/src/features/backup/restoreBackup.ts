import { finished } from "node:stream/promises";
import { sql } from "drizzle-orm";
import { openDatabase } from "../../platform/database/openDatabase";
import type { Db } from "../../platform/database/database";
import { migrate } from "../../platform/database/migrate";
import { UsageError } from "../../platform/errors";
import { createLog } from "../../platform/log";
import type { Settings } from "../../platform/settings";
import { openStorage } from "../../platform/storage/openStorage";
import { commitUnlessDryRun } from "../audit/adminChange";
import { FILES_FOLDER, tableNames } from "./archive";
import { openBackup } from "./backupReader";
import { loadTables } from "./loadTables";

export interface Restored {
  createdAt: string;
  rows: number;
  files: number;
}

async function refuseUnlessEmpty(db: Db): Promise<void> {
  if ((await tableNames(db)).length === 0) return;
  throw new UsageError(
    "This database is in use already, and a restore never overwrites. Give it a new DATA_DIR or an empty DATABASE_URL.",
  );
}

/** Works on the database itself, with no server running. The rows commit last, so a failure leaves it empty. */
export async function restoreBackup(file: string, settings: Settings, dryRun: boolean): Promise<Restored> {
  const log = createLog("error");
  const backup = await openBackup(file);
  const database = await openDatabase(settings, log);
  try {
    await refuseUnlessEmpty(database.db);
    for (const name of backup.sizes.keys()) await finished(backup.read(name).resume());

    const { createdAt, schemaVersion, rows } = backup.manifest;
    const files = [...backup.sizes].filter(([name]) => name.startsWith(FILES_FOLDER));
    const { storage } = await openStorage(settings, log);
    await commitUnlessDryRun(dryRun, database, async (tx) => {
      await migrate(tx, schemaVersion);
      await loadTables(tx, backup);
      await migrate(tx);
      await tx.execute(sql`analyze`);
      for (const [name, size] of dryRun ? [] : files)
        await storage.put(name.slice(FILES_FOLDER.length), backup.read(name), size);
    });
    return { createdAt, rows: Object.values(rows).reduce((sum, count) => sum + count, 0), files: files.length };
  } finally {
    backup.close();
    await database.close();
  }
}
