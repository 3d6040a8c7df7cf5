import { createApi } from "@reduxjs/toolkit/query/react";
import { baseQuery } from "@/api/baseQuery";

export { asRequestError, isPassing, unreachable, type RequestError } from "@/api/requestError";

/**
 * Each area adds its endpoints with `api.injectEndpoints`, and tags of its own with `api.enhanceEndpoints`.
 * "Progress" is shared: whatever shows progress provides it, and whatever moves progress invalidates it.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ["Progress"],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
