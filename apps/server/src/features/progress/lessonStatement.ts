// One statement is atomic by itself, which spares most writes a transaction and its round trips.
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { enrollments } from "../enrollments/tables";
import { figureColumns, storeFigures } from "./courseFigures";
import type { LessonWrite } from "./lessonWrite";
import { lessonDays, lessonProgress } from "./tables";

/** Stores a write. False, with nothing written, when what it was planned from has changed since it was read. */
export type LessonStatement = (db: Db, write: LessonWrite) => Promise<boolean>;

/** Another feature's part in a lesson's statement. */
interface Addition {
  /** A condition for the whole. It is checked, and takes its locks, before the enrollment is. */
  provided?: SQL;
  /** A change that depends on the row `enrollment`, which is there only if the write goes ahead. */
  change?: SQL;
}

const param = sql.placeholder;

/** For a `provided` that must not wait: the write's enrollment, if nobody holds it. */
export const freeEnrollment = sql`(
  select from ${enrollments} where id = ${param("lesson.enrollmentId")} for no key update skip locked)`;

function lessonSql({ provided = sql`true`, change = sql`select` }: Addition): SQL {
  return sql`with enrollment as (
    update ${enrollments}
    set ${storeFigures}, last_lesson_id = figures."lastLessonId", last_opened_at = figures."lastOpenedAt"
    from json_to_record(${param("lesson.figures")}::json)
      as figures(${figureColumns}, "lastLessonId" uuid, "lastOpenedAt" timestamptz)
    where id = ${param("lesson.enrollmentId")} and revision = ${param("lesson.revision")} and ${provided}
    returning id, user_id
  ), progress as (
    insert into ${lessonProgress} (enrollment_id, user_id, id, lesson_id, status, completed_at, furthest_position_sec,
      furthest_page, watched, resume_points, best_percent, standing, time_spent_sec, client_seq, updated_at)
    select * from enrollment, json_to_record(${param("lesson.record")}::json) as record(id uuid, "lessonId" uuid,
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
    select user_id, ${param("lesson.id")}::uuid, days.*
    from enrollment, json_to_recordset(${param("lesson.days")}::json) as days(day date, seconds int, devices json)
    on conflict (user_id, day, lesson_id) do update set seconds = excluded.seconds, devices = excluded.devices
  ), added as (${change})
  select id from enrollment`;
}

/** `Values` are the addition's placeholders. The lesson's own have a prefix, so that the two cannot clash. */
export function lessonStatement<Values extends object>(
  name: string,
  addition: Addition,
): (values: Values) => LessonStatement {
  const run = preparedSql(name, lessonSql(addition));
  return (values) =>
    async (db, { enrollment, record, figures, time }) => {
      const own = {
        "lesson.enrollmentId": enrollment.id,
        "lesson.revision": enrollment.revision,
        "lesson.id": record.lessonId,
        "lesson.figures": JSON.stringify(figures),
        "lesson.record": JSON.stringify(record),
        "lesson.days": JSON.stringify(time ? [time] : []),
      };
      return (await run(db, Object.assign(own, values))).length > 0;
    };
}

export const lessonAlone = lessonStatement("write_lesson", {})({});
