import { execFileSync } from "node:child_process";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { PGlite } from "@electric-sql/pglite";
import type { TestProject } from "vitest/node";
import { embeddedDatabase } from "../platform/database/embeddedDatabase";
import { migrate } from "../platform/database/migrate";
import { onPostgres } from "./postgres";
import { scratchFolder } from "./scratch";

declare module "vitest" {
  interface ProvidedContext {
    emptyDatabase: string;
  }
}

async function writeEmptyDatabase(file: string) {
  const pglite = await PGlite.create();
  const database = embeddedDatabase(pglite, () => pglite.close());
  await database.transaction((tx) => migrate(tx));
  await writeFile(file, (await pglite.dumpDataDir("none")).stream());
  await database.close();
}

/** Builds the command that tests spawn, and one database, with its tables and no rows, that each test file copies. */
export default async function setUp(project: TestProject) {
  execFileSync(process.execPath, ["scripts/buildServer.js"], { cwd: project.config.root });
  const folder = scratchFolder();
  const file = path.join(folder, "empty.tar");
  if (!onPostgres) await writeEmptyDatabase(file);
  project.provide("emptyDatabase", file);
  return () => rm(folder, { recursive: true });
}
