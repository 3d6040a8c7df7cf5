import type { AnswerValue } from "../contracts/quizzes";

/** Nothing picked, no pair made, or nothing but spaces typed. */
export function isBlank(value: AnswerValue | undefined): boolean {
  return [value ?? ""].flat().every((part) => part.trim() === "");
}
