import type { QuizIntro } from "@companion/core/contracts/quizzes";
import type { Loadable } from "@/components/common/QueryView";
import { quizzesApi } from "@/services/quizzes";
import { useAppSelector } from "@/store/hooks";
import { selectPapers } from "@/store/quizzes/papers";
import { useRefetchOnReturn } from "../useRefetchOnReturn";

const { useQuizQuery } = quizzesApi;

/** `keptAttemptId` is an open attempt that this device holds, and can resume with no connection. */
export function useQuizIntro(quizId: string): Loadable<QuizIntro> & { keptAttemptId: string | undefined } {
  const { currentData, error, isFetching, refetch } = useQuizQuery(quizId);
  const keptAttemptId = useAppSelector((state) => selectPapers(state).find((paper) => paper.quizId === quizId)?.id);
  useRefetchOnReturn(refetch);
  return { data: currentData, error, isFetching, refetch, keptAttemptId };
}
