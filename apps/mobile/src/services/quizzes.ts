import type { Answer, Attempt, MarkedQuestion, Practice, QuizIntro } from "@companion/core/contracts/quizzes";
import { askOnceUnlocked } from "@/store/lessons/askOnceUnlocked";
import { attemptClosed, attemptOpened, selectDraft, unsentAnswers } from "@/store/quizzes/drafts";
import { afterSleep, clockRead, selectClock } from "@/store/quizzes/serverClock";
import type { AppDispatch, AppThunk, RootState } from "@/store/types";
import { api, asRequestError, type RequestError } from "./api";

/** For an attempt that is over. Unsent answers still go out, so that its result can say that they came too late. */
export const forgetOnceSent =
  (attemptId: string): AppThunk =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), attemptId);
    if (draft && unsentAnswers(draft).length === 0) dispatch(attemptClosed(attemptId));
  };

/** Folds the server's copy of an attempt into the device's. */
export const attemptReceived =
  (attempt: Attempt, savedWhenAsked: number): AppThunk =>
  (dispatch) => {
    if (attempt.status === "in_progress") {
      dispatch(clockRead(Date.parse(attempt.serverTime)));
      dispatch(attemptOpened({ attempt, savedWhenAsked }));
      return;
    }
    dispatch(forgetOnceSent(attempt.id));
  };

export const quizzesApi = api.injectEndpoints({
  endpoints: (build) => ({
    quiz: build.query<QuizIntro, string>({
      queryFn: (quizId, { dispatch }): Promise<{ data: QuizIntro } | { error: RequestError }> =>
        (dispatch as AppDispatch)(askOnceUnlocked<QuizIntro>(`/quizzes/${quizId}`)).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: asRequestError(error) }),
        ),
      providesTags: ["Progress"],
    }),

    attempt: build.query<Attempt, string>({
      query: (attemptId) => `/attempts/${attemptId}`,
      providesTags: ["Attempts"],
      async onQueryStarted(attemptId, { dispatch, getState, queryFulfilled }): Promise<void> {
        const state = (): RootState => getState() as RootState;
        const savedWhenAsked = selectDraft(state(), attemptId)?.savedRevision ?? 0;
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(attemptReceived(reply.data, savedWhenAsked));
        else dispatch(clockRead(afterSleep(selectClock(state()))));
      },
    }),

    practice: build.query<Practice, string>({
      query: (attemptId) => `/attempts/${attemptId}/practice`,
      providesTags: ["Attempts"],
    }),

    markPractice: build.mutation<MarkedQuestion, { attemptId: string } & Answer>({
      query: ({ attemptId, ...body }) => ({ url: `/attempts/${attemptId}/practice`, method: "POST", body }),
    }),
  }),
});
