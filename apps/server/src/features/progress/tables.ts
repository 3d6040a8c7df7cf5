import { standings } from "@companion/core/contracts/courses";
import { progressStatuses, type WatchedRange } from "@companion/core/contracts/progress";
import type { DeviceResumePoint } from "@companion/core/progress/resumePoint";
import type { DeviceTime } from "@companion/core/progress/timeSpent";
import { bigint, date, index, integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant } from "../../platform/database/columns";
import { users } from "../accounts/tables";
import { lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";

export const lessonProgress = pgTable(
  "lesson_progress",
  {
    id: uuid().notNull().defaultRandom(),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id),
    userId: uuid().notNull(),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    status: text({ enum: progressStatuses }).notNull(),
    completedAt: instant(),
    furthestPositionSec: integer().notNull().default(0),
    furthestPage: integer().notNull().default(0),
    watched: json().$type<WatchedRange[]>().notNull().default([]),
    /** Where each device stopped. The first is the one to resume from. */
    resumePoints: json().$type<DeviceResumePoint[]>().notNull().default([]),
    bestPercent: integer(),
    standing: text({ enum: standings }),
    /** The sum of this lesson's days. */
    timeSpentSec: integer().notNull().default(0),
    clientSeq: bigint({ mode: "number" }).notNull().default(0),
    updatedAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.lessonId, table.userId] }), index().on(table.enrollmentId)],
);

/** The time spent in one lesson on one day of the learner's own calendar. */
export const lessonDays = pgTable(
  "lesson_days",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    day: date().notNull(),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    /** What counts: the devices' totals, summed and capped. */
    seconds: integer().notNull(),
    devices: json().$type<DeviceTime[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day, table.lessonId] })],
);
