import { notificationKinds, type Notification } from "@companion/core/contracts/notifications";
import { sql } from "drizzle-orm";
import { bigserial, boolean, index, jsonb, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";
import { courses } from "../courses/tables";

export interface Message extends Pick<Notification, "kind" | "title" | "body" | "deepLink"> {
  /** Names what happened, for a message that may be sent again or withdrawn. */
  cause?: string;
}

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

/** A message on its way to everyone on a course. The row goes once the last of them has it. */
export const broadcasts = pgTable("broadcasts", {
  id: bigserial({ mode: "number" }).primaryKey(),
  courseId: uuid()
    .notNull()
    .references(() => courses.id),
  message: jsonb().$type<Required<Message>>().notNull(),
  /** People are told in the order of their enrollments' ids. */
  lastEnrollmentId: uuid().notNull(),
});

export const announcements = pgTable("announcements", {
  id: primaryId(),
  courseId: uuid()
    .notNull()
    .references(() => courses.id),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  title: text().notNull(),
  body: text().notNull(),
  createdAt: createdAt(),
});
