import type { Lesson } from "@companion/core/contracts/courses";
import type { LessonInCourse } from "../courses/useLesson";
import { useOpenLesson } from "../courses/useOpenLesson";
import { useAppNavigation } from "../useAppNavigation";

/** The first open lesson after this one, or else the course. */
export function useWayOn({ course, lesson }: LessonInCourse): { next: Lesson | undefined; goOn(): void } {
  const navigation = useAppNavigation();
  const openInstead = useOpenLesson("replace");
  const lessons = course.modules.flatMap((module) => module.lessons);
  const later = lessons.slice(lessons.findIndex(({ id }) => id === lesson.id) + 1);
  const next = later.find(({ lockedReason }) => lockedReason === null);
  return {
    next,
    goOn: () => (next ? openInstead(course.id, next) : navigation.popTo("CourseDetail", { courseId: course.id })),
  };
}
