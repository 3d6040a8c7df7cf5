import type { Keep } from "../keep";
import { draftsSlice } from "../quizzes/drafts";
import { papersSlice } from "../quizzes/papers";
import { serverClockSlice } from "../quizzes/serverClock";

export const quizSlices = (keep: Keep) =>
  ({
    quizDrafts: keep("quizDrafts", draftsSlice.reducer, { only: ["byAttempt"], large: true }),
    quizPapers: keep("quizPapers", papersSlice.reducer, { large: true }),
    serverClock: keep("serverClock", serverClockSlice.reducer, { only: ["server", "wall"] }),
  }) as const;
