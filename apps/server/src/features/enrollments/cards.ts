// A card is put together as JSON text: reading a long list into objects and writing it again costs more than finding it.
import type { CourseName, Enrollment } from "@companion/core/contracts/courses";
import { pathLock } from "@companion/core/courses/locks";
import { sql } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import * as json from "../../platform/database/jsonText";
import { idParam } from "../../platform/database/preparedSql";
import { pathLinks } from "../access/pathLinks";
import { summariesJson, type Edition } from "../access/courseSummaries";
import { courses } from "../courses/tables";
import { enrollments } from "./tables";

type PathFields = Pick<Enrollment, "inPath" | "lockedBy" | "lockedReason">;

export interface CardRow extends Edition, Pick<Enrollment, "status"> {
  /** The members of the card's JSON that are the enrollment's own. */
  own: string;
  /** The course's unfinished predecessors. Null when it is on none of the learner's paths. */
  waitingFor: CourseName[] | null;
}

const certificateId = `case when completed_at is not null then (
  select id from certificates where user_id = enrollment.user_id and course_id = course.id and not revoked) end`;

const ownMembers = json.members<Omit<Enrollment, keyof PathFields | "course">>({
  id: json.word("enrollment.id"),
  userId: json.word("user_id"),
  courseId: json.word("course_id"),
  source: json.word("source"),
  starred: json.literal("starred"),
  status: json.word("status"),
  percent: json.number("percent"),
  completedLessons: json.number("completed_lessons"),
  totalLessons: json.number("enrollment.total_lessons"),
  minutesLeft: json.number("minutes_left"),
  standing: json.orNull(json.word("standing")),
  hasNewContent: json.literal("has_new_content"),
  nextLesson: json.orNull(json.literal("next_lesson")),
  lastLessonId: json.orNull(json.word("last_lesson_id")),
  enrolledAt: json.instant("enrolled_at"),
  dueAt: json.orNull(json.instant("due_at")),
  completedAt: json.orNull(json.instant("completed_at")),
  lastOpenedAt: json.orNull(json.instant("last_opened_at")),
  certificateId: json.orNull(json.word(certificateId)),
});

// One value and not a join, which the planner repeats for each card while its statistics are behind.
const waitingByCourse = sql`(select jsonb_object_agg(course_id, coalesce(waiting_for, '[]')) from ${pathLinks} link)`;

/** A CardRow for each enrollment of the learner `userId`. */
export const cardRows = sql`(
  select course.id "courseId", course.outline_id "outlineId", status, ${ownMembers} as own,
    ${waitingByCourse} -> course.id::text "waitingFor"
  from ${enrollments} enrollment join ${courses} course on course.id = enrollment.course_id
  where enrollment.user_id = ${idParam("userId")} and status <> 'withdrawn')`;

function pathMembers({ status, waitingFor }: Pick<CardRow, "status" | "waitingFor">): string {
  const fields: PathFields = { inPath: waitingFor !== null, ...pathLock(status, waitingFor ?? []) };
  return JSON.stringify(fields).slice(1, -1);
}

const ON_NO_PATH = pathMembers({ status: "not_started", waitingFor: null });

export async function cardsJson(db: Db, rows: readonly CardRow[]): Promise<string[]> {
  const summaries = await summariesJson(db, rows);
  return rows.map(
    (row, index) => `{${row.own},${row.waitingFor ? pathMembers(row) : ON_NO_PATH},"course":${summaries[index]}}`,
  );
}

export async function cardsOf(db: Db, rows: readonly CardRow[]): Promise<Enrollment[]> {
  return (await cardsJson(db, rows)).map((card) => JSON.parse(card) as Enrollment);
}
