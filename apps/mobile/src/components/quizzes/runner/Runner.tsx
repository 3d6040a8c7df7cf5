import type { Question } from "@companion/core/contracts/quizzes";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useDraft } from "@/hooks/quizzes/useDraft";
import { useHandIn } from "@/hooks/quizzes/useHandIn";
import { DetailHeader } from "../../common/DetailHeader";
import { EmptyState } from "../../common/EmptyState";
import { ScrollBody } from "../../common/ScrollBody";
import { QuestionPage } from "../QuestionPage";
import { RequestFailure } from "../RequestFailure";
import { Countdown } from "./Countdown";
import { FlagToggle } from "./FlagToggle";
import { Overview } from "./Overview";
import { needsALook, pageMarks } from "./pageMarks";
import { PageStrip } from "./PageStrip";
import { RunnerBar } from "./RunnerBar";
import { SaveMark } from "./SaveMark";
import { SubmitCheck } from "./SubmitCheck";

export function Runner({ attemptId, questions }: { attemptId: string; questions: Question[] }): ReactElement {
  const { page, deadlineAt, answers, flagged, answer, toggleFlag, turnTo } = useDraft(attemptId);
  const { submit, isSubmitting, failure, isTimeUp, setTimeUp } = useHandIn(attemptId);
  const [overlay, setOverlay] = useState<"overview" | "check" | null>(null);
  const marks = pageMarks(questions, answers, flagged);
  const question = questions[page];
  const close = (): void => setOverlay(null);

  function jumpTo(picked: number): void {
    close();
    turnTo(picked);
  }
  function submitNow(): void {
    close();
    void submit();
  }
  const askToSubmit = (): void => (marks.some(needsALook) ? setOverlay("check") : submitNow());

  return (
    <>
      <DetailHeader title={`${page + 1} of ${questions.length}`} exit="close">
        {deadlineAt && <Countdown deadlineAt={deadlineAt} onTimeUp={setTimeUp} />}
      </DetailHeader>
      <PageStrip marks={marks} page={page} />
      {isTimeUp || !question ? (
        <>
          <EmptyState icon="alarm" tone="warning" title="Time is up" message="Your answers are being handed in." />
          <SaveMark attemptId={attemptId} />
        </>
      ) : (
        <>
          <ScrollBody key={question.id}>
            <View pointerEvents={isSubmitting ? "none" : "auto"}>
              <QuestionPage
                question={question}
                value={answers[question.id]?.value}
                onChange={(value) => !isSubmitting && answer(question.id, value)}
                action={<FlagToggle flagged={flagged.includes(question.id)} onPress={() => toggleFlag(question.id)} />}
              />
            </View>
          </ScrollBody>
          <RequestFailure
            error={failure}
            offline="The quiz is not submitted yet. Submit again once you are connected."
          />
          <SaveMark attemptId={attemptId} />
          <RunnerBar
            page={page}
            pageCount={questions.length}
            isSubmitting={isSubmitting}
            onTurn={turnTo}
            onOverview={() => setOverlay("overview")}
            onSubmit={askToSubmit}
          />
          {overlay === "overview" && (
            <Overview marks={marks} page={page} onPick={jumpTo} onSubmit={askToSubmit} onClose={close} />
          )}
          {overlay === "check" && <SubmitCheck marks={marks} onPick={jumpTo} onSubmit={submitNow} onClose={close} />}
        </>
      )}
    </>
  );
}
