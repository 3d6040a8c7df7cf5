import type { Comment, Post } from "@companion/core/contracts/community";
import type { Loadable } from "@/components/common/QueryView";
import { communityApi } from "@/services/community";
import { useAppSelector } from "@/store/hooks";
import { pendingPayloadsSelector } from "@/store/outbox/selectors";
import { useUser } from "../useUser";
import { withPendingComments, type Shown } from "./pending";

export interface ShownThread {
  post: Post;
  comments: Shown<Comment>[];
  /** False while only the feed's copy of the post is at hand. */
  hasComments: boolean;
}

const selectQueuedComments = pendingPayloadsSelector("comment");

export function useThread(postId: string): Loadable<ShownThread> {
  const { currentData, error, isFetching, refetch } = communityApi.useThreadQuery(postId);
  const saved = useAppSelector(({ savedCommunity }) => savedCommunity);
  const queued = useAppSelector(selectQueuedComments).filter((comment) => comment.postId === postId);
  const user = useUser();

  const thread = currentData ?? saved.threads.find(({ id }) => id === postId);
  const post = thread ?? saved.feed?.find(({ id }) => id === postId);
  const comments = withPendingComments(thread?.comments ?? [], queued, user);
  return { data: post && { post, comments, hasComments: thread !== undefined }, error, isFetching, refetch };
}

/** A refresh that fails must not take the form, and its text, off the screen. */
export function whileWriting(query: Loadable<ShownThread>): Loadable<ShownThread> {
  return query.data ? { ...query, error: undefined } : query;
}
