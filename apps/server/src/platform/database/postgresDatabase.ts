import pg from "pg";
import type { Log } from "../log";
import type { Database } from "./database";
import { pooledConnections, poolOptions } from "./pooledConnections";
import { postgresEvents } from "./postgresEvents";
import { postgresUpkeep } from "./postgresUpkeep";

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    ...poolOptions,
    connectionString,
    max: 10,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    // The default is for spinning disks, and has the planner read every course to list a learner's twenty.
    options: "-c random_page_cost=1.1",
  });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on("error", (error) => log.warn({ err: error }, "A database connection was lost"));
  pool.on("connect", (client) => client.on("error", () => undefined));

  const events = await postgresEvents(connectionString, pool, log);
  return {
    ...pooledConnections(pool),
    events,
    upkeep: postgresUpkeep,
    async close() {
      await events.close();
      await pool.end();
    },
  };
}
