import type { Answer } from "@companion/core/contracts/quizzes";
import { entryFault, valuesOf } from "@companion/core/quizzes/answerSheet";
import { questionsOn } from "@companion/core/quizzes/paper";
import type { KeyedQuestion } from "@companion/core/quizzes/quizContent";
import { scoreAttempt, type Grade, type Score } from "@companion/core/quizzes/scoring";
import type { Db, Tx } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import { lockAttempts } from "./attemptLocks";
import { loadGrades } from "./essayGrades";
import type { Focus, QuizRecord } from "./quizRecord";
import { loadVersion } from "./quizVersions";
import { readRecord } from "./readRecord";

/** One attempt, with the questions and pass mark that it was given and the record that it belongs to. */
export interface Sitting {
  record: QuizRecord;
  attempt: Focus;
  questions: KeyedQuestion[];
  passPercent: number;
}

export interface ScoredSitting extends Sitting {
  score: Score;
}

export async function sittingOf(db: Db, record: QuizRecord, attempt = record.focus): Promise<Sitting> {
  if (!attempt) throw notFound("attempt");
  const given = await loadVersion(db, attempt.versionId);
  return { record, attempt, questions: questionsOn(attempt.paper, given), passPercent: given.settings.passPercent };
}

/** Read only once the locks are held, so that it shows all that their last holder did, such as an extra attempt. */
export async function lockSitting(tx: Tx, userId: string, attemptId: string): Promise<Sitting> {
  await lockAttempts(tx, attemptId);
  return sittingOf(tx, await readRecord(tx, userId, { attemptId }));
}

/** The sitting once these changes to its attempt are stored. */
export function amended(sitting: Sitting, changes: Partial<Focus>): Sitting {
  const attempt = { ...sitting.attempt, ...changes };
  const attempts = sitting.record.attempts.map((other) => (other.id === attempt.id ? attempt : other));
  return { ...sitting, attempt, record: { ...sitting.record, attempts, focus: attempt } };
}

export function refuseFaultyEntries({ questions }: Sitting, answers: Answer[], flagged?: string[]): void {
  const fault = entryFault(questions, answers, flagged);
  if (fault) throw new ApiError(400, "invalid_request", fault);
}

export function scoreOf({ questions, passPercent, attempt }: Sitting, grades?: ReadonlyMap<string, Grade>): Score {
  return scoreAttempt(questions, passPercent, valuesOf(attempt.sheet.answers), grades);
}

export function withScore(unscored: Sitting, score: Score): ScoredSitting {
  const { status, percent, passed, soFar, total } = score;
  const figures = { status, percent, passed, score: soFar.valueOf(), total: total.valueOf() };
  return Object.assign(amended(unscored, figures), { score });
}

/** Reads the grades only of an attempt that has something to grade. */
export async function scoreWithGrades(db: Db, sitting: Sitting): Promise<Score> {
  const ungraded = scoreOf(sitting);
  if (ungraded.status === "graded") return ungraded;
  return scoreOf(sitting, (await loadGrades(db, [sitting.attempt.id])).get(sitting.attempt.id));
}
