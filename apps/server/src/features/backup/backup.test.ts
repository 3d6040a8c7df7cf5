import { createHash } from "node:crypto";
import { readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { rowsOf } from "../../platform/database/database";
import { openDatabase } from "../../platform/database/openDatabase";
import { createLog } from "../../platform/log";
import type { Platform } from "../../platform/platform";
import { readSettings } from "../../platform/settings";
import { openStorage } from "../../platform/storage/openStorage";
import { busyCompany } from "../../testing/busyCompany";
import { runCli, type Variables } from "../../testing/cli";
import { newPostgresDatabase, onPostgres } from "../../testing/postgres";
import { zipOf } from "../../testing/samples";
import { scratchFolder } from "../../testing/scratch";
import { startTestServer } from "../../testing/testServer";
import { fileListSha256, tableNames } from "./archive";
import { openBackup } from "./backupReader";
import { writeBackup } from "./writeBackup";

const server = await startTestServer();
await busyCompany(await server.company("Acme\u2028Ltd"));
await server.sweep();
const scratch = scratchFolder();
afterAll(() => rmSync(scratch, { recursive: true }));

const backup = path.join(scratch, "backup.zip");
const saved = await server.cli("backup", backup);
const original = await everythingIn(server.platform);

async function everythingIn({ db, storage }: Pick<Platform, "db" | "storage">) {
  const everything: Record<string, unknown> = {};
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    for (const table of await tableNames(tx)) {
      const rows = await rowsOf<{ text: string }>(
        tx,
        sql`select row_to_json(t)::text as text from ${sql.identifier(table)} t`,
      );
      everything[table] = rows.map((row) => row.text).sort();
    }
  });
  for await (const key of storage.list("")) {
    everything[key] = createHash("sha256")
      .update(await buffer(await storage.read(key)))
      .digest("hex");
  }
  return everything;
}

async function everythingAt(variables: Variables) {
  const [settings, log] = [readSettings(variables), createLog("error")];
  const database = await openDatabase(settings, log);
  return everythingIn({ ...database, ...(await openStorage(settings, log)) }).finally(database.close);
}

test("a backup is one file that only its owner can read", () => {
  expect(saved.exitCode, saved.stderr).toBe(0);
  expect(statSync(backup).mode & 0o077).toBe(0);
});

test("a file that is deleted while a backup runs does not stop it", async () => {
  const { storage } = server.platform;
  await storage.put("files/replaced", Buffer.from("old photo"), 9);
  async function* list(folder: string) {
    for await (const key of storage.list(folder)) {
      if (key === "files/replaced") await storage.remove(key);
      yield key;
    }
  }
  const during = path.join(scratch, "during.zip");
  await writeFile(during, await writeBackup({ ...server.platform, storage: { ...storage, list } }));
  const [whole, next] = [await openBackup(backup), await openBackup(during)];
  expect(next.manifest.fileListSha256).toBe(whole.manifest.fileListSha256);
  for (const each of [whole, next]) each.close();
});

test.each(onPostgres ? ["embedded", "PostgreSQL"] : ["embedded"])(
  "restored into %s, every table and file is the same",
  async (kind) => {
    const target = {
      DATA_DIR: path.join(scratch, kind),
      DATABASE_URL: kind === "embedded" ? undefined : await newPostgresDatabase(),
    };

    const bytes = readFileSync(backup);
    bytes[bytes.indexOf("%PDF") + 100]! ^= 1;
    writeFileSync(`${backup}.damaged`, bytes);
    expect((await runCli(["restore", `${backup}.damaged`], target)).stderr).toContain("checksum is wrong");
    expect((await runCli(["restore", backup, "--dry-run"], target)).exitCode).toBe(0);
    expect(await everythingAt(target)).toEqual({});

    expect((await runCli(["restore", backup], target)).exitCode).toBe(0);
    expect((await runCli(["restore", backup], target)).stderr).toContain("never overwrites");
    expect(await everythingAt(target)).toEqual(original);
  },
  180_000,
);

test("a backup that is cut short, has lost a file or is from a newer release is refused, with the cause", async () => {
  const refusalOf = async (bytes: Buffer) => {
    writeFileSync(path.join(scratch, "other.zip"), bytes);
    return (await runCli(["restore", path.join(scratch, "other.zip")], { DATA_DIR: path.join(scratch, "refused") }))
      .stderr;
  };
  expect(await refusalOf(readFileSync(backup).subarray(0, 5_000))).toContain("not a whole Learning Companion backup");
  const renamed = readFileSync(backup);
  renamed.write("filez", renamed.lastIndexOf("files/files/") + 6);
  expect(await refusalOf(renamed)).toContain("files are missing or renamed");
  const fromTheFuture = JSON.stringify({
    createdAt: "2040-01-01",
    schemaVersion: 999,
    rows: {},
    fileListSha256: fileListSha256([]),
  });
  expect(await refusalOf(await zipOf({ "backup.json": fromTheFuture }))).toContain(
    "written by a newer Learning Companion",
  );
});
