import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { chunks } from "../chunks";
import type { EventBus, ServerEvent } from "../events";
import type { Log } from "../log";

const CHANNEL = "companion_events";
/** Keeps a payload under NOTIFY's 8,000 bytes. */
const PEOPLE_PER_PAYLOAD = 150;
/** Events this close together share one statement, off the path of the request that caused them. */
const GATHER_MS = 20;
const RECONNECT_MS = 1_000;

/** Carries events between all the servers of one database, by LISTEN and NOTIFY. */
export async function postgresEvents(
  connectionString: string,
  pool: pg.Pool,
  log: Log,
): Promise<EventBus & { close(): Promise<void> }> {
  const local = new EventEmitter<{ event: [ServerEvent]; gap: [] }>();
  let listener: pg.Client;
  let closed = false;
  let waiting: string[] = [];
  let sending = Promise.resolve();

  async function listen(): Promise<void> {
    listener = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    listener.on("error", (error) => log.warn({ err: error }, "The event connection was lost"));
    listener.on("notification", ({ payload }) => payload && local.emit("event", JSON.parse(payload) as ServerEvent));
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    listener.once("end", () => void listenAgain());
  }

  async function listenAgain(): Promise<void> {
    await sleep(RECONNECT_MS, undefined, { ref: false });
    if (!closed) await listen().then(() => local.emit("gap"), listenAgain);
  }

  async function sendWaiting(): Promise<void> {
    await sleep(GATHER_MS);
    const payloads = waiting;
    waiting = [];
    await pool
      .query(`select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) as payload`, [payloads])
      .catch((error: unknown) => log.warn({ err: error }, "Live events were not sent"));
  }

  await listen();
  return {
    publish({ userIds, signal }) {
      for (const some of chunks(userIds, PEOPLE_PER_PAYLOAD)) {
        if (waiting.push(JSON.stringify({ userIds: some, signal })) === 1) sending = sending.then(sendWaiting);
      }
    },
    subscribe: (onEvent) => local.on("event", onEvent),
    onGap: (onGap) => local.on("gap", onGap),
    async close() {
      closed = true;
      await sending;
      await listener.end();
    },
  };
}
