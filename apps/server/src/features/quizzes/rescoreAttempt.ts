import type { Tx } from "../../platform/database/database";
import { lockSitting, scoreWithGrades, withScore } from "./sitting";
import { storeScore } from "./storeScore";
import { tellLearner } from "./tellLearner";

/** Follows a grade being given or corrected. The learner hears of it once nothing is left to grade. */
export async function rescoreAttempt(tx: Tx, userId: string, attemptId: string, now: Date): Promise<void> {
  const sitting = await lockSitting(tx, userId, attemptId);
  const scored = withScore(sitting, await scoreWithGrades(tx, sitting));
  await storeScore(tx, scored, now);
  if (scored.score.status !== "graded") return;
  await tellLearner(tx, scored, sitting.attempt.status === "graded" ? "Grade corrected" : "Graded");
}
