import type { Keep } from "../keep";

export const socialSlices = (_keep: Keep) => ({}) as const;
