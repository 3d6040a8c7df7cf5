import type { AnswerSheet } from "@companion/core/quizzes/answerSheet";
import type { Paper } from "@companion/core/quizzes/paper";
import type { QuizContent } from "@companion/core/quizzes/quizContent";
import { standingOf, type QuizStanding } from "@companion/core/quizzes/standing";
import type { Study } from "../access/readStudy";
import type { quizAttempts } from "./tables";

export type AttemptRow = Omit<typeof quizAttempts.$inferSelect, "paper" | "sheet">;

export interface Focus extends AttemptRow {
  paper: Paper;
  sheet: AnswerSheet;
  /** Of the row when it was read, and null before it is stored. Any write to the row changes it. */
  stamp: string | null;
}

/** One learner's dealings with one quiz, at one instant. */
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
  /** The attempt that was asked for, or else the open one. */
  focus: Focus | null;
  /** Absent if the learner never enrolled. */
  study?: Study;
}

export function standingIn({ current, extraAttempts, attempts }: QuizRecord): QuizStanding {
  return standingOf(current.settings, extraAttempts, attempts);
}

/** Null for a quiz with no time limit. */
export function timeLimitIn({ current, extraTimeSec }: QuizRecord): number | null {
  const { timeLimitSec } = current.settings;
  return timeLimitSec === null ? null : timeLimitSec + extraTimeSec;
}
