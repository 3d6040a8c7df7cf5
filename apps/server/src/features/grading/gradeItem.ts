import type { GradeRequest, GradeSaved } from "@companion/core/contracts/grading";
import { scoreFault } from "@companion/core/grading/scoreFault";
import { eq } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { ApiError, invalidField } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { markGraded } from "../assignments/markGraded";
import { submissions } from "../assignments/tables";
import { recordAudit } from "../audit/recordAudit";
import { rescoreAttempt } from "../quizzes/rescoreAttempt";
import { listRows } from "./queue";
import { showItem, type ItemToGrade } from "./showItem";
import { gradingItems } from "./tables";

type Intent = "grade" | "correct";

/** A submission is locked before its item, as it is when the learner withdraws it. */
async function lockItem(caller: Caller, id: string, tx: Tx): Promise<ItemToGrade> {
  const item = tx.select({ id: gradingItems.submissionId }).from(gradingItems).where(eq(gradingItems.id, id));
  await tx.select({ id: submissions.id }).from(submissions).where(eq(submissions.id, item)).for("update");
  await item.for("update");
  return showItem(caller, id, tx);
}

function refuseOutOfTurn({ score, maxScore, graderName }: ItemToGrade, intent: Intent): void {
  if (intent === "grade" && score !== null) {
    throw new ApiError(409, "already_graded", `${graderName} has already graded this: ${score} of ${maxScore}.`);
  }
  if (intent === "correct" && score === null) throw new ApiError(409, "not_graded", "This has no grade to correct.");
}

async function storeGrade(caller: Caller, item: ItemToGrade, grade: GradeRequest, now: Date, tx: Tx): Promise<void> {
  const { id, kind, userId, lessonId, attemptId, submissionId, score, feedback } = item;
  await tx
    .update(gradingItems)
    .set({ ...grade, gradedBy: caller.id })
    .where(eq(gradingItems.id, id));
  await recordAudit(tx, {
    tenantId: caller.tenantId,
    actorId: caller.id,
    action: `${kind}.${score === null ? "grade" : "correct"}`,
    details: { userId, lessonId, attemptId, submissionId, before: { score, feedback }, after: grade },
  });
  if (attemptId) await rescoreAttempt(tx, userId, attemptId, now);
  if (submissionId) await markGraded(tx, { ...item, submissionId, score: grade.score }, now);
}

/** Sending the same grade again, as after a lost reply, changes nothing. */
export function gradeItem(
  caller: Caller,
  id: string,
  intent: Intent,
  grade: GradeRequest,
  platform: Platform,
): Promise<GradeSaved> {
  return platform.transaction(async (tx) => {
    const item = await lockItem(caller, id, tx);
    const fault = scoreFault(grade.score, item.maxScore);
    if (fault) throw invalidField("score", fault);

    const isRepeat = item.gradedBy === caller.id && item.score === grade.score && item.feedback === grade.feedback;
    if (!isRepeat) {
      refuseOutOfTurn(item, intent);
      await storeGrade(caller, item, grade, platform.now(), tx);
    }
    const [next] = await listRows(tx, caller, { status: "waiting" }, 1);
    return { item: { ...item, ...grade, graderName: caller.displayName }, nextId: next?.id ?? null };
  });
}
