import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";
import { courses } from "../courses/tables";

export const paths = pgTable(
  "paths",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    key: text().notNull(),
    title: text().notNull(),
    summary: text().notNull().default(""),
  },
  (table) => [unique().on(table.tenantId, table.key)],
);

export const pathSteps = pgTable(
  "path_steps",
  {
    pathId: uuid()
      .notNull()
      .references(() => paths.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    order: integer().notNull(),
    /** Null for the first step. */
    previousCourseId: uuid().references(() => courses.id),
  },
  (table) => [primaryKey({ columns: [table.pathId, table.courseId] })],
);

/** Whoever is on a path is enrolled in every course of it. */
export const pathEnrollments = pgTable(
  "path_enrollments",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    pathId: uuid()
      .notNull()
      .references(() => paths.id),
    enrolledAt: createdAt(),
    dueAt: instant(),
    dueRule: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.pathId] }), index().on(table.pathId)],
);
