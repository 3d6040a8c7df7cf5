import type { Course, Lesson } from "@companion/core/contracts/courses";
import { skipToken } from "@reduxjs/toolkit/query";
import type { Loadable } from "@/components/common/QueryView";
import type { RequestError } from "@/services/api";
import { coursesApi } from "@/services/courses";
import { selectCourse } from "@/store/courses/selectors";
import { useAppSelector } from "@/store/hooks";

const { useCourseOfLessonQuery, useCourseQuery } = coursesApi;

export interface LessonInCourse {
  course: Course;
  lesson: Lesson;
}

const removed: RequestError = { status: 404, code: "not_found", message: "This lesson is no longer in its course." };

/** One lesson with its pending progress. A link names no course, so then the server is asked which it is. */
export function useLesson(lessonId: string, knownCourseId?: string): Loadable<LessonInCourse> {
  const lookup = useCourseOfLessonQuery(knownCourseId ? skipToken : lessonId);
  const courseId = knownCourseId ?? lookup.currentData?.courseId;
  const outline = useCourseQuery(courseId ?? skipToken);
  const course = useAppSelector((state) => (courseId ? selectCourse(state, courseId) : undefined));

  const lesson = course?.modules.flatMap(({ lessons }) => lessons).find(({ id }) => id === lessonId);
  const { error, isFetching, refetch } = courseId ? outline : lookup;
  if (course && lesson) return { data: { course, lesson }, error, isFetching, refetch };
  return { error: error ?? (course && removed), isFetching, refetch };
}
