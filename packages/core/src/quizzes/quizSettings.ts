import { z } from "zod";
import { limits } from "../limits";
import { authoredBoolean, wholeNumber } from "./authoredValues";

const WEEK_SEC = 604_800;

/** The fields of a quiz lesson, beside its questions. Spread `quizSettings.shape` into the lesson's schema. */
export const quizSettings = z.object({
  passPercent: wholeNumber(0, 100).default(80),
  maxAttempts: wholeNumber(1, 1_000).default(3),
  timeLimitSec: wholeNumber(1, WEEK_SEC).nullable().default(null),
  shuffle: authoredBoolean.default(true),
  showAnswers: z.enum(["when_passed", "when_finished", "always", "never"]).default("when_passed"),
  /** Each attempt gets this many questions from the bank; null gives it all of them. */
  draw: wholeNumber(1, limits.questionsInQuiz).nullable().default(null),
});
export type QuizSettings = z.infer<typeof quizSettings>;

/** What is wrong with a quiz as a whole, each as a sentence. */
export function quizFaults({ draw }: Pick<QuizSettings, "draw">, questionCount: number): string[] {
  if (questionCount === 0) return ["The quiz has no questions"];
  if (questionCount > limits.questionsInQuiz) {
    return [`The quiz has ${questionCount} questions, and the limit is ${limits.questionsInQuiz}`];
  }
  if (draw !== null && draw > questionCount) return [`The quiz draws ${draw} questions, but has only ${questionCount}`];
  return [];
}
