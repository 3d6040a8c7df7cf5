import type { GradingItem } from "@companion/core/contracts/grading";
import type { Loadable } from "@/components/common/QueryView";
import { gradingApi } from "@/services/grading";

const { useGradingItemQuery } = gradingApi;

export function useGradingItem(itemId: string): Loadable<GradingItem> {
  // A quiet refresh would turn a first grade into the correction of someone else's.
  const { currentData, error, isFetching, refetch } = useGradingItemQuery(itemId, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  return { data: currentData, error, isFetching, refetch };
}
