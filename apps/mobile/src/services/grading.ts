import type {
  GradeRequest,
  GradeSaved,
  GradingItem,
  GradingQuery,
  GradingQueue,
} from "@companion/core/contracts/grading";
import { api } from "./api";

export const gradingApi = api.enhanceEndpoints({ addTagTypes: ["Grading"] }).injectEndpoints({
  endpoints: (build) => ({
    gradingQueue: build.infiniteQuery<GradingQueue, GradingQuery["status"], string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg: status, pageParam }) => ({
        url: "/grading",
        params: { status, cursor: pageParam ?? undefined },
      }),
      providesTags: ["Grading"],
    }),

    gradingItem: build.query<GradingItem, string>({ query: (itemId) => `/grading/${itemId}`, keepUnusedDataFor: 0 }),

    grade: build.mutation<GradeSaved, { itemId: string; isCorrection: boolean } & GradeRequest>({
      query: ({ itemId, isCorrection, ...body }) => ({
        url: `/grading/${itemId}/grade`,
        method: isCorrection ? "PUT" : "POST",
        body,
      }),
      invalidatesTags: ["Grading"],
    }),
  }),
});
