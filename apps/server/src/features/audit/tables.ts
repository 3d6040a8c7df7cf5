import { bigserial, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createdAt } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";

/** Append-only: a trigger refuses updates and deletes. */
export const auditLog = pgTable(
  "audit_log",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    /** Null for the back office. */
    actorId: uuid().references(() => users.id),
    action: text().notNull(),
    details: jsonb().$type<object>().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.tenantId, table.id)],
);
