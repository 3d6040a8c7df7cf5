import type { LessonStanding } from "../contracts/courses";
import type { AttemptSummary, QuizIntro, RightAnswerState } from "../contracts/quizzes";
import type { QuizSettings } from "./quizSettings";

type Rules = Pick<QuizSettings, "maxAttempts" | "showAnswers">;
type PastAttempt = Pick<AttemptSummary, "id" | "status" | "percent" | "passed" | "counts">;

/** Where a learner stands on a quiz, over all their attempts. */
export type QuizStanding = Pick<
  QuizIntro,
  | "maxAttempts"
  | "attemptsUsed"
  | "attemptsLeft"
  | "openAttemptId"
  | "bestPercent"
  | "quizPassed"
  | "retakeCounts"
  | "rightAnswers"
>;

function rightAnswerState({ showAnswers }: Rules, passed: boolean, attemptsLeft: number): RightAnswerState {
  switch (showAnswers) {
    case "always":
      return "shown";
    case "never":
      return "never";
    case "when_passed":
      return passed ? "shown" : "after_pass";
    case "when_finished":
      return passed || attemptsLeft === 0 ? "shown" : "after_pass_or_last";
  }
}

export function standingOf(rules: Rules, extraAttempts: number, attempts: PastAttempt[]): QuizStanding {
  const maxAttempts = rules.maxAttempts + extraAttempts;
  const attemptsLeft = Math.max(0, maxAttempts - attempts.length);
  const open = attempts.find((attempt) => attempt.status === "in_progress");
  const counted = attempts.filter((attempt) => attempt.counts && attempt.status === "graded");
  const quizPassed = counted.some((attempt) => attempt.passed);
  const rightAnswers = rightAnswerState(rules, quizPassed, attemptsLeft);
  return {
    maxAttempts,
    attemptsUsed: attempts.length,
    attemptsLeft,
    openAttemptId: open?.id ?? null,
    bestPercent: counted.length > 0 ? Math.max(...counted.map((attempt) => attempt.percent ?? 0)) : null,
    quizPassed,
    retakeCounts: !quizPassed || rightAnswers === "never",
    // An earlier result must not be the crib for the attempt that is being written.
    rightAnswers: open && rightAnswers === "shown" ? "after_open_attempt" : rightAnswers,
  };
}

/** Whether any result has offered this learner the right answers, before whatever extra attempts they got. */
export function mayHaveSeenAnswers(rules: Rules, attempts: PastAttempt[]): boolean {
  const finished = attempts.filter((attempt) => attempt.status !== "in_progress");
  return finished.length > 0 && standingOf(rules, 0, finished).rightAnswers === "shown";
}

/** What holds up a learner who has not passed, for the course card and reports. */
export function holdUpOf(standing: QuizStanding, attempts: PastAttempt[]): LessonStanding | null {
  if (standing.quizPassed) return null;
  if (attempts.some((attempt) => attempt.status === "awaiting_grading")) return "awaiting_grading";
  return standing.attemptsLeft === 0 && standing.openAttemptId === null ? "out_of_attempts" : null;
}
