import { sql, type Column, type Placeholder, type SQL } from "drizzle-orm";
import type { Caller } from "../../platform/feature";
import { courseInstructors } from "../courses/tables";
import { enrollments } from "../enrollments/tables";

/** Instructors teach their own courses, and those that name no instructor. The tenant is checked apart. */
export function teaches(caller: Pick<Caller, "role"> & { id: string | Placeholder }, courseId: Column): SQL {
  if (caller.role !== "instructor") return sql`false`;
  return sql`coalesce(
    (select bool_or(${courseInstructors.userId} = ${caller.id}) from ${courseInstructors}
     where ${courseInstructors.courseId} = ${courseId}),
    true)`;
}

export function isEnrolled(caller: Caller, courseId: Column): SQL {
  return sql`exists (
    select from ${enrollments}
    where ${enrollments.userId} = ${caller.id} and ${enrollments.courseId} = ${courseId}
      and ${enrollments.status} <> 'withdrawn')`;
}
