import { roles } from "@companion/core/contracts/accounts";
import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";

export const tenants = pgTable("tenants", {
  id: primaryId(),
  key: text().notNull().unique(),
  name: text().notNull(),
  createdAt: createdAt(),
});

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    /** Always in lower case. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: text({ enum: roles }).notNull().default("learner"),
    timezone: text().notNull().default("UTC"),
    avatarUrl: text(),
    passwordHash: text(),
    /** Someone deactivated, or removed from their tenant, cannot sign in. Their records stay with the tenant. */
    standing: text({ enum: ["active", "deactivated", "removed"] })
      .notNull()
      .default("active"),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.tenantId)],
);

export const groups = pgTable(
  "groups",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    /** The name in lower case, by which it is found. */
    key: text().notNull(),
    name: text().notNull(),
  },
  (table) => [unique().on(table.tenantId, table.key)],
);

export const groupMembers = pgTable(
  "group_members",
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

export const signIns = pgTable(
  "sign_ins",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
    /** After a magic link, a forgotten password may be replaced for a short while. */
    mayResetPasswordUntil: instant(),
  },
  (table) => [index().on(table.userId)],
);

/** A request for a link. Its token is made when the mail is sent, so that only a hash is ever stored. */
export const magicLinks = pgTable("magic_links", {
  id: primaryId(),
  email: text().notNull(),
  tokenHash: text().unique(),
  expiresAt: instant().notNull(),
});

export const signInTries = pgTable(
  "sign_in_tries",
  {
    email: text().notNull(),
    kind: text({ enum: ["password", "magic_link"] }).notNull(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.kind] })],
);
