import type { Session } from "@companion/core/contracts/sessions";
import { createSlice } from "@reduxjs/toolkit";
import { sessionsApi } from "@/services/sessions";

/** The list as last seen, so that a venue can be looked up with no signal. */
export const savedSessionsSlice = createSlice({
  name: "savedSessions",
  initialState: {} as { items?: Session[] },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(sessionsApi.endpoints.sessions.matchFulfilled, (state, { payload }) => {
      state.items = payload.items;
    });
  },
});
