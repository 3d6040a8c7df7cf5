import { useState } from "react";
import { submitAttempt, submitIfTimeIsUp } from "@/services/attempts";
import { useAppDispatch } from "@/store/hooks";
import { asRequestError, type RequestError } from "../requestErrors";
import { useKeepTrying } from "./useKeepTrying";

export interface HandIn {
  submit(): Promise<void>;
  isSubmitting: boolean;
  failure: RequestError | null;
  isTimeUp: boolean;
  setTimeUp(isTimeUp: boolean): void;
}

/** Submits when the learner asks, or by itself once time is up. */
export function useHandIn(attemptId: string): HandIn {
  const dispatch = useAppDispatch();
  const [isSubmitting, setSubmitting] = useState(false);
  const [failure, setFailure] = useState<RequestError | null>(null);
  const [isTimeUp, setTimeUp] = useState(false);
  useKeepTrying(isTimeUp, () => dispatch(submitIfTimeIsUp(attemptId)));

  async function submit(): Promise<void> {
    setSubmitting(true);
    setFailure(null);
    await dispatch(submitAttempt(attemptId)).catch((error: unknown) => {
      setFailure(asRequestError(error));
      setSubmitting(false);
    });
  }

  return { submit, isSubmitting, failure, isTimeUp, setTimeUp };
}
