import type { Attempt } from "@companion/core/contracts/quizzes";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openView, resultView } from "./attemptViews";
import { holdSitting, openSitting } from "./openSitting";
import { scoreOf, scoreWithGrades } from "./sitting";

export async function showAttempt(caller: Caller, attemptId: string, platform: Platform): Promise<Attempt> {
  const sitting = await openSitting(caller, attemptId, platform);
  if (sitting.attempt.status === "in_progress") return openView(sitting, platform.now());
  const score = scoreOf(sitting);
  if (score.status === "graded") return resultView(platform.db, { ...sitting, score });
  // Read again under the graders' lock, so that the grades and the standing are of one moment.
  return platform.transaction(async (tx) => {
    const held = await holdSitting(tx, sitting, platform.now());
    return resultView(tx, { ...held, score: await scoreWithGrades(tx, held) });
  });
}
