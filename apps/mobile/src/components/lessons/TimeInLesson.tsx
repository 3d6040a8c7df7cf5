import type { ReactElement } from "react";
import { useLesson, type LessonInCourse } from "@/hooks/courses/useLesson";
import { useProgressSaves } from "@/hooks/lessons/useProgressSaves";

/** Counts the time spent on a quiz or an assignment towards time invested, as for any lesson. It draws nothing. */
export function TimeInLesson({ lessonId, courseId }: { lessonId: string; courseId: string }): ReactElement | null {
  const { data } = useLesson(lessonId, courseId);
  return data ? <Counting {...data} /> : null;
}

function Counting(lesson: LessonInCourse): null {
  useProgressSaves(lesson, true);
  return null;
}
