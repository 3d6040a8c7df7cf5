import type { AnswerValue } from "@companion/core/contracts/quizzes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { answered, type Draft, flagToggled, pageTurned, selectDraft } from "@/store/quizzes/drafts";

export interface AnswerSheet {
  page: number;
  deadlineAt: string | null;
  answers: Draft["answers"];
  flagged: string[];
  answer(questionId: string, value: AnswerValue): void;
  toggleFlag(questionId: string): void;
  turnTo(page: number): void;
}

const NO_ANSWERS = {};
const NO_FLAGS: string[] = [];

/** The learner's answers, flags and page in an open attempt. Each is selected alone, so that a save coming back redraws nothing. */
export function useAnswerSheet(attemptId: string): AnswerSheet {
  const dispatch = useAppDispatch();
  return {
    page: useAppSelector((state) => selectDraft(state, attemptId)?.page ?? 0),
    deadlineAt: useAppSelector((state) => selectDraft(state, attemptId)?.deadlineAt ?? null),
    answers: useAppSelector((state) => selectDraft(state, attemptId)?.answers ?? NO_ANSWERS),
    flagged: useAppSelector((state) => selectDraft(state, attemptId)?.flags.questionIds ?? NO_FLAGS),
    answer: (questionId, value) => dispatch(answered({ attemptId, questionId, value })),
    toggleFlag: (questionId) => dispatch(flagToggled({ attemptId, questionId })),
    turnTo: (page) => dispatch(pageTurned({ attemptId, page })),
  };
}
