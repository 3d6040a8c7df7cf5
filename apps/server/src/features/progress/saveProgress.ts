import { isDeepStrictEqual } from "node:util";
import type { LessonProgress, ProgressSave } from "@companion/core/contracts/progress";
import { advance } from "@companion/core/progress/place";
import { momentOfSave, resumePointOf, withResumePoint } from "@companion/core/progress/resumePoint";
import { countedSeconds, withDeviceTime } from "@companion/core/progress/timeSpent";
import { dayIn, type Day } from "@companion/core/time/zones";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { enrolledLessonIn, requireOpen, type EnrolledLesson } from "../access/lessonAccess";
import { stateOf, type LessonRecord } from "../access/lessonRecords";
import { readStudy, type LessonDay } from "../access/readStudy";
import { planWrite, recordOf, type LessonChange, type LessonWrite } from "./lessonWrite";
import { coursesChanged, storeWrite, storeWriteInTransaction } from "./storeWrite";

/** The day that the save's time belongs to, if it has any. A day that has not come yet means today. */
function dayOf(save: ProgressSave, timezone: string, now: Date): Day | undefined {
  if (!save.timeSpentSec) return undefined;
  const [day, today] = [save.day ?? dayIn(momentOfSave(save.occurredAt, now), timezone), dayIn(now, timezone)];
  return day < today ? day : today;
}

/** The day's time with this save's, or nothing if the device has already reported as much. */
function mergedTime(lesson: EnrolledLesson, save: ProgressSave, day: Day | undefined): LessonDay | undefined {
  const known = lesson.study.time?.devices ?? [];
  const devices = withDeviceTime(known, { deviceId: save.deviceId, seconds: save.timeSpentSec ?? 0 });
  if (day === undefined || devices === known) return undefined;
  return { day, devices, seconds: Math.max(countedSeconds(lesson, devices), lesson.study.time?.seconds ?? 0) };
}

function merge(lesson: EnrolledLesson, before: LessonRecord, save: ProgressSave, now: Date, day?: Day): LessonChange {
  const { deviceId, clientSeq } = save;
  const openedAt = momentOfSave(save.occurredAt, now);
  const { status, furthestPositionSec, furthestPage, watched } = advance(lesson, stateOf(before), save);
  const point = resumePointOf(lesson, save, openedAt);
  const time = mergedTime(lesson, save, day);
  const record: LessonRecord = {
    ...before,
    status,
    furthestPositionSec,
    furthestPage,
    watched,
    completedAt: before.completedAt ?? (status === "completed" ? now.toISOString() : null),
    resumePoints: point ? withResumePoint(before.resumePoints, { ...point, deviceId, clientSeq }) : before.resumePoints,
    timeSpentSec: before.timeSpentSec + (time ? time.seconds - (lesson.study.time?.seconds ?? 0) : 0),
    clientSeq: Math.max(before.clientSeq, clientSeq),
  };
  return { record, openedAt, time };
}

async function store(write: LessonWrite, platform: Platform): Promise<boolean> {
  if (write.completesCourse) return platform.transaction((tx) => storeWriteInTransaction(tx, write));
  const stored = await storeWrite(platform.db, write);
  if (stored && write.changesResult) platform.events.publish(coursesChanged([write.enrollment.userId]));
  return stored;
}

function asProgress(record: LessonRecord, userId: string): LessonProgress {
  const completedAt = record.completedAt && new Date(record.completedAt).toISOString();
  const { id, lessonId, timeSpentSec, clientSeq } = record;
  const updatedAt = new Date(record.updatedAt).toISOString();
  return Object.assign(stateOf(record), { id, userId, lessonId, timeSpentSec, clientSeq, completedAt, updatedAt });
}

export async function saveProgress(caller: Caller, save: ProgressSave, platform: Platform): Promise<LessonProgress> {
  const now = platform.now();
  const day = dayOf(save, caller.timezone, now);
  const study = await readStudy(platform.db, { userId: caller.id, lessonId: save.lessonId, day });
  const lesson = requireOpen(enrolledLessonIn(study, save.lessonId));
  const before = recordOf(lesson.study, lesson.id, now);
  const change = merge(lesson, before, save, now, day);

  // A device that is behind another's `clientSeq` can open a lesson again and change nothing else about it.
  const occurredAt = Date.parse(save.occurredAt ?? "");
  const laterVisit = occurredAt > Date.parse(lesson.study.enrollment.lastOpenedAt ?? "") && occurredAt <= now.getTime();
  const isReplay = !laterVisit && !change.time && isDeepStrictEqual(change.record, before);
  if (isReplay) return asProgress(before, caller.id);

  const record = { ...change.record, updatedAt: now.toISOString() };
  const stored = await store(planWrite(lesson.study, { ...change, record }), platform);
  return stored ? asProgress(record, caller.id) : saveProgress(caller, save, platform);
}
