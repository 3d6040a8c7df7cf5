import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type TypedFields = Record<string, string>;

/** What was typed into each form and neither sent nor discarded, by the name that the form keeps it under. */
export const unsentTextSlice = createSlice({
  name: "unsentText",
  initialState: { forms: {} as Record<string, TypedFields> },
  reducers: {
    textKept(state, { payload: { form, fields } }: PayloadAction<{ form: string; fields: TypedFields }>) {
      const kept = Object.entries({ ...state.forms, [form]: fields });
      state.forms = Object.fromEntries(kept.filter(([, typed]) => Object.keys(typed).length > 0));
    },
  },
});

export const { textKept } = unsentTextSlice.actions;
