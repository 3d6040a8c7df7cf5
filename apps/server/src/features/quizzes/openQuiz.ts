import { isExpired } from "@companion/core/quizzes/deadline";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { enrolledLessonIn, requireOpen } from "../access/lessonAccess";
import type { Study } from "../access/readStudy";
import { closeIfExpired } from "./closeAttempt";
import type { QuizRecord } from "./quizRecord";
import { readOwnRecord } from "./readRecord";
import { lockSitting } from "./sitting";

/** The study that a quiz is part of. Throws 404, or 403 `locked`, unless the quiz is open to its learner. */
export function requireOpenStudy({ study, quiz }: QuizRecord): Study {
  return requireOpen(enrolledLessonIn(study, quiz.lessonId)).study;
}

/** The caller's record, after scoring an attempt of theirs whose time has run out. */
async function settledRecord(caller: Caller, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await readOwnRecord(caller, { quizId }, platform);
  const now = platform.now();
  const open = record.focus;
  if (!open || !isExpired(open, now)) return record;
  await platform.transaction(async (tx) => closeIfExpired(tx, await lockSitting(tx, caller.id, open.id), now));
  return readOwnRecord(caller, { quizId }, platform);
}

/** The caller's record at a quiz that is open to them. */
export async function openQuiz(caller: Caller, quizId: string, platform: Platform): Promise<QuizRecord> {
  const record = await settledRecord(caller, quizId, platform);
  requireOpenStudy(record);
  return record;
}
