import type { Question } from "@companion/core/contracts/quizzes";
import type { AnswerSheet } from "@/hooks/quizzes/useAnswerSheet";
import { completenessOf, type Completeness } from "../questionTypes";

/** How one question stands, for the strip, the overview and the check before submitting. */
export interface PageMark {
  page: number;
  completeness: Completeness;
  flagged: boolean;
}

export function pageMarks(questions: Question[], answers: AnswerSheet["answers"], flagged: string[]): PageMark[] {
  const flags = new Set(flagged);
  return questions.map((question, page) => ({
    page,
    completeness: completenessOf(question, answers[question.id]?.value),
    flagged: flags.has(question.id),
  }));
}

export const needsALook = ({ completeness, flagged }: PageMark): boolean => flagged || completeness !== "answered";

export const completenessWords: Record<Completeness, string> = {
  answered: "answered",
  partly: "partly answered",
  unanswered: "unanswered",
};

/** "3 answered", "1 unanswered", "1 flagged": those of the counts that are not zero. */
export function tallyWords(marks: PageMark[], counted: Completeness[]): string[] {
  const counts = counted.map((kind) => ({
    words: completenessWords[kind],
    count: marks.filter(({ completeness }) => completeness === kind).length,
  }));
  return [...counts, { words: "flagged", count: marks.filter(({ flagged }) => flagged).length }]
    .filter(({ count }) => count > 0)
    .map(({ words, count }) => `${count} ${words}`);
}
