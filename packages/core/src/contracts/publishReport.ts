import { z } from "zod";
import { publishOutcome } from "./publishing";

const entry = z.object({ key: z.string(), outcome: publishOutcome });

const courseReport = entry.extend({
  id: z.string(),
  /** Lesson ids by key. */
  lessons: z.record(z.string(), z.string()),
  lessonsAdded: z.int(),
  lessonsUpdated: z.int(),
  lessonsArchived: z.int(),
  /** Unfinished enrollments that this completed, because all that they lacked is gone. */
  enrollmentsCompleted: z.int(),
});
export type CourseReport = z.infer<typeof courseReport>;

export const publishReport = z.object({
  changed: z.boolean(),
  courses: z.array(courseReport),
  paths: z.array(entry),
  sessions: z.array(entry),
  certificates: z.array(entry),
});
export type PublishReport = z.infer<typeof publishReport>;
