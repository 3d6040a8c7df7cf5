import { bigserial, boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";

/** Deleting overwrites the text and keeps the row, so that a replayed request cannot bring it back. */
const writing = {
  id: primaryId(),
  sequence: bigserial({ mode: "number" }).notNull(),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  body: text().notNull(),
  deleted: boolean().notNull().default(false),
  createdAt: createdAt(),
  editedAt: instant(),
};

export const posts = pgTable(
  "posts",
  {
    ...writing,
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    topic: text().notNull(),
    topicKey: text().notNull(),
    title: text().notNull(),
    /** Not counting deleted ones. */
    commentCount: integer().notNull().default(0),
  },
  (table) => [index().on(table.tenantId, table.sequence), index().on(table.tenantId, table.topicKey, table.sequence)],
);

export const comments = pgTable(
  "comments",
  {
    ...writing,
    postId: uuid()
      .notNull()
      .references(() => posts.id),
    parentId: uuid(),
    depth: integer().notNull(),
  },
  (table) => [index().on(table.postId, table.sequence)],
);

/** Kept as posts come and go, so that the feed's chips need not count them. */
export const topics = pgTable(
  "topics",
  {
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    key: text().notNull(),
    name: text().notNull(),
    postCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.key] })],
);

/** Open reports. Deleting what was reported, or dismissing them, clears them. */
export const reports = pgTable(
  "reports",
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id),
    /** The post itself, or one of its comments. */
    targetId: uuid().notNull(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.targetId, table.reporterId] })],
);
