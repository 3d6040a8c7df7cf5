import { readFile, rm } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import { afterAll, inject } from "vitest";
import { listen } from "../main";
import { embeddedDatabase } from "../platform/database/embeddedDatabase";
import { openDatabase } from "../platform/database/openDatabase";
import { createLog } from "../platform/log";
import type { Platform } from "../platform/platform";
import { readSettings } from "../platform/settings";
import { ApiClient } from "./apiClient";
import { runCli, type CliRun } from "./cli";
import { newCompany, type Company, type ServerAddress } from "./company";
import { newPostgresDatabase } from "./postgres";
import { freePort, scratchFolder } from "./scratch";

export interface TestServer extends ServerAddress {
  platform: Platform;
  /** A client with no token. */
  anyone: ApiClient;
  company(name?: string): Promise<Company>;
  /** Moves the server's clock on, for the rest of the file. */
  travel(milliseconds: number): void;
  /** Runs one sweep, or all. Their timers are off in tests. */
  sweep(name?: string): Promise<void>;
  /** Runs the real `companion` command beside this server. */
  cli(...args: string[]): Promise<CliRun>;
}

async function databaseInMemory() {
  const pglite = await PGlite.create({ loadDataDir: new Blob([await readFile(inject("emptyDatabase"))]) });
  return embeddedDatabase(pglite, () => pglite.close());
}

/** The whole server on a loopback port and a database of its own. Await it at the top of a test file. */
export async function startTestServer(variables: Record<string, string> = {}): Promise<TestServer> {
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: scratchFolder(),
    DATABASE_URL: await newPostgresDatabase(),
    LOG_LEVEL: "error",
    RATE_LIMIT: "1000000",
    ...variables,
  };
  const settings = readSettings(env);
  const log = createLog(settings.logLevel);
  const database = settings.databaseUrl ? await openDatabase(settings, log) : await databaseInMemory();
  let travelled = 0;
  const server = await listen({ settings, log, database, now: () => new Date(Date.now() + travelled) });
  afterAll(async () => {
    await server.close();
    await rm(env.DATA_DIR, { recursive: true, force: true });
  });

  const address = { url: `http://127.0.0.1:${env.PORT}`, adminKey: server.adminKey };
  return {
    ...address,
    platform: server.platform,
    anyone: new ApiClient(address.url),
    company: (name) => newCompany(address, name),
    travel: (milliseconds) => void (travelled += milliseconds),
    sweep: (name) => server.sweeper.wake(name),
    cli: (...args) => runCli(args, env),
  };
}
