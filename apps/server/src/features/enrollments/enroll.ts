import type { EnrollmentSource } from "@companion/core/contracts/courses";
import { sql, type SQL } from "drizzle-orm";
import { rowsOf, type Tx } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { startingFigures } from "../progress/courseFigures";
import { holdCourse, recompute, type CourseContent } from "../progress/recomputeEnrollments";
import { coursesChanged } from "../progress/storeWrite";
import type { Seat } from "./dueDates";
import { refuseTooMany } from "./refuseTooMany";
import { enrollments } from "./tables";

export interface Terms {
  now: Date;
  /** Null when no due date is being given. */
  dueRule: string | null;
  /** For what follows from joining a group or a path: it must not put off a date that was already set. */
  keepEarlierDue?: boolean;
}

export interface Enrolled {
  added: number;
  updated: number;
}

interface Touched {
  id: string;
  userId: string;
}

/** A stronger reason to be enrolled replaces a weaker one. */
const weakerThan: Record<EnrollmentSource, EnrollmentSource[]> = {
  self: [],
  path: ["self"],
  assigned: ["self", "path"],
};

function columnsOf(seats: readonly Seat[]): { userIds: string[]; dueAts: (string | null)[] } {
  return { userIds: seats.map(({ userId }) => userId), dueAts: seats.map(({ dueAt }) => dueAt) };
}

/** The seats as the table `seat(user_id, due_at)`. */
export function seatRows(seats: readonly Seat[]): SQL {
  const { userIds, dueAts } = columnsOf(seats);
  return sql`unnest(${sql.param(userIds)}::uuid[], ${sql.param(dueAts)}::timestamptz[]) as seat(user_id, due_at)`;
}

/** Whether the row `held` should take the seat's due date. */
export function takesDueDate({ dueRule, keepEarlierDue }: Terms): SQL {
  if (keepEarlierDue) return sql`seat.due_at < coalesce(held.due_at, 'infinity')`;
  return sql`seat.due_at is not null and held.due_rule is distinct from ${dueRule}`;
}

const param = sql.placeholder;

const insertNew = preparedSql<object, Touched>(
  "insert_enrollments",
  sql`insert into ${enrollments}
        (user_id, due_at, course_id, source, due_rule, enrolled_at, total_lessons, minutes_left, next_lesson)
      select seat.*, ${param("courseId")}, ${param("source")}, ${param("dueRule")}, ${param("enrolledAt")},
        ${param("totalLessons")}, ${param("minutesLeft")}, ${param("nextLesson")}
      from unnest(${param("userIds")}::uuid[], ${param("dueAts")}::timestamptz[]) as seat
      on conflict (user_id, course_id) do nothing
      returning id, user_id "userId"`,
);

/** Enrolls those who never were, and returns their ids. */
async function addNew(
  tx: Tx,
  course: CourseContent,
  seats: readonly Seat[],
  source: EnrollmentSource,
  { now, dueRule }: Terms,
): Promise<Set<string>> {
  const { totalLessons, minutesLeft, nextLesson } = startingFigures(course);
  const figures = { totalLessons, minutesLeft, nextLesson: JSON.stringify(nextLesson) };
  const terms = { courseId: course.id, source, dueRule, enrolledAt: now.toISOString() };
  const added = await insertNew(tx, { ...columnsOf(seats), ...terms, ...figures });
  return new Set(added.map(({ userId }) => userId));
}

/** The one way into a course, for any number of people. Whoever was enrolled before finds their progress again. */
export async function enroll(
  tx: Tx,
  courseId: string,
  seats: readonly Seat[],
  source: EnrollmentSource,
  terms: Terms,
): Promise<Enrolled> {
  const course = await holdCourse(tx, courseId);
  const inserted = await addNew(tx, course, seats, source, terms);
  const others = seats.filter(({ userId }) => !inserted.has(userId));

  const update = async (changes: SQL, when: SQL): Promise<Touched[]> => {
    if (others.length === 0) return [];
    const statement = sql`update ${enrollments} held set ${changes} from ${seatRows(others)}
      where held.course_id = ${courseId} and held.user_id = seat.user_id and ${when}
      returning held.id, held.user_id "userId"`;
    return rowsOf(tx, statement);
  };
  const newDue = sql`due_at = seat.due_at, due_rule = ${terms.dueRule}`;
  const revived = await update(
    sql`source = ${source}, enrolled_at = ${terms.now.toISOString()}, ${newDue}`,
    sql`status = 'withdrawn'`,
  );
  const revivedIds = revived.map(({ id }) => id);
  await recompute(tx, course, revivedIds, terms.now);
  const promoted = await update(sql`source = ${source}`, sql`source = any(${sql.param(weakerThan[source])}::text[])`);
  const rescheduled = await update(newDue, sql`status <> 'completed' and ${takesDueDate(terms)}`);

  const added = [...inserted, ...revived.map(({ userId }) => userId)];
  const updated = new Set([...promoted, ...rescheduled].map(({ userId }) => userId));
  if (added.length > 0) await refuseTooMany(tx, added);
  tx.emit(coursesChanged([...added, ...updated]));
  return { added: added.length, updated: updated.size };
}
