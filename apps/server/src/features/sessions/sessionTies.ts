import { sql, type SQL } from "drizzle-orm";
import type { Caller } from "../../platform/feature";
import { isEnrolled, teaches } from "../access/courseTies";
import { sessionEnrollments, sessions } from "./tables";

/** A session that names no instructor falls to those who teach its course, or to all of them if it has none. */
export function ledBy(caller: Caller): SQL<boolean> {
  if (caller.role !== "instructor") return sql`false`;
  return sql`(${caller.id} = any(${sessions.instructorIds})
    or (cardinality(${sessions.instructorIds}) = 0 and ${teaches(caller, sessions.courseId)}))`;
}

export function bookedBy(caller: Caller): SQL {
  return sql`${sessions.id} in (
    select session_id from ${sessionEnrollments} where user_id = ${caller.id} and status <> 'cancelled')`;
}

/** A session is for those on its course, or for the whole tenant. Leaving the course does not hide a booking. */
export function visibleTo(caller: Caller): SQL {
  return sql`${sessions.tenantId} = ${caller.tenantId} and (
    ${sessions.courseId} is null or ${isEnrolled(caller, sessions.courseId)} or ${bookedBy(caller)} or ${ledBy(caller)})`;
}
