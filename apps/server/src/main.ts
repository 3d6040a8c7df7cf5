import { writeFile } from "node:fs/promises";
import { buildApp } from "./app";
import { features } from "./features";
import { adminKeyFile } from "./platform/adminKeyFile";
import { openDatabase } from "./platform/database/openDatabase";
import { keptSecret } from "./platform/database/secrets";
import { UsageError } from "./platform/errors";
import { createLog } from "./platform/log";
import { openPlatform, type PlatformParts } from "./platform/openPlatform";
import type { Platform } from "./platform/platform";
import type { Settings } from "./platform/settings";
import type { Sweeper } from "./platform/sweeps";

export interface RunningServer {
  platform: Platform;
  sweeper: Sweeper;
  adminKey: string;
  /** Finishes the requests and sweeps that are under way, then closes the database. */
  close(): Promise<void>;
}

/** The server as it runs in production: its own database, the real clock, and sweeps on their schedules. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  const log = createLog(settings.logLevel);
  const server = await listen({ settings, log, database: await openDatabase(settings, log), now: () => new Date() });
  server.sweeper.start();
  return server;
}

export async function listen(parts: PlatformParts): Promise<RunningServer> {
  const { settings, database } = parts;
  try {
    const { platform, sweeper } = await openPlatform(
      parts,
      features.flatMap((feature) => feature.sweeps ?? []),
    );
    const adminKey = await keptSecret(platform.db, "admin_key");
    await writeFile(adminKeyFile(settings), adminKey, { mode: 0o600 });
    const app = await buildApp(platform, adminKey);
    await app.listen({ host: settings.host, port: settings.port, backlog: 4096 });
    return {
      platform,
      sweeper,
      adminKey,
      async close() {
        await app.close();
        await sweeper.stop();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    throw new UsageError(`PORT: ${settings.port} is in use. Stop what is listening there, or choose another.`);
  }
}
