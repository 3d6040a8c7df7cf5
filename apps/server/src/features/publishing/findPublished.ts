import type { AlreadyPublished } from "@companion/core/contracts/publishing";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { users } from "../accounts/tables";
import { certificateTemplates, courses, lessons } from "../courses/tables";
import { paths, pathSteps } from "../paths/tables";

/** Ids by key, or for people by email. */
export type Ids = ReadonlyMap<string, string>;

export async function idsByKey(
  db: Db,
  table: typeof courses | typeof certificateTemplates,
  tenantId: string,
): Promise<Ids> {
  const rows = await db.select({ key: table.key, id: table.id }).from(table).where(eq(table.tenantId, tenantId));
  return new Map(rows.map(({ key, id }) => [key, id]));
}

export async function instructorIds(db: Db, tenantId: string): Promise<Ids> {
  const rows = await db
    .select({ email: users.email, id: users.id })
    .from(users)
    .where(and(eq(users.tenantId, tenantId), eq(users.role, "instructor")));
  return new Map(rows.map(({ email, id }) => [email, id]));
}

/** For a key that the publication's check has vouched for. */
export function idOf(ids: Ids, key: string): string {
  const id = ids.get(key);
  if (!id) throw new Error(`Nothing has the key "${key}".`);
  return id;
}

export async function findPublished(db: Db, tenantId: string): Promise<AlreadyPublished> {
  return {
    courses: await db
      .select({
        key: courses.key,
        lessonTypes: sql<Record<string, string>>`json_object_agg(${lessons.key}, ${lessons.type})`,
      })
      .from(courses)
      .innerJoin(lessons, eq(lessons.courseId, courses.id))
      .where(eq(courses.tenantId, tenantId))
      .groupBy(courses.id),
    paths: await db
      .select({ key: paths.key, courses: sql<string[]>`json_agg(${courses.key} order by ${pathSteps.order})` })
      .from(paths)
      .innerJoin(pathSteps, eq(pathSteps.pathId, paths.id))
      .innerJoin(courses, eq(courses.id, pathSteps.courseId))
      .where(eq(paths.tenantId, tenantId))
      .groupBy(paths.id),
    certificates: [...(await idsByKey(db, certificateTemplates, tenantId)).keys()],
    instructors: [...(await instructorIds(db, tenantId)).keys()],
  };
}
