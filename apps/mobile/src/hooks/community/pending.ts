import { placeReply, readingOrder } from "@companion/core/community/threads";
import type { User } from "@companion/core/contracts/accounts";
import type { Comment, Post } from "@companion/core/contracts/community";
import type { QueuedComment, QueuedPost } from "@/store/outbox/operations/community";

/** `pending` marks what still waits in the Outbox. */
export type Shown<Writing> = Writing & { pending?: true };

type Byline = Pick<Post, "authorId" | "authorName" | "authorAvatarUrl" | "createdAt" | "editedAt" | "deleted">;

function pendingByline(author: User, createdAt: string): Shown<Byline> {
  const { id: authorId, displayName: authorName, avatarUrl: authorAvatarUrl } = author;
  return { authorId, authorName, authorAvatarUrl, createdAt, editedAt: null, deleted: false, pending: true };
}

/** A post can be on the server and in the Outbox at once, when the reply to it was lost. It shows once. */
export function withPendingPosts(posts: Post[], queued: QueuedPost[], author: User): Shown<Post>[] {
  const waiting = queued
    .filter(({ id }) => posts.every((post) => post.id !== id))
    .map((post) => ({ ...post, ...pendingByline(author, post.writtenAt), tenantId: author.tenantId, commentCount: 0 }));
  return [...waiting.reverse(), ...posts];
}

/** Each pending comment sits where the server will put it. */
export function withPendingComments(comments: Comment[], queued: QueuedComment[], author: User): Shown<Comment>[] {
  const byId = new Map<string, Shown<Comment>>(comments.map((comment) => [comment.id, comment]));
  for (const { id, postId, parentId, body, writtenAt } of queued) {
    if (byId.has(id)) continue;
    byId.set(id, { id, postId, body, ...placeReply(byId.get(parentId ?? "")), ...pendingByline(author, writtenAt) });
  }
  return readingOrder([...byId.values()]);
}
