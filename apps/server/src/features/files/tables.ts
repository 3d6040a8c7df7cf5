import type { PackageContents } from "@companion/core/contracts/files";
import { sql } from "drizzle-orm";
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { PackageKind } from "../../formats/packages/readPackage";
import { createdAt } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";

/** Decides who may have a file. Pictures and avatars are for anyone who knows their key. */
const filePurposes = ["lesson", "picture", "avatar", "certificate", "upload"] as const;
export type FilePurpose = (typeof filePurposes)[number];

export const files = pgTable(
  "files",
  {
    /** Random, and so unguessable. */
    key: text().primaryKey(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    purpose: text({ enum: filePurposes }).notNull(),
    /** Null for what was published. */
    ownerId: uuid().references(() => users.id),
    name: text().notNull(),
    mime: text().notNull(),
    size: bigint({ mode: "number" }).notNull(),
    sha256: text().notNull(),
    /** What it was found to hold, for each type of lesson that it has been unpacked for. */
    packages: jsonb().$type<Partial<Record<PackageKind, PackageContents>>>().notNull().default({}),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.ownerId),
    uniqueIndex()
      .on(table.tenantId, table.purpose, table.sha256)
      .where(sql`purpose in ('lesson', 'picture')`),
  ],
);
