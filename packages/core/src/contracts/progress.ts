import { z } from "zod";
import { limits } from "../limits";
import { id, instant, instantInput } from "./common";

/** In the order that progress moves: it never goes back. */
export const progressStatuses = ["not_started", "in_progress", "completed"] as const;
export type ProgressStatus = (typeof progressStatuses)[number];

const second = z.number().min(0).max(10_000_000);
const page = z.int().min(0).max(1_000_000);

/** The stretches of a video that were played, each `[fromSec, toSec]`. */
const watchedRanges = z.array(z.tuple([z.number(), z.number()]));
export type WatchedRange = z.infer<typeof watchedRanges>[number];

export const progressSave = z.object({
  lessonId: id,
  deviceId: z.string().regex(/^[^\p{Cc}\p{Cs}]{1,100}$/u, "Expected 1 to 100 printable characters"),
  clientSeq: z.int().min(0),
  occurredAt: instantInput.optional(),
  status: z.enum(progressStatuses).optional(),
  lastPositionSec: second.optional(),
  /** Pages count from 1. */
  lastPage: page.optional(),
  /** Set when saves are merged before sending, since the last point need not be the furthest. */
  furthestPositionSec: second.optional(),
  furthestPage: page.optional(),
  watched: z
    .array(z.tuple([second, second]).refine(([from, to]) => from <= to, "A range cannot end before it starts"))
    .max(limits.watchedRangesInSave, `A save holds at most ${limits.watchedRangesInSave} ranges`)
    .optional(),
  /** The day in the learner's time zone that `timeSpentSec` belongs to. */
  day: z.iso
    .date()
    .refine((day) => day >= "1970", "Expected a day in 1970 or later")
    .optional(),
  /** This device's total for `day`, so that a replay adds nothing. */
  timeSpentSec: second.optional(),
});
export type ProgressSave = z.infer<typeof progressSave>;

/** How far a learner has come in one lesson. */
export const lessonPlace = z.object({
  status: z.enum(progressStatuses),
  lastPositionSec: z.number().nullable(),
  lastPage: z.number().nullable(),
  furthestPositionSec: z.number(),
  furthestPage: z.number(),
  watched: watchedRanges,
});
export type LessonPlace = z.infer<typeof lessonPlace>;

export const lessonProgress = lessonPlace.extend({
  id: z.string(),
  userId: z.string(),
  lessonId: z.string(),
  timeSpentSec: z.number(),
  clientSeq: z.number(),
  completedAt: instant.nullable(),
  updatedAt: instant,
});
export type LessonProgress = z.infer<typeof lessonProgress>;
