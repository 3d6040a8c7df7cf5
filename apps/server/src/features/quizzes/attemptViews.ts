import type { AttemptResult, OpenAttempt, QuizIntro } from "@companion/core/contracts/quizzes";
import { percentOf, pointsShortOf } from "@companion/core/quizzes/exact";
import { ask } from "@companion/core/quizzes/paper";
import { isWorthPractising, reveal } from "@companion/core/quizzes/reveal";
import { holdUpOf, type QuizStanding } from "@companion/core/quizzes/standing";
import { and, eq } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { users } from "../accounts/tables";
import { courseInstructors } from "../courses/tables";
import { standingIn, type QuizRecord } from "./quizRecord";
import type { ScoredSitting, Sitting } from "./sitting";

type Identity = Pick<OpenAttempt, "id" | "number" | "startedAt" | "quizId" | "lessonId" | "courseId" | "title">;

function identityOf({ attempt: { id, number, startedAt, quizId }, record }: Sitting): Identity {
  const { lessonId, courseId, title } = record.quiz;
  return { id, number, startedAt, quizId, lessonId, courseId, title };
}

export function openView(sitting: Sitting, now: Date): OpenAttempt {
  const { deadlineAt, sheet } = sitting.attempt;
  return {
    ...identityOf(sitting),
    status: "in_progress",
    deadlineAt,
    serverTime: now.toISOString(),
    questions: sitting.questions.map(ask),
    answers: sheet.answers.map(({ questionId, value }) => ({ questionId, value })),
    flagged: sheet.flagged.questionIds,
  };
}

export async function standingView(db: Db, record: QuizRecord): Promise<QuizStanding & Pick<QuizIntro, "contacts">> {
  const standing = standingIn(record);
  if (holdUpOf(standing, record.attempts) !== "out_of_attempts") return { ...standing, contacts: [] };
  const contacts = await db
    .select({ name: users.displayName, email: users.email })
    .from(courseInstructors)
    .innerJoin(users, eq(users.id, courseInstructors.userId))
    .where(and(eq(courseInstructors.courseId, record.quiz.courseId), eq(users.standing, "active")))
    .orderBy(users.displayName);
  return { ...standing, contacts };
}

export async function resultView(db: Db, sitting: ScoredSitting): Promise<AttemptResult> {
  const { record, attempt, passPercent } = sitting;
  const { status, auto, soFar, highestPossible, total, percent, passed, marks } = sitting.score;
  const standing = await standingView(db, record);
  const rightAnswersShow = standing.rightAnswers === "shown";
  const previous = record.attempts.findLast((other) => other.number < attempt.number && other.status === "graded");
  const graded = status === "graded";
  return {
    status,
    submittedAt: attempt.submittedAt ?? attempt.startedAt,
    scoreAuto: auto.valueOf(),
    scoreFinal: graded ? soFar.valueOf() : null,
    scoreSoFar: soFar.valueOf(),
    total: total.valueOf(),
    percent,
    highestPossible: graded ? null : { score: highestPossible.valueOf(), percent: percentOf(highestPossible, total) },
    passPercent,
    passed,
    pointsShort: passed === false ? pointsShortOf(passPercent, soFar, total) : null,
    previousPercent: previous?.percent ?? null,
    counts: attempt.counts,
    timedOut: attempt.timedOut,
    lateAnswers: attempt.lateAnswers,
    practiceCount: rightAnswersShow ? marks.filter(isWorthPractising).length : 0,
    questions: marks.map((mark) => reveal(mark, rightAnswersShow)),
    // Last, since V8 is slow to add many fields after a spread.
    ...identityOf(sitting),
    ...standing,
  };
}
