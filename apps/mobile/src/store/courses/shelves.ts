import type { CatalogCourse } from "@companion/core/contracts/courses";
import type { LearningPath } from "@companion/core/contracts/paths";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Its steps are looked up in the course list, where pending progress shows. */
export type StoredPath = Pick<LearningPath, "id" | "title" | "summary" | "courseIds">;

interface Shelves {
  catalog?: CatalogCourse[];
  paths?: StoredPath[];
}

/** The catalog and the learner's paths as last fetched, for when there is no connection. */
export const shelvesSlice = createSlice({
  name: "shelves",
  initialState: {} as Shelves,
  reducers: {
    shelfArrived: (state, { payload }: PayloadAction<Shelves>) => ({ ...state, ...payload }),
  },
});

export const { shelfArrived } = shelvesSlice.actions;
