import type { GradingQuery, GradingQueue, GradingRow } from "@companion/core/contracts/grading";
import { id, instantInput } from "@companion/core/contracts/common";
import { and, asc, count, desc, eq, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { onlyRow, prepared, type Db } from "../../platform/database/database";
import { ApiError, invalidField } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { courses, lessons } from "../courses/tables";
import { anyInstructor, mayGrade } from "./mayGrade";
import { gradingItems } from "./tables";

const PAGE_SIZE = 50;
const cursorParts = z.tuple([instantInput, id]);
const isWaiting = isNull(gradingItems.score);

export const rowColumns = {
  id: gradingItems.id,
  kind: sql<GradingRow["kind"]>`case when ${gradingItems.attemptId} is null then 'assignment' else 'essay' end`,
  learnerName: users.displayName,
  courseTitle: courses.title,
  lessonTitle: lessons.title,
  submittedAt: gradingItems.submittedAt,
  late: gradingItems.late,
  maxScore: gradingItems.maxScore,
  score: gradingItems.score,
};

function pastCursor({ status, cursor }: GradingQuery): SQL | undefined {
  if (cursor === undefined) return undefined;
  const { data } = cursorParts.safeParse(cursor.split("_"));
  if (!data) throw invalidField("cursor", "Expected the nextCursor of an earlier page");
  const [submittedAt, lastId] = data;
  const beyond = sql.raw(status === "waiting" ? ">" : "<");
  return sql`(${gradingItems.submittedAt}, ${gradingItems.id}) ${beyond} (${submittedAt}, ${lastId})`;
}

function listRows(db: Db, caller: Caller, query: GradingQuery, most: number): Promise<GradingRow[]> {
  const [state, direction] = query.status === "waiting" ? [isWaiting, asc] : [isNotNull(gradingItems.score), desc];
  return db
    .select(rowColumns)
    .from(gradingItems)
    .innerJoin(users, eq(users.id, gradingItems.userId))
    .innerJoin(lessons, eq(lessons.id, gradingItems.lessonId))
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(and(state, mayGrade(caller), pastCursor(query)))
    .orderBy(direction(gradingItems.submittedAt), direction(gradingItems.id))
    .limit(most);
}

const oldestWaiting = prepared((db) =>
  db
    .select({ id: gradingItems.id })
    .from(gradingItems)
    .innerJoin(lessons, eq(lessons.id, gradingItems.lessonId))
    .where(and(isWaiting, mayGrade(anyInstructor)))
    .orderBy(gradingItems.submittedAt, gradingItems.id)
    .limit(1)
    .prepare("oldest_waiting_work"),
);

export async function nextToGrade({ id: graderId, tenantId }: Caller, db: Db): Promise<string | null> {
  const [next] = await oldestWaiting(db).execute({ graderId, tenantId });
  return next?.id ?? null;
}

export async function showQueue(caller: Caller, query: GradingQuery, { db }: Platform): Promise<GradingQueue> {
  if (caller.role !== "instructor") throw new ApiError(403, "forbidden", "Only instructors grade work.");
  const rows = await listRows(db, caller, query, PAGE_SIZE + 1);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const waiting = await db
    .select({ count: count() })
    .from(gradingItems)
    .innerJoin(lessons, eq(lessons.id, gradingItems.lessonId))
    .where(and(isWaiting, mayGrade(caller)));
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: last ? `${last.submittedAt}_${last.id}` : null,
    waitingCount: onlyRow(waiting).count,
  };
}
