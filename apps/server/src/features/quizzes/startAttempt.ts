import { randomInt, randomUUID } from "node:crypto";
import type { OpenAttempt } from "@companion/core/contracts/quizzes";
import { EMPTY_SHEET } from "@companion/core/quizzes/answerSheet";
import { secondsAfter } from "@companion/core/quizzes/deadline";
import { dealPaper } from "@companion/core/quizzes/paper";
import { sql } from "drizzle-orm";
import { ApiError } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { lessonStatement } from "../progress/lessonStatement";
import { planOutcome } from "../progress/recordOutcome";
import { commitWrite } from "../progress/storeWrite";
import { openView } from "./attemptViews";
import { openQuiz, requireOpenStudy } from "./openQuiz";
import { standingIn, timeLimitIn, type Focus, type QuizRecord } from "./quizRecord";
import { sittingOf } from "./sitting";
import { quizAttempts } from "./tables";

const param = sql.placeholder;

const addingAttempt = lessonStatement<Omit<Focus, "paper"> & { paper: string }>("start_attempt", {
  change: sql`
    insert into ${quizAttempts} (id, quiz_id, user_id, number, version_id, paper, sheet, status, counts, started_at,
      deadline_at)
    select ${param("id")}, ${param("quizId")}, user_id, ${param("number")}, ${param("versionId")}, ${param("paper")},
      ${param("sheet")}, ${param("status")}, ${param("counts")}, ${param("startedAt")}, ${param("deadlineAt")}
    from enrollment`,
});

function nextAttempt(caller: Caller, record: QuizRecord, now: Date): Focus {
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
    stamp: null,
  };
}

/** Resumes the open attempt, or starts one. Of racing starts only one is stored, and the others then find it. */
export async function startAttempt(caller: Caller, quizId: string, platform: Platform): Promise<OpenAttempt> {
  const record = await openQuiz(caller, quizId, platform);
  const now = platform.now();
  if (record.focus) return openView(await sittingOf(platform.db, record), now);

  const attempt = nextAttempt(caller, record, now);
  const opened = { userId: caller.id, lessonId: record.quiz.lessonId, now, opened: true };
  const statement = addingAttempt({ ...attempt, paper: JSON.stringify(attempt.paper) });
  const stored = await commitWrite(planOutcome(requireOpenStudy(record), opened), platform, statement);
  return stored ? openView(await sittingOf(platform.db, record, attempt), now) : startAttempt(caller, quizId, platform);
}
