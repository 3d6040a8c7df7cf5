import { and, eq } from "drizzle-orm";
import { onlyRow, type Tx } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import { comments, posts } from "./tables";

export type PostRow = typeof posts.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;

/** Every change to a thread holds its post's row, so that counts and notifications stay in step with the text. */
export async function lockPost(tx: Tx, tenantId: string, id: string): Promise<PostRow> {
  const [post] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), eq(posts.tenantId, tenantId)))
    .for("no key update");
  if (!post) throw notFound("post");
  return post;
}

export async function lockComment(tx: Tx, tenantId: string, id: string): Promise<CommentRow> {
  const threads = await tx
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(comments, eq(comments.postId, posts.id))
    .where(and(eq(comments.id, id), eq(posts.tenantId, tenantId)))
    .for("no key update", { of: posts });
  if (threads.length === 0) throw notFound("comment");
  // Read apart, as the join would show the comment as it was before any wait for the lock.
  return onlyRow(await tx.select().from(comments).where(eq(comments.id, id)));
}

/** Colleagues can read each other's writing, but to changes it is as absent as anything else of theirs. */
export function ownedBy<Row extends { authorId: string }>(caller: Caller, row: Row): Row {
  if (row.authorId !== caller.id) throw new ApiError(404, "not_found", "Only its author can change this.");
  return row;
}
