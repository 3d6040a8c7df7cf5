import type { NextLesson } from "@companion/core/contracts/courses";
import { useAppNavigation } from "../useAppNavigation";

export type OpenLesson = (courseId: string, lesson: Pick<NextLesson, "id" | "quizId" | "assignmentId">) => void;

/** Opens any lesson on the screen for its type. */
export function useOpenLesson(): OpenLesson {
  const navigation = useAppNavigation();
  return (courseId, { id, quizId, assignmentId }) => {
    if (quizId) navigation.navigate("QuizIntro", { quizId });
    else if (assignmentId) navigation.navigate("AssignmentDetail", { assignmentId });
    else navigation.navigate("Lesson", { lessonId: id, courseId });
  };
}
