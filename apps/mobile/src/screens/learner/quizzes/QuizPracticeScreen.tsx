import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { PracticeRound } from "@/components/quizzes/PracticeRound";
import { usePractice } from "@/hooks/quizzes/usePractice";
import type { ScreenProps } from "@/navigation/routes";

export function QuizPracticeScreen({ navigation, route }: ScreenProps<"QuizPractice">): ReactElement {
  const { attemptId } = route.params;
  return (
    <Screen>
      <DetailHeader title="Practice" exit="close" />
      <QueryView query={usePractice(attemptId)}>
        {({ questions }) => (
          <PracticeRound
            // A regrade changes what was missed, and the round then starts again.
            key={questions.map(({ id }) => id).join()}
            attemptId={attemptId}
            questions={questions}
            onReview={(lessonId) => navigation.navigate("Lesson", { lessonId })}
            onDone={() => navigation.popTo("QuizResult", { attemptId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
