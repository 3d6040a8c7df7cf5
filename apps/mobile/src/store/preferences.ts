import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ThemeChoice } from "@/theme/palettes";

/** Choices that belong to the device rather than to a user. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { theme: "system" as ThemeChoice },
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.theme = payload;
    },
  },
});

export const { themeChosen } = preferencesSlice.actions;
