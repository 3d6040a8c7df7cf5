import type { AttemptResult } from "@companion/core/contracts/quizzes";
import type { ReactElement } from "react";
import { Notice } from "@/components/common/Notice";
import { isOutOfAttempts } from "@/hooks/quizzes/isOutOfAttempts";
import { WhomToAsk } from "../WhomToAsk";

export function ResultNotices({ result }: { result: AttemptResult }): ReactElement {
  const { timedOut, lateAnswers, counts, passed, quizPassed, bestPercent } = result;
  const needsAnotherAttempt = passed === false && !quizPassed && isOutOfAttempts(result);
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
      {needsAnotherAttempt && <WhomToAsk contacts={result.contacts} />}
    </>
  );
}
