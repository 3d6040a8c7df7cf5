import type { List } from "@companion/core/contracts/common";
import type { CatalogCourse } from "@companion/core/contracts/courses";
import { and, eq, sql } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { cardJoins, courseSummaryFields } from "../enrollments/cards";
import { enrollments } from "../enrollments/tables";
import { courses } from "./tables";

const catalogOfTenant = prepared((db) =>
  db
    .select({
      ...courseSummaryFields,
      totalLessons: courses.totalLessons,
      enrolled: sql<boolean>`${enrollments.id} is not null`,
    })
    .from(courses)
    .leftJoin(enrollments, cardJoins.enrollment)
    .where(and(eq(courses.tenantId, sql.placeholder("tenantId")), courses.selfEnroll))
    .orderBy(courses.title, courses.id)
    .prepare("catalog_of_tenant"),
);

export async function showCatalog(caller: Caller, { db }: Platform): Promise<List<CatalogCourse>> {
  return { items: await catalogOfTenant(db).execute({ userId: caller.id, tenantId: caller.tenantId }) };
}
