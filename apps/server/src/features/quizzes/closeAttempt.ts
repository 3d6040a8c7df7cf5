import type { Answer } from "@companion/core/contracts/quizzes";
import { finalSheet, wouldChange } from "@companion/core/quizzes/answerSheet";
import { isExpired, isPastDeadline } from "@companion/core/quizzes/deadline";
import { eq } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { gradingItems } from "../grading/tables";
import { amended, scoreOf, type ScoredSitting, type Sitting } from "./sitting";
import { storeScore } from "./storeScore";
import { quizAttempts } from "./tables";
import { tellLearner } from "./tellLearner";

/** Scores an open attempt, and sends its written answers for grading. */
export async function closeAttempt(tx: Tx, open: Sitting, lastAnswers: Answer[], now: Date): Promise<ScoredSitting> {
  const { id: attemptId, userId, deadlineAt, sheet } = open.attempt;
  const { tenantId, lessonId } = open.record.quiz;
  const timedOut = isPastDeadline(deadlineAt, now);
  const submittedAt = timedOut && deadlineAt ? deadlineAt : now.toISOString();
  const closed = amended(open, { sheet: finalSheet(sheet, lastAnswers), submittedAt, timedOut });
  const score = scoreOf(closed);

  const essays = score.marks
    .filter((mark) => mark.outcome === "awaiting_grading")
    .map(({ question }) => ({ questionId: question.id, maxScore: question.points }));
  if (essays.length > 0) {
    await tx
      .insert(gradingItems)
      .values(essays.map((essay) => ({ ...essay, tenantId, lessonId, userId, attemptId, submittedAt })));
  }
  return storeScore(tx, closed, score, now);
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
