import type { Attempt, AttemptResult } from "@companion/core/contracts/quizzes";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openView, resultView } from "./attemptViews";
import { openSitting } from "./openQuiz";
import { lockSitting, scoreOf, scoreWithGrades, type Sitting } from "./sitting";

export function showResult(closed: Sitting, platform: Platform): Promise<AttemptResult> {
  const score = scoreOf(closed);
  if (score.status === "graded") return resultView(platform.db, { ...closed, score });
  // Read again under the graders' lock, so that the grades and the standing are of one moment.
  return platform.transaction(async (tx) => {
    const sitting = await lockSitting(tx, closed.attempt.userId, closed.attempt.id);
    return resultView(tx, { ...sitting, score: await scoreWithGrades(tx, sitting) });
  });
}

export async function showAttempt(caller: Caller, attemptId: string, platform: Platform): Promise<Attempt> {
  const sitting = await openSitting(caller, attemptId, platform.now(), platform);
  return sitting.attempt.status === "in_progress" ? openView(sitting, platform.now()) : showResult(sitting, platform);
}
