// What `companion report progress` and `people transcript` send and receive.
import { z } from "zod";
import { instant } from "./common";
import { enrollmentSources, enrollmentStatuses, standings } from "./courses";
import { accountStandings } from "./people";

export const progressReportQuery = z.object({
  cursor: z.string().max(300).optional(),
  course: z.string().max(300).optional(),
  group: z.string().max(300).optional(),
  email: z.string().trim().max(300).optional(),
});
export type ProgressReportQuery = z.infer<typeof progressReportQuery>;

export const progressReportRow = z.object({
  email: z.string(),
  name: z.string(),
  account: z.enum(accountStandings),
  timezone: z.string(),
  course: z.string(),
  courseTitle: z.string(),
  status: z.enum(enrollmentStatuses),
  standing: z.enum(standings).nullable(),
  percent: z.number(),
  source: z.enum(enrollmentSources),
  enrolledAt: instant,
  dueAt: instant.nullable(),
  overdue: z.boolean(),
  completedAt: instant.nullable(),
  /** The best percent in the course's quiz. With several quizzes, the mean of the best in each that was scored. */
  bestScore: z.number().nullable(),
  attempts: z.number(),
  certificateCode: z.string().nullable(),
});
export type ProgressReportRow = z.infer<typeof progressReportRow>;
