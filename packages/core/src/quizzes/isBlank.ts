import type { AnswerValue } from "../contracts/quizzes";

/** Nothing picked, no pair made, or nothing but spaces typed. */
export function isBlank(value: AnswerValue = ""): boolean {
  const parts = typeof value === "string" ? [value] : value;
  return parts.every((part) => part.trim() === "");
}
