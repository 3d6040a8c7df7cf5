import { execFileSync } from "node:child_process";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { PGlite } from "@electric-sql/pglite";
import type { TestProject } from "vitest/node";
import { scratchFolder } from "./scratch";

declare module "vitest" {
  interface ProvidedContext {
    emptyDatabase: string;
  }
}

/** Builds the command that tests spawn, and one empty database that every test file starts from. */
export default async function setUp(project: TestProject) {
  execFileSync(process.execPath, ["scripts/buildServer.js"], { cwd: project.config.root });
  const folder = scratchFolder();
  const file = path.join(folder, "empty.tar");
  if (!process.env.TEST_DATABASE_URL) {
    const pglite = await PGlite.create();
    await writeFile(file, Buffer.from(await (await pglite.dumpDataDir("none")).arrayBuffer()));
    await pglite.close();
  }
  project.provide("emptyDatabase", file);
  return () => rm(folder, { recursive: true });
}
