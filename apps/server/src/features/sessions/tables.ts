import { seatStatuses, sessionModes } from "@companion/core/contracts/sessions";
import { bigserial, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";
import { tenants, users } from "../accounts/tables";
import { courses } from "../courses/tables";

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    tenantId: uuid()
      .notNull()
      .references(() => tenants.id),
    key: text().notNull(),
    courseId: uuid().references(() => courses.id),
    title: text().notNull(),
    mode: text({ enum: sessionModes }).notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    venueName: text(),
    venueAddress: text(),
    meetingUrl: text(),
    capacity: integer().notNull(),
    /** Changed only while the row is locked, along with the seats that it counts. */
    enrolledCount: integer().notNull().default(0),
    instructorIds: uuid().array().notNull(),
  },
  (table) => [unique().on(table.tenantId, table.key), index().on(table.tenantId, table.endAt)],
);

export const sessionEnrollments = pgTable(
  "session_enrollments",
  {
    id: primaryId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: seatStatuses }).notNull(),
    /** Orders the waitlist. Someone who cancels and returns takes a new turn. */
    turn: bigserial({ mode: "number" }).notNull(),
    createdAt: createdAt(),
  },
  (table) => [unique().on(table.userId, table.sessionId), index().on(table.sessionId, table.status, table.turn)],
);
