import { readingOrder } from "@companion/core/community/threads";
import { topicKey } from "@companion/core/community/topics";
import type { Comment, FeedPage, FeedQuery, Post, Thread } from "@companion/core/contracts/community";
import { and, desc, eq, getTableColumns, lt, not, sql, type SQL } from "drizzle-orm";
import { onlyRow, prepared, type Db } from "../../platform/database/database";
import { PAGE_FETCH, pageStart, toPage } from "../../platform/database/newestFirst";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { comments, posts } from "./tables";

const author = { authorId: users.id, authorName: users.displayName, authorAvatarUrl: users.avatarUrl };

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle's builders are only usable inferred. */
// What is deleted joins no author, and so names none.
const selectPosts = (db: Db) =>
  db
    .select({ ...getTableColumns(posts), ...author })
    .from(posts)
    .leftJoin(users, and(eq(users.id, posts.authorId), not(posts.deleted)));

const selectComments = (db: Db) =>
  db
    .select({ ...getTableColumns(comments), ...author })
    .from(comments)
    .leftJoin(users, and(eq(users.id, comments.authorId), not(comments.deleted)));
/* eslint-enable @typescript-eslint/explicit-function-return-type */

const givenId = sql.placeholder("id");

const postById = prepared((db) => selectPosts(db).where(eq(posts.id, givenId)).prepare("post_by_id"));
const commentById = prepared((db) => selectComments(db).where(eq(comments.id, givenId)).prepare("comment_by_id"));
const commentsOfPost = prepared((db) =>
  selectComments(db).where(eq(comments.postId, givenId)).orderBy(comments.sequence).prepare("comments_of_post"),
);

/** A deleted post stays, as "[deleted]", for as long as it has comments. */
export function isGone({ deleted, commentCount }: Pick<Post, "deleted" | "commentCount">): boolean {
  return deleted && commentCount === 0;
}
const notGone: SQL = sql`(not ${posts.deleted} or ${posts.commentCount} > 0)`;

export async function readPost(db: Db, id: string): Promise<Post> {
  return onlyRow(await postById(db).execute({ id }));
}

export async function readComment(db: Db, id: string): Promise<Comment> {
  return onlyRow(await commentById(db).execute({ id }));
}

export async function showFeed(caller: Caller, { topic, cursor }: FeedQuery, { db }: Platform): Promise<FeedPage> {
  const inTopic = topic === undefined ? undefined : eq(posts.topicKey, topicKey(topic));
  const rows = await selectPosts(db)
    .where(and(eq(posts.tenantId, caller.tenantId), inTopic, lt(posts.sequence, pageStart(cursor)), notGone))
    .orderBy(desc(posts.sequence))
    .limit(PAGE_FETCH);
  return toPage(rows);
}

export async function showThread(caller: Caller, id: string, { db }: Platform): Promise<Thread> {
  const [post] = await postById(db).execute({ id });
  if (post?.tenantId !== caller.tenantId || isGone(post)) throw notFound("post");
  return { ...post, comments: readingOrder(await commentsOfPost(db).execute({ id })) };
}
