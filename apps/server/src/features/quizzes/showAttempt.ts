import type { Attempt } from "@companion/core/contracts/quizzes";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openView, resultView } from "./attemptViews";
import { openSitting } from "./openSitting";
import { scoreWithGrades } from "./sitting";

export function showAttempt(caller: Caller, attemptId: string, platform: Platform): Promise<Attempt> {
  return platform.transaction(async (tx) => {
    const sitting = await openSitting(caller, attemptId, platform.now(), tx);
    if (sitting.attempt.status === "in_progress") return openView(sitting, platform.now());
    return resultView(tx, { ...sitting, score: await scoreWithGrades(tx, sitting) });
  });
}
