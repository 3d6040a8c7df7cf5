import type { Answer } from "@companion/core/contracts/quizzes";
import { finalSheet, wouldChange } from "@companion/core/quizzes/answerSheet";
import { isExpired, isPastDeadline } from "@companion/core/quizzes/deadline";
import { eq } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { gradingItems } from "../grading/tables";
import { amended, scoreOf, withScore, type ScoredSitting, type Sitting } from "./sitting";
import { storeScore } from "./storeScore";
import { quizAttempts } from "./tables";
import { tellLearner } from "./tellLearner";

/** An open attempt as it stands once handed in. Nothing is stored yet. */
export function handedIn(open: Sitting, lastAnswers: Answer[], now: Date): ScoredSitting {
  const { deadlineAt, sheet } = open.attempt;
  const timedOut = isPastDeadline(deadlineAt, now);
  const submittedAt = timedOut && deadlineAt ? deadlineAt : now.toISOString();
  const closed = amended(open, { sheet: finalSheet(sheet, lastAnswers), submittedAt, timedOut });
  return withScore(closed, scoreOf(closed));
}

/** Scores an open attempt that this transaction has locked, and sends its written answers for grading. */
export async function closeAttempt(tx: Tx, open: Sitting, lastAnswers: Answer[], now: Date): Promise<ScoredSitting> {
  const scored = handedIn(open, lastAnswers, now);
  const { id: attemptId, userId, submittedAt, startedAt } = scored.attempt;
  const { tenantId, lessonId } = open.record.quiz;
  const origin = { tenantId, lessonId, userId, attemptId, submittedAt: submittedAt ?? startedAt };
  const essays = scored.score.marks
    .filter((mark) => mark.outcome === "awaiting_grading")
    .map(({ question }) => ({ ...origin, questionId: question.id, maxScore: question.points }));
  if (essays.length > 0) await tx.insert(gradingItems).values(essays);
  await storeScore(tx, scored, now);
  return scored;
}

/** Whoever first meets an expired attempt scores it, so no answer depends on how soon the sweep comes by. */
export async function closeIfExpired(tx: Tx, sitting: Sitting, now: Date): Promise<Sitting> {
  if (!isExpired(sitting.attempt, now)) return sitting;
  const scored = await closeAttempt(tx, sitting, [], now);
  await tellLearner(tx, scored, "Time ran out");
  return scored;
}

/** Remembers that answers came after the clock or another phone had closed the attempt, so that its result can say so. */
export async function noteLateAnswers(tx: Tx, closed: Sitting, answers: Answer[]): Promise<Sitting> {
  const { id, sheet } = closed.attempt;
  if (!wouldChange(sheet, answers)) return closed;
  await tx.update(quizAttempts).set({ lateAnswers: true }).where(eq(quizAttempts.id, id));
  return amended(closed, { lateAnswers: true });
}
