import type { Enrollment } from "@companion/core/contracts/courses";
import { useAppDispatch } from "@/store/hooks";
import { enqueue } from "@/store/outbox/queue";
import { useAppNavigation } from "../useAppNavigation";
import { useOpenLesson } from "./useOpenLesson";

export interface CourseActions {
  open(courseId: string): void;
  /** Start, Resume or Review: straight to the right lesson. */
  resume(enrollment: Enrollment): void;
  toggleStar(enrollment: Enrollment): void;
}

export function useCourseActions(): CourseActions {
  const navigation = useAppNavigation();
  const openLesson = useOpenLesson();
  const dispatch = useAppDispatch();
  const open = (courseId: string): void => navigation.navigate("CourseDetail", { courseId });

  return {
    open,
    resume: ({ courseId, nextLesson }) => (nextLesson ? openLesson(courseId, nextLesson) : open(courseId)),
    toggleStar: ({ id, starred, course }) =>
      dispatch(enqueue("star", { enrollmentId: id, starred: !starred }, `Your star on “${course.title}”`)),
  };
}
