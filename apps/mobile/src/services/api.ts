import { createApi } from "@reduxjs/toolkit/query/react";
import { baseQuery } from "@/api/baseQuery";

export { asRequestError, isGone, isPassing, unreachable, type RequestError } from "@/api/requestError";

/**
 * Each area adds its endpoints with `api.injectEndpoints`, and tags of its own with `api.enhanceEndpoints`.
 * "Progress" is shared: whatever shows progress provides it, and whatever moves progress invalidates it.
 * "Attempts" is apart, so that a submit does not fetch again the result that it has just returned.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ["Progress", "Attempts"],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
