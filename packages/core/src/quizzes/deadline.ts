import type { AttemptSummary } from "../contracts/quizzes";

/** Answers sent in time may be slow to arrive, so they count for this long after the deadline. */
export const GRACE_MS = 30_000;

export function secondsAfter(moment: string, seconds: number): string {
  return new Date(Date.parse(moment) + seconds * 1000).toISOString();
}

export function isPastDeadline(deadlineAt: string | null, now: Date, graceMs = 0): boolean {
  return deadlineAt !== null && now.getTime() > Date.parse(deadlineAt) + graceMs;
}

/** Still open, though no answer can count any more. */
export function isExpired({ status, deadlineAt }: Pick<AttemptSummary, "status" | "deadlineAt">, now: Date): boolean {
  return status === "in_progress" && isPastDeadline(deadlineAt, now, GRACE_MS);
}
