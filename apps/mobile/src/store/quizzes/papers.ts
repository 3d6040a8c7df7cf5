import type { OpenAttempt } from "@companion/core/contracts/quizzes";
import { createSlice } from "@reduxjs/toolkit";
import { attemptClosed, attemptOpened } from "./drafts";

export type Paper = Pick<OpenAttempt, "id" | "quizId" | "lessonId" | "courseId" | "title" | "questions">;

/** The questions of open attempts. They never change, so they are stored apart from the answers, and once. */
export const papersSlice = createSlice({
  name: "quizPapers",
  initialState: { papers: [] as Paper[] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(attemptOpened, (state, { payload }) => {
        const { id, quizId, lessonId, courseId, title, questions } = payload.attempt;
        if (!state.papers.some((paper) => paper.id === id))
          state.papers.push({ id, quizId, lessonId, courseId, title, questions });
      })
      .addCase(attemptClosed, (state, { payload: attemptId }) => {
        const at = state.papers.findIndex((paper) => paper.id === attemptId);
        if (at !== -1) state.papers.splice(at, 1);
      }),
  selectors: {
    selectPaper: ({ papers }, attemptId: string): Paper | undefined => papers.find(({ id }) => id === attemptId),
    selectPapers: ({ papers }): Paper[] => papers,
  },
});

export const { selectPaper, selectPapers } = papersSlice.selectors;
