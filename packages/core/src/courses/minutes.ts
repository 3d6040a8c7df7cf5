import type { LessonContent } from "../contracts/courses";
import type { LessonPlace } from "../contracts/progress";
import { shareDone } from "../progress/place";
import { SECONDS_PER_PAGE, type LessonLength } from "../progress/timeSpent";

const SECONDS_PER_QUESTION = 60;
const TYPICAL_LESSON_SEC = 10 * 60;

function expectedSeconds(lesson: LessonLength & Pick<LessonContent, "questionCount">): number {
  if (lesson.durationSec) return lesson.durationSec;
  if (lesson.pageCount) return lesson.pageCount * SECONDS_PER_PAGE;
  if (!lesson.questionCount) return TYPICAL_LESSON_SEC;
  return Math.min(lesson.questionCount * SECONDS_PER_QUESTION, lesson.timeLimitSec ?? Infinity);
}

export function lessonMinutes(lesson: LessonLength & Pick<LessonContent, "questionCount">): number {
  return Math.max(1, Math.round(expectedSeconds(lesson) / 60));
}

export function totalMinutes(lessons: readonly Pick<LessonContent, "minutes">[]): number {
  return lessons.reduce((sum, { minutes }) => sum + minutes, 0);
}

/** The course's estimate, scaled to the share of its lessons' time still ahead. Only a finished course has 0. */
export function minutesLeft(lessons: readonly (LessonContent & LessonPlace)[], estimatedMinutes: number): number {
  if (lessons.every(({ status }) => status === "completed")) return 0;
  const ahead = lessons.reduce((sum, lesson) => sum + lesson.minutes * (1 - shareDone(lesson, lesson)), 0);
  return Math.max(1, Math.round((estimatedMinutes * ahead) / totalMinutes(lessons)));
}
