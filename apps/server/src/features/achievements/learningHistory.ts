import type { LearningHistory } from "@companion/core/achievements/achievements";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import { prepared, type Db } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import { lessons } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { lessonDays, lessonProgress } from "../progress/tables";

const userId = sql.placeholder("userId");

const finishedLessons = prepared((db) =>
  db
    .select({
      completedAt: sql`${lessonProgress.completedAt}`.mapWith(lessonProgress.completedAt),
      fullMarks: sql<boolean>`${lessons.type} = 'quiz' and ${lessonProgress.bestPercent} is not distinct from 100`,
    })
    .from(enrollments)
    .innerJoin(lessonProgress, eq(lessonProgress.enrollmentId, enrollments.id))
    .innerJoin(lessons, eq(lessons.id, lessonProgress.lessonId))
    .where(and(eq(enrollments.userId, userId), isNotNull(lessonProgress.completedAt)))
    .orderBy(lessonProgress.completedAt)
    .prepare("finished_lessons"),
);

const finishedCourses = prepared((db) =>
  db
    .select({ completedAt: sql`${enrollments.completedAt}`.mapWith(enrollments.completedAt), dueAt: enrollments.dueAt })
    .from(enrollments)
    .where(and(eq(enrollments.userId, userId), isNotNull(enrollments.completedAt)))
    .orderBy(enrollments.completedAt)
    .prepare("finished_courses"),
);

const daysOfLearning = prepared((db) =>
  db
    .select({ day: lessonDays.day, seconds: sql<number>`sum(${lessonDays.seconds})::int` })
    .from(lessonDays)
    .where(eq(lessonDays.userId, userId))
    .groupBy(lessonDays.day)
    .orderBy(lessonDays.day)
    .prepare("days_of_learning"),
);

export async function learningHistory({ id, timezone }: Caller, db: Db): Promise<LearningHistory> {
  const [lessons, courses, days] = await Promise.all([
    finishedLessons(db).execute({ userId: id }),
    finishedCourses(db).execute({ userId: id }),
    daysOfLearning(db).execute({ userId: id }),
  ]);
  return { lessons, courses, days, timezone };
}
