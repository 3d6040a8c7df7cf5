import { randomUUID } from "node:crypto";
import { untouchedLesson } from "@companion/core/progress/place";
import type { DeviceTime } from "@companion/core/progress/timeSpent";
import type { Day } from "@companion/core/time/zones";
import type { LessonRecord } from "../access/lessonRecords";
import type { Study } from "../access/readStudy";
import { courseFigures, type CourseFigures } from "./courseFigures";

export interface LessonDay {
  day: Day;
  seconds: number;
  devices: DeviceTime[];
}

export interface LessonChange {
  record: LessonRecord;
  /** When the learner was in the lesson. Absent for what happens without them, such as grading. */
  openedAt?: Date;
  time?: LessonDay;
}

/** A lesson's new record, with all that follows from it. */
export interface LessonWrite extends Pick<LessonChange, "record" | "time"> {
  enrollment: Study["enrollment"];
  figures: Omit<CourseFigures, "status"> & Pick<Study["enrollment"], "status" | "lastOpenedAt">;
  completesCourse: boolean;
  /** A new place in a video is not worth a refresh of the learner's other devices, but a result is. */
  changesResult: boolean;
}

/** The learner's record of a lesson, or a new one. */
export function recordOf(study: Study, lessonId: string, now: Date): LessonRecord {
  const known = study.records.find((record) => record.lessonId === lessonId);
  if (known) return known;
  const { lastPositionSec, lastPage, stoppedAt, ...untouched } = untouchedLesson;
  const counters = { resumePoints: [], timeSpentSec: 0, clientSeq: 0 };
  return { ...untouched, ...counters, id: randomUUID(), lessonId, completedAt: null, updatedAt: now.toISOString() };
}

/** A course is completed as of its last lesson, which a late grade may not be. */
function lastCompletion(records: readonly LessonRecord[]): string {
  const moments = records.map(({ completedAt }) => (completedAt === null ? 0 : Date.parse(completedAt)));
  return new Date(Math.max(...moments)).toISOString();
}

export function planWrite(study: Study, { record, openedAt, time }: LessonChange): LessonWrite {
  const { enrollment } = study;
  const before = study.records.find(({ lessonId }) => lessonId === record.lessonId) ?? untouchedLesson;
  const records = [...study.records.filter((other) => other !== before), record];
  const isNewest = openedAt && openedAt.getTime() >= Date.parse(enrollment.lastOpenedAt ?? "1970");
  const lastLessonId = isNewest ? record.lessonId : (enrollment.lastLessonId ?? record.lessonId);
  const lastOpenedAt = isNewest ? openedAt.toISOString() : enrollment.lastOpenedAt;

  const derived = courseFigures({ ...study, records }, { ...enrollment, lastLessonId }, () => lastCompletion(records));
  // A withdrawn enrollment keeps what arrives late, and is judged again if the learner comes back.
  const kept = enrollment.status === "withdrawn" && { status: enrollment.status, completedAt: enrollment.completedAt };
  const figures = { ...derived, lastOpenedAt, ...kept };
  return {
    enrollment,
    record,
    time,
    figures,
    completesCourse: figures.completedAt !== enrollment.completedAt,
    changesResult:
      (record.status === "completed" && before.status !== "completed") ||
      record.standing !== before.standing ||
      record.bestPercent !== before.bestPercent,
  };
}
