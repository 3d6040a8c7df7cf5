import { commentText, postText, type CommentText, type Post, type PostText } from "@companion/core/contracts/community";
import { useState } from "react";
import { newId } from "@/device/newId";
import { communityApi } from "@/services/community";
import { useAppDispatch } from "@/store/hooks";
import { enqueue } from "@/store/outbox/queue";
import { useAppNavigation } from "../useAppNavigation";
import { useDraft, type Draft } from "../useDraft";
import type { ShownThread } from "./useThread";

/** A new post waits in the Outbox; an edit needs the server at once. */
export function usePostDraft(edited: Post | undefined, topic: string | undefined): Draft<PostText> {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const [edit] = communityApi.useEditWritingMutation();
  const initial = edited ?? { topic: topic ?? "General", title: "", body: "" };
  return useDraft({ schema: postText, initial, keptAs: `post/${edited?.id ?? "new"}` }, async (text) => {
    if (edited) {
      await edit({ kind: "post", id: edited.id, text }).unwrap();
      return navigation.goBack;
    }
    dispatch(
      enqueue("post", { ...text, id, writtenAt: new Date().toISOString() }, `Post “${text.title}”: ${text.body}`),
    );
    // The feed drops a filter that would hide the new post.
    return () =>
      navigation.popTo("Tabs", { screen: "Community", params: { topic: text.topic === topic ? topic : undefined } });
  });
}

/** With an `editedId` it changes that comment, and never writes a new one, even once that one has gone. */
export function useCommentDraft(
  { post, comments }: ShownThread,
  { editedId, parentId }: { editedId?: string; parentId?: string },
): Draft<CommentText> {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const [edit] = communityApi.useEditWritingMutation();
  const body = comments.find((comment) => comment.id === editedId)?.body ?? "";
  const keptAs = editedId ? `comment/${editedId}` : `reply/${parentId ?? post.id}`;
  return useDraft({ schema: commentText, initial: { body }, keptAs }, async (text) => {
    if (editedId) {
      await edit({ kind: "comment", id: editedId, text }).unwrap();
      return navigation.goBack;
    }
    const queued = { ...text, id, postId: post.id, parentId, writtenAt: new Date().toISOString() };
    dispatch(enqueue("comment", queued, `Comment “${text.body}”`));
    return () => navigation.popTo("PostDetail", { postId: post.id, commentId: id });
  });
}
