import { topicKey } from "@companion/core/community/topics";
import type { Post } from "@companion/core/contracts/community";
import { communityApi } from "@/services/community";
import { useAppSelector } from "@/store/hooks";
import { pendingPayloadsSelector } from "@/store/outbox/selectors";
import { usePagedList, type PagedList } from "../usePagedList";
import { useRefetchOnReturn } from "../useRefetchOnReturn";
import { useUser } from "../useUser";
import { withPendingPosts, type Shown } from "./pending";

const selectQueuedPosts = pendingPayloadsSelector("post");

/** The names of the topics in use, busiest first. */
export function useTopics(): string[] {
  useRefetchOnReturn(communityApi.useTopicsQuery(undefined).refetch);
  return useAppSelector(({ savedCommunity }) => savedCommunity.topics).map(({ name }) => name);
}

/** A null topic means all of them. */
export function useFeed(topic: string | null): PagedList<Shown<Post>> {
  const inTopic = (post: { topic: string }): boolean => topic === null || topicKey(post.topic) === topicKey(topic);
  const saved = useAppSelector(({ savedCommunity }) => savedCommunity.feed)?.filter(inTopic);
  // The saved page may simply not reach back to this topic's posts.
  const isTelling = topic === null || Boolean(saved?.length);
  const list = usePagedList(communityApi.useFeedInfiniteQuery(topic), isTelling ? saved : undefined);
  useRefetchOnReturn(list.refetch);

  const queued = useAppSelector(selectQueuedPosts).filter(inTopic);
  const user = useUser();
  const hasAny = list.data !== undefined || queued.length > 0;
  return { ...list, data: hasAny ? withPendingPosts(list.data ?? [], queued, user) : undefined };
}
