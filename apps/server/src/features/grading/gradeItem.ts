import type { GradeRequest, GradeSaved } from "@companion/core/contracts/grading";
import { scoreFault } from "@companion/core/grading/scoreFault";
import { and, eq, exists, isNull, or, sql } from "drizzle-orm";
import { prepared, type Tx } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import { ApiError, invalidField } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { markGraded } from "../assignments/markGraded";
import { submissions } from "../assignments/tables";
import { recordAudit } from "../audit/recordAudit";
import { rescoreAttempt } from "../quizzes/rescoreAttempt";
import { nextToGrade } from "./queue";
import { showItem, type ItemToGrade } from "./showItem";
import { gradingItems } from "./tables";

type Intent = "grade" | "correct";

const isTheItem = eq(gradingItems.id, sql.placeholder("id"));

/** Rows are filtered before they are locked, so a submission is locked before its item, as when it is withdrawn. */
const lockItem = prepared((db) => {
  const { id, submissionId } = gradingItems;
  const itsSubmission = db.select({ id: submissions.id }).from(submissions).where(eq(submissions.id, submissionId));
  return db
    .select({ id })
    .from(gradingItems)
    .where(and(isTheItem, or(isNull(submissionId), exists(itsSubmission.for("update")))))
    .for("update")
    .prepare("lock_grading_item");
});

const updateGrade = prepared((db) =>
  db
    .update(gradingItems)
    .set(placeholders(gradingItems, ["score", "feedback", "gradedBy"]))
    .where(isTheItem)
    .prepare("store_grade"),
);

function refuseOutOfTurn({ score, maxScore, graderName }: ItemToGrade, intent: Intent): void {
  if (intent === "grade" && score !== null) {
    throw new ApiError(409, "already_graded", `${graderName} has already graded this: ${score} of ${maxScore}.`);
  }
  if (intent === "correct" && score === null) throw new ApiError(409, "not_graded", "This has no grade to correct.");
}

async function storeGrade(caller: Caller, item: ItemToGrade, grade: GradeRequest, now: Date, tx: Tx): Promise<void> {
  const { id, kind, userId, lessonId, attemptId, submissionId, score, feedback } = item;
  await updateGrade(tx).execute({ ...grade, id, gradedBy: caller.id });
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
    await lockItem(tx).execute({ id });
    const item = await showItem(caller, id, tx);
    const fault = scoreFault(grade.score, item.maxScore);
    if (fault) throw invalidField("score", fault);

    const isRepeat = item.gradedBy === caller.id && item.score === grade.score && item.feedback === grade.feedback;
    if (!isRepeat) {
      refuseOutOfTurn(item, intent);
      await storeGrade(caller, item, grade, platform.now(), tx);
    }
    return { item: { ...item, ...grade, graderName: caller.displayName }, nextId: await nextToGrade(caller, tx) };
  });
}
