import type { AttemptResult } from "@companion/core/contracts/quizzes";
import type { Loadable } from "@/components/common/QueryView";
import { useAppSelector } from "@/store/hooks";
import { selectDraft } from "@/store/quizzes/drafts";
import { type Paper, selectPaper } from "@/store/quizzes/papers";
import { isPassing, asRequestError } from "../requestErrors";
import { useAttempt } from "./useAttempt";

/** An open attempt's questions, from the device while the server is out of reach. Once it is over, its result. */
export function useOpenPaper(attemptId: string): Loadable<Paper> & { result?: AttemptResult; isTimed: boolean } {
  const { data: attempt, error, isFetching, refetch } = useAttempt(attemptId);
  const paper = useAppSelector((state) => (selectDraft(state, attemptId) ? selectPaper(state, attemptId) : undefined));
  const isTimed = useAppSelector((state) => Boolean(selectDraft(state, attemptId)?.deadlineAt));
  const result = attempt?.status === "in_progress" ? undefined : attempt;
  // The runner has its own quiet mark for a lost connection.
  if (paper && (!error || isPassing(asRequestError(error)))) return { data: paper, refetch, result, isTimed };
  return { error, isFetching, refetch, result, isTimed };
}
