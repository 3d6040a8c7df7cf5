import type { Enrollment } from "@companion/core/contracts/courses";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import { idParam, preparedSql } from "../../platform/database/preparedSql";
import { ApiError, notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { courses } from "../courses/tables";
import { cardRows, cardsOf, type CardRow } from "./cards";
import { enroll } from "./enroll";
import { enrollments } from "./tables";
import { withdraw } from "./withdraw";

function own(caller: Caller, id: string): SQL | undefined {
  return and(eq(enrollments.id, id), eq(enrollments.userId, caller.id));
}

const inCatalog = prepared((db) =>
  db
    .select({ id: courses.id })
    .from(courses)
    .where(
      and(
        eq(courses.id, sql.placeholder("courseId")),
        eq(courses.tenantId, sql.placeholder("tenantId")),
        courses.selfEnroll,
      ),
    )
    .prepare("in_catalog"),
);

const cardOfCourse = preparedSql<{ userId: string; courseId: string }, CardRow>(
  "card_of_course",
  sql`select * from ${cardRows} card where "courseId" = ${idParam("courseId")}`,
);

export function selfEnroll(caller: Caller, courseId: string, platform: Platform): Promise<Enrollment> {
  return platform.transaction(async (tx) => {
    const [open] = await inCatalog(tx).execute({ courseId, tenantId: caller.tenantId });
    if (open) {
      await enroll(tx, courseId, [{ userId: caller.id, dueAt: null }], "self", { now: platform.now(), dueRule: null });
    }
    const [card] = await cardsOf(tx, await cardOfCourse(tx, { userId: caller.id, courseId }));
    if (!card) throw notFound("course");
    return card;
  });
}

export function leaveCourse(caller: Caller, id: string, platform: Platform): Promise<void> {
  return platform.transaction(async (tx) => {
    const [enrollment] = await tx.select().from(enrollments).where(own(caller, id)).for("no key update");
    if (!enrollment) throw notFound("enrollment");
    if (enrollment.status === "withdrawn") return;
    if (enrollment.source !== "self") {
      throw new ApiError(403, "assigned", "This course was assigned to you, so only an administrator can remove it.");
    }
    await withdraw(tx, enrollment.courseId, eq(enrollments.id, id));
  });
}

export async function starCourse(caller: Caller, id: string, starred: boolean, { db }: Platform): Promise<void> {
  const found = await db.update(enrollments).set({ starred }).where(own(caller, id)).returning({ id: enrollments.id });
  if (found.length === 0) throw notFound("enrollment");
}
