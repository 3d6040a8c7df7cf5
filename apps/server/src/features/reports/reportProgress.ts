import type { ProgressReportQuery, ProgressReportRow } from "@companion/core/contracts/progressReport";
import type { Page } from "@companion/core/contracts/common";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { groupMembers, users } from "../accounts/tables";
import { certificates } from "../certificates/tables";
import { courses, lessons } from "../courses/tables";
import { idsNamed } from "../enrollments/findAssignees";
import { enrollments } from "../enrollments/tables";
import { unfinished } from "../enrollments/withdraw";
import { lessonProgress } from "../progress/tables";
import { quizAttempts, quizzes } from "../quizzes/tables";

const PEOPLE_PER_PAGE = { oneCourse: 1_000, allCourses: 100 };

const quizLessons = sql`${lessonProgress} progress
  join ${lessons} lesson on lesson.id = progress.lesson_id and lesson.type = 'quiz'`;
const ofEnrollment = sql`progress.enrollment_id = ${enrollments.id}`;

const rowFields = {
  email: users.email,
  name: users.displayName,
  account: users.standing,
  timezone: users.timezone,
  course: courses.key,
  courseTitle: courses.title,
  // Leaving a course does not undo having completed it.
  status: sql<ProgressReportRow["status"]>`
    case when ${enrollments.completedAt} is null then ${enrollments.status} else 'completed' end`,
  standing: enrollments.standing,
  percent: enrollments.percent,
  source: enrollments.source,
  enrolledAt: enrollments.enrolledAt,
  dueAt: enrollments.dueAt,
  completedAt: enrollments.completedAt,
  bestScore: sql<number | null>`(select floor(avg(best_percent))::int from ${quizLessons} where ${ofEnrollment})`,
  attempts: sql<number>`(
    select count(*)::int from ${quizLessons}
    join ${quizzes} quiz on quiz.lesson_id = lesson.id
    join ${quizAttempts} attempt on attempt.quiz_id = quiz.id and attempt.user_id = progress.user_id
    where ${ofEnrollment})`,
  certificateCode: certificates.verifyCode,
};

/** A row for each enrollment, a page of people at a time, in the order of their emails. */
export async function reportProgress(
  { tenantId }: Admin,
  { course, group, email, cursor = "" }: ProgressReportQuery,
  { db, now }: Platform,
): Promise<Page<ProgressReportRow>> {
  const [courseId] = await idsNamed(db, tenantId, "course", course === undefined ? [] : [course]);
  const [groupId] = await idsNamed(db, tenantId, "group", group === undefined ? [] : [group]);
  const [personId] = await idsNamed(db, tenantId, "person", email === undefined ? [] : [email]);
  // Both filters are written so that they cannot lead the plan. Just after a large import or assignment the planner
  // takes the group or course for tiny, and would read all of it again for every person.
  const membership = sql`(select true from ${groupMembers} where user_id = ${users.id} and group_id = ${groupId})`;
  const inGroup = groupId ? membership : undefined;
  const inCourse = courseId ? sql`${enrollments.courseId}::text = ${courseId}` : undefined;
  const pageSize = courseId ? PEOPLE_PER_PAGE.oneCourse : PEOPLE_PER_PAGE.allCourses;
  const people = await db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(
      and(
        eq(users.tenantId, tenantId),
        gt(users.email, cursor),
        inGroup,
        personId ? eq(users.id, personId) : undefined,
      ),
    )
    .orderBy(users.email)
    .limit(pageSize);

  const late = sql`${enrollments.dueAt} < ${now().toISOString()} and ${unfinished} and ${users.standing} = 'active'`;
  const userIds = people.map(({ id }) => id);
  const items = await db
    .select({ ...rowFields, overdue: sql<boolean>`(${late}) is true` })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.userId))
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .leftJoin(
      certificates,
      and(eq(certificates.userId, users.id), eq(certificates.courseId, courses.id), eq(certificates.revoked, false)),
    )
    .where(and(inArray(enrollments.userId, userIds), inCourse))
    .orderBy(users.email, courses.key);
  return { items, nextCursor: people[pageSize - 1]?.email ?? null };
}
