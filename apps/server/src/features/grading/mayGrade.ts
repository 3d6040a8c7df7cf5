import { and, eq, ne, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Caller } from "../../platform/feature";
import { teaches } from "../access/courseTies";
import { lessons } from "../courses/tables";
import { gradingItems } from "./tables";

type Grader = Pick<Caller, "role"> & Record<"id" | "tenantId", string | Placeholder>;

/** Stands for the caller in a prepared statement, which is then run for instructors only. */
export const anyInstructor: Grader = {
  role: "instructor",
  id: sql.placeholder("graderId"),
  tenantId: sql.placeholder("tenantId"),
};

/** An instructor grades the courses that they teach, but never their own work. It needs `lessons` joined. */
export function mayGrade(caller: Grader): SQL | undefined {
  const { tenantId, userId } = gradingItems;
  return and(eq(tenantId, caller.tenantId), ne(userId, caller.id), teaches(caller, lessons.courseId));
}
