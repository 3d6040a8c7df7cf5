import type { Loadable } from "@/components/common/QueryView";
import { useAppSelector } from "@/store/hooks";
import { selectDraft } from "@/store/quizzes/drafts";
import { type Paper, selectPaper } from "@/store/quizzes/papers";
import { isPassing, asRequestError } from "../requestErrors";
import { useAttempt } from "./useAttempt";

/** An open attempt's questions, from the device while the server is out of reach. `isOver` once it has a result. */
export function useOpenPaper(attemptId: string): Loadable<Paper> & { isOver: boolean; isTimed: boolean } {
  const { data: attempt, error, isFetching, refetch } = useAttempt(attemptId);
  const paper = useAppSelector((state) => (selectDraft(state, attemptId) ? selectPaper(state, attemptId) : undefined));
  const isTimed = useAppSelector((state) => Boolean(selectDraft(state, attemptId)?.deadlineAt));
  const isOver = attempt !== undefined && attempt.status !== "in_progress";
  // The runner has its own quiet mark for a lost connection.
  if (paper && (!error || isPassing(asRequestError(error)))) return { data: paper, refetch, isOver, isTimed };
  return { error, isFetching, refetch, isOver, isTimed };
}
