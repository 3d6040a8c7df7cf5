import { pgTable, text } from "drizzle-orm/pg-core";
import { files } from "../files/tables";

/** Files that a publish has used, and that are kept for good. Other lesson files and pictures are only staged. */
export const publishedFiles = pgTable("published_files", {
  key: text()
    .primaryKey()
    .references(() => files.key),
});
