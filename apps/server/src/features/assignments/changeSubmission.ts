import { isHandedIn } from "@companion/core/assignments/submissionRules";
import type { Assignment } from "@companion/core/contracts/assignments";
import { eq, sql } from "drizzle-orm";
import { onlyRow, prepared, type Tx } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { openLesson } from "../access/lessonAccess";
import { recordOutcome } from "../progress/recordOutcome";
import { asShown, readAssignment, type StoredAssignment } from "./showAssignment";
import { submissions } from "./tables";

type SubmissionRow = typeof submissions.$inferSelect;

/** What becomes of the submission, or null to leave it. A refusal is thrown, and then nothing changes. */
type Change = (
  tx: Tx,
  assignment: StoredAssignment["assignment"],
  before: SubmissionRow,
  now: Date,
) => Promise<Partial<SubmissionRow> | null>;

// The update that changes nothing is what locks and returns a row that is already there.
const lockSubmission = prepared((db) =>
  db
    .insert(submissions)
    .values(placeholders(submissions, ["assignmentId", "userId"]))
    .onConflictDoUpdate({ target: [submissions.userId, submissions.assignmentId], set: { status: submissions.status } })
    .returning()
    .prepare("lock_submission"),
);

const updateSubmission = prepared((db) =>
  db
    .update(submissions)
    .set(placeholders(submissions, ["status", "files", "submittedAt"]))
    .where(eq(submissions.id, sql.placeholder("id")))
    .prepare("update_submission"),
);

/** Graded work never changes, so work that has just changed need not be read again for its grade. */
const ungraded = { outOf: null, grade: null, feedback: null, gradedBy: null, graderName: null };

/** Checks access, locks the caller's submission, stores what `change` makes of it and tells the course. */
export function changeSubmission(caller: Caller, id: string, platform: Platform, change: Change): Promise<Assignment> {
  const now = platform.now();
  return platform.transaction(async (tx) => {
    const { assignment } = await readAssignment(caller, id, tx);
    const { study } = await openLesson(tx, caller, assignment.lessonId);
    const before = onlyRow(await lockSubmission(tx).execute({ assignmentId: id, userId: caller.id }));
    const changes = await change(tx, assignment, before, now);
    if (!changes) return asShown(await readAssignment(caller, id, tx), now);

    const submission = { ...before, ...changes };
    await updateSubmission(tx).execute(submission);
    const standing = isHandedIn(submission.status) ? "awaiting_grading" : null;
    await recordOutcome(tx, { userId: caller.id, lessonId: assignment.lessonId, now, opened: true, standing }, study);
    return asShown({ assignment, submission, ...ungraded }, now);
  });
}
