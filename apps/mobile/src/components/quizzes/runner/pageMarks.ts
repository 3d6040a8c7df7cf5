import type { Question } from "@companion/core/contracts/quizzes";
import type { DraftView } from "@/hooks/quizzes/useDraft";
import { completenessOf, type Completeness } from "../questionTypes";

/** How one question stands, for the strip, the overview and the check before submitting. */
export interface PageMark {
  page: number;
  completeness: Completeness;
  flagged: boolean;
}

export function pageMarks(questions: Question[], answers: DraftView["answers"], flagged: string[]): PageMark[] {
  const flags = new Set(flagged);
  return questions.map((question, page) => ({
    page,
    completeness: completenessOf(question, answers[question.id]?.value),
    flagged: flags.has(question.id),
  }));
}

export const needsALook = ({ completeness, flagged }: PageMark): boolean => flagged || completeness !== "answered";
