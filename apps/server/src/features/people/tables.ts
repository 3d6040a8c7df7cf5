import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables";

/** The password that a staff list last gave someone, so that the same list again spares one they chose since. */
export const importedPasswords = pgTable("imported_passwords", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  passwordHash: text().notNull(),
});
