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

export interface StoredAssignment {
  assignment: Omit<Assignment, "serverTime" | "submission">;
  submission: typeof submissions.$inferSelect | null;
  /** What the work was out of when it was handed in. */
  outOf: number | null;
  grade: number | null;
  feedback: string | null;
  gradedBy: string | null;
  graderName: string | null;
}

/** Checks no access. */
export async function readAssignment(caller: Caller, id: string, db: Db): Promise<StoredAssignment> {
  const [found] = await withSubmission(db).execute({ id, userId: caller.id });
  if (!found) throw notFound("assignment");
  return found;
}

export function asShown({ assignment, submission, outOf, ...grade }: StoredAssignment, now: Date): Assignment {
  return {
    ...assignment,
    maxScore: outOf ?? assignment.maxScore,
    serverTime: now.toISOString(),
    submission: submission && { ...submission, ...grade },
  };
}

export async function showAssignment(caller: Caller, id: string, now: Date, db: Db): Promise<Assignment> {
  const stored = await readAssignment(caller, id, db);
  await openLesson(db, caller, stored.assignment.lessonId);
  return asShown(stored, now);
}
