import type { PublishedCourse, PublishedLesson, PublishOutcome } from "@companion/core/contracts/publishing";
import type { CourseReport } from "@companion/core/contracts/publishReport";
import { and, eq, notInArray } from "drizzle-orm";
import { onlyRow } from "../../platform/database/database";
import { differs } from "../../platform/database/differs";
import { courseInstructors, courses } from "../courses/tables";
import { notifyCourse } from "../notifications/notifyCourse";
import { recomputeEnrollments } from "../progress/recomputeEnrollments";
import { idOf } from "./ids";
import type { Publishing } from "./publishing";
import { publishLessons } from "./publishLessons";

export async function publishCourse(publishing: Publishing, course: PublishedCourse): Promise<CourseReport> {
  const { tx, now } = publishing;
  const { id, outcome: details } = await saveDetails(publishing, course);
  const instructorsChanged = await saveInstructors(publishing, id, course.instructors);
  const lessons = await publishLessons(publishing, id, course.modules);

  const changed = details !== "unchanged" || instructorsChanged || lessons.changed;
  const { completed } = changed ? await recomputeEnrollments(tx, id, now) : { completed: 0 };
  if (details !== "added" && lessons.added.length > 0) {
    const title = `New in ${course.title}`;
    await notifyCourse(tx, id, {
      kind: "new_content",
      title,
      body: describeAdded(lessons.added),
      deepLink: `/courses/${id}`,
    });
  }
  return {
    key: course.key,
    id,
    outcome: details === "unchanged" && changed ? "updated" : details,
    lessons: Object.fromEntries(lessons.ids),
    lessonsAdded: lessons.added.length,
    lessonsUpdated: lessons.updated,
    lessonsArchived: lessons.archived,
    enrollmentsCompleted: completed,
  };
}

async function saveDetails(
  { tx, tenantId, templates, pictureUrl }: Publishing,
  { key, title, summary, selfEnroll, estimatedMinutes, cover, certificate }: PublishedCourse,
): Promise<{ id: string; outcome: PublishOutcome }> {
  const coverUrl = cover && pictureUrl(cover.sha256);
  const certificateTemplateId = certificate && idOf(templates, certificate);
  const fields = { title, summary, selfEnroll, estimatedMinutes, coverUrl, certificateTemplateId };

  const [before] = await tx
    .select()
    .from(courses)
    .where(and(eq(courses.tenantId, tenantId), eq(courses.key, key)));
  if (!before) {
    const { id } = onlyRow(
      await tx
        .insert(courses)
        .values({ ...fields, tenantId, key })
        .returning({ id: courses.id }),
    );
    return { id, outcome: "added" };
  }
  if (!differs(before, fields)) return { id: before.id, outcome: "unchanged" };
  await tx.update(courses).set(fields).where(eq(courses.id, before.id));
  return { id: before.id, outcome: "updated" };
}

async function saveInstructors({ tx, instructors }: Publishing, courseId: string, emails: string[]): Promise<boolean> {
  const userIds = emails.map((email) => idOf(instructors, email));
  const others = and(eq(courseInstructors.courseId, courseId), notInArray(courseInstructors.userId, userIds));
  const removed = await tx.delete(courseInstructors).where(others).returning();
  const rows = userIds.map((userId) => ({ courseId, userId }));
  const added =
    rows.length > 0 ? await tx.insert(courseInstructors).values(rows).onConflictDoNothing().returning() : [];
  return removed.length + added.length > 0;
}

function describeAdded([first, ...others]: PublishedLesson[]): string {
  if (others.length === 0) return `There is a new lesson: ${first?.title}`;
  return `There are ${others.length + 1} new lessons, starting with ${first?.title}`;
}
