import type { Post, Thread, Topic } from "@companion/core/contracts/community";
import { createSlice } from "@reduxjs/toolkit";
import { communityApi } from "@/services/community";

const THREADS_KEPT = 10;

/** What was last seen, for reading and replying offline. */
interface SavedCommunity {
  topics: Topic[];
  /** The first page of all topics. */
  feed?: Post[];
  /** The most recently read first. */
  threads: Thread[];
}

const { topics, feed, thread } = communityApi.endpoints;

export const savedCommunitySlice = createSlice({
  name: "savedCommunity",
  initialState: { topics: [], threads: [] } as SavedCommunity,
  reducers: {},
  extraReducers(builder) {
    builder
      .addMatcher(topics.matchFulfilled, (state, { payload }) => {
        state.topics = payload.items;
      })
      .addMatcher(feed.matchFulfilled, (state, { payload, meta }) => {
        if (meta.arg.originalArgs === null) state.feed = payload.pages[0]?.items;
      })
      .addMatcher(thread.matchFulfilled, (state, { payload }) => {
        state.threads = [payload, ...state.threads.filter(({ id }) => id !== payload.id)].slice(0, THREADS_KEPT);
      })
      .addMatcher(thread.matchRejected, (state, { payload, meta }) => {
        if (payload?.status === 404) state.threads = state.threads.filter(({ id }) => id !== meta.arg.originalArgs);
      });
  },
});
