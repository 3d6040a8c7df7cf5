import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/columns";
import { files } from "../files/tables";

/** Uploaded for a publish that has not gone through yet. If it never does, the file is removed. */
export const stagedFiles = pgTable("staged_files", {
  key: text()
    .primaryKey()
    .references(() => files.key, { onDelete: "cascade" }),
  stagedAt: instant().notNull(),
});
