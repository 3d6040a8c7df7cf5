import { holdUpOf } from "@companion/core/quizzes/standing";
import { sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { planOutcome, type LessonOutcome } from "../progress/recordOutcome";
import { storeWrite } from "../progress/storeWrite";
import { standingIn, type Focus, type QuizRecord } from "./quizRecord";
import { readRecord } from "./readRecord";
import type { ScoredSitting } from "./sitting";
import { quizAttempts } from "./tables";

const param = sql.placeholder;

/** The one statement that gives an attempt its score, whether by submit, expiry, grading or regrade. */
export const setScore = sql`
  update ${quizAttempts}
  set sheet = ${param("sheet")}, submitted_at = ${param("submittedAt")}, timed_out = ${param("timedOut")},
    status = ${param("status")}, score = ${param("score")}, total = ${param("total")}, percent = ${param("percent")},
    passed = ${param("passed")}
  where id = ${idParam("id")}`;

const updateAttempt = preparedSql<Focus, never>("store_attempt_score", setScore);

/** The learner's standing, as their course sees it. A pass completes the lesson as of its submission. */
export function outcomeIn(record: QuizRecord, userId: string, now: Date): LessonOutcome {
  const standing = standingIn(record);
  return {
    userId,
    lessonId: record.quiz.lessonId,
    now,
    bestPercent: standing.bestPercent,
    standing: holdUpOf(standing, record.attempts),
    completedAt: record.attempts.find((attempt) => attempt.passed)?.submittedAt,
  };
}

/** If it must start over it reads the whole record again, as a republish may have changed the limit on attempts. */
export async function reportStanding(tx: Tx, userId: string, record: QuizRecord, now: Date): Promise<void> {
  if (!record.study || (await storeWrite(tx, planOutcome(record.study, outcomeIn(record, userId, now))))) return;
  await reportStanding(tx, userId, await readRecord(tx, userId, { quizId: record.quiz.id }), now);
}

/** For a sitting that this transaction has locked. */
export async function storeScore(tx: Tx, { attempt, record }: ScoredSitting, now: Date): Promise<void> {
  // Sent together, which saves a round trip.
  await Promise.all([updateAttempt(tx, attempt), reportStanding(tx, attempt.userId, record, now)]);
}
