import { sql } from "drizzle-orm";
import { customType, uuid } from "drizzle-orm/pg-core";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle's builders are only usable inferred. */

/** A moment, read and written as the ISO 8601 text that the contracts use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`now()`);
