import { fileLimit } from "@companion/core/assignments/fileRules";
import type { PublishedAssignment } from "@companion/core/contracts/publishing";
import { eq } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { differs } from "../../platform/database/differs";
import { assignments } from "./tables";

/** Work already handed in keeps its status and the score that it is out of. Returns whether anything changed. */
export async function publishAssignment(
  tx: Tx,
  { lessonId }: { lessonId: string },
  published: PublishedAssignment,
): Promise<boolean> {
  const dueAt = published.dueAt && new Date(published.dueAt).toISOString();
  const fields = { ...published, lessonId, dueAt, maxFiles: fileLimit(published.maxFiles) };
  const [before] = await tx.select().from(assignments).where(eq(assignments.lessonId, lessonId));
  if (before && !differs(before, fields)) return false;
  await tx.insert(assignments).values(fields).onConflictDoUpdate({ target: assignments.lessonId, set: fields });
  return true;
}
