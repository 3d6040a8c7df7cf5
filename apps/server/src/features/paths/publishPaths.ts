import { isDeepStrictEqual } from "node:util";
import type { PublishedPath, PublishOutcome } from "@companion/core/contracts/publishing";
import { and, eq } from "drizzle-orm";
import { onlyRow, type Tx } from "../../platform/database/database";
import { enroll } from "../enrollments/enroll";
import { courseIdsOfPath } from "../enrollments/grant";
import { enrollments } from "../enrollments/tables";
import { withdraw } from "../enrollments/withdraw";
import { coursesChanged } from "../progress/storeWrite";
import { pathEnrollments, paths, pathSteps } from "./tables";

type ResolvedPath = PublishedPath & { courseIds: string[] };

/** Those on the path gain its new courses, and lose those that it dropped unless they have begun them. */
async function moveLearners(tx: Tx, pathId: string, before: string[], after: string[], now: Date): Promise<void> {
  const learners = await tx.select().from(pathEnrollments).where(eq(pathEnrollments.pathId, pathId));
  // A course added after the path fell due does not arrive overdue.
  const seats = learners.map(({ userId, dueAt }) => ({
    userId,
    dueAt: dueAt && dueAt > now.toISOString() ? dueAt : null,
  }));
  for (const courseId of after.filter((id) => !before.includes(id))) {
    await enroll(tx, courseId, seats, "path", { now, dueRule: null, keepEarlierDue: true });
  }
  for (const courseId of before.filter((id) => !after.includes(id))) {
    await withdraw(tx, courseId, eq(enrollments.source, "path"), eq(enrollments.status, "not_started"));
  }
  tx.emit(coursesChanged(learners.map(({ userId }) => userId)));
}

async function publishPath(tx: Tx, tenantId: string, path: ResolvedPath, now: Date): Promise<PublishOutcome> {
  const { key, title, summary, courseIds } = path;
  const [known] = await tx
    .select()
    .from(paths)
    .where(and(eq(paths.tenantId, tenantId), eq(paths.key, key)));
  const before = known ? await courseIdsOfPath(tx, known.id) : [];
  if (known?.title === title && known.summary === summary && isDeepStrictEqual(before, courseIds)) return "unchanged";

  const { id: pathId } = onlyRow(
    await tx
      .insert(paths)
      .values({ tenantId, key, title, summary })
      .onConflictDoUpdate({ target: [paths.tenantId, paths.key], set: { title, summary } })
      .returning({ id: paths.id }),
  );
  await tx.delete(pathSteps).where(eq(pathSteps.pathId, pathId));
  await tx
    .insert(pathSteps)
    .values(courseIds.map((courseId, order) => ({ pathId, courseId, order, previousCourseId: courseIds[order - 1] })));
  if (known) await moveLearners(tx, pathId, before, courseIds, now);
  return known ? "updated" : "added";
}

/** Call it once the paths' courses have been published. */
export async function publishPaths(
  tx: Tx,
  tenantId: string,
  published: readonly ResolvedPath[],
  now: Date,
): Promise<PublishOutcome[]> {
  const outcomes: PublishOutcome[] = [];
  for (const path of published) outcomes.push(await publishPath(tx, tenantId, path, now));
  return outcomes;
}
