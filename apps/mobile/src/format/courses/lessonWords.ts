import type { Enrollment, Lesson, LessonType, NextLesson } from "@companion/core/contracts/courses";
import { asNextLesson } from "@companion/core/courses/courseProgress";
import { actionWords, standingWords } from "./cardWords";
import { countOf, formatMinutes, formatClock } from "../quantities";

export const lessonTypeWords: Record<LessonType, string> = {
  video: "Video",
  pdf: "PDF",
  document: "Document",
  interactive: "Interactive",
  scorm12: "Activity",
  scorm2004: "Activity",
  quiz: "Quiz",
  assignment: "Assignment",
};

/** "2:30" or "page 4", unless the lesson would open at its start anyway. */
function stoppingPoint({ lastPositionSec, lastPage }: NextLesson): string | null {
  if (lastPositionSec) return formatClock(lastPositionSec);
  return lastPage !== null && lastPage > 1 ? `page ${lastPage}` : null;
}

function lengthWords({ pageCount, questionCount, minutes }: Lesson): string {
  if (pageCount) return countOf(pageCount, "page");
  return questionCount ? countOf(questionCount, "question") : formatMinutes(minutes);
}

/** What stands under a lesson's title: its type and length, then where the learner stands in it. */
export function lessonFacts(lesson: Lesson): string[] {
  const point = lesson.status === "in_progress" ? stoppingPoint(asNextLesson(lesson)) : null;
  return [
    lessonTypeWords[lesson.type],
    lengthWords(lesson),
    point && `stopped at ${point}`,
    lesson.bestPercent === null ? null : `best score ${lesson.bestPercent}%`,
    lesson.status === "completed" ? null : lesson.standing && standingWords[lesson.standing],
  ].filter((fact) => fact !== null);
}

/** The label of a course's main button: "Start", "Resume at 2:30", "Review". */
export function resumeWords({ status }: Enrollment, next: NextLesson): string {
  const point = status === "in_progress" ? stoppingPoint(next) : null;
  return point ? `Resume at ${point}` : actionWords[status];
}
