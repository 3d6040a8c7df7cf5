import { randomUUID } from "node:crypto";
import { placeReply } from "@companion/core/community/threads";
import { DELETED_TEXT, type Comment, type CommentText, type NewComment } from "@companion/core/contracts/community";
import { limits } from "@companion/core/limits";
import { eq, sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { notify, rewordNotifications, withdrawNotifications } from "../notifications/notify";
import { preview } from "../notifications/preview";
import { findComment, lockComment, lockPost, ownedBy, type CommentRow } from "./locking";
import { isGone, readComment } from "./reading";
import { comments, posts, reports } from "./tables";

const causeOf = (commentId: string): string => `comment:${commentId.toLowerCase()}`;

async function adjustCommentCount(tx: Tx, postId: string, change: 1 | -1): Promise<void> {
  await tx
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${change}` })
    .where(eq(posts.id, postId));
}

async function commentIn(tx: Tx, postId: string, id: string): Promise<CommentRow> {
  const comment = await findComment(tx, id);
  if (comment?.postId !== postId) throw notFound("comment");
  return comment;
}

export function addComment(caller: Caller, postId: string, given: NewComment, platform: Platform): Promise<Comment> {
  const { id = randomUUID(), parentId, body } = given;
  return platform.transaction(async (tx) => {
    const post = await lockPost(tx, caller.tenantId, postId);
    const answered = parentId ? await commentIn(tx, post.id, parentId) : undefined;
    const added = await tx
      .insert(comments)
      .values({ id, postId, body, authorId: caller.id, ...placeReply(answered) })
      .onConflictDoNothing()
      .returning({ id: comments.id });
    const isReplay = added.length === 0;
    if (isReplay) return readComment(tx, ownedBy(caller, await commentIn(tx, post.id, id)).id);

    if (isGone(post)) throw notFound("post");
    if (post.commentCount >= limits.commentsInPost) {
      const limit = limits.commentsInPost.toLocaleString("en");
      throw new ApiError(409, "thread_full", `A post holds at most ${limit} comments. Start a new one.`);
    }
    await adjustCommentCount(tx, postId, 1);

    const deepLink = `/posts/${post.id}?commentId=${id.toLowerCase()}`;
    // One cause, so that someone who wrote both the comment and the post hears once.
    const message = { kind: "reply", body: preview(body), deepLink, cause: causeOf(id) } as const;
    for (const [what, original] of Object.entries({ comment: answered, post })) {
      if (!original || original.deleted || original.authorId === caller.id) continue;
      await notify(tx, [original.authorId], {
        ...message,
        title: `Your ${what} has a reply from ${caller.displayName}`,
      });
    }
    return readComment(tx, id);
  });
}

export function editComment(caller: Caller, id: string, { body }: CommentText, platform: Platform): Promise<Comment> {
  return platform.transaction(async (tx) => {
    if (ownedBy(caller, await lockComment(tx, caller.tenantId, id)).deleted) throw notFound("comment");
    await tx.update(comments).set({ body, editedAt: platform.now().toISOString() }).where(eq(comments.id, id));
    await rewordNotifications(tx, causeOf(id), preview(body));
    return readComment(tx, id);
  });
}

export async function eraseComment(tx: Tx, { id, postId, deleted }: CommentRow): Promise<void> {
  if (deleted) return;
  await tx.update(comments).set({ deleted: true, body: DELETED_TEXT, editedAt: null }).where(eq(comments.id, id));
  await tx.delete(reports).where(eq(reports.targetId, id));
  await adjustCommentCount(tx, postId, -1);
  await withdrawNotifications(tx, causeOf(id));
}

export function deleteComment(caller: Caller, id: string, platform: Platform): Promise<void> {
  return platform.transaction(async (tx) =>
    eraseComment(tx, ownedBy(caller, await lockComment(tx, caller.tenantId, id))),
  );
}
