import type { LessonContent, LessonState } from "@companion/core/contracts/courses";
import type { StudiedLesson } from "@companion/core/courses/courseProgress";
import { untouchedLesson } from "@companion/core/progress/place";
import { sql } from "drizzle-orm";
import { courses } from "../courses/tables";
import { enrollments } from "../enrollments/tables";
import { lessonProgress } from "../progress/tables";

export type LessonRecord = Omit<typeof lessonProgress.$inferSelect, "enrollmentId" | "userId">;

/** Everything that the learner has done in the selected enrollment's course, as one value. */
export const lessonRecords = sql<LessonRecord[] | null>`(
  select json_agg(record) from (
    select id, lesson_id "lessonId", status, completed_at "completedAt", furthest_position_sec "furthestPositionSec",
      furthest_page "furthestPage", watched, resume_points "resumePoints", best_percent "bestPercent", standing,
      time_spent_sec "timeSpentSec", client_seq "clientSeq", updated_at "updatedAt"
    from ${lessonProgress} where enrollment_id = ${enrollments.id}
  ) record)`;

export const estimatedMinutes = sql<number>`coalesce(${courses.estimatedMinutes}, ${courses.totalMinutes})`;

export function stateOf(record: LessonRecord | undefined): LessonState {
  if (!record) return untouchedLesson;
  const { status, furthestPositionSec, furthestPage, watched, bestPercent, standing, resumePoints } = record;
  const { lastPositionSec, lastPage, stoppedAt } = resumePoints[0] ?? untouchedLesson;
  const furthest = { furthestPositionSec, furthestPage, watched };
  return { status, lastPositionSec, lastPage, stoppedAt, bestPercent, standing, ...furthest };
}

export function studiedLessons(lessons: readonly LessonContent[], records: readonly LessonRecord[]): StudiedLesson[] {
  const byLesson = new Map(records.map((record) => [record.lessonId, record]));
  return lessons.map((lesson) => ({ ...lesson, ...stateOf(byLesson.get(lesson.id)) }));
}
