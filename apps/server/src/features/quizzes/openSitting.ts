import type { Tx } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import { openLesson } from "../access/lessonAccess";
import { closeIfExpired } from "./closeAttempt";
import { lockSitting, type Sitting } from "./sitting";

/** The caller's own attempt, locked and up to date. A result stays theirs to read even if the lesson is locked later. */
export async function openSitting(caller: Caller, attemptId: string, now: Date, tx: Tx): Promise<Sitting> {
  const sitting = await closeIfExpired(tx, await lockSitting(tx, caller.id, attemptId), now);
  if (sitting.attempt.status !== "in_progress") return sitting;
  const { study } = await openLesson(tx, caller, sitting.record.quiz.lessonId);
  return { ...sitting, record: { ...sitting.record, study } };
}
