import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TimeInLesson } from "@/components/lessons/TimeInLesson";
import { ScoreFirst } from "@/components/quizzes/result/ScoreFirst";
import { Runner } from "@/components/quizzes/runner/Runner";
import { useOpenPaper } from "@/hooks/quizzes/useOpenPaper";
import { useConfirm } from "@/hooks/useConfirm";
import type { ScreenProps } from "@/navigation/routes";

export function QuizRunnerScreen({ navigation, route }: ScreenProps<"QuizRunner">): ReactElement {
  const { attemptId } = route.params;
  const paper = useOpenPaper(attemptId);
  const { result, isTimed } = paper;
  const lesson = result ?? paper.data;
  const confirm = useConfirm();

  usePreventRemove(paper.data !== undefined && !result, async ({ data }) => {
    const message = `Your answers are kept, and you can resume this attempt.${isTimed ? " The clock keeps running." : ""}`;
    const leaves = await confirm({ title: "Leave the quiz?", message, confirmLabel: "Leave", cancelLabel: "Stay" });
    if (leaves) navigation.dispatch(data.action);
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
