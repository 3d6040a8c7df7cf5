import type { AnswerValue } from "@companion/core/contracts/quizzes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { answered, type Draft, flagToggled, hasUnsent, pageTurned, selectDraft } from "@/store/quizzes/drafts";
import { isPassing } from "../requestErrors";
import { useIsOnline } from "../useIsOnline";

export interface DraftView {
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

/** Each part is selected alone, so that a save coming back redraws nothing. */
export function useDraft(attemptId: string): DraftView {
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

export type SaveState = "untouched" | "saving" | "saved" | "disconnected" | "refused";

export function useSaveState(attemptId: string): { state: SaveState; refusal?: string } {
  const draft = useAppSelector((state) => selectDraft(state, attemptId));
  const isOnline = useIsOnline();
  if (draft?.failure && !isPassing(draft.failure)) return { state: "refused", refusal: draft.failure.message };
  if (!isOnline || draft?.failure) return { state: "disconnected" };
  if (draft && hasUnsent(draft)) return { state: "saving" };
  return { state: Object.keys(draft?.answers ?? {}).length > 0 ? "saved" : "untouched" };
}
