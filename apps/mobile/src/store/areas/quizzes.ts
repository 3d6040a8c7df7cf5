import type { Keep } from "../keep";

export const quizSlices = (_keep: Keep) => ({}) as const;
