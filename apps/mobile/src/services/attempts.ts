import type {
  AnswersSaved,
  Attempt,
  AttemptResult,
  OpenAttempt,
  SaveAnswersRequest,
} from "@companion/core/contracts/quizzes";
import { addListener, removeListener } from "@reduxjs/toolkit";
import { selectDeviceId } from "@/store/installation";
import {
  attemptClosed,
  draftSaved,
  saveFailed,
  selectDraft,
  submittingChanged,
  unsentAnswers,
} from "@/store/quizzes/drafts";
import { selectPapers } from "@/store/quizzes/papers";
import { clockRead, selectClock, serverNow } from "@/store/quizzes/serverClock";
import type { AppThunk } from "@/store/types";
import { api, asRequestError } from "./api";
import { attemptReceived, forgetOnceSent, quizzesApi } from "./quizzes";

/** The screens underneath refresh after this, so that the score is drawn first. */
const SCORE_FIRST_MS = 150;

/** Lets the next screen draw from this reply, with no request of its own. */
const cached = (attempt: Attempt): ReturnType<typeof quizzesApi.util.upsertQueryEntries> =>
  quizzesApi.util.upsertQueryEntries([{ endpointName: "attempt", arg: attempt.id, value: attempt }]);

/** Starts an attempt, or resumes the open one, and resolves to its id. */
export const startAttempt =
  (quizId: string): AppThunk<Promise<string>> =>
  async (dispatch, getState, { client }) => {
    const before = getState();
    const { data: attempt } = await client.post<OpenAttempt>(`/quizzes/${quizId}/attempts`);
    for (const { id, quizId: itsQuiz } of selectPapers(before)) {
      if (itsQuiz === quizId && id !== attempt.id) dispatch(forgetOnceSent(id));
    }
    dispatch(attemptReceived(attempt, selectDraft(before, attempt.id)?.savedRevision ?? 0));
    dispatch(cached(attempt));
    dispatch(api.util.invalidateTags(["Progress"]));
    return attempt.id;
  };

/** Hands in whatever is still unsent. It is safe to repeat, and to call on an attempt that is over. */
export const submitAttempt =
  (attemptId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { client, closed }) => {
    const draft = selectDraft(getState(), attemptId);
    const answers = draft ? unsentAnswers(draft) : [];
    dispatch(submittingChanged(attemptId));
    try {
      const { data: result } = await client.post<AttemptResult>(`/attempts/${attemptId}/submit`, { answers });
      dispatch(cached(result));
      dispatch(attemptClosed(attemptId));
      setTimeout(() => closed.aborted || dispatch(api.util.invalidateTags(["Progress"])), SCORE_FIRST_MS);
    } finally {
      dispatch(submittingChanged(null));
    }
  };

/** Null if a submit began meanwhile. That carries the same answers, and would leave this save to be refused. */
const sendSave =
  (attemptId: string, save: SaveAnswersRequest): AppThunk<Promise<AnswersSaved | null>> =>
  async (dispatch, _getState, { client }) => {
    const saving = new AbortController();
    const onSubmit = {
      actionCreator: submittingChanged,
      effect: ({ payload: submittedId }: { payload: string | null }): void => {
        if (submittedId === attemptId) saving.abort();
      },
    };
    dispatch(addListener(onSubmit));
    try {
      return (await client.put<AnswersSaved>(`/attempts/${attemptId}/answers`, save, { signal: saving.signal })).data;
    } catch (error) {
      if (saving.signal.aborted) return null;
      throw error;
    } finally {
      dispatch(removeListener(onSubmit));
    }
  };

/** Sends the unsent edits, and learns the deadline and the server's time. Resolves to whether that worked. */
export const saveDraft =
  (attemptId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), attemptId);
    if (!draft) return true;
    const { revision, flags, savedRevision } = draft;
    const save: SaveAnswersRequest = {
      deviceId: selectDeviceId(getState()),
      revision,
      answers: unsentAnswers(draft),
      flagged: flags.revision > savedRevision ? flags.questionIds : undefined,
    };
    try {
      const reply = await dispatch(sendSave(attemptId, save)).catch((error: unknown) => {
        if (asRequestError(error).code !== "attempt_closed") throw error;
        return dispatch(submitAttempt(attemptId));
      });
      if (reply) {
        dispatch(clockRead(Date.parse(reply.serverTime)));
        dispatch(draftSaved({ attemptId, revision, deadlineAt: reply.deadlineAt }));
      }
      return true;
    } catch (error) {
      const failure = asRequestError(error);
      if (failure.status === 404 && failure.code !== "unexpected") {
        dispatch(attemptClosed(attemptId));
        dispatch(api.util.invalidateTags(["Attempts"]));
      } else {
        dispatch(saveFailed({ attemptId, failure }));
      }
      return false;
    }
  };

/** The countdown alone never ends an attempt: the server may have granted extra time, so it is asked first. */
export const submitIfTimeIsUp =
  (attemptId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (!(await dispatch(saveDraft(attemptId)))) return false;
    const deadlineAt = selectDraft(getState(), attemptId)?.deadlineAt;
    if (!deadlineAt || serverNow(selectClock(getState())) < Date.parse(deadlineAt)) return true;
    return dispatch(submitAttempt(attemptId)).then(
      () => true,
      () => false,
    );
  };
