import type { Practice } from "@companion/core/contracts/quizzes";
import type { Loadable } from "@/components/common/QueryView";
import { quizzesApi } from "@/services/quizzes";

const { usePracticeQuery } = quizzesApi;

export function usePractice(attemptId: string): Loadable<Practice> {
  return usePracticeQuery(attemptId, { refetchOnFocus: false, refetchOnReconnect: false });
}
