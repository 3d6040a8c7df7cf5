import type { List, OkReply } from "@companion/core/contracts/common";
import type { CommentText, FeedPage, PostText, Thread, Topic } from "@companion/core/contracts/community";
import { api } from "./api";
import { byCursor } from "./paging";

/** A post or a comment. */
export interface Writing {
  kind: "post" | "comment";
  id: string;
}

const pathOf = ({ kind, id }: Writing): string => `/${kind}s/${encodeURIComponent(id)}`;

/** New posts and comments go through the Outbox instead. */
export const communityApi = api.enhanceEndpoints({ addTagTypes: ["Community"] }).injectEndpoints({
  endpoints: (build) => ({
    topics: build.query<List<Topic>, undefined>({ query: () => "/topics", providesTags: ["Community"] }),
    /** A null topic means all of them. */
    feed: build.infiniteQuery<FeedPage, string | null, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: "/posts",
        params: { topic: queryArg ?? undefined, cursor: pageParam || undefined },
      }),
      providesTags: ["Community"],
    }),
    thread: build.query<Thread, string>({ query: (id) => pathOf({ kind: "post", id }), providesTags: ["Community"] }),
    editWriting: build.mutation<unknown, Writing & { text: PostText | CommentText }>({
      query: (writing) => ({ url: pathOf(writing), method: "PATCH", body: writing.text }),
      invalidatesTags: (saved) => (saved ? ["Community"] : []),
    }),
    deleteWriting: build.mutation<OkReply, Writing>({
      query: (writing) => ({ url: pathOf(writing), method: "DELETE" }),
      invalidatesTags: ["Community"],
    }),
    reportWriting: build.mutation<OkReply, Writing & { reason: string }>({
      query: (writing) => ({ url: `${pathOf(writing)}/reports`, method: "POST", body: { reason: writing.reason } }),
    }),
  }),
});
