import type { AnswerValue, QuestionOf, QuestionType } from "@companion/core/contracts/quizzes";

/** What the input of every question type takes. It is reused for the next question, so key a field by `question.id`. */
export interface AnswerProps<Type extends QuestionType> {
  question: QuestionOf<Type>;
  value: AnswerValue | undefined;
  onChange(value: AnswerValue): void;
}

export const asList = (value: AnswerValue | undefined): string[] => (Array.isArray(value) ? value : []);
export const asText = (value: AnswerValue | undefined): string => (typeof value === "string" ? value : "");
