import type { Keep } from "../keep";
import { lessonTimeSlice } from "../lessons/lessonTime";

export const lessonSlices = (keep: Keep) => ({ lessonTime: keep("lessonTime", lessonTimeSlice.reducer) }) as const;
