import type { AlreadyPublished } from "@companion/core/contracts/publishing";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { certificateTemplates, courses, lessons } from "../courses/tables";
import { paths, pathSteps } from "../paths/tables";
import { idsByKey, instructorIds } from "./ids";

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
