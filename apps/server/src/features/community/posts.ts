import { randomUUID } from "node:crypto";
import { topicKey } from "@companion/core/community/topics";
import { DELETED_TEXT, type NewPost, type Post, type PostChange } from "@companion/core/contracts/community";
import { eq } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { lockPost, ownedBy, type PostRow } from "./locking";
import { readPost } from "./reading";
import { posts, reports } from "./tables";
import { recountTopics } from "./topics";

export function addPost(caller: Caller, { id = randomUUID(), ...text }: NewPost, platform: Platform): Promise<Post> {
  const { tenantId } = caller;
  return platform.transaction(async (tx) => {
    const added = await tx
      .insert(posts)
      .values({ ...text, id, tenantId, authorId: caller.id, topicKey: topicKey(text.topic) })
      .onConflictDoNothing()
      .returning({ id: posts.id });
    const isReplay = added.length === 0;
    if (isReplay) ownedBy(caller, await lockPost(tx, tenantId, id));
    else await recountTopics(tx, tenantId, { to: text.topic });
    return readPost(tx, id);
  });
}

export function editPost(caller: Caller, id: string, change: PostChange, platform: Platform): Promise<Post> {
  return platform.transaction(async (tx) => {
    const post = ownedBy(caller, await lockPost(tx, caller.tenantId, id));
    if (post.deleted) throw notFound("post");
    const topic = change.topic ?? post.topic;
    await tx
      .update(posts)
      .set({ ...change, topicKey: topicKey(topic), editedAt: platform.now().toISOString() })
      .where(eq(posts.id, id));
    await recountTopics(tx, post.tenantId, { from: post.topic, to: topic });
    return readPost(tx, id);
  });
}

export async function erasePost(tx: Tx, post: PostRow): Promise<void> {
  if (post.deleted) return;
  await tx
    .update(posts)
    .set({ deleted: true, title: DELETED_TEXT, body: DELETED_TEXT, editedAt: null })
    .where(eq(posts.id, post.id));
  await tx.delete(reports).where(eq(reports.targetId, post.id));
  await recountTopics(tx, post.tenantId, { from: post.topic });
}

export function deletePost(caller: Caller, id: string, platform: Platform): Promise<void> {
  return platform.transaction(async (tx) => erasePost(tx, ownedBy(caller, await lockPost(tx, caller.tenantId, id))));
}
