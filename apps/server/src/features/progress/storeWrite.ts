import { sql } from "drizzle-orm";
import type { Db, Tx } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import type { ServerEvent } from "../../platform/events";
import { enrollments } from "../enrollments/tables";
import { figureColumns, storeFigures } from "./courseFigures";
import { issueCertificates } from "../certificates/issueCertificates";
import type { LessonWrite } from "./lessonWrite";
import { lessonDays, lessonProgress } from "./tables";

const param = sql.placeholder;

// One statement is atomic by itself, which spares most saves a transaction and its two round trips.
const writeLesson = preparedSql(
  "write_lesson",
  sql`with enrollment as (
    update ${enrollments}
    set ${storeFigures}, last_lesson_id = figures."lastLessonId", last_opened_at = figures."lastOpenedAt"
    from json_to_record(${param("figures")}::json)
      as figures(${figureColumns}, "lastLessonId" uuid, "lastOpenedAt" timestamptz)
    where id = ${param("enrollmentId")} and revision = ${param("revision")}
    returning id, user_id
  ), progress as (
    insert into ${lessonProgress} (enrollment_id, user_id, id, lesson_id, status, completed_at, furthest_position_sec,
      furthest_page, watched, resume_points, best_percent, standing, time_spent_sec, client_seq, updated_at)
    select * from enrollment, json_to_record(${param("record")}::json) as record(id uuid, "lessonId" uuid,
      status text, "completedAt" timestamptz, "furthestPositionSec" int, "furthestPage" int, watched json,
      "resumePoints" json, "bestPercent" int, standing text, "timeSpentSec" int, "clientSeq" bigint,
      "updatedAt" timestamptz)
    on conflict (lesson_id, user_id) do update set status = excluded.status, completed_at = excluded.completed_at,
      furthest_position_sec = excluded.furthest_position_sec, furthest_page = excluded.furthest_page,
      watched = excluded.watched, resume_points = excluded.resume_points, best_percent = excluded.best_percent,
      standing = excluded.standing, time_spent_sec = excluded.time_spent_sec, client_seq = excluded.client_seq,
      updated_at = excluded.updated_at
  ), spent as (
    insert into ${lessonDays} (user_id, lesson_id, day, seconds, devices)
    select user_id, ${param("lessonId")}::uuid, days.*
    from enrollment, json_to_recordset(${param("days")}::json) as days(day date, seconds int, devices json)
    on conflict (user_id, day, lesson_id) do update set seconds = excluded.seconds, devices = excluded.devices
  ) select id from enrollment`,
);

/** False, with nothing written, when the enrollment has changed since it was read. */
export async function storeWrite(db: Db, { enrollment, record, figures, time }: LessonWrite): Promise<boolean> {
  const written = await writeLesson(db, {
    enrollmentId: enrollment.id,
    revision: enrollment.revision,
    lessonId: record.lessonId,
    figures: JSON.stringify(figures),
    record: JSON.stringify(record),
    days: JSON.stringify(time ? [time] : []),
  });
  return written.length > 0;
}

export function coursesChanged(userIds: readonly string[]): ServerEvent {
  return { userIds, signal: { type: "courses_changed" } };
}

/** Stores a write together with whatever its completion of the course earns. */
export async function storeWriteInTransaction(tx: Tx, write: LessonWrite): Promise<boolean> {
  if (!(await storeWrite(tx, write))) return false;
  const { courseId, userId } = write.enrollment;
  if (write.completesCourse) await issueCertificates(tx, courseId, [userId]);
  if (write.changesResult) tx.emit(coursesChanged([userId]));
  return true;
}
