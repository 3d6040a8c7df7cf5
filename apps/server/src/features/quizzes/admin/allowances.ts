import type {
  ExtraAttemptOutcome,
  ExtraAttemptRequest,
  ExtraTimeOutcome,
  ExtraTimeRequest,
  QuizAddress,
} from "@companion/core/contracts/quizAdmin";
import { secondsAfter } from "@companion/core/quizzes/deadline";
import { mayHaveSeenAnswers } from "@companion/core/quizzes/standing";
import { eq } from "drizzle-orm";
import type { Tx } from "../../../platform/database/database";
import { ApiError } from "../../../platform/errors";
import type { Admin } from "../../../platform/feature";
import type { Platform } from "../../../platform/platform";
import { adminChange } from "../../audit/adminChange";
import { notify } from "../../notifications/notify";
import { restartWrites } from "../../progress/storeWrite";
import { closeIfExpired } from "../closeAttempt";
import { standingIn, timeLimitIn, type QuizRecord } from "../quizRecord";
import { readRecord } from "../readRecord";
import { lockSitting } from "../sitting";
import { reportStanding } from "../storeScore";
import { quizAllowances, quizAttempts } from "../tables";
import { findLearnerId, findQuiz } from "./findQuiz";

type Allowance = Partial<Pick<QuizRecord, "extraAttempts" | "extraTimeSec">>;

/** The learner's record, locked, with their latest attempt in focus. One that has expired is scored, not revived. */
async function lockLearner(
  tx: Tx,
  { tenantId }: Admin,
  request: QuizAddress & { email: string },
  now: Date,
): Promise<{ userId: string; record: QuizRecord }> {
  const quiz = await findQuiz(tx, tenantId, request);
  const userId = await findLearnerId(tx, tenantId, request.email);
  const record = await readRecord(tx, userId, { quizId: quiz.id });
  const latest = record.attempts.at(-1);
  if (!latest) return { userId, record };
  return { userId, record: (await closeIfExpired(tx, await lockSitting(tx, userId, latest.id), now)).record };
}

async function allow(tx: Tx, userId: string, record: QuizRecord, allowance: Allowance): Promise<QuizRecord> {
  await tx
    .insert(quizAllowances)
    .values({ quizId: record.quiz.id, userId, ...allowance })
    .onConflictDoUpdate({ target: [quizAllowances.quizId, quizAllowances.userId], set: allowance });
  return { ...record, ...allowance };
}

/** More time also moves the deadline of an open attempt. Less time is only for attempts not yet started. */
export function giveExtraTime(admin: Admin, request: ExtraTimeRequest, platform: Platform): Promise<ExtraTimeOutcome> {
  return adminChange(admin, { action: "quiz.extra_time", details: request }, platform, async (tx) => {
    const { userId, record } = await lockLearner(tx, admin, request, platform.now());
    const extraTimeSec = request.minutes * 60;
    const timeLimitSec = timeLimitIn({ ...record, extraTimeSec });
    if (timeLimitSec === null) throw new ApiError(409, "no_time_limit", "This quiz has no time limit to extend.");
    await allow(tx, userId, record, { extraTimeSec });

    const changed = extraTimeSec !== record.extraTimeSec;
    // A start that is under way either shows in the next read, or starts over and finds the extra time.
    await restartWrites(tx, record.quiz.courseId, userId);
    const open = (await readRecord(tx, userId, { quizId: record.quiz.id })).focus;
    if (!open?.deadlineAt) return { changed, timeLimitSec, deadlineAt: null };
    const extended = secondsAfter(open.startedAt, timeLimitSec);
    const deadlineAt = changed && extended > open.deadlineAt ? extended : open.deadlineAt;
    await tx.update(quizAttempts).set({ deadlineAt }).where(eq(quizAttempts.id, open.id));
    return { changed, timeLimitSec, deadlineAt };
  });
}

function warningsAbout(record: QuizRecord): string[] {
  if (!mayHaveSeenAnswers(record.current.settings, record.attempts)) return [];
  const consequence = standingIn(record).retakeCounts
    ? "a new attempt will count all the same"
    : "as they have passed, a new attempt cannot raise their best score";
  return [`This learner has been shown the right answers, and ${consequence}.`];
}

export function giveExtraAttempt(
  admin: Admin,
  request: ExtraAttemptRequest,
  platform: Platform,
): Promise<ExtraAttemptOutcome> {
  return adminChange(admin, { action: "quiz.extra_attempt", details: request }, platform, async (tx) => {
    const now = platform.now();
    const { userId, record } = await lockLearner(tx, admin, request, now);
    const { attemptsUsed, attemptsLeft } = standingIn(record);
    const warnings = warningsAbout(record);
    if (attemptsLeft >= request.attempts) return { changed: false, attemptsUsed, attemptsLeft, warnings };

    const extraAttempts = attemptsUsed + request.attempts - record.current.settings.maxAttempts;
    const allowed = await allow(tx, userId, record, { extraAttempts });
    if (attemptsUsed > 0) {
      await reportStanding(tx, userId, allowed, now);
      await notify(tx, [userId], {
        kind: "quiz_result",
        title: `Another attempt: ${record.quiz.title}`,
        body: "You can take this quiz again.",
        deepLink: `/quizzes/${record.quiz.id}`,
      });
    }
    return { changed: true, attemptsUsed, attemptsLeft: request.attempts, warnings };
  });
}
