import { z } from "zod";
import { limits } from "../limits";
import { uploadedFile } from "./assignments";
import { instant, pageOf, pageQuery } from "./common";

/** An essay answer or an assignment submission, as a row of the queue. */
const gradingRow = z.object({
  id: z.string(),
  kind: z.enum(["essay", "assignment"]),
  learnerName: z.string(),
  courseTitle: z.string(),
  lessonTitle: z.string(),
  submittedAt: instant,
  late: z.boolean(),
  maxScore: z.number(),
  /** Null while it waits. */
  score: z.number().nullable(),
});
export type GradingRow = z.infer<typeof gradingRow>;

/** GET /grading: what waits, oldest first, or what is graded, newest first. */
export const gradingQuery = pageQuery.extend({ status: z.enum(["waiting", "graded"]).default("waiting") });
export type GradingQuery = z.infer<typeof gradingQuery>;

export const gradingQueue = pageOf(gradingRow).extend({ waitingCount: z.int() });
export type GradingQueue = z.infer<typeof gradingQueue>;

/** GET /grading/:id */
export const gradingItem = gradingRow.extend({
  /** The question, or the assignment's brief. */
  prompt: z.string(),
  imageUrl: z.string().nullable(),
  /** The essay; null for an assignment. */
  text: z.string().nullable(),
  files: z.array(uploadedFile),
  feedback: z.string().nullable(),
  graderName: z.string().nullable(),
});
export type GradingItem = z.infer<typeof gradingItem>;

/**
 * POST /grading/:id/grade gives the first grade, and is 409 `already_graded` if someone else was first.
 * PUT to the same address corrects a grade. Check the score with `scoreFault` of `grading/scoreFault`.
 */
export const gradeRequest = z.object({
  score: z.number(),
  feedback: z.string().trim().max(limits.graderFeedbackCharacters, "Use at most 5,000 characters").default(""),
});
export type GradeRequest = z.infer<typeof gradeRequest>;

/** `nextId` is the oldest item that still waits, for Save and next. */
export const gradeSaved = z.object({ item: gradingItem, nextId: z.string().nullable() });
export type GradeSaved = z.infer<typeof gradeSaved>;
