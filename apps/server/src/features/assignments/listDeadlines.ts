import type { AssignmentDeadline } from "@companion/core/contracts/assignments";
import type { List } from "@companion/core/contracts/common";
import { DAY_MS } from "@companion/core/time/zones";
import { and, eq, gte, inArray, isNull, lte, or, sql } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { courses, lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { headingColumns } from "./showAssignment";
import { assignments, submissions } from "./tables";

const DAYS_AHEAD = 7;

const deadlines = prepared((db) =>
  db
    .select({ ...headingColumns, dueAt: sql<string>`${assignments.dueAt}`.mapWith(assignments.dueAt) })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(lessons, and(eq(lessons.courseId, courses.id), eq(lessons.type, "assignment")))
    .innerJoin(assignments, eq(assignments.lessonId, lessons.id))
    .leftJoin(
      submissions,
      and(eq(submissions.assignmentId, assignments.id), eq(submissions.userId, enrollments.userId)),
    )
    .where(
      and(
        eq(enrollments.userId, sql.placeholder("userId")),
        inArray(enrollments.status, ["not_started", "in_progress"]),
        eq(lessons.archived, false),
        isNull(submissions.submittedAt),
        lte(assignments.dueAt, sql.placeholder("until")),
        or(eq(assignments.allowLate, true), gte(assignments.dueAt, sql.placeholder("now"))),
      ),
    )
    .orderBy(assignments.dueAt, assignments.id)
    .prepare("assignment_deadlines"),
);

/** Work not handed in that is due within the week, or overdue and still accepted. */
export async function listDeadlines(caller: Caller, platform: Platform): Promise<List<AssignmentDeadline>> {
  const now = platform.now();
  const until = new Date(now.getTime() + DAYS_AHEAD * DAY_MS).toISOString();
  return { items: await deadlines(platform.db).execute({ userId: caller.id, now: now.toISOString(), until }) };
}
