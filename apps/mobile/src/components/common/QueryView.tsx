import type { ReactElement, ReactNode } from "react";
import { isGone } from "@/hooks/requestErrors";
import { LoadFailure } from "./LoadFailure";
import { RetryBanner } from "./RetryBanner";
import { Spinner } from "./Spinner";

/** What an RTK Query hook returns, or a hook of ours in the same shape. */
export interface Loadable<Data> {
  data?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/**
 * Goes straight inside a `Screen`. With no data it shows a spinner or the failure; with data whose
 * refresh failed, the data under the retry banner.
 */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  if (data === undefined || isGone(error)) {
    return error && !isFetching ? <LoadFailure error={error} onRetry={refetch} /> : <Spinner />;
  }
  return (
    <>
      <RetryBanner error={error} onRetry={refetch} className="mx-4 mb-3" />
      {children(data)}
    </>
  );
}
