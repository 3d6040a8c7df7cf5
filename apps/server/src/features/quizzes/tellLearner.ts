import type { Tx } from "../../platform/database/database";
import { notify } from "../notifications/notify";
import type { ScoredSitting } from "./sitting";

/** For a result that came about while the learner was not looking. */
export async function tellLearner(tx: Tx, { attempt, record, score }: ScoredSitting, news: string): Promise<void> {
  const verdict = `You scored ${score.percent}% and ${score.passed ? "passed" : "did not pass"}.`;
  await notify(tx, [attempt.userId], {
    kind: "quiz_result",
    title: `${news}: ${record.quiz.title}`,
    body: score.passed === null ? "Your written answers are awaiting grading." : verdict,
    deepLink: `/attempts/${attempt.id}`,
  });
}
