import { submissionStatuses, type UploadedFile } from "@companion/core/contracts/assignments";
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";
import { lessons } from "../courses/tables";

export const assignments = pgTable(
  "assignments",
  {
    id: primaryId(),
    lessonId: uuid()
      .notNull()
      .unique()
      .references(() => lessons.id),
    brief: text().notNull(),
    dueAt: instant(),
    maxFiles: integer().notNull(),
    maxScore: doublePrecision().notNull(),
    allowLate: boolean().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);

/** Its grade is on its row of the grading queue. */
export const submissions = pgTable(
  "submissions",
  {
    id: primaryId(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    files: jsonb().$type<UploadedFile[]>().notNull().default([]),
    status: text({ enum: submissionStatuses }).notNull().default("draft"),
    submittedAt: instant(),
  },
  (table) => [unique().on(table.userId, table.assignmentId)],
);
