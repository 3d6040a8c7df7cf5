import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";
import { submissions } from "../assignments/tables";
import { lessons } from "../courses/tables";
import { quizAttempts } from "../quizzes/tables";

/** Work that a person grades: an attempt's answer to one essay question, or a submission. Each adds its own row. */
export const gradingItems = pgTable(
  "grading_items",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    attemptId: uuid().references(() => quizAttempts.id),
    questionId: text(),
    submissionId: uuid()
      .unique()
      .references(() => submissions.id),
    submittedAt: instant().notNull(),
    late: boolean().notNull().default(false),
    /** As it was when the work was handed in. */
    maxScore: doublePrecision().notNull(),
    score: doublePrecision(),
    feedback: text(),
    gradedBy: uuid().references(() => users.id),
  },
  (table) => [
    unique().on(table.attemptId, table.questionId),
    index("grading_items_waiting")
      .on(table.tenantId, table.submittedAt, table.id)
      .where(sql`score is null`),
    index("grading_items_graded")
      .on(table.tenantId, table.submittedAt, table.id)
      .where(sql`score is not null`),
  ],
);
