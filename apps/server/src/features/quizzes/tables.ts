import type { AnswerSheet } from "@companion/core/quizzes/answerSheet";
import type { Paper } from "@companion/core/quizzes/paper";
import type { QuizContent } from "@companion/core/quizzes/quizContent";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";
import { lessons } from "../courses/tables";

/** Never updated: publishing and regrading add a row. */
export const quizVersions = pgTable("quiz_versions", {
  id: primaryId(),
  content: json().$type<QuizContent>().notNull(),
  createdAt: createdAt(),
});

export const quizzes = pgTable("quizzes", {
  id: primaryId(),
  lessonId: uuid()
    .notNull()
    .unique()
    .references(() => lessons.id),
  /** The version that a new attempt gets. */
  versionId: uuid()
    .notNull()
    .references(() => quizVersions.id),
  /** These two repeat the version, for course outlines. */
  questionCount: integer().notNull(),
  timeLimitSec: integer(),
});

/** What one learner gets beyond the quiz's own settings. */
export const quizAllowances = pgTable(
  "quiz_allowances",
  {
    quizId: uuid()
      .notNull()
      .references(() => quizzes.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    extraAttempts: integer().notNull().default(0),
    extraTimeSec: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.quizId, table.userId] })],
);

export const quizAttempts = pgTable(
  "quiz_attempts",
  {
    id: primaryId(),
    quizId: uuid()
      .notNull()
      .references(() => quizzes.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    number: integer().notNull(),
    versionId: uuid()
      .notNull()
      .references(() => quizVersions.id),
    paper: json().$type<Paper>().notNull(),
    sheet: json().$type<AnswerSheet>().notNull(),
    status: text({ enum: ["in_progress", "awaiting_grading", "graded"] }).notNull(),
    /** False for a retake after a pass that showed the answers. */
    counts: boolean().notNull(),
    startedAt: instant().notNull(),
    deadlineAt: instant(),
    submittedAt: instant(),
    timedOut: boolean().notNull().default(false),
    lateAnswers: boolean().notNull().default(false),
    /** These two are for reports. The percent and the verdict come from exact fractions, never from them. */
    score: doublePrecision(),
    total: doublePrecision(),
    percent: integer(),
    passed: boolean(),
  },
  (table) => [
    unique().on(table.quizId, table.userId, table.number),
    uniqueIndex("one_open_attempt")
      .on(table.userId, table.quizId)
      .where(sql`status = 'in_progress'`),
    index()
      .on(table.deadlineAt)
      .where(sql`status = 'in_progress' and deadline_at is not null`),
  ],
);
