import type { LessonState } from "../contracts/courses";
import type { ProgressSave } from "../contracts/progress";
import type { LessonExtent } from "./place";

export type ResumePoint = Pick<LessonState, "lastPositionSec" | "lastPage"> & { stoppedAt: string };

export type DeviceResumePoint = ResumePoint & Pick<ProgressSave, "deviceId" | "clientSeq">;

const DEVICES_REMEMBERED = 10;

/** A device's clock is believed only as far as the moment that its save arrived. */
export function momentOfSave(occurredAt: string | undefined, receivedAt: Date): Date {
  return occurredAt ? new Date(Math.min(Math.max(0, Date.parse(occurredAt)), receivedAt.getTime())) : receivedAt;
}

/** Where a save says that the learner stopped, if it says so at all. */
export function resumePointOf(
  lesson: LessonExtent,
  { lastPositionSec, lastPage }: Pick<ProgressSave, "lastPositionSec" | "lastPage">,
  at: Date,
): ResumePoint | null {
  if (lastPositionSec === undefined && lastPage === undefined) return null;
  return {
    lastPositionSec:
      lastPositionSec === undefined ? null : Math.floor(Math.min(lastPositionSec, lesson.durationSec ?? Infinity)),
    lastPage: lastPage === undefined ? null : Math.max(1, Math.min(lastPage, lesson.pageCount ?? Infinity)),
    stoppedAt: at.toISOString(),
  };
}

/**
 * Each device's newest point, the one to resume from first. `clientSeq` decides within a device and time
 * between devices; keeping a point per device is what makes the order of arrival irrelevant.
 */
export function withResumePoint(points: DeviceResumePoint[], point: DeviceResumePoint): DeviceResumePoint[] {
  const known = points.find(({ deviceId }) => deviceId === point.deviceId);
  if (known && known.clientSeq >= point.clientSeq) return points;
  return [point, ...points.filter((other) => other !== known)]
    .sort((a, b) => Date.parse(b.stoppedAt) - Date.parse(a.stoppedAt))
    .slice(0, DEVICES_REMEMBERED);
}
