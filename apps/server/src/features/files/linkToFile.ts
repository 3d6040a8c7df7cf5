import type { FileLink } from "@companion/core/contracts/files";
import { and, eq, not, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { teaches } from "../access/courseTies";
import { openLesson } from "../access/lessonAccess";
import { assignments, submissions } from "../assignments/tables";
import { lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { linkTo } from "./signedLinks";
import { findFile, type FileRow } from "./storedFiles";

/** A signed link, for someone who may have the file. To anyone else it does not exist. */
export async function linkToFile(caller: Caller, platform: Platform, key: string): Promise<FileLink> {
  const { db } = platform;
  const file = await findFile(db, key);
  if (file?.tenantId !== caller.tenantId) throw notFound("file");
  if (file.purpose === "lesson") return linkTo(platform, file, await playingSecOfOpenLesson(caller, db, key));
  if (await mayHave(caller, db, file)) return linkTo(platform, file);
  throw notFound("file");
}

const enrolledLessonsOfFile = prepared((db) =>
  db
    .select({ id: lessons.id })
    .from(lessons)
    .innerJoin(enrollments, eq(enrollments.courseId, lessons.courseId))
    .where(
      and(
        eq(lessons.contentKey, sql.placeholder("key")),
        eq(enrollments.userId, sql.placeholder("userId")),
        not(lessons.archived),
      ),
    )
    .prepare("enrolled_lessons_of_file"),
);

/** Several lessons may share a file, and one that is open is enough. */
async function playingSecOfOpenLesson(caller: Caller, db: Db, key: string): Promise<number> {
  let refusal = notFound("file");
  for (const { id } of await enrolledLessonsOfFile(db).execute({ key, userId: caller.id })) {
    try {
      const { type, durationSec } = await openLesson(db, caller, id);
      return type === "video" ? (durationSec ?? 0) : 0;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === "locked") refusal = error;
    }
  }
  throw refusal;
}

async function mayHave(caller: Caller, db: Db, { key, purpose, ownerId }: FileRow): Promise<boolean> {
  if (ownerId === caller.id) return true;
  if (purpose !== "upload" || !ownerId) return false;
  const handedIn = await db
    .select({ id: submissions.id })
    .from(submissions)
    .innerJoin(assignments, eq(assignments.id, submissions.assignmentId))
    .innerJoin(lessons, eq(lessons.id, assignments.lessonId))
    .where(
      and(
        eq(submissions.userId, ownerId),
        sql`${submissions.status} not in ('draft', 'withdrawn')`,
        sql`${submissions.files} @> ${JSON.stringify([{ key }])}::text::jsonb`,
        teaches(caller, lessons.courseId),
      ),
    )
    .limit(1);
  return handedIn.length > 0;
}
