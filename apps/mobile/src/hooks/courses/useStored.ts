import type { Loadable } from "@/components/common/QueryView";
import { useRefetchOnReturn } from "../useRefetchOnReturn";

/** Stored data with the state of the request that refreshes it, which runs again when the screen is returned to. */
export function useStored<Data>(data: Data | undefined, request: Loadable<null>): Loadable<Data> {
  const { error, isFetching, refetch } = request;
  useRefetchOnReturn(refetch);
  return { data, error, isFetching, refetch };
}
