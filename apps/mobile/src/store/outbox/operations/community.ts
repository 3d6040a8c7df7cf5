import { topicKey } from "@companion/core/community/topics";
import type { Comment, NewComment, Post, PostText } from "@companion/core/contracts/community";
import { communityApi } from "@/services/community";
import type { AppThunk } from "../../types";
import type { Operation } from "../operation";

/** The id is chosen on the device, so the server knows a second sending for what it is. */
interface Queued {
  id: string;
  writtenAt: string;
}

export type QueuedPost = Queued & PostText;
export type QueuedComment = Queued & NewComment & { postId: string };

const { updateQueryData, selectCachedArgsForQuery } = communityApi.util;
const refreshes = (): string[] => ["Community"];

// Each puts the server's record in the pending one's place, so that nothing blinks before the refresh.

const post: Operation<QueuedPost, Post> = {
  request: ({ writtenAt, ...body }) => ({ url: "/posts", method: "POST", body }),
  onSent:
    (_queued, sent): AppThunk =>
    (dispatch, getState) => {
      for (const topic of selectCachedArgsForQuery(getState(), "feed")) {
        if (topic !== null && topicKey(topic) !== topicKey(sent.topic)) continue;
        dispatch(
          updateQueryData("feed", topic, ({ pages: [first] }) => {
            if (first?.items.every(({ id }) => id !== sent.id)) first.items.unshift(sent);
          }),
        );
      }
    },
  refreshes,
};

const comment: Operation<QueuedComment, Comment> = {
  request: ({ postId, writtenAt, ...body }) => ({ url: `/posts/${postId}/comments`, method: "POST", body }),
  onSent:
    ({ postId }, sent): AppThunk =>
    (dispatch) => {
      dispatch(
        updateQueryData("thread", postId, ({ comments }) => {
          if (comments.every(({ id }) => id !== sent.id)) comments.push(sent);
        }),
      );
    },
  refreshes,
};

export const communityOperations = { post, comment };
