import { drizzle } from "drizzle-orm/node-postgres";
import type pg from "pg";
import { drizzleOptions, type Database, type Db } from "./database";

/** What both databases ask of their pool. */
export const poolOptions = {
  // Idle connections are kept, and their prepared statements with them.
  idleTimeoutMillis: 0,
  // A statement goes out without waiting for the last one's reply, which spares "begin" its round trip.
  pipeline: true,
} satisfies pg.PoolConfig;

export function pooledConnections(pool: pg.Pool): Pick<Database, "db" | "transaction"> {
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
  };
}
