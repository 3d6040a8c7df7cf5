import type { List } from "@companion/core/contracts/common";
import type { Moderated, Moderation, NewReport, ReportedItem } from "@companion/core/contracts/community";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Tx } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Admin, Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { users } from "../accounts/tables";
import { adminChange } from "../audit/adminChange";
import { eraseComment } from "./comments";
import { findComment, lockComment, lockPost } from "./locking";
import { erasePost } from "./posts";
import { comments, posts, reports } from "./tables";

type Target = Pick<ReportedItem, "kind" | "id">;

interface Held {
  postId: string;
  deleted: boolean;
  erase(): Promise<void>;
}

async function lockTarget(tx: Tx, tenantId: string, { kind, id }: Target): Promise<Held> {
  if (kind === "comment") {
    const comment = await lockComment(tx, tenantId, id);
    return { ...comment, erase: () => eraseComment(tx, comment) };
  }
  const post = await lockPost(tx, tenantId, id);
  return { postId: post.id, deleted: post.deleted, erase: () => erasePost(tx, post) };
}

export function report(caller: Caller, target: Target, given: NewReport, platform: Platform): Promise<void> {
  return platform.transaction(async (tx) => {
    const { postId, deleted } = await lockTarget(tx, caller.tenantId, target);
    if (deleted) throw notFound(target.kind);
    await tx
      .insert(reports)
      .values({ postId, targetId: target.id, reporterId: caller.id, reason: given.reason ?? "" })
      .onConflictDoNothing();
  });
}

/** What has waited longest comes first. */
export async function listReported({ tenantId }: Admin, { db }: Platform): Promise<List<ReportedItem>> {
  const authors = alias(users, "authors");
  const rows = await db
    .select({
      id: reports.targetId,
      kind: sql<Target["kind"]>`case when ${comments.id} is null then 'post' else 'comment' end`,
      authorEmail: authors.email,
      postTitle: posts.title,
      body: sql<string>`coalesce(${comments.body}, ${posts.body})`,
      report: { reporterEmail: users.email, reason: reports.reason, createdAt: reports.createdAt },
    })
    .from(reports)
    .innerJoin(posts, eq(posts.id, reports.postId))
    .leftJoin(comments, eq(comments.id, reports.targetId))
    .innerJoin(authors, eq(authors.id, sql`coalesce(${comments.authorId}, ${posts.authorId})`))
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(eq(posts.tenantId, tenantId))
    .orderBy(reports.createdAt);

  const items = new Map<string, ReportedItem>();
  for (const { report, ...target } of rows) {
    const item = items.get(target.id) ?? { ...target, reports: [] };
    item.reports.push(report);
    items.set(target.id, item);
  }
  return { items: [...items.values()] };
}

/** Removes a post or comment, reported or not, or keeps it and clears its reports. */
export function moderate(admin: Admin, id: string, { verdict }: Moderation, platform: Platform): Promise<Moderated> {
  const change = { action: `community.${verdict}`, details: { id }, isSmall: true };
  return adminChange(admin, change, platform, async (tx) => {
    const kind = (await findComment(tx, id)) ? "comment" : "post";
    const target = await lockTarget(tx, admin.tenantId, { kind, id });
    if (verdict === "dismiss") {
      const cleared = await tx.delete(reports).where(eq(reports.targetId, id)).returning({ id: reports.targetId });
      return { kind, changed: cleared.length > 0 };
    }
    await target.erase();
    return { kind, changed: !target.deleted };
  });
}
