import type { NextLesson } from "@companion/core/contracts/courses";
import type { AppNavigation } from "@/navigation/routes";
import { useAppNavigation } from "../useAppNavigation";

export type OpenLesson = (courseId: string, lesson: Pick<NextLesson, "id" | "quizId" | "assignmentId">) => void;

/** Opens any lesson on the screen for its type. */
export function useOpenLesson(how: "navigate" | "replace" = "navigate"): OpenLesson {
  const navigation = useAppNavigation();
  const go: AppNavigation["replace"] = navigation[how];
  return (courseId, { id, quizId, assignmentId }) => {
    if (quizId) go("QuizIntro", { quizId });
    else if (assignmentId) go("AssignmentDetail", { assignmentId });
    else go("Lesson", { lessonId: id, courseId });
  };
}
