import fs from "node:fs";
import path from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";
import { scratchFolder } from "../../testing/scratch";
import type { Platform } from "../platform";
import { rowsOf } from "./database";
import { exitOnPanic, openDurablePglite } from "./durablePglite";
import { embeddedDatabase } from "./embeddedDatabase";
import { embeddedUpkeep } from "./embeddedUpkeep";
import { migrate, schemaVersion } from "./migrate";

const scratch = scratchFolder();
const folder = path.join(scratch, "database");
const { pglite, close } = await openDurablePglite(folder);
const database = embeddedDatabase(pglite, close);
await pglite.exec("create table notes (id serial primary key, body text)");

afterAll(async () => {
  await close();
  fs.rmSync(scratch, { recursive: true });
});

test("each commit reaches fsync before it is acknowledged", async () => {
  const fsync = vi.spyOn(fs, "fsyncSync");
  await pglite.query("select 1");
  expect(fsync).not.toHaveBeenCalled();
  await database.transaction((tx) => tx.execute(sql`insert into notes (body) values ('kept')`));
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

test("a second server is kept out of the folder", async () => {
  await expect(openDurablePglite(folder)).rejects.toThrow("Another server is using");
});

test("upkeep vacuums and analyzes what has changed, and writes a checkpoint", async () => {
  const checkpoint = async () => (await pglite.query("select redo_lsn from pg_control_checkpoint()")).rows;
  const before = await checkpoint();
  await pglite.exec(
    "insert into notes (body) select 'x' from generate_series(1, 5000); delete from notes where id > 1000",
  );
  await embeddedUpkeep.run({ db: database.db } as Platform);
  expect(
    await rowsOf(
      database.db,
      sql`select n_dead_tup::int as dead, reltuples::int as rows
          from pg_stat_user_tables join pg_class on oid = relid where pg_class.relname = 'notes'`,
    ),
  ).toEqual([{ dead: 0, rows: 1000 }]);
  expect(await checkpoint()).not.toEqual(before);
});

test("a PANIC ends the process instead of hanging it", async () => {
  const exit = vi.spyOn(process, "exit").mockImplementation(() => undefined as never);
  const write = vi.spyOn(fs, "writeSync").mockReturnValue(0);
  await expect(pglite.query("select $1::uuid", ["\nPANIC: only someone's text"])).rejects.toThrow("invalid input");
  expect(exit).not.toHaveBeenCalled();
  exitOnPanic('PANIC:  could not write to file "pg_wal/xlogtemp.42"');
  expect(exit).toHaveBeenCalledWith(1);
  exit.mockRestore();
  write.mockRestore();
});

test("data from a newer release is refused, untouched", async () => {
  await database.transaction((tx) => migrate(tx));
  const version = await schemaVersion(database.db);
  await pglite.exec("insert into migrations values ('from the future')");
  await expect(database.transaction((tx) => migrate(tx))).rejects.toThrow("written by a newer Learning Companion");
  expect(await schemaVersion(database.db)).toBe(version + 1);
});

test("PGlite is pinned to the PostgreSQL major that stored folders were written by", () => {
  expect(fs.readFileSync(path.join(folder, "PG_VERSION"), "utf8").trim()).toBe("19");
});
