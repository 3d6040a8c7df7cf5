// The admin API behind `companion quiz …` and the two quiz reports.
import { z } from "zod";
import { email } from "./accounts";
import { instant } from "./common";
import { questionType } from "./quizzes";

/** The keys of a course and of one of its quiz lessons. */
export const quizAddress = z.object({ course: z.string().max(100), quiz: z.string().max(100) });
export type QuizAddress = z.infer<typeof quizAddress>;

/** All of the learner's extra time, not more on top, so that repeating the command changes nothing. */
export const extraTimeRequest = quizAddress.extend({ email, minutes: z.int().min(0).max(10_080) });
export type ExtraTimeRequest = z.infer<typeof extraTimeRequest>;

export const extraTimeOutcome = z.object({
  changed: z.boolean(),
  timeLimitSec: z.int(),
  /** Of the attempt that the learner has open. */
  deadlineAt: instant.nullable(),
});
export type ExtraTimeOutcome = z.infer<typeof extraTimeOutcome>;

/** Leaves the learner with at least `attempts` to start. */
export const extraAttemptRequest = quizAddress.extend({ email, attempts: z.int().min(1).max(100).default(1) });
export type ExtraAttemptRequest = z.infer<typeof extraAttemptRequest>;

export const extraAttemptOutcome = z.object({
  changed: z.boolean(),
  attemptsUsed: z.int(),
  attemptsLeft: z.int(),
  warnings: z.array(z.string()),
});
export type ExtraAttemptOutcome = z.infer<typeof extraAttemptOutcome>;

const verdict = z.object({ score: z.number(), total: z.number(), percent: z.int(), passed: z.boolean().nullable() });
export type Verdict = z.infer<typeof verdict>;

const learner = z.object({ name: z.string(), email: z.string() });

export const regradeOutcome = z.object({
  changed: z.boolean(),
  /** Attempts that were given a question which has since been corrected, open ones included. */
  attemptsChecked: z.int(),
  changes: z.array(learner.extend({ attempt: z.int(), before: verdict, after: verdict })),
  /** They had passed, and now have no passing attempt. Their completions and certificates stay. */
  passesLost: z.array(learner),
  /** Prompts of questions that were reworded or removed, and so keep their marks. */
  notRegraded: z.array(z.string()),
});
export type RegradeOutcome = z.infer<typeof regradeOutcome>;

/** Without `quiz`, every quiz of the course. */
export const quizReportQuery = quizAddress.partial({ quiz: true });
export type QuizReportQuery = z.infer<typeof quizReportQuery>;

export const resultsQuery = quizReportQuery.extend({ cursor: email.optional() });
export type ResultsQuery = z.infer<typeof resultsQuery>;

export const resultRow = learner.extend({
  account: z.string(),
  quiz: z.string(),
  attempt: z.int(),
  status: z.string(),
  startedAt: instant,
  submittedAt: instant.nullable(),
  score: z.number().nullable(),
  total: z.number().nullable(),
  percent: z.int().nullable(),
  passed: z.boolean().nullable(),
  counts: z.boolean(),
  timedOut: z.boolean(),
});
export type ResultRow = z.infer<typeof resultRow>;

export const questionRow = z.object({
  quiz: z.string(),
  /** Its place in the quiz as published now; null for one that has been reworded or removed. */
  number: z.int().nullable(),
  name: z.string().nullable(),
  type: questionType,
  prompt: z.string(),
  asked: z.int(),
  correct: z.int(),
  partial: z.int(),
  incorrect: z.int(),
  unanswered: z.int(),
  awaitingGrading: z.int(),
  /** Wholly right answers among those marked, rounded down. */
  successPercent: z.int().nullable(),
  /** Points earned of those on offer, rounded down. */
  pointsPercent: z.int().nullable(),
});
export type QuestionRow = z.infer<typeof questionRow>;
