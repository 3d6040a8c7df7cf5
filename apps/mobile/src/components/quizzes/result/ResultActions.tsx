import type { AttemptResult } from "@companion/core/contracts/quizzes";
import type { ReactElement, ReactNode } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button, type ButtonProps } from "@/components/common/Button";
import { useOpenLesson } from "@/hooks/courses/useOpenLesson";
import { isOutOfAttempts } from "@/hooks/quizzes/isOutOfAttempts";
import { useLessonAfter } from "@/hooks/quizzes/useLessonAfter";
import { useStartQuiz } from "@/hooks/quizzes/useStartQuiz";
import { RequestFailure } from "../RequestFailure";

interface ResultActionsProps {
  result: AttemptResult;
  onCourse(): void;
  onStarted(attemptId: string): void;
}

/** The way on: the next lesson after a pass, else another attempt, else the course. */
export function ResultActions(props: ResultActionsProps): ReactElement {
  const { quizPassed, passed } = props.result;
  if (quizPassed) return <AfterPass {...props} />;
  if (passed === false && !isOutOfAttempts(props.result)) return <AfterFail {...props} />;
  return <Bar onCourse={props.onCourse} />;
}

function AfterPass({ result: { courseId, lessonId }, onCourse }: ResultActionsProps): ReactElement {
  const next = useLessonAfter(courseId, lessonId);
  const openLesson = useOpenLesson();
  if (!next) return <Bar onCourse={onCourse} />;
  const onPress = (): void => {
    onCourse();
    openLesson(courseId, next);
  };
  return (
    <Bar onCourse={onCourse} main={{ label: "Next lesson", spokenLabel: `Next lesson: ${next.title}`, onPress }} />
  );
}

function AfterFail({ result, onCourse, onStarted }: ResultActionsProps): ReactElement {
  const { start, isStarting, failure } = useStartQuiz(result.quizId, onStarted);
  const { openAttemptId, attemptsLeft } = result;
  // By its id, so that one which has ended meanwhile shows its result and no new attempt is used.
  const main = openAttemptId
    ? { label: "Resume attempt", onPress: () => onStarted(openAttemptId) }
    : { label: `Try again (${attemptsLeft} left)`, busy: isStarting, onPress: start };
  return (
    <Bar onCourse={onCourse} main={main}>
      <RequestFailure error={failure} offline="A quiz can only be started online." />
    </Bar>
  );
}

interface BarProps {
  onCourse(): void;
  main?: ButtonProps;
  children?: ReactNode;
}

function Bar({ onCourse, main, children }: BarProps): ReactElement {
  return (
    <ActionBar>
      {children}
      {main && <Button variant="outlined" className="grow" label="Course" onPress={onCourse} />}
      <Button className="shrink grow-[2]" {...(main ?? { label: "Back to course", onPress: onCourse })} />
    </ActionBar>
  );
}
