import { usePreventRemove } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { Runner } from "@/components/quizzes/runner/Runner";
import { TimeInLesson } from "@/components/lessons/TimeInLesson";
import { useOpenPaper } from "@/hooks/quizzes/useOpenPaper";
import { useConfirm } from "@/hooks/useConfirm";
import type { ScreenProps } from "@/navigation/routes";

export function QuizRunnerScreen({ navigation, route }: ScreenProps<"QuizRunner">): ReactElement | null {
  const { attemptId } = route.params;
  const paper = useOpenPaper(attemptId);
  const { isOver, isTimed } = paper;
  const confirm = useConfirm();

  usePreventRemove(paper.data !== undefined && !isOver, async ({ data }) => {
    const message = `Your answers are kept, and you can resume this attempt.${isTimed ? " The clock keeps running." : ""}`;
    const leaves = await confirm({ title: "Leave the quiz?", message, confirmLabel: "Leave", cancelLabel: "Stay" });
    if (leaves) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isOver) navigation.replace("QuizResult", { attemptId });
  }, [isOver, navigation, attemptId]);
  if (isOver) return null;

  return (
    <Screen>
      {!paper.data && <DetailHeader title="Quiz" exit="close" />}
      <QueryView query={paper}>{({ questions }) => <Runner attemptId={attemptId} questions={questions} />}</QueryView>
      {paper.data && <TimeInLesson lessonId={paper.data.lessonId} courseId={paper.data.courseId} />}
    </Screen>
  );
}
