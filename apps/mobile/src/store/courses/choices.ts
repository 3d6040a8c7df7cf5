import type { Narrowing } from "@companion/core/courses/list/browse";
import type { Sort } from "@companion/core/courses/list/sorts";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** How the learner has set up My Courses. */
export interface CourseChoices extends Narrowing {
  sort: Sort;
  layout: "cards" | "rows";
}

export const everything: Narrowing = { chip: "all", query: "", filters: [] };

const initialState: CourseChoices = { ...everything, sort: "up_next", layout: "cards" };

export const courseChoicesSlice = createSlice({
  name: "courseChoices",
  initialState,
  reducers: {
    choicesChanged: (state, { payload }: PayloadAction<Partial<CourseChoices>>) => ({ ...state, ...payload }),
  },
});

export const { choicesChanged } = courseChoicesSlice.actions;
