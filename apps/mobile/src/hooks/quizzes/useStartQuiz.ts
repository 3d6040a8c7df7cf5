import type { QuizIntro } from "@companion/core/contracts/quizzes";
import { Image } from "expo-image";
import { useState } from "react";
import { serverUrl } from "@/format/serverUrl";
import { startAttempt } from "@/services/attempts";
import { quizzesApi } from "@/services/quizzes";
import { useAppDispatch } from "@/store/hooks";
import { flushOutbox } from "@/store/outbox/queue";
import { asRequestError, type RequestError } from "../requestErrors";
import { toast } from "../toast";
import { useAppNavigation } from "../useAppNavigation";
import { isOutOfAttempts } from "./isOutOfAttempts";

const PICTURES_WAIT_MS = 15_000;

const noAttemptsLeft: RequestError = { status: 409, code: "no_attempts_left", message: "No attempts left" };

/** A picture that is slow or missing must not keep the learner from the quiz. */
function loadPictures(paths: string[]): Promise<unknown> {
  if (paths.length === 0) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PICTURES_WAIT_MS);
    const loads = paths.map((path) => Image.prefetch(serverUrl(path)));
    void Promise.allSettled(loads)
      .then(resolve)
      .then(() => clearTimeout(timer));
  });
}

export interface QuizStart {
  start(): Promise<void>;
  isStarting: boolean;
  failure: RequestError | null;
}

/** Pending progress goes first, since it may be what unlocks the quiz; then the pictures, before the clock runs. */
export function useStartQuiz(quizId: string, onStarted: (attemptId: string) => void): QuizStart {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isStarting, setStarting] = useState(false);
  const [failure, setFailure] = useState<RequestError | null>(null);

  /** The stored intro will do, unless it shows no attempt left: another may have been granted since. */
  async function currentQuiz(): Promise<QuizIntro | undefined> {
    const { initiate } = quizzesApi.endpoints.quiz;
    const { data: stored } = await dispatch(initiate(quizId, { subscribe: false, forceRefetch: false }));
    if (!stored || !isOutOfAttempts(stored)) return stored;
    return dispatch(initiate(quizId, { subscribe: false, forceRefetch: true })).unwrap();
  }

  async function prepareAndStart(): Promise<void> {
    await dispatch(flushOutbox());
    const quiz = await currentQuiz();
    if (quiz && isOutOfAttempts(quiz)) return setFailure(noAttemptsLeft);
    await loadPictures(quiz?.imageUrls ?? []);
    // Someone who has left meanwhile is not brought back, and uses no attempt if that can still be helped.
    if (!navigation.isFocused()) return;
    const attemptId = await dispatch(startAttempt(quizId));
    if (navigation.isFocused()) onStarted(attemptId);
    else toast.info("Your attempt has started. Open the quiz to resume it.");
  }

  async function start(): Promise<void> {
    setStarting(true);
    setFailure(null);
    await prepareAndStart().catch((error: unknown) => setFailure(asRequestError(error)));
    setStarting(false);
  }

  return { start, isStarting, failure };
}
