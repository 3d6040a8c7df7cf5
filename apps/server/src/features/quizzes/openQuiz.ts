import { isExpired } from "@companion/core/quizzes/deadline";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openLesson } from "../access/lessonAccess";
import { closeIfExpired } from "./closeAttempt";
import { readRecord, type QuizRecord } from "./quizRecord";
import { lockSitting } from "./sitting";

/** The learner's record, after scoring an attempt of theirs whose time has run out. */
async function readSettledRecord(userId: string, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await readRecord(platform.db, userId, quizId);
  const now = platform.now();
  const open = record.focus;
  if (!open || !isExpired(open, now)) return record;
  await platform.transaction(async (tx) => closeIfExpired(tx, await lockSitting(tx, userId, open.id), now));
  return readRecord(platform.db, userId, quizId);
}

/** The caller's record at a quiz that is open to them. Throws 404, or 403 `locked`. */
export async function openQuiz(caller: Caller, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await readSettledRecord(caller.id, quizId, platform);
  const { study } = await openLesson(platform.db, caller, record.quiz.lessonId);
  return { ...record, study };
}
