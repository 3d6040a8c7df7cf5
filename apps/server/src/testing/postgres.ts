import { randomUUID } from "node:crypto";
import pg from "pg";

/** Set by scripts/with-postgres.sh. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** The address of a new, empty database. Undefined when the tests run on the embedded one. */
export async function newPostgresDatabase(): Promise<string | undefined> {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const url = new URL(process.env.TEST_DATABASE_URL);
  const client = new pg.Client(url.href);
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  url.pathname = name;
  return url.href;
}
