import type { AnswerValue, MarkedQuestion, Question } from "@companion/core/contracts/quizzes";
import { isBlank } from "@companion/core/quizzes/isBlank";
import { useState } from "react";
import { quizzesApi } from "@/services/quizzes";
import { useConfirmLeaving } from "../useConfirmLeaving";

const { useMarkPracticeMutation } = quizzesApi;

const discarding = {
  title: "Discard your answer?",
  message: "It has not been checked yet.",
  confirmLabel: "Discard",
  cancelLabel: "Stay",
  destructive: true,
};

export interface PracticeRound {
  questions: Question[];
  page: number;
  /** Undefined once the round is over. */
  question: Question | undefined;
  value: AnswerValue | undefined;
  marked: MarkedQuestion | undefined;
  /** The questions of this round that were not wholly right. */
  missed: Question[];
  isChecking: boolean;
  error: unknown;
  answer(value: AnswerValue): void;
  check(): void;
  next(): void;
  repeatMissed(): void;
}

export function usePracticeRound(attemptId: string, all: Question[]): PracticeRound {
  const [round, setRound] = useState({ questions: all, page: 0, missed: [] as Question[] });
  const [value, setValue] = useState<AnswerValue>();
  const [mark, { data: marked, isLoading, error, reset }] = useMarkPracticeMutation();
  const question = round.questions[round.page];
  useConfirmLeaving(!marked && !isBlank(value), discarding);

  return {
    ...round,
    question,
    value,
    marked,
    isChecking: isLoading,
    error,
    answer: setValue,
    check: () => question && void mark({ attemptId, questionId: question.id, value: value ?? "" }),
    next() {
      const missed = question && marked?.outcome !== "correct" ? [...round.missed, question] : round.missed;
      setRound({ ...round, page: round.page + 1, missed });
      setValue(undefined);
      reset();
    },
    repeatMissed: () => setRound({ questions: round.missed, page: 0, missed: [] }),
  };
}
