export interface Schedule {
  startAt: string | Date;
  endAt: string | Date;
}

const JOIN_LEAD_MINUTES = 15;

const momentOf = (time: string | Date): number => new Date(time).getTime();

export function hasStarted({ startAt }: Schedule, now: Date | number): boolean {
  return Number(now) >= momentOf(startAt);
}

export function hasEnded({ endAt }: Schedule, now: Date | number): boolean {
  return Number(now) >= momentOf(endAt);
}

export function doorsOpenAt({ startAt }: Schedule): number {
  return momentOf(startAt) - JOIN_LEAD_MINUTES * 60_000;
}

/** The meeting link works from 15 minutes before the start until the end. */
export function canJoin(schedule: Schedule, now: Date | number): boolean {
  return Number(now) >= doorsOpenAt(schedule) && !hasEnded(schedule, now);
}

/** One session may start at the moment that another ends. */
export function overlap(one: Schedule, other: Schedule): boolean {
  return momentOf(one.startAt) < momentOf(other.endAt) && momentOf(other.startAt) < momentOf(one.endAt);
}
