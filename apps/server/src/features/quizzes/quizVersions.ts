import type { QuizContent } from "@companion/core/quizzes/quizContent";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { onlyRow, type Db } from "../../platform/database/database";
import { quizVersions } from "./tables";

const CACHED_CHARACTERS = 16_000_000;

// A version never changes, so no server's copy can go stale.
const cache = new LRUCache<string, QuizContent>({
  maxSize: CACHED_CHARACTERS,
  sizeCalculation: (content) => JSON.stringify(content).length,
});

export async function loadVersion(db: Db, id: string): Promise<QuizContent> {
  const cached = cache.get(id);
  if (cached) return cached;
  const { content } = onlyRow(await db.select().from(quizVersions).where(eq(quizVersions.id, id)));
  cache.set(id, content);
  return content;
}

export async function addVersion(db: Db, content: QuizContent): Promise<string> {
  return onlyRow(await db.insert(quizVersions).values({ content }).returning({ id: quizVersions.id })).id;
}

/** As JSON, since a stored version has lost its undefined fields. */
export function isSameContent(one: QuizContent, other: QuizContent): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}
