import type { Answer, AttemptResult } from "@companion/core/contracts/quizzes";
import { sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { freeEnrollment, lessonStatement } from "../progress/lessonStatement";
import { planOutcome } from "../progress/recordOutcome";
import { commitWrite } from "../progress/storeWrite";
import { untouchedAttempt } from "./attemptLocks";
import { resultView } from "./attemptViews";
import { closeAttempt, handedIn, noteLateAnswers } from "./closeAttempt";
import { requireOpenStudy } from "./openQuiz";
import { holdSitting, isRunning, readSitting } from "./openSitting";
import type { Focus } from "./quizRecord";
import { refuseFaultyEntries, scoreWithGrades, type ScoredSitting, type Sitting } from "./sitting";
import { outcomeIn, setScore } from "./storeScore";

const scoringAttempt = lessonStatement<Focus>("submit_attempt", {
  provided: sql`exists ${untouchedAttempt} and exists ${freeEnrollment}`,
  change: sql`${setScore} and exists (select from enrollment)`,
});

/** Most submits take this one statement. Null, with nothing stored, if there is an essay or another writer. */
async function submitAtOnce(
  read: Sitting,
  answers: Answer[],
  now: Date,
  platform: Platform,
): Promise<ScoredSitting | null> {
  if (!isRunning(read, now)) return null;
  const scored = handedIn(read, answers, now);
  const { record, attempt } = scored;
  if (attempt.status === "awaiting_grading") return null;
  const write = planOutcome(requireOpenStudy(record), outcomeIn(record, attempt.userId, now));
  return (await commitWrite(write, platform, scoringAttempt(attempt))) ? scored : null;
}

async function submitInTurn(tx: Tx, read: Sitting, answers: Answer[], now: Date): Promise<ScoredSitting> {
  const sitting = await holdSitting(tx, read, now);
  if (sitting.attempt.status === "in_progress") return closeAttempt(tx, sitting, answers, now);
  return { ...(await noteLateAnswers(tx, sitting, answers)), score: await scoreWithGrades(tx, sitting) };
}

/** Submitting again gives the same result. If it brings other answers, the result says that they came too late. */
export async function submitAttempt(
  caller: Caller,
  attemptId: string,
  answers: Answer[],
  platform: Platform,
): Promise<AttemptResult> {
  const now = platform.now();
  const read = await readSitting(caller, attemptId, now, platform);
  refuseFaultyEntries(read, answers);
  const scored =
    (await submitAtOnce(read, answers, now, platform)) ??
    (await platform.transaction((tx) => submitInTurn(tx, read, answers, now)));
  return resultView(platform.db, scored);
}
