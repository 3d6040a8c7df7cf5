import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Log } from "../log";
import { drizzleOptions, type Database, type Db } from "./database";
import { postgresEvents } from "./postgresEvents";
import { postgresUpkeep } from "./postgresUpkeep";

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    // Idle connections are kept, and their prepared statements with them.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    // The default is for spinning disks, and has the planner read every course to list a learner's twenty.
    options: "-c random_page_cost=1.1",
    // A statement goes out without waiting for the last one's reply, which spares "begin" its round trip.
    pipeline: true,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on("error", (error) => log.warn({ err: error }, "A database connection was lost"));
  pool.on("connect", (client) => client.on("error", () => undefined));

  const events = await postgresEvents(connectionString, pool, log);
  const handles = new WeakMap<pg.PoolClient, Db>();

  return {
    db: drizzle({ client: pool, ...drizzleOptions }),
    async transaction(work) {
      const client = await pool.connect();
      const handle = handles.get(client) ?? drizzle({ client, ...drizzleOptions });
      handles.set(client, handle);
      let broken = false;
      try {
        const [, result] = await Promise.all([client.query("begin"), work(handle)]);
        const { command } = await client.query("commit");
        if (command !== "COMMIT") throw new Error("A failed statement was ignored, so the transaction rolled back.");
        return result;
      } catch (error) {
        await client.query("rollback").catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    events,
    upkeep: postgresUpkeep,
    async close() {
      await events.close();
      await pool.end();
    },
  };
}
