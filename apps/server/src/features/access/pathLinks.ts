import type { CourseName } from "@companion/core/contracts/courses";
import { and, eq, ne, sql } from "drizzle-orm";
import { alias, QueryBuilder } from "drizzle-orm/pg-core";
import { drizzleOptions } from "../../platform/database/database";
import { courses } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { pathEnrollments, pathSteps } from "../paths/tables";

const unfinished = alias(enrollments, "unfinished");
const previous = alias(courses, "previous");

/** A row for each course on the paths of the learner `userId`, with its unfinished predecessors. */
export const pathLinks = new QueryBuilder(drizzleOptions)
  .select({
    courseId: pathSteps.courseId,
    waitingFor: sql<CourseName[] | null>`
      jsonb_agg(distinct jsonb_build_object('id', ${previous.id}, 'title', ${previous.title}))
      filter (where ${previous.id} is not null)`.as("waiting_for"),
  })
  .from(pathEnrollments)
  .innerJoin(pathSteps, eq(pathSteps.pathId, pathEnrollments.pathId))
  .leftJoin(
    unfinished,
    and(
      eq(unfinished.userId, pathEnrollments.userId),
      eq(unfinished.courseId, pathSteps.previousCourseId),
      ne(unfinished.status, "completed"),
    ),
  )
  .leftJoin(previous, eq(previous.id, unfinished.courseId))
  .where(eq(pathEnrollments.userId, sql.placeholder("userId")))
  .groupBy(pathSteps.courseId)
  .as("path_links");
