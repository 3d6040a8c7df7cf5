import { countRefusal } from "@companion/core/assignments/fileRules";
import { handInRefusal, handInStatus, isHandedIn, withdrawRefusal } from "@companion/core/assignments/submissionRules";
import type { Assignment, DraftRequest, HandInRequest, UploadedFile } from "@companion/core/contracts/assignments";
import { and, eq, inArray, sql } from "drizzle-orm";
import { prepared, type Tx } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import { ApiError, invalidField } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { files } from "../files/tables";
import { gradingItems } from "../grading/tables";
import { changeSubmission } from "./changeSubmission";
import { refuse } from "./refuse";

const joinQueue = prepared((db) =>
  db
    .insert(gradingItems)
    .values(
      placeholders(gradingItems, ["tenantId", "lessonId", "userId", "submissionId", "submittedAt", "late", "maxScore"]),
    )
    .prepare("queue_submission"),
);

const leaveQueue = prepared((db) =>
  db
    .delete(gradingItems)
    .where(eq(gradingItems.submissionId, sql.placeholder("submissionId")))
    .prepare("unqueue_submission"),
);

async function ownUploads(tx: Tx, caller: Caller, wanted: DraftRequest["files"]): Promise<UploadedFile[]> {
  const keys = [...new Set(wanted.map((file) => file.key))];
  const found = await tx
    .select({ key: files.key, name: files.name, size: files.size, mime: files.mime })
    .from(files)
    .where(and(inArray(files.key, keys), eq(files.ownerId, caller.id), eq(files.purpose, "upload")));
  if (found.length < keys.length) throw invalidField("files", "Expected the keys of files that you have uploaded");
  return found.sort((one, other) => keys.indexOf(one.key) - keys.indexOf(other.key));
}

const alreadyHandedIn = (): ApiError =>
  new ApiError(409, "already_submitted", "This work has been submitted, so its files cannot change.");

export function saveDraft(caller: Caller, id: string, draft: DraftRequest, platform: Platform): Promise<Assignment> {
  return changeSubmission(caller, id, platform, async (tx, { maxFiles }, before) => {
    if (isHandedIn(before.status)) throw alreadyHandedIn();
    const attached = await ownUploads(tx, caller, draft.files);
    // A draft that a lowered limit has left too long can still be cut down, a file at a time.
    if (attached.length >= before.files.length) refuse(countRefusal(attached.length, maxFiles));
    return { status: "draft", files: attached };
  });
}

/** Handing in the same files again changes nothing. */
export function handIn(caller: Caller, id: string, request: HandInRequest, platform: Platform): Promise<Assignment> {
  return changeSubmission(caller, id, platform, async (tx, assignment, before, now) => {
    const attached = request.files ? await ownUploads(tx, caller, request.files) : before.files;
    if (isHandedIn(before.status)) {
      const keysOf = (list: UploadedFile[]): string => list.map((file) => file.key).join();
      if (keysOf(attached) === keysOf(before.files)) return null;
      throw alreadyHandedIn();
    }
    refuse(handInRefusal(assignment, attached.length, now) ?? countRefusal(attached.length, assignment.maxFiles));

    const status = handInStatus(assignment, now);
    const submittedAt = now.toISOString();
    await joinQueue(tx).execute({
      tenantId: caller.tenantId,
      lessonId: assignment.lessonId,
      userId: caller.id,
      submissionId: before.id,
      submittedAt,
      late: status === "late",
      maxScore: assignment.maxScore,
    });
    return { status, files: attached, submittedAt };
  });
}

/** The work leaves the queue. Handed in again it is a new item, so nobody grades files that they have not seen. */
export function withdraw(caller: Caller, id: string, platform: Platform): Promise<Assignment> {
  return changeSubmission(caller, id, platform, async (tx, assignment, before, now) => {
    if (before.status === "withdrawn") return null;
    refuse(withdrawRefusal(assignment, before.status, now));
    await leaveQueue(tx).execute({ submissionId: before.id });
    return { status: "withdrawn", submittedAt: null };
  });
}
