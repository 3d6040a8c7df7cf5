import type { Lesson } from "@companion/core/contracts/courses";
import { resumeLesson } from "@companion/core/courses/resumeLesson";
import { useCourse } from "../courses/useCourse";

/** Where passing this lesson leads, worked out without waiting for the outline to catch up. */
export function useLessonAfter(courseId: string, passedLessonId: string): Lesson | undefined {
  const { data: course } = useCourse(courseId);
  const lessons = (course?.modules ?? [])
    .flatMap((module) => module.lessons)
    .map((lesson): Lesson => (lesson.id === passedLessonId ? { ...lesson, status: "completed" } : lesson));
  const following = lessons[lessons.findIndex(({ id }) => id === passedLessonId) + 1];
  const next = resumeLesson(lessons, following?.id ?? null);
  return next?.status === "completed" ? undefined : next;
}
