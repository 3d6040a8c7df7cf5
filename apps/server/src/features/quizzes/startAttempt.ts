import { randomInt, randomUUID } from "node:crypto";
import type { OpenAttempt } from "@companion/core/contracts/quizzes";
import { EMPTY_SHEET } from "@companion/core/quizzes/answerSheet";
import { secondsAfter } from "@companion/core/quizzes/deadline";
import { dealPaper } from "@companion/core/quizzes/paper";
import { prepared } from "../../platform/database/database";
import { placeholders } from "../../platform/database/placeholders";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { recordOutcome } from "../progress/recordOutcome";
import { openView } from "./attemptViews";
import { openQuiz } from "./openQuiz";
import { standingIn, timeLimitIn, type QuizRecord } from "./quizRecord";
import { sittingOf, type Sitting } from "./sitting";
import { quizAttempts } from "./tables";

const insertAttempt = prepared((db) =>
  db
    .insert(quizAttempts)
    .values({
      ...placeholders(quizAttempts, [
        "id",
        "quizId",
        "userId",
        "number",
        "versionId",
        "paper",
        "counts",
        "startedAt",
        "deadlineAt",
      ]),
      sheet: EMPTY_SHEET,
      status: "in_progress",
    })
    .onConflictDoNothing()
    .returning({ id: quizAttempts.id })
    .prepare("insert_attempt"),
);

function nextAttempt(caller: Caller, record: QuizRecord, now: Date): Sitting["attempt"] {
  const { attemptsUsed, attemptsLeft, retakeCounts } = standingIn(record);
  if (attemptsLeft === 0) throw new ApiError(409, "no_attempts_left", "No attempts left");
  const startedAt = now.toISOString();
  const timeLimitSec = timeLimitIn(record);
  return {
    id: randomUUID(),
    quizId: record.quiz.id,
    userId: caller.id,
    number: attemptsUsed + 1,
    versionId: record.quiz.versionId,
    paper: dealPaper(record.current, (bound) => randomInt(bound)),
    sheet: EMPTY_SHEET,
    status: "in_progress",
    counts: retakeCounts,
    startedAt,
    deadlineAt: timeLimitSec === null ? null : secondsAfter(startedAt, timeLimitSec),
    submittedAt: null,
    timedOut: false,
    lateAnswers: false,
    score: null,
    total: null,
    percent: null,
    passed: null,
  };
}

/** Resumes the open attempt, or starts one. An attempt's number is unique, so of racing starts only one inserts. */
export async function startAttempt(caller: Caller, quizId: string, platform: Platform): Promise<OpenAttempt> {
  const record = await openQuiz(caller, quizId, platform);
  const now = platform.now();
  if (record.focus) return openView(await sittingOf(platform.db, record), now);

  const attempt = nextAttempt(caller, record, now);
  const opened = { userId: caller.id, lessonId: record.quiz.lessonId, now, opened: true };
  // Sent together, which saves a round trip. A start that loses a race has opened the lesson all the same.
  const [inserted] = await platform.transaction((tx) =>
    Promise.all([insertAttempt(tx).execute(attempt), recordOutcome(tx, opened, record.study)]),
  );
  return inserted.length > 0
    ? openView(await sittingOf(platform.db, record, attempt), now)
    : startAttempt(caller, quizId, platform);
}
