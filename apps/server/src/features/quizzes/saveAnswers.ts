import type { AnswersSaved, SaveAnswersRequest } from "@companion/core/contracts/quizzes";
import { mergeSave } from "@companion/core/quizzes/answerSheet";
import { GRACE_MS, isPastDeadline } from "@companion/core/quizzes/deadline";
import { sql } from "drizzle-orm";
import { preparedSql } from "../../platform/database/preparedSql";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { isAsRead } from "./attemptLocks";
import { noteLateAnswers } from "./closeAttempt";
import { openSitting } from "./openQuiz";
import type { Focus } from "./quizRecord";
import { refuseFaultyEntries } from "./sitting";
import { quizAttempts } from "./tables";

const updateSheet = preparedSql<Pick<Focus, "id" | "stamp" | "sheet">, unknown>(
  "update_answer_sheet",
  sql`update ${quizAttempts} set sheet = ${sql.placeholder("sheet")} where ${isAsRead} returning id`,
);

/** Starts over if another save or a submit gets in between its read and its write. */
export async function saveAnswers(
  caller: Caller,
  attemptId: string,
  save: SaveAnswersRequest,
  platform: Platform,
): Promise<AnswersSaved> {
  const now = platform.now();
  for (;;) {
    const sitting = await openSitting(caller, attemptId, now, platform);
    refuseFaultyEntries(sitting, save.answers, save.flagged);
    const { id, stamp, status, timedOut, deadlineAt } = sitting.attempt;
    const sheet = mergeSave(sitting.attempt.sheet, save);
    if (status !== "in_progress") {
      // Before then only a submit closes an attempt, and a save that its own submit overtook has lost nothing.
      if (timedOut && isPastDeadline(deadlineAt, now, GRACE_MS))
        await noteLateAnswers(platform.db, sitting, sheet.answers);
      throw new ApiError(409, "attempt_closed", "This attempt is over, so its answers can no longer change.");
    }
    const stored = await updateSheet(platform.db, { id, stamp, sheet });
    if (stored.length > 0) return { deadlineAt, serverTime: platform.now().toISOString() };
  }
}
