import type { AssignmentDeadline } from "@companion/core/contracts/assignments";
import { createSlice } from "@reduxjs/toolkit";
import { assignmentsApi } from "@/services/assignments";

/** As last seen, so that with no signal Home does not claim that nothing is due. */
export const assignmentDeadlinesSlice = createSlice({
  name: "assignmentDeadlines",
  initialState: { items: [] as AssignmentDeadline[] },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(assignmentsApi.endpoints.assignmentDeadlines.matchFulfilled, (state, { payload }) => {
      state.items = payload.items;
    });
  },
});
