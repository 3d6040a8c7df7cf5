import type { Course } from "@companion/core/contracts/courses";
import type { Loadable } from "@/components/common/QueryView";
import { coursesApi } from "@/services/courses";
import { selectCourse } from "@/store/courses/selectors";
import { useAppSelector } from "@/store/hooks";
import { useStored } from "./useStored";

const { useCourseQuery } = coursesApi;

/** A course's outline with its pending progress. Once seen, it works with no connection. */
export function useCourse(courseId: string): Loadable<Course> {
  const course = useAppSelector((state) => selectCourse(state, courseId));
  return useStored(course, useCourseQuery(courseId));
}
