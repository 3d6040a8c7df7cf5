import type { Db, Tx } from "./database/database";
import type { EventBus } from "./events";
import type { Log } from "./log";
import type { Mailer } from "./mailer";
import type { Settings } from "./settings";
import type { Signer } from "./signer";
import type { Storage } from "./storage/storage";

/** Everything that a job may use beyond its arguments. */
export interface Platform {
  settings: Settings;
  /** Never use it inside `transaction`: the embedded database has one connection, and would wait for itself. */
  db: Db;
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  storage: Storage;
  /** For files on their way into storage. Whatever a crash leaves there is cleared later. */
  scratchDir: string;
  events: EventBus;
  mailer: Mailer;
  signer: Signer;
  log: Log;
  now(): Date;
}
