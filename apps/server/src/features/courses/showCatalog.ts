import type { List } from "@companion/core/contracts/common";
import type { CatalogCourse } from "@companion/core/contracts/courses";
import { sql } from "drizzle-orm";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { enrollments } from "../enrollments/tables";
import { courseSummary } from "../access/courseSummaries";
import { courses } from "./tables";

const catalogOfTenant = preparedSql<{ userId: string; tenantId: string }, CatalogCourse>(
  "catalog_of_tenant",
  sql`select ${courseSummary}, course.total_lessons "totalLessons", enrollment.id is not null as enrolled
      from ${courses} course
      left join ${enrollments} enrollment on enrollment.course_id = course.id
        and enrollment.user_id = ${idParam("userId")} and enrollment.status <> 'withdrawn'
      where course.tenant_id = ${idParam("tenantId")} and course.self_enroll
      order by course.title, course.id`,
);

export async function showCatalog(caller: Caller, { db }: Platform): Promise<List<CatalogCourse>> {
  return { items: await catalogOfTenant(db, { userId: caller.id, tenantId: caller.tenantId }) };
}
