import type { LessonContent } from "../contracts/courses";

export type LessonLength = Pick<LessonContent, "durationSec" | "timeLimitSec" | "pageCount">;

/** One device's running total for one lesson and day. */
export interface DeviceTime {
  deviceId: string;
  seconds: number;
}

export const SECONDS_PER_PAGE = 120;
const UNKNOWN_LENGTH_SEC = 30 * 60;

/** A lesson counts for at most twice its length on any one day. */
export function dailyCapSec({ durationSec, timeLimitSec, pageCount }: LessonLength): number {
  const length = durationSec ?? timeLimitSec ?? (pageCount ? pageCount * SECONDS_PER_PAGE : UNKNOWN_LENGTH_SEC);
  return Math.floor(2 * length);
}

export function withDeviceTime(times: DeviceTime[], { deviceId, seconds }: DeviceTime): DeviceTime[] {
  const known = times.find((time) => time.deviceId === deviceId);
  if (Math.floor(seconds) <= (known?.seconds ?? 0)) return times;
  return [...times.filter((time) => time !== known), { deviceId, seconds: Math.floor(seconds) }];
}

/** The seconds that count for one lesson and day: every device's, summed and then capped. */
export function countedSeconds(lesson: LessonLength, times: readonly DeviceTime[]): number {
  const reported = times.reduce((sum, { seconds }) => sum + seconds, 0);
  return Math.min(reported, dailyCapSec(lesson));
}
