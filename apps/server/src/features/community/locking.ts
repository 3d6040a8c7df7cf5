import { and, eq, sql } from "drizzle-orm";
import { onlyRow, prepared, type Tx } from "../../platform/database/database";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import { comments, posts } from "./tables";

export type PostRow = typeof posts.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;

const givenId = sql.placeholder("id");
const inTenant = eq(posts.tenantId, sql.placeholder("tenantId"));

const lockedPost = prepared((db) =>
  db
    .select()
    .from(posts)
    .where(and(eq(posts.id, givenId), inTenant))
    .for("no key update")
    .prepare("lock_post"),
);

const lockedPostOfComment = prepared((db) =>
  db
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(comments, eq(comments.postId, posts.id))
    .where(and(eq(comments.id, givenId), inTenant))
    .for("no key update", { of: posts })
    .prepare("lock_post_of_comment"),
);

const commentRow = prepared((db) => db.select().from(comments).where(eq(comments.id, givenId)).prepare("comment_row"));

/** Every change to a thread holds its post's row, so that counts and notifications stay in step with the text. */
export async function lockPost(tx: Tx, tenantId: string, id: string): Promise<PostRow> {
  const [post] = await lockedPost(tx).execute({ id, tenantId });
  if (!post) throw notFound("post");
  return post;
}

export async function findComment(tx: Tx, id: string): Promise<CommentRow | undefined> {
  return (await commentRow(tx).execute({ id }))[0];
}

export async function lockComment(tx: Tx, tenantId: string, id: string): Promise<CommentRow> {
  if ((await lockedPostOfComment(tx).execute({ id, tenantId })).length === 0) throw notFound("comment");
  // Read apart, as the join would show the comment as it was before any wait for the lock.
  return onlyRow(await commentRow(tx).execute({ id }));
}

/** Colleagues can read each other's writing, but to changes it is as absent as anything else of theirs. */
export function ownedBy<Row extends { authorId: string }>(caller: Caller, row: Row): Row {
  if (row.authorId !== caller.id) throw new ApiError(404, "not_found", "Only its author can change this.");
  return row;
}
