import type { ProgressSave } from "@companion/core/contracts/progress";
import { momentOfSave } from "@companion/core/progress/resumePoint";
import { dayIn, type Day } from "@companion/core/time/zones";
import { sql } from "drizzle-orm";
import { idParam } from "../../platform/database/preparedSql";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { enrolledLessonIn, requireOpen, type EnrolledLesson } from "../access/lessonAccess";
import { fromLesson, studyInCourse, withLessons, type StudyRow } from "../access/readStudy";
import { signedInRead } from "../accounts/signedInRead";
import { users } from "../accounts/tables";
import type { LessonDay } from "./lessonWrite";
import { lessonDays } from "./tables";

export interface LessonToSave extends EnrolledLesson {
  /** The time already spent in the lesson on the day that the save's time belongs to. Null if it brings none. */
  spent: LessonDay | null;
}

const lessonOnDay = signedInRead<
  { lessonId: string; day: Day | null },
  { study: StudyRow | null; spent: LessonDay | null; timezone: string }
>(
  "lesson_on_day",
  sql`select ${studyInCourse} as study,
        (select json_build_object('day', day, 'seconds', seconds, 'devices', devices) from ${lessonDays}
         where user_id = ${idParam("userId")} and day = ${sql.placeholder("day")} and lesson_id = lesson.id) as spent,
        (select timezone from ${users} where id = ${idParam("userId")})
      ${fromLesson}`,
);

/** A day that has not come yet means today. */
function dayOf(save: ProgressSave, timezone: string, now: Date): Day {
  const [day, today] = [save.day ?? dayIn(momentOfSave(save.occurredAt, now), timezone), dayIn(now, timezone)];
  return day < today ? day : today;
}

/** The lesson that a save is for. Throws 404, or 403 `locked`. */
export async function readForSave(
  caller: Caller,
  save: ProgressSave,
  now: Date,
  platform: Platform,
): Promise<LessonToSave> {
  const day = save.timeSpentSec ? dayOf(save, caller.timezone, now) : null;
  const [row] = await lessonOnDay(caller, { lessonId: save.lessonId, day }, platform);
  if (!row?.study) throw notFound("lesson");
  const study = await withLessons(platform.db, row.study);
  // The caller is remembered from an earlier request, and may have moved to another zone since.
  const { timezone } = row;
  if (!study || timezone !== caller.timezone) return readForSave({ ...caller, timezone }, save, now, platform);

  const spent = day === null ? null : (row.spent ?? { day, seconds: 0, devices: [] });
  return Object.assign(requireOpen(enrolledLessonIn(study, save.lessonId)), { spent });
}
