import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The server is told this device's total for the day, so that a replayed save adds nothing. */
interface LessonTimeState {
  day: string;
  secondsByLesson: Record<string, number>;
}

const initialState: LessonTimeState = { day: "", secondsByLesson: {} };

export const lessonTimeSlice = createSlice({
  name: "lessonTime",
  initialState,
  reducers: {
    timeSpent(state, { payload }: PayloadAction<{ lessonId: string; day: string; seconds: number }>) {
      const { lessonId, day, seconds } = payload;
      const before = day === state.day ? state.secondsByLesson : {};
      return { ...state, day, secondsByLesson: { ...before, [lessonId]: (before[lessonId] ?? 0) + seconds } };
    },
  },
});
