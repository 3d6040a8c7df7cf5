import type { Page } from "@companion/core/contracts/common";
import { useMemo } from "react";
import type { Loadable } from "@/components/common/QueryView";

interface InfiniteQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch(): unknown;
  fetchNextPage(): unknown;
}

export interface PagedList<Item> extends Loadable<Item[]> {
  loadMore(): void;
}

/** An infinite query as one list. `saved` shows until the server has answered. */
export function usePagedList<Item>(query: InfiniteQuery<Item>, saved: Item[] | undefined): PagedList<Item> {
  const { currentData, error, isFetching, hasNextPage, refetch, fetchNextPage } = query;
  const loaded = useMemo(() => currentData?.pages.flatMap(({ items }) => items), [currentData]);
  return {
    data: loaded ?? saved,
    error,
    isFetching,
    refetch,
    loadMore() {
      if (hasNextPage && !isFetching) fetchNextPage();
    },
  };
}
