import type { Keep } from "../keep";

export const lessonSlices = (_keep: Keep) => ({}) as const;
