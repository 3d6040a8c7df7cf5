import type { CourseProgress } from "@companion/core/contracts/courses";
import { courseProgressOf, type EnrollmentHistory } from "@companion/core/courses/courseProgress";
import { sql } from "drizzle-orm";
import { studiedLessons } from "../access/lessonRecords";
import type { Study } from "../access/readStudy";

/** What an enrollment stores so that no list has to compute it. */
export type CourseFigures = CourseProgress & EnrollmentHistory;

export function courseFigures(
  { lessons, estimatedMinutes, records }: Pick<Study, "lessons" | "estimatedMinutes" | "records">,
  { completedAt, lastLessonId }: EnrollmentHistory,
  completedAtIfDone: () => string,
): CourseFigures {
  const history = { completedAt, lastLessonId };
  const progress = courseProgressOf(studiedLessons(lessons, records), estimatedMinutes, history);
  const justCompleted = progress.status === "completed" && completedAt === null;
  return Object.assign(progress, { lastLessonId, completedAt: justCompleted ? completedAtIfDone() : completedAt });
}

/** The figures of someone who has opened nothing. */
export function startingFigures(course: Pick<Study, "lessons" | "estimatedMinutes">): CourseProgress {
  const history = { completedAt: null, lastLessonId: null };
  return courseProgressOf(course.lessons, course.estimatedMinutes, history);
}

/** The columns of JSON figures, for `json_to_record(…) as figures(…)`. */
export const figureColumns = sql.raw(`status text, percent int, "completedLessons" int, "totalLessons" int,
  "minutesLeft" int, standing text, "hasNewContent" boolean, "nextLesson" json, "completedAt" timestamptz`);

/** Copies `figures` to the enrollment being updated. */
export const storeFigures = sql.raw(`revision = revision + 1, status = figures.status, percent = figures.percent,
  completed_lessons = figures."completedLessons", total_lessons = figures."totalLessons",
  minutes_left = figures."minutesLeft", standing = figures.standing, has_new_content = figures."hasNewContent",
  next_lesson = figures."nextLesson", completed_at = figures."completedAt"`);
