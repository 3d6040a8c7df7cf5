import type { Score } from "@companion/core/quizzes/scoring";
import { holdUpOf } from "@companion/core/quizzes/standing";
import { eq, sql } from "drizzle-orm";
import { placeholders } from "../../platform/database/placeholders";
import { prepared, type Tx } from "../../platform/database/database";
import { recordOutcome } from "../progress/recordOutcome";
import { standingIn, type QuizRecord } from "./quizRecord";
import { amended, type ScoredSitting, type Sitting } from "./sitting";
import { quizAttempts } from "./tables";

const updateAttempt = prepared((db) =>
  db
    .update(quizAttempts)
    .set(
      placeholders(quizAttempts, ["sheet", "submittedAt", "timedOut", "status", "score", "total", "percent", "passed"]),
    )
    .where(eq(quizAttempts.id, sql.placeholder("id")))
    .prepare("store_attempt_score"),
);

/** Passes the learner's standing on to their course. A pass completes the lesson as of its submission. */
export async function reportStanding(tx: Tx, userId: string, record: QuizRecord, now: Date): Promise<void> {
  const standing = standingIn(record);
  const outcome = {
    userId,
    lessonId: record.quiz.lessonId,
    now,
    bestPercent: standing.bestPercent,
    standing: holdUpOf(standing, record.attempts),
    completedAt: record.attempts.find((attempt) => attempt.passed)?.submittedAt,
  };
  await recordOutcome(tx, outcome, record.study);
}

/** The one place where an attempt gets its score, whether by submit, expiry, grading or regrade. */
export async function storeScore(tx: Tx, unscored: Sitting, score: Score, now: Date): Promise<ScoredSitting> {
  const { status, percent, passed, soFar, total } = score;
  const sitting = amended(unscored, { status, percent, passed, score: soFar.valueOf(), total: total.valueOf() });
  // Sent together, which saves a round trip.
  await Promise.all([
    updateAttempt(tx).execute(sitting.attempt),
    reportStanding(tx, sitting.attempt.userId, sitting.record, now),
  ]);
  return { ...sitting, score };
}
