// The database writes cards as JSON itself: reading a long list into objects costs more than finding it.
import type { Enrollment } from "@companion/core/contracts/courses";
import { pathLock } from "@companion/core/courses/locks";
import { sql, type SQL } from "drizzle-orm";
import { onlyRow, type Db } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { estimatedMinutes } from "../access/lessonRecords";
import { pathLinks } from "../access/pathLinks";
import { certificates } from "../certificates/tables";
import { courses } from "../courses/tables";
import { enrollments } from "./tables";

const userId = sql.placeholder("userId");

const iso = (column: string): SQL => sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** The columns of a CourseSummary, of the row `course`. */
export const courseSummary = sql`course.id, course.title, course.summary, course.cover_url "coverUrl",
  course.self_enroll "selfEnroll", ${estimatedMinutes} "estimatedMinutes",
  course.certificate_template_id is not null "givesCertificate"`;

// One value and not a join, which the planner repeats for each card while its statistics are behind.
const waitingByCourse = sql`
  select jsonb_object_agg(course_id, coalesce(waiting_for, '[]')) as by_course from ${pathLinks} link`;
const waitingFor = sql`(select by_course from links) -> course.id::text`;

/** The enrollments of the learner `userId`, as the contract has them but for `withLock`. */
export const cards = sql`(
  with links as materialized (${waitingByCourse})
  select enrollment.id, enrollment.user_id "userId", course.id "courseId", source, starred, status, percent,
    completed_lessons "completedLessons", enrollment.total_lessons "totalLessons", minutes_left "minutesLeft",
    standing, has_new_content "hasNewContent", next_lesson "nextLesson", last_lesson_id "lastLessonId",
    ${iso("enrolled_at")} "enrolledAt", ${iso("due_at")} "dueAt",
    ${iso("completed_at")} "completedAt", ${iso("last_opened_at")} "lastOpenedAt",
    certificate.id "certificateId", ${waitingFor} is not null "inPath",
    coalesce(${waitingFor}, '[]') "lockedBy", null "lockedReason", shown as course
  from ${enrollments} enrollment
  join ${courses} course on course.id = enrollment.course_id
  cross join lateral (select ${courseSummary}) shown
  left join ${certificates} certificate
    on certificate.user_id = ${userId} and certificate.course_id = course.id and not certificate.revoked
  where enrollment.user_id = ${userId} and status <> 'withdrawn')`;

/** The database names a card's unfinished predecessors, and the rule says whether they lock it. */
export function withLock(card: Enrollment): Enrollment {
  return Object.assign(card, pathLock(card.status, card.lockedBy));
}

// In no set order, since the app sorts for itself. Rows that nobody has written come the same way, so the ETag holds.
const cardList = preparedSql<{ userId: string }, { plain: string | null; waiting: Enrollment[] | null }>(
  "card_list",
  sql`select string_agg(row_to_json(card)::text, ',') filter (where "lockedBy" = '[]') as plain,
        json_agg(card) filter (where "lockedBy" <> '[]') as waiting
      from ${cards} card`,
);

/** The JSON of every enrollment of a learner. Only the cards that wait on a path are parsed on the way. */
export async function cardListJson(db: Db, learnerId: string): Promise<Buffer> {
  const { plain, waiting } = onlyRow(await cardList(db, { userId: learnerId }));
  const locked = (waiting ?? []).map((card) => JSON.stringify(withLock(card))).join(",");
  // Encoded once and apart: one curly quote in a lock's reason would make the whole text slow to encode.
  const parts = ['{"items":[', plain ?? "", plain && locked ? "," : "", locked, "]}"];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

const oneCard = preparedSql<{ userId: string; courseId: string }, { card: Enrollment }>(
  "one_card",
  sql`select row_to_json(card) as card from ${cards} card where "courseId" = ${sql.placeholder("courseId")}`,
);

export async function cardOfCourse(db: Db, learnerId: string, courseId: string): Promise<Enrollment | undefined> {
  const [row] = await oneCard(db, { userId: learnerId, courseId });
  return row && withLock(row.card);
}
