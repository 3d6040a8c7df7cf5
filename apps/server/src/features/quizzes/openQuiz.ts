import { isExpired } from "@companion/core/quizzes/deadline";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { enrolledLessonIn, requireOpen } from "../access/lessonAccess";
import type { Study } from "../access/readStudy";
import { closeIfExpired } from "./closeAttempt";
import type { QuizRecord } from "./quizRecord";
import { readOwnRecord, type RecordKey } from "./readRecord";
import { lockSitting, sittingOf, type Sitting } from "./sitting";

/** The caller's record, after scoring the attempt in focus if its time has run out. */
async function settledRecord(caller: Caller, key: RecordKey, now: Date, platform: Platform): Promise<QuizRecord> {
  const record = await readOwnRecord(caller, key, platform);
  const { focus } = record;
  if (!focus || !isExpired(focus, now)) return record;
  await platform.transaction(async (tx) => closeIfExpired(tx, await lockSitting(tx, caller.id, focus.id), now));
  return readOwnRecord(caller, key, platform);
}

/** The study that a quiz is part of. Throws 404, or 403 `locked`, unless the quiz is open to its learner. */
export function openStudyIn({ study, quiz }: QuizRecord): Study {
  return requireOpen(enrolledLessonIn(study, quiz.lessonId)).study;
}

/** The caller's record at a quiz that is open to them. */
export async function openQuiz(caller: Caller, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await settledRecord(caller, { quizId }, platform.now(), platform);
  openStudyIn(record);
  return record;
}

/** The caller's own attempt, as of `now`. A result stays theirs to read even if the lesson is locked later. */
export async function openSitting(caller: Caller, attemptId: string, now: Date, platform: Platform): Promise<Sitting> {
  const record = await settledRecord(caller, { attemptId }, now, platform);
  if (record.focus?.status === "in_progress") openStudyIn(record);
  return sittingOf(platform.db, record);
}
