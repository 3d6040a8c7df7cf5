import { PGlite } from "@electric-sql/pglite";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { rowsOf } from "./database";
import { embeddedDatabase } from "./embeddedDatabase";
import { preparedSql } from "./preparedSql";

const pglite = await PGlite.create();
const { db, transaction, close } = embeddedDatabase(pglite, () => pglite.close());
afterAll(close);

const halfOf = preparedSql<{ whole: unknown }, { half: number }>(
  "half_of",
  sql`select ${sql.placeholder("whole")}::int / 2 as half`,
);

test("a statement is prepared once, and again after a failure has cost the connection", async () => {
  for (const whole of [2, 4]) await halfOf(db, { whole });
  expect(
    await rowsOf(db, sql`select name, (generic_plans + custom_plans)::int as runs from pg_prepared_statements`),
  ).toEqual([{ name: "half_of", runs: 2 }]);
  await expect(halfOf(db, { whole: "none" })).rejects.toThrow();
  expect(await halfOf(db, { whole: 6 })).toEqual([{ half: 3 }]);
});

test("a statement from outside waits for an open transaction, and outlives its rollback", async () => {
  await db.execute(sql`create table notes (body text)`);
  let outside;
  const failing = transaction(async (tx) => {
    await tx.execute(sql`insert into notes values ('undone')`);
    outside = db.execute(sql`insert into notes values ('kept')`).execute();
    await tx.execute(sql`select 1 / 0`);
  });
  await expect(failing).rejects.toThrow();
  await outside;
  expect(await rowsOf(db, sql`select body from notes`)).toEqual([{ body: "kept" }]);
});

test("a reply longer than PGlite's buffers arrives whole", async () => {
  const [row] = await rowsOf<{ long: string }>(db, sql`select repeat(${"é✓"}, 1000000) as long`);
  expect(row.long).toBe("é✓".repeat(1_000_000));
});
