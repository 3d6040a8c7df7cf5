import {
  commentText,
  postText,
  type Comment,
  type CommentText,
  type Post,
  type PostText,
} from "@companion/core/contracts/community";
import { useState } from "react";
import { newId } from "@/device/newId";
import { communityApi } from "@/services/community";
import { useAppDispatch } from "@/store/hooks";
import { enqueue } from "@/store/outbox/queue";
import { useAppNavigation } from "../useAppNavigation";
import { useDraft, type Draft } from "../useDraft";

/** A new post waits in the Outbox; an edit needs the server at once. */
export function usePostDraft(edited: Post | undefined, topic: string): Draft<PostText> {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const [edit] = communityApi.useEditWritingMutation();
  return useDraft(postText, edited ?? { topic, title: "", body: "" }, async (text) => {
    if (edited) {
      await edit({ kind: "post", id: edited.id, text }).unwrap();
      return navigation.goBack;
    }
    dispatch(enqueue("post", { ...text, id, writtenAt: new Date().toISOString() }, `Post “${text.title}”`));
    return () =>
      navigation.popTo("Tabs", { screen: "Community", params: { topic: text.topic === topic ? topic : undefined } });
  });
}

export function useCommentDraft(
  post: Post,
  { edited, parentId }: { edited?: Comment; parentId?: string },
): Draft<CommentText> {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const [edit] = communityApi.useEditWritingMutation();
  return useDraft(commentText, { body: edited?.body ?? "" }, async (text) => {
    if (edited) {
      await edit({ kind: "comment", id: edited.id, text }).unwrap();
      return navigation.goBack;
    }
    const queued = { ...text, id, postId: post.id, parentId, writtenAt: new Date().toISOString() };
    dispatch(enqueue("comment", queued, `Comment on “${post.title}”`));
    return () => navigation.popTo("PostDetail", { postId: post.id, commentId: id });
  });
}
