import { enrollmentSources, enrollmentStatuses, standings, type NextLesson } from "@companion/core/contracts/courses";
import { sql } from "drizzle-orm";
import { boolean, index, integer, json, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";
import { groups, users } from "../accounts/tables";
import { courses } from "../courses/tables";

export const enrollments = pgTable(
  "enrollments",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    source: text({ enum: enrollmentSources }).notNull(),
    starred: boolean().notNull().default(false),
    enrolledAt: createdAt(),
    dueAt: instant(),
    /** The due date as the administrator gave it, such as "30d", so that giving it again moves nothing. */
    dueRule: text(),
    completedAt: instant(),
    lastLessonId: uuid(),
    lastOpenedAt: instant(),
    /** Rises with every change to the learner's progress in this course. A write that read an older one starts over. */
    revision: integer().notNull().default(0),
    // The rest follows from the lessons, and is stored whenever they or the learner's progress change.
    status: text({ enum: enrollmentStatuses }).notNull().default("not_started"),
    percent: integer().notNull().default(0),
    completedLessons: integer().notNull().default(0),
    totalLessons: integer().notNull().default(0),
    minutesLeft: integer().notNull().default(0),
    standing: text({ enum: standings }),
    hasNewContent: boolean().notNull().default(false),
    nextLesson: json().$type<NextLesson>(),
  },
  (table) => [
    unique().on(table.userId, table.courseId),
    index().on(table.courseId, table.id),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);

/** What a group was assigned, kept for those who join it later. */
export const groupAssignments = pgTable(
  "group_assignments",
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    kind: text({ enum: ["course", "path"] }).notNull(),
    /** The id of that course or path. */
    targetId: uuid().notNull(),
    dueRule: text(),
    /** As many days as the group's first members had. */
    dueInDays: integer(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.targetId] })],
);
