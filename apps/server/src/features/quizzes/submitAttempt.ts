import type { Answer, AttemptResult } from "@companion/core/contracts/quizzes";
import { sql } from "drizzle-orm";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { lessonStatement } from "../progress/lessonStatement";
import { planOutcome } from "../progress/recordOutcome";
import { commitWrite, storeWrite } from "../progress/storeWrite";
import { lockedAsRead } from "./attemptLocks";
import { resultView } from "./attemptViews";
import { handedIn, noteLateAnswers, sendForGrading } from "./closeAttempt";
import { openSitting, openStudyIn } from "./openQuiz";
import type { Focus } from "./quizRecord";
import { showResult } from "./showAttempt";
import { refuseFaultyEntries, type ScoredSitting } from "./sitting";
import { outcomeIn, setScore } from "./storeScore";

const scoringAttempt = lessonStatement<Focus>("submit_attempt", {
  provided: lockedAsRead,
  change: sql`${setScore} and exists (select from enrollment)`,
});

/** False, with nothing stored, if the attempt or the learner's progress has changed since they were read. */
function storeSubmission(scored: ScoredSitting, now: Date, platform: Platform): Promise<boolean> {
  const { record, attempt } = scored;
  const write = planOutcome(openStudyIn(record), outcomeIn(record, attempt.userId, now));
  if (attempt.status === "graded") return commitWrite(write, platform, scoringAttempt(attempt));
  return platform.transaction(async (tx) => {
    const stored = await storeWrite(tx, write, scoringAttempt(attempt));
    if (stored) await sendForGrading(tx, scored);
    return stored;
  });
}

/** Submitting again gives the same result. If it brings other answers, the result says that they came too late. */
export async function submitAttempt(
  caller: Caller,
  attemptId: string,
  answers: Answer[],
  platform: Platform,
): Promise<AttemptResult> {
  // Taken once, so that answers which came in time still count after waiting for another writer.
  const now = platform.now();
  for (;;) {
    const sitting = await openSitting(caller, attemptId, now, platform);
    refuseFaultyEntries(sitting, answers);
    if (sitting.attempt.status !== "in_progress") {
      return showResult(await noteLateAnswers(platform.db, sitting, answers), platform);
    }
    const scored = handedIn(sitting, answers, now);
    if (await storeSubmission(scored, now, platform)) return resultView(platform.db, scored);
  }
}
