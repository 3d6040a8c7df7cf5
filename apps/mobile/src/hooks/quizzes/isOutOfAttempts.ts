import type { QuizIntro } from "@companion/core/contracts/quizzes";

/** There is none left to start, and none to resume. */
export function isOutOfAttempts(quiz: Pick<QuizIntro, "attemptsLeft" | "openAttemptId">): boolean {
  return quiz.attemptsLeft === 0 && !quiz.openAttemptId;
}
