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
  const page = useAppSelector((state) => selectDraft(state, attemptId)?.page ?? 0);
  const deadlineAt = useAppSelector((state) => selectDraft(state, attemptId)?.deadlineAt ?? null);
  const answers = useAppSelector((state) => selectDraft(state, attemptId)?.answers ?? NO_ANSWERS);
  const flagged = useAppSelector((state) => selectDraft(state, attemptId)?.flags.questionIds ?? NO_FLAGS);

  // Made apart from the values, so that the compiler keeps them and an answer redraws only its own option.
  const answer: AnswerSheet["answer"] = (questionId, value) => dispatch(answered({ attemptId, questionId, value }));
  const toggleFlag: AnswerSheet["toggleFlag"] = (questionId) => dispatch(flagToggled({ attemptId, questionId }));
  const turnTo: AnswerSheet["turnTo"] = (to) => dispatch(pageTurned({ attemptId, page: to }));

  return { page, deadlineAt, answers, flagged, answer, toggleFlag, turnTo };
}
