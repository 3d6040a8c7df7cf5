import assert from "node:assert";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Db } from "../../platform/database/database";
import { outlines, type Outline } from "../courses/tables";

const CACHED_LESSONS = 20_000;

// Each publishing gives the outline a new id, so no server's copy can go stale.
const cache = new LRUCache<string, Outline>({
  maxSize: CACHED_LESSONS,
  sizeCalculation: ({ lessons }) => lessons.length + 1,
});

/** Shared between requests, so never to be changed. Undefined if the course was published again since `id` was read. */
export async function outlineWithId(db: Db, id: string): Promise<Outline | undefined> {
  assert(id, "A course has an outline from its first publishing on.");
  const cached = cache.get(id);
  if (cached) return cached;
  const [stored] = await db.select().from(outlines).where(eq(outlines.id, id));
  if (stored) cache.set(id, stored.outline);
  return stored?.outline;
}
