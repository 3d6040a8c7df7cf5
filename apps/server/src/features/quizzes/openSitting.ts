import { isExpired } from "@companion/core/quizzes/deadline";
import type { Tx } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { closeIfExpired } from "./closeAttempt";
import { requireOpenStudy } from "./openQuiz";
import { readOwnRecord } from "./readRecord";
import { lockSitting, sittingOf, type Sitting } from "./sitting";

/** Whether answers that come at `now` count. */
export function isRunning({ attempt }: Sitting, now: Date): boolean {
  return attempt.status === "in_progress" && !isExpired(attempt, now);
}

/** A result stays its learner's to read even if the lesson is locked later. */
function checked(sitting: Sitting, now: Date): Sitting {
  if (isRunning(sitting, now)) requireOpenStudy(sitting.record);
  return sitting;
}

/** The caller's own attempt, in one statement and with no lock. It may be open although its time has run out. */
export async function readSitting(caller: Caller, attemptId: string, now: Date, platform: Platform): Promise<Sitting> {
  return checked(await sittingOf(platform.db, await readOwnRecord(caller, { attemptId }, platform)), now);
}

/** The same attempt once it is this transaction's turn, and scored if its time had run out by `now`. */
export async function holdSitting(tx: Tx, { attempt }: Sitting, now: Date): Promise<Sitting> {
  return checked(await closeIfExpired(tx, await lockSitting(tx, attempt.userId, attempt.id), now), now);
}

/** The caller's own attempt, up to date. */
export async function openSitting(caller: Caller, attemptId: string, platform: Platform): Promise<Sitting> {
  const now = platform.now();
  const sitting = await readSitting(caller, attemptId, now, platform);
  return isExpired(sitting.attempt, now) ? platform.transaction((tx) => holdSitting(tx, sitting, now)) : sitting;
}
