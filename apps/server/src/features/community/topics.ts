import { topicKey } from "@companion/core/community/topics";
import type { List } from "@companion/core/contracts/common";
import type { Topic } from "@companion/core/contracts/community";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { topics } from "./tables";

const TOPICS_OFFERED = 50;

/** The busiest topics first. */
export async function listTopics(caller: Caller, { db }: Platform): Promise<List<Topic>> {
  const items = await db
    .select({ name: topics.name, postCount: topics.postCount })
    .from(topics)
    .where(and(eq(topics.tenantId, caller.tenantId), gt(topics.postCount, 0)))
    .orderBy(desc(topics.postCount), topics.key)
    .limit(TOPICS_OFFERED);
  return { items };
}

/** Counts a post out of one topic, into another, or both. */
export async function recountTopics(tx: Tx, tenantId: string, move: { from?: string; to?: string }): Promise<void> {
  const change = (name: string | undefined, postCount: number): (typeof topics.$inferInsert)[] =>
    name === undefined ? [] : [{ tenantId, key: topicKey(name), name, postCount }];
  const changes = [...change(move.from, -1), ...change(move.to, 1)];
  const staysPut = changes[0]?.key === changes[1]?.key;
  if (staysPut) return;
  await tx
    .insert(topics)
    // In one order, so that two posts trading topics cannot deadlock.
    .values(changes.sort((a, b) => (a.key < b.key ? -1 : 1)))
    .onConflictDoUpdate({
      target: [topics.tenantId, topics.key],
      set: { postCount: sql`${topics.postCount} + excluded.post_count` },
    });
}
