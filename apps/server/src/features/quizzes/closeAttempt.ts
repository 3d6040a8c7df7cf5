import type { Answer } from "@companion/core/contracts/quizzes";
import { finalSheet, wouldChange } from "@companion/core/quizzes/answerSheet";
import { isExpired, isPastDeadline } from "@companion/core/quizzes/deadline";
import { eq } from "drizzle-orm";
import type { Db, Tx } from "../../platform/database/database";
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

/** Queues the written answers of an attempt that has just been handed in, and awaits grading. */
export async function sendForGrading(tx: Tx, { attempt, record, score }: ScoredSitting): Promise<void> {
  const { id: attemptId, userId, submittedAt, startedAt } = attempt;
  const { tenantId, lessonId } = record.quiz;
  const origin = { tenantId, lessonId, userId, attemptId, submittedAt: submittedAt ?? startedAt };
  const essays = score.marks.filter((mark) => mark.outcome === "awaiting_grading").map((mark) => mark.question);
  await tx
    .insert(gradingItems)
    .values(essays.map(({ id, points }) => ({ ...origin, questionId: id, maxScore: points })));
}

/** Whoever first meets an expired attempt scores it, so no answer depends on how soon the sweep comes by. */
export async function closeIfExpired(tx: Tx, sitting: Sitting, now: Date): Promise<Sitting> {
  if (!isExpired(sitting.attempt, now)) return sitting;
  const scored = handedIn(sitting, [], now);
  if (scored.score.status === "awaiting_grading") await sendForGrading(tx, scored);
  await storeScore(tx, scored, now);
  await tellLearner(tx, scored, "Time ran out");
  return scored;
}

/** Remembers that answers came after the clock or another phone had closed the attempt, so that its result can say so. */
export async function noteLateAnswers(db: Db, closed: Sitting, answers: Answer[]): Promise<Sitting> {
  const { id, sheet } = closed.attempt;
  if (!wouldChange(sheet, answers)) return closed;
  await db.update(quizAttempts).set({ lateAnswers: true }).where(eq(quizAttempts.id, id));
  return amended(closed, { lateAnswers: true });
}
