import { exact, percentOf } from "@companion/core/quizzes/exact";
import { eq, sql } from "drizzle-orm";
import { onlyRow, prepared, type Tx } from "../../platform/database/database";
import { notify } from "../notifications/notify";
import { recordOutcome } from "../progress/recordOutcome";
import { submissions } from "./tables";

interface GradedWork {
  submissionId: string;
  userId: string;
  lessonId: string;
  lessonTitle: string;
  submittedAt: string;
  score: number;
  maxScore: number;
}

const setGraded = prepared((db) =>
  db
    .update(submissions)
    .set({ status: "graded" })
    .where(eq(submissions.id, sql.placeholder("submissionId")))
    .returning({ assignmentId: submissions.assignmentId })
    .prepare("mark_submission_graded"),
);

/** Any grade completes the lesson, as of the day that the work was handed in. */
export async function markGraded(tx: Tx, work: GradedWork, now: Date): Promise<void> {
  const { submissionId, userId, lessonId, submittedAt, score, maxScore } = work;
  const { assignmentId } = onlyRow(await setGraded(tx).execute({ submissionId }));
  const bestPercent = percentOf(exact(score), exact(maxScore));
  await recordOutcome(tx, { userId, lessonId, now, completedAt: submittedAt, bestPercent, standing: null });
  await notify(tx, [userId], {
    kind: "quiz_result",
    title: `Graded: ${work.lessonTitle}`,
    body: `You scored ${score} of ${maxScore}.`,
    deepLink: `/assignments/${assignmentId}`,
  });
}
