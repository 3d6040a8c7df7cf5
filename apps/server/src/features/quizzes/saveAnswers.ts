import assert from "node:assert";
import type { AnswersSaved, SaveAnswersRequest } from "@companion/core/contracts/quizzes";
import { mergeSave } from "@companion/core/quizzes/answerSheet";
import { GRACE_MS, isPastDeadline } from "@companion/core/quizzes/deadline";
import { sql } from "drizzle-orm";
import type { Db, Tx } from "../../platform/database/database";
import { preparedSql } from "../../platform/database/preparedSql";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { untouchedAttempt } from "./attemptLocks";
import { noteLateAnswers } from "./closeAttempt";
import { holdSitting, isRunning, readSitting } from "./openSitting";
import type { Focus } from "./quizRecord";
import { refuseFaultyEntries, type Sitting } from "./sitting";
import { quizAttempts } from "./tables";

const updateSheet = preparedSql<Pick<Focus, "id" | "stamp" | "sheet">, unknown>(
  "update_answer_sheet",
  sql`update ${quizAttempts} set sheet = ${sql.placeholder("sheet")} where id = ${untouchedAttempt} returning id`,
);

/** False, with nothing stored, if another writer has the attempt or has changed it since it was read. */
async function storeSave(db: Db, { attempt }: Sitting, save: SaveAnswersRequest): Promise<boolean> {
  const { id, stamp, sheet } = attempt;
  return (await updateSheet(db, { id, stamp, sheet: mergeSave(sheet, save) })).length > 0;
}

async function saveInTurn(tx: Tx, read: Sitting, save: SaveAnswersRequest, now: Date): Promise<Sitting> {
  const sitting = await holdSitting(tx, read, now);
  const { status, timedOut, deadlineAt, sheet } = sitting.attempt;
  if (status === "in_progress") {
    assert(await storeSave(tx, sitting, save), "Nobody else can touch an attempt that is held.");
  } else if (timedOut && isPastDeadline(deadlineAt, now, GRACE_MS)) {
    // Before then only a submit closes an attempt, and a save that its own submit overtook has lost nothing.
    await noteLateAnswers(tx, sitting, mergeSave(sheet, save).answers);
  }
  return sitting;
}

export async function saveAnswers(
  caller: Caller,
  attemptId: string,
  save: SaveAnswersRequest,
  platform: Platform,
): Promise<AnswersSaved> {
  const now = platform.now();
  const read = await readSitting(caller, attemptId, now, platform);
  refuseFaultyEntries(read, save.answers, save.flagged);
  const savedAtOnce = isRunning(read, now) && (await storeSave(platform.db, read, save));
  const { attempt } = savedAtOnce ? read : await platform.transaction((tx) => saveInTurn(tx, read, save, now));
  // Refused only now, so that the score of an attempt that has just expired is kept.
  if (attempt.status !== "in_progress") {
    throw new ApiError(409, "attempt_closed", "This attempt is over, so its answers can no longer change.");
  }
  return { deadlineAt: attempt.deadlineAt, serverTime: platform.now().toISOString() };
}
