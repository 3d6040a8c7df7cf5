import { useState, type ReactElement } from "react";
import { useSavedRevision } from "@/hooks/quizzes/useSaveState";
import { RequestFailure } from "../RequestFailure";

/** Saves go on after a submit fails, and one that gets through shows that the server is in reach again. */
export function SubmitFailure({ attemptId, error }: { attemptId: string; error: unknown }): ReactElement {
  const saved = useSavedRevision(attemptId);
  const [savedAtFailure] = useState(saved);
  return (
    <RequestFailure
      error={error}
      offline="The quiz is not submitted yet. Submit again once you are connected."
      reconnected="The quiz is not submitted yet."
      hasAnsweredSince={saved > savedAtFailure}
    />
  );
}
