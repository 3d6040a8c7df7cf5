import type { Answer, AttemptResult } from "@companion/core/contracts/quizzes";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { resultView } from "./attemptViews";
import { closeAttempt, noteLateAnswers } from "./closeAttempt";
import { openSitting } from "./openSitting";
import { refuseFaultyEntries, scoreWithGrades } from "./sitting";

/** Submitting again gives the same result. If it brings other answers, the result says that they came too late. */
export async function submitAttempt(
  caller: Caller,
  attemptId: string,
  answers: Answer[],
  platform: Platform,
): Promise<AttemptResult> {
  const now = platform.now();
  const scored = await platform.transaction(async (tx) => {
    const sitting = await openSitting(caller, attemptId, now, tx);
    refuseFaultyEntries(sitting, answers);
    if (sitting.attempt.status === "in_progress") return closeAttempt(tx, sitting, answers, now);
    return { ...(await noteLateAnswers(tx, sitting, answers)), score: await scoreWithGrades(tx, sitting) };
  });
  return resultView(platform.db, scored);
}
