import { notificationKinds } from "@companion/core/contracts/notifications";
import { sql } from "drizzle-orm";
import { bigserial, boolean, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    /** Orders the list, even within one millisecond. */
    sequence: bigserial({ mode: "number" }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Names what happened. Nobody is told of one cause twice. */
    cause: text().notNull(),
    kind: text({ enum: notificationKinds }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    deepLink: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    unique().on(table.cause, table.userId),
    index().on(table.userId, table.sequence),
    index("notifications_unread")
      .on(table.userId)
      .where(sql`not ${table.read}`),
  ],
);

/** The kinds whose alerts someone has turned off. */
export const mutedKinds = pgTable(
  "muted_kinds",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: notificationKinds }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
