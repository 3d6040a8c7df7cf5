import type { Question } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { ScrollBody } from "@/components/common/ScrollBody";
import { useAnswerSheet } from "@/hooks/quizzes/useAnswerSheet";
import { useHandIn } from "@/hooks/quizzes/useHandIn";
import { Countdown } from "./Countdown";
import { OpenQuestion } from "./OpenQuestion";
import { pageMarks } from "./pageMarks";
import { PageStrip } from "./PageStrip";
import { RunnerBar } from "./RunnerBar";
import { SaveMark } from "./SaveMark";
import { SubmitFailure } from "./SubmitFailure";

export function Runner({ attemptId, questions }: { attemptId: string; questions: Question[] }): ReactElement {
  const { page, deadlineAt, answers, flagged, answer, toggleFlag, turnTo } = useAnswerSheet(attemptId);
  const { submit, isSubmitting, failure, isTimeUp, setTimeUp } = useHandIn(attemptId);
  const marks = pageMarks(questions, answers, flagged);
  const question = questions[page];

  return (
    <>
      <DetailHeader title={`${page + 1} of ${questions.length}`} exit="close">
        {deadlineAt && <Countdown deadlineAt={deadlineAt} onTimeUp={setTimeUp} />}
      </DetailHeader>
      <PageStrip marks={marks} page={page} />
      {isTimeUp || !question ? (
        <>
          <ScrollBody>
            <EmptyState icon="alarm" tone="warning" title="Time is up" message="Your answers are being handed in." />
          </ScrollBody>
          <ActionBar>
            <SaveMark attemptId={attemptId} />
          </ActionBar>
        </>
      ) : (
        <>
          <OpenQuestion
            question={question}
            value={answers[question.id]?.value}
            isFlagged={flagged.includes(question.id)}
            isSubmitting={isSubmitting}
            onAnswer={answer}
            onToggleFlag={toggleFlag}
          />
          <RunnerBar marks={marks} page={page} isSubmitting={isSubmitting} onTurn={turnTo} onSubmit={submit}>
            {failure && <SubmitFailure attemptId={attemptId} error={failure} />}
            <SaveMark attemptId={attemptId} />
          </RunnerBar>
        </>
      )}
    </>
  );
}
