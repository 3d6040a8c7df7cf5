import type { Answer, AnswerValue, OpenAttempt } from "@companion/core/contracts/quizzes";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RequestError } from "@/api/requestError";

/** What this device holds of an open attempt. Every edit raises `revision`, and is unsent while above `savedRevision`. */
export interface Draft {
  page: number;
  deadlineAt: string | null;
  answers: Record<string, { value: AnswerValue; revision: number }>;
  flags: { questionIds: string[]; revision: number };
  revision: number;
  savedRevision: number;
  /** Why the last save failed. */
  failure: RequestError | null;
}

type Of<Change> = PayloadAction<{ attemptId: string } & Change>;

const emptyDraft = (): Draft => ({
  page: 0,
  deadlineAt: null,
  answers: {},
  flags: { questionIds: [], revision: 0 },
  revision: 0,
  savedRevision: 0,
  failure: null,
});

export const hasUnsent = (draft: Draft): boolean => draft.revision > draft.savedRevision;

export function unsentAnswers({ answers, savedRevision }: Draft): Answer[] {
  return Object.entries(answers)
    .filter(([, { revision }]) => revision > savedRevision)
    .map(([questionId, { value }]) => ({ questionId, value }));
}

export const draftsSlice = createSlice({
  name: "quizDrafts",
  initialState: { byAttempt: {} as Record<string, Draft>, submittingId: null as string | null },
  reducers: {
    /** The server's copy wins, but for what it cannot have known: edits that were unsent when it was asked. */
    attemptOpened({ byAttempt }, action: PayloadAction<{ attempt: OpenAttempt; savedWhenAsked: number }>) {
      const { attempt, savedWhenAsked } = action.payload;
      const draft = (byAttempt[attempt.id] ??= emptyDraft());
      for (const { questionId, value } of attempt.answers) {
        const isNewerHere = (draft.answers[questionId]?.revision ?? 0) > savedWhenAsked;
        if (!isNewerHere) draft.answers[questionId] = { value, revision: 0 };
      }
      if (draft.flags.revision <= savedWhenAsked) draft.flags = { questionIds: attempt.flagged, revision: 0 };
      draft.deadlineAt = attempt.deadlineAt;
      draft.failure = null;
      // A kill can lose the last revisions. Counting on from the server's time keeps new saves from looking delayed.
      const wasSaved = !hasUnsent(draft);
      draft.revision = Math.max(draft.revision, Date.parse(attempt.serverTime));
      if (wasSaved) draft.savedRevision = draft.revision;
    },
    answered({ byAttempt }, { payload }: Of<Answer>) {
      const draft = byAttempt[payload.attemptId];
      if (draft) draft.answers[payload.questionId] = { value: payload.value, revision: ++draft.revision };
    },
    flagToggled({ byAttempt }, { payload }: Of<{ questionId: string }>) {
      const draft = byAttempt[payload.attemptId];
      if (!draft) return;
      const others = draft.flags.questionIds.filter((id) => id !== payload.questionId);
      const wasFlagged = others.length < draft.flags.questionIds.length;
      draft.flags = { questionIds: wasFlagged ? others : [...others, payload.questionId], revision: ++draft.revision };
    },
    pageTurned({ byAttempt }, { payload }: Of<{ page: number }>) {
      const draft = byAttempt[payload.attemptId];
      if (draft) draft.page = payload.page;
    },
    draftSaved({ byAttempt }, { payload }: Of<{ revision: number; deadlineAt: string | null }>) {
      const draft = byAttempt[payload.attemptId];
      if (!draft) return;
      draft.savedRevision = Math.max(draft.savedRevision, payload.revision);
      draft.deadlineAt = payload.deadlineAt;
      draft.failure = null;
    },
    saveFailed({ byAttempt }, { payload }: Of<{ failure: RequestError }>) {
      const draft = byAttempt[payload.attemptId];
      if (draft) draft.failure = payload.failure;
    },
    /** A submit carries the unsent answers itself, so saves pause while one is on its way. */
    submittingChanged(state, { payload: attemptId }: PayloadAction<string | null>) {
      state.submittingId = attemptId;
    },
    attemptClosed(state, { payload: attemptId }: PayloadAction<string>) {
      const { [attemptId]: closed, ...others } = state.byAttempt;
      state.byAttempt = others;
    },
  },
  selectors: {
    selectDraft: ({ byAttempt }, attemptId: string): Draft | undefined => byAttempt[attemptId],
    selectUnsentAttemptIds: ({ byAttempt, submittingId }): string[] =>
      Object.entries(byAttempt).flatMap(([attemptId, draft]) =>
        hasUnsent(draft) && attemptId !== submittingId ? attemptId : [],
      ),
  },
});

export const {
  attemptOpened,
  answered,
  flagToggled,
  pageTurned,
  draftSaved,
  saveFailed,
  submittingChanged,
  attemptClosed,
} = draftsSlice.actions;
export const { selectDraft, selectUnsentAttemptIds } = draftsSlice.selectors;
