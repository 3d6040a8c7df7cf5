import type { PartRecord } from "@companion/core/scorm/commits";
import { boolean, json, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";
import { lessons } from "../courses/tables";

/** One learner's state in one part of a package. */
export const scormAttempts = pgTable(
  "scorm_attempts",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    partId: text().notNull(),
    /** As JSON text: packages compress their suspend data into characters that jsonb refuses. */
    cmi: text().notNull(),
    completed: boolean().notNull(),
    deviceId: text().notNull(),
    committedAt: instant().notNull(),
    seen: json().$type<PartRecord["seen"]>().notNull(),
  },
  (table) => [unique().on(table.userId, table.lessonId, table.partId)],
);
