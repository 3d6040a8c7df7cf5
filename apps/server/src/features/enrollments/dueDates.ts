import type { DueDate } from "@companion/core/contracts/assigning";
import { addDays, dayIn, daysBetween, endOfDay } from "@companion/core/time/zones";

export interface Learner {
  id: string;
  timezone: string;
}

export interface Seat {
  userId: string;
  dueAt: string | null;
}

/** The due date as it was given, by which a repeated assignment is known. */
export function dueRuleOf(due: DueDate | undefined): string | null {
  if (!due) return null;
  if ("inDays" in due) return `${due.inDays}d`;
  return "day" in due ? due.day : new Date(due.at).toISOString();
}

function dueAtIn(timezone: string, due: DueDate, now: Date): Date {
  if ("at" in due) return new Date(due.at);
  return endOfDay("day" in due ? due.day : addDays(dayIn(now, timezone), due.inDays), timezone);
}

/** How many days people in that time zone are being given. */
export function daysAllowed(due: DueDate, timezone: string, now: Date): number {
  return Math.max(0, daysBetween(dayIn(now, timezone), dayIn(dueAtIn(timezone, due, now), timezone)));
}

export function seatsFor(learners: readonly Learner[], due: DueDate | undefined, now: Date): Seat[] {
  const zones = [...new Set(learners.map(({ timezone }) => timezone))];
  const dueIn = new Map(zones.map((zone) => [zone, due && dueAtIn(zone, due, now).toISOString()]));
  return learners.map(({ id, timezone }) => ({ userId: id, dueAt: dueIn.get(timezone) ?? null }));
}
