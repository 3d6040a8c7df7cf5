import type { Keep } from "../keep";

export const courseSlices = (_keep: Keep) => ({}) as const;
