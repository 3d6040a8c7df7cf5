import type { Database, Db, Tx } from "./database/database";
import { migrate } from "./database/migrate";
import { keptSecret } from "./database/secrets";
import type { Sweep } from "./feature";
import type { Log } from "./log";
import { createMailer } from "./mailer";
import type { Platform } from "./platform";
import type { Settings } from "./settings";
import { createSigner } from "./signer";
import { clearScratch, openStorage } from "./storage/openStorage";
import { Sweeper } from "./sweeps";

export interface PlatformParts {
  settings: Settings;
  log: Log;
  database: Database;
  now: () => Date;
}

export async function openPlatform(
  { settings, log, database, now }: PlatformParts,
  sweeps: readonly Sweep[],
): Promise<{ platform: Platform; sweeper: Sweeper }> {
  await database.transaction((tx) => migrate(tx));

  async function transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const afterCommit: (() => unknown)[] = [];
    const effects: Omit<Tx, keyof Db> = {
      emit: (event) => afterCommit.push(() => database.events.publish(event)),
      wake: (name) => afterCommit.push(() => setImmediate(() => void sweeper.wake(name))),
    };
    const result = await database.transaction((connection) => work(Object.assign(connection, effects)));
    for (const effect of afterCommit) effect();
    return result;
  }

  const platform: Platform = {
    settings,
    db: database.db,
    transaction,
    ...(await openStorage(settings, log)),
    events: database.events,
    mailer: createMailer(settings),
    signer: createSigner(await keptSecret(database.db, "signing_key"), now),
    log,
    now,
  };
  const sweeper = new Sweeper([database.upkeep, clearScratch, ...sweeps], platform);
  return { platform, sweeper };
}
