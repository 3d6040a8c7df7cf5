import { lessonTypes, type CourseModule, type Lesson, type LessonContent } from "@companion/core/contracts/courses";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAt, primaryId } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";

/** A course's live modules and lessons, in order, as they are for someone who has opened none. */
export interface Outline {
  modules: Omit<CourseModule, "lessons">[];
  lessons: Lesson[];
}

export const certificateTemplates = pgTable(
  "certificate_templates",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    key: text().notNull(),
    title: text().notNull(),
    /** Null stands for the tenant's name. */
    issuer: text(),
    signer: text(),
    signerTitle: text(),
  },
  (table) => [unique().on(table.tenantId, table.key)],
);

export const courses = pgTable(
  "courses",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    key: text().notNull(),
    title: text().notNull(),
    summary: text().notNull().default(""),
    coverUrl: text(),
    selfEnroll: boolean().notNull().default(false),
    certificateTemplateId: uuid().references(() => certificateTemplates.id),
    /** The author's estimate. Null leaves it to the sum of the lessons. */
    estimatedMinutes: integer(),
    createdAt: createdAt(),
    /** These three are set whenever the outline is compiled. */
    outlineId: uuid(),
    totalLessons: integer().notNull().default(0),
    totalMinutes: integer().notNull().default(0),
  },
  (table) => [unique().on(table.tenantId, table.key)],
);

/** Compiled at each publishing, under a new id, so that no request has to gather a course's lessons. */
export const outlines = pgTable("outlines", {
  id: primaryId(),
  courseId: uuid()
    .notNull()
    .unique()
    .references(() => courses.id),
  outline: json().$type<Outline>().notNull(),
});

/** A module has no key: it is known by its place. One that holds no live lesson is never shown. */
export const modules = pgTable(
  "modules",
  {
    id: primaryId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    title: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [unique().on(table.courseId, table.order)],
);

export const lessons = pgTable(
  "lessons",
  {
    id: primaryId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    moduleId: uuid()
      .notNull()
      .references(() => modules.id),
    key: text().notNull(),
    title: text().notNull(),
    type: text({ enum: lessonTypes }).notNull(),
    order: integer().notNull(),
    prerequisiteLessonId: uuid(),
    durationSec: integer(),
    pageCount: integer(),
    contentKey: text(),
    contentBytes: bigint({ mode: "number" }),
    launchPath: text(),
    contentUrl: text(),
    parts: jsonb().$type<LessonContent["parts"]>().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.courseId, table.key), index().on(table.contentKey)],
);

export const courseInstructors = pgTable(
  "course_instructors",
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.userId] }), index().on(table.userId)],
);
