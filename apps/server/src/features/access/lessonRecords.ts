import type { Lesson, LessonState } from "@companion/core/contracts/courses";
import { untouchedLesson } from "@companion/core/progress/place";
import { sql } from "drizzle-orm";
import { lessonProgress } from "../progress/tables";

export type LessonRecord = Omit<typeof lessonProgress.$inferSelect, "enrollmentId" | "userId">;

/** Everything that the learner has done in the course of the row `enrollment`, as one JSON value. */
export const lessonRecords = sql`(
  select coalesce(json_agg(record), '[]') from (
    select id, lesson_id "lessonId", status, completed_at "completedAt", furthest_position_sec "furthestPositionSec",
      furthest_page "furthestPage", watched, resume_points "resumePoints", best_percent "bestPercent", standing,
      time_spent_sec "timeSpentSec", client_seq "clientSeq", updated_at "updatedAt"
    from ${lessonProgress} where enrollment_id = enrollment.id
  ) record)`;

/** Of the row `course`. */
export const estimatedMinutes = sql`coalesce(course.estimated_minutes, course.total_minutes)`;

export function stateOf(record: LessonRecord): LessonState {
  const point = record.resumePoints[0] ?? untouchedLesson;
  return {
    status: record.status,
    furthestPositionSec: record.furthestPositionSec,
    furthestPage: record.furthestPage,
    watched: record.watched,
    bestPercent: record.bestPercent,
    standing: record.standing,
    lastPositionSec: point.lastPositionSec,
    lastPage: point.lastPage,
    stoppedAt: point.stoppedAt,
  };
}

export function studied(lesson: Lesson, record: LessonRecord | undefined): Lesson {
  // A clone and an assignment are many times quicker in V8 than two spreads.
  return record ? Object.assign({ ...lesson }, stateOf(record)) : lesson;
}

export function studiedLessons(lessons: readonly Lesson[], records: readonly LessonRecord[]): Lesson[] {
  const byLesson = new Map(records.map((record) => [record.lessonId, record]));
  return lessons.map((lesson) => studied(lesson, byLesson.get(lesson.id)));
}
