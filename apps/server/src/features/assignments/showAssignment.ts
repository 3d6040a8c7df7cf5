import type { Assignment } from "@companion/core/contracts/assignments";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import { notFound } from "../../platform/errors";
import type { Caller } from "../../platform/feature";
import { openLesson } from "../access/lessonAccess";
import { users } from "../accounts/tables";
import { courses, lessons } from "../courses/tables";
import { gradingItems } from "../grading/tables";
import { assignments, submissions } from "./tables";

export const headingColumns = {
  id: assignments.id,
  lessonId: assignments.lessonId,
  courseId: lessons.courseId,
  title: lessons.title,
  courseTitle: courses.title,
};

const withSubmission = prepared((db) =>
  db
    .select({
      assignment: { ...getTableColumns(assignments), ...headingColumns },
      submission: getTableColumns(submissions),
      outOf: gradingItems.maxScore,
      grade: gradingItems.score,
      feedback: gradingItems.feedback,
      gradedBy: gradingItems.gradedBy,
      graderName: users.displayName,
    })
    .from(assignments)
    .innerJoin(lessons, eq(lessons.id, assignments.lessonId))
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .leftJoin(
      submissions,
      and(eq(submissions.assignmentId, assignments.id), eq(submissions.userId, sql.placeholder("userId"))),
    )
    .leftJoin(gradingItems, eq(gradingItems.submissionId, submissions.id))
    .leftJoin(users, eq(users.id, gradingItems.gradedBy))
    .where(eq(assignments.id, sql.placeholder("id")))
    .prepare("assignment_with_submission"),
);

/** For a caller whose access is already checked. */
export async function readAssignment(caller: Caller, id: string, now: Date, db: Db): Promise<Assignment> {
  const [found] = await withSubmission(db).execute({ id, userId: caller.id });
  if (!found) throw notFound("assignment");
  const { assignment, submission, outOf, ...grade } = found;
  return {
    ...assignment,
    maxScore: outOf ?? assignment.maxScore,
    serverTime: now.toISOString(),
    submission: submission && { ...submission, ...grade },
  };
}

export async function showAssignment(caller: Caller, id: string, now: Date, db: Db): Promise<Assignment> {
  const assignment = await readAssignment(caller, id, now, db);
  await openLesson(db, caller, assignment.lessonId);
  return assignment;
}
