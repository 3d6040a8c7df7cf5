import type { ScormVersion } from "@companion/core/contracts/files";
import type { Cmi, ScormAttempt, ScormCommit } from "@companion/core/contracts/scorm";
import { momentOfSave } from "@companion/core/progress/resumePoint";
import { withCommit, type PartRecord } from "@companion/core/scorm/commits";
import { allPartsComplete, type ScormPart } from "@companion/core/scorm/parts";
import { oversizeValues } from "@companion/core/scorm/sizeLimits";
import { and, eq, sql } from "drizzle-orm";
import { onlyRow, prepared } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import { preparedSql } from "../../platform/database/preparedSql";
import { ApiError, invalidField, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { recordOutcome } from "../progress/recordOutcome";
import { ofLearnerAndLesson, openScormLesson, attemptView, type AttemptRow } from "./attempts";
import { scormAttempts } from "./tables";

// One learner's commits to a lesson take turns, or two last parts could each find the other unfinished.
const takeTurn = preparedSql<{ userId: string; lessonId: string }, unknown>(
  "scorm_take_turn",
  sql`select pg_advisory_xact_lock(hashtext(${sql.placeholder("userId")}), hashtext(${sql.placeholder("lessonId")}))`,
);

const attemptAtPart = prepared((db) =>
  db
    .select()
    .from(scormAttempts)
    .where(and(ofLearnerAndLesson, eq(scormAttempts.partId, sql.placeholder("partId"))))
    .prepare("scorm_attempt_at_part"),
);

const completedParts = prepared((db) =>
  db
    .select({ partId: scormAttempts.partId })
    .from(scormAttempts)
    .where(and(ofLearnerAndLesson, scormAttempts.completed))
    .prepare("scorm_completed_parts"),
);

const saveAttempt = prepared((db) =>
  db
    .insert(scormAttempts)
    .values(
      placeholders(scormAttempts, [
        "userId",
        "lessonId",
        "partId",
        "cmi",
        "completed",
        "deviceId",
        "committedAt",
        "seen",
      ]),
    )
    .onConflictDoUpdate({
      target: [scormAttempts.userId, scormAttempts.lessonId, scormAttempts.partId],
      set: {
        cmi: sql`excluded.cmi`,
        completed: sql`excluded.completed`,
        deviceId: sql`excluded.device_id`,
        committedAt: sql`excluded.committed_at`,
        seen: sql`excluded.seen`,
      },
    })
    .returning()
    .prepare("scorm_save_attempt"),
);

export async function commitPart(
  caller: Caller,
  lessonId: string,
  commit: ScormCommit,
  platform: Platform,
): Promise<ScormAttempt> {
  const { id, version, parts, study } = await openScormLesson(caller, lessonId, platform.db);
  const key = { userId: caller.id, lessonId: id, partId: partIdOf(parts, commit.partId) };
  refuseOversize(version, commit.cmi);
  const now = platform.now();
  const committedAt = momentOfSave(commit.occurredAt, now);

  return platform.transaction(async (tx) => {
    await takeTurn(tx, key);
    const [row] = await attemptAtPart(tx).execute(key);
    const before = row && recordOf(row);
    const record = withCommit(version, before, { ...commit, committedAt });
    if (row && record === before) return attemptView(version, row);

    const values = {
      ...key,
      ...record,
      cmi: JSON.stringify(record.cmi),
      committedAt: record.committedAt.toISOString(),
    };
    const saved = onlyRow(await saveAttempt(tx).execute(values));
    const completed = record.completed ? await completedParts(tx).execute(key) : [];
    const isDone = allPartsComplete(parts, new Set(completed.map(({ partId }) => partId)));
    // A phone's clock may order its commits, but only ours dates a completion and its certificate.
    const completedAt = isDone ? now.toISOString() : null;
    await recordOutcome(tx, { userId: caller.id, lessonId, now, opened: true, completedAt }, study);
    return attemptView(version, saved);
  });
}

function refuseOversize(version: ScormVersion, cmi: Cmi): void {
  const [oversize] = oversizeValues(version, cmi);
  if (!oversize) return;
  const limit = oversize.limit.toLocaleString("en");
  throw new ApiError(400, "cmi_too_long", `${oversize.element} holds at most ${limit} characters in SCORM ${version}.`);
}

function partIdOf(parts: ScormPart[], given: string | undefined): string {
  if (given === undefined && parts.length > 1) {
    throw invalidField("partId", "This package has several parts: name one.");
  }
  const part = given === undefined ? parts[0] : parts.find(({ id }) => id === given);
  if (!part) throw notFound("part");
  return part.id;
}

function recordOf(row: AttemptRow): PartRecord {
  return { ...row, cmi: JSON.parse(row.cmi) as Cmi, committedAt: new Date(row.committedAt) };
}
