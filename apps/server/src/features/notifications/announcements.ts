import { randomUUID } from "node:crypto";
import type { List } from "@companion/core/contracts/common";
import type { Announcement, NewAnnouncement, TaughtCourse } from "@companion/core/contracts/notifications";
import { and, eq, getTableColumns, or, type SQL } from "drizzle-orm";
import type { Db } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { isEnrolled, teaches } from "../access/courseTies";
import { users } from "../accounts/tables";
import { courses } from "../courses/tables";
import { notifyCourse } from "./notifyCourse";
import { preview } from "./preview";
import { announcements } from "./tables";

function taughtCourses(db: Db, caller: Caller, condition?: SQL): Promise<TaughtCourse[]> {
  return db
    .select({ id: courses.id, title: courses.title })
    .from(courses)
    .where(and(eq(courses.tenantId, caller.tenantId), teaches(caller, courses.id), condition))
    .orderBy(courses.title);
}

export async function listTaughtCourses(caller: Caller, { db }: Platform): Promise<List<TaughtCourse>> {
  return { items: await taughtCourses(db, caller) };
}

export async function showAnnouncement(caller: Caller, id: string, db: Db): Promise<Announcement> {
  const [found] = await db
    .select({ ...getTableColumns(announcements), courseTitle: courses.title, authorName: users.displayName })
    .from(announcements)
    .innerJoin(courses, eq(courses.id, announcements.courseId))
    .innerJoin(users, eq(users.id, announcements.authorId))
    .where(
      and(
        eq(announcements.id, id),
        eq(courses.tenantId, caller.tenantId),
        or(isEnrolled(caller, courses.id), teaches(caller, courses.id)),
      ),
    );
  if (!found) throw notFound("announcement");
  return found;
}

export function announce(
  caller: Caller,
  courseId: string,
  { id = randomUUID(), title, body }: NewAnnouncement,
  platform: Platform,
): Promise<Announcement> {
  return platform.transaction(async (tx) => {
    const [course] = await taughtCourses(tx, caller, eq(courses.id, courseId));
    if (!course) throw notFound("course");
    const [added] = await tx
      .insert(announcements)
      .values({ id, courseId, authorId: caller.id, title, body })
      .onConflictDoNothing()
      .returning();
    if (!added) return showAnnouncement(caller, id, tx);
    await notifyCourse(tx, courseId, {
      kind: "announcement",
      title,
      body: `${course.title}: ${preview(body)}`,
      deepLink: `/announcements/${id}`,
    });
    return { ...added, courseTitle: course.title, authorName: caller.displayName };
  });
}
