import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TimeInLesson } from "@/components/lessons/TimeInLesson";
import { ScoreFirst } from "@/components/quizzes/result/ScoreFirst";
import { Runner } from "@/components/quizzes/runner/Runner";
import { useOpenPaper } from "@/hooks/quizzes/useOpenPaper";
import { useConfirmLeaving } from "@/hooks/useConfirmLeaving";
import type { ScreenProps } from "@/navigation/routes";

export function QuizRunnerScreen({ navigation, route }: ScreenProps<"QuizRunner">): ReactElement {
  const { attemptId } = route.params;
  const paper = useOpenPaper(attemptId);
  const { result, isTimed } = paper;
  const lesson = result ?? paper.data;

  useConfirmLeaving(paper.data !== undefined && !result, {
    title: "Leave the quiz?",
    message: `Your answers are kept, and you can resume this attempt.${isTimed ? " The clock keeps running." : ""}`,
    confirmLabel: "Leave",
    cancelLabel: "Stay",
  });

  return (
    <Screen>
      {result ? (
        <ScoreFirst result={result} onPainted={() => navigation.replace("QuizResult", { attemptId })} />
      ) : (
        <>
          {!paper.data && <DetailHeader title="Quiz" exit="close" />}
          <QueryView query={paper}>
            {({ questions }) => <Runner attemptId={attemptId} questions={questions} />}
          </QueryView>
        </>
      )}
      {lesson && <TimeInLesson lessonId={lesson.lessonId} courseId={lesson.courseId} />}
    </Screen>
  );
}
