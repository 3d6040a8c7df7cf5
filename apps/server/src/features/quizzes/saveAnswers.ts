import type { AnswersSaved, SaveAnswersRequest } from "@companion/core/contracts/quizzes";
import { mergeSave } from "@companion/core/quizzes/answerSheet";
import { GRACE_MS, isPastDeadline } from "@companion/core/quizzes/deadline";
import { eq, sql } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { noteLateAnswers } from "./closeAttempt";
import { openSitting } from "./openSitting";
import { refuseFaultyEntries } from "./sitting";
import { quizAttempts } from "./tables";

const updateSheet = prepared((db) =>
  db
    .update(quizAttempts)
    .set(placeholders(quizAttempts, ["sheet"]))
    .where(eq(quizAttempts.id, sql.placeholder("id")))
    .prepare("update_answer_sheet"),
);

export async function saveAnswers(
  caller: Caller,
  attemptId: string,
  save: SaveAnswersRequest,
  platform: Platform,
): Promise<AnswersSaved> {
  const now = platform.now();
  const attempt = await platform.transaction(async (tx) => {
    const sitting = await openSitting(caller, attemptId, now, tx);
    refuseFaultyEntries(sitting, save.answers, save.flagged);
    const { id, status, timedOut, deadlineAt } = sitting.attempt;
    const sheet = mergeSave(sitting.attempt.sheet, save);
    if (status === "in_progress") {
      await updateSheet(tx).execute({ id, sheet });
    } else if (timedOut && isPastDeadline(deadlineAt, now, GRACE_MS)) {
      // Before then only a submit closes an attempt, and a save that its own submit overtook has lost nothing.
      await noteLateAnswers(tx, sitting, sheet.answers);
    }
    return sitting.attempt;
  });
  // Refused only now, so that the score of an attempt that has just expired is kept.
  if (attempt.status !== "in_progress") {
    throw new ApiError(409, "attempt_closed", "This attempt is over, so its answers can no longer change.");
  }
  return { deadlineAt: attempt.deadlineAt, serverTime: platform.now().toISOString() };
}
