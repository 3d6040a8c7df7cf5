import type { AttemptResult } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { Notice } from "../../common/Notice";
import { WhomToAsk } from "../WhomToAsk";

export function ResultNotices({ result }: { result: AttemptResult }): ReactElement {
  const { timedOut, lateAnswers, counts, passed, quizPassed, bestPercent } = result;
  const isOutOfAttempts = passed === false && !quizPassed && result.attemptsLeft === 0 && !result.openAttemptId;
  return (
    <>
      {timedOut && <Notice tone="muted" icon="alarm" message="Time ran out, so the quiz was submitted for you." />}
      {lateAnswers && (
        <Notice tone="warning" message="Some answers arrived after the attempt had ended, and did not count." />
      )}
      {!counts && <Notice tone="muted" message={`This retake doesn’t count. Your best score stays ${bestPercent}%.`} />}
      {counts && quizPassed && passed === false && (
        <Notice tone="success" message={`Your pass with ${bestPercent}% still counts.`} />
      )}
      {isOutOfAttempts && <WhomToAsk contacts={result.contacts} />}
    </>
  );
}
