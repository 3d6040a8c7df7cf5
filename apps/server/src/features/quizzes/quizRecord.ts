import type { AnswerSheet } from "@companion/core/quizzes/answerSheet";
import type { Paper } from "@companion/core/quizzes/paper";
import type { QuizContent } from "@companion/core/quizzes/quizContent";
import { standingOf, type QuizStanding } from "@companion/core/quizzes/standing";
import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { prepared, type Db, type Tx } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Study } from "../access/readStudy";
import { courses, lessons } from "../courses/tables";
import { loadVersion } from "./quizVersions";
import { quizAllowances, quizAttempts, quizzes } from "./tables";

export type AttemptRow = Omit<typeof quizAttempts.$inferSelect, "paper" | "sheet">;

/** One learner's dealings with one quiz, read in a single statement. */
export interface QuizRecord {
  quiz: {
    id: string;
    versionId: string;
    lessonId: string;
    courseId: string;
    tenantId: string;
    title: string;
    courseTitle: string;
  };
  /** The version that a new attempt gets. Its limit on attempts and its rule on right answers hold for old ones too. */
  current: QuizContent;
  extraAttempts: number;
  extraTimeSec: number;
  /** Oldest first. */
  attempts: AttemptRow[];
  /** The attempt that was asked for, or else the open one, with its questions and answers. */
  focus: (AttemptRow & { paper: Paper; sheet: AnswerSheet }) | null;
  /** What checking access read of the course, which spares the write of progress a statement. */
  study?: Study;
}

const { paper, sheet, ...attemptColumns } = getTableColumns(quizAttempts);
const userId = sql.placeholder("userId");
const attemptId = sql.placeholder("attemptId");

/** A row for each attempt. Only the one `inFocus` brings its paper and sheet, which are large. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builders are only usable inferred.
function selectRecord(db: Db, inFocus: SQL) {
  return db
    .select({
      quiz: {
        id: quizzes.id,
        versionId: quizzes.versionId,
        lessonId: quizzes.lessonId,
        courseId: lessons.courseId,
        tenantId: courses.tenantId,
        title: lessons.title,
        courseTitle: courses.title,
      },
      extraAttempts: quizAllowances.extraAttempts,
      extraTimeSec: quizAllowances.extraTimeSec,
      attempt: attemptColumns,
      paper: sql<Paper | null>`case when ${inFocus} then ${paper} end`,
      sheet: sql<AnswerSheet | null>`case when ${inFocus} then ${sheet} end`,
    })
    .from(quizzes)
    .innerJoin(lessons, eq(lessons.id, quizzes.lessonId))
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .leftJoin(quizAllowances, and(eq(quizAllowances.quizId, quizzes.id), eq(quizAllowances.userId, userId)));
}

const ownAttempts = and(eq(quizAttempts.quizId, quizzes.id), eq(quizAttempts.userId, userId));

const byQuiz = prepared((db) =>
  selectRecord(db, eq(quizAttempts.status, "in_progress"))
    .leftJoin(quizAttempts, ownAttempts)
    .where(eq(quizzes.id, sql.placeholder("quizId")))
    .orderBy(desc(quizAttempts.number))
    .prepare("quiz_record_by_quiz"),
);

// Every writer locks a learner's attempts newest first, so that none can deadlock another.
const lockedByAttempt = prepared((db) => {
  const asked = alias(quizAttempts, "asked");
  const itsQuiz = db
    .select({ id: asked.quizId })
    .from(asked)
    .where(and(eq(asked.id, attemptId), eq(asked.userId, userId)));
  return selectRecord(db, eq(quizAttempts.id, attemptId))
    .innerJoin(quizAttempts, ownAttempts)
    .where(eq(quizzes.id, itsQuiz))
    .orderBy(desc(quizAttempts.number))
    .for("update", { of: quizAttempts })
    .prepare("quiz_record_by_attempt");
});

type Row = Awaited<ReturnType<ReturnType<typeof byQuiz>["execute"]>>[number];

async function recordOf(db: Db, rows: Row[], what: string): Promise<QuizRecord> {
  const [first] = rows;
  if (!first) throw notFound(what);
  const { attempt, paper, sheet } = rows.find((row) => row.paper) ?? first;
  return {
    quiz: first.quiz,
    current: await loadVersion(db, first.quiz.versionId),
    extraAttempts: first.extraAttempts ?? 0,
    extraTimeSec: first.extraTimeSec ?? 0,
    attempts: rows.flatMap((row) => row.attempt ?? []).reverse(),
    focus: attempt && paper && sheet && { ...attempt, paper, sheet },
  };
}

export async function readRecord(db: Db, userId: string, quizId: string): Promise<QuizRecord> {
  return recordOf(db, await byQuiz(db).execute({ userId, quizId }), "quiz");
}

/** Locks all of the learner's attempts at the quiz, since their standing follows from them together. */
export async function lockRecord(tx: Tx, userId: string, attemptId: string): Promise<QuizRecord> {
  return recordOf(tx, await lockedByAttempt(tx).execute({ userId, attemptId }), "attempt");
}

export function standingIn({ current, extraAttempts, attempts }: QuizRecord): QuizStanding {
  return standingOf(current.settings, extraAttempts, attempts);
}

/** Null for a quiz with no time limit. */
export function timeLimitIn({ current, extraTimeSec }: QuizRecord): number | null {
  const { timeLimitSec } = current.settings;
  return timeLimitSec === null ? null : timeLimitSec + extraTimeSec;
}
