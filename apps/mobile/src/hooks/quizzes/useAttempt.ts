import type { Attempt } from "@companion/core/contracts/quizzes";
import type { Loadable } from "@/components/common/QueryView";
import { quizzesApi } from "@/services/quizzes";

const { useAttemptQuery } = quizzesApi;

/** What Start or Submit has only just returned is not asked for again. */
const FRESH_SECONDS = 2;

export function useAttempt(attemptId: string): Loadable<Attempt> {
  const { currentData, error, isFetching, refetch } = useAttemptQuery(attemptId, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  return { data: currentData, error, isFetching, refetch };
}
