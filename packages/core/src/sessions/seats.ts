import type { SeatStatus } from "../contracts/sessions";

/** Marking attendance changes the status and keeps the seat. */
export const seatedStatuses = ["enrolled", "attended", "no_show"] as const satisfies SeatStatus[];

export function hasSeat(status: SeatStatus | null): boolean {
  return seatedStatuses.some((seated) => seated === status);
}

/** Has a seat, or is waiting for one. */
export function isBooked(status: SeatStatus | null): boolean {
  return status === "waitlisted" || hasSeat(status);
}

/** Lowering the capacity unseats nobody, so a session can hold more people than it has seats. */
export function seatsLeft({ capacity, enrolledCount }: { capacity: number; enrolledCount: number }): number {
  return Math.max(0, capacity - enrolledCount);
}
