import { isDeepStrictEqual } from "node:util";
import type { LessonProgress, ProgressSave } from "@companion/core/contracts/progress";
import { advance } from "@companion/core/progress/place";
import { momentOfSave, resumePointOf, withResumePoint } from "@companion/core/progress/resumePoint";
import { countedSeconds, withDeviceTime } from "@companion/core/progress/timeSpent";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { stateOf, type LessonRecord } from "../access/lessonRecords";
import { planWrite, recordOf, type LessonChange, type LessonDay } from "./lessonWrite";
import { readForSave, type LessonToSave } from "./readForSave";
import { commitWrite } from "./storeWrite";

/** The day's time with this save's, or nothing if the device has already reported as much. */
function mergedTime(lesson: LessonToSave, { deviceId, timeSpentSec = 0 }: ProgressSave): LessonDay | undefined {
  const { spent } = lesson;
  if (!spent) return undefined;
  const devices = withDeviceTime(spent.devices, { deviceId, seconds: timeSpentSec });
  if (devices === spent.devices) return undefined;
  return { day: spent.day, devices, seconds: Math.max(countedSeconds(lesson, devices), spent.seconds) };
}

function merge(lesson: LessonToSave, before: LessonRecord, save: ProgressSave, now: Date): LessonChange {
  const { deviceId, clientSeq } = save;
  const openedAt = momentOfSave(save.occurredAt, now);
  const { status, furthestPositionSec, furthestPage, watched } = advance(lesson, stateOf(before), save);
  const point = resumePointOf(lesson, save, openedAt);
  const time = mergedTime(lesson, save);
  const record: LessonRecord = {
    ...before,
    status,
    furthestPositionSec,
    furthestPage,
    watched,
    completedAt: before.completedAt ?? (status === "completed" ? now.toISOString() : null),
    resumePoints: point ? withResumePoint(before.resumePoints, { ...point, deviceId, clientSeq }) : before.resumePoints,
    timeSpentSec: before.timeSpentSec + (time ? time.seconds - (lesson.spent?.seconds ?? 0) : 0),
    clientSeq: Math.max(before.clientSeq, clientSeq),
  };
  return { record, openedAt, time };
}

function asProgress(record: LessonRecord, userId: string): LessonProgress {
  const completedAt = record.completedAt && new Date(record.completedAt).toISOString();
  const { id, lessonId, timeSpentSec, clientSeq } = record;
  const updatedAt = new Date(record.updatedAt).toISOString();
  return Object.assign(stateOf(record), { id, userId, lessonId, timeSpentSec, clientSeq, completedAt, updatedAt });
}

export async function saveProgress(caller: Caller, save: ProgressSave, platform: Platform): Promise<LessonProgress> {
  const now = platform.now();
  const lesson = await readForSave(caller, save, now, platform);
  const before = recordOf(lesson.study, lesson.id, now);
  const change = merge(lesson, before, save, now);

  // A device that is behind another's `clientSeq` can open a lesson again and change nothing else about it.
  const occurredAt = Date.parse(save.occurredAt ?? "");
  const laterVisit = occurredAt > Date.parse(lesson.study.enrollment.lastOpenedAt ?? "") && occurredAt <= now.getTime();
  const isReplay = !laterVisit && !change.time && isDeepStrictEqual(change.record, before);
  if (isReplay) return asProgress(before, caller.id);

  const record = { ...change.record, updatedAt: now.toISOString() };
  const stored = await commitWrite(planWrite(lesson.study, { ...change, record }), platform);
  return stored ? asProgress(record, caller.id) : saveProgress(caller, save, platform);
}
