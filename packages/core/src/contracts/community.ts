import { z } from "zod";
import { limits } from "../limits";
import { id, instant, pageOf, pageQuery } from "./common";
import { writtenLine, writtenText } from "./writing";

/** Stands in for the title and body of something deleted that still has replies. */
export const DELETED_TEXT = "[deleted]";

const topicName = writtenLine("a topic", 40);

/** Who wrote something and when. The author is null once it is deleted. */
const byline = {
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  authorAvatarUrl: z.string().nullable(),
  createdAt: instant,
  editedAt: instant.nullable(),
  deleted: z.boolean(),
};

export const post = z.object({
  id: z.string(),
  tenantId: z.string(),
  topic: z.string(),
  title: z.string(),
  body: z.string(),
  commentCount: z.number(),
  ...byline,
});
export type Post = z.infer<typeof post>;

export const comment = z.object({
  id: z.string(),
  postId: z.string(),
  parentId: z.string().nullable(),
  depth: z.number(),
  body: z.string(),
  ...byline,
});
export type Comment = z.infer<typeof comment>;

/** The comments are in reading order: each is followed by its replies, oldest first. */
export const thread = post.extend({ comments: z.array(comment) });
export type Thread = z.infer<typeof thread>;

export const feedQuery = pageQuery.extend({ topic: topicName.optional() });
export type FeedQuery = z.infer<typeof feedQuery>;

export const feedPage = pageOf(post);
export type FeedPage = z.infer<typeof feedPage>;

export const topic = z.object({ name: z.string(), postCount: z.number() });
export type Topic = z.infer<typeof topic>;

export const postText = z.object({
  topic: topicName,
  title: writtenLine("a title", 200),
  body: writtenText("something to post", limits.postCharacters),
});
export type PostText = z.infer<typeof postText>;

export const newPost = postText.extend({ id: id.optional() });
export type NewPost = z.infer<typeof newPost>;

export const postChange = postText.partial();
export type PostChange = z.infer<typeof postChange>;

export const commentText = z.object({ body: writtenText("a comment", limits.commentCharacters) });
export type CommentText = z.infer<typeof commentText>;

export const newComment = commentText.extend({ id: id.optional(), parentId: id.nullish() });
export type NewComment = z.infer<typeof newComment>;

export const newReport = z.object({ reason: z.string().trim().max(500, "Use at most 500 characters").optional() });
export type NewReport = z.infer<typeof newReport>;

/** A post or comment that awaits the administrator, with everyone who reported it. */
export const reportedItem = z.object({
  id: z.string(),
  kind: z.enum(["post", "comment"]),
  authorEmail: z.string(),
  postTitle: z.string(),
  body: z.string(),
  reports: z.array(z.object({ reporterEmail: z.string(), reason: z.string(), createdAt: instant })),
});
export type ReportedItem = z.infer<typeof reportedItem>;

export const moderation = z.object({ verdict: z.enum(["remove", "dismiss"]) });
export type Moderation = z.infer<typeof moderation>;

export const moderated = z.object({ kind: reportedItem.shape.kind, changed: z.boolean() });
export type Moderated = z.infer<typeof moderated>;
