import type { List } from "@companion/core/contracts/common";
import type { ScormVersion } from "@companion/core/contracts/files";
import type { Cmi, ScormAttempt } from "@companion/core/contracts/scorm";
import { outcomeOf } from "@companion/core/scorm/outcome";
import { and, eq, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import { openLesson, type EnrolledLesson } from "../access/lessonAccess";
import { scormAttempts } from "./tables";

export type AttemptRow = typeof scormAttempts.$inferSelect;

export const ofLearnerAndLesson = and(
  eq(scormAttempts.userId, sql.placeholder("userId")),
  eq(scormAttempts.lessonId, sql.placeholder("lessonId")),
);

const attemptsInLesson = prepared((db) =>
  db.select().from(scormAttempts).where(ofLearnerAndLesson).prepare("scorm_attempts_in_lesson"),
);

export async function openScormLesson(
  caller: Caller,
  lessonId: string,
  db: Db,
): Promise<EnrolledLesson & { version: ScormVersion }> {
  const lesson = await openLesson(db, caller, lessonId);
  const { type } = lesson;
  if (type !== "scorm12" && type !== "scorm2004") throw notFound("SCORM lesson");
  return { ...lesson, version: type === "scorm12" ? "1.2" : "2004" };
}

export function attemptView(version: ScormVersion, { seen, deviceId, ...row }: AttemptRow): ScormAttempt {
  const cmi = JSON.parse(row.cmi) as Cmi;
  return { ...row, version, cmi, ...outcomeOf(version, cmi) };
}

/** What each part that the caller has begun resumes from. */
export async function listAttempts(caller: Caller, lessonId: string, db: Db): Promise<List<ScormAttempt>> {
  const { version, parts } = await openScormLesson(caller, lessonId, db);
  const rows = await attemptsInLesson(db).execute({ userId: caller.id, lessonId });
  const liveIds = new Set(parts.map(({ id }) => id));
  return { items: rows.filter(({ partId }) => liveIds.has(partId)).map((row) => attemptView(version, row)) };
}
