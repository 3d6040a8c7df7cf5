import { pgTable, text } from "drizzle-orm/pg-core";

/** Made at first start. They are in the database so that every server of an installation has the same ones. */
export const secrets = pgTable("secrets", {
  name: text({ enum: ["admin_key", "signing_key"] }).primaryKey(),
  value: text().notNull(),
});
