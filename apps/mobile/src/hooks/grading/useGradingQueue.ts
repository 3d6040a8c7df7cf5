import type { GradingQuery, GradingRow } from "@companion/core/contracts/grading";
import type { Loadable } from "@/components/common/QueryView";
import { gradingApi } from "@/services/grading";

const { useGradingQueueInfiniteQuery } = gradingApi;

export interface Queue extends Loadable<GradingRow[]> {
  waitingCount: number | undefined;
  loadMore(): void;
}

export function useGradingQueue(status: GradingQuery["status"]): Queue {
  const { data, currentData, error, isFetching, refetch, hasNextPage, fetchNextPage } =
    useGradingQueueInfiniteQuery(status);
  return {
    data: currentData?.pages.flatMap(({ items }) => items),
    error,
    isFetching,
    refetch,
    waitingCount: data?.pages[0]?.waitingCount,
    loadMore: () => hasNextPage && !isFetching && void fetchNextPage(),
  };
}
