import type { Course, Enrollment } from "@companion/core/contracts/courses";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { payloadsOf, progressIn } from "../outbox/selectors";
import { itemsSent } from "../outbox/slice";
import {
  cardsWithChanges,
  outlinesWithProgress,
  sharingUnchanged,
  withCard,
  type Outlines,
  type Tagged,
} from "./stored";

/** What the server is known to hold. The selectors lay what still waits in the Outbox over it. */
export interface CoursesState {
  list: Tagged<Enrollment[]> | null;
  /** Those read or fetched since the app started. Each has a file of its own. */
  outlines: Outlines;
  /** Counts this device's writes, since a reply that was asked for before one of them may not show it. */
  writes: number;
}

const initialState: CoursesState = { list: null, outlines: {}, writes: 0 };

// Walking a thousand cards through Immer's drafts is slow, so these reducers read the plain state.
const plain = (draft: CoursesState): CoursesState => original(draft) ?? draft;

export const coursesSlice = createSlice({
  name: "courses",
  initialState,
  reducers: {
    listArrived(state, { payload: { data, etag } }: PayloadAction<Tagged<Enrollment[]>>) {
      state.list = { data: sharingUnchanged(plain(state).list?.data ?? [], data), etag };
    },
    outlineRead(state, { payload: outline }: PayloadAction<Tagged<Course>>) {
      state.outlines[outline.data.id] ??= outline;
    },
    outlineArrived(state, { payload: outline }: PayloadAction<Tagged<Course>>) {
      const { list } = plain(state);
      state.outlines[outline.data.id] = outline;
      state.list = list && withCard(list, outline.data.id, outline.data.enrollment);
    },
    enrollmentChanged(state, { payload }: PayloadAction<{ courseId: string; card: Enrollment | null }>) {
      const { list } = plain(state);
      state.list = list && withCard(list, payload.courseId, payload.card);
      state.writes += 1;
    },
  },
  // What was sent is kept as it leaves the Outbox, or the screens would fall back until the next refresh.
  extraReducers: (builder) =>
    builder.addCase(itemsSent, (draft, { payload: items }) => {
      const [progress, stars] = [progressIn(items), payloadsOf(items, "star")];
      if (progress.length + stars.length === 0) return;
      const { list, outlines } = plain(draft);
      draft.list = list && { data: cardsWithChanges(list.data, outlines, progress, stars) };
      draft.outlines = outlinesWithProgress(outlines, progress);
      draft.writes += 1;
    }),
});

export const { listArrived, outlineRead, outlineArrived, enrollmentChanged } = coursesSlice.actions;
