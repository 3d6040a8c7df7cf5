import type { Comment } from "@companion/core/contracts/community";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import type { ShownThread } from "@/hooks/community/useThread";
import type { ThreadActions } from "@/hooks/community/useThreadActions";
import { List } from "../common/List";
import { Text } from "../common/Text";
import { CommentRow } from "./CommentRow";
import { PostHead } from "./PostHead";

interface ThreadListProps {
  thread: ShownThread;
  actions: ThreadActions;
  /** The comment to bring into view. */
  commentId: string | undefined;
  onRefresh(): unknown;
}

export function ThreadList({ thread, actions, commentId, onRefresh }: ThreadListProps): ReactElement {
  const { post, comments, hasComments } = thread;
  const list = useRef<FlashListRef<Comment>>(null);
  const [isDrawn, setDrawn] = useState(false);
  const index = comments.findIndex(({ id }) => id === commentId);
  const reveal = useEffectEvent(() => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  // A notification may name a comment that the saved thread does not have yet.
  const canReveal = isDrawn && index >= 0;
  useEffect(() => {
    if (canReveal) reveal();
  }, [canReveal, commentId]);

  return (
    <List
      ref={list}
      data={comments}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CommentRow comment={item} actions={actions} />}
      ItemSeparatorComponent={null}
      onLoad={() => setDrawn(true)}
      onRefresh={onRefresh}
      ListHeaderComponent={<PostHead post={post} actions={actions} />}
      ListEmptyComponent={
        <Text tone="muted" className="py-3">
          {hasComments || post.commentCount === 0 ? "No comments yet. Be the first." : "Comments have not loaded yet."}
        </Text>
      }
    />
  );
}
