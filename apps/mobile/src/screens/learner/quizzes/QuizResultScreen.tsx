import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { ResultActions } from "@/components/quizzes/result/ResultActions";
import { ResultList } from "@/components/quizzes/result/ResultList";
import { useAttempt } from "@/hooks/quizzes/useAttempt";
import type { ScreenProps } from "@/navigation/routes";

export function QuizResultScreen({ navigation, route }: ScreenProps<"QuizResult">): ReactElement {
  const { attemptId } = route.params;
  const attempt = useAttempt(attemptId);
  const isStillOpen = attempt.data?.status === "in_progress" && !attempt.isFetching;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isStillOpen && isFocused) navigation.replace("QuizRunner", { attemptId });
  }, [isStillOpen, isFocused, navigation, attemptId]);

  return (
    <Screen>
      <DetailHeader title="Result" exit="close" />
      <QueryView query={{ ...attempt, data: attempt.data?.status === "in_progress" ? undefined : attempt.data }}>
        {(result) => (
          <>
            <ResultList
              result={result}
              onRefresh={attempt.refetch}
              onReview={(lessonId) => navigation.navigate("Lesson", { lessonId, courseId: result.courseId })}
              onPractise={() => navigation.navigate("QuizPractice", { attemptId })}
            />
            <ResultActions
              result={result}
              onCourse={() => navigation.popTo("CourseDetail", { courseId: result.courseId })}
              onStarted={(started) => navigation.replace("QuizRunner", { attemptId: started })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
